import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import bindparam, case, or_
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, update

from sorrel.context import Context
from sorrel.errors import ApiError, ErrorCode
from sorrel.rate_limits.models import RateLimitCounter

_request_count = col(RateLimitCounter.request_count)
_window_ends_at = col(RateLimitCounter.window_ends_at)
_has_window_ended = _window_ends_at <= bindparam("quota_time")

# Returns a row only if the request is within the limit. It checks and increments in one
# statement: with a read followed by a write, concurrent requests exceed the limit.
CONSUME_QUOTA = (
    insert(RateLimitCounter)
    .values(key=bindparam("quota_key"), request_count=1, window_ends_at=bindparam("quota_end"))
    .on_conflict_do_update(
        index_elements=["key"],
        set_={
            "request_count": case((_has_window_ended, 1), else_=_request_count + 1),
            "window_ends_at": case(
                (_has_window_ended, bindparam("quota_end")), else_=_window_ends_at
            ),
        },
        where=or_(_has_window_ended, _request_count < bindparam("quota_limit")),
    )
    .returning(col(RateLimitCounter.key))
)


@dataclass(frozen=True)
class Quota:
    """At most `limit` requests of one kind (`name`) by one `subject` in each `window`."""

    name: str
    subject: str
    limit: int
    window: timedelta

    @property
    def key(self) -> str:
        return f"{self.name}:{self.subject}"

    def build_parameters(self, now: datetime) -> dict[str, object]:
        """Return the bound parameters of CONSUME_QUOTA."""
        return {
            "quota_key": self.key,
            "quota_limit": self.limit,
            "quota_time": now,
            "quota_end": now + self.window,
        }


def count_seconds_until(deadline: datetime, now: datetime) -> int:
    return max(1, math.ceil((deadline - now).total_seconds()))


async def consume_quota(context: Context, quota: Quota) -> None:
    async with context.database.connect_autocommit() as connection:
        key = await connection.scalar(CONSUME_QUOTA, quota.build_parameters(context.clock()))
    if key is None:
        raise await build_rate_limit_error(context, quota)


async def refund_quota(context: Context, quota: Quota) -> None:
    """Undo `consume_quota` for a request that had no effect."""
    async with context.database.connect_autocommit() as connection:
        await connection.execute(
            update(RateLimitCounter)
            .where(col(RateLimitCounter.key) == quota.key, _request_count > 0)
            .values(request_count=_request_count - 1)
        )


async def build_rate_limit_error(context: Context, quota: Quota) -> ApiError:
    async with context.database.connect_autocommit() as connection:
        window_ends_at = await connection.scalar(
            select(_window_ends_at).where(col(RateLimitCounter.key) == quota.key)
        )
    now = context.clock()
    return ApiError(
        ErrorCode.RATE_LIMITED,
        f"The {quota.name} limit is {quota.limit} per {quota.window.total_seconds():.0f} seconds.",
        retry_after_seconds=count_seconds_until(window_ends_at or now, now),
    )
