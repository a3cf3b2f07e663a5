"""The `tallyjar` command."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import UTC, datetime, timedelta
from typing import TypeVar

import click
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncConnection

from tallyjar.auth.schemas import normalize_email
from tallyjar.billing.service import set_grant
from tallyjar.database import create_database_engine, migrate_database
from tallyjar.production import create_production_app
from tallyjar.serving import run_server
from tallyjar.settings import DatabaseSettings, SettingsError, load_settings
from tallyjar.sync.service import reset_sync_generations

ResultT = TypeVar("ResultT")


class ErrorReportingGroup(click.Group):
    """Reports an operator's mistake as one message instead of a traceback."""

    def invoke(self, context: click.Context) -> object:
        try:
            return super().invoke(context)
        except SettingsError as error:
            raise click.ClickException(str(error)) from error
        except OperationalError as error:
            raise click.ClickException(f"DATABASE_URL: {error.orig}") from error


def get_database_url() -> str:
    return load_settings(DatabaseSettings).database_url.get_secret_value()


def run_in_transaction(operation: Callable[[AsyncConnection], Awaitable[ResultT]]) -> ResultT:
    async def run_operation() -> ResultT:
        engine = create_database_engine(get_database_url())
        try:
            async with engine.begin() as connection:
                # A command can update every user, which outlasts the limit meant for requests.
                await connection.exec_driver_sql("SET LOCAL statement_timeout = 0")
                return await operation(connection)
        finally:
            await engine.dispose()

    return asyncio.run(run_operation())


def replace_grant(email: str, *, lifetime: bool, expires_at: datetime | None) -> None:
    has_account = run_in_transaction(
        lambda connection: set_grant(connection, email, lifetime=lifetime, expires_at=expires_at)
    )
    if not has_account:
        raise click.ClickException(f"{email} has no account; sign in from the app first")


@click.group(cls=ErrorReportingGroup)
def cli() -> None:
    """Runs and administers the Tallyjar server. Settings come from environment variables."""


@cli.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--workers", default=1, show_default=True, type=click.IntRange(min=1))
def serve_app(host: str, port: int, workers: int) -> None:
    """Serves the API."""
    # Fails on invalid settings here, before any worker process starts.
    create_production_app()
    run_server("tallyjar.production:create_production_app", host, port, workers)


@cli.command("migrate")
def migrate_schema() -> None:
    """Upgrades the database schema."""
    migrate_database(get_database_url())


@cli.command("grant-premium")
@click.argument("email", type=normalize_email)
@click.option("--days", type=click.IntRange(1, 36_500), help="Without it, the grant never expires.")
def grant_premium(email: str, days: int | None) -> None:
    """Gives an account premium without a purchase, replacing its earlier grant."""
    expires_at = datetime.now(UTC) + timedelta(days=days) if days else None
    replace_grant(email, lifetime=expires_at is None, expires_at=expires_at)
    click.echo(f"Granted premium to {email}")


@cli.command("revoke-premium")
@click.argument("email", type=normalize_email)
def revoke_premium(email: str) -> None:
    """Ends an account's grant. Its store purchases are not affected."""
    replace_grant(email, lifetime=False, expires_at=None)
    click.echo(f"Revoked the grant to {email}")


@cli.command("reset-sync-generations")
def reset_all_sync_generations() -> None:
    """Makes every phone upload and download all records again. Run it after a restore."""
    user_count = run_in_transaction(reset_sync_generations)
    click.echo(f"Replaced the sync generation of {user_count} users")
