from datetime import UTC, datetime

import jwt
import pytest
from appstoreserverlibrary.models.Status import Status

from tallyjar.billing.schemas import LIFETIME_PRODUCT_ID, YEARLY_PRODUCT_ID, PurchaseProof
from tallyjar.billing.verifier import InvalidPurchaseError, Purchase, StoreUnavailableError
from tests.support.app_store import FakeAppStore

TRANSACTION_PATH = "/Production/inApps/v1/transactions/1000"


def get_new_year_ms(year):
    return int(datetime(year, 1, 1, tzinfo=UTC).timestamp() * 1000)


def verify_proof(client, proof, product_id=LIFETIME_PRODUCT_ID):
    return client.verify_proof(PurchaseProof(store="appStore", productId=product_id, proof=proof))


@pytest.fixture
def store(http_server):
    return FakeAppStore(http_server)


@pytest.fixture
def client(store, tmp_path):
    return store.create_client(tmp_path)


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_verifies_a_lifetime_purchase(store, client, environment):
    purchase = verify_proof(client, store.set_lifetime_purchase(environment=environment))
    assert purchase == Purchase("appStore", f"{environment}:1000", LIFETIME_PRODUCT_ID, True)


def test_signs_api_requests_with_the_configured_key(store, client, http_server):
    verify_proof(client, store.set_lifetime_purchase())
    token = http_server.authorization_by_path[TRANSACTION_PATH].removeprefix("Bearer ")
    key = jwt.Key.load(store.api_key.public_key(), "ES256")
    claims = jwt.decode(token, key, ["ES256"], audience="appstoreconnect-v1")
    assert (claims["iss"], claims["bid"]) == ("issuer", "app.tallyjar")


def test_proof_signed_before_a_refund_grants_nothing(store, client):
    proof = store.set_lifetime_purchase()
    store.set_lifetime_purchase(revocationDate=get_new_year_ms(2001))
    assert verify_proof(client, proof).lifetime is False


@pytest.mark.parametrize(
    ("status", "fields", "expected_year"),
    [
        (Status.ACTIVE, {"expiresDate": get_new_year_ms(2101)}, 2101),
        (Status.EXPIRED, {"expiresDate": get_new_year_ms(2001)}, 2001),
        (Status.BILLING_RETRY, {"expiresDate": get_new_year_ms(2001)}, 2001),
        (
            Status.BILLING_GRACE_PERIOD,
            {"expiresDate": get_new_year_ms(2001), "grace_period_end": get_new_year_ms(2102)},
            2102,
        ),
        (
            Status.REVOKED,
            {"expiresDate": get_new_year_ms(2100), "revocationDate": get_new_year_ms(2002)},
            2002,
        ),
    ],
)
def test_refresh_follows_the_subscription_status(store, client, status, fields, expected_year):
    proof = store.set_subscription(Status.ACTIVE, expiresDate=get_new_year_ms(2100))
    purchase = verify_proof(client, proof, YEARLY_PRODUCT_ID)
    store.set_subscription(status, **fields)
    assert client.refresh_purchase(purchase).expires_at == datetime(expected_year, 1, 1, tzinfo=UTC)


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "app.other"},
        {"productId": YEARLY_PRODUCT_ID},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
    ],
)
def test_refuses_a_transaction_for_another_app_product_or_environment(store, client, fields):
    store.set_lifetime_purchase()
    with pytest.raises(InvalidPurchaseError):
        verify_proof(client, store.sign_payload(**{"productId": LIFETIME_PRODUCT_ID, **fields}))


def test_refuses_a_chain_of_another_root(client, http_server):
    proof = FakeAppStore(http_server).set_lifetime_purchase()
    with pytest.raises(InvalidPurchaseError):
        verify_proof(client, proof)


def test_refuses_a_revoked_certificate(store, client):
    store.leaf.is_revoked = True
    with pytest.raises(InvalidPurchaseError):
        verify_proof(client, store.set_lifetime_purchase())


def test_refuses_an_altered_payload(store, client):
    header, payload, _signature = store.set_lifetime_purchase().split(".")
    other_signature = store.sign_payload().split(".")[2]
    with pytest.raises(InvalidPurchaseError):
        verify_proof(client, f"{header}.{payload}.{other_signature}")


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        ((404, {"errorCode": 4040010, "errorMessage": "Not found"}), InvalidPurchaseError),
        ((401, {}), StoreUnavailableError),
        ((429, {"errorCode": 4290000, "errorMessage": "Rate limit"}), StoreUnavailableError),
        ((500, {}), StoreUnavailableError),
        ((200, b"<html>"), StoreUnavailableError),
    ],
)
def test_classifies_api_errors(store, client, http_server, response, expected_error):
    proof = store.set_lifetime_purchase()
    http_server.responses[TRANSACTION_PATH] = response
    with pytest.raises(expected_error):
        verify_proof(client, proof)


def test_unreachable_certificate_status_service_is_an_outage(store, client, http_server):
    http_server.stop()
    with pytest.raises(StoreUnavailableError):
        verify_proof(client, store.set_lifetime_purchase())
