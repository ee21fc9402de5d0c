"""Who gets a push, and what it says."""

from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from counterdesk.core.errors import InvalidFieldError
from counterdesk.core.text import collapse_whitespace, truncate_text
from counterdesk.models.notification import NotificationPrefs
from counterdesk.models.outbox import PushTrigger

MAX_PUSH_BODY_LENGTH = 80
MAX_PUSH_AGE = timedelta(hours=1)
FIRST_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 60


def is_trigger_enabled(prefs: NotificationPrefs, trigger: PushTrigger) -> bool:
    match trigger:
        case PushTrigger.NEW_TICKET | PushTrigger.UNASSIGNED_REPLY:
            return prefs.new_tickets
        case PushTrigger.ASSIGNEE_REPLY:
            return prefs.replies_mine
        case PushTrigger.ASSIGNMENT:
            return prefs.assignments
        case PushTrigger.DELIVERY_FAILURE:
            return True


def check_quiet_hours(start: time | None, end: time | None) -> None:
    if (start is None) != (end is None):
        raise InvalidFieldError("quietEnd", "Quiet hours need both a start and an end time.")
    if start is not None and start == end:
        raise InvalidFieldError("quietEnd", "Quiet hours can't start and end at the same time.")


def is_in_quiet_hours(prefs: NotificationPrefs, now: datetime) -> bool:
    """Compare wall-clock times in the user's time zone. The start is inside, the end outside."""
    if prefs.quiet_start is None or prefs.quiet_end is None:
        return False
    local_time = now.astimezone(ZoneInfo(prefs.time_zone)).time()
    if prefs.quiet_start < prefs.quiet_end:
        return prefs.quiet_start <= local_time < prefs.quiet_end
    return local_time >= prefs.quiet_start or local_time < prefs.quiet_end


def is_push_allowed(
    prefs: NotificationPrefs, trigger: PushTrigger, *, is_urgent: bool, now: datetime
) -> bool:
    return is_trigger_enabled(prefs, trigger) and (is_urgent or not is_in_quiet_hours(prefs, now))


def format_push_title(*, store_name: str, ticket_number: int, subject: str) -> str:
    return f"[{store_name}] #{ticket_number}: {subject}"


def format_push_body(trigger: PushTrigger, message_body: str) -> str:
    if trigger is PushTrigger.DELIVERY_FAILURE:
        return "Your reply wasn't delivered. Open the ticket to retry."
    return truncate_text(collapse_whitespace(message_body), MAX_PUSH_BODY_LENGTH)


def get_retry_delay(attempt_count: int) -> timedelta:
    return timedelta(
        seconds=min(FIRST_RETRY_DELAY_SECONDS * attempt_count, MAX_RETRY_DELAY_SECONDS)
    )
