from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorrel.accounts.models import Account
from sorrel.audit.models import AuditAction, AuditEvent
from sorrel.audit.schemas import AuditEntry
from sorrel.context import Context


def record_event(
    session: AsyncSession,
    action: AuditAction,
    *,
    clinician_id: UUID,
    now: datetime,
    thread_id: UUID | None = None,
) -> None:
    """Add the event to `session`, so that it commits together with the action."""
    session.add(
        AuditEvent(occurred_at=now, action=action, clinician_id=clinician_id, thread_id=thread_id)
    )


async def list_entries_since(context: Context, start: datetime) -> list[AuditEntry]:
    return await list_entries(context, col(AuditEvent.occurred_at) >= start)


async def list_thread_entries(context: Context, thread_ids: list[UUID]) -> list[AuditEntry]:
    return await list_entries(context, col(AuditEvent.thread_id).in_(thread_ids))


async def list_entries(context: Context, condition: ColumnElement[bool]) -> list[AuditEntry]:
    async with context.database.connect_autocommit() as connection:
        result = await connection.execute(
            select(AuditEvent, Account.display_name)
            .join(Account)
            .where(condition)
            .order_by(col(AuditEvent.id))
        )
    return [
        AuditEntry.model_validate({**row, "clinician_name": row["display_name"]})
        for row in result.mappings()
    ]
