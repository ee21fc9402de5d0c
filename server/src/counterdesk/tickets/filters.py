"""The inbox's query parameters, and the SQL conditions that they stand for."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import (
    AfterValidator,
    Field,
    ValidationInfo,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    field_validator,
)
from sqlalchemy import ColumnElement

from counterdesk.auth.current_user import Principal
from counterdesk.auth.scope import build_store_condition, build_ticket_scope
from counterdesk.core.schemas import (
    CalendarDate,
    RequestSchema,
    SingleLineText,
    TimeZoneName,
    check_date_order,
)
from counterdesk.models.ticket import Ticket, TicketPriority, TicketStatus
from counterdesk.tickets.paging import TicketSort
from counterdesk.tickets.search.folding import fold_text

MIN_QUERY_LENGTH = 2
MAX_QUERY_LENGTH = 200


def check_folded_length(query: str) -> str:
    if len(fold_text(query)) < MIN_QUERY_LENGTH:
        raise ValueError(f"must have at least {MIN_QUERY_LENGTH} characters, accents aside")
    return query


def report_one_assignee_error(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    """Replace the error of each union member with one error on the field itself."""
    try:
        return validate(value)
    except ValueError:
        raise ValueError("must be anyone, me, unassigned or a staff user's id") from None


SearchText = Annotated[
    SingleLineText,
    Field(min_length=MIN_QUERY_LENGTH, max_length=MAX_QUERY_LENGTH),
    AfterValidator(check_folded_length),
]
AssigneeChoice = Annotated[
    Literal["anyone", "me", "unassigned"] | UUID, WrapValidator(report_one_assignee_error)
]


class TicketFilter(RequestSchema):
    store_id: list[UUID] = []
    status: list[TicketStatus] = []
    priority: list[TicketPriority] = []
    created_from: CalendarDate | None = None
    created_to: CalendarDate | None = None
    time_zone: TimeZoneName = "UTC"

    @field_validator("created_to")
    @classmethod
    def check_created_to(cls, created_to: date | None, info: ValidationInfo) -> date | None:
        return check_date_order("created_from", created_to, info)


class TicketListParameters(TicketFilter):
    query: SearchText | None = None
    assignee: AssigneeChoice = "anyone"
    sort: TicketSort = TicketSort.ACTIVITY
    cursor: str | None = None


def build_filter_conditions(
    user: Principal, ticket_filter: TicketFilter, *, default_statuses: Sequence[TicketStatus]
) -> list[ColumnElement[bool]]:
    conditions = [build_ticket_scope(user)]
    if ticket_filter.store_id:
        conditions.append(build_store_condition(ticket_filter.store_id))
    if statuses := ticket_filter.status or default_statuses:
        conditions.append(Ticket.status.in_(statuses))
    if ticket_filter.priority:
        conditions.append(Ticket.priority.in_(ticket_filter.priority))

    time_zone = ZoneInfo(ticket_filter.time_zone)
    if ticket_filter.created_from:
        start = datetime.combine(ticket_filter.created_from, time.min, time_zone)
        conditions.append(Ticket.created_at >= start)
    if ticket_filter.created_to:
        end = datetime.combine(ticket_filter.created_to + timedelta(days=1), time.min, time_zone)
        conditions.append(Ticket.created_at < end)
    return conditions


def build_assignee_condition(
    user: Principal, assignee: Literal["me", "unassigned"] | UUID
) -> ColumnElement[bool]:
    if assignee == "unassigned":
        return Ticket.assignee_id.is_(None)
    return Ticket.assignee_id == (user.id if assignee == "me" else assignee)
