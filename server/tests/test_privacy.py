import asyncio
from collections import Counter

from sorrel.chat.models import ChatMessage, ChatThread
from sorrel.context import Context
from tests.support.clients import Clinician, Patient, get_error_code
from tests.support.driver import Driver
from tests.support.storage import count_rows


async def test_export_has_all_messages(patient: Patient, clinician: Clinician) -> None:
    question = await patient.send_message("Question")
    reply = await clinician.send_reply(question["threadId"])

    assert (await patient.get_json("/account/export"))["messages"] == [question, reply]


async def test_export_names_who_read_the_thread(
    patient: Patient, clinician: Clinician, thread_id: str
) -> None:
    await clinician.get_thread(thread_id)

    [entry] = (await patient.get_json("/account/export"))["accessLog"]

    assert (entry["action"], entry["clinicianName"]) == ("thread_read", "Dr Test One")


async def test_exports_are_limited_to_10_an_hour(patient: Patient) -> None:
    responses = await asyncio.gather(*(patient.http.get("/account/export") for _ in range(11)))

    assert Counter(response.status_code for response in responses) == {200: 10, 429: 1}


async def test_deletion_removes_threads_and_replies(
    context: Context, patient: Patient, clinician: Clinician, thread_id: str
) -> None:
    await clinician.send_reply(thread_id)

    await patient.http.delete("/account")

    assert await count_rows(context, ChatThread) == 0
    assert await count_rows(context, ChatMessage) == 0


async def test_deletion_keeps_the_data_of_another_patient(driver: Driver, patient: Patient) -> None:
    other_patient = await driver.connect_patient("other@example.com")
    await other_patient.send_message("Kept")

    await patient.http.delete("/account")

    assert await other_patient.list_bodies() == ["Kept"]


async def test_deletion_signs_out_other_devices(driver: Driver, patient: Patient) -> None:
    other_device = await driver.connect_patient()

    await patient.http.delete("/account")

    assert await other_device.socket.wait_for_disconnect() == "server disconnect"
    assert get_error_code(await other_device.http.get("/account")) == "unauthorized"


async def test_deletion_is_announced_to_clinicians(
    patient: Patient, clinician: Clinician, thread_id: str
) -> None:
    await patient.http.delete("/account")

    assert await clinician.socket.wait_for_events("thread:remove") == [{"threadId": thread_id}]


async def test_sign_in_after_deletion_creates_a_new_account(
    driver: Driver, patient: Patient
) -> None:
    await patient.http.delete("/account")

    assert (await driver.sign_in()).json()["account"]["id"] != patient.account["id"]
