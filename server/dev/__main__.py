"""The development server: `python -m dev`."""

import os
import signal
import sys
from contextlib import ExitStack
from tempfile import TemporaryDirectory

import click
import psycopg
from sqlalchemy.exc import ArgumentError

from dev.databases import create_database_if_missing, create_temporary_database, get_database_url
from tallyjar.database import migrate_database
from tallyjar.serving import run_server


def prepare_database(resources: ExitStack, is_temporary: bool) -> str:
    database_url = get_database_url()
    try:
        if is_temporary:
            database_url = resources.enter_context(create_temporary_database())
        else:
            create_database_if_missing(database_url)
    except (psycopg.Error, ArgumentError) as error:
        cause = str(error).splitlines()[0]
        sys.exit(
            "Start PostgreSQL, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/NAME "
            f"for a user who may create databases ({cause})"
        )
    migrate_database(database_url)
    return database_url


@click.command()
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--workers", default=1, show_default=True, type=click.IntRange(min=1))
@click.option(
    "--temporary-database",
    is_flag=True,
    help="Use a new database on the server of DATABASE_URL, and drop it on exit.",
)
def serve_dev_app(host: str, port: int, workers: int, temporary_database: bool) -> None:
    # uvicorn re-raises SIGTERM after its shutdown, and the default action would skip the cleanup.
    signal.signal(signal.SIGTERM, lambda _signal, _frame: sys.exit())
    with ExitStack() as resources:
        # Worker processes receive their settings through the environment.
        os.environ["DATABASE_URL"] = prepare_database(resources, temporary_database)
        os.environ["MAILBOX_DIRECTORY"] = resources.enter_context(TemporaryDirectory())
        run_server("dev.app:create_dev_app", host, port, workers)


if __name__ == "__main__":
    serve_dev_app()
