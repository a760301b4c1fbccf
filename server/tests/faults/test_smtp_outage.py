import asyncio
from collections.abc import AsyncIterator
from email.message import Message
from functools import partial

import httpx
import pytest

from sorrel.app import create_app
from tests.conftest import create_test_settings
from tests.support.clients import get_error_code
from tests.support.proxy import FAULTS, Fault, FaultProxy, run_proxy
from tests.support.servers import HOST, run_server_thread
from tests.support.smtp import Inbox
from tests.support.waiting import WAIT_TIMEOUT_SECONDS

CODE_REQUEST = {"email": "patient@example.com"}


@pytest.fixture
async def proxy(inbox: Inbox) -> AsyncIterator[FaultProxy]:
    async with run_proxy(partial(asyncio.open_connection, HOST, inbox.port)) as proxy:
        yield proxy


@pytest.fixture
async def http(database_url: str, proxy: FaultProxy) -> AsyncIterator[httpx.AsyncClient]:
    """A client of a server that sends its mail through the proxy."""
    settings = create_test_settings(database_url, smtp_port=proxy.port, smtp_timeout_seconds=1)
    async with (
        run_server_thread(create_app(settings)) as url,
        httpx.AsyncClient(base_url=url, timeout=WAIT_TIMEOUT_SECONDS, trust_env=False) as client,
    ):
        yield client


@pytest.mark.parametrize("fault", FAULTS)
async def test_code_request_fails_during_the_outage_and_succeeds_after_it(
    http: httpx.AsyncClient, proxy: FaultProxy, inbox: Inbox, fault: Fault
) -> None:
    proxy.start_fault(fault)
    refusal = await http.post("/auth/request", json=CODE_REQUEST)
    proxy.end_fault()

    await http.post("/auth/request", json=CODE_REQUEST)

    assert (get_error_code(refusal), len(inbox.messages)) == ("mail_unavailable", 1)


@pytest.mark.parametrize("fault", FAULTS)
async def test_outage_during_the_smtp_exchange_is_mail_unavailable(
    http: httpx.AsyncClient,
    proxy: FaultProxy,
    inbox: Inbox,
    monkeypatch: pytest.MonkeyPatch,
    fault: Fault,
) -> None:
    def start_fault_before_the_reply(_message: Message) -> None:
        proxy.start_fault(fault)

    monkeypatch.setattr(inbox, "handle_message", start_fault_before_the_reply)

    assert get_error_code(await http.post("/auth/request", json=CODE_REQUEST)) == "mail_unavailable"
