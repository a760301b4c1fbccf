import pytest

from tests.support.clients import Clinician, Patient, get_error_code
from tests.support.driver import Driver
from tests.support.fakes import FakeClock


async def list_ids_page_by_page(clinician: Clinician, status: str) -> list[str]:
    page = await clinician.get_json("/chat/queue", status=status, limit=1)
    thread_ids = [thread["id"] for thread in page["threads"]]
    while cursor := page["nextCursor"]:
        page = await clinician.get_json("/chat/queue", status=status, limit=1, cursor=cursor)
        thread_ids += [thread["id"] for thread in page["threads"]]
    return thread_ids


async def test_open_order_is_urgent_then_priority_then_longest_waiting(
    driver: Driver, clinician: Clinician, clock: FakeClock
) -> None:
    oldest = await driver.start_thread("oldest@example.com")
    clock.advance(minutes=1)
    newer = await driver.start_thread("newer@example.com")
    clock.advance(minutes=1)
    priority = await driver.start_thread("priority@example.com", isPro=True)
    clock.advance(minutes=1)
    urgent = await driver.start_thread("urgent@example.com")
    await clinician.set_urgency(urgent)

    assert await list_ids_page_by_page(clinician, "open") == [urgent, priority, oldest, newer]


async def test_paging_returns_threads_with_equal_times_once(
    driver: Driver, clinician: Clinician
) -> None:
    thread_ids = [await driver.start_thread(f"{name}@example.com") for name in "abc"]

    assert await list_ids_page_by_page(clinician, "open") == sorted(thread_ids)


async def test_paging_skips_nothing_when_an_earlier_thread_leaves(
    driver: Driver, clinician: Clinician, clock: FakeClock
) -> None:
    first = await driver.start_thread("first@example.com")
    clock.advance(minutes=1)
    second = await driver.start_thread("second@example.com")
    cursor = (await clinician.get_json("/chat/queue", limit=1))["nextCursor"]

    await clinician.send_reply(first)

    assert await clinician.list_queue_ids(cursor=cursor) == [second]


async def test_answered_order_is_latest_first(
    driver: Driver, clinician: Clinician, clock: FakeClock
) -> None:
    earlier = await driver.start_thread("earlier@example.com", isPro=True)
    later = await driver.start_thread("later@example.com")
    await clinician.send_reply(earlier)
    clock.advance(minutes=1)
    await clinician.send_reply(later)

    assert await list_ids_page_by_page(clinician, "answered") == [later, earlier]


async def test_closed_filter_has_only_closed_threads(
    patient: Patient, clinician: Clinician
) -> None:
    message = await patient.send_message()
    await clinician.close_thread(message)
    await patient.send_message()

    assert await clinician.list_queue_ids(status="closed") == [message["threadId"]]


async def test_counts_are_by_status(driver: Driver, clinician: Clinician) -> None:
    await driver.start_thread("a@example.com")
    await driver.start_thread("b@example.com")
    await clinician.send_reply(await driver.start_thread("c@example.com"))

    assert await clinician.get_json("/chat/queue/counts") == {"open": 2, "answered": 1, "closed": 0}


@pytest.mark.parametrize("query", ["status=all", "cursor=x", "cursor=%00", "limit=101"])
async def test_invalid_queue_query_is_refused(clinician: Clinician, query: str) -> None:
    assert get_error_code(await clinician.http.get(f"/chat/queue?{query}")) == "invalid_request"
