from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Column, Computed, Index, SmallInteger, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from sorrel.column_types import create_enum_column

QUEUE_RANK_EXPRESSION = (
    "CASE WHEN is_urgent THEN 0 ELSE 2 END + CASE WHEN is_priority THEN 0 ELSE 1 END"
)


class ThreadStatus(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class ChatThread(SQLModel, table=True):
    __tablename__ = "chat_thread"
    __table_args__ = (
        Index(
            "ix_chat_thread_active_patient",
            "patient_id",
            unique=True,
            postgresql_where=text("closed_at IS NULL"),
        ),
        Index("ix_chat_thread_queue_order", "status", "queue_rank", "waiting_since", "id"),
        Index("ix_chat_thread_update_order", "status", "updated_at", "id"),
    )

    id: UUID = Field(primary_key=True)
    patient_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    assignee_id: UUID | None = Field(default=None, foreign_key="account.id", index=True)
    status: ThreadStatus = Field(sa_column=create_enum_column(ThreadStatus))
    is_priority: bool = False
    is_urgent: bool = False
    # Both flags as one ascending number, so that a queue page is a single index range.
    queue_rank: int | None = Field(
        default=None,
        sa_column=Column(SmallInteger, Computed(QUEUE_RANK_EXPRESSION, persisted=True)),
    )
    waiting_since: datetime | None = None
    unanswered_count: int
    last_message_id: UUID
    last_sequence: int
    version: int
    created_at: datetime
    updated_at: datetime
    closed_at: datetime | None = None


class ChatMessage(SQLModel, table=True):
    __tablename__ = "chat_message"
    __table_args__ = (
        UniqueConstraint("sender_id", "client_message_id"),
        UniqueConstraint("patient_id", "sequence"),
        Index("ix_chat_message_thread_order", "thread_id", "sequence"),
    )

    id: UUID = Field(primary_key=True)
    thread_id: UUID = Field(foreign_key="chat_thread.id", ondelete="CASCADE")
    # Copied from the thread, so that history across a patient's threads is a single index range.
    patient_id: UUID
    sequence: int
    sender_id: UUID = Field(foreign_key="account.id")
    client_message_id: str
    encrypted_body: bytes
    sent_at: datetime
