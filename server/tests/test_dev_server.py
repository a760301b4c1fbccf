import pytest

from dev.__main__ import main
from dev.sample_data import TEST_CLINICIAN
from dev.seeding import seed_database
from sorrel.context import Context
from tests.support.driver import Driver
from tests.support.servers import run_server_process


async def test_dev_server_creates_its_database_and_answers(
    unused_database_url: str, driver: Driver
) -> None:
    async with run_server_process({"DATABASE_URL": unused_database_url}) as server:
        response = await driver.http.get(f"{server.url}/health")

    assert response.json() == {"status": "ok"}


async def test_seeding_twice_adds_the_samples_once(driver: Driver, context: Context) -> None:
    await seed_database(context.settings, has_sample_threads=True)
    await seed_database(context.settings, has_sample_threads=True)
    token = (await driver.sign_in(TEST_CLINICIAN.email)).json()["token"]

    response = await driver.create_http_client(token).get("/chat/queue/counts")

    assert response.json() == {"open": 3, "answered": 1, "closed": 1}


def test_missing_postgresql_is_named(monkeypatch: pytest.MonkeyPatch, refusing_port: int) -> None:
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{refusing_port}/sorrel")
    monkeypatch.setattr("sys.argv", ["dev", "--port", "0"])

    with pytest.raises(SystemExit, match=r"^The API cannot start: PostgreSQL is not usable.*$"):
        main()


def test_port_in_use_is_named(monkeypatch: pytest.MonkeyPatch, refusing_port: int) -> None:
    monkeypatch.setattr("sys.argv", ["dev", "--port", str(refusing_port)])

    with pytest.raises(SystemExit, match=r"^The API cannot start: cannot listen on 127.*$"):
        main()
