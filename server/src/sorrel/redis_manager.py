"""Delivery of socket events between processes, through Redis."""

import asyncio
import json
import logging
from collections.abc import AsyncIterator
from typing import Any

from redis.asyncio import BlockingConnectionPool, Redis
from redis.asyncio.client import PubSub
from redis.exceptions import RedisError
from socketio.async_pubsub_manager import AsyncPubSubManager

logger = logging.getLogger(__name__)

RESYNC_EVENT = "resync"


class RedisManager(AsyncPubSubManager):  # type: ignore[misc]
    """Tells every client to fetch its history after an outage, during which events are lost.

    python-socketio's AsyncRedisManager doesn't, and it never detects a silent subscription.
    """

    def __init__(self, redis_url: str, channel: str, timeout_seconds: float) -> None:
        super().__init__(channel=channel)
        self._timeout_seconds = timeout_seconds
        # The default pool raises, instead of waiting, when all its connections are in use.
        pool = BlockingConnectionPool.from_url(
            redis_url,
            timeout=timeout_seconds,
            socket_connect_timeout=timeout_seconds,
            socket_timeout=timeout_seconds,
        )
        self._redis = Redis.from_pool(pool)
        self._is_available = True
        self._is_listening = False

    def initialize(self) -> None:
        """Start the listener once. python-socketio calls this when the first socket connects."""
        if not self._is_listening:
            self._is_listening = True
            super().initialize()

    async def _publish(self, data: object) -> None:
        # During an outage, each attempt would delay an acknowledgement by the timeout.
        if not self._is_available:
            return
        try:
            await self._redis.publish(self.channel, json.dumps(data))
        except RedisError as error:
            self._record_outage(error)
            # Only the listener ends an outage, and a process without sockets has none yet.
            self.initialize()

    async def _listen(self) -> AsyncIterator[bytes]:
        while True:
            try:
                async with self._redis.pubsub() as subscription:
                    await subscription.subscribe(self.channel)
                    while True:
                        message = await self._receive_message(subscription)
                        if not self._is_available:
                            await self._end_outage()
                        if message["type"] == "message":
                            yield message["data"]
            except (RedisError, TimeoutError) as error:
                self._record_outage(error)
                await asyncio.sleep(self._timeout_seconds)

    async def _receive_message(self, subscription: PubSub) -> dict[str, Any]:
        """Return the next message, which on an idle channel is the reply to a PING."""
        message: dict[str, Any] | None = await subscription.get_message(
            timeout=self._timeout_seconds
        )
        if message is None:
            await subscription.ping()
            message = await subscription.get_message(timeout=self._timeout_seconds)
        if message is None:
            raise TimeoutError
        return message

    def _record_outage(self, error: Exception) -> None:
        if self._is_available:
            logger.error("Redis is unavailable: %s", type(error).__name__)
        self._is_available = False

    async def _end_outage(self) -> None:
        # Idle connections from before the outage may be silent.
        await self._redis.connection_pool.disconnect(inuse_connections=False)
        self._is_available = True
        logger.info("Redis is available again.")
        await self.emit(RESYNC_EVENT, {})
