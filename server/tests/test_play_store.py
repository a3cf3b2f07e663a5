import json
from datetime import UTC, datetime

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from tallyjar.billing.play_store import PlayStoreClient
from tallyjar.billing.schemas import LIFETIME_PRODUCT_ID, YEARLY_PRODUCT_ID, PurchaseProof
from tallyjar.billing.verifier import (
    InvalidPurchaseError,
    StorePurchaseVerifier,
    StoreUnavailableError,
)
from tallyjar.settings import PlayStoreSettings
from tests.support.app_store import serialize_private_key

TOKEN = "abcdef.AO-J1Ox_yz"
PURCHASES_PATH = "/androidpublisher/v3/applications/app.tallyjar/purchases"
PRODUCT_PATH = f"{PURCHASES_PATH}/products/app.tallyjar.premium.lifetime/tokens/{TOKEN}"
SUBSCRIPTION_PATH = f"{PURCHASES_PATH}/subscriptionsv2/tokens/{TOKEN}"


def verify_proof(client, product_id=LIFETIME_PRODUCT_ID, token=TOKEN):
    return client.verify_proof(PurchaseProof(store="playStore", productId=product_id, proof=token))


def create_subscription(state, product_id=YEARLY_PRODUCT_ID):
    line_item = {"productId": product_id, "expiryTime": "2100-01-01T00:00:00.000Z"}
    return 200, {"subscriptionState": f"SUBSCRIPTION_STATE_{state}", "lineItems": [line_item]}


@pytest.fixture(scope="module")
def private_key():
    return serialize_private_key(rsa.generate_private_key(65537, 2048)).decode()


@pytest.fixture
def client(http_server, private_key, tmp_path):
    http_server.responses["/token"] = (200, {"access_token": "granted", "expires_in": 3600})
    key_file = tmp_path / "service_account.json"
    service_account = {
        "client_email": "server@example.com",
        "private_key": private_key,
        "token_uri": f"{http_server.url}/token",
    }
    key_file.write_text(json.dumps(service_account))
    settings = PlayStoreSettings(play_store_service_account_file=key_file)
    return PlayStoreClient(settings, http_server.url)


def test_purchase_route_verifies_with_the_service_account(start_api, client, http_server):
    http_server.responses[SUBSCRIPTION_PATH] = create_subscription("ACTIVE")
    device = start_api(verifier=StorePurchaseVerifier({"playStore": client})).sign_in()
    response = device.submit_purchase(YEARLY_PRODUCT_ID, TOKEN, "playStore")
    assert response.json() == {"premiumUntil": 4_102_444_800_000, "lifetime": False}
    assert http_server.authorization_by_path[SUBSCRIPTION_PATH] == "Bearer granted"


@pytest.mark.parametrize(
    ("purchase_state", "expected"),
    [(0, True), (1, False), (2, False)],
    ids=["purchased", "refunded", "pending"],
)
def test_lifetime_follows_the_purchase_state(client, http_server, purchase_state, expected):
    http_server.responses[PRODUCT_PATH] = (200, {"purchaseState": purchase_state})
    assert verify_proof(client).lifetime is expected


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("ACTIVE", True),
        ("CANCELED", True),
        ("IN_GRACE_PERIOD", True),
        ("ON_HOLD", False),
        ("PAUSED", False),
        ("PENDING", False),
        ("EXPIRED", False),
    ],
)
def test_access_follows_the_subscription_state(client, http_server, state, expected):
    http_server.responses[SUBSCRIPTION_PATH] = create_subscription(state)
    expires_at = verify_proof(client, YEARLY_PRODUCT_ID).expires_at
    assert (expires_at > datetime.now(UTC)) is expected


@pytest.mark.parametrize("product_id", [LIFETIME_PRODUCT_ID, YEARLY_PRODUCT_ID])
def test_refuses_a_token_of_another_product(client, http_server, product_id):
    http_server.responses[PRODUCT_PATH] = (200, {"purchaseState": 0, "productId": "other"})
    http_server.responses[SUBSCRIPTION_PATH] = create_subscription("ACTIVE", "other")
    with pytest.raises(InvalidPurchaseError):
        verify_proof(client, product_id)


@pytest.mark.parametrize(
    "token", ["..", f"a/../{TOKEN}", f"{TOKEN}?a", f"{TOKEN}#a", "%61", "a" * 2001], ids=range(6)
)
def test_refuses_a_malformed_token_without_a_request(client, http_server, token):
    with pytest.raises(InvalidPurchaseError):
        verify_proof(client, token=token)
    assert http_server.authorization_by_path == {}


@pytest.mark.parametrize(
    ("status", "expected_error"),
    [
        (400, InvalidPurchaseError),
        (410, InvalidPurchaseError),
        (403, StoreUnavailableError),
        (503, StoreUnavailableError),
        (200, StoreUnavailableError),
    ],
)
def test_classifies_api_errors(client, http_server, status, expected_error):
    http_server.responses[PRODUCT_PATH] = (status, {})
    with pytest.raises(expected_error):
        verify_proof(client)


def test_refused_service_account_is_an_outage(client, http_server):
    http_server.responses["/token"] = (400, {"error": "invalid_grant"})
    with pytest.raises(StoreUnavailableError):
        verify_proof(client)


def test_unreachable_store_is_an_outage(client, http_server):
    http_server.stop()
    with pytest.raises(StoreUnavailableError):
        verify_proof(client)
