import asyncio
from contextlib import AsyncExitStack

from sorrel.context import Context
from sorrel.socket_server import create_socket_server
from tests.conftest import StartServer, create_test_settings
from tests.support.clients import Clinician, Patient
from tests.support.driver import Driver
from tests.support.fakes import FakeMailSender
from tests.support.redis import requires_redis
from tests.support.servers import run_server_process


@requires_redis
async def test_messages_cross_between_two_processes(
    context: Context,
    mail_sender: FakeMailSender,
    exit_stack: AsyncExitStack,
    patient: Patient,
    clinician: Clinician,
) -> None:
    environment = {"DATABASE_URL": context.settings.database_url}
    first_server, second_server = await asyncio.gather(
        exit_stack.enter_async_context(run_server_process(environment)),
        exit_stack.enter_async_context(run_server_process(environment)),
    )
    first_driver = Driver(first_server.url, context, mail_sender, exit_stack)
    second_driver = Driver(second_server.url, context, mail_sender, exit_stack)
    patient = await first_driver.connect_client(Patient, patient.token, patient.account)
    clinician = await second_driver.connect_client(Clinician, clinician.token, clinician.account)

    question = await patient.send_message()
    [thread] = await clinician.socket.wait_for_events("thread:update")
    reply = await clinician.send_reply(thread["id"])

    assert await patient.socket.wait_for_events("message:new", 2) == [question, reply]


def test_deployments_with_one_database_name_have_separate_redis_channels(
    database_url: str, refusing_port: int
) -> None:
    redis_url = f"redis://127.0.0.1:{refusing_port}"
    first_settings = create_test_settings(database_url, redis_url=redis_url)
    second_settings = create_test_settings(
        database_url, redis_url=redis_url, message_secret="another secret of 32 characters."
    )

    first_channel = create_socket_server(first_settings).manager.channel

    assert create_socket_server(second_settings).manager.channel != first_channel


async def test_message_is_acknowledged_while_redis_is_unreachable(
    start_server: StartServer, refusing_port: int
) -> None:
    driver = await start_server(redis_url=f"redis://127.0.0.1:{refusing_port}")
    patient = await driver.connect_patient()

    assert "message" in await patient.emit_message()


async def test_sign_out_disconnects_a_socket_on_another_server(
    start_server: StartServer, patient: Patient
) -> None:
    other_socket = await (await start_server()).connect_socket({"token": patient.token})

    await patient.http.post("/auth/sign-out")

    assert await other_socket.wait_for_disconnect() == "server disconnect"
