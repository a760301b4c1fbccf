import asyncio
from collections import Counter

import pytest

from sorrel.accounts.models import Account
from sorrel.context import Context
from tests.support.clients import Clinician, Patient, get_error_code
from tests.support.driver import CLINICIAN_EMAIL, PATIENT_EMAIL, Driver
from tests.support.fakes import FakeClock, FakeMailSender
from tests.support.storage import count_rows, dump_database


async def test_correct_code_returns_token_of_new_patient(driver: Driver) -> None:
    token = (await driver.sign_in()).json()["token"]

    response = await driver.create_http_client(token).get("/account")

    assert response.json()["role"] == "user"


async def test_case_and_spaces_in_email_select_the_same_account(driver: Driver) -> None:
    first = await driver.sign_in("pat@example.com")
    second = await driver.sign_in("  Pat@EXAMPLE.com ")

    assert second.json()["account"] == first.json()["account"]


async def test_code_request_does_not_reveal_an_account(driver: Driver, patient: Patient) -> None:
    account_response = await driver.request_code(PATIENT_EMAIL)
    response = await driver.request_code("unknown@example.com")

    assert response.status_code == account_response.status_code
    assert response.json() == account_response.json()


async def test_wrong_code_is_refused(driver: Driver, mail_sender: FakeMailSender) -> None:
    await driver.request_code()

    assert get_error_code(await driver.verify_code(mail_sender.get_wrong_code())) == "invalid_code"


async def test_code_of_another_email_is_refused(
    driver: Driver, mail_sender: FakeMailSender
) -> None:
    await driver.request_code("other@example.com")

    assert get_error_code(await driver.verify_code(mail_sender.get_last_code())) == "invalid_code"


async def test_code_is_accepted_once_under_concurrency(
    driver: Driver, mail_sender: FakeMailSender
) -> None:
    await driver.request_code()
    code = mail_sender.get_last_code()

    responses = await asyncio.gather(*(driver.verify_code(code) for _ in range(4)))

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 3}


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 400)])
async def test_code_expires_after_10_minutes(
    driver: Driver,
    mail_sender: FakeMailSender,
    clock: FakeClock,
    elapsed_seconds: int,
    expected_status: int,
) -> None:
    await driver.request_code()
    clock.advance(seconds=elapsed_seconds)

    assert (await driver.verify_code(mail_sender.get_last_code())).status_code == expected_status


async def test_new_code_replaces_the_previous_one(
    driver: Driver, mail_sender: FakeMailSender
) -> None:
    await driver.request_code()
    previous_code = mail_sender.get_last_code()
    await driver.request_code()

    assert get_error_code(await driver.verify_code(previous_code)) == "invalid_code"


async def test_database_holds_no_email(driver: Driver, context: Context) -> None:
    await driver.sign_in("findme@example.com")

    assert "findme" not in await dump_database(context)


async def test_database_holds_no_code(
    driver: Driver, context: Context, mail_sender: FakeMailSender
) -> None:
    await driver.request_code()

    assert f"{mail_sender.get_last_code()}'" not in await dump_database(context)


async def test_clinician_sign_in_of_unknown_email_creates_no_account(
    driver: Driver, context: Context
) -> None:
    response = await driver.sign_in(role="clinician")

    assert get_error_code(response) == "forbidden"
    assert await count_rows(context, Account) == 0


async def test_patient_sign_in_of_clinician_is_refused(
    driver: Driver, clinician: Clinician
) -> None:
    assert get_error_code(await driver.sign_in(CLINICIAN_EMAIL, role="user")) == "forbidden"


@pytest.mark.parametrize(
    "body",
    [
        "{",
        "[]",
        "{}",
        '{"email": 5}',
        '{"email": "no-at-sign"}',
        '{"email": "a\\u0000@example.com"}',
        '{"email": "\\ud800@example.com"}',
        '{"email": "a@example.com\\r\\nBcc: b@example.com"}',
        '{"email": "=?utf-8?q?a=0Ab?=@example.com"}',
        b"\xff\xfe\xfd",
    ],
)
async def test_malformed_code_request_is_refused(driver: Driver, body: str | bytes) -> None:
    response = await driver.http.post(
        "/auth/request", content=body, headers={"Content-Type": "application/json"}
    )

    assert get_error_code(response) == "invalid_request"


@pytest.mark.parametrize("code", ["", "12345", "1234567", "12345a", "123456\n"])
async def test_malformed_code_is_refused(driver: Driver, code: str) -> None:
    assert get_error_code(await driver.verify_code(code)) == "invalid_request"
