"""Configuration, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, PositiveFloat, PositiveInt, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
SERVER_DIRECTORY = Path(__file__).resolve().parents[2]

Secret = Annotated[SecretStr, Field(min_length=MIN_SECRET_LENGTH)]


class DatabaseSettings(BaseSettings):
    """The subset that Alembic's own command line needs."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    database_pool_size: PositiveInt = 10
    # The default timeouts let a request fail within the clients' own timeout of 10 seconds.
    database_timeout_seconds: PositiveFloat = 4
    redis_url: str | None = Field(default=None, pattern=r"^(rediss?|unix)://", repr=False)
    redis_timeout_seconds: PositiveFloat = 2

    token_secret: Secret
    email_hash_secret: Secret
    message_secret: Secret

    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_timeout_seconds: PositiveFloat = 8
    mail_from: str

    backup_directory: Path
    # The upper bound keeps a running upload's file younger than the cleanup job's minimum age.
    backup_stall_timeout_seconds: float = Field(default=60, gt=0, le=600)
    backup_cleanup_interval_seconds: PositiveFloat = 900

    allowed_origins: Annotated[list[str], NoDecode] = []
    console_directory: Path = SERVER_DIRECTORY.parent / "console" / "dist"

    patient_session_hours: PositiveInt = 90 * 24
    clinician_session_hours: PositiveInt = 12
    session_check_interval_seconds: PositiveFloat = 30
    job_interval_seconds: PositiveFloat = 60

    code_requests_per_email_per_hour: PositiveInt = 5
    code_requests_per_client_per_hour: PositiveInt = 30
    code_attempts_per_client_per_hour: PositiveInt = 60
    messages_per_minute: PositiveInt = 30
    exports_per_hour: PositiveInt = 10
    backup_uploads_per_hour: PositiveInt = 60
    backup_downloads_per_hour: PositiveInt = 120

    @field_validator("allowed_origins", mode="before")
    @classmethod
    def split_origins(cls, value: object) -> object:
        if isinstance(value, str):
            return [origin.strip() for origin in value.split(",") if origin.strip()]
        return value


def describe_invalid_settings(error: ValidationError) -> str:
    """Name each invalid environment variable on one line, without its value."""
    return "; ".join(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
