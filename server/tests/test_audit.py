from uuid import UUID

from sorrel.audit.service import list_thread_entries
from sorrel.context import Context
from tests.support.clients import Clinician, Patient


async def list_actions(context: Context, thread_id: str) -> list[str]:
    return [entry.action for entry in await list_thread_entries(context, [UUID(thread_id)])]


async def test_read_is_recorded_with_the_clinician(
    context: Context, clinician: Clinician, thread_id: str
) -> None:
    await clinician.get_thread(thread_id)

    [entry] = await list_thread_entries(context, [UUID(thread_id)])

    assert (entry.action.value, entry.clinician_name) == ("thread_read", "Dr Test One")


async def test_read_of_the_previous_thread_is_recorded_only_when_it_is_requested(
    context: Context, patient: Patient, clinician: Clinician
) -> None:
    await clinician.close_thread(await patient.send_message())
    message = await patient.send_message()
    history = await clinician.get_json(f"/chat/threads/{message['threadId']}/messages")
    previous_thread_id = history["previousThreadId"]
    assert await list_actions(context, previous_thread_id) == ["thread_closed"]

    await clinician.get_thread(previous_thread_id)

    assert await list_actions(context, previous_thread_id) == ["thread_closed", "thread_read"]


async def test_reply_and_close_are_recorded(
    context: Context, clinician: Clinician, thread_id: str
) -> None:
    await clinician.close_thread(await clinician.send_reply(thread_id))

    assert await list_actions(context, thread_id) == ["thread_replied", "thread_closed"]


async def test_resent_reply_is_recorded_once(
    context: Context, clinician: Clinician, thread_id: str
) -> None:
    await clinician.send_reply(thread_id, clientMessageId="same")
    await clinician.send_reply(thread_id, clientMessageId="same")

    assert await list_actions(context, thread_id) == ["thread_replied"]


async def test_urgency_changes_are_recorded(
    context: Context, clinician: Clinician, thread_id: str
) -> None:
    await clinician.set_urgency(thread_id, is_urgent=True)
    await clinician.set_urgency(thread_id, is_urgent=False)

    assert await list_actions(context, thread_id) == ["urgent_set", "urgent_cleared"]


async def test_assignment_changes_are_recorded(
    context: Context, clinician: Clinician, thread_id: str
) -> None:
    await clinician.assign_thread(thread_id)
    await clinician.http.delete(f"/chat/threads/{thread_id}/assignee")

    assert await list_actions(context, thread_id) == ["thread_assigned", "thread_unassigned"]


async def test_events_outlive_the_patient_account(
    context: Context, patient: Patient, clinician: Clinician, thread_id: str
) -> None:
    await clinician.send_reply(thread_id)

    await patient.http.delete("/account")

    assert await list_actions(context, thread_id) == ["thread_replied"]
