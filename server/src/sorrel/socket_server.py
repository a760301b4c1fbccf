"""Configuration of the Socket.IO server."""

from collections.abc import Mapping
from functools import partial

from socketio import AsyncServer
from sqlalchemy import make_url

from sorrel.keyring import derive_key
from sorrel.redis_manager import RedisManager
from sorrel.settings import Settings

# 4,000 characters take 48,000 bytes when each is escaped as a surrogate pair. The margin lets an
# overlong message get an error acknowledgement; a larger frame closes the socket.
MAX_FRAME_BYTES = 256 * 1024


def is_origin_allowed(
    allowed_origins: list[str], origin: str | None, environ: Mapping[str, str]
) -> bool:
    """Allow the configured origins and the server's own, which React Native sends."""
    if origin is None or origin in allowed_origins:
        return True
    origin_host = origin.partition("://")[2]
    return remove_default_port(origin_host) == remove_default_port(environ.get("HTTP_HOST", ""))


def remove_default_port(host: str) -> str:
    return host.removesuffix(":443").removesuffix(":80")


def create_redis_manager(settings: Settings) -> RedisManager | None:
    if settings.redis_url is None:
        return None
    # Channels span all databases of a Redis server, which other deployments may share. Their
    # PostgreSQL databases can have the same name, so the channel also depends on a secret.
    deployment_id = derive_key(settings.message_secret, "redis channel").hex()
    channel = f"sorrel:{make_url(settings.database_url).database}:{deployment_id}"
    return RedisManager(settings.redis_url, channel, settings.redis_timeout_seconds)


def create_socket_server(settings: Settings) -> AsyncServer:
    return AsyncServer(
        async_mode="asgi",
        client_manager=create_redis_manager(settings),
        # Polling would need sticky sessions with several processes.
        transports=["websocket"],
        cors_allowed_origins=partial(is_origin_allowed, settings.allowed_origins),
        max_http_buffer_size=MAX_FRAME_BYTES,
    )
