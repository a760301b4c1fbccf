import asyncio
import os
import signal
from collections.abc import Awaitable, Callable
from contextlib import AsyncExitStack
from dataclasses import dataclass

import pytest

from sorrel.context import Context
from tests.support.backups import (
    MEBIBYTE,
    download_archive,
    start_upload,
    store_archive,
    wait_for_temporary_files,
)
from tests.support.clients import Json, Patient
from tests.support.driver import Driver
from tests.support.fakes import FakeMailSender
from tests.support.servers import run_server_process

MESSAGE_COUNT = 60
CONCURRENT_SEND_COUNT = 10
ACKNOWLEDGEMENTS_BEFORE_KILL = 30
CLIENT_MESSAGE_IDS = [f"message-{index:03}" for index in range(MESSAGE_COUNT)]


@dataclass(frozen=True)
class KillableServer:
    patient: Patient
    pid: int

    def kill(self) -> None:
        os.kill(self.pid, signal.SIGKILL)


StartProcess = Callable[[], Awaitable[KillableServer]]


@pytest.fixture
def start_process(
    context: Context, mail_sender: FakeMailSender, exit_stack: AsyncExitStack, patient: Patient
) -> StartProcess:
    environment = {
        "DATABASE_URL": context.settings.database_url,
        "REDIS_URL": "",
        "MESSAGES_PER_MINUTE": str(MESSAGE_COUNT),
    }

    async def start_killable_server() -> KillableServer:
        process = await exit_stack.enter_async_context(
            run_server_process(environment, "--no-sample-threads")
        )
        driver = Driver(process.url, context, mail_sender, exit_stack)
        device = await driver.connect_client(Patient, patient.token, patient.account)
        return KillableServer(device, process.pid)

    return start_killable_server


async def send_until_killed(server: KillableServer) -> list[Json]:
    """Kill the server while sends are in flight. Return the acknowledged messages."""
    acknowledged_messages: list[Json] = []
    unsent_ids = iter(CLIENT_MESSAGE_IDS)

    async def send_messages() -> None:
        for client_message_id in unsent_ids:
            message = await server.patient.send_message(clientMessageId=client_message_id)
            acknowledged_messages.append(message)
            if len(acknowledged_messages) == ACKNOWLEDGEMENTS_BEFORE_KILL:
                server.kill()

    senders = [asyncio.create_task(send_messages()) for _ in range(CONCURRENT_SEND_COUNT)]
    await server.patient.socket.wait_for_disconnect()
    for sender in senders:
        sender.cancel()
    await asyncio.gather(*senders, return_exceptions=True)
    return acknowledged_messages


async def test_kill_during_sends_loses_and_duplicates_no_message(
    start_process: StartProcess,
) -> None:
    acknowledged_messages = await send_until_killed(await start_process())
    acknowledged_ids = {message["clientMessageId"] for message in acknowledged_messages}

    patient = (await start_process()).patient
    for client_message_id in set(CLIENT_MESSAGE_IDS) - acknowledged_ids:
        await patient.send_message(clientMessageId=client_message_id)

    messages = (await patient.get_json("/chat/messages", limit=MESSAGE_COUNT))["messages"]
    assert [message for message in acknowledged_messages if message not in messages] == []
    assert sorted(message["clientMessageId"] for message in messages) == CLIENT_MESSAGE_IDS
    assert [message["sequence"] for message in messages] == list(range(1, MESSAGE_COUNT + 1))


async def test_kill_during_an_upload_keeps_the_previous_backup(
    start_process: StartProcess, context: Context
) -> None:
    server = await start_process()
    etag = await store_archive(server.patient, b"previous")
    async with start_upload(server.patient.http, bytes(MEBIBYTE), etag):
        await wait_for_temporary_files(context, 1)
        server.kill()
        await server.patient.socket.wait_for_disconnect()

    patient = (await start_process()).patient

    assert await download_archive(patient) == b"previous"
    assert (await patient.get_json("/backup/status"))["backup"]["etag"] == etag
