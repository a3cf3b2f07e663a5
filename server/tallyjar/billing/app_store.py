"""Verifies App Store purchases with Apple's server library."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace
from datetime import UTC, datetime

import requests
from appstoreserverlibrary.api_client import APIError, APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)

from tallyjar.billing.schemas import LIFETIME_PRODUCT_ID, PurchaseProof
from tallyjar.billing.verifier import APP_ID, InvalidPurchaseError, Purchase, StoreUnavailableError
from tallyjar.settings import AppStoreSettings

# App Review buys in the sandbox. The library skips the signature check for the Xcode and
# LocalTesting environments, so those must never be added.
ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)
UNKNOWN_TRANSACTION_ERRORS = {
    APIError.INVALID_TRANSACTION_ID,
    APIError.INVALID_ORIGINAL_TRANSACTION_ID,
    APIError.TRANSACTION_ID_NOT_FOUND,
    APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
}


class AppStoreClient:
    """A purchase's id is `<environment>:<originalTransactionId>`, which renewals keep."""

    def __init__(
        self,
        settings: AppStoreSettings,
        api_client_class: type[AppStoreServerAPIClient] = AppStoreServerAPIClient,
    ) -> None:
        root_certificate = settings.app_store_root_certificate_file.read_bytes()
        private_key = settings.app_store_private_key_file.read_bytes()
        self._verifiers = {
            environment: SignedDataVerifier(
                [root_certificate],
                enable_online_checks=True,
                environment=environment,
                bundle_id=APP_ID,
                app_apple_id=settings.app_store_app_id,
            )
            for environment in ENVIRONMENTS
        }
        self._api_clients = {
            environment: api_client_class(
                private_key,
                settings.app_store_key_id,
                settings.app_store_issuer_id,
                APP_ID,
                environment,
            )
            for environment in ENVIRONMENTS
        }

    def verify_proof(self, proof: PurchaseProof) -> Purchase:
        with _convert_library_errors():
            environment, transaction = self._decode_proof(proof.proof)
        if transaction.productId != proof.product_id:
            raise InvalidPurchaseError(f"The transaction is not for {proof.product_id}")
        purchase_id = f"{environment.value}:{transaction.originalTransactionId}"
        # A signed transaction stays valid after a refund, so only the API has the current state.
        return self.refresh_purchase(Purchase("appStore", purchase_id, proof.product_id))

    def refresh_purchase(self, purchase: Purchase) -> Purchase:
        environment_name, transaction_id = purchase.purchase_id.split(":")
        environment = Environment(environment_name)
        with _convert_library_errors():
            if purchase.product_id == LIFETIME_PRODUCT_ID:
                return replace(purchase, lifetime=self._is_owned(environment, transaction_id))
            expiry_ms = self._fetch_subscription_expiry(environment, transaction_id)
        expires_at = datetime.fromtimestamp(expiry_ms / 1000, UTC) if expiry_ms else None
        return replace(purchase, expires_at=expires_at)

    def _decode_proof(self, proof: str) -> tuple[Environment, JWSTransactionDecodedPayload]:
        for environment, verifier in self._verifiers.items():
            try:
                return environment, verifier.verify_and_decode_signed_transaction(proof)
            except VerificationException as error:
                if error.status != VerificationStatus.INVALID_ENVIRONMENT:
                    raise
        raise InvalidPurchaseError("The transaction is from neither production nor the sandbox")

    def _is_owned(self, environment: Environment, transaction_id: str) -> bool:
        response = self._api_clients[environment].get_transaction_info(transaction_id)
        transaction = self._verifiers[environment].verify_and_decode_signed_transaction(
            response.signedTransactionInfo or ""
        )
        return transaction.revocationDate is None

    def _fetch_subscription_expiry(
        self, environment: Environment, transaction_id: str
    ) -> int | None:
        """Returns when access ends or ended, in milliseconds since the Unix epoch."""
        verifier = self._verifiers[environment]
        response = self._api_clients[environment].get_all_subscription_statuses(transaction_id)
        item_by_transaction_id = {
            item.originalTransactionId: item
            for group in response.data or []
            for item in group.lastTransactions or []
        }
        item = item_by_transaction_id.get(transaction_id)
        if item is None:
            raise InvalidPurchaseError("The App Store has no status for the subscription")
        if item.status == Status.BILLING_GRACE_PERIOD:
            renewal = verifier.verify_and_decode_renewal_info(item.signedRenewalInfo or "")
            return renewal.gracePeriodExpiresDate
        transaction = verifier.verify_and_decode_signed_transaction(
            item.signedTransactionInfo or ""
        )
        return transaction.revocationDate or transaction.expiresDate


@contextmanager
def _convert_library_errors() -> Iterator[None]:
    try:
        yield
    except VerificationException as error:
        if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
            raise StoreUnavailableError("The certificate status service is unavailable") from error
        raise InvalidPurchaseError(f"The transaction is invalid: {error.status.name}") from error
    except APIException as error:
        if error.api_error in UNKNOWN_TRANSACTION_ERRORS:
            raise InvalidPurchaseError("The App Store does not know the transaction") from error
        raise StoreUnavailableError(f"HTTP {error.http_status_code}") from error
    except requests.RequestException as error:
        raise StoreUnavailableError(type(error).__name__) from error
