"""The interface between the billing service and the stores."""

import asyncio
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from tallyjar.billing.schemas import ProductId, PurchaseProof, Store

# The iOS bundle identifier and the Android package name.
APP_ID = "app.tallyjar"


@dataclass(frozen=True)
class Purchase:
    """With the default `lifetime` and `expires_at` it grants nothing, as after a refund."""

    store: Store
    purchase_id: str
    product_id: ProductId
    lifetime: bool = False
    expires_at: datetime | None = None


class InvalidPurchaseError(Exception):
    """The store does not know the purchase, or it belongs to another app or product."""


class StoreUnavailableError(Exception):
    """The store gave no usable answer. The message is logged, so it holds no proof."""


class PurchaseVerifier(Protocol):
    """Both methods return the purchase's current state, or raise one of the errors above."""

    async def verify_proof(self, proof: PurchaseProof) -> Purchase: ...

    async def refresh_purchase(self, purchase: Purchase) -> Purchase: ...


class StoreClient(Protocol):
    """A `PurchaseVerifier` for one store. It blocks, as the stores' libraries do."""

    def verify_proof(self, proof: PurchaseProof) -> Purchase: ...

    def refresh_purchase(self, purchase: Purchase) -> Purchase: ...


class StorePurchaseVerifier:
    def __init__(self, client_by_store: Mapping[Store, StoreClient]) -> None:
        self._client_by_store = client_by_store

    async def verify_proof(self, proof: PurchaseProof) -> Purchase:
        return await asyncio.to_thread(self._get_client(proof.store).verify_proof, proof)

    async def refresh_purchase(self, purchase: Purchase) -> Purchase:
        return await asyncio.to_thread(self._get_client(purchase.store).refresh_purchase, purchase)

    def _get_client(self, store: Store) -> StoreClient:
        if store not in self._client_by_store:
            raise StoreUnavailableError(f"{store} is not configured on this server")
        return self._client_by_store[store]
