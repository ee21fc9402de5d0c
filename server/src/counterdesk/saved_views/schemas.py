from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from counterdesk.core.schemas import (
    CalendarDate,
    RequestSchema,
    ResponseSchema,
    SingleLineText,
    check_date_order,
)
from counterdesk.models.ticket import TicketPriority, TicketStatus
from counterdesk.tickets.filters import AssigneeChoice


class SavedViewRename(RequestSchema):
    name: Annotated[SingleLineText, Field(min_length=1, max_length=40)]


class SavedViewCreate(SavedViewRename):
    store_ids: list[UUID] = Field(default=[], max_length=1_000)
    statuses: list[TicketStatus] = Field(default=[], max_length=len(TicketStatus))
    priorities: list[TicketPriority] = Field(default=[], max_length=len(TicketPriority))
    assignee: AssigneeChoice = "anyone"
    from_date: CalendarDate | None = None
    to_date: CalendarDate | None = None

    @field_validator("to_date")
    @classmethod
    def check_to_date(cls, to_date: date | None, info: ValidationInfo) -> date | None:
        return check_date_order("from_date", to_date, info)


class SavedViewResponse(ResponseSchema):
    id: UUID
    user_id: UUID
    name: str
    store_ids: list[UUID]
    statuses: list[TicketStatus]
    priorities: list[TicketPriority]
    assignee: str
    from_date: date | None
    to_date: date | None
