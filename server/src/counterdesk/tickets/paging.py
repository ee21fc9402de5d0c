"""Sort orders of the inbox, and keyset cursors into them."""

import base64
from datetime import UTC, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, UnaryExpression, func, tuple_

from counterdesk.core.errors import InvalidFieldError
from counterdesk.core.schemas import UtcTime
from counterdesk.models.ticket import Ticket
from counterdesk.tickets.schemas import TicketResponse

PAGE_SIZE = 30

# Sorts the tickets on which nobody waits after all others.
NOT_WAITING_TIME = datetime(8000, 1, 1, tzinfo=UTC)
WAITING_KEY = func.coalesce(Ticket.waiting_since, NOT_WAITING_TIME)


class TicketSort(StrEnum):
    ACTIVITY = "activity"
    WAITING = "waiting"


CURSOR_ADAPTER = TypeAdapter(tuple[TicketSort, UtcTime, UtcTime, UUID])


def get_order(sort: TicketSort) -> list[UnaryExpression[Any]]:
    activity_order: list[UnaryExpression[Any]] = [Ticket.last_message_at.desc(), Ticket.id.desc()]
    return [WAITING_KEY.asc(), *activity_order] if sort is TicketSort.WAITING else activity_order


def encode_cursor(sort: TicketSort, last_ticket: TicketResponse) -> str:
    waiting_key = last_ticket.waiting_since or NOT_WAITING_TIME
    position = (sort, waiting_key, last_ticket.last_message_at, last_ticket.id)
    return base64.urlsafe_b64encode(CURSOR_ADAPTER.dump_json(position)).decode()


def build_cursor_condition(sort: TicketSort, cursor: str) -> ColumnElement[bool]:
    try:
        cursor_sort, waiting_key, last_message_at, ticket_id = CURSOR_ADAPTER.validate_json(
            base64.urlsafe_b64decode(cursor)
        )
    except ValueError as error:
        raise InvalidFieldError("cursor", "cursor must be a nextCursor value.") from error
    if cursor_sort is not sort:
        raise InvalidFieldError("cursor", f"cursor belongs to sort={cursor_sort}, not {sort}.")

    is_older = tuple_(Ticket.last_message_at, Ticket.id) < (last_message_at, ticket_id)
    if sort is TicketSort.ACTIVITY:
        return is_older
    return (WAITING_KEY > waiting_key) | ((WAITING_KEY == waiting_key) & is_older)  # noqa: SIM300
