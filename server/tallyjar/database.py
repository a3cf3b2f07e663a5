"""The declarative base, the connection pool and the migration runner."""

from datetime import datetime
from typing import Any

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, DateTime, MetaData, Text, exc, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

# libpq parameters that detect an unreachable or vanished server within about 20 seconds.
CONNECTION_PARAMETERS: dict[str, Any] = {
    "connect_timeout": 5,
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "keepalives_count": 2,
    "tcp_user_timeout": 20_000,
}
# Without these, a worker that freezes in a push would hold its user's row lock indefinitely.
SESSION_OPTIONS = "-c statement_timeout=60s -c idle_in_transaction_session_timeout=30s"
# Below the app's request timeout of 15 seconds.
POOL_TIMEOUT_SECONDS = 10
DATABASE_UNAVAILABLE_ERRORS = (exc.OperationalError, exc.TimeoutError)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {str: Text, datetime: DateTime(timezone=True)}  # noqa: RUF012


def build_sqlalchemy_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, pool_size: int = 1) -> AsyncEngine:
    return create_async_engine(
        build_sqlalchemy_url(database_url),
        connect_args={**CONNECTION_PARAMETERS, "options": SESSION_OPTIONS},
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # A connection plans the pull query anew for its first ten runs, so reuse the warm ones.
        pool_use_lifo=True,
        # Replaces the connections that a PostgreSQL restart has closed.
        pool_pre_ping=True,
        hide_parameters=True,
    )


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "tallyjar:migrations")
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
