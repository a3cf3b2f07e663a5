"""The entitlement is derived from the user's purchases, so it cannot disagree with them."""

from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from tallyjar.auth.models import UserRow
from tallyjar.billing.models import PurchaseRow
from tallyjar.billing.schemas import Entitlement

# A column for queries that select from `users`.
IS_PREMIUM = exists().where(
    PurchaseRow.user_id == UserRow.id, PurchaseRow.lifetime | (PurchaseRow.expires_at > func.now())
)


async def get_entitlement(connection: AsyncConnection, user_id: UUID) -> Entitlement:
    result = await connection.execute(
        select(func.max(PurchaseRow.expires_at), func.bool_or(PurchaseRow.lifetime)).where(
            PurchaseRow.user_id == user_id
        )
    )
    expires_at, lifetime = result.one()
    return Entitlement(
        premium_until=round(expires_at.timestamp() * 1000) if expires_at else None,
        lifetime=bool(lifetime),
    )
