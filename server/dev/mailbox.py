"""Records sent mail, either directly or as an SMTP sink."""

import email
import email.policy
import re
from collections.abc import Iterator
from contextlib import contextmanager
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.network import LOOPBACK_HOST, find_free_port
from pafta.schemas import ApiModel


class Mail(ApiModel):
    to: str
    subject: str
    text: str
    code: str | None


class Mailbox:
    def __init__(self, *, prints_mail: bool = False) -> None:
        self.mails: list[Mail] = []
        self._prints_mail = prints_mail

    async def record_message(self, message: EmailMessage) -> None:
        body = message.get_body(("plain",))
        text = body.get_content() if body else ""
        code_match = re.search(r"\b[0-9]{6}\b", text)
        mail = Mail(
            to=message["To"],
            subject=message["Subject"],
            text=text,
            code=code_match[0] if code_match else None,
        )
        self.mails.append(mail)
        if self._prints_mail:
            print(f"Mail to {mail.to}: {mail.subject}", flush=True)

    def find_last_mail(self, address: str) -> Mail | None:
        return next((mail for mail in reversed(self.mails) if mail.to == address), None)

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        """aiosmtpd's hook for a received message."""
        content = envelope.original_content or b""
        await self.record_message(email.message_from_bytes(content, policy=email.policy.default))
        return "250 OK"


@contextmanager
def run_smtp_sink(mailbox: Mailbox, port: int = 0) -> Iterator[int]:
    """Deliver SMTP mail to mailbox, and yield the port. Port 0 selects a free one."""
    controller = Controller(
        mailbox, hostname=LOOPBACK_HOST, port=port or find_free_port(), enable_SMTPUTF8=False
    )
    controller.start()
    try:
        yield controller.port
    finally:
        controller.stop()
