"""Replays the demo tickets in order of time, with the clock set to each step's moment."""

from collections.abc import Awaitable, Callable, Iterator
from datetime import datetime
from functools import partial

import time_machine
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.core.context import AppContext
from counterdesk.models.base import get_current_time
from dev.demo.company import Company
from dev.demo.schemas import DemoTicket, RequesterStep, read_tickets
from dev.demo.ticket_replay import TicketReplay

TimedAction = tuple[datetime, Callable[[], Awaitable[None]]]


def list_actions(replay: TicketReplay, ticket: DemoTicket, now: datetime) -> Iterator[TimedAction]:
    action_time = now - ticket.opened
    yield action_time, replay.open_ticket
    for step in ticket.steps:
        action_time += step.after
        if isinstance(step, RequesterStep):
            yield action_time, partial(replay.apply_requester_step, step)
        else:
            yield action_time, partial(replay.apply_staff_step, step)
    if action_time > now:
        raise ValueError(f"the steps of {ticket.subject!r} take longer than opened={ticket.opened}")
    if not ticket.unread:
        yield now, replay.mark_read_for_all_staff


async def replay_tickets(context: AppContext, session: AsyncSession, company: Company) -> None:
    now = get_current_time()
    actions = [
        action
        for ticket in read_tickets()
        for action in list_actions(TicketReplay(context, session, company, ticket), ticket, now)
    ]
    for action_time, run_action in sorted(actions, key=lambda action: action[0]):
        with time_machine.travel(action_time):
            await run_action()
            # Column defaults read the clock when their row is flushed.
            await session.flush()
