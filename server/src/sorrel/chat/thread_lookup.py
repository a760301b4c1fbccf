"""Finds one thread by its id, or raises the API's error."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from sorrel.chat.models import ChatThread
from sorrel.chat.projections import SELECT_THREADS, THREADS, ThreadSnapshot, build_snapshot
from sorrel.errors import ApiError, ErrorCode


async def load_snapshot(connection: AsyncConnection, thread_id: UUID) -> ThreadSnapshot:
    result = await connection.execute(SELECT_THREADS.where(THREADS.c.id == thread_id))
    row = result.mappings().first()
    if row is None:
        raise build_not_found_error()
    return build_snapshot(row)


async def lock_thread(session: AsyncSession, thread_id: UUID) -> ChatThread:
    thread = await session.get(ChatThread, thread_id, with_for_update=True)
    if thread is None:
        raise build_not_found_error()
    return thread


async def lock_active_thread(session: AsyncSession, thread_id: UUID) -> ChatThread:
    thread = await lock_thread(session, thread_id)
    if thread.closed_at is not None:
        raise ApiError(ErrorCode.THREAD_CLOSED, "The thread is closed.")
    return thread


def build_not_found_error() -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, "No thread has this threadId.")
