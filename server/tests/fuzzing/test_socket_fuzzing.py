import json
from typing import Any
from uuid import uuid4

import aiohttp
import pytest
from hypothesis import given, settings, strategies

from tests.fuzzing.examples import EXAMPLE_COUNT, fuzz_settings
from tests.support.clients import Clinician, Json, Patient
from tests.support.driver import Driver
from tests.support.waiting import WAIT_TIMEOUT_SECONDS

CLIENT_ERROR_CODES = {
    "invalid_request",
    "forbidden",
    "not_found",
    "thread_closed",
    "unloaded_messages",
}
FIELD_NAMES = [
    "clientMessageId",
    "body",
    "isPro",
    "threadId",
    "lastLoadedSequence",
    "lastMessageId",
    "thread_id",
]
MALFORMED_FRAMES = [
    "",
    "9",
    "4",
    "49",
    "42",
    "42{",
    "42{}",
    "42[]",
    "421[1]",
    '421[["message:send"]]',
    '421["disconnect"]',
    '42/other,1["message:send",{}]',
    '451-["message:send",{"_placeholder":true,"num":9}]',
    "421" + "[" * 100_000,
    "bAP8=",
]

# An event is cheaper than a request, so it gets more examples.
socket_fuzz_settings = settings(fuzz_settings, max_examples=4 * EXAMPLE_COUNT)

# Includes NUL and lone surrogates.
any_text = strategies.text(strategies.characters(exclude_categories=[]))
any_value = strategies.recursive(
    strategies.none()
    | strategies.booleans()
    | strategies.integers()
    | strategies.floats()
    | strategies.uuids().map(str)
    | strategies.binary()
    | any_text,
    lambda values: strategies.lists(values) | strategies.dictionaries(any_text, values),
    max_leaves=4,
)
any_fields = strategies.dictionaries(strategies.sampled_from(FIELD_NAMES), any_value, max_size=2)


def assert_no_server_error(acknowledgement: Json) -> None:
    assert "error" not in acknowledgement or acknowledgement["error"]["code"] in CLIENT_ERROR_CODES


@pytest.mark.parametrize("event", ["message:send", "thread:close"])
@socket_fuzz_settings
@given(payload=any_value)
async def test_arbitrary_payload_is_an_invalid_request(
    clinician: Clinician, event: str, payload: object
) -> None:
    assert (await clinician.socket.call(event, payload))["error"]["code"] == "invalid_request"


@socket_fuzz_settings
@given(fields=any_fields)
async def test_patient_message_with_arbitrary_fields_gets_no_server_error(
    patient: Patient, fields: dict[str, Any]
) -> None:
    assert_no_server_error(await patient.emit_message(**fields))


@pytest.mark.parametrize("event", ["message:send", "thread:close"])
@socket_fuzz_settings
@given(fields=any_fields)
async def test_clinician_event_with_arbitrary_fields_gets_no_server_error(
    clinician: Clinician, thread_id: str, event: str, fields: dict[str, Any]
) -> None:
    payload = {
        "clientMessageId": str(uuid4()),
        "body": "Reply",
        "threadId": thread_id,
        "lastMessageId": (await clinician.get_thread(thread_id))["lastMessageId"],
    }

    assert_no_server_error(await clinician.socket.call(event, payload | fields))


@socket_fuzz_settings
@given(token=any_text)
async def test_arbitrary_token_is_unauthorized(driver: Driver, token: str) -> None:
    socket_client = await driver.connect_socket({"token": token})

    assert socket_client.refusal["code"] == "unauthorized"


@pytest.mark.parametrize("frame", MALFORMED_FRAMES, ids=lambda frame: repr(frame[:40]))
async def test_malformed_frame_does_not_affect_other_sockets(
    server_url: str, patient: Patient, frame: str
) -> None:
    async with (
        aiohttp.ClientSession() as session,
        session.ws_connect(f"{server_url}/socket.io/?EIO=4&transport=websocket") as connection,
    ):
        await connection.receive(WAIT_TIMEOUT_SECONDS)
        await connection.send_str("40" + json.dumps({"token": patient.token}))
        await connection.receive(WAIT_TIMEOUT_SECONDS)
        await connection.send_str(frame)

    assert "message" in await patient.emit_message()
