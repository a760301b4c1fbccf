from fastapi import APIRouter

from sorrel.context import ContextDependency
from sorrel.health import service
from sorrel.health.schemas import Health

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(context: ContextDependency) -> Health:
    """Succeeds when PostgreSQL answers a query."""
    return await service.check_health(context)
