import errno
import os
from collections.abc import Iterator
from contextlib import contextmanager
from unittest.mock import patch

from sorrel.context import Context
from tests.conftest import StartServer
from tests.support.backups import download_archive, list_suffixes, put_archive, store_archive
from tests.support.clients import Patient, get_error_code


@contextmanager
def simulate_full_disk() -> Iterator[None]:
    with patch("os.fsync", side_effect=OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))):
        yield


async def test_full_disk_keeps_the_previous_backup(patient: Patient, context: Context) -> None:
    etag = await store_archive(patient, b"previous")

    with simulate_full_disk():
        response = await put_archive(patient, b"new", etag)

    assert get_error_code(response) == "storage_unavailable"
    assert (await download_archive(patient), list_suffixes(context)) == (b"previous", [".archive"])


async def test_upload_refused_by_a_full_disk_does_not_count_against_the_limit(
    start_server: StartServer,
) -> None:
    patient = await (await start_server(backup_uploads_per_hour=1)).connect_patient()
    with simulate_full_disk():
        await put_archive(patient, b"refused")

    await store_archive(patient, b"new")

    assert await download_archive(patient) == b"new"
