from email.message import EmailMessage
from typing import Protocol

import aiosmtplib

from ginnel.core.settings import Settings

SMTP_TIMEOUT_S = 5


class MailDeliveryError(Exception):
    """The mail server was unreachable or did not accept the message."""


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Deliver `message` to the recipients in its headers, or raise `MailDeliveryError`."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                # The default, None, falls back to clear text when the server omits STARTTLS.
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_S,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(
                f"SMTP delivery through {settings.smtp_host}:{settings.smtp_port} failed"
            ) from error
