from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, ConfigDict, Field

from counterdesk.core.schemas import (
    MessageBody,
    RequestSchema,
    ResponseSchema,
    SingleLineText,
    Subject,
)
from counterdesk.models.store import RequesterKind
from counterdesk.models.ticket import TicketChannel, TicketPriority

MAX_REQUESTER_NAME_LENGTH = 200
MAX_CONTACT_LENGTH = 254
MAX_EXTERNAL_ID_LENGTH = 255
MAX_TICKET_NUMBER = 2**31 - 1


def normalize_keyword(value: object) -> object:
    return value.strip().lower() if isinstance(value, str) else value


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


# A system that always sends the field leaves it blank on a reply.
OptionalSubject = Annotated[Subject | None, BeforeValidator(convert_blank_to_none)]
Kind = Annotated[RequesterKind, BeforeValidator(normalize_keyword)]
Priority = Annotated[TicketPriority, BeforeValidator(normalize_keyword)]
Channel = Annotated[TicketChannel, BeforeValidator(normalize_keyword)]
ExternalId = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_EXTERNAL_ID_LENGTH)]
TicketNumber = Annotated[int, Field(ge=1, le=MAX_TICKET_NUMBER)]


class IntakeRequester(RequestSchema):
    name: Annotated[SingleLineText, Field(min_length=1, max_length=MAX_REQUESTER_NAME_LENGTH)]
    contact: Annotated[SingleLineText, Field(min_length=1, max_length=MAX_CONTACT_LENGTH)]
    kind: Kind = RequesterKind.CUSTOMER


class IntakeRequest(RequestSchema):
    # Many systems number their records, and send that number as externalId.
    model_config = ConfigDict(coerce_numbers_to_str=True)

    requester: IntakeRequester
    subject: OptionalSubject = Field(None, description="Required unless ticketNumber is given.")
    body: MessageBody
    priority: Priority | None = Field(None, description="Of a new ticket; normal if absent.")
    channel: Channel | None = Field(None, description="Of a new ticket; email if absent.")
    ticket_number: TicketNumber | None = Field(None, description="The ticket that this answers.")
    external_id: ExternalId | None = Field(None, description="Makes a repeated request harmless.")


class IntakeReceipt(ResponseSchema):
    ticket_id: UUID
    ticket_number: int
    message_id: UUID
