"""Removal of expired rows. Requests check expiry themselves and never depend on these jobs."""

from sqlmodel import col, delete, update

from sorrel.accounts.models import AuthSession, SignInChallenge
from sorrel.context import Context

DELETE_EMPTY_CHALLENGES = delete(SignInChallenge).where(
    col(SignInChallenge.code_hash).is_(None), col(SignInChallenge.failure_count) == 0
)


async def expire_codes(context: Context) -> None:
    async with context.database.connect_autocommit() as connection:
        await connection.execute(
            update(SignInChallenge)
            .where(col(SignInChallenge.code_expires_at) <= context.clock())
            .values(code_hash=None, code_expires_at=None)
        )
        await connection.execute(DELETE_EMPTY_CHALLENGES)


async def reset_lockouts(context: Context) -> None:
    async with context.database.connect_autocommit() as connection:
        await connection.execute(
            update(SignInChallenge)
            .where(col(SignInChallenge.failures_expire_at) <= context.clock())
            .values(failure_count=0, failures_expire_at=None)
        )
        await connection.execute(DELETE_EMPTY_CHALLENGES)


async def delete_expired_sessions(context: Context) -> None:
    async with context.database.connect_autocommit() as connection:
        await connection.execute(
            delete(AuthSession).where(col(AuthSession.expires_at) <= context.clock())
        )
