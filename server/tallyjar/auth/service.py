"""Users and their sessions."""

from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from tallyjar.auth.codes import consume_code
from tallyjar.auth.models import SessionRow, SignInCodeRow, UserRow
from tallyjar.auth.schemas import CurrentUser, SignInResponse, Tokens, User
from tallyjar.auth.tokens import (
    SESSION_LIFETIME,
    RefreshClaims,
    UnauthorizedError,
    UserDeletedError,
    create_tokens,
    decode_refresh_token,
)
from tallyjar.billing.entitlements import get_entitlement
from tallyjar.context import AppContext
from tallyjar.sync.notifications import publish_user_deleted


async def _get_or_create_user_id(connection: AsyncConnection, email: str) -> UUID:
    result = await connection.execute(
        insert(UserRow)
        .values(email=email)
        # DO NOTHING would return no row for an existing user.
        .on_conflict_do_update(index_elements=[UserRow.email], set_={"email": email})
        .returning(UserRow.id)
    )
    return result.scalar_one()


async def sign_in(context: AppContext, email: str, code: str) -> SignInResponse:
    await consume_code(context, email, code)
    async with context.engine.begin() as connection:
        user_id = await _get_or_create_user_id(connection, email)
        result = await connection.execute(
            insert(SessionRow)
            .values(user_id=user_id, rotation_count=0, expires_at=func.now() + SESSION_LIFETIME)
            .returning(SessionRow.id)
        )
        entitlement = await get_entitlement(connection, user_id)
    tokens = create_tokens(context.settings, user_id, RefreshClaims(result.scalar_one(), 0))
    return SignInResponse(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        user=User(id=user_id, email=email),
        entitlement=entitlement,
    )


async def rotate_tokens(context: AppContext, refresh_token: str) -> Tokens:
    """A refresh token works until its successor is used, so a lost response is harmless.

    Using it after that shows that two parties hold the session, and revokes the session.
    """
    claims = decode_refresh_token(context.settings, refresh_token)
    successor = RefreshClaims(claims.session_id, claims.rotation_count + 1)
    async with context.engine.begin() as connection:
        user_id = await connection.scalar(
            update(SessionRow)
            .where(
                SessionRow.id == claims.session_id,
                SessionRow.rotation_count <= successor.rotation_count,
            )
            .values(
                rotation_count=successor.rotation_count, expires_at=func.now() + SESSION_LIFETIME
            )
            .returning(SessionRow.user_id)
        )
        if user_id is not None:
            return create_tokens(context.settings, user_id, successor)
        await connection.execute(delete(SessionRow).where(SessionRow.id == claims.session_id))
    raise UnauthorizedError("The session is revoked")


async def revoke_session(context: AppContext, refresh_token: str) -> None:
    try:
        claims = decode_refresh_token(context.settings, refresh_token)
    except UnauthorizedError:
        # An unusable token is already in the state that the caller asks for.
        return
    async with context.engine.begin() as connection:
        await connection.execute(delete(SessionRow).where(SessionRow.id == claims.session_id))


async def get_user(context: AppContext, user_id: UUID) -> CurrentUser:
    async with context.engine.connect() as connection:
        email = await connection.scalar(select(UserRow.email).where(UserRow.id == user_id))
        if email is None:
            raise UserDeletedError
        entitlement = await get_entitlement(connection, user_id)
    return CurrentUser(user=User(id=user_id, email=email), entitlement=entitlement)


async def delete_user(context: AppContext, user_id: UUID) -> None:
    async with context.engine.begin() as connection:
        email = await connection.scalar(
            delete(UserRow).where(UserRow.id == user_id).returning(UserRow.email)
        )
        if email is None:
            raise UserDeletedError
        await connection.execute(delete(SignInCodeRow).where(SignInCodeRow.email == email))
        await publish_user_deleted(connection, user_id)
