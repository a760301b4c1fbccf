"""Connections to PostgreSQL."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

import psycopg
from sqlalchemy import URL, make_url
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

# Each timeout is below the clients' 10 seconds, so that they receive an error response.
POOL_TIMEOUT_SECONDS = 4
CONNECTION_OPTIONS: dict[str, Any] = {
    "connect_timeout": 4,
    "tcp_user_timeout": 5000,
    "options": "-c statement_timeout=5000",
}


class PoolTimeoutError(Exception):
    """No connection became free within POOL_TIMEOUT_SECONDS."""


DATABASE_UNAVAILABLE_ERRORS = (psycopg.OperationalError, OperationalError, PoolTimeoutError)


def build_engine_url(database_url: str) -> URL:
    """Select the psycopg 3 driver for an ordinary `postgresql://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


class Database:
    """A connection pool. It opens no connection until the first query."""

    def __init__(self, database_url: str, pool_size: int) -> None:
        self._database_url = database_url
        self._engine = create_async_engine(
            build_engine_url(database_url),
            pool_size=pool_size,
            max_overflow=0,
            connect_args=CONNECTION_OPTIONS,
            hide_parameters=True,
        )
        self._autocommit_engine = self._engine.execution_options(isolation_level="AUTOCOMMIT")
        # SQLAlchemy's pool lets a new caller overtake waiting ones, which under sustained load
        # starves them until they time out. A semaphore admits callers in order of arrival.
        self._pool_semaphore = asyncio.Semaphore(pool_size)

    @asynccontextmanager
    async def _reserve_connection(self) -> AsyncIterator[None]:
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
                await self._pool_semaphore.acquire()
        except TimeoutError:
            raise PoolTimeoutError from None
        try:
            yield
        finally:
            self._pool_semaphore.release()

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit when the block ends, or roll back when it raises."""
        async with (
            self._reserve_connection(),
            AsyncSession(self._engine, expire_on_commit=False) as session,
            session.begin(),
        ):
            yield session

    @asynccontextmanager
    async def connect_autocommit(self) -> AsyncIterator[AsyncConnection]:
        """For a single statement: saves the round trips of BEGIN and COMMIT."""
        async with self._reserve_connection(), self._autocommit_engine.connect() as connection:
            yield connection

    async def connect_unpooled(self) -> psycopg.AsyncConnection:
        """For LISTEN, which occupies its connection indefinitely."""
        return await psycopg.AsyncConnection.connect(
            self._database_url, autocommit=True, **CONNECTION_OPTIONS
        )

    async def close(self) -> None:
        await self._engine.dispose()
