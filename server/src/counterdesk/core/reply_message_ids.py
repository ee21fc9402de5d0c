"""The Message-ID of a staff reply. It holds the message's id, so it is stable and unguessable."""

import re
from uuid import UUID

from counterdesk.core.settings import Settings

REPLY_MESSAGE_ID_PATTERN = re.compile(r"reply\.([0-9a-f]{32})@.+", re.IGNORECASE)


def format_reply_message_id(settings: Settings, message_id: UUID) -> str:
    domain = settings.mail_from.email.rpartition("@")[2]
    return f"reply.{message_id.hex}@{domain.encode('idna').decode()}"


def parse_reply_message_id(mail_message_id: str | None) -> UUID | None:
    match = REPLY_MESSAGE_ID_PATTERN.fullmatch(mail_message_id or "")
    return UUID(match[1]) if match else None
