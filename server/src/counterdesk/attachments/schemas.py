from uuid import UUID

from counterdesk.core.schemas import ResponseSchema

BINARY_SCHEMA = {"type": "string", "format": "binary"}


class AttachmentResponse(ResponseSchema):
    id: UUID
    file_name: str
    content_type: str
    size_bytes: int
    is_damaged: bool
