"""The scheduled job that picks up renewals and refunds."""

import asyncio
from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import func, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncEngine

from tallyjar.billing.models import PurchaseRow
from tallyjar.billing.verifier import (
    InvalidPurchaseError,
    Purchase,
    PurchaseVerifier,
    StoreUnavailableError,
)
from tallyjar.sync.notifications import publish_entitlement_changed

logger = structlog.stdlib.get_logger(__name__)

MIN_INTERVAL = timedelta(minutes=5)
MAX_INTERVAL = timedelta(days=1)
RETRY_INTERVAL = timedelta(minutes=30)
# Both stores stop retrying a failed renewal payment after 60 days.
BILLING_RETRY_PERIOD = timedelta(days=60)
# Each purchase of a batch occupies a thread that requests need too.
BATCH_SIZE = 4


def compute_next_verification_time(purchase: Purchase, now: datetime) -> datetime | None:
    """Daily, at expiry, then with growing intervals. None once only a new proof can change it."""
    if purchase.lifetime:
        return now + MAX_INTERVAL
    if purchase.expires_at is None or purchase.expires_at < now - BILLING_RETRY_PERIOD:
        return None
    return now + max(MIN_INTERVAL, min(abs(purchase.expires_at - now), MAX_INTERVAL))


async def reverify_due_purchases(engine: AsyncEngine, verifier: PurchaseVerifier) -> None:
    while purchases := await _claim_due_purchases(engine):
        await asyncio.gather(*(_reverify(engine, verifier, purchase) for purchase in purchases))


async def _claim_due_purchases(engine: AsyncEngine) -> list[Purchase]:
    """Postpones the batch first: other workers skip it, and a failure or a crash is retried."""
    due_keys = (
        select(PurchaseRow.store, PurchaseRow.purchase_id)
        .where(PurchaseRow.next_verification_at <= func.now())
        .order_by(PurchaseRow.next_verification_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with engine.begin() as connection:
        result = await connection.execute(
            update(PurchaseRow)
            .where(tuple_(PurchaseRow.store, PurchaseRow.purchase_id).in_(due_keys))
            .values(next_verification_at=func.now() + RETRY_INTERVAL)
            .returning(
                PurchaseRow.store,
                PurchaseRow.purchase_id,
                PurchaseRow.product_id,
                PurchaseRow.lifetime,
                PurchaseRow.expires_at,
            )
        )
    return [Purchase(**row) for row in result.mappings()]


async def _reverify(engine: AsyncEngine, verifier: PurchaseVerifier, stored: Purchase) -> None:
    try:
        current = await verifier.refresh_purchase(stored)
    except StoreUnavailableError as error:
        logger.warning("store_unavailable", store=stored.store, reason=str(error))
        return
    except InvalidPurchaseError as error:
        # A refund is reported explicitly. An unknown purchase can result from wrong store
        # settings, which must not revoke everyone's premium.
        logger.warning("purchase_not_verified", store=stored.store, reason=str(error))
        current = stored

    async with engine.begin() as connection:
        user_id = await connection.scalar(
            update(PurchaseRow)
            .where(PurchaseRow.store == stored.store, PurchaseRow.purchase_id == stored.purchase_id)
            .values(
                lifetime=current.lifetime,
                expires_at=current.expires_at,
                next_verification_at=compute_next_verification_time(current, datetime.now(UTC)),
            )
            .returning(PurchaseRow.user_id)
        )
        if user_id is not None and current != stored:
            await publish_entitlement_changed(connection, user_id)
