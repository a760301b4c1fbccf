"""Runs the server in a thread or in a child process, on a free loopback port."""

import asyncio
import os
import socket
import sys
from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from threading import Thread

from fastapi import FastAPI

from sorrel.serving import create_uvicorn_server
from sorrel.settings import SERVER_DIRECTORY
from tests.support.waiting import wait_until

HOST = "127.0.0.1"
PROCESS_TIMEOUT_SECONDS = 60
# Without cached bytecode, a process spends most of its start compiling its dependencies.
BYTECODE_ENVIRONMENT = {"PYTHONDONTWRITEBYTECODE": ""}


@asynccontextmanager
async def run_server_thread(app: FastAPI) -> AsyncIterator[str]:
    server = create_uvicorn_server(app, HOST, port=0)
    thread = Thread(target=server.run, daemon=True)
    thread.start()
    try:
        await wait_until(lambda: server.started)
        yield f"http://{HOST}:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        await asyncio.to_thread(thread.join)


@dataclass(frozen=True)
class ServerProcess:
    url: str
    pid: int


@asynccontextmanager
async def run_process(
    command: Sequence[str], environment: Mapping[str, str], working_directory: Path
) -> AsyncIterator[asyncio.subprocess.Process]:
    process = await asyncio.create_subprocess_exec(
        *command,
        cwd=working_directory,
        env={**os.environ, **BYTECODE_ENVIRONMENT, **environment},
        stdout=asyncio.subprocess.PIPE,
    )
    try:
        yield process
    finally:
        if process.returncode is None:
            process.terminate()
        await process.communicate()


@asynccontextmanager
async def run_server_process(
    environment: Mapping[str, str], *options: str
) -> AsyncIterator[ServerProcess]:
    """Run `python -m dev`, which prints its URL first, once its socket is listening."""
    command = [sys.executable, "-m", "dev", "--port", "0", *options]
    async with run_process(command, environment, SERVER_DIRECTORY) as process:
        assert process.stdout is not None
        first_line = await asyncio.wait_for(process.stdout.readline(), PROCESS_TIMEOUT_SECONDS)
        yield ServerProcess(first_line.decode().split()[-1], process.pid)


def reserve_refusing_port() -> socket.socket:
    """Return a bound socket that doesn't listen, so that connections to its port are refused."""
    reserved_socket = socket.socket()
    reserved_socket.bind((HOST, 0))
    return reserved_socket
