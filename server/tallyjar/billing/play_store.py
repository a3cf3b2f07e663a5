"""Verifies Play Store purchases with the Google Play Developer API."""

import re
from dataclasses import replace
from datetime import UTC, datetime
from typing import TypeVar

import requests
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials
from pydantic import AwareDatetime, BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from tallyjar.billing.schemas import LIFETIME_PRODUCT_ID, PurchaseProof
from tallyjar.billing.verifier import APP_ID, InvalidPurchaseError, Purchase, StoreUnavailableError
from tallyjar.settings import PlayStoreSettings

API_URL = "https://androidpublisher.googleapis.com"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# Below the app's request timeout of 15 seconds.
REQUEST_TIMEOUT_SECONDS = 10
# The token becomes a URL path segment and part of a primary key.
TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-][A-Za-z0-9._-]{0,1999}")
UNKNOWN_TOKEN_STATUSES = {400, 404, 410}
PURCHASE_STATE_PURCHASED = 0
# A cancelled subscription runs until its expiry. One that is pending, paused or on hold does not.
STATES_WITH_ACCESS = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_CANCELED",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
}


class PlayResource(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class ProductPurchase(PlayResource):
    purchase_state: int
    product_id: str | None = None


class SubscriptionLineItem(PlayResource):
    product_id: str
    expiry_time: AwareDatetime | None = None


class SubscriptionPurchase(PlayResource):
    subscription_state: str
    line_items: list[SubscriptionLineItem]


ResourceT = TypeVar("ResourceT", bound=PlayResource)


class PlayStoreClient:
    """A purchase's id is its purchase token, which renewals keep."""

    def __init__(self, settings: PlayStoreSettings, api_url: str = API_URL) -> None:
        self._credentials = Credentials.from_service_account_file(
            str(settings.play_store_service_account_file), scopes=[API_SCOPE]
        )
        self._purchases_url = f"{api_url}/androidpublisher/v3/applications/{APP_ID}/purchases"

    def verify_proof(self, proof: PurchaseProof) -> Purchase:
        if not TOKEN_PATTERN.fullmatch(proof.proof):
            raise InvalidPurchaseError("proof is not a purchase token")
        return self.refresh_purchase(Purchase("playStore", proof.proof, proof.product_id))

    def refresh_purchase(self, purchase: Purchase) -> Purchase:
        if purchase.product_id == LIFETIME_PRODUCT_ID:
            return replace(purchase, lifetime=self._is_owned(purchase))
        return replace(purchase, expires_at=self._fetch_subscription_expiry(purchase))

    def _is_owned(self, purchase: Purchase) -> bool:
        path = f"products/{purchase.product_id}/tokens/{purchase.purchase_id}"
        product = self._fetch_resource(path, ProductPurchase)
        if product.product_id not in (None, purchase.product_id):
            raise InvalidPurchaseError(f"The token is not for {purchase.product_id}")
        return product.purchase_state == PURCHASE_STATE_PURCHASED

    def _fetch_subscription_expiry(self, purchase: Purchase) -> datetime | None:
        path = f"subscriptionsv2/tokens/{purchase.purchase_id}"
        subscription = self._fetch_resource(path, SubscriptionPurchase)
        expiry_by_product = {item.product_id: item.expiry_time for item in subscription.line_items}
        if purchase.product_id not in expiry_by_product:
            raise InvalidPurchaseError(f"The token is not for {purchase.product_id}")
        expires_at = expiry_by_product[purchase.product_id]
        if expires_at is None or subscription.subscription_state in STATES_WITH_ACCESS:
            return expires_at
        # Access ended when this was first seen, so a later refresh reports no change.
        return min(expires_at, purchase.expires_at or expires_at, datetime.now(UTC))

    def _fetch_resource(self, path: str, resource_type: type[ResourceT]) -> ResourceT:
        try:
            # One session per call, because calls run in several threads.
            with AuthorizedSession(self._credentials) as session:
                response = session.get(
                    f"{self._purchases_url}/{path}", timeout=REQUEST_TIMEOUT_SECONDS
                )
            if response.status_code in UNKNOWN_TOKEN_STATUSES:
                raise InvalidPurchaseError("The Play Store does not know the token")
            if not response.ok:
                raise StoreUnavailableError(f"HTTP {response.status_code}")
            return resource_type.model_validate_json(response.content)
        except (GoogleAuthError, requests.RequestException, ValidationError) as error:
            raise StoreUnavailableError(type(error).__name__) from error
