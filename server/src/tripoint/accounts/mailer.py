"""Outgoing email."""

from email.message import EmailMessage
from typing import Protocol

import aiosmtplib

from tripoint.accounts.settings import AccountSettings

IMPLICIT_TLS_PORT = 465
SMTP_TIMEOUT_SECONDS = 8


class MailError(Exception):
    pass


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Hand `message` to the mail server, or raise MailError."""


class SmtpMailer:
    def __init__(self, settings: AccountSettings) -> None:
        self._settings = settings

    async def send_message(self, message: EmailMessage) -> None:
        password = self._settings.smtp_password
        is_implicit_tls = self._settings.smtp_port == IMPLICIT_TLS_PORT
        try:
            await aiosmtplib.send(
                message,
                hostname=self._settings.smtp_host,
                port=self._settings.smtp_port,
                username=self._settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=is_implicit_tls,
                # None uses STARTTLS only if it is offered, which would expose a password.
                start_tls=True if password and not is_implicit_tls else None,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailError(type(error).__name__) from error


def create_mailer(settings: AccountSettings) -> Mailer:
    return SmtpMailer(settings)
