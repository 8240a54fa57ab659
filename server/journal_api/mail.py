import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from journal_api.settings import SmtpSettings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10
IMPLICIT_TLS_PORT = 465


class MailDeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Deliver message, or raise MailDeliveryError."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        sender_domain = parseaddr(settings.mail_from)[1].rpartition("@")[2]
        message["From"] = settings.mail_from
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_domain)
        has_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                use_tls=has_implicit_tls,
                start_tls=settings.smtp_starttls and not has_implicit_tls,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The server's reply can quote the recipient, so only the type is logged.
            logger.error("SMTP delivery failed: %s", type(error).__name__)
            raise MailDeliveryError from error
