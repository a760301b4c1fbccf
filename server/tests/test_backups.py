"""Storing, reading and deleting a backup."""

import random

import pytest

from sorrel.context import Context
from tests.conftest import StartServer
from tests.support.backups import (
    MEBIBYTE,
    MULTIPART_HEADERS,
    UPLOAD_URL,
    download_archive,
    list_suffixes,
    put_archive,
    store_archive,
)
from tests.support.clients import Patient, get_error_code
from tests.support.driver import Driver
from tests.support.fakes import FakeClock


async def test_download_returns_the_uploaded_bytes_and_their_etag(patient: Patient) -> None:
    archive = random.Random(1).randbytes(MEBIBYTE) + b"\r\n--BOUND\r\n"  # noqa: S311
    etag = await store_archive(patient, archive)

    response = await patient.http.get("/backup")

    assert (response.content, response.headers["ETag"]) == (archive, etag)


async def test_status_reports_the_metadata(patient: Patient, clock: FakeClock) -> None:
    etag = await store_archive(patient, b"first")

    assert (await patient.get_json("/backup/status"))["backup"] == {
        "etag": etag,
        "sizeBytes": 5,
        "deviceId": "phone-a",
        "createdAt": clock().isoformat().replace("+00:00", "Z"),
    }


async def test_status_is_null_without_a_backup(patient: Patient) -> None:
    assert await patient.get_json("/backup/status") == {"backup": None}


async def test_download_without_a_backup_is_not_found(patient: Patient) -> None:
    assert get_error_code(await patient.http.get("/backup")) == "backup_not_found"


async def test_replacement_leaves_only_the_new_file(patient: Patient, context: Context) -> None:
    await store_archive(patient, b"second", await store_archive(patient, b"first"))

    assert (await download_archive(patient), list_suffixes(context)) == (b"second", [".archive"])


async def test_archive_file_is_readable_only_by_its_owner(
    patient: Patient, context: Context
) -> None:
    await store_archive(patient, b"first")

    (path,) = context.settings.backup_directory.iterdir()
    assert path.stat().st_mode & 0o777 == 0o600


async def test_outdated_etag_is_refused(patient: Patient) -> None:
    outdated_etag = await store_archive(patient, b"first")
    await store_archive(patient, b"second", outdated_etag)

    response = await put_archive(patient, b"third", outdated_etag)

    assert (response.status_code, await download_archive(patient)) == (412, b"second")


async def test_first_upload_is_refused_when_a_backup_exists(patient: Patient) -> None:
    await store_archive(patient, b"first")

    assert get_error_code(await put_archive(patient, b"second")) == "precondition_failed"


@pytest.mark.parametrize(
    "headers",
    [{}, {"If-Match": "*"}, {"If-None-Match": '"a"'}, {"If-Match": '"a"', "If-None-Match": "*"}],
)
async def test_upload_needs_exactly_one_precondition(
    patient: Patient, headers: dict[str, str]
) -> None:
    response = await patient.http.put(UPLOAD_URL, headers=MULTIPART_HEADERS | headers)

    assert get_error_code(response) == "precondition_required"


async def test_deletion_removes_the_file(patient: Patient, context: Context) -> None:
    await store_archive(patient, b"first")

    await patient.http.delete("/backup")

    assert ((await patient.http.get("/backup")).status_code, list_suffixes(context)) == (404, [])


async def test_deletion_succeeds_without_a_backup(patient: Patient) -> None:
    assert (await patient.http.delete("/backup")).status_code == 204


async def test_etag_of_a_deleted_backup_is_refused(patient: Patient) -> None:
    etag = await store_archive(patient, b"first")
    await patient.http.delete("/backup")

    assert (await put_archive(patient, b"first", etag)).status_code == 412


async def test_same_bytes_get_a_new_etag_after_a_deletion(patient: Patient) -> None:
    etag = await store_archive(patient, b"first")
    await patient.http.delete("/backup")

    assert await store_archive(patient, b"first") != etag


async def test_account_deletion_removes_the_file(patient: Patient, context: Context) -> None:
    await store_archive(patient, b"first")

    await patient.http.delete("/account")

    assert list_suffixes(context) == []


async def test_export_lists_the_metadata(patient: Patient) -> None:
    info = (await put_archive(patient, b"first")).json()

    assert (await patient.get_json("/account/export"))["backup"] == info


async def test_another_patient_cannot_download_it(driver: Driver, patient: Patient) -> None:
    await store_archive(patient, b"first")
    other_patient = await driver.connect_patient("other@example.com")

    assert (await other_patient.http.get("/backup")).status_code == 404


async def test_another_patient_cannot_replace_it(driver: Driver, patient: Patient) -> None:
    etag = await store_archive(patient, b"first")
    other_patient = await driver.connect_patient("other@example.com")

    assert (await put_archive(other_patient, b"other", etag)).status_code == 412


async def test_another_patient_cannot_delete_it(driver: Driver, patient: Patient) -> None:
    await store_archive(patient, b"first")
    other_patient = await driver.connect_patient("other@example.com")

    await other_patient.http.delete("/backup")

    assert await download_archive(patient) == b"first"


async def test_uploads_are_rate_limited(start_server: StartServer) -> None:
    patient = await (await start_server(backup_uploads_per_hour=1)).connect_patient()
    etag = await store_archive(patient, b"first")

    assert get_error_code(await put_archive(patient, b"second", etag)) == "rate_limited"


async def test_downloads_are_rate_limited(start_server: StartServer) -> None:
    patient = await (await start_server(backup_downloads_per_hour=1)).connect_patient()
    await store_archive(patient, b"first")
    await download_archive(patient)

    assert get_error_code(await patient.http.get("/backup")) == "rate_limited"


async def test_allowed_origin_can_read_the_etag(patient: Patient) -> None:
    await store_archive(patient, b"first")

    response = await patient.http.get("/backup", headers={"Origin": "http://localhost:8081"})

    assert response.headers["Access-Control-Expose-Headers"] == "ETag"
