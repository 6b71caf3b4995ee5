"""An SMTP server that keeps what it receives, and can refuse, hang or stop."""

import asyncio
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Self

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from harness.processes import LOOPBACK, find_free_port


class Inbox:
    def __init__(self) -> None:
        self.port = find_free_port()
        self.messages: list[EmailMessage] = []
        self.refused_recipients: set[str] = set()
        self.delay_seconds = 0.0
        self._controller: Controller | None = None

    def start(self) -> None:
        if self._controller is None:
            self._controller = Controller(self, hostname=LOOPBACK, port=self.port, ready_timeout=30)
            self._controller.start()

    def stop(self) -> None:
        if self._controller is not None:
            self._controller.stop()
            self._controller = None

    def reset(self) -> None:
        self.messages.clear()
        self.refused_recipients.clear()
        self.delay_seconds = 0
        self.start()

    def find_messages(self, recipient: str) -> list[EmailMessage]:
        return [message for message in self.messages if recipient in message["X-RcptTo"].split()]

    async def handle_RCPT(  # noqa: N802 (aiosmtpd names its hooks)
        self, _server: SMTP, _session: Session, envelope: Envelope, address: str, _options: object
    ) -> str:
        await asyncio.sleep(self.delay_seconds)
        if address in self.refused_recipients:
            return "550 No such mailbox"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(  # noqa: N802
        self, _server: SMTP, _session: Session, envelope: Envelope
    ) -> str:
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        message["X-RcptTo"] = " ".join(envelope.rcpt_tos)
        self.messages.append(message)
        return "250 OK"

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_: object) -> None:
        self.stop()


def get_text_body(message: EmailMessage, subtype: str = "plain") -> str:
    body = message.get_body([subtype])
    if body is None:
        raise LookupError(f"The message has no text/{subtype} body.")
    return str(body.get_content())
