"""Alembic's entry point. Its command line reads the address from DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import sorrel.app  # noqa: F401 (importing the application registers every table)
from sorrel.database import build_engine_url
from sorrel.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(build_engine_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
