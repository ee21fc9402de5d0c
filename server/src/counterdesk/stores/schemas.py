from typing import Annotated
from uuid import UUID

from pydantic import Field

from counterdesk.core.schemas import RequestSchema, ResponseSchema, TrimmedText
from counterdesk.models.store import RequesterKind

MAX_STORE_NOTE_LENGTH = 2_000


class StoreResponse(ResponseSchema):
    id: UUID
    name: str
    active: bool
    store_note: str


class StoreUpdate(RequestSchema):
    store_note: Annotated[TrimmedText, Field(max_length=MAX_STORE_NOTE_LENGTH)]
    expected_store_note: TrimmedText | None = Field(
        default=None, description="When set, the change is refused if the stored note differs."
    )


class RequesterResponse(ResponseSchema):
    id: UUID
    store_id: UUID
    name: str
    kind: RequesterKind
    contact: str
