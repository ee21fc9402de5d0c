"""Listing, searching and counting tickets."""

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.current_user import Principal
from counterdesk.auth.scope import build_ticket_scope
from counterdesk.core.database import match_any_id
from counterdesk.core.schemas import Page
from counterdesk.models.ticket import UNRESOLVED_STATUSES, Ticket
from counterdesk.tickets.filters import (
    TicketFilter,
    TicketListParameters,
    build_assignee_condition,
    build_filter_conditions,
)
from counterdesk.tickets.paging import PAGE_SIZE, build_cursor_condition, encode_cursor, get_order
from counterdesk.tickets.queries import IS_UNREAD, USER_TICKET_QUERY, get_row_dicts
from counterdesk.tickets.schemas import TicketCounts, TicketListItem
from counterdesk.tickets.search.matching import find_matching_ticket_ids
from counterdesk.tickets.search.passages import load_passages
from counterdesk.tickets.search.ticket_numbers import parse_ticket_number


async def load_ticket_page(
    session: AsyncSession, user: Principal, parameters: TicketListParameters
) -> Page[TicketListItem]:
    default_statuses = () if parameters.query else UNRESOLVED_STATUSES
    conditions = build_filter_conditions(user, parameters, default_statuses=default_statuses)
    if parameters.assignee != "anyone":
        conditions.append(build_assignee_condition(user, parameters.assignee))
    if parameters.cursor is not None:
        conditions.append(build_cursor_condition(parameters.sort, parameters.cursor))

    if parameters.query is None:
        items = await load_items(session, user, parameters, conditions)
    else:
        items = await search_items(session, user, parameters, conditions, parameters.query)
    page_items = items[:PAGE_SIZE]
    next_cursor = encode_cursor(parameters.sort, page_items[-1]) if items[PAGE_SIZE:] else None
    return Page[TicketListItem](items=page_items, next_cursor=next_cursor)


async def load_items(
    session: AsyncSession,
    user: Principal,
    parameters: TicketListParameters,
    conditions: list[ColumnElement[bool]],
) -> list[TicketListItem]:
    """Load one page and one more item, which shows whether a next page exists."""
    statement = (
        USER_TICKET_QUERY.where(*conditions)
        .order_by(*get_order(parameters.sort))
        .limit(PAGE_SIZE + 1)
    )
    result = await session.execute(statement, {"user_id": user.id})
    return [TicketListItem.model_validate(row) for row in get_row_dicts(result)]


async def search_items(
    session: AsyncSession,
    user: Principal,
    parameters: TicketListParameters,
    conditions: list[ColumnElement[bool]],
    query: str,
) -> list[TicketListItem]:
    """Return the ticket with that number, on the first page, and then the text matches."""
    items = []
    number = parse_ticket_number(query)
    if number is not None:
        if parameters.cursor is None:
            number_conditions = [*conditions, Ticket.number == number]
            items = await load_items(session, user, parameters, number_conditions)
        if query.startswith("#"):
            return items
        conditions = [*conditions, Ticket.number != number]

    ticket_ids = await find_matching_ticket_ids(session, query, conditions, parameters.sort)
    if ticket_ids:
        id_conditions = [build_ticket_scope(user), match_any_id(Ticket.id, ticket_ids)]
        matches = await load_items(session, user, parameters, id_conditions)
        passages = await load_passages(session, query, ticket_ids)
        for item in matches:
            item.passage = passages.get(item.id)
        items += matches
    return items


async def count_tickets(
    session: AsyncSession, user: Principal, ticket_filter: TicketFilter
) -> TicketCounts:
    """Count each segment under the filter. The unread count, which badges show, ignores it."""
    conditions = build_filter_conditions(user, ticket_filter, default_statuses=UNRESOLVED_STATUSES)
    unread_count = (
        select(func.count(Ticket.id))
        .where(build_ticket_scope(user), Ticket.status.in_(UNRESOLVED_STATUSES), IS_UNREAD)
        .correlate(None)
        .scalar_subquery()
    )
    statement = select(
        func.count(Ticket.id).label("all_open"),
        func.count().filter(build_assignee_condition(user, "me")).label("mine"),
        func.count().filter(build_assignee_condition(user, "unassigned")).label("unassigned"),
        unread_count.label("unread"),
    ).where(*conditions)
    result = await session.execute(statement, {"user_id": user.id})
    return TicketCounts.model_validate(result.one())
