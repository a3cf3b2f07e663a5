"""Carries announcements to the WebSockets of all workers, through PostgreSQL's LISTEN/NOTIFY."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
import structlog
from pydantic import BaseModel
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from tallyjar.database import CONNECTION_PARAMETERS
from tallyjar.sync.schemas import EntitlementChangedMessage, RecordsChangedMessage

logger = structlog.stdlib.get_logger(__name__)

CHANNEL = "tallyjar_changes"
RECONNECT_DELAY_SECONDS = 1
NOTIFY = select(func.pg_notify(CHANNEL, bindparam("payload")))

ChangeMessage = RecordsChangedMessage | EntitlementChangedMessage
ENTITLEMENT_CHANGED = EntitlementChangedMessage(type="entitlementChanged")
UNKNOWN_RECORDS_CHANGED = RecordsChangedMessage(type="recordsChanged", revision=None)


class Notification(BaseModel):
    user_id: UUID
    # None announces that the user was deleted.
    message: ChangeMessage | None


async def publish_records_changed(
    connection: AsyncConnection, user_id: UUID, revision: int
) -> None:
    message = RecordsChangedMessage(type="recordsChanged", revision=revision)
    await _publish(connection, Notification(user_id=user_id, message=message))


async def publish_entitlement_changed(connection: AsyncConnection, user_id: UUID) -> None:
    await _publish(connection, Notification(user_id=user_id, message=ENTITLEMENT_CHANGED))


async def publish_user_deleted(connection: AsyncConnection, user_id: UUID) -> None:
    await _publish(connection, Notification(user_id=user_id, message=None))


async def _publish(connection: AsyncConnection, notification: Notification) -> None:
    """PostgreSQL delivers it when the transaction commits, and drops it on rollback."""
    await connection.execute(NOTIFY, {"payload": notification.model_dump_json()})


class Subscription:
    """Holds only the latest message of each type, so a slow client cannot grow a queue."""

    def __init__(self) -> None:
        self._message_by_type: dict[type, ChangeMessage | None] = {}
        self._has_messages = asyncio.Event()

    def add_message(self, message: ChangeMessage | None) -> None:
        self._message_by_type[type(message)] = message
        self._has_messages.set()

    async def wait_for_messages(self) -> list[ChangeMessage | None]:
        await self._has_messages.wait()
        messages = list(self._message_by_type.values())
        self._message_by_type.clear()
        self._has_messages.clear()
        return messages


class NotificationHub:
    """One worker's subscriptions, fed by one dedicated database connection."""

    def __init__(self) -> None:
        self._subscriptions_by_user: dict[UUID, set[Subscription]] = {}
        # Set once the first connection attempt has succeeded or failed.
        self.started = asyncio.Event()

    def count_subscriptions(self, user_id: UUID) -> int:
        return len(self._subscriptions_by_user.get(user_id, ()))

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        subscriptions = self._subscriptions_by_user.setdefault(user_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_user[user_id]

    async def listen(self, database_url: str) -> None:
        """Runs until cancelled, and reconnects whenever the connection is lost."""
        while True:
            try:
                await self._relay_notifications(database_url)
            except psycopg.Error as error:
                logger.warning("listener_disconnected", error_type=type(error).__name__)
            self.started.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_notifications(self, database_url: str) -> None:
        async with await psycopg.AsyncConnection.connect(
            database_url, autocommit=True, **CONNECTION_PARAMETERS
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self.started.set()
            self._announce_missed_changes()
            async for notify in connection.notifies():
                notification = Notification.model_validate_json(notify.payload)
                for subscription in self._subscriptions_by_user.get(notification.user_id, ()):
                    subscription.add_message(notification.message)

    def _announce_missed_changes(self) -> None:
        """PostgreSQL does not keep notifications for a listener that is disconnected."""
        for subscriptions in self._subscriptions_by_user.values():
            for subscription in subscriptions:
                subscription.add_message(UNKNOWN_RECORDS_CHANGED)
                subscription.add_message(ENTITLEMENT_CHANGED)
