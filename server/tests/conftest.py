import secrets
import shutil
from collections.abc import AsyncIterator, Awaitable, Callable, Iterator
from contextlib import AsyncExitStack

import pytest
from sqlmodel import SQLModel

from dev.databases import create_database_if_missing, drop_database, get_database_url
from dev.settings import create_development_settings, get_backup_directory
from sorrel.app import create_app
from sorrel.context import Context, create_context
from sorrel.migration import migrate_database
from sorrel.settings import SERVER_DIRECTORY, Settings
from tests.support.clients import Clinician, Patient
from tests.support.driver import Driver
from tests.support.fakes import FakeClock, FakeMailSender
from tests.support.servers import reserve_refusing_port, run_server_thread
from tests.support.smtp import Inbox, run_smtp_server

StartServer = Callable[..., Awaitable[Driver]]


def create_test_settings(database_url: str, **overrides: object) -> Settings:
    values: dict[str, object] = {
        "redis_url": None,
        "console_directory": SERVER_DIRECTORY / "no-console",
        # Background work runs only in the tests that shorten these intervals.
        "session_check_interval_seconds": 3600,
        "job_interval_seconds": 3600,
        "backup_cleanup_interval_seconds": 3600,
    }
    return create_development_settings(database_url, **(values | overrides))


def generate_database_url() -> str:
    return get_database_url(f"sorrel_test_{secrets.token_hex(4)}")


@pytest.fixture(scope="session")
def database_url() -> Iterator[str]:
    url = generate_database_url()
    create_database_if_missing(url)
    migrate_database(url)
    yield url
    drop_database(url)
    shutil.rmtree(get_backup_directory(url), ignore_errors=True)


@pytest.fixture
def unused_database_url() -> Iterator[str]:
    """The URL of a database that doesn't exist yet."""
    url = generate_database_url()
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def clock() -> FakeClock:
    return FakeClock()


@pytest.fixture(scope="session")
def mail_sender() -> FakeMailSender:
    return FakeMailSender()


@pytest.fixture(scope="session")
async def context(database_url: str, clock: FakeClock) -> AsyncIterator[Context]:
    """The test's own access to the server's database."""
    context = create_context(create_test_settings(database_url), clock=clock)
    yield context
    await context.database.close()


@pytest.fixture(autouse=True)
async def reset_state(context: Context, clock: FakeClock, mail_sender: FakeMailSender) -> None:
    clock.reset()
    mail_sender.reset()
    shutil.rmtree(context.settings.backup_directory, ignore_errors=True)
    async with context.database.begin_transaction() as session:
        for table in reversed(SQLModel.metadata.sorted_tables):
            await session.exec(table.delete())


@pytest.fixture(scope="session")
async def server_url(
    context: Context, clock: FakeClock, mail_sender: FakeMailSender
) -> AsyncIterator[str]:
    app = create_app(context.settings, mail_sender=mail_sender, clock=clock)
    async with run_server_thread(app) as url:
        yield url


@pytest.fixture
async def exit_stack() -> AsyncIterator[AsyncExitStack]:
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
def driver(
    server_url: str, context: Context, mail_sender: FakeMailSender, exit_stack: AsyncExitStack
) -> Driver:
    return Driver(server_url, context, mail_sender, exit_stack)


@pytest.fixture
def start_server(
    context: Context, clock: FakeClock, mail_sender: FakeMailSender, exit_stack: AsyncExitStack
) -> StartServer:
    """Start a further server on the same database, with settings given as keyword arguments."""

    async def start_test_server(
        database_url: str = context.settings.database_url, **overrides: object
    ) -> Driver:
        settings = create_test_settings(database_url, **overrides)
        app = create_app(settings, mail_sender=mail_sender, clock=clock)
        url = await exit_stack.enter_async_context(run_server_thread(app))
        return Driver(url, context, mail_sender, exit_stack)

    return start_test_server


@pytest.fixture
async def patient(driver: Driver) -> Patient:
    return await driver.connect_patient()


@pytest.fixture
async def clinician(driver: Driver) -> Clinician:
    return await driver.connect_new_clinician()


@pytest.fixture
async def second_clinician(driver: Driver) -> Clinician:
    return await driver.connect_new_clinician("second@example.com", "Dr Test Two")


@pytest.fixture
async def thread_id(patient: Patient) -> str:
    """An open thread of `patient`, with the one message "Hello"."""
    identifier: str = (await patient.send_message("Hello"))["threadId"]
    return identifier


@pytest.fixture
def refusing_port() -> Iterator[int]:
    with reserve_refusing_port() as reserved_socket:
        yield reserved_socket.getsockname()[1]


@pytest.fixture
async def inbox() -> AsyncIterator[Inbox]:
    async with run_smtp_server() as inbox:
        yield inbox
