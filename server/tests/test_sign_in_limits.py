import asyncio
from collections import Counter

import pytest

from sorrel.accounts.client_address import get_client_network
from tests.conftest import StartServer
from tests.support.clients import get_error_code
from tests.support.driver import Driver
from tests.support.fakes import FakeClock, FakeMailSender


async def fail_attempts(driver: Driver, mail_sender: FakeMailSender, count: int) -> list[str]:
    """Submit `count` wrong codes concurrently, and return the error codes."""
    attempts = [driver.verify_code(mail_sender.get_wrong_code()) for _ in range(count)]
    return [get_error_code(response) for response in await asyncio.gather(*attempts)]


async def test_correct_code_is_accepted_after_four_failures(
    driver: Driver, mail_sender: FakeMailSender
) -> None:
    await driver.request_code()
    await fail_attempts(driver, mail_sender, 4)

    assert (await driver.verify_code(mail_sender.get_last_code())).status_code == 200


async def test_five_failures_lock_the_email_for_15_minutes(
    driver: Driver, mail_sender: FakeMailSender
) -> None:
    await driver.request_code()
    await fail_attempts(driver, mail_sender, 5)

    error = (await driver.verify_code(mail_sender.get_last_code())).json()["error"]

    assert (error["code"], error["retryAfterSeconds"]) == ("email_locked", 900)


async def test_concurrent_attempts_are_counted_exactly(
    driver: Driver, mail_sender: FakeMailSender
) -> None:
    await driver.request_code()

    error_codes = await fail_attempts(driver, mail_sender, 40)

    assert Counter(error_codes) == {"invalid_code": 4, "email_locked": 36}


async def test_new_code_keeps_the_failure_count(
    driver: Driver, mail_sender: FakeMailSender
) -> None:
    await driver.request_code()
    await fail_attempts(driver, mail_sender, 4)
    await driver.request_code()

    assert await fail_attempts(driver, mail_sender, 1) == ["email_locked"]


async def test_locked_email_gets_no_new_code(driver: Driver, mail_sender: FakeMailSender) -> None:
    await driver.request_code()
    await fail_attempts(driver, mail_sender, 5)

    assert get_error_code(await driver.request_code()) == "email_locked"


async def test_retries_during_lockout_do_not_block_sign_in_after_it(
    driver: Driver, mail_sender: FakeMailSender, clock: FakeClock
) -> None:
    await driver.request_code()
    await fail_attempts(driver, mail_sender, 5)
    await asyncio.gather(*(driver.request_code() for _ in range(5)))
    clock.advance(minutes=15)

    assert (await driver.sign_in()).status_code == 200


async def test_code_requests_are_limited_per_email_across_servers(
    driver: Driver, start_server: StartServer
) -> None:
    drivers = [driver, await start_server()] * 6

    responses = await asyncio.gather(*(server_driver.request_code() for server_driver in drivers))

    assert Counter(response.status_code for response in responses) == {200: 5, 429: 7}


async def test_code_request_limit_resets_after_an_hour(driver: Driver, clock: FakeClock) -> None:
    await asyncio.gather(*(driver.request_code() for _ in range(6)))
    clock.advance(hours=1)

    assert (await driver.request_code()).status_code == 200


async def test_code_requests_are_limited_per_client(start_server: StartServer) -> None:
    driver = await start_server(code_requests_per_client_per_hour=1)
    await driver.request_code("first@example.com")

    response = await driver.request_code("second@example.com")

    assert (get_error_code(response), response.headers["Retry-After"]) == ("rate_limited", "3600")


async def test_clients_behind_a_proxy_have_separate_limits(start_server: StartServer) -> None:
    driver = await start_server(code_requests_per_client_per_hour=1)
    driver.http.headers["X-Forwarded-For"] = "192.0.2.1"
    await driver.request_code()
    driver.http.headers["X-Forwarded-For"] = "192.0.2.2"

    assert (await driver.request_code()).status_code == 200


async def test_code_attempts_are_limited_per_client(start_server: StartServer) -> None:
    driver = await start_server(code_attempts_per_client_per_hour=1)
    await driver.verify_code("123456", "first@example.com")

    assert get_error_code(await driver.verify_code("123456", "b@example.com")) == "rate_limited"


async def test_mail_failure_is_reported(driver: Driver, mail_sender: FakeMailSender) -> None:
    mail_sender.is_failing = True

    assert get_error_code(await driver.request_code()) == "mail_unavailable"


async def test_mail_failures_do_not_use_up_the_email_limit(
    driver: Driver, mail_sender: FakeMailSender
) -> None:
    mail_sender.is_failing = True
    await asyncio.gather(*(driver.request_code() for _ in range(5)))
    mail_sender.is_failing = False

    assert (await driver.request_code()).status_code == 200


@pytest.mark.parametrize(
    ("address", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_client_network_groups_ipv6_addresses(address: str, expected: str) -> None:
    assert get_client_network(address) == expected
