from sqlmodel import col, delete

from sorrel.context import Context
from sorrel.rate_limits.models import RateLimitCounter


async def delete_expired_counters(context: Context) -> None:
    async with context.database.begin_transaction() as session:
        await session.exec(
            delete(RateLimitCounter).where(col(RateLimitCounter.window_ends_at) <= context.clock())
        )
