import asyncio
import logging
from collections.abc import Awaitable, Callable
from email.message import EmailMessage

import aiosmtplib

from pafta.errors import ApiError, ErrorCode
from pafta.settings import ApiSettings

logger = logging.getLogger(__name__)

MailSender = Callable[[EmailMessage], Awaitable[None]]


def is_permanent_rejection(error: Exception, recipient: str) -> bool:
    if isinstance(error, aiosmtplib.SMTPNotSupported):
        # The server lacks SMTPUTF8, and the address has a letter such as "ı".
        return not recipient.isascii()
    return isinstance(error, aiosmtplib.SMTPRecipientsRefused) and error.recipients[0].code >= 500


async def send_smtp_mail(settings: ApiSettings, message: EmailMessage) -> None:
    password = settings.smtp_password
    try:
        # aiosmtplib's own timeout applies to each command, not to the whole exchange.
        async with asyncio.timeout(settings.smtp_timeout_seconds):
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
            )
    except (aiosmtplib.SMTPException, OSError) as error:
        # Only the type is logged, because an SMTP reply may quote the recipient.
        logger.error("Sending mail failed with %s", type(error).__name__)
        if is_permanent_rejection(error, message["To"]):
            raise ApiError(ErrorCode.EMAIL_REJECTED, "The mail server rejected email") from error
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "The mail server is unavailable") from error
