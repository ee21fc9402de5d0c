from typing import Annotated
from uuid import UUID

from pydantic import Field

from counterdesk.core.schemas import MessageBody, RequestSchema, ResponseSchema, SingleLineText
from counterdesk.models.saved_reply import SavedReplyScope


class SavedReplyInput(RequestSchema):
    title: Annotated[SingleLineText, Field(min_length=1, max_length=60)]
    body: MessageBody
    scope: SavedReplyScope = SavedReplyScope.PERSONAL


class SavedReplyResponse(ResponseSchema):
    id: UUID
    title: str
    body: str
    scope: SavedReplyScope
    can_edit: bool
