import asyncio
import socket
from collections.abc import AsyncIterator
from email.message import Message

import pytest
from aiosmtpd.handlers import Message as MessageHandler
from aiosmtpd.smtp import SMTP

from sorrel.mail import MailDeliveryError, SmtpMailSender
from tests.conftest import create_test_settings


class Inbox(MessageHandler):
    def __init__(self) -> None:
        super().__init__()
        self.messages: list[Message] = []
        self.port = 0

    def handle_message(self, message: Message) -> None:
        self.messages.append(message)


@pytest.fixture
async def inbox() -> AsyncIterator[Inbox]:
    """A real SMTP server that offers no STARTTLS."""
    inbox = Inbox()
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(inbox, hostname="localhost"), "127.0.0.1", 0)
    inbox.port = server.sockets[0].getsockname()[1]
    async with server:
        yield inbox


async def send_mail(database_url: str, **settings: object) -> None:
    sender = SmtpMailSender(create_test_settings(database_url, **settings))
    await sender.send_mail(recipient="pat@example.com", subject="Subject", text="Text")


async def test_mail_is_delivered_over_smtp(database_url: str, inbox: Inbox) -> None:
    await send_mail(database_url, smtp_port=inbox.port)

    [message] = inbox.messages
    assert (message["X-RcptTo"], message.get_payload()) == ("pat@example.com", "Text\r\n")


async def test_starttls_does_not_fall_back_to_plain_text(database_url: str, inbox: Inbox) -> None:
    with pytest.raises(MailDeliveryError):
        await send_mail(database_url, smtp_port=inbox.port, smtp_security="starttls")


async def test_refused_connection_is_a_delivery_error(
    database_url: str, refusing_port: int
) -> None:
    with pytest.raises(MailDeliveryError):
        await send_mail(database_url, smtp_port=refusing_port)


async def test_silent_mail_server_times_out(
    database_url: str, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr("sorrel.mail.SEND_TIMEOUT_SECONDS", 0.1)

    with socket.create_server(("127.0.0.1", 0)) as silent_socket, pytest.raises(MailDeliveryError):
        await send_mail(database_url, smtp_port=silent_socket.getsockname()[1])
