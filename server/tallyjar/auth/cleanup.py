from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncEngine

from tallyjar.auth.models import RateLimitRow, SessionRow, SignInCodeRow

# Any number that no other advisory lock in the database uses.
CLEANUP_LOCK_ID = 7_411_001


async def delete_expired_rows(engine: AsyncEngine) -> None:
    """Only frees storage: expiry is enforced where each row is used."""
    async with engine.begin() as connection:
        if not await connection.scalar(select(func.pg_try_advisory_xact_lock(CLEANUP_LOCK_ID))):
            return
        for model in (SignInCodeRow, SessionRow, RateLimitRow):
            await connection.execute(delete(model).where(model.expires_at <= func.now()))
