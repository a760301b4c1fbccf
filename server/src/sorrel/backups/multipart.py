"""Extraction of the archive from a multipart request body, one chunk at a time."""

import asyncio
from collections.abc import AsyncIterator

from python_multipart import MultipartParser
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import parse_options_header
from starlette.requests import ClientDisconnect, Request

from sorrel.errors import ApiError, ErrorCode

ARCHIVE_FIELD_NAME = "archive"
MAX_ARCHIVE_BYTES = 64 * 1024 * 1024
# The allowance for boundaries and part headers.
MAX_FRAMING_BYTES = 16 * 1024
MAX_BODY_BYTES = MAX_ARCHIVE_BYTES + MAX_FRAMING_BYTES


def build_invalid_body_error(reason: str) -> ApiError:
    return ApiError(ErrorCode.INVALID_REQUEST, f"body: {reason}")


def build_size_error() -> ApiError:
    return ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"The archive exceeds {MAX_ARCHIVE_BYTES} bytes.")


class ArchiveParser:
    """Accepts a body that has exactly one part, named `archive`."""

    def __init__(self, content_type: str | None) -> None:
        media_type, options = parse_options_header(content_type)
        if media_type != b"multipart/form-data" or not options.get(b"boundary"):
            raise build_invalid_body_error("expected multipart/form-data with a boundary")
        self._body_byte_count = 0
        self._archive_byte_count = 0
        self._part_count = 0
        self._has_ended = False
        self._header_name = b""
        self._header_value = b""
        self._field_name = b""
        self._archive_chunks: list[bytes] = []
        try:
            self._parser = MultipartParser(
                options[b"boundary"],
                {
                    "on_header_field": self._append_header_name,
                    "on_header_value": self._append_header_value,
                    "on_header_end": self._end_header,
                    "on_headers_finished": self._check_part,
                    "on_part_data": self._append_archive_data,
                    "on_end": self._end_body,
                },
            )
        except FormParserError:
            raise build_invalid_body_error("the multipart boundary is invalid") from None

    def parse_chunk(self, body_chunk: bytes) -> bytes:
        """Return the archive's bytes in `body_chunk`."""
        self._body_byte_count += len(body_chunk)
        try:
            self._parser.write(body_chunk)
        except FormParserError:
            raise build_invalid_body_error("the multipart syntax is invalid") from None
        if self._archive_byte_count > MAX_ARCHIVE_BYTES or self._body_byte_count > MAX_BODY_BYTES:
            raise build_size_error()
        archive_chunk = b"".join(self._archive_chunks)
        self._archive_chunks.clear()
        return archive_chunk

    def check_complete(self) -> None:
        # MultipartParser.finalize() accepts a truncated body.
        if not self._has_ended:
            raise build_invalid_body_error("the closing multipart boundary is missing")
        if self._archive_byte_count == 0:
            raise build_invalid_body_error(f"the part {ARCHIVE_FIELD_NAME} is missing or empty")

    def _append_header_name(self, data: bytes, start: int, end: int) -> None:
        self._header_name += data[start:end]

    def _append_header_value(self, data: bytes, start: int, end: int) -> None:
        self._header_value += data[start:end]

    def _end_header(self) -> None:
        if self._header_name.lower() == b"content-disposition":
            self._field_name = parse_options_header(self._header_value)[1].get(b"name", b"")
        self._header_name = self._header_value = b""

    def _check_part(self) -> None:
        self._part_count += 1
        if self._part_count > 1 or self._field_name != ARCHIVE_FIELD_NAME.encode():
            raise build_invalid_body_error(f"expected exactly one part, named {ARCHIVE_FIELD_NAME}")

    def _append_archive_data(self, data: bytes, start: int, end: int) -> None:
        self._archive_byte_count += end - start
        self._archive_chunks.append(data[start:end])

    def _end_body(self) -> None:
        self._has_ended = True


def stream_archive(request: Request, stall_timeout_seconds: float) -> AsyncIterator[bytes]:
    """Check the request's headers now. The body is read only when the result is iterated."""
    if int(request.headers.get("Content-Length", 0)) > MAX_BODY_BYTES:
        raise build_size_error()
    parser = ArchiveParser(request.headers.get("Content-Type"))
    return parse_body(request.stream(), parser, stall_timeout_seconds)


async def parse_body(
    body: AsyncIterator[bytes], parser: ArchiveParser, stall_timeout_seconds: float
) -> AsyncIterator[bytes]:
    while True:
        try:
            async with asyncio.timeout(stall_timeout_seconds):
                body_chunk = await anext(body, None)
        except TimeoutError:
            message = f"No body data arrived within {stall_timeout_seconds:g} seconds."
            raise ApiError(ErrorCode.REQUEST_TIMEOUT, message) from None
        except ClientDisconnect:
            raise build_invalid_body_error("the client disconnected") from None
        if body_chunk is None:
            break
        yield parser.parse_chunk(body_chunk)
    parser.check_complete()
