"""Backup requests, including uploads whose body a test sends in steps."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass

import httpx

from sorrel.context import Context
from tests.support.clients import SignedInClient
from tests.support.waiting import WAIT_TIMEOUT_SECONDS, wait_until

MEBIBYTE = 1024 * 1024
UPLOAD_URL = "/backup?deviceId=phone-a"
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=BOUNDARY"}
PART_START = b'--BOUNDARY\r\nContent-Disposition: form-data; name="archive"\r\n\r\n'
BODY_END = b"\r\n--BOUNDARY--\r\n"


def build_upload_headers(etag: str | None) -> dict[str, str]:
    return MULTIPART_HEADERS | ({"If-None-Match": "*"} if etag is None else {"If-Match": etag})


async def put_body(
    client: SignedInClient, body: bytes | AsyncIterator[bytes], etag: str | None = None
) -> httpx.Response:
    return await client.http.put(UPLOAD_URL, content=body, headers=build_upload_headers(etag))


async def put_archive(
    client: SignedInClient, archive: bytes, etag: str | None = None
) -> httpx.Response:
    return await put_body(client, PART_START + archive + BODY_END, etag)


async def store_archive(client: SignedInClient, archive: bytes, etag: str | None = None) -> str:
    """Return the new ETag."""
    return (await put_archive(client, archive, etag)).raise_for_status().headers["ETag"]


async def download_archive(client: SignedInClient) -> bytes:
    return (await client.http.get("/backup")).raise_for_status().content


async def generate_body(size_bytes: int) -> AsyncIterator[bytes]:
    """httpx sends an iterator in chunked encoding, without Content-Length."""
    yield PART_START
    for offset in range(0, size_bytes, MEBIBYTE):
        yield bytes(min(MEBIBYTE, size_bytes - offset))
    yield BODY_END


def list_suffixes(context: Context) -> list[str]:
    return sorted(path.suffix for path in context.settings.backup_directory.glob("*"))


async def wait_for_temporary_files(context: Context, file_count: int) -> None:
    await wait_until(lambda: list_suffixes(context).count(".partial") == file_count)


@dataclass
class PendingUpload:
    reader: asyncio.StreamReader
    writer: asyncio.StreamWriter

    async def read_status(self) -> int:
        status_line = await asyncio.wait_for(self.reader.readline(), WAIT_TIMEOUT_SECONDS)
        return int(status_line.split()[1])

    async def finish(self) -> int:
        self.writer.write(BODY_END)
        return await self.read_status()


@asynccontextmanager
async def start_upload(
    http: httpx.AsyncClient, archive: bytes, etag: str | None, declared_bytes: int | None = None
) -> AsyncIterator[PendingUpload]:
    """Send all but the closing boundary. Leaving the block closes the connection."""
    content_length = declared_bytes or len(PART_START + archive + BODY_END)
    headers = build_upload_headers(etag) | {"Content-Length": str(content_length)}
    request = http.build_request("PUT", UPLOAD_URL, headers=headers)
    lines = [f"PUT {UPLOAD_URL} HTTP/1.1", *(f"{n}: {v}" for n, v in request.headers.items())]
    reader, writer = await asyncio.open_connection(request.url.host, request.url.port)
    try:
        writer.write("\r\n".join([*lines, "", ""]).encode() + PART_START + archive)
        yield PendingUpload(reader, writer)
    finally:
        writer.close()
        with suppress(ConnectionError):
            await writer.wait_closed()
