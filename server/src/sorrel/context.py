"""The resources that services receive."""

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


# Dependencies are async because FastAPI runs synchronous ones in a thread pool.
async def get_context(request: Request) -> Context:
    context: Context = request.app.state.context
    return context


ContextDependency = Annotated[Context, Depends(get_context)]
