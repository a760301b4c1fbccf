"""Inspection of what the database holds."""

import asyncio
import time

from sqlalchemy import func, select, table, text
from sqlmodel import SQLModel

from sorrel.context import Context
from tests.support.waiting import POLL_INTERVAL_SECONDS, WAIT_TIMEOUT_SECONDS


async def count_rows(context: Context, model: type[SQLModel]) -> int:
    async with context.database.connect_autocommit() as connection:
        return (await connection.execute(select(func.count()).select_from(model))).scalar_one()


async def poll_row_count(context: Context, model: type[SQLModel], target_count: int) -> int:
    """Return the row count as soon as it equals `target_count`, or at the timeout."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while True:
        row_count = await count_rows(context, model)
        if row_count == target_count or time.monotonic() > deadline:
            return row_count
        await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def dump_database(context: Context) -> str:
    """Return every value of every table, with printable bytes shown as text."""
    async with context.database.connect_autocommit() as connection:
        results = [await connection.execute(select(t)) for t in SQLModel.metadata.sorted_tables]
    return "\n".join(repr(value) for result in results for row in result for value in row)


async def wait_for_backends(context: Context, sql_condition: str, backend_count: int) -> None:
    """Return once `backend_count` of this database's pg_stat_activity rows match."""
    count_backends = (
        select(func.count())
        .select_from(table("pg_stat_activity"))
        .where(text("datname = current_database()"), text(sql_condition))
    )
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            async with context.database.connect_autocommit() as connection:
                if (await connection.execute(count_backends)).scalar_one() >= backend_count:
                    return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def wait_for_blocked_statements(context: Context, statement_count: int) -> None:
    await wait_for_backends(context, "wait_event_type = 'Lock'", statement_count)
