from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from counterdesk.core.schemas import RequestSchema, ResponseSchema, Text, UtcTime
from counterdesk.models.message import MessageKind

# Above the message limit, so that pasted text is kept while the agent shortens it.
MAX_DRAFT_LENGTH = 50_000


class DraftUpdate(RequestSchema):
    body: Annotated[Text, Field(max_length=MAX_DRAFT_LENGTH)]
    kind: MessageKind
    ai_assisted: bool = False
    updated_at: UtcTime
    base_updated_at: UtcTime | None = Field(
        default=None,
        description="The updatedAt that the client last synced, or null if it never did. When "
        "present, the save is refused if it would overwrite text that the client has not seen.",
    )


class DraftResponse(ResponseSchema):
    ticket_id: UUID
    body: str
    kind: MessageKind
    ai_assisted: bool
    updated_at: datetime
