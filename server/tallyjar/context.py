"""The objects that one worker process shares between its requests."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine

from tallyjar.auth.mailer import Mailer
from tallyjar.billing.verifier import PurchaseVerifier
from tallyjar.settings import ServerSettings
from tallyjar.sync.notifications import NotificationHub


@dataclass(frozen=True)
class AppContext:
    settings: ServerSettings
    engine: AsyncEngine
    mailer: Mailer
    purchase_verifier: PurchaseVerifier
    notification_hub: NotificationHub


# Asynchronous because FastAPI would run a plain function in its thread pool.
async def get_app_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_app_context)]
