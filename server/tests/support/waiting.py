import asyncio
from collections.abc import Callable

POLL_INTERVAL_SECONDS = 0.01
WAIT_TIMEOUT_SECONDS = 10


async def wait_until(condition: Callable[[], object]) -> None:
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not condition():  # noqa: ASYNC110 (the condition changes in other threads)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
