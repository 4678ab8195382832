import asyncio
from email import message_from_bytes, policy
from typing import Any

from aiosmtpd.smtp import Envelope

from dev.fake_google.state import GoogleState


class SmtpSink:
    """An aiosmtpd handler that keeps every mail instead of delivering it."""

    def __init__(self, state: GoogleState) -> None:
        self._state = state

    async def handle_DATA(self, server: object, session: object, envelope: Envelope) -> str:  # noqa: N802
        if fault := self._state.take_fault("mail"):
            if fault.mode != "delay":
                return "451 Temporary failure"
            await asyncio.sleep(fault.delay_seconds)
        message: Any = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        self._state.mails.append(
            {
                "to": envelope.rcpt_tos,
                "subject": str(message["Subject"]),
                "text": message.get_body(("plain",)).get_content(),
                "html": message.get_body(("html",)).get_content(),
                "headers": {name: str(value) for name, value in message.items()},
            }
        )
        return "250 OK"
