from collections.abc import AsyncIterator

import pytest

from sorrel.app import create_app
from tests.conftest import create_test_settings
from tests.support.fakes import FakeClock, FakeMailSender
from tests.support.servers import run_server_thread

RATE_LIMIT_SETTINGS = [
    "code_requests_per_email_per_hour",
    "code_requests_per_client_per_hour",
    "code_attempts_per_client_per_hour",
    "messages_per_minute",
    "exports_per_hour",
    "backup_uploads_per_hour",
    "backup_downloads_per_hour",
]


@pytest.fixture(scope="module")
async def server_url(
    database_url: str, clock: FakeClock, mail_sender: FakeMailSender
) -> AsyncIterator[str]:
    """A server whose rate limits stop no generated request before its handler."""
    settings = create_test_settings(database_url, **dict.fromkeys(RATE_LIMIT_SETTINGS, 1_000_000))
    async with run_server_thread(create_app(settings, mail_sender=mail_sender, clock=clock)) as url:
        yield url
