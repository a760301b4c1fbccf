"""The clinicians' list of threads, paged by keyset so that a page costs the same at any depth."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Self
from uuid import UUID

from sqlalchemy import RowMapping, func, select, tuple_

from sorrel.chat.models import ThreadStatus
from sorrel.chat.projections import SELECT_THREADS, THREADS, build_queue_thread
from sorrel.chat.schemas import MAX_QUEUE_COUNT, QueueCounts, QueuePage, QueueQuery
from sorrel.context import Context

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)


@dataclass(frozen=True)
class Cursor:
    """The sort key of a page's last thread."""

    queue_rank: int
    timestamp: datetime
    thread_id: UUID

    @classmethod
    def from_row(cls, row: RowMapping) -> Self:
        return cls(row["queue_rank"], row["waiting_since"] or row["updated_at"], row["id"])

    @classmethod
    def parse(cls, text: str) -> Self:
        queue_rank, microseconds, thread_id = text.split("_")
        return cls(int(queue_rank), EPOCH + int(microseconds) * MICROSECOND, UUID(thread_id))

    def serialize(self) -> str:
        return f"{self.queue_rank}_{(self.timestamp - EPOCH) // MICROSECOND}_{self.thread_id.hex}"


async def get_queue_page(context: Context, query: QueueQuery) -> QueuePage:
    thread = THREADS.c
    cursor = Cursor.parse(query.cursor) if query.cursor else None
    statement = SELECT_THREADS.where(thread.status == query.status).limit(query.limit + 1)
    if query.status is ThreadStatus.OPEN:
        statement = statement.order_by(thread.queue_rank, thread.waiting_since, thread.id)
        if cursor:
            statement = statement.where(
                tuple_(thread.queue_rank, thread.waiting_since, thread.id)
                > (cursor.queue_rank, cursor.timestamp, cursor.thread_id)
            )
    else:
        statement = statement.order_by(thread.updated_at.desc(), thread.id.desc())
        if cursor:
            statement = statement.where(
                tuple_(thread.updated_at, thread.id) < (cursor.timestamp, cursor.thread_id)
            )

    async with context.database.connect_autocommit() as connection:
        rows = (await connection.execute(statement)).mappings().all()
    page_rows = rows[: query.limit]
    return QueuePage(
        threads=[build_queue_thread(row) for row in page_rows],
        next_cursor=Cursor.from_row(page_rows[-1]).serialize() if len(rows) > query.limit else None,
    )


async def count_threads(context: Context) -> QueueCounts:
    counts = []
    for status in ThreadStatus:
        threads = (
            select(THREADS.c.id)
            .where(THREADS.c.status == status)
            # Without an order, PostgreSQL scans the table for a frequent status, not the index.
            .order_by(THREADS.c.updated_at)
            .limit(MAX_QUEUE_COUNT)
        )
        counts.append(select(func.count()).select_from(threads.subquery()).label(status.value))
    async with context.database.connect_autocommit() as connection:
        result = await connection.execute(select(*counts))
    return QueueCounts.model_validate(result.mappings().one())
