"""Replacements for the mail server and the stores."""

import hashlib
import re
from datetime import UTC, datetime, timedelta
from pathlib import Path

from tallyjar.auth.schemas import Language
from tallyjar.billing.schemas import LIFETIME_PRODUCT_ID, PurchaseProof
from tallyjar.billing.verifier import InvalidPurchaseError, Purchase

FAKE_PROOF_PATTERN = re.compile(
    r"fake:(?P<product_id>[^:]+):(?P<transaction_id>[^:]{1,200})(?::(?P<expires_at_ms>\d{1,14}))?"
)


class FakeMailer:
    """Prints each code, and keeps the last one per address in a file that all workers can read."""

    def __init__(self, mailbox_directory: Path) -> None:
        self._mailbox_directory = mailbox_directory

    async def send_sign_in_code(self, email: str, code: str, language: Language) -> None:
        self._get_path(email).write_text(code)
        print(f"Sign-in code for {email}: {code}", flush=True)

    def get_last_code(self, email: str) -> str | None:
        path = self._get_path(email)
        return path.read_text() if path.exists() else None

    def _get_path(self, email: str) -> Path:
        return self._mailbox_directory / hashlib.sha256(email.encode()).hexdigest()


class FakePurchaseVerifier:
    """Accepts `fake:<productId>:<transactionId>[:<expiresAtMs>]`. The default expiry is a year."""

    async def verify_proof(self, proof: PurchaseProof) -> Purchase:
        match = FAKE_PROOF_PATTERN.fullmatch(proof.proof)
        if match is None or match["product_id"] != proof.product_id:
            raise InvalidPurchaseError(
                f"proof must be fake:{proof.product_id}:<transactionId>[:<expiresAtMs>]"
            )
        purchase_id = f"{proof.product_id}:{match['transaction_id']}"
        if proof.product_id == LIFETIME_PRODUCT_ID:
            return Purchase(proof.store, purchase_id, proof.product_id, lifetime=True)
        expires_at = (
            datetime.fromtimestamp(int(match["expires_at_ms"]) / 1000, UTC)
            if match["expires_at_ms"]
            else datetime.now(UTC) + timedelta(days=365)
        )
        return Purchase(proof.store, purchase_id, proof.product_id, expires_at=expires_at)

    async def refresh_purchase(self, purchase: Purchase) -> Purchase:
        return purchase
