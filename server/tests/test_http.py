import logging
from pathlib import Path

import pytest

from sorrel.socket_server import is_origin_allowed
from tests.conftest import StartServer
from tests.support.clients import Patient, get_error_code
from tests.support.driver import Driver
from tests.support.fakes import FakeMailSender


@pytest.fixture
async def console_driver(start_server: StartServer, tmp_path: Path) -> Driver:
    (tmp_path / "index.html").write_text("<title>Console</title>")
    (tmp_path / "assets").mkdir()
    (tmp_path / "assets" / "index-abc123.js").write_text("export {};")
    return await start_server(console_directory=tmp_path)


@pytest.mark.parametrize("path", ["/", "/threads/123"])
async def test_console_page_is_served_with_a_security_policy(
    console_driver: Driver, path: str
) -> None:
    response = await console_driver.http.get(path, headers={"Accept": "text/html"})

    assert response.text == "<title>Console</title>"
    assert "frame-ancestors 'none'" in response.headers["Content-Security-Policy"]


async def test_console_asset_is_cacheable(console_driver: Driver) -> None:
    response = await console_driver.http.get("/assets/index-abc123.js")

    assert "immutable" in response.headers["Cache-Control"]


async def test_console_does_not_shadow_the_api(console_driver: Driver) -> None:
    patient = await console_driver.connect_patient()

    assert "message" in await patient.emit_message()


async def test_api_response_is_not_cacheable(patient: Patient) -> None:
    assert (await patient.http.get("/chat/messages")).headers["Cache-Control"] == "no-store"


async def test_unknown_route_has_the_error_shape(driver: Driver) -> None:
    assert get_error_code(await driver.http.get("/unknown")) == "not_found"


async def test_wrong_method_has_the_error_shape(driver: Driver) -> None:
    assert get_error_code(await driver.http.post("/health")) == "method_not_allowed"


async def test_oversized_body_is_refused(driver: Driver) -> None:
    assert get_error_code(await driver.request_code("x" * 20_000)) == "payload_too_large"


@pytest.mark.parametrize(
    ("origin", "expected_status"), [("http://localhost:5173", 200), ("http://other.example", 400)]
)
async def test_preflight_allows_only_configured_origins(
    driver: Driver, origin: str, expected_status: int
) -> None:
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "DELETE",
        "Access-Control-Request-Headers": "authorization",
    }

    assert (await driver.http.options("/account", headers=headers)).status_code == expected_status


@pytest.mark.parametrize(
    ("origin", "expected"), [("http://localhost:8081", True), ("http://other.example", False)]
)
async def test_socket_allows_only_configured_origins(
    driver: Driver, patient: Patient, origin: str, expected: bool
) -> None:
    socket_client = await driver.connect_socket({"token": patient.token}, origin)

    assert socket_client.is_connected is expected


@pytest.mark.parametrize(
    ("origin", "host", "expected"),
    [
        ("https://api.example.com", "api.example.com", True),
        ("https://api.example.com:443", "api.example.com", True),
        ("http://192.0.2.1:8000", "192.0.2.1:8000", True),
        ("http://192.0.2.1:9000", "192.0.2.1:8000", False),
        ("null", "api.example.com", False),
    ],
)
def test_socket_allows_the_server_origin(origin: str, host: str, expected: bool) -> None:
    assert is_origin_allowed([], origin, {"HTTP_HOST": host}) is expected


async def test_logs_hold_no_private_values(
    driver: Driver, mail_sender: FakeMailSender, caplog: pytest.LogCaptureFixture
) -> None:
    caplog.set_level(logging.INFO, logger="sorrel")
    patient = await driver.connect_patient("private@example.com")
    await patient.send_message("private text")
    await patient.emit_message("private\x00")
    await patient.http.get("/chat/messages?private=1")
    mail_sender.is_failing = True
    await driver.request_code("private@example.com")

    assert caplog.messages == ["Sending a sign-in code failed: SMTPConnectError"]
