import asyncio

import pytest

from sorrel.accounts.jobs import delete_expired_sessions, expire_codes, reset_lockouts
from sorrel.accounts.models import AuthSession, SignInChallenge
from sorrel.context import Context
from sorrel.rate_limits.jobs import delete_expired_counters
from sorrel.rate_limits.models import RateLimitCounter
from tests.conftest import StartServer
from tests.support.clients import get_error_code
from tests.support.driver import Driver
from tests.support.fakes import FakeClock, FakeMailSender
from tests.support.storage import count_rows, poll_row_count


@pytest.mark.parametrize(("minutes", "expected_count"), [(9, 1), (10, 0)])
async def test_expire_codes_removes_only_expired_codes(
    driver: Driver, context: Context, clock: FakeClock, minutes: int, expected_count: int
) -> None:
    await driver.request_code()
    clock.advance(minutes=minutes)

    await expire_codes(context)

    assert await count_rows(context, SignInChallenge) == expected_count


@pytest.mark.parametrize(("minutes", "expected_count"), [(14, 1), (15, 0)])
async def test_reset_lockouts_removes_only_ended_lockouts(
    driver: Driver, context: Context, clock: FakeClock, minutes: int, expected_count: int
) -> None:
    await asyncio.gather(*(driver.verify_code("123456") for _ in range(5)))
    clock.advance(minutes=minutes)

    await reset_lockouts(context)

    assert await count_rows(context, SignInChallenge) == expected_count


async def test_expire_codes_keeps_a_lockout(
    driver: Driver, context: Context, clock: FakeClock, mail_sender: FakeMailSender
) -> None:
    await driver.request_code()
    await asyncio.gather(*(driver.verify_code(mail_sender.get_wrong_code()) for _ in range(5)))
    clock.advance(minutes=10)

    await expire_codes(context)

    assert get_error_code(await driver.request_code()) == "email_locked"


@pytest.mark.parametrize(("days", "expected_count"), [(89, 1), (90, 0)])
async def test_delete_expired_sessions_keeps_active_ones(
    driver: Driver, context: Context, clock: FakeClock, days: int, expected_count: int
) -> None:
    await driver.sign_in()
    clock.advance(days=days)

    await delete_expired_sessions(context)

    assert await count_rows(context, AuthSession) == expected_count


@pytest.mark.parametrize(("minutes", "expected_count"), [(59, 2), (60, 0)])
async def test_delete_expired_counters_keeps_running_windows(
    driver: Driver, context: Context, clock: FakeClock, minutes: int, expected_count: int
) -> None:
    await driver.request_code()
    clock.advance(minutes=minutes)

    await delete_expired_counters(context)

    assert await count_rows(context, RateLimitCounter) == expected_count


async def test_running_server_schedules_the_jobs(
    start_server: StartServer, context: Context, clock: FakeClock
) -> None:
    await (await start_server(job_interval_seconds=0.2)).request_code()

    clock.advance(minutes=10)

    assert await poll_row_count(context, SignInChallenge, target_count=0) == 0
