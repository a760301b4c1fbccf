"""A real SMTP server, which offers no STARTTLS."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email.message import Message

from aiosmtpd.handlers import Message as MessageHandler
from aiosmtpd.smtp import SMTP

from tests.support.fakes import extract_code
from tests.support.servers import HOST


class Inbox(MessageHandler):
    def __init__(self) -> None:
        super().__init__()
        self.messages: list[Message] = []
        self.port = 0

    def handle_message(self, message: Message) -> None:
        self.messages.append(message)

    def get_last_code(self) -> str:
        return extract_code(str(self.messages[-1].get_payload()))


@asynccontextmanager
async def run_smtp_server() -> AsyncIterator[Inbox]:
    inbox = Inbox()
    loop = asyncio.get_running_loop()
    async with await loop.create_server(lambda: SMTP(inbox, hostname=HOST), HOST, 0) as server:
        inbox.port = server.sockets[0].getsockname()[1]
        yield inbox
