from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class Backup(SQLModel, table=True):
    """A patient's current archive. Each upload writes a new file, and this row selects it."""

    __tablename__ = "backup"

    account_id: UUID = Field(primary_key=True, foreign_key="account.id", ondelete="CASCADE")
    # Random, so that an ETag never matches again after a replacement or a deletion.
    etag: str
    # Relative to BACKUP_DIRECTORY.
    path: str = Field(unique=True)
    size_bytes: int
    device_id: str
    created_at: datetime
