from sqlmodel import literal, select

from sorrel.context import Context
from sorrel.health.schemas import Health


async def check_health(context: Context) -> Health:
    async with context.database.connect_autocommit() as connection:
        await connection.execute(select(literal(1)))
    return Health(status="ok")
