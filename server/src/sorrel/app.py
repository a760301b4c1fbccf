"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from sorrel.api import create_api
from sorrel.clock import Clock, get_system_time
from sorrel.context import create_context
from sorrel.mail import MailSender
from sorrel.settings import Settings


def create_app(
    settings: Settings, *, mail_sender: MailSender | None = None, clock: Clock = get_system_time
) -> FastAPI:
    context = create_context(settings, mail_sender=mail_sender, clock=clock)

    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        yield
        await context.database.close()

    app = create_api(run_lifespan)
    app.state.context = context
    app.add_middleware(CORSMiddleware, allow_origins=settings.allowed_origins)
    return app
