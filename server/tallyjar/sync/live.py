"""The WebSocket that tells a user's devices to pull."""

import asyncio
from contextlib import suppress
from datetime import UTC, datetime

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.security.utils import get_authorization_scheme_param
from pydantic import ValidationError
from sqlalchemy import select

from tallyjar.auth.models import UserRow
from tallyjar.auth.tokens import (
    AccessClaims,
    UnauthorizedError,
    UserDeletedError,
    decode_access_token,
)
from tallyjar.context import AppContext, Context
from tallyjar.database import DATABASE_UNAVAILABLE_ERRORS
from tallyjar.sync.notifications import Subscription
from tallyjar.sync.schemas import AuthenticateMessage, HeartbeatMessage, ReadyMessage

AUTHENTICATION_TIMEOUT_SECONDS = 10
MAX_CONNECTIONS_PER_USER = 32
CLOSE_UNAUTHORIZED = 4401
CLOSE_TOO_MANY_CONNECTIONS = 4429

router = APIRouter()


@router.websocket("/sync/live")
async def stream_changes(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            claims = decode_access_token(context.settings, await _receive_access_token(websocket))
            await _serve_connection(websocket, context, claims)
        except UnauthorizedError as error:
            await websocket.close(CLOSE_UNAUTHORIZED, str(error))
        except DATABASE_UNAVAILABLE_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _receive_access_token(websocket: WebSocket) -> str:
    """Never reads the URL, which proxies log."""
    scheme, token = get_authorization_scheme_param(websocket.headers.get("Authorization"))
    if scheme.lower() == "bearer":
        return token
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            event = await websocket.receive()
        if event["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return AuthenticateMessage.model_validate_json(event.get("text") or "").access_token
    except (TimeoutError, ValidationError) as error:
        raise UnauthorizedError("Expected an authenticate message") from error


async def _serve_connection(
    websocket: WebSocket, context: AppContext, claims: AccessClaims
) -> None:
    hub = context.notification_hub
    if hub.count_subscriptions(claims.user_id) >= MAX_CONNECTIONS_PER_USER:
        await websocket.close(CLOSE_TOO_MANY_CONNECTIONS)
        return
    with hub.subscribe(claims.user_id) as subscription:
        async with context.engine.connect() as connection:
            if not await connection.scalar(select(UserRow.id).where(UserRow.id == claims.user_id)):
                raise UserDeletedError
        tasks = [
            asyncio.create_task(_wait_for_disconnect(websocket)),
            asyncio.create_task(
                _send_messages(websocket, subscription, context.settings.heartbeat_interval_seconds)
            ),
        ]
        try:
            finished, _pending = await asyncio.wait(
                tasks,
                timeout=(claims.expires_at - datetime.now(UTC)).total_seconds(),
                return_when=asyncio.FIRST_COMPLETED,
            )
        finally:
            for task in tasks:
                task.cancel()
            # Both tasks can fail on one disconnect, and asyncio logs each unretrieved exception.
            await asyncio.gather(*tasks, return_exceptions=True)
    if not finished:
        raise UnauthorizedError("The token has expired")
    # Raises the exception, if any, that ended the task.
    finished.pop().result()


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def _send_messages(
    websocket: WebSocket, subscription: Subscription, heartbeat_interval_seconds: int
) -> None:
    await websocket.send_text(ReadyMessage(type="ready").model_dump_json())
    while True:
        try:
            messages = await asyncio.wait_for(
                subscription.wait_for_messages(), heartbeat_interval_seconds
            )
        except TimeoutError:
            # Apps cannot observe protocol-level pings, so they need this to detect a dead peer.
            await websocket.send_text(HeartbeatMessage(type="heartbeat").model_dump_json())
            continue
        for message in messages:
            if message is None:
                raise UserDeletedError
            await websocket.send_text(message.model_dump_json())
