"""Signed access and refresh tokens. Distinct audiences keep one from passing as the other."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

import jwt

from tallyjar.auth.schemas import Tokens
from tallyjar.errors import ApiError, ErrorCode
from tallyjar.settings import ServerSettings

ALGORITHM = "HS256"
ACCESS_AUDIENCE = "tallyjar:access"
REFRESH_AUDIENCE = "tallyjar:refresh"
# Counted from the last refresh, so a device in use stays signed in.
SESSION_LIFETIME = timedelta(days=180)


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    expires_at: datetime


@dataclass(frozen=True)
class RefreshClaims:
    session_id: UUID
    rotation_count: int


class UnauthorizedError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.UNAUTHORIZED, message, {"WWW-Authenticate": "Bearer"})


class UserDeletedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("The token's user does not exist")


def create_tokens(settings: ServerSettings, user_id: UUID, session: RefreshClaims) -> Tokens:
    now = datetime.now(UTC)
    key = _load_key(settings)
    access_payload = {
        "aud": ACCESS_AUDIENCE,
        "sub": str(user_id),
        "exp": now + timedelta(seconds=settings.access_token_lifetime_seconds),
    }
    refresh_payload = {
        "aud": REFRESH_AUDIENCE,
        "sub": str(session.session_id),
        "exp": now + SESSION_LIFETIME,
        "rotation": session.rotation_count,
    }
    return Tokens(
        access_token=jwt.encode(access_payload, key, ALGORITHM),
        refresh_token=jwt.encode(refresh_payload, key, ALGORITHM),
    )


def decode_access_token(settings: ServerSettings, token: str) -> AccessClaims:
    payload = _decode_token(settings, token, ACCESS_AUDIENCE)
    return AccessClaims(UUID(payload["sub"]), datetime.fromtimestamp(payload["exp"], UTC))


def decode_refresh_token(settings: ServerSettings, token: str) -> RefreshClaims:
    payload = _decode_token(settings, token, REFRESH_AUDIENCE)
    return RefreshClaims(UUID(payload["sub"]), payload["rotation"])


def _load_key(settings: ServerSettings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), ALGORITHM)


def _decode_token(settings: ServerSettings, token: str, audience: str) -> dict[str, Any]:
    try:
        return jwt.decode(
            token,
            _load_key(settings),
            algorithms=[ALGORITHM],
            audience=audience,
            options={"require": ["exp", "sub"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The token is invalid or expired") from error
