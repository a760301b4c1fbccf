"""Outgoing email."""

import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from sorrel.settings import Settings


class MailDeliveryError(Exception):
    """Its message never contains the recipient, so it is safe to log."""


class MailSender(Protocol):
    async def send_mail(self, *, recipient: str, subject: str, text: str) -> None:
        """Raise MailDeliveryError unless the mail server accepted the message."""


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_mail(self, *, recipient: str, subject: str, text: str) -> None:
        settings = self._settings
        _, sender_address = parseaddr(settings.mail_from)
        message = EmailMessage()
        message["From"] = settings.mail_from
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message.set_content(text)
        password = settings.smtp_password.get_secret_value() if settings.smtp_password else None
        try:
            # aiosmtplib's own timeout applies to each SMTP command, not to the whole exchange.
            async with asyncio.timeout(settings.smtp_timeout_seconds):
                await aiosmtplib.send(
                    message,
                    recipients=[recipient],
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(type(error).__name__) from None
