from uuid import UUID

from pydantic import AwareDatetime

from sorrel.api_model import ApiModel
from sorrel.audit.models import AuditAction


class AuditEntry(ApiModel):
    occurred_at: AwareDatetime
    action: AuditAction
    clinician_id: UUID
    clinician_name: str
    thread_id: UUID | None
