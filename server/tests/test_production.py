"""`sorrel serve` on production settings, started outside the directory that holds dev/."""

import asyncio
import secrets
import sys
from collections.abc import AsyncIterator
from contextlib import suppress
from pathlib import Path

import httpx
import pytest

from dev.sample_data import TEST_CLINICIAN, TEST_PATIENT_EMAIL
from tests.support.clients import Patient, get_error_code
from tests.support.servers import HOST, PROCESS_TIMEOUT_SECONDS, reserve_refusing_port, run_process
from tests.support.smtp import Inbox, run_smtp_server
from tests.support.waiting import POLL_INTERVAL_SECONDS

SORREL_SCRIPT = Path(sys.executable).with_name("sorrel")
# The code that the app's fake server accepts.
PREVIEW_SIGN_IN_CODE = "123456"


async def wait_until_healthy(http: httpx.AsyncClient) -> None:
    async with asyncio.timeout(PROCESS_TIMEOUT_SECONDS):
        while True:
            with suppress(httpx.ConnectError):
                (await http.get("/health")).raise_for_status()
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


@pytest.fixture(scope="module")
async def inbox() -> AsyncIterator[Inbox]:
    async with run_smtp_server() as inbox:
        yield inbox


@pytest.fixture(scope="module")
async def http(
    database_url: str, inbox: Inbox, tmp_path_factory: pytest.TempPathFactory
) -> AsyncIterator[httpx.AsyncClient]:
    working_directory = tmp_path_factory.mktemp("production")
    environment = {
        "DATABASE_URL": database_url,
        "REDIS_URL": "",
        "TOKEN_SECRET": secrets.token_urlsafe(32),
        "EMAIL_HASH_SECRET": secrets.token_urlsafe(32),
        "MESSAGE_SECRET": secrets.token_urlsafe(32),
        "BACKUP_DIRECTORY": str(working_directory),
        "SMTP_HOST": HOST,
        "SMTP_PORT": str(inbox.port),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "no-reply@example.com",
    }
    with reserve_refusing_port() as reserved_socket:
        port = reserved_socket.getsockname()[1]
    command = [sys.executable, str(SORREL_SCRIPT), "serve", "--port", str(port)]
    async with (
        run_process(command, environment, working_directory),
        httpx.AsyncClient(base_url=f"http://{HOST}:{port}", trust_env=False) as client,
    ):
        await wait_until_healthy(client)
        yield client


async def verify_emailed_code(
    http: httpx.AsyncClient, inbox: Inbox, email: str, role: str
) -> httpx.Response:
    await http.post("/auth/request", json={"email": email})
    verification = {"email": email, "code": inbox.get_last_code(), "role": role}
    return await http.post("/auth/verify", json=verification)


async def test_emailed_code_signs_a_patient_in(http: httpx.AsyncClient, inbox: Inbox) -> None:
    response = await verify_emailed_code(http, inbox, "patient@example.com", "user")

    assert response.json()["account"]["role"] == "user"


async def test_development_clinician_has_no_account(http: httpx.AsyncClient, inbox: Inbox) -> None:
    response = await verify_emailed_code(http, inbox, TEST_CLINICIAN.email, "clinician")

    assert get_error_code(response) == "forbidden"


@pytest.mark.parametrize("email", [TEST_PATIENT_EMAIL, TEST_CLINICIAN.email])
async def test_preview_code_is_refused(http: httpx.AsyncClient, email: str) -> None:
    response = await http.post("/auth/verify", json={"email": email, "code": PREVIEW_SIGN_IN_CODE})

    assert get_error_code(response) == "invalid_code"


async def test_token_signed_with_the_development_secret_is_refused(
    http: httpx.AsyncClient, patient: Patient
) -> None:
    response = await http.get("/account", headers={"Authorization": f"Bearer {patient.token}"})

    assert get_error_code(response) == "unauthorized"


async def test_development_origin_is_not_allowed(http: httpx.AsyncClient) -> None:
    response = await http.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers
