from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from counterdesk.models.ticket import TicketPriority, TicketStatus
from counterdesk.tickets.rules import (
    get_allowed_statuses,
    get_overdue_time,
    get_status_after_assignment,
    get_status_after_requester_message,
    needs_follow_up_ticket,
)

NOW = datetime(2027, 3, 10, tzinfo=UTC)


@st.composite
def status_histories(draw):
    """Draw the statuses that a ticket passes through under any sequence of events."""
    history = [TicketStatus.NEW]
    for _ in range(draw(st.integers(1, 20))):
        status = history[-1]
        next_statuses = [
            *get_allowed_statuses(status),
            get_status_after_requester_message(status),
            get_status_after_assignment(status, "user-id"),
            get_status_after_assignment(status, None),
        ]
        history.append(draw(st.sampled_from(next_statuses)))
    return history


def get_predecessors(history, status):
    return {history[index - 1] for index in range(1, len(history)) if history[index] is status}


@given(status_histories())
def test_ticket_never_returns_to_new(history):
    assert get_predecessors(history, TicketStatus.NEW) <= {"new"}


@given(status_histories())
def test_ticket_closes_only_from_resolved(history):
    assert get_predecessors(history, TicketStatus.CLOSED) <= {"resolved", "closed"}


@given(st.sampled_from(TicketStatus))
def test_requester_message_always_leaves_the_ticket_with_staff(status):
    assert get_status_after_requester_message(status) in {"new", "open"}


def test_ticket_closed_for_exactly_7_days_needs_no_follow_up():
    assert not needs_follow_up_ticket(NOW - timedelta(days=7), NOW)


def test_ticket_closed_for_over_7_days_needs_a_follow_up():
    assert needs_follow_up_ticket(NOW - timedelta(days=7, seconds=1), NOW)


@pytest.mark.parametrize(
    ("priority", "expected_minutes"), [("urgent", 15), ("high", 60), ("normal", 240), ("low", 1440)]
)
def test_wait_is_overdue_after_the_threshold_of_its_priority(priority, expected_minutes):
    overdue_time = get_overdue_time(NOW, TicketPriority(priority))

    assert overdue_time == NOW + timedelta(minutes=expected_minutes)
