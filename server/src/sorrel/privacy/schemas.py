from pydantic import AwareDatetime, Field

from sorrel.accounts.schemas import AccountProfile
from sorrel.api_model import ApiModel
from sorrel.audit.schemas import AuditEntry
from sorrel.backups.schemas import BackupInfo
from sorrel.chat.schemas import Message, QueueThread


class ExportedAccount(AccountProfile):
    created_at: AwareDatetime


class ExportedSession(ApiModel):
    created_at: AwareDatetime
    expires_at: AwareDatetime


class AccountExport(ApiModel):
    """The email address is absent because the server holds only a keyed hash of it."""

    exported_at: AwareDatetime
    account: ExportedAccount
    sessions: list[ExportedSession]
    threads: list[QueueThread]
    messages: list[Message]
    access_log: list[AuditEntry]
    backup: BackupInfo | None = Field(default=None, description="GET /backup returns its bytes.")
