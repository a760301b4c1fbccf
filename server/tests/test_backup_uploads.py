"""Uploads that are malformed, oversized, interrupted or concurrent."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack

import psutil
import pytest

from sorrel.context import Context
from tests.conftest import StartServer
from tests.support.backups import (
    BODY_END,
    MEBIBYTE,
    PART_START,
    UPLOAD_URL,
    build_upload_headers,
    download_archive,
    generate_body,
    list_suffixes,
    put_body,
    start_upload,
    store_archive,
    wait_for_temporary_files,
)
from tests.support.clients import Patient, get_error_code
from tests.support.driver import Driver
from tests.support.fakes import FakeMailSender
from tests.support.servers import ServerProcess, run_server_process
from tests.support.storage import wait_for_blocked_statements
from tests.support.waiting import POLL_INTERVAL_SECONDS


@pytest.fixture
async def etag(patient: Patient) -> str:
    """The ETag of the stored backup b"previous"."""
    return await store_archive(patient, b"previous")


@pytest.fixture(scope="module")
async def server_process(database_url: str) -> AsyncIterator[ServerProcess]:
    """A server in a process of its own, on the same database and backup directory."""
    environment = {"DATABASE_URL": database_url, "REDIS_URL": ""}
    async with run_server_process(environment, "--no-sample-threads") as process:
        yield process


@pytest.fixture
def process_driver(
    server_process: ServerProcess,
    context: Context,
    mail_sender: FakeMailSender,
    exit_stack: AsyncExitStack,
) -> Driver:
    return Driver(server_process.url, context, mail_sender, exit_stack)


async def assert_previous_backup_is_intact(patient: Patient, context: Context) -> None:
    assert (await download_archive(patient), list_suffixes(context)) == (b"previous", [".archive"])


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"", id="no body"),
        pytest.param(b"not multipart", id="invalid syntax"),
        pytest.param(PART_START + b"truncated", id="no closing boundary"),
        pytest.param(PART_START + BODY_END, id="empty archive"),
        pytest.param(PART_START.replace(b"archive", b"file") + b"a" + BODY_END, id="wrong name"),
        pytest.param(PART_START + b"a\r\n" + PART_START + b"b" + BODY_END, id="two parts"),
    ],
)
async def test_malformed_body_is_refused(
    patient: Patient, context: Context, etag: str, body: bytes
) -> None:
    assert get_error_code(await put_body(patient, body, etag)) == "invalid_request"
    await assert_previous_backup_is_intact(patient, context)


@pytest.mark.parametrize(
    "content_type",
    ["application/json", "multipart/form-data", f"multipart/form-data; boundary={'a' * 5000}"],
    ids=["not multipart", "no boundary", "long boundary"],
)
async def test_invalid_content_type_is_refused(patient: Patient, content_type: str) -> None:
    headers = build_upload_headers(None) | {"Content-Type": content_type}

    assert get_error_code(await patient.http.put(UPLOAD_URL, headers=headers)) == "invalid_request"


@pytest.mark.parametrize("query", ["", "deviceId=", "deviceId=a%00", f"deviceId={'a' * 65}"])
async def test_invalid_device_id_is_refused(patient: Patient, query: str) -> None:
    response = await patient.http.put(
        f"/backup?{query}", content=PART_START + b"a" + BODY_END, headers=build_upload_headers(None)
    )

    assert get_error_code(response) == "invalid_request"


async def test_visitor_is_refused_before_the_body_ends(driver: Driver) -> None:
    async with start_upload(driver.http, b"new", None) as upload:
        assert await upload.read_status() == 401


async def test_outdated_etag_is_refused_before_the_body_ends(patient: Patient) -> None:
    async with start_upload(patient.http, b"new", '"outdated"') as upload:
        assert await upload.read_status() == 412


async def test_declared_excess_size_is_refused_before_the_body_ends(patient: Patient) -> None:
    async with start_upload(patient.http, b"new", None, declared_bytes=65 * MEBIBYTE) as upload:
        assert await upload.read_status() == 413


async def test_archive_of_64_mib_is_stored(patient: Patient) -> None:
    response = await put_body(patient, generate_body(64 * MEBIBYTE))

    assert response.json()["sizeBytes"] == 67_108_864


async def test_undeclared_excess_size_is_refused(
    patient: Patient, context: Context, etag: str
) -> None:
    response = await put_body(patient, generate_body(64 * MEBIBYTE + 1), etag)

    assert get_error_code(response) == "payload_too_large"
    await assert_previous_backup_is_intact(patient, context)


async def test_disconnection_keeps_the_previous_backup(
    patient: Patient, context: Context, etag: str
) -> None:
    async with start_upload(patient.http, b"new", etag):
        await wait_for_temporary_files(context, 1)
    await wait_for_temporary_files(context, 0)

    await assert_previous_backup_is_intact(patient, context)


async def test_stalled_upload_times_out(
    start_server: StartServer, context: Context, etag: str
) -> None:
    patient = await (await start_server(backup_stall_timeout_seconds=0.2)).connect_patient()

    async with start_upload(patient.http, b"new", etag) as upload:
        assert await upload.read_status() == 408
    await assert_previous_backup_is_intact(patient, context)


@pytest.mark.parametrize(("path", "expected_status"), [("/backup", 412), ("/account", 401)])
async def test_upload_that_started_before_a_deletion_stores_nothing(
    patient: Patient, context: Context, etag: str, path: str, expected_status: int
) -> None:
    async with start_upload(patient.http, b"new", etag) as upload:
        await wait_for_temporary_files(context, 1)
        await patient.http.delete(path)

        assert (await upload.finish(), list_suffixes(context)) == (expected_status, [])


async def test_download_survives_a_replacement(patient: Patient) -> None:
    archive = bytes(32 * MEBIBYTE)
    etag = await store_archive(patient, archive)

    async with patient.http.stream("GET", "/backup") as response:
        await store_archive(patient, b"new", etag)

        assert len(await response.aread()) == len(archive)


@pytest.mark.parametrize("has_backup", [False, True])
async def test_one_of_two_simultaneous_uploads_to_two_processes_is_stored(
    patient: Patient,
    context: Context,
    process_driver: Driver,
    has_backup: bool,
) -> None:
    second_http = process_driver.create_http_client(patient.token)
    etag = await store_archive(patient, b"previous") if has_backup else None

    async with (
        start_upload(patient.http, b"first", etag) as first_upload,
        start_upload(second_http, b"second", etag) as second_upload,
        await context.database.connect_unpooled() as connection,
    ):
        await wait_for_temporary_files(context, 2)
        async with connection.transaction():
            await connection.execute("LOCK TABLE backup")
            completion = asyncio.gather(first_upload.finish(), second_upload.finish())
            await wait_for_blocked_statements(context, 2)
        archives_by_status = dict(zip(await completion, [b"first", b"second"], strict=True))

    assert sorted(archives_by_status) == [200, 412]
    assert await download_archive(patient) == archives_by_status[200]
    assert list_suffixes(context) == [".archive"]


async def test_upload_of_60_mib_adds_under_10_mib_of_memory(
    patient: Patient, process_driver: Driver, server_process: ServerProcess
) -> None:
    process = psutil.Process(server_process.pid)
    device = await process_driver.connect_client(Patient, patient.token, patient.account)
    etag = await store_archive(device, b"loads the upload's code and threads")
    baseline_bytes = peak_bytes = process.memory_info().rss

    upload_task = asyncio.create_task(put_body(device, generate_body(60 * MEBIBYTE), etag))
    while not upload_task.done():
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
        peak_bytes = max(peak_bytes, process.memory_info().rss)

    assert upload_task.result().json()["sizeBytes"] == 60 * MEBIBYTE
    assert peak_bytes - baseline_bytes < 10 * MEBIBYTE
