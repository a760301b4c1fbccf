"""The statements behind `message:send`, each built once and run in one round trip.

A statement checks the session, consumes the quota, updates the thread and inserts the message,
atomically. It returns the thread, or no row if a check failed. A repeated `client_message_id`
violates a unique constraint, which also undoes the other changes.

The thread's row lock serializes senders, so messages commit in the order of their sequence.
"""

from typing import Any

from sqlalchemy import (
    CTE,
    Boolean,
    ColumnElement,
    DateTime,
    Integer,
    LargeBinary,
    Select,
    String,
    Uuid,
    and_,
    bindparam,
    case,
    exists,
    false,
    func,
    literal,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlmodel import SQLModel, col, update

from sorrel.accounts.sessions import SELECT_ACTIVE_SESSION
from sorrel.audit.models import AuditAction, AuditEvent
from sorrel.chat.models import ChatMessage, ChatThread, ThreadStatus
from sorrel.chat.projections import select_thread_details
from sorrel.rate_limits.service import CONSUME_QUOTA

NOW = bindparam("now", type_=DateTime(timezone=True))
SENDER_ID = bindparam("message_sender_id", type_=Uuid)
MESSAGE_ID = bindparam("message_id", type_=Uuid)
THREAD_ID = bindparam("message_thread_id", type_=Uuid)
IS_PRO = bindparam("is_pro", type_=Boolean)
LAST_LOADED_SEQUENCE = bindparam("last_loaded_sequence", type_=Integer)

IS_SEND_ALLOWED = and_(SELECT_ACTIVE_SESSION.exists(), exists(CONSUME_QUOTA.cte("quota").select()))
IS_THREAD_ACTIVE = col(ChatThread.closed_at).is_(None)
NEW_MESSAGE_CHANGES = {
    "last_message_id": MESSAGE_ID,
    "last_sequence": col(ChatThread.last_sequence) + 1,
    "version": col(ChatThread.version) + 1,
    "updated_at": NOW,
}


def build_conditional_insert(
    table: type[SQLModel], values: dict[str, ColumnElement[Any]], *conditions: ColumnElement[bool]
) -> Insert:
    """INSERT ... SELECT, which inserts nothing when a condition fails or a source is empty."""
    return insert(table).from_select(
        list(values), select(*values.values()).where(*conditions), include_defaults=False
    )


def build_message_insert(thread: CTE) -> CTE:
    values: dict[str, ColumnElement[Any]] = {
        "id": MESSAGE_ID,
        "thread_id": thread.c.id,
        "patient_id": thread.c.patient_id,
        "sequence": thread.c.last_sequence,
        "sender_id": SENDER_ID,
        "client_message_id": bindparam("message_client_id", type_=String),
        "encrypted_body": bindparam("message_encrypted_body", type_=LargeBinary),
        "sent_at": NOW,
    }
    return build_conditional_insert(ChatMessage, values).cte("message")


def build_patient_statement() -> Select[*tuple[Any, ...]]:
    """Start a thread with the id THREAD_ID, or reopen the patient's active one."""
    previous_sequence = (
        select(func.coalesce(func.max(ChatMessage.sequence), 0))
        .where(col(ChatMessage.patient_id) == SENDER_ID)
        .scalar_subquery()
    )
    new_thread: dict[str, ColumnElement[Any]] = {
        "id": THREAD_ID,
        "patient_id": SENDER_ID,
        "status": literal(ThreadStatus.OPEN.value),
        "is_priority": IS_PRO,
        "is_urgent": false(),
        "waiting_since": NOW,
        "unanswered_count": literal(1),
        "last_message_id": MESSAGE_ID,
        "last_sequence": previous_sequence + 1,
        "version": literal(1),
        "created_at": NOW,
        "updated_at": NOW,
    }
    thread = (
        build_conditional_insert(ChatThread, new_thread, IS_SEND_ALLOWED)
        .on_conflict_do_update(
            index_elements=["patient_id"],
            index_where=IS_THREAD_ACTIVE,
            set_={
                **NEW_MESSAGE_CHANGES,
                "status": ThreadStatus.OPEN,
                "is_priority": or_(col(ChatThread.is_priority), IS_PRO),
                "waiting_since": func.coalesce(ChatThread.waiting_since, NOW),
                "unanswered_count": col(ChatThread.unanswered_count) + 1,
            },
        )
        .returning(ChatThread)
        .cte("thread")
    )
    return select_thread_details(thread).add_cte(build_message_insert(thread))


def build_reply_changes() -> dict[str, ColumnElement[Any]]:
    """Keep the thread open for the patient's unanswered messages after LAST_LOADED_SEQUENCE.

    An UPDATE that waited for the row lock sees the newest thread row, but its subqueries don't see
    the message that the lock's holder inserted. Such a message must still count as unloaded, so
    the count is derived from `last_sequence`, and its time from `updated_at`.
    """
    is_unloaded = and_(
        col(ChatMessage.thread_id) == THREAD_ID, col(ChatMessage.sequence) > LAST_LOADED_SEQUENCE
    )
    is_from_patient = col(ChatMessage.sender_id) == col(ChatMessage.patient_id)
    unloaded_reply_count = (
        select(func.count()).where(is_unloaded, ~is_from_patient).scalar_subquery()
    )
    first_unloaded_at = (
        select(func.min(ChatMessage.sent_at)).where(is_unloaded, is_from_patient).scalar_subquery()
    )
    # GREATEST ignores NULL, so the count is 0 without LAST_LOADED_SEQUENCE.
    unloaded_count = func.greatest(
        col(ChatThread.last_sequence) - LAST_LOADED_SEQUENCE - unloaded_reply_count, 0
    )
    unanswered_count = func.least(ChatThread.unanswered_count, unloaded_count)
    waiting_since = func.greatest(
        ChatThread.waiting_since, func.coalesce(first_unloaded_at, ChatThread.updated_at)
    )
    stays_open = unanswered_count > 0
    return {
        "status": case((stays_open, ThreadStatus.OPEN.value), else_=ThreadStatus.ANSWERED.value),
        "waiting_since": case((stays_open, waiting_since)),
        "unanswered_count": unanswered_count,
    }


def build_clinician_statement() -> Select[*tuple[Any, ...]]:
    """Answer the active thread THREAD_ID, and record the reply in the audit log."""
    thread = (
        update(ChatThread)
        .where(col(ChatThread.id) == THREAD_ID, IS_THREAD_ACTIVE, IS_SEND_ALLOWED)
        .values(
            **NEW_MESSAGE_CHANGES,
            **build_reply_changes(),
            assignee_id=func.coalesce(ChatThread.assignee_id, SENDER_ID),
        )
        .returning(ChatThread)
        .cte("thread")
    )
    audit_event: dict[str, ColumnElement[Any]] = {
        "occurred_at": NOW,
        "action": literal(AuditAction.THREAD_REPLIED.value),
        "clinician_id": SENDER_ID,
        "thread_id": thread.c.id,
    }
    return select_thread_details(thread).add_cte(
        build_message_insert(thread), build_conditional_insert(AuditEvent, audit_event).cte("audit")
    )


SEND_PATIENT_MESSAGE = build_patient_statement()
SEND_CLINICIAN_MESSAGE = build_clinician_statement()
