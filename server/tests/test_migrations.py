from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect
from sqlmodel import SQLModel

from dev.databases import create_database_if_missing
from sorrel.database import build_engine_url
from sorrel.migration import build_alembic_config, migrate_database


def test_schema_migrated_from_empty_matches_the_models(database_url: str) -> None:
    with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), SQLModel.metadata)

    assert differences == []


def test_downgrade_removes_every_table(unused_database_url: str) -> None:
    create_database_if_missing(unused_database_url)
    migrate_database(unused_database_url)

    command.downgrade(build_alembic_config(unused_database_url), "base")

    engine = create_engine(build_engine_url(unused_database_url), poolclass=NullPool)
    assert inspect(engine).get_table_names() == ["alembic_version"]
