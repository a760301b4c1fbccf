import secrets
from collections.abc import Iterator

import pytest

from dev.databases import create_database_if_missing, drop_database, get_database_url
from sorrel.migration import migrate_database


@pytest.fixture(scope="session")
def database_url() -> Iterator[str]:
    url = get_database_url(f"sorrel_test_{secrets.token_hex(4)}")
    create_database_if_missing(url)
    migrate_database(url)
    yield url
    drop_database(url)
