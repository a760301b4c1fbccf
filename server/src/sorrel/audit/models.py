from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel

from sorrel.column_types import create_enum_column


class AuditAction(StrEnum):
    THREAD_READ = "thread_read"
    THREAD_REPLIED = "thread_replied"
    THREAD_CLOSED = "thread_closed"
    THREAD_ASSIGNED = "thread_assigned"
    THREAD_UNASSIGNED = "thread_unassigned"
    URGENT_SET = "urgent_set"
    URGENT_CLEARED = "urgent_cleared"
    CLINICIAN_ADDED = "clinician_added"
    CLINICIAN_DISABLED = "clinician_disabled"
    CLINICIAN_ENABLED = "clinician_enabled"


class AuditEvent(SQLModel, table=True):
    __tablename__ = "audit_event"

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    occurred_at: datetime = Field(index=True)
    action: AuditAction = Field(sa_column=create_enum_column(AuditAction))
    clinician_id: UUID = Field(foreign_key="account.id", index=True)
    # Not a foreign key: the event outlives a deleted patient's thread, and then identifies nobody.
    thread_id: UUID | None = Field(default=None, index=True)
