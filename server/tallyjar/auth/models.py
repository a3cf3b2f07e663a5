from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from tallyjar.database import Base

RandomUuid = Annotated[UUID, mapped_column(server_default=func.gen_random_uuid())]
# Deleting a user erases every row that has this column.
UserReference = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class UserRow(Base):
    __tablename__ = "users"

    id: Mapped[RandomUuid] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    revision: Mapped[int] = mapped_column(BigInteger, server_default="0")
    sync_generation: Mapped[RandomUuid]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class SignInCodeRow(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SessionRow(Base):
    """One signed-in device."""

    __tablename__ = "sessions"

    id: Mapped[RandomUuid] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(index=True)
    rotation_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class RateLimitRow(Base):
    __tablename__ = "rate_limits"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
