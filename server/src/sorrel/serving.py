"""The configuration of a server process: logging, garbage collection and uvicorn."""

import gc
import logging

import uvicorn
from fastapi import FastAPI

from sorrel.socket_server import MAX_FRAME_BYTES

SHUTDOWN_TIMEOUT_SECONDS = 5
GC_ALLOCATION_THRESHOLD = 20_000


def configure_logging() -> None:
    logging.basicConfig(level=logging.WARNING, format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("sorrel").setLevel(logging.INFO)


def configure_garbage_collection() -> None:
    """Collect less often than Python's default, which suits programs with few live objects.

    Each event replaces its socket's pending tasks, which then survive the young collections. At
    the default threshold they trigger full collections, each of which pauses every socket.
    """
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def create_uvicorn_server(app: FastAPI, host: str, port: int) -> uvicorn.Server:
    config = uvicorn.Config(
        app,
        host=host,
        port=port,
        # At INFO, uvicorn logs the client address and query string of every WebSocket.
        log_level=logging.WARNING,
        log_config=None,
        access_log=False,
        server_header=False,
        ws="websockets-sansio",
        ws_max_size=MAX_FRAME_BYTES,
        # A compression context nearly doubles the memory of an idle socket.
        ws_per_message_deflate=False,
        # Engine.IO has its own heartbeat.
        ws_ping_interval=None,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
    return uvicorn.Server(config)
