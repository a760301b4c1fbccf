from uuid import uuid4

import pytest

from tests.support.clients import Clinician, Patient, get_error_code
from tests.support.driver import Driver


@pytest.fixture
async def patient_with_history(patient: Patient) -> Patient:
    """A patient who has sent the messages "1" to "5"."""
    for body in "12345":
        await patient.send_message(body)
    return patient


async def test_history_is_empty_before_the_first_message(patient: Patient) -> None:
    history = await patient.get_json("/chat/messages")

    assert history == {"messages": [], "hasMore": False, "thread": None}


@pytest.mark.parametrize(
    ("query", "expected_bodies", "expected_has_more"),
    [
        ({}, ["4", "5"], True),
        ({"before": 4}, ["2", "3"], True),
        ({"before": 3}, ["1", "2"], False),
        ({"after": 0}, ["1", "2"], True),
        ({"after": 3}, ["4", "5"], False),
        ({"after": 5}, [], False),
    ],
)
async def test_history_pages_in_both_directions(
    patient_with_history: Patient,
    query: dict[str, int],
    expected_bodies: list[str],
    expected_has_more: bool,
) -> None:
    page = await patient_with_history.get_json("/chat/messages", limit=2, **query)

    assert [message["body"] for message in page["messages"]] == expected_bodies
    assert page["hasMore"] is expected_has_more


async def test_patient_fetches_a_reply_sent_while_offline(
    patient: Patient, thread_id: str, clinician: Clinician
) -> None:
    await patient.socket.close()

    await clinician.send_reply(thread_id, "Missed")

    assert await patient.list_bodies(after=1) == ["Missed"]


async def test_patient_history_spans_threads(patient: Patient, clinician: Clinician) -> None:
    await clinician.close_thread(await patient.send_message("Old"))
    await patient.send_message("New")

    assert await patient.list_bodies() == ["Old", "New"]


async def test_patient_history_has_the_latest_thread(
    patient: Patient, clinician: Clinician
) -> None:
    await clinician.close_thread(await patient.send_message())
    message = await patient.send_message()

    assert (await patient.get_json("/chat/messages"))["thread"]["id"] == message["threadId"]


async def test_thread_history_has_only_that_thread(patient: Patient, clinician: Clinician) -> None:
    await clinician.close_thread(await patient.send_message("Old"))
    message = await patient.send_message("New")

    history = await clinician.get_json(f"/chat/threads/{message['threadId']}/messages")

    assert history["messages"] == [message]


async def test_thread_history_names_the_immediately_previous_thread(
    patient: Patient, clinician: Clinician
) -> None:
    await clinician.close_thread(await patient.send_message())
    second_message = await patient.send_message()
    await clinician.close_thread(second_message)
    third_message = await patient.send_message()

    history = await clinician.get_json(f"/chat/threads/{third_message['threadId']}/messages")

    assert history["previousThreadId"] == second_message["threadId"]


async def test_first_thread_has_no_previous_thread(patient: Patient, clinician: Clinician) -> None:
    first_message = await patient.send_message()
    await clinician.close_thread(first_message)
    await patient.send_message()

    history = await clinician.get_json(f"/chat/threads/{first_message['threadId']}/messages")

    assert history["previousThreadId"] is None


async def test_previous_thread_is_never_another_patients(
    driver: Driver, patient: Patient, clinician: Clinician
) -> None:
    second_patient = await driver.connect_patient("other@example.com")
    await clinician.close_thread(await second_patient.send_message())
    await patient.send_message()
    message = await patient.send_message()

    history = await clinician.get_json(f"/chat/threads/{message['threadId']}/messages")

    assert history["previousThreadId"] is None


async def test_history_of_unknown_thread_is_not_found(clinician: Clinician) -> None:
    response = await clinician.http.get(f"/chat/threads/{uuid4()}/messages")

    assert get_error_code(response) == "not_found"


@pytest.mark.parametrize(
    "query", ["limit=0", "limit=101", "after=-1", "after=2147483648", "after=x", "after=1&before=3"]
)
async def test_invalid_history_query_is_refused(patient: Patient, query: str) -> None:
    assert get_error_code(await patient.http.get(f"/chat/messages?{query}")) == "invalid_request"
