from pathlib import Path

import pytest

from sorrel.backups.jobs import delete_orphaned_files
from sorrel.context import Context
from tests.conftest import StartServer
from tests.support.backups import (
    download_archive,
    start_upload,
    store_archive,
    wait_for_temporary_files,
)
from tests.support.clients import Patient
from tests.support.fakes import FakeClock
from tests.support.waiting import wait_until


def create_file(context: Context, name: str) -> Path:
    context.settings.backup_directory.mkdir(parents=True, exist_ok=True)
    path = context.settings.backup_directory / name
    path.write_bytes(b"left behind")
    return path


@pytest.mark.parametrize(
    ("name", "minutes", "is_kept"),
    [
        ("orphan.archive", 59, True),
        ("orphan.archive", 61, False),
        ("orphan.partial", 59, True),
        ("orphan.partial", 61, False),
        ("notes.txt", 61, True),
    ],
)
async def test_cleanup_removes_only_backup_files_older_than_an_hour(
    context: Context, clock: FakeClock, name: str, minutes: int, is_kept: bool
) -> None:
    path = create_file(context, name)
    clock.advance(minutes=minutes)

    await delete_orphaned_files(context)

    assert path.exists() is is_kept


async def test_cleanup_keeps_a_current_backup_of_any_age(
    patient: Patient, context: Context, clock: FakeClock
) -> None:
    await store_archive(patient, b"current")
    clock.advance(days=3650)

    await delete_orphaned_files(context)

    clock.reset()
    assert await download_archive(patient) == b"current"


async def test_cleanup_keeps_a_running_upload(patient: Patient, context: Context) -> None:
    async with start_upload(patient.http, b"new", None) as upload:
        await wait_for_temporary_files(context, 1)

        await delete_orphaned_files(context)

        assert await upload.finish() == 200


async def test_running_server_schedules_the_cleanup(
    start_server: StartServer, context: Context, clock: FakeClock
) -> None:
    path = create_file(context, "orphan.archive")
    await start_server(backup_cleanup_interval_seconds=0.2)

    clock.advance(hours=2)

    await wait_until(lambda: not path.exists())
    assert list(path.parent.iterdir()) == []
