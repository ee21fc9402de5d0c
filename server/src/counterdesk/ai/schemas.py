from typing import Annotated
from uuid import UUID

from pydantic import Field

from counterdesk.core.schemas import MAX_BODY_LENGTH, RequestSchema, ResponseSchema, TrimmedText
from counterdesk.models.message import MessageKind

MIN_IMPROVE_LENGTH = 10


class SuggestRequest(RequestSchema):
    ticket_id: UUID
    text: Annotated[TrimmedText, Field(max_length=MAX_BODY_LENGTH)] | None = Field(
        default=None, description="Points that the reply should make."
    )


class ImproveRequest(RequestSchema):
    ticket_id: UUID
    text: Annotated[TrimmedText, Field(min_length=MIN_IMPROVE_LENGTH, max_length=MAX_BODY_LENGTH)]
    kind: MessageKind = MessageKind.REPLY


class AiDraftResponse(ResponseSchema):
    text: str
    unverified_terms: list[str] = Field(
        description="Numbers, links and codes that are in neither the thread nor the agent's text."
    )
