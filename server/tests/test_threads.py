import asyncio
from uuid import uuid4

from sorrel.clinicians.schemas import ClinicianSelector
from sorrel.clinicians.service import disable_clinician
from sorrel.context import Context
from tests.support.clients import Clinician, Patient
from tests.support.driver import CLINICIAN_EMAIL
from tests.support.fakes import FakeClock


async def test_reply_marks_the_thread_answered(clinician: Clinician, thread_id: str) -> None:
    await clinician.send_reply(thread_id)

    thread = await clinician.get_thread(thread_id)

    assert (thread["status"], thread["waitingSince"]) == ("answered", None)


async def test_message_reopens_an_answered_thread(
    patient: Patient, clinician: Clinician, thread_id: str
) -> None:
    await clinician.send_reply(thread_id)

    await patient.send_message()

    assert await clinician.list_queue_ids(status="open") == [thread_id]


async def test_waiting_time_counts_from_the_oldest_unanswered_message(
    patient: Patient, clinician: Clinician, clock: FakeClock
) -> None:
    first_message = await patient.send_message()
    clock.advance(minutes=5)
    await patient.send_message()

    thread = await clinician.get_thread(first_message["threadId"])

    assert (thread["waitingSince"], thread["unansweredCount"]) == (first_message["sentAt"], 2)


async def test_priority_stays_after_a_message_without_pro(
    patient: Patient, clinician: Clinician
) -> None:
    await patient.send_message(isPro=True)
    message = await patient.send_message(isPro=False)

    assert (await clinician.get_thread(message["threadId"]))["isPriority"] is True


async def test_close_is_announced_to_the_patient(patient: Patient, clinician: Clinician) -> None:
    await clinician.close_thread(await patient.send_message())

    updates = await patient.socket.wait_for_events("thread:update", 2)

    states = [(update["version"], update["status"]) for update in updates]
    assert states == [(1, "open"), (2, "closed")]


async def test_message_after_close_starts_a_new_thread(
    patient: Patient, clinician: Clinician
) -> None:
    first_message = await patient.send_message()
    await clinician.close_thread(first_message)

    second_message = await patient.send_message()

    assert second_message["threadId"] != first_message["threadId"]


async def test_sequence_continues_in_a_new_thread(patient: Patient, clinician: Clinician) -> None:
    await clinician.close_thread(await patient.send_message())

    assert (await patient.send_message())["sequence"] == 2


async def test_close_is_refused_until_the_last_message_is_loaded(
    patient: Patient, clinician: Clinician
) -> None:
    first_message = await patient.send_message()
    await patient.send_message()

    assert (await clinician.close_thread(first_message))["error"]["code"] == "unloaded_messages"


async def test_close_succeeds_with_the_last_message(patient: Patient, clinician: Clinician) -> None:
    await patient.send_message()
    second_message = await patient.send_message()

    assert (await clinician.close_thread(second_message))["thread"]["status"] == "closed"


async def test_message_concurrent_with_close_ends_in_an_open_thread(
    patient: Patient, clinician: Clinician
) -> None:
    first_message = await patient.send_message()

    _, message = await asyncio.gather(clinician.close_thread(first_message), patient.send_message())

    assert await clinician.list_queue_ids(status="open") == [message["threadId"]]


async def test_repeated_close_changes_nothing(patient: Patient, clinician: Clinician) -> None:
    message = await patient.send_message()
    first_acknowledgement = await clinician.close_thread(message)

    assert await clinician.close_thread(message) == first_acknowledgement


async def test_closed_thread_refuses_a_reply(patient: Patient, clinician: Clinician) -> None:
    message = await patient.send_message()
    await clinician.close_thread(message)

    assert (await clinician.emit_reply(message["threadId"]))["error"]["code"] == "thread_closed"


async def test_closed_thread_refuses_a_flag(patient: Patient, clinician: Clinician) -> None:
    message = await patient.send_message()
    await clinician.close_thread(message)

    assert (await clinician.set_urgency(message["threadId"]))["error"]["code"] == "thread_closed"


async def test_reply_to_unknown_thread_is_refused(clinician: Clinician) -> None:
    assert (await clinician.emit_reply(str(uuid4())))["error"]["code"] == "not_found"


async def test_assignment_of_unknown_thread_is_refused(clinician: Clinician) -> None:
    assert (await clinician.assign_thread(str(uuid4())))["error"]["code"] == "not_found"


async def test_second_clinician_sees_the_assignee(
    clinician: Clinician, second_clinician: Clinician, thread_id: str
) -> None:
    await clinician.assign_thread(thread_id)

    assert (await second_clinician.assign_thread(thread_id))["assigneeName"] == "Dr Test One"


async def test_take_over_replaces_the_assignee(
    clinician: Clinician, second_clinician: Clinician, thread_id: str
) -> None:
    await clinician.assign_thread(thread_id)

    thread = await second_clinician.assign_thread(thread_id, take_over=True)

    assert thread["assigneeName"] == "Dr Test Two"


async def test_reply_assigns_an_unassigned_thread(clinician: Clinician, thread_id: str) -> None:
    await clinician.send_reply(thread_id)

    assert (await clinician.get_thread(thread_id))["assigneeName"] == "Dr Test One"


async def test_assignee_releases_the_thread(clinician: Clinician, thread_id: str) -> None:
    await clinician.assign_thread(thread_id)

    response = await clinician.http.delete(f"/chat/threads/{thread_id}/assignee")

    assert response.json()["assigneeId"] is None


async def test_other_clinician_cannot_release_the_thread(
    clinician: Clinician, second_clinician: Clinician, thread_id: str
) -> None:
    await clinician.assign_thread(thread_id)

    response = await second_clinician.http.delete(f"/chat/threads/{thread_id}/assignee")

    assert response.json()["assigneeName"] == "Dr Test One"


async def test_disabling_the_assignee_releases_the_thread(
    context: Context, clinician: Clinician, second_clinician: Clinician, thread_id: str
) -> None:
    await clinician.assign_thread(thread_id)

    await disable_clinician(context, ClinicianSelector(email=CLINICIAN_EMAIL))

    assert (await second_clinician.get_thread(thread_id))["assigneeId"] is None


async def test_urgent_flag_is_announced_to_other_clinicians(
    thread_id: str, clinician: Clinician, second_clinician: Clinician
) -> None:
    await clinician.set_urgency(thread_id)

    [thread] = await second_clinician.socket.wait_for_events("thread:update")

    assert thread["isUrgent"] is True
