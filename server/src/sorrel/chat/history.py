"""Reading messages."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col, select

from sorrel.audit.models import AuditAction
from sorrel.audit.service import record_event
from sorrel.chat.models import ChatMessage, ChatThread
from sorrel.chat.projections import (
    SELECT_MESSAGES,
    SELECT_THREADS,
    THREADS,
    ThreadSnapshot,
    build_message,
    build_queue_thread,
)
from sorrel.chat.schemas import (
    HistoryQuery,
    Message,
    MessagePage,
    PatientHistory,
    QueueThread,
    Thread,
    ThreadHistory,
)
from sorrel.chat.thread_lookup import load_snapshot
from sorrel.context import Context
from sorrel.keyring import Keyring


async def get_patient_history(
    context: Context, patient_id: UUID, query: HistoryQuery
) -> PatientHistory:
    async with context.database.connect_autocommit() as connection:
        result = await connection.execute(
            select(ChatThread)
            .where(ChatThread.patient_id == patient_id)
            .order_by(col(ChatThread.last_sequence).desc())
            .limit(1)
        )
        page = await load_page(
            connection, context.keyring, col(ChatMessage.patient_id) == patient_id, query
        )
    row = result.mappings().first()
    thread = None if row is None else Thread.model_validate(row)
    return PatientHistory(messages=page.messages, has_more=page.has_more, thread=thread)


async def read_thread_history(
    context: Context, clinician_id: UUID, thread_id: UUID, query: HistoryQuery
) -> ThreadHistory:
    """Return the page only after the read is committed to the audit log."""
    async with context.database.begin_transaction() as session:
        connection = await session.connection()
        snapshot = await load_snapshot(connection, thread_id)
        page = await load_page(
            connection, context.keyring, col(ChatMessage.thread_id) == thread_id, query
        )
        previous_thread_id = await find_previous_thread_id(connection, snapshot)
        record_event(
            session,
            AuditAction.THREAD_READ,
            clinician_id=clinician_id,
            thread_id=thread_id,
            now=context.clock(),
        )
    return ThreadHistory(
        messages=page.messages,
        has_more=page.has_more,
        thread=snapshot.clinician_view,
        previous_thread_id=previous_thread_id,
    )


async def find_previous_thread_id(
    connection: AsyncConnection, snapshot: ThreadSnapshot
) -> UUID | None:
    thread_id: UUID | None = await connection.scalar(
        select(ChatThread.id)
        .where(
            ChatThread.patient_id == snapshot.patient_id,
            ChatThread.last_sequence < snapshot.clinician_view.last_sequence,
        )
        .order_by(col(ChatThread.last_sequence).desc())
        .limit(1)
    )
    return thread_id


async def load_page(
    connection: AsyncConnection, keyring: Keyring, scope: ColumnElement[bool], query: HistoryQuery
) -> MessagePage:
    sequence = col(ChatMessage.sequence)
    statement = SELECT_MESSAGES.where(scope).limit(query.limit + 1)
    if query.after is not None:
        statement = statement.where(sequence > query.after).order_by(sequence)
    elif query.before is not None:
        statement = statement.where(sequence < query.before).order_by(sequence.desc())
    else:
        statement = statement.order_by(sequence.desc())
    rows = (await connection.execute(statement)).mappings().all()
    messages = [build_message(keyring, row) for row in rows[: query.limit]]
    messages.sort(key=lambda message: message.sequence)
    return MessagePage(messages=messages, has_more=len(rows) > query.limit)


async def list_patient_threads(context: Context, patient_id: UUID) -> list[QueueThread]:
    async with context.database.connect_autocommit() as connection:
        result = await connection.execute(
            SELECT_THREADS.where(THREADS.c.patient_id == patient_id).order_by(
                THREADS.c.last_sequence
            )
        )
    return [build_queue_thread(row) for row in result.mappings()]


async def list_patient_messages(context: Context, patient_id: UUID) -> list[Message]:
    async with context.database.connect_autocommit() as connection:
        result = await connection.execute(
            SELECT_MESSAGES.where(col(ChatMessage.patient_id) == patient_id).order_by(
                col(ChatMessage.sequence)
            )
        )
    return [build_message(context.keyring, row) for row in result.mappings()]
