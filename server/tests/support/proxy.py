"""A TCP proxy that makes a service unreachable without stopping it."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from typing import Literal, get_args

from tests.support.servers import HOST

CHUNK_BYTES = 64 * 1024

Fault = Literal["refuse", "drop"]
FAULTS = get_args(Fault)
OpenUpstream = Callable[[], Awaitable[tuple[asyncio.StreamReader, asyncio.StreamWriter]]]


@dataclass(eq=False)
class ProxiedConnection:
    client: asyncio.StreamWriter
    upstream: asyncio.StreamWriter
    is_dropping: bool

    async def forward(self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        with suppress(ConnectionError):
            while chunk := await reader.read(CHUNK_BYTES):
                if not self.is_dropping:
                    writer.write(chunk)
        if not self.is_dropping:
            writer.close()

    def abort(self) -> None:
        self.client.transport.abort()
        self.upstream.transport.abort()


class FaultProxy:
    def __init__(self, open_upstream: OpenUpstream) -> None:
        self.port = 0
        self._open_upstream = open_upstream
        self._fault: Fault | None = None
        self._connections: list[ProxiedConnection] = []

    def start_fault(self, fault: Fault) -> None:
        """Reset every connection ("refuse"), or keep it open and discard its data ("drop")."""
        self._fault = fault
        for connection in self._connections:
            self._apply_fault(connection)

    def end_fault(self) -> None:
        """Forward new connections. Those that dropped data stay open and silent."""
        self._fault = None

    def _apply_fault(self, connection: ProxiedConnection) -> None:
        if self._fault == "refuse":
            connection.abort()
        elif self._fault == "drop":
            connection.is_dropping = True

    async def serve_client(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        upstream_reader, upstream_writer = await self._open_upstream()
        connection = ProxiedConnection(writer, upstream_writer, is_dropping=False)
        self._connections.append(connection)
        self._apply_fault(connection)
        await asyncio.gather(
            connection.forward(reader, upstream_writer), connection.forward(upstream_reader, writer)
        )


@asynccontextmanager
async def run_proxy(open_upstream: OpenUpstream) -> AsyncIterator[FaultProxy]:
    proxy = FaultProxy(open_upstream)
    async with await asyncio.start_server(proxy.serve_client, HOST, 0) as server:
        proxy.port = server.sockets[0].getsockname()[1]
        try:
            yield proxy
        finally:
            proxy.start_fault("refuse")
