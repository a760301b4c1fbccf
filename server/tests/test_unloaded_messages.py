"""A reply answers only the messages that its author had loaded."""

import asyncio

import pytest

from sorrel.context import Context
from tests.support.clients import Clinician, Patient
from tests.support.fakes import FakeClock
from tests.support.storage import wait_for_blocked_statements


async def test_reply_keeps_the_thread_in_the_open_queue_after_an_unloaded_message(
    patient: Patient, clinician: Clinician, thread_id: str
) -> None:
    await patient.send_message("Unloaded")

    await clinician.send_reply(thread_id, lastLoadedSequence=1)

    assert await clinician.list_queue_ids(status="open") == [thread_id]


async def test_thread_waits_from_the_first_unloaded_message(
    patient: Patient, clinician: Clinician, thread_id: str, clock: FakeClock
) -> None:
    clock.advance(minutes=5)
    first_unloaded = await patient.send_message()
    clock.advance(minutes=5)
    await patient.send_message()

    await clinician.send_reply(thread_id, lastLoadedSequence=1)

    thread = await clinician.get_thread(thread_id)
    assert (thread["waitingSince"], thread["unansweredCount"]) == (first_unloaded["sentAt"], 2)


@pytest.mark.parametrize("fields", [{}, {"lastLoadedSequence": 2}, {"lastLoadedSequence": 99}])
async def test_reply_answers_the_thread_when_nothing_is_declared_unloaded(
    patient: Patient, clinician: Clinician, thread_id: str, fields: dict[str, int]
) -> None:
    await patient.send_message()

    await clinician.send_reply(thread_id, "Reply", **fields)

    thread = await clinician.get_thread(thread_id)
    assert (thread["status"], thread["waitingSince"]) == ("answered", None)


@pytest.mark.parametrize(("sequence", "expected_status"), [(1, "open"), (2, "answered")])
async def test_second_reply_answers_the_message_only_if_it_was_loaded(
    patient: Patient, clinician: Clinician, thread_id: str, sequence: int, expected_status: str
) -> None:
    await patient.send_message()
    await clinician.send_reply(thread_id, lastLoadedSequence=1)

    await clinician.send_reply(thread_id, lastLoadedSequence=sequence)

    assert (await clinician.get_thread(thread_id))["status"] == expected_status


async def test_reply_does_not_reopen_a_message_that_a_colleague_answered(
    patient: Patient, clinician: Clinician, second_clinician: Clinician, thread_id: str
) -> None:
    await patient.send_message()
    await second_clinician.send_reply(thread_id, lastLoadedSequence=2)

    await clinician.send_reply(thread_id, lastLoadedSequence=1)

    assert (await clinician.get_thread(thread_id))["status"] == "answered"


async def test_message_that_commits_while_the_reply_waits_keeps_the_thread_open(
    context: Context, patient: Patient, clinician: Clinician, thread_id: str, clock: FakeClock
) -> None:
    clock.advance(minutes=5)
    async with await context.database.connect_unpooled() as connection, connection.transaction():
        await connection.execute("SELECT FROM chat_thread FOR UPDATE")
        message_task = asyncio.create_task(patient.send_message())
        await wait_for_blocked_statements(context, 1)
        reply_task = asyncio.create_task(clinician.send_reply(thread_id, lastLoadedSequence=1))
        await wait_for_blocked_statements(context, 2)
    message, reply = await asyncio.gather(message_task, reply_task)

    thread = await clinician.get_thread(thread_id)
    assert reply["sequence"] == 3
    assert (thread["status"], thread["waitingSince"]) == ("open", message["sentAt"])


@pytest.mark.parametrize("sequence", [-1, 2**31, "1", 1.5])
async def test_reply_refuses_an_invalid_last_loaded_sequence(
    clinician: Clinician, thread_id: str, sequence: object
) -> None:
    acknowledgement = await clinician.emit_reply(thread_id, lastLoadedSequence=sequence)

    assert acknowledgement["error"]["code"] == "invalid_request"
