"""The application factory."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from functools import partial

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from socketio import ASGIApp

from sorrel.accounts.socket_registry import SocketRegistry
from sorrel.api import create_api
from sorrel.backups.router import BACKUP_PATH
from sorrel.body_limit import BodyLimitMiddleware
from sorrel.chat.events import ChatEventHandlers
from sorrel.chat.publisher import ChatPublisher
from sorrel.clock import Clock, get_system_time
from sorrel.context import create_context
from sorrel.mail import MailSender
from sorrel.scheduler import create_scheduler
from sorrel.security_headers import SecurityHeadersMiddleware
from sorrel.settings import Settings
from sorrel.socket_server import create_socket_server
from sorrel.topics.service import load_pages_by_code


def create_app(
    settings: Settings, *, mail_sender: MailSender | None = None, clock: Clock = get_system_time
) -> FastAPI:
    # An invalid page must stop the start, not fail the first request.
    load_pages_by_code()
    context = create_context(settings, mail_sender=mail_sender, clock=clock)
    socket_server = create_socket_server(settings)
    registry = SocketRegistry(context, partial(socket_server.disconnect, ignore_queue=True))
    publisher = ChatPublisher(socket_server)
    ChatEventHandlers(context, socket_server, registry, publisher).register()

    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        scheduler = create_scheduler(context)
        scheduler.start()
        session_watcher = asyncio.create_task(registry.watch_sessions())
        yield
        scheduler.shutdown(wait=False)
        session_watcher.cancel()
        with suppress(asyncio.CancelledError):
            await session_watcher
        await socket_server.shutdown()
        await context.database.close()

    app = create_api(run_lifespan)
    app.state.context = context
    app.state.publisher = publisher
    app.mount("/socket.io", ASGIApp(socket_server))
    if settings.console_directory.is_dir():
        app.frontend("/", directory=settings.console_directory, fallback="index.html")

    app.add_middleware(BodyLimitMiddleware, exempt_routes={("PUT", BACKUP_PATH)})
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.allowed_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag"],
    )
    app.add_middleware(SecurityHeadersMiddleware)
    return app
