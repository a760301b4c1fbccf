"""Applies the Alembic migrations, and checks that a database has them."""

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection

from sorrel.context import open_context
from sorrel.settings import SERVER_DIRECTORY, Settings


class SchemaMismatchError(Exception):
    pass


def build_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def get_schema_revision(connection: Connection) -> str | None:
    return MigrationContext.configure(connection).get_current_revision()


async def check_schema_revision(settings: Settings) -> None:
    config = build_alembic_config(settings.database_url)
    expected_revision = ScriptDirectory.from_config(config).get_current_head()
    async with (
        open_context(settings) as context,
        context.database.connect_autocommit() as connection,
    ):
        revision = await connection.run_sync(get_schema_revision)
    if revision != expected_revision:
        raise SchemaMismatchError(
            f"The database has schema revision {revision or 'none'}, but this release needs"
            f" {expected_revision}. If the database's revision is older, run `sorrel migrate`."
        )
