"""The resources that services receive."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from sorrel.clock import Clock, get_system_time
from sorrel.database import Database
from sorrel.keyring import Keyring
from sorrel.mail import MailSender, SmtpMailSender
from sorrel.settings import Settings


@dataclass(frozen=True)
class Context:
    settings: Settings
    database: Database
    keyring: Keyring
    mail_sender: MailSender
    clock: Clock


def create_context(
    settings: Settings, *, mail_sender: MailSender | None = None, clock: Clock = get_system_time
) -> Context:
    return Context(
        settings=settings,
        database=Database(
            settings.database_url, settings.database_pool_size, settings.database_timeout_seconds
        ),
        keyring=Keyring(settings),
        mail_sender=mail_sender or SmtpMailSender(settings),
        clock=clock,
    )


@asynccontextmanager
async def open_context(settings: Settings) -> AsyncIterator[Context]:
    """For a command that ends: closes the database connections afterwards."""
    context = create_context(settings)
    try:
        yield context
    finally:
        await context.database.close()


# Dependencies are async because FastAPI runs synchronous ones in a thread pool.
async def get_context(request: Request) -> Context:
    context: Context = request.app.state.context
    return context


ContextDependency = Annotated[Context, Depends(get_context)]
