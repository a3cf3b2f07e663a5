"""Alembic's entry point, for `migrate_database` and for the `alembic` command."""

from alembic import context
from sqlalchemy import NullPool, create_engine

import tallyjar.auth.models
import tallyjar.billing.models
import tallyjar.sync.models  # noqa: F401  The imports register the tables in `Base.metadata`.
from tallyjar.database import CONNECTION_PARAMETERS, Base, build_sqlalchemy_url
from tallyjar.settings import DatabaseSettings

database_url = (
    context.config.attributes.get("database_url")
    or DatabaseSettings().database_url.get_secret_value()
)
engine = create_engine(
    build_sqlalchemy_url(database_url), connect_args=CONNECTION_PARAMETERS, poolclass=NullPool
)
with engine.begin() as connection:
    context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
    context.run_migrations()
