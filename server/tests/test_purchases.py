from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest

from dev.fakes import FakePurchaseVerifier
from tallyjar.billing.reverification import compute_next_verification_time, reverify_due_purchases
from tallyjar.billing.schemas import YEARLY_PRODUCT_ID
from tallyjar.billing.verifier import (
    InvalidPurchaseError,
    Purchase,
    StorePurchaseVerifier,
    StoreUnavailableError,
)
from tests.support.api import get_error, receive_message
from tests.support.servers import run_job

YEAR_2000_MS = 946_684_800_000
YEAR_2100_MS = 4_102_444_800_000
NO_PREMIUM = {"premiumUntil": None, "lifetime": False}
LIFETIME = {"premiumUntil": None, "lifetime": True}


class ScriptedVerifier(FakePurchaseVerifier):
    def __init__(self, error=None, **changes):
        self.error = error
        self.changes = changes
        self.call_count = 0

    async def refresh_purchase(self, purchase):
        self.call_count += 1
        if self.error:
            raise self.error
        return replace(purchase, **self.changes)


@pytest.fixture
def reverify(database, database_url):
    def reverify_purchases_of(device, verifier, worker_count=1):
        database.execute(
            "UPDATE purchases SET next_verification_at = now() WHERE user_id = %s", [device.user_id]
        )
        run_job(database_url, reverify_due_purchases, verifier, worker_count=worker_count)

    return reverify_purchases_of


def test_subscription_allows_sync_until_it_expires(api):
    device = api.sign_in()
    response = device.buy_yearly(YEAR_2100_MS)
    assert response.json() == {"premiumUntil": YEAR_2100_MS, "lifetime": False}
    assert device.send_pull().status_code == 200

    device.buy_yearly(YEAR_2000_MS)
    assert get_error(device.send_pull()) == (403, "premiumRequired")


def test_expired_subscription_does_not_end_a_lifetime_purchase(device):
    device.buy_yearly(YEAR_2000_MS)
    assert device.send_pull().status_code == 200


def test_invalid_proof_grants_nothing(api):
    device = api.sign_in()
    assert get_error(device.submit_purchase(YEARLY_PRODUCT_ID, "x")) == (400, "invalidPurchase")
    assert device.get_entitlement() == NO_PREMIUM


def test_purchase_belongs_to_one_user(api):
    owner, other = api.sign_in(), api.sign_in()
    owner.buy_lifetime(owner.user_id)
    assert get_error(other.buy_lifetime(owner.user_id)) == (409, "purchaseOwnedByAnotherUser")
    assert (owner.get_entitlement(), other.get_entitlement()) == (LIFETIME, NO_PREMIUM)


def test_deleting_the_account_releases_its_purchase(api):
    owner = api.sign_in()
    owner.buy_lifetime(owner.user_id)
    owner.request("DELETE", "/users/me")
    assert api.sign_in(owner.email).buy_lifetime(owner.user_id).json() == LIFETIME


def test_unavailable_store_gives_503_and_keeps_the_entitlement(start_api, device):
    device = replace(device, http=start_api(verifier=StorePurchaseVerifier({})).http)
    assert get_error(device.buy_yearly(YEAR_2100_MS)) == (503, "storeUnavailable")
    assert device.get_entitlement() == LIFETIME


def test_limits_proofs_per_user(start_api):
    device = start_api(purchase_proofs_per_user_per_hour=1).sign_in_with_premium()
    assert get_error(device.buy_lifetime()) == (429, "rateLimited")


def test_reverification_picks_up_a_renewal(api, reverify):
    device = api.sign_in()
    device.buy_yearly(YEAR_2000_MS)
    reverify(device, ScriptedVerifier(expires_at=datetime(2100, 1, 1, tzinfo=UTC)))
    assert device.get_entitlement() == {"premiumUntil": YEAR_2100_MS, "lifetime": False}


def test_reverification_picks_up_and_announces_a_refund(device, reverify):
    with device.listen() as websocket:
        reverify(device, ScriptedVerifier(lifetime=False))
        assert receive_message(websocket) == {"type": "entitlementChanged"}
    assert device.get_entitlement() == NO_PREMIUM


@pytest.mark.parametrize("error", [StoreUnavailableError(), InvalidPurchaseError()])
def test_failed_reverification_keeps_the_entitlement(device, reverify, error):
    verifier = ScriptedVerifier(error)
    reverify(device, verifier)
    assert verifier.call_count == 1
    assert device.get_entitlement() == LIFETIME


def test_concurrent_workers_reverify_each_purchase_once(device, reverify):
    for _ in range(9):
        device.buy_lifetime()
    verifier = ScriptedVerifier()
    reverify(device, verifier, worker_count=3)
    assert verifier.call_count == 10


@pytest.mark.parametrize(
    ("time_to_expiry", "expected_delay"),
    [
        (timedelta(days=200), timedelta(days=1)),
        (timedelta(hours=3), timedelta(hours=3)),
        (timedelta(seconds=-1), timedelta(minutes=5)),
        (timedelta(hours=-2), timedelta(hours=2)),
        (timedelta(days=-59), timedelta(days=1)),
        (timedelta(days=-61), None),
    ],
)
def test_schedules_verification_around_the_expiry(time_to_expiry, expected_delay):
    now = datetime(2027, 1, 1, tzinfo=UTC)
    purchase = Purchase("appStore", "id", YEARLY_PRODUCT_ID, expires_at=now + time_to_expiry)
    next_time = compute_next_verification_time(purchase, now)
    assert (next_time and next_time - now) == expected_delay
