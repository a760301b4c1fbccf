from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from sorrel.column_types import create_enum_column


class Role(StrEnum):
    USER = "user"
    CLINICIAN = "clinician"


class Account(SQLModel, table=True):
    """A patient (`Role.USER`), whose `display_name` is a pseudonym, or a clinician."""

    __tablename__ = "account"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email_hash: bytes = Field(unique=True)
    role: Role = Field(sa_column=create_enum_column(Role))
    display_name: str
    registration_number: str | None = None
    created_at: datetime
    disabled_at: datetime | None = None


class AuthSession(SQLModel, table=True):
    """One issued token. Deleting the row revokes the token."""

    __tablename__ = "auth_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    created_at: datetime
    expires_at: datetime = Field(index=True)


class SignInChallenge(SQLModel, table=True):
    """The current code and recent failures of an address, with or without an account."""

    __tablename__ = "sign_in_challenge"

    email_hash: bytes = Field(primary_key=True)
    code_hash: bytes | None = None
    code_expires_at: datetime | None = None
    failure_count: int = 0
    failures_expire_at: datetime | None = None
