"""Connections to PostgreSQL."""

import asyncio
import select
import socket
from collections.abc import AsyncIterator, Iterator
from contextlib import (
    AbstractAsyncContextManager,
    AsyncExitStack,
    asynccontextmanager,
    contextmanager,
    suppress,
)
from typing import Any

import psycopg
from sqlalchemy import URL, AdaptedConnection, event, make_url
from sqlalchemy.exc import DisconnectionError, OperationalError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

# Lets PostgreSQL report its own statement timeout, after which the connection stays usable.
ABORT_MARGIN_SECONDS = 0.5


class ConnectionTimeoutError(Exception):
    pass


DATABASE_UNAVAILABLE_ERRORS = (psycopg.OperationalError, OperationalError, ConnectionTimeoutError)


def build_engine_url(database_url: str) -> URL:
    """Select the psycopg 3 driver for an ordinary `postgresql://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def build_session_options(timeout_seconds: float) -> str:
    timeout_ms = round(timeout_seconds * 1000)
    # PostgreSQL would otherwise keep the locks of an unreachable client until TCP gives up.
    idle_timeout_ms = round((timeout_seconds + 2 * ABORT_MARGIN_SECONDS) * 1000)
    return (
        f"-c statement_timeout={timeout_ms}"
        f" -c idle_in_transaction_session_timeout={idle_timeout_ms}"
    )


def abort_connection(connection: psycopg.AsyncConnection) -> None:
    """Make the pending operation raise OperationalError at once.

    Cancelling its task instead makes psycopg wait up to 10 more seconds for PostgreSQL.
    """
    with (
        suppress(psycopg.OperationalError, OSError),
        socket.socket(fileno=socket.dup(connection.fileno())) as duplicate,
    ):
        duplicate.shutdown(socket.SHUT_RDWR)


def reject_closed_connection(dbapi_connection: AdaptedConnection, *_arguments: object) -> None:
    """Make the pool replace a connection that PostgreSQL closed, without pre-ping's round trip.

    An idle connection is readable only if an error or the end of the stream has arrived.
    """
    poller = select.poll()
    poller.register(dbapi_connection.driver_connection, select.POLLIN)
    if poller.poll(0):
        raise DisconnectionError


class Database:
    """A connection pool. It opens no connection until the first query.

    `timeout_seconds` limits each of three steps: queueing, connecting and using the connection.
    """

    def __init__(self, database_url: str, pool_size: int, timeout_seconds: float) -> None:
        self._database_url = database_url
        self._timeout_seconds = timeout_seconds
        self._connection_options: dict[str, Any] = {
            "options": build_session_options(timeout_seconds)
        }
        self._engine = create_async_engine(
            build_engine_url(database_url),
            pool_size=pool_size,
            max_overflow=0,
            connect_args=self._connection_options,
            hide_parameters=True,
        )
        event.listen(self._engine.sync_engine, "checkout", reject_closed_connection)
        self._autocommit_engine = self._engine.execution_options(isolation_level="AUTOCOMMIT")
        # SQLAlchemy's pool lets a new caller overtake waiting ones, which under sustained load
        # starves them until they time out. A semaphore admits callers in order of arrival.
        self._pool_semaphore = asyncio.Semaphore(pool_size)

    @asynccontextmanager
    async def _limit_wait(self) -> AsyncIterator[None]:
        try:
            async with asyncio.timeout(self._timeout_seconds):
                yield
        except TimeoutError:
            message = f"No connection was available within {self._timeout_seconds:g} seconds."
            raise ConnectionTimeoutError(message) from None

    @contextmanager
    def abort_on_timeout(self, connection: psycopg.AsyncConnection) -> Iterator[None]:
        """TCP timeouts don't detect a frozen server or proxy, whose kernel still acknowledges."""
        timer = asyncio.get_running_loop().call_later(
            self._timeout_seconds + ABORT_MARGIN_SECONDS, abort_connection, connection
        )
        try:
            yield
        finally:
            timer.cancel()

    @asynccontextmanager
    async def _check_out_connection(self, engine: AsyncEngine) -> AsyncIterator[AsyncConnection]:
        async with AsyncExitStack() as stack:
            async with self._limit_wait():
                await stack.enter_async_context(self._pool_semaphore)
            # Under overload, callers leave the queue just before their timeout. With one timeout
            # for both steps, each would be cancelled in `connect` and discard its connection.
            async with self._limit_wait():
                connection = await stack.enter_async_context(engine.connect())
            driver_connection: Any = (await connection.get_raw_connection()).driver_connection
            with self.abort_on_timeout(driver_connection):
                yield connection

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit when the block ends, or roll back when it raises."""
        async with (
            self._check_out_connection(self._engine) as connection,
            AsyncSession(connection, expire_on_commit=False) as session,
            session.begin(),
        ):
            yield session

    def connect_autocommit(self) -> AbstractAsyncContextManager[AsyncConnection]:
        """For a single statement: saves the round trips of BEGIN and COMMIT."""
        return self._check_out_connection(self._autocommit_engine)

    async def connect_unpooled(self) -> psycopg.AsyncConnection:
        """For LISTEN, which occupies its connection indefinitely."""
        async with self._limit_wait():
            return await psycopg.AsyncConnection.connect(
                self._database_url, autocommit=True, **self._connection_options
            )

    async def close(self) -> None:
        await self._engine.dispose()
