from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from counterdesk.attachments.rules import MAX_UPLOAD_COUNT
from counterdesk.attachments.schemas import AttachmentResponse
from counterdesk.core.schemas import (
    MessageBody,
    RequestSchema,
    ResponseSchema,
    Subject,
    Text,
    UtcTime,
)
from counterdesk.models.message import AuthorType, DeliveryState, HiddenTextKind, MessageKind
from counterdesk.models.staff import StaffRole
from counterdesk.models.store import RequesterKind
from counterdesk.models.ticket import TicketChannel, TicketPriority, TicketStatus
from counterdesk.tickets.rules import get_allowed_statuses, get_overdue_time


class TicketResponse(ResponseSchema):
    """A ticket as every viewer sees it."""

    id: UUID
    number: int
    version: int
    store_id: UUID
    store_name: str
    requester_id: UUID
    requester_name: str
    requester_kind: RequesterKind
    requester_contact: str
    subject: str
    status: TicketStatus
    priority: TicketPriority
    channel: TicketChannel
    assignee_id: UUID | None
    assignee_name: str | None
    created_at: datetime
    updated_at: datetime
    last_message_at: datetime
    last_message_snippet: str
    last_message_kind: MessageKind
    last_author_id: UUID
    waiting_since: datetime | None
    has_failed_delivery: bool
    previous_ticket_id: UUID | None

    @computed_field
    def overdue_at(self) -> datetime | None:
        return get_overdue_time(self.waiting_since, self.priority)

    @computed_field
    def allowed_statuses(self) -> list[TicketStatus]:
        return get_allowed_statuses(self.status)


class UserTicket(TicketResponse):
    unread: bool
    last_read_at: datetime | None


class Passage(ResponseSchema):
    before: str
    match: str
    after: str


class TicketListItem(UserTicket):
    passage: Passage | None = None


class TicketCounts(ResponseSchema):
    all_open: int
    mine: int
    unassigned: int
    unread: int


class TicketUpdate(RequestSchema):
    status: TicketStatus | None = None
    priority: TicketPriority | None = None
    subject: Subject | None = None
    store_id: UUID | None = None
    requester_id: UUID | None = None


class AssigneeUpdate(RequestSchema):
    assignee_id: UUID | None
    expected_assignee_id: UUID | None = Field(
        default=None, description="When present, the change is refused if the assignee differs."
    )


class AssigneeOption(ResponseSchema):
    assignee_id: UUID | None
    name: str
    role: StaffRole | None
    unresolved_count: int


class ReadMarkUpdate(RequestSchema):
    message_id: UUID


class ReadMark(ResponseSchema):
    last_read_at: datetime


class MessageResponse(ResponseSchema):
    id: UUID
    ticket_id: UUID
    sequence_number: int
    version: int
    author_type: AuthorType
    author_id: UUID | None
    author_name: str | None
    kind: MessageKind
    body: str
    ai_assisted: bool
    client_message_id: str | None
    created_at: datetime
    delivery_state: DeliveryState | None
    delivery_error: str | None
    is_auto_reply: bool
    hidden_text_kind: HiddenTextKind | None
    linked_ticket_id: UUID | None
    attachments: list[AttachmentResponse] = []
    original_mail: AttachmentResponse | None = None


class MessageCreate(RequestSchema):
    client_message_id: Annotated[Text, Field(min_length=1, max_length=100)]
    kind: MessageKind
    body: MessageBody
    ai_assisted: bool = False
    status: TicketStatus | None = None
    assign_to_me: bool = Field(default=False, description="Takes the ticket if it is unassigned.")
    attachment_ids: list[UUID] = Field(default=[], max_length=MAX_UPLOAD_COUNT)
    last_seen_message_id: UUID | None = None
    draft_updated_at: UtcTime | None = None
    known_draft_versions: list[UtcTime] | None = Field(
        default=None,
        max_length=100,
        description="The updatedAt of each draft that the client has seen or saved. When present, "
        "a draft with another updatedAt is not blanked.",
    )


class MessageFullText(ResponseSchema):
    text: str
