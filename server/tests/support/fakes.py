"""Replacements for the clock and the mail sender."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sorrel.mail import MailDeliveryError


class FakeClock:
    """Stands still. It starts at the real time, against which PyJWT checks expiry."""

    def __init__(self) -> None:
        self.reset()

    def __call__(self) -> datetime:
        return self._now

    def reset(self) -> None:
        self._now = datetime.now(UTC)

    def advance(self, **duration: float) -> None:
        self._now += timedelta(**duration)


@dataclass(frozen=True)
class SentMail:
    recipient: str
    text: str


def extract_code(text: str) -> str:
    match = re.search(r"code is (\d{6})\b", text)
    assert match is not None
    return match[1]


class FakeMailSender:
    def __init__(self) -> None:
        self.reset()

    def reset(self) -> None:
        self.sent_mails: list[SentMail] = []
        self.is_failing = False

    async def send_mail(self, *, recipient: str, subject: str, text: str) -> None:
        if self.is_failing:
            raise MailDeliveryError("SMTPConnectError")
        self.sent_mails.append(SentMail(recipient, text))

    def get_last_code(self) -> str:
        return extract_code(self.sent_mails[-1].text)

    def get_wrong_code(self) -> str:
        return "111111" if self.get_last_code() == "000000" else "000000"
