"""What a clinician does to a thread besides replying: assign, flag and close."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from sorrel.audit.models import AuditAction
from sorrel.audit.service import record_event
from sorrel.chat.models import ChatThread, ThreadStatus
from sorrel.chat.projections import ThreadSnapshot
from sorrel.chat.schemas import CloseRequest
from sorrel.chat.thread_lookup import load_snapshot, lock_active_thread, lock_thread
from sorrel.context import Context
from sorrel.errors import ApiError, ErrorCode


async def assign_thread(
    context: Context, clinician_id: UUID, thread_id: UUID, *, take_over: bool
) -> ThreadSnapshot:
    """Assign the thread to `clinician_id`, unless it has an assignee and `take_over` is false."""
    async with context.database.begin_transaction() as session:
        thread = await lock_active_thread(session, thread_id)
        if thread.assignee_id is None or (take_over and thread.assignee_id != clinician_id):
            thread.assignee_id = clinician_id
            record_change(
                session, thread, AuditAction.THREAD_ASSIGNED, clinician_id, context.clock()
            )
        return await flush_snapshot(session, thread_id)


async def unassign_thread(context: Context, clinician_id: UUID, thread_id: UUID) -> ThreadSnapshot:
    """Release the thread if `clinician_id` is its assignee."""
    async with context.database.begin_transaction() as session:
        thread = await lock_active_thread(session, thread_id)
        if thread.assignee_id == clinician_id:
            thread.assignee_id = None
            record_change(
                session, thread, AuditAction.THREAD_UNASSIGNED, clinician_id, context.clock()
            )
        return await flush_snapshot(session, thread_id)


async def set_urgency(
    context: Context, clinician_id: UUID, thread_id: UUID, *, is_urgent: bool
) -> ThreadSnapshot:
    async with context.database.begin_transaction() as session:
        thread = await lock_active_thread(session, thread_id)
        if thread.is_urgent != is_urgent:
            thread.is_urgent = is_urgent
            action = AuditAction.URGENT_SET if is_urgent else AuditAction.URGENT_CLEARED
            record_change(session, thread, action, clinician_id, context.clock())
        return await flush_snapshot(session, thread_id)


async def close_thread(
    context: Context, clinician_id: UUID, request: CloseRequest
) -> ThreadSnapshot:
    """Closing a closed thread succeeds, so that a lost acknowledgement can be retried."""
    now = context.clock()
    async with context.database.begin_transaction() as session:
        thread = await lock_thread(session, request.thread_id)
        if thread.last_message_id != request.last_message_id:
            raise ApiError(
                ErrorCode.UNLOADED_MESSAGES, "lastMessageId is not the thread's last message."
            )
        if thread.closed_at is None:
            thread.status = ThreadStatus.CLOSED
            thread.closed_at = now
            thread.updated_at = now
            thread.waiting_since = None
            thread.unanswered_count = 0
            record_change(session, thread, AuditAction.THREAD_CLOSED, clinician_id, now)
        return await flush_snapshot(session, request.thread_id)


async def unassign_active_threads(session: AsyncSession, clinician_id: UUID) -> None:
    await session.exec(
        update(ChatThread)
        .where(col(ChatThread.assignee_id) == clinician_id, col(ChatThread.closed_at).is_(None))
        .values(assignee_id=None, version=col(ChatThread.version) + 1)
    )


def record_change(
    session: AsyncSession,
    thread: ChatThread,
    action: AuditAction,
    clinician_id: UUID,
    now: datetime,
) -> None:
    thread.version += 1
    record_event(session, action, clinician_id=clinician_id, thread_id=thread.id, now=now)


async def flush_snapshot(session: AsyncSession, thread_id: UUID) -> ThreadSnapshot:
    await session.flush()
    return await load_snapshot(await session.connection(), thread_id)
