import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi import FastAPI

from tallyjar.api import create_api
from tallyjar.auth.cleanup import delete_expired_rows
from tallyjar.auth.mailer import Mailer
from tallyjar.billing.reverification import reverify_due_purchases
from tallyjar.billing.verifier import PurchaseVerifier
from tallyjar.context import AppContext
from tallyjar.database import create_database_engine
from tallyjar.settings import ServerSettings
from tallyjar.sync.notifications import NotificationHub


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    """Every worker runs every job; the jobs coordinate through database locks."""
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    scheduler.add_job(delete_expired_rows, "interval", [context.engine], minutes=10, jitter=60)
    scheduler.add_job(
        reverify_due_purchases,
        "interval",
        [context.engine, context.purchase_verifier],
        minutes=5,
        jitter=60,
    )
    return scheduler


def create_app(
    settings: ServerSettings, mailer: Mailer, purchase_verifier: PurchaseVerifier
) -> FastAPI:
    database_url = settings.database_url.get_secret_value()
    context = AppContext(
        settings=settings,
        engine=create_database_engine(database_url, settings.database_pool_size),
        mailer=mailer,
        purchase_verifier=purchase_verifier,
        notification_hub=NotificationHub(),
    )

    @asynccontextmanager
    async def run_background_tasks(_app: FastAPI) -> AsyncIterator[None]:
        scheduler = create_scheduler(context)
        scheduler.start()
        listener = asyncio.create_task(context.notification_hub.listen(database_url))
        try:
            await context.notification_hub.started.wait()
            # Otherwise every few large pushes trigger a 60 ms collection of the imported modules.
            gc.freeze()
            yield
        finally:
            scheduler.shutdown()
            listener.cancel()
            await asyncio.wait([listener])
            await context.engine.dispose()

    app = create_api(run_background_tasks)
    app.state.context = context
    return app
