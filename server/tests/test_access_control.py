import json
from uuid import UUID

import pytest
from sqlmodel import col, update

from sorrel.accounts.models import Account
from sorrel.clinicians.schemas import ClinicianSelector
from sorrel.clinicians.service import disable_clinician
from sorrel.context import Context
from sorrel.openapi import build_openapi
from tests.support.clients import Clinician, Patient, get_error_code
from tests.support.driver import CLINICIAN_EMAIL, Driver
from tests.support.fakes import FakeClock

PUBLIC_ROUTES = ["GET /health", "POST /auth/request", "POST /auth/verify", "GET /topics"]
SIGNED_IN_ROUTES = ["GET /account", "POST /auth/sign-out", "POST /auth/sign-out-others"]
PATIENT_ROUTES = [
    "GET /account/export",
    "DELETE /account",
    "GET /chat/messages",
    "GET /backup",
    "PUT /backup",
    "DELETE /backup",
    "GET /backup/status",
]
CLINICIAN_ROUTES = [
    "GET /chat/queue",
    "GET /chat/queue/counts",
    "GET /chat/threads/{threadId}/messages",
    "PUT /chat/threads/{threadId}/assignee",
    "DELETE /chat/threads/{threadId}/assignee",
    "PUT /chat/threads/{threadId}/urgency",
]
PROTECTED_ROUTES = SIGNED_IN_ROUTES + PATIENT_ROUTES + CLINICIAN_ROUTES


async def get_refusal_code(driver: Driver, token: str | None, route: str, thread_id: str) -> str:
    method, path = route.split()
    response = await driver.create_http_client(token).request(
        method, path.format(threadId=thread_id), json={"takeOver": True, "isUrgent": True}
    )
    return get_error_code(response)


async def disable_without_notification(context: Context, clinician: Clinician) -> None:
    """Reproduce the moment between the operator's commit and the socket's disconnection."""
    async with context.database.begin_transaction() as session:
        await session.exec(
            update(Account)
            .where(col(Account.id) == UUID(clinician.account["id"]))
            .values(disabled_at=context.clock())
        )


def test_route_lists_cover_the_whole_api() -> None:
    paths = build_openapi()["paths"]

    routes = [f"{method.upper()} {path}" for path in paths for method in paths[path]]

    assert sorted(routes) == sorted(PUBLIC_ROUTES + PROTECTED_ROUTES)


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
async def test_route_refuses_a_visitor(driver: Driver, thread_id: str, route: str) -> None:
    assert await get_refusal_code(driver, None, route, thread_id) == "unauthorized"


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
async def test_route_refuses_a_disabled_clinician(
    driver: Driver, context: Context, clinician: Clinician, thread_id: str, route: str
) -> None:
    await disable_clinician(context, ClinicianSelector(email=CLINICIAN_EMAIL))

    assert await get_refusal_code(driver, clinician.token, route, thread_id) == "unauthorized"


@pytest.mark.parametrize("route", CLINICIAN_ROUTES)
async def test_clinician_route_refuses_another_patient(
    driver: Driver, thread_id: str, route: str
) -> None:
    token = (await driver.sign_in("other@example.com")).json()["token"]

    assert await get_refusal_code(driver, token, route, thread_id) == "forbidden"


@pytest.mark.parametrize("route", PATIENT_ROUTES)
async def test_patient_route_refuses_a_clinician(
    driver: Driver, clinician: Clinician, route: str
) -> None:
    assert await get_refusal_code(driver, clinician.token, route, "") == "forbidden"


@pytest.mark.parametrize("path", ["/chat/messages", "/account/export"])
async def test_patient_route_returns_nothing_of_another_patient(
    driver: Driver, thread_id: str, path: str
) -> None:
    other_patient = await driver.connect_patient("other@example.com")

    assert thread_id not in json.dumps(await other_patient.get_json(path))


@pytest.mark.parametrize("auth", [None, "text", {"token": 5}, {"token": "x"}, {"token": "\ud800"}])
async def test_socket_refuses_a_visitor(driver: Driver, auth: object) -> None:
    socket_client = await driver.connect_socket(auth)

    assert socket_client.refusal["code"] == "unauthorized"


async def test_socket_refuses_a_disabled_clinician(
    driver: Driver, context: Context, clinician: Clinician
) -> None:
    await disable_clinician(context, ClinicianSelector(email=CLINICIAN_EMAIL))

    socket_client = await driver.connect_socket({"token": clinician.token})

    assert socket_client.refusal["code"] == "unauthorized"


async def test_send_refuses_the_thread_of_another_patient(driver: Driver, thread_id: str) -> None:
    other_patient = await driver.connect_patient("other@example.com")

    assert (await other_patient.emit_message(threadId=thread_id))["error"]["code"] == "forbidden"


async def test_close_refuses_another_patient(driver: Driver, patient: Patient) -> None:
    message = await patient.send_message()
    other_patient = await driver.connect_patient("other@example.com")

    acknowledgement = await other_patient.socket.call(
        "thread:close", {"threadId": message["threadId"], "lastMessageId": message["id"]}
    )

    assert acknowledgement["error"]["code"] == "forbidden"


async def test_send_refuses_a_disabled_clinician_who_is_still_connected(
    context: Context, clinician: Clinician, thread_id: str
) -> None:
    await disable_without_notification(context, clinician)

    assert (await clinician.emit_reply(thread_id))["error"]["code"] == "unauthorized"


async def test_close_refuses_a_disabled_clinician_who_is_still_connected(
    context: Context, clinician: Clinician, patient: Patient
) -> None:
    message = await patient.send_message()
    await disable_without_notification(context, clinician)

    assert (await clinician.close_thread(message))["error"]["code"] == "unauthorized"


async def test_send_refuses_an_expired_session(patient: Patient, clock: FakeClock) -> None:
    clock.advance(days=90)

    assert (await patient.emit_message())["error"]["code"] == "unauthorized"


async def test_another_patient_receives_no_event(
    driver: Driver, patient: Patient, clinician: Clinician
) -> None:
    other_patient = await driver.connect_patient("other@example.com")

    message = await patient.send_message()
    await clinician.close_thread(await clinician.send_reply(message["threadId"]))
    await patient.http.delete("/account")
    await other_patient.socket.flush_events()

    assert other_patient.socket.events == {}
