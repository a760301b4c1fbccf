"""The HTTP routes, assembled without any settings or resources."""

from importlib.metadata import version

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from sorrel.accounts.router import router as accounts_router
from sorrel.backups.router import router as backups_router
from sorrel.chat.router import router as chat_router
from sorrel.error_handling import register_error_handlers
from sorrel.errors import ErrorResponse
from sorrel.health.router import router as health_router
from sorrel.privacy.router import router as privacy_router
from sorrel.topics.router import router as topics_router


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Sorrel API",
        version=version("sorrel"),
        lifespan=lifespan,
        openapi_url=None,
        generate_unique_id_function=get_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    register_error_handlers(api)
    for router in (
        health_router,
        accounts_router,
        chat_router,
        backups_router,
        topics_router,
        privacy_router,
    ):
        api.include_router(router)
    return api
