"""Disconnects this process's sockets when their sessions end."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from uuid import UUID

from sorrel.accounts.sessions import REVOCATION_CHANNEL, Principal, filter_active_sessions
from sorrel.context import Context

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


class SocketRegistry:
    def __init__(
        self, context: Context, disconnect_socket: Callable[[str], Awaitable[None]]
    ) -> None:
        self._context = context
        self._disconnect_socket = disconnect_socket
        self._principals: dict[str, Principal] = {}

    def add_socket(self, socket_id: str, principal: Principal) -> None:
        self._principals[socket_id] = principal

    def remove_socket(self, socket_id: str) -> None:
        self._principals.pop(socket_id, None)

    def get_principal(self, socket_id: str) -> Principal | None:
        return self._principals.get(socket_id)

    async def watch_sessions(self) -> None:
        """Run until cancelled, reconnecting to PostgreSQL after any failure."""
        while True:
            try:
                await self._listen_for_revocations()
            except Exception as error:
                logger.error("Listening for revoked sessions failed: %s", type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_for_revocations(self) -> None:
        # NOTIFY reaches every process without Redis, also from an operator command.
        interval_seconds = self._context.settings.session_check_interval_seconds
        database = self._context.database
        async with await database.connect_unpooled() as connection:
            while True:
                # Repeating LISTEN has no effect, except that it detects a silent connection.
                with database.abort_on_timeout(connection):
                    await connection.execute(f"LISTEN {REVOCATION_CHANNEL}")
                # The full check finds expired sessions, and revocations missed while offline.
                await self._disconnect_ended_sessions(account_id=None)
                async for notification in connection.notifies(timeout=interval_seconds):
                    await self._disconnect_ended_sessions(account_id=UUID(notification.payload))

    async def _disconnect_ended_sessions(self, account_id: UUID | None) -> None:
        session_ids = {
            socket_id: principal.session_id
            for socket_id, principal in self._principals.items()
            if account_id is None or principal.account_id == account_id
        }
        if not session_ids:
            return
        active_ids = await filter_active_sessions(self._context, list(session_ids.values()))
        for socket_id, session_id in session_ids.items():
            if session_id not in active_ids:
                await self._disconnect_socket(socket_id)
