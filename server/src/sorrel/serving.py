"""The uvicorn and logging configuration that production, development and tests share."""

import logging

import uvicorn
from fastapi import FastAPI

from sorrel.socket_server import MAX_FRAME_BYTES

SHUTDOWN_TIMEOUT_SECONDS = 5


def configure_logging() -> None:
    logging.basicConfig(level=logging.WARNING, format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("sorrel").setLevel(logging.INFO)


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
