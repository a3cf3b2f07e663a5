from datetime import UTC, datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from tallyjar.auth.hashing import compute_keyed_hash
from tallyjar.auth.models import UserRow
from tallyjar.auth.rate_limits import RateLimit
from tallyjar.auth.tokens import UserDeletedError
from tallyjar.billing.entitlements import get_entitlement
from tallyjar.billing.models import GRANT_STORE, PurchaseRow
from tallyjar.billing.reverification import compute_next_verification_time
from tallyjar.billing.schemas import Entitlement, PurchaseProof
from tallyjar.billing.verifier import InvalidPurchaseError, Purchase, StoreUnavailableError
from tallyjar.context import AppContext
from tallyjar.errors import ApiError, ErrorCode
from tallyjar.sync.notifications import publish_entitlement_changed

logger = structlog.stdlib.get_logger(__name__)


async def link_purchase(context: AppContext, user_id: UUID, proof: PurchaseProof) -> Entitlement:
    purchase = await _verify_proof(context, user_id, proof)
    async with context.engine.begin() as connection:
        return await _save_purchase(
            connection,
            user_id,
            store=purchase.store,
            purchase_id=purchase.purchase_id,
            product_id=purchase.product_id,
            lifetime=purchase.lifetime,
            expires_at=purchase.expires_at,
            next_verification_at=compute_next_verification_time(purchase, datetime.now(UTC)),
        )


async def set_grant(
    connection: AsyncConnection, email: str, *, lifetime: bool, expires_at: datetime | None
) -> bool:
    """Replaces the operator's grant to a user. Returns False if `email` has no account."""
    user_id = await connection.scalar(select(UserRow.id).where(UserRow.email == email))
    if user_id is None:
        return False
    await _save_purchase(
        connection,
        user_id,
        store=GRANT_STORE,
        purchase_id=str(user_id),
        lifetime=lifetime,
        expires_at=expires_at,
    )
    return True


async def _verify_proof(context: AppContext, user_id: UUID, proof: PurchaseProof) -> Purchase:
    # Each proof spends the store's API quota, which all users share.
    rate_limit = RateLimit(
        compute_keyed_hash(context.settings, "purchase_proofs", str(user_id)),
        context.settings.purchase_proofs_per_user_per_hour,
        timedelta(hours=1),
    )
    async with context.engine.begin() as connection:
        await rate_limit.consume(connection)
    try:
        return await context.purchase_verifier.verify_proof(proof)
    except InvalidPurchaseError as error:
        raise ApiError(ErrorCode.INVALID_PURCHASE, str(error)) from error
    except StoreUnavailableError as error:
        logger.warning("store_unavailable", store=proof.store, reason=str(error))
        raise ApiError(ErrorCode.STORE_UNAVAILABLE, "The store is unavailable") from error


async def _save_purchase(
    connection: AsyncConnection, user_id: UUID, **values: object
) -> Entitlement:
    # The lock keeps the user from being deleted before the insert.
    lock_user = select(UserRow.id).where(UserRow.id == user_id).with_for_update(key_share=True)
    if await connection.scalar(lock_user) is None:
        raise UserDeletedError
    previous_entitlement = await get_entitlement(connection, user_id)
    owner_id = await connection.scalar(
        insert(PurchaseRow)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(
            index_elements=[PurchaseRow.store, PurchaseRow.purchase_id],
            set_=values,
            where=PurchaseRow.user_id == user_id,
        )
        .returning(PurchaseRow.user_id)
    )
    if owner_id is None:
        raise ApiError(
            ErrorCode.PURCHASE_OWNED_BY_ANOTHER_USER, "The purchase is linked to another user"
        )
    entitlement = await get_entitlement(connection, user_id)
    if entitlement != previous_entitlement:
        await publish_entitlement_changed(connection, user_id)
    return entitlement
