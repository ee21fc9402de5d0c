"""Assigning tickets."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.current_user import Principal
from counterdesk.auth.scope import build_store_condition, build_ticket_scope, select_store_staff
from counterdesk.core.errors import ConflictError, ForbiddenError, InvalidFieldError
from counterdesk.core.events import TicketEvent, publish_events
from counterdesk.models.outbox import PushTrigger
from counterdesk.models.staff import StaffRole, StaffUser
from counterdesk.models.ticket import UNRESOLVED_STATUSES, Ticket
from counterdesk.tickets.locking import select_tickets_for_update
from counterdesk.tickets.push_triggers import queue_pushes
from counterdesk.tickets.rules import can_change_assignee, get_status_after_assignment
from counterdesk.tickets.schemas import AssigneeOption, AssigneeUpdate, TicketResponse
from counterdesk.tickets.thread import append_system_message


async def change_assignee(
    session: AsyncSession, user: Principal, ticket: Ticket, update: AssigneeUpdate
) -> None:
    if update.assignee_id == ticket.assignee_id:
        return
    has_expectation = "expected_assignee_id" in update.model_fields_set
    if has_expectation and update.expected_assignee_id != ticket.assignee_id:
        raise ConflictError(await describe_assignee(session, ticket), code="assignee_changed")
    if not can_change_assignee(
        role=user.role,
        user_id=user.id,
        current_assignee_id=ticket.assignee_id,
        assignee_id=update.assignee_id,
    ):
        raise ForbiddenError("Only a team lead can assign or unassign someone else.")

    assignee = None
    if update.assignee_id is not None:
        assignee = await lock_new_assignee(session, ticket, update.assignee_id)
        if assignee is None:
            raise InvalidFieldError("assigneeId", "That person has no access to this store.")
    await set_assignee(session, ticket, assignee, actor=user)


async def describe_assignee(session: AsyncSession, ticket: Ticket) -> str:
    if ticket.assignee_id is None:
        return "This ticket is no longer assigned."
    assignee = await session.get_one(StaffUser, ticket.assignee_id)
    return f"{assignee.name} already has this ticket."


async def lock_new_assignee(
    session: AsyncSession, ticket: Ticket, user_id: UUID
) -> StaffUser | None:
    """Return the user if they have access, which then cannot end before this transaction does.

    A concurrent revocation would otherwise miss this ticket when it unassigns the user's tickets.
    """
    return await session.scalar(
        select_store_staff(ticket.store_id)
        .where(StaffUser.id == user_id)
        .with_for_update(read=True)
    )


async def set_assignee(
    session: AsyncSession, ticket: Ticket, assignee: StaffUser | None, *, actor: Principal | None
) -> None:
    ticket.assignee_id = assignee.id if assignee else None
    ticket.status = get_status_after_assignment(ticket.status, ticket.assignee_id)
    body = f"Assigned to {assignee.name}" if assignee else "Unassigned"
    message = await append_system_message(session, ticket, body, actor=actor)
    event = TicketEvent(
        type="assignment.changed",
        ticket_id=ticket.id,
        actor_id=actor and actor.id,
        change_summary=summarize_assignment(actor, assignee),
    )
    await publish_events(session, event)
    if assignee and assignee.id != event.actor_id:
        await queue_pushes(
            session, ticket, message, PushTrigger.ASSIGNMENT, recipient_id=assignee.id
        )


def summarize_assignment(actor: Principal | None, assignee: StaffUser | None) -> str:
    if actor is None:
        return "This ticket is now unassigned"
    if assignee is None:
        return f"{actor.name} unassigned this ticket"
    if assignee.id == actor.id:
        return f"{actor.name} took this ticket"
    return f"{actor.name} assigned this ticket to {assignee.name}"


async def unassign_if_access_ended(session: AsyncSession, ticket: Ticket) -> None:
    if ticket.assignee_id is None:
        return
    statement = select_store_staff(ticket.store_id).where(StaffUser.id == ticket.assignee_id)
    if await session.scalar(statement) is None:
        await set_assignee(session, ticket, None, actor=None)


async def unassign_unresolved_tickets(
    session: AsyncSession, *, user_id: UUID, store_ids: Sequence[UUID]
) -> None:
    statement = select_tickets_for_update(
        Ticket.assignee_id == user_id,
        Ticket.status.in_(UNRESOLVED_STATUSES),
        build_store_condition(store_ids),
    ).order_by(Ticket.number)
    for ticket in await session.scalars(statement):
        await set_assignee(session, ticket, None, actor=None)


async def load_assignee_options(
    session: AsyncSession, user: Principal, ticket: TicketResponse
) -> list[AssigneeOption]:
    """Return the choices that the user may make: themselves first, "Unassigned" last."""
    unresolved_count = (
        select(func.count())
        .where(
            Ticket.assignee_id == StaffUser.id,
            Ticket.status.in_(UNRESOLVED_STATUSES),
            build_ticket_scope(user),
        )
        .scalar_subquery()
    )
    rows = await session.execute(
        select_store_staff(ticket.store_id)
        .add_columns(unresolved_count)
        .order_by(StaffUser.id != user.id, func.lower(StaffUser.name))
    )
    options = [
        AssigneeOption(
            assignee_id=staff.id, name=staff.name, role=staff.role, unresolved_count=count
        )
        for staff, count in rows
    ]
    options.append(
        AssigneeOption(assignee_id=None, name="Unassigned", role=None, unresolved_count=0)
    )
    if user.role is StaffRole.LEAD:
        return options
    only_choice = None if ticket.assignee_id == user.id else user.id
    return [option for option in options if option.assignee_id == only_choice]
