from tests.conftest import StartServer
from tests.support.clients import Patient, get_error_code
from tests.support.driver import Driver


async def test_health_is_ok_when_postgresql_answers(driver: Driver) -> None:
    assert (await driver.http.get("/health")).json() == {"status": "ok"}


async def test_health_fails_without_postgresql(
    start_server: StartServer, refusing_port: int
) -> None:
    driver = await start_server(f"postgresql://127.0.0.1:{refusing_port}/sorrel")

    response = await driver.http.get("/health")

    assert (response.status_code, get_error_code(response)) == (503, "service_unavailable")


async def test_socket_without_postgresql_is_not_refused_as_unauthorized(
    start_server: StartServer, refusing_port: int, patient: Patient
) -> None:
    driver = await start_server(f"postgresql://127.0.0.1:{refusing_port}/sorrel")

    socket_client = await driver.connect_socket({"token": patient.token})

    assert socket_client.refusal["code"] == "service_unavailable"
