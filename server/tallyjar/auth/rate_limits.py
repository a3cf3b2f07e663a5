"""Fixed-window rate limits, counted in the database so that all workers share them."""

import math
from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy import case, delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from tallyjar.auth.models import RateLimitRow
from tallyjar.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class RateLimit:
    key_hash: bytes
    max_count: int
    window: timedelta

    async def consume(self, connection: AsyncConnection) -> None:
        """Counts one request, and raises `rateLimited` if it exceeds `max_count`."""
        window_end = func.now() + self.window
        is_expired = RateLimitRow.expires_at <= func.now()
        result = await connection.execute(
            insert(RateLimitRow)
            .values(key_hash=self.key_hash, request_count=1, expires_at=window_end)
            .on_conflict_do_update(
                index_elements=[RateLimitRow.key_hash],
                set_={
                    "request_count": case((is_expired, 1), else_=RateLimitRow.request_count + 1),
                    "expires_at": case((is_expired, window_end), else_=RateLimitRow.expires_at),
                },
            )
            .returning(RateLimitRow.request_count, RateLimitRow.expires_at, func.now())
        )
        request_count, expires_at, now = result.one()
        if request_count > self.max_count:
            seconds = math.ceil((expires_at - now).total_seconds())
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"Too many requests; retry after {seconds} seconds",
                {"Retry-After": str(seconds)},
            )

    async def refund(self, connection: AsyncConnection) -> None:
        await connection.execute(
            update(RateLimitRow)
            .where(RateLimitRow.key_hash == self.key_hash)
            .values(request_count=RateLimitRow.request_count - 1)
        )

    async def reset(self, connection: AsyncConnection) -> None:
        await connection.execute(delete(RateLimitRow).where(RateLimitRow.key_hash == self.key_hash))


def get_client_network(host: str) -> str:
    """Maps an IPv6 address to its /64, all of which one subscriber controls."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address.packed, 64), strict=False))
