import asyncio
from collections.abc import AsyncIterator
from functools import partial

import pytest
from sqlalchemy import make_url

from tests.conftest import StartServer
from tests.support.clients import Clinician, Patient
from tests.support.proxy import FAULTS, Fault, FaultProxy, run_proxy
from tests.support.redis import REDIS_URL, requires_redis
from tests.support.servers import HOST
from tests.support.waiting import wait_until

DEFAULT_REDIS_PORT = 6379
TIMEOUT_SECONDS = 0.5

pytestmark = requires_redis


@pytest.fixture
async def proxy() -> AsyncIterator[FaultProxy]:
    url = make_url(REDIS_URL)
    open_upstream = partial(asyncio.open_connection, url.host, url.port or DEFAULT_REDIS_PORT)
    async with run_proxy(open_upstream) as proxy:
        yield proxy


@pytest.fixture
async def remote_clinician(start_server: StartServer) -> Clinician:
    """Connected to a server that keeps its Redis connection."""
    return await (await start_server(redis_url=REDIS_URL)).connect_new_clinician()


@pytest.fixture
async def proxied_patient(
    start_server: StartServer, proxy: FaultProxy, remote_clinician: Clinician
) -> Patient:
    """Connected to a server that has already published through the proxy."""
    url = make_url(REDIS_URL).set(host=HOST, port=proxy.port).render_as_string(hide_password=False)
    driver = await start_server(redis_url=url, redis_timeout_seconds=TIMEOUT_SECONDS)
    patient = await driver.connect_patient()
    await patient.send_message("Before")
    await remote_clinician.socket.wait_for_events("thread:update")
    return patient


async def wait_for_outage_log(caplog: pytest.LogCaptureFixture) -> None:
    await wait_until(lambda: "Redis is unavailable" in caplog.text)


@pytest.mark.parametrize("fault", FAULTS)
async def test_message_during_the_outage_is_acknowledged_and_announced_by_resync(
    proxy: FaultProxy, proxied_patient: Patient, remote_clinician: Clinician, fault: Fault
) -> None:
    proxy.start_fault(fault)
    message = await proxied_patient.send_message("During")
    proxy.end_fault()

    await remote_clinician.socket.wait_for_events("resync")

    thread = await remote_clinician.get_thread(message["threadId"])
    assert thread["lastMessageId"] == message["id"]


@pytest.mark.parametrize("fault", FAULTS)
async def test_idle_subscription_recovers(
    proxy: FaultProxy,
    proxied_patient: Patient,
    remote_clinician: Clinician,
    caplog: pytest.LogCaptureFixture,
    fault: Fault,
) -> None:
    proxy.start_fault(fault)
    await wait_for_outage_log(caplog)
    proxy.end_fault()
    await proxied_patient.socket.wait_for_events("resync")

    [thread_id] = await remote_clinician.list_queue_ids()
    reply = await remote_clinician.send_reply(thread_id)

    assert reply in await proxied_patient.socket.wait_for_events("message:new", 2)
