"""Creates and drops databases on the PostgreSQL server of DATABASE_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql://127.0.0.1:5432/tallyjar_dev"
CONNECT_TIMEOUT_SECONDS = 5


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_maintenance_database(database_url) as connection:
        if connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount == 0:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yields the URL of an empty database with a unique name, and drops it afterwards."""
    name = f"tallyjar_tmp_{uuid4().hex}"
    database_url = replace_database_name(get_database_url(), name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_maintenance_database(database_url) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} (FORCE)").format(sql.Identifier(name)))
