"""Sends email over SMTP."""

import asyncio
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote

import aiosmtplib

from parakh.core.config import get_settings
from parakh.core.rendering import render_template

# For the whole SMTP dialogue. The app abandons a request after 15 seconds.
SEND_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Attachment:
    file_name: str
    media_type: str
    content: bytes


class MailError(Exception):
    """The SMTP server accepted the message for no recipient."""


class RecipientsRefusedError(MailError):
    """The SMTP server answered, and refused every recipient."""


def send_email(
    *,
    recipients: Sequence[str],
    subject: str,
    template_name: str,
    context: Mapping[str, object],
    attachment: Attachment | None = None,
    reply_to: str | None = None,
    timeout_seconds: float | None = None,
) -> list[str]:
    """Send `template_name`.txt and .html as one message. Return the accepted recipients."""
    settings = get_settings()
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = ", ".join(recipients)
    message["Subject"] = " ".join(subject.split())
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=settings.public_url.host)
    if reply_to:
        message["Reply-To"] = reply_to
    message.set_content(render_template(f"{template_name}.txt", **context))
    message.add_alternative(render_template(f"{template_name}.html", **context), subtype="html")
    if attachment:
        maintype, subtype = attachment.media_type.split("/")
        message.add_attachment(
            attachment.content, maintype=maintype, subtype=subtype, filename=attachment.file_name
        )

    # These messages name the exception's class alone, because its text can hold addresses.
    try:
        refused = asyncio.run(
            _deliver_message(message, recipients, timeout_seconds or SEND_TIMEOUT_SECONDS)
        )
    except aiosmtplib.SMTPRecipientsRefused:
        raise RecipientsRefusedError("The SMTP server refused every recipient.") from None
    except (aiosmtplib.SMTPException, OSError) as error:
        raise MailError(f"SMTP delivery failed with {type(error).__name__}.") from None
    return [recipient for recipient in recipients if recipient not in refused]


async def _deliver_message(
    message: EmailMessage, recipients: Sequence[str], timeout_seconds: float
) -> set[str]:
    url = get_settings().smtp_url
    async with asyncio.timeout(timeout_seconds):
        refused, _ = await aiosmtplib.send(
            message,
            recipients=recipients,
            hostname=url.host,
            port=url.port,
            username=url.username and unquote(url.username),
            password=url.password and unquote(url.password),
            use_tls=url.scheme == "smtps",
            start_tls=url.scheme == "smtp+starttls",
            timeout=timeout_seconds,
        )
    return set(refused)
