import pytest

from sorrel.mail import MailDeliveryError, SmtpMailSender
from tests.conftest import create_test_settings
from tests.support.smtp import Inbox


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
