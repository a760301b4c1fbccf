import asyncio
import json

import pytest

from sorrel.chat.models import ChatMessage
from sorrel.context import Context
from tests.conftest import StartServer
from tests.support.clients import Clinician, Json, Patient
from tests.support.driver import Driver
from tests.support.storage import count_rows, dump_database


async def test_message_is_acknowledged_as_history_returns_it(patient: Patient) -> None:
    message = await patient.send_message("Лактулоза 替诺福韦 🙂\n<b>")

    assert (await patient.get_json("/chat/messages"))["messages"] == [message]


async def test_message_reaches_the_other_device(driver: Driver, patient: Patient) -> None:
    other_device = await driver.connect_patient()

    message = await patient.send_message()

    assert await other_device.socket.wait_for_events("message:new") == [message]


async def test_clinician_sees_new_thread_under_a_pseudonym(
    patient: Patient, clinician: Clinician
) -> None:
    await patient.send_message()

    [thread] = await clinician.socket.wait_for_events("thread:update")

    assert thread["patientName"] == patient.account["displayName"]


async def test_assignee_receives_the_message(
    patient: Patient, thread_id: str, clinician: Clinician
) -> None:
    await clinician.assign_thread(thread_id)

    message = await patient.send_message("Again")

    assert await clinician.socket.wait_for_events("message:new") == [message]


async def test_other_clinicians_receive_no_text(patient: Patient, clinician: Clinician) -> None:
    await patient.send_message("Private")
    await clinician.socket.flush_events()

    assert "Private" not in json.dumps(clinician.socket.events)


async def test_patient_receives_reply_with_the_clinician_name(
    patient: Patient, thread_id: str, clinician: Clinician
) -> None:
    await clinician.send_reply(thread_id, "Answer")

    _, reply = await patient.socket.wait_for_events("message:new", 2)

    assert (reply["body"], reply["senderName"]) == ("Answer", "Dr Test One")


async def test_patient_thread_update_omits_triage_fields(patient: Patient, thread_id: str) -> None:
    [thread] = await patient.socket.wait_for_events("thread:update")

    assert {"isUrgent", "assigneeId", "assigneeName"}.isdisjoint(thread)


async def test_50_concurrent_sends_of_one_id_store_one_message(
    patient: Patient, context: Context
) -> None:
    sends = [patient.send_message(clientMessageId="same") for _ in range(50)]

    messages = await asyncio.gather(*sends)
    await patient.socket.flush_events()

    assert messages == [messages[0]] * 50
    assert patient.socket.events["message:new"] == [messages[0]]
    assert await count_rows(context, ChatMessage) == 1


async def test_concurrent_messages_get_one_thread_and_gapless_sequences(patient: Patient) -> None:
    messages = await asyncio.gather(*(patient.send_message() for _ in range(20)))

    assert len({message["threadId"] for message in messages}) == 1
    assert sorted(message["sequence"] for message in messages) == list(range(1, 21))


async def test_two_senders_may_use_the_same_id(driver: Driver, patient: Patient) -> None:
    other_patient = await driver.connect_patient("other@example.com")
    await patient.send_message("First", clientMessageId="same")

    message = await other_patient.send_message("Second", clientMessageId="same")

    assert message["body"] == "Second"


async def test_resend_after_close_starts_no_thread(patient: Patient, clinician: Clinician) -> None:
    await clinician.close_thread(await patient.send_message(clientMessageId="same"))

    await patient.send_message(clientMessageId="same")

    assert await clinician.list_queue_ids(status="open") == []


async def test_resent_reply_is_acknowledged_after_close(
    clinician: Clinician, thread_id: str
) -> None:
    reply = await clinician.send_reply(thread_id, clientMessageId="same")
    await clinician.close_thread(reply)

    assert await clinician.send_reply(thread_id, clientMessageId="same") == reply


async def test_database_holds_no_message_text(patient: Patient, context: Context) -> None:
    await patient.send_message("My platelets are low")

    assert "platelets" not in await dump_database(context)


async def test_format_characters_in_visible_text_are_kept(patient: Patient) -> None:
    assert (await patient.send_message("👩\u200d🔬"))["body"] == "👩\u200d🔬"


async def test_4000_characters_are_accepted(patient: Patient) -> None:
    assert (await patient.send_message("🙂" * 4000))["body"] == "🙂" * 4000


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"body": "x" * 4001}, id="4001 characters"),
        pytest.param({"body": "x" * 200_000}, id="200000 characters"),
        {"body": ""},
        {"body": " \n"},
        {"body": "\u200b"},
        {"body": "\ufeff \u200d\n\u2060\u00ad"},
        {"body": "\x07"},
        {"body": "a\x00b"},
        {"body": "a\ud800b"},
        {"body": None},
        {"body": 5},
        {"body": b"binary"},
        {"clientMessageId": ""},
        {"clientMessageId": "x" * 65},
        {"clientMessageId": "a\x00"},
        {"clientMessageId": "\ud800"},
        {"isPro": "yes"},
    ],
    ids=ascii,
)
async def test_invalid_field_gets_an_error_acknowledgement(patient: Patient, fields: Json) -> None:
    assert (await patient.emit_message(**fields))["error"]["code"] == "invalid_request"


@pytest.mark.parametrize("event", ["message:send", "thread:close"])
@pytest.mark.parametrize("payload", [None, "text", [], {}, ({}, {}), {"threadId": "\ud800"}])
async def test_malformed_payload_gets_an_error_acknowledgement(
    clinician: Clinician, event: str, payload: object
) -> None:
    assert (await clinician.socket.call(event, payload))["error"]["code"] == "invalid_request"


async def test_unknown_event_gets_an_error_acknowledgement(patient: Patient) -> None:
    assert (await patient.socket.call("message:edit", {}))["error"]["code"] == "not_found"


async def test_concurrent_sends_store_at_most_30_messages_a_minute(
    patient: Patient, context: Context
) -> None:
    await asyncio.gather(*(patient.emit_message() for _ in range(35)))

    assert await count_rows(context, ChatMessage) == 30


async def test_send_over_the_limit_is_refused_with_the_retry_delay(patient: Patient) -> None:
    await asyncio.gather(*(patient.send_message() for _ in range(30)))

    error = (await patient.emit_message())["error"]

    assert (error["code"], error["retryAfterSeconds"]) == ("rate_limited", 60)


async def test_resend_is_acknowledged_over_the_limit(start_server: StartServer) -> None:
    patient = await (await start_server(messages_per_minute=1)).connect_patient()
    message = await patient.send_message(clientMessageId="same")

    assert await patient.send_message(clientMessageId="same") == message


async def test_replies_are_limited(start_server: StartServer, thread_id: str) -> None:
    clinician = await (await start_server(messages_per_minute=1)).connect_new_clinician()
    await clinician.send_reply(thread_id)

    assert (await clinician.emit_reply(thread_id))["error"]["code"] == "rate_limited"
