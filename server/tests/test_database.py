import asyncio
from collections.abc import AsyncIterator

import pytest
from sqlalchemy import Pool, event
from sqlalchemy.util import await_

from sorrel.database import DATABASE_UNAVAILABLE_ERRORS, Database


@pytest.fixture
async def database(database_url: str) -> AsyncIterator[Database]:
    database = Database(database_url, pool_size=1, timeout_seconds=2)
    yield database
    await database.close()


async def test_pool_serves_callers_in_order_of_arrival(database: Database) -> None:
    served_callers: list[str] = []

    async def query_twice(caller: str) -> None:
        for _ in range(2):
            async with database.connect_autocommit() as connection:
                await connection.exec_driver_sql("SELECT 1")
                served_callers.append(caller)

    await asyncio.gather(query_twice("a"), query_twice("b"), query_twice("c"))

    assert served_callers == ["a", "b", "c", "a", "b", "c"]


async def test_exhausted_pool_times_out(database: Database) -> None:
    async with database.connect_autocommit():
        with pytest.raises(DATABASE_UNAVAILABLE_ERRORS):
            async with database.connect_autocommit():
                pass


async def test_time_in_the_queue_does_not_shorten_the_time_to_connect(database: Database) -> None:
    async def select_one() -> int | None:
        async with database.connect_autocommit() as connection:
            return (await connection.exec_driver_sql("SELECT 1")).scalar()

    async with database.connect_autocommit():
        waiting_task = asyncio.create_task(select_one())
        await asyncio.sleep(1.1)
        event.listen(Pool, "checkout", lambda *_: await_(asyncio.sleep(1.1)), once=True)

    assert await waiting_task == 1
