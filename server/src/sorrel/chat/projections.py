"""Selection of threads and messages together with the names that the API shows."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import FromClause, RowMapping, Select, select
from sqlalchemy.orm import aliased
from sqlmodel import col

from sorrel.accounts.models import Account
from sorrel.chat.models import ChatMessage, ChatThread
from sorrel.chat.schemas import Message, QueueThread, Thread
from sorrel.keyring import Keyring

THREADS = select(ChatThread).subquery("thread")

SELECT_MESSAGES: Select[*tuple[Any, ...]] = select(
    ChatMessage,
    col(Account.role).label("sender_role"),
    col(Account.display_name).label("sender_name"),
).join(Account, col(Account.id) == ChatMessage.sender_id)


@dataclass(frozen=True, slots=True)
class ThreadSnapshot:
    """One state of a thread, in the form that each audience may see."""

    patient_id: UUID
    patient_view: Thread
    clinician_view: QueueThread


def select_thread_details(threads: FromClause) -> Select[*tuple[Any, ...]]:
    """Select from `threads`, which is THREADS or a CTE that returns chat_thread rows."""
    patient = aliased(Account, name="patient")
    assignee = aliased(Account, name="assignee")
    return (
        select(
            threads,
            col(patient.display_name).label("patient_name"),
            col(assignee.display_name).label("assignee_name"),
        )
        .select_from(threads)
        .join(patient, col(patient.id) == threads.c.patient_id)
        .outerjoin(assignee, col(assignee.id) == threads.c.assignee_id)
    )


SELECT_THREADS = select_thread_details(THREADS)


def build_queue_thread(row: RowMapping) -> QueueThread:
    # Pydantic looks up each field's alias first, and a miss in a RowMapping raises an exception.
    return QueueThread.model_validate(dict(row))


def build_snapshot(row: Mapping[Any, Any]) -> ThreadSnapshot:
    values = dict(row)
    return ThreadSnapshot(
        patient_id=values["patient_id"],
        patient_view=Thread.model_validate(values),
        clinician_view=QueueThread.model_validate(values),
    )


def build_message(keyring: Keyring, row: RowMapping) -> Message:
    body = keyring.decrypt_body(row["id"], row["encrypted_body"])
    return Message.model_validate({**row, "body": body})
