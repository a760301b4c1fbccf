"""Development settings. These secrets are public: never use them for real data."""

from pathlib import Path
from typing import Any
from urllib.parse import quote

from dev.databases import get_database_name
from sorrel.settings import SERVER_DIRECTORY, Settings

PREVIEW_PORT = 8081
CONSOLE_PORT = 5173
INBOX_PORT = 1080
SMTP_PORT = 1025
BACKUP_ROOT_DIRECTORY = SERVER_DIRECTORY / ".backups"

DEVELOPMENT_VALUES: dict[str, Any] = {
    "token_secret": "development-only-token-secret-000000",
    "email_hash_secret": "development-only-email-secret-000000",
    "message_secret": "development-only-message-secret-0000",
    "smtp_host": "127.0.0.1",
    "smtp_port": SMTP_PORT,
    "smtp_security": "none",
    "smtp_username": None,
    "smtp_password": None,
    "mail_from": "Sorrel <no-reply@sorrel.example>",
    "allowed_origins": [
        f"http://{host}:{port}"
        for host in ("localhost", "127.0.0.1")
        for port in (PREVIEW_PORT, CONSOLE_PORT)
    ],
}


def get_backup_directory(database_url: str) -> Path:
    """One per database, because the cleanup job removes the files that its database lacks."""
    return BACKUP_ROOT_DIRECTORY / f"database-{quote(get_database_name(database_url), safe='')}"


def create_development_settings(database_url: str, **overrides: object) -> Settings:
    """Settings that are neither development values nor `overrides` come from the environment."""
    database_values = {"backup_directory": get_backup_directory(database_url)}
    values: dict[str, Any] = DEVELOPMENT_VALUES | database_values | overrides
    return Settings(database_url=database_url, **values)
