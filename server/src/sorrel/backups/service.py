"""Conditional replacement, download and deletion of a patient's backup."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from sorrel.accounts.models import Account
from sorrel.backups.files import (
    StorageError,
    open_archive,
    read_and_close,
    remove_file,
    write_archive,
)
from sorrel.backups.models import Backup
from sorrel.backups.schemas import BackupInfo
from sorrel.context import Context
from sorrel.errors import ApiError, ErrorCode
from sorrel.rate_limits.service import Quota, consume_quota, refund_quota

QUOTA_WINDOW = timedelta(hours=1)


@dataclass(frozen=True, slots=True)
class Upload:
    device_id: str
    # None means that the account must have no backup.
    expected_etag: str | None
    chunks: AsyncIterator[bytes]


@dataclass(frozen=True, slots=True)
class Download:
    info: BackupInfo
    chunks: AsyncIterator[bytes]


def build_info(backup: Backup) -> BackupInfo:
    return BackupInfo.model_validate(backup, from_attributes=True)


def check_etag(current: Backup | BackupInfo | None, expected_etag: str | None) -> None:
    if (None if current is None else current.etag) != expected_etag:
        raise ApiError(
            ErrorCode.PRECONDITION_FAILED, "The backup was created, replaced or deleted meanwhile."
        )


async def find_backup_info(context: Context, account_id: UUID) -> BackupInfo | None:
    async with context.database.begin_transaction() as session:
        backup = await session.get(Backup, account_id)
    return None if backup is None else build_info(backup)


async def upload_backup(context: Context, account_id: UUID, upload: Upload) -> BackupInfo:
    """The commit is the replacement: until then, the previous file stays current and intact."""
    directory = context.settings.backup_directory
    # This check only saves the transfer. The one in replace_backup_row decides.
    check_etag(await find_backup_info(context, account_id), upload.expected_etag)
    limit = context.settings.backup_uploads_per_hour
    quota = Quota("backup uploads", str(account_id), limit, QUOTA_WINDOW)
    await consume_quota(context, quota)

    try:
        archive = await write_archive(directory, upload.chunks)
    except StorageError:
        # Otherwise retries while the disk is full would block uploads after it has space again.
        await refund_quota(context, quota)
        raise
    backup = Backup(
        account_id=account_id,
        etag=f'"{uuid4().hex}"',
        path=archive.name,
        size_bytes=archive.size_bytes,
        device_id=upload.device_id,
        created_at=context.clock(),
    )
    try:
        previous_path = await replace_backup_row(context, backup, upload.expected_etag)
    except ApiError:
        # After a database error the commit may have succeeded, so only a refusal removes the file.
        await remove_file(directory / archive.name)
        raise
    await remove_archive(context, previous_path)
    return build_info(backup)


async def replace_backup_row(
    context: Context, backup: Backup, expected_etag: str | None
) -> str | None:
    """Return the path of the replaced archive, if there was one."""
    async with context.database.begin_transaction() as session:
        if not await lock_account(session, backup.account_id):
            raise ApiError(ErrorCode.UNAUTHORIZED, "The account was deleted.")
        current = await session.get(Backup, backup.account_id)
        check_etag(current, expected_etag)
        previous_path = None if current is None else current.path
        await session.merge(backup)
    return previous_path


async def lock_account(session: AsyncSession, account_id: UUID) -> bool:
    """Serialize changes to the account's backup across processes. Return whether it exists.

    The backup's own row cannot serve as the lock, because it is absent before the first upload.
    """
    # FOR NO KEY UPDATE does not block the foreign key checks of messages and sessions.
    statement = select(Account.id).where(Account.id == account_id).with_for_update(key_share=True)
    return (await session.exec(statement)).first() is not None


async def download_backup(context: Context, account_id: UUID) -> Download:
    limit = context.settings.backup_downloads_per_hour
    await consume_quota(context, Quota("backup downloads", str(account_id), limit, QUOTA_WINDOW))
    async with context.database.begin_transaction() as session:
        # The shared lock delays a replacement until the file is open, and an open file stays
        # readable after its removal.
        backup = await session.get(Backup, account_id, with_for_update={"read": True})
        if backup is None:
            raise ApiError(ErrorCode.BACKUP_NOT_FOUND, "The account has no backup.")
        file = await open_archive(context.settings.backup_directory / backup.path)
    return Download(build_info(backup), read_and_close(file))


async def delete_backup(context: Context, account_id: UUID) -> None:
    async with context.database.begin_transaction() as session:
        path = await delete_backup_row(session, account_id)
    await remove_archive(context, path)


async def delete_backup_row(session: AsyncSession, account_id: UUID) -> str | None:
    """Return the path to pass to `remove_archive` after the commit."""
    await lock_account(session, account_id)
    result = await session.exec(
        delete(Backup).where(col(Backup.account_id) == account_id).returning(col(Backup.path))
    )
    path: str | None = result.scalar()
    return path


async def remove_archive(context: Context, path: str | None) -> None:
    if path is not None:
        await remove_file(context.settings.backup_directory / path)
