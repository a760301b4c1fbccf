import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack
from functools import partial

import psycopg
import pytest
from sqlalchemy import make_url, text

from sorrel.context import Context
from sorrel.database import DATABASE_UNAVAILABLE_ERRORS, Database
from tests.conftest import StartServer
from tests.support.clients import Patient, get_error_code
from tests.support.driver import Driver
from tests.support.proxy import FAULTS, Fault, FaultProxy, run_proxy
from tests.support.servers import HOST
from tests.support.storage import wait_for_backends
from tests.support.waiting import WAIT_TIMEOUT_SECONDS

TIMEOUT_SECONDS = 1
IS_PROXIED_LISTENER = "application_name = 'proxied' AND starts_with(query, 'LISTEN')"


@pytest.fixture
async def proxy(database_url: str) -> AsyncIterator[FaultProxy]:
    with psycopg.connect(database_url) as connection:
        host, port = connection.info.host, connection.info.port
    open_upstream = (
        partial(asyncio.open_unix_connection, f"{host}/.s.PGSQL.{port}")
        if host.startswith("/")
        else partial(asyncio.open_connection, host, port)
    )
    async with run_proxy(open_upstream) as proxy:
        yield proxy


@pytest.fixture
def proxied_url(database_url: str, proxy: FaultProxy) -> str:
    url = make_url(database_url).difference_update_query(["host", "port"])
    url = url.update_query_dict({"application_name": "proxied"})
    return url.set(host=HOST, port=proxy.port).render_as_string(hide_password=False)


@pytest.fixture
async def proxied_driver(proxied_url: str, start_server: StartServer) -> Driver:
    return await start_server(
        proxied_url, database_timeout_seconds=TIMEOUT_SECONDS, database_pool_size=2
    )


@pytest.fixture
async def proxied_patient(proxied_driver: Driver, patient: Patient) -> Patient:
    """Its sign-in has left an established connection in the server's pool."""
    return await proxied_driver.connect_client(Patient, patient.token, patient.account)


@pytest.mark.parametrize("fault", FAULTS)
async def test_more_requests_than_connections_all_get_service_unavailable(
    proxy: FaultProxy, proxied_patient: Patient, fault: Fault
) -> None:
    proxy.start_fault(fault)

    responses = await asyncio.gather(*(proxied_patient.http.get("/account") for _ in range(5)))

    assert {get_error_code(response) for response in responses} == {"service_unavailable"}


@pytest.mark.parametrize("fault", FAULTS)
async def test_message_refused_during_the_outage_is_stored_once_when_resent(
    proxy: FaultProxy, proxied_patient: Patient, fault: Fault
) -> None:
    proxy.start_fault(fault)
    refusal = await proxied_patient.emit_message("Hello", clientMessageId="a")
    proxy.end_fault()

    await proxied_patient.send_message("Hello", clientMessageId="a")

    assert refusal["error"]["code"] == "service_unavailable"
    assert await proxied_patient.list_bodies() == ["Hello"]


async def test_first_request_after_a_postgresql_restart_succeeds(
    proxy: FaultProxy, proxied_patient: Patient
) -> None:
    proxy.start_fault("refuse")
    proxy.end_fault()

    assert (await proxied_patient.http.get("/account")).status_code == 200


async def test_transaction_on_a_silent_connection_fails_and_releases_its_locks(
    proxy: FaultProxy, proxied_url: str, context: Context, exit_stack: AsyncExitStack
) -> None:
    database = Database(proxied_url, pool_size=1, timeout_seconds=TIMEOUT_SECONDS)
    exit_stack.push_async_callback(database.close)
    lock_table = text("LOCK TABLE backup")

    async def lose_connection_before_commit() -> None:
        async with database.begin_transaction() as session:
            await (await session.connection()).execute(lock_table)
            proxy.start_fault("drop")

    with pytest.raises(DATABASE_UNAVAILABLE_ERRORS):
        await asyncio.wait_for(lose_connection_before_commit(), WAIT_TIMEOUT_SECONDS)

    async with context.database.begin_transaction() as session:
        await (await session.connection()).execute(lock_table)


async def test_silent_listener_connection_is_replaced(
    proxy: FaultProxy, proxied_url: str, start_server: StartServer, context: Context
) -> None:
    await start_server(
        proxied_url,
        database_timeout_seconds=TIMEOUT_SECONDS,
        session_check_interval_seconds=0.05,
    )
    await wait_for_backends(context, IS_PROXIED_LISTENER, 1)

    proxy.start_fault("drop")
    proxy.end_fault()

    await wait_for_backends(context, IS_PROXIED_LISTENER, 2)
