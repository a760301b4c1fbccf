"""Removal of the files that a crash or a failed commit left behind."""

import asyncio
import os
from contextlib import suppress
from datetime import datetime, timedelta
from pathlib import Path

from sqlalchemy import ARRAY, String, any_, bindparam
from sqlmodel import col, select

from sorrel.backups.files import ARCHIVE_SUFFIX, TEMPORARY_SUFFIX, remove_file
from sorrel.backups.models import Backup
from sorrel.context import Context

# The file of a running upload has no row yet, but was modified more recently than this.
MIN_ORPHAN_AGE = timedelta(hours=1)
QUERY_BATCH_SIZE = 1000

SELECT_CURRENT_PATHS = select(Backup.path).where(
    col(Backup.path) == any_(bindparam("paths", type_=ARRAY(String)))
)


def list_file_names(directory: Path, modified_before: datetime) -> list[str]:
    if not directory.is_dir():
        return []
    names = []
    with os.scandir(directory) as entries:
        for entry in entries:
            # Another process may remove the file between the scan and the stat call.
            with suppress(FileNotFoundError):
                is_backup_file = entry.name.endswith((ARCHIVE_SUFFIX, TEMPORARY_SUFFIX))
                if is_backup_file and entry.stat().st_mtime <= modified_before.timestamp():
                    names.append(entry.name)
    return names


async def delete_orphaned_files(context: Context) -> None:
    directory = context.settings.backup_directory
    names = await asyncio.to_thread(list_file_names, directory, context.clock() - MIN_ORPHAN_AGE)
    for start_index in range(0, len(names), QUERY_BATCH_SIZE):
        batch = names[start_index : start_index + QUERY_BATCH_SIZE]
        async with context.database.connect_autocommit() as connection:
            current_names = set(await connection.scalars(SELECT_CURRENT_PATHS, {"paths": batch}))
        for name in set(batch) - current_names:
            await remove_file(directory / name)
