from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import assume, given
from hypothesis import strategies as st

from counterdesk.models.notification import NotificationPrefs
from counterdesk.models.outbox import PushTrigger
from counterdesk.notifications.rules import format_push_body, is_in_quiet_hours, is_push_allowed

MINUTES_PER_DAY = 24 * 60
NOON = datetime(2026, 6, 1, 12, tzinfo=UTC)

minutes_of_day = st.integers(0, MINUTES_PER_DAY - 1)
instants = st.integers(0, 10 * 366 * 86_400).map(lambda seconds: NOON + timedelta(seconds=seconds))
time_zone_names = st.timezone_keys(allow_prefix=False)


def build_prefs(**columns):
    toggles = {"new_tickets": True, "replies_mine": True, "assignments": True}
    return NotificationPrefs(**{**toggles, "time_zone": "UTC", **columns})


def build_quiet_prefs(start_minute, end_minute, time_zone):
    return build_prefs(
        quiet_start=time(*divmod(start_minute, 60)),
        quiet_end=time(*divmod(end_minute, 60)),
        time_zone=time_zone,
    )


@pytest.mark.parametrize(
    ("toggle", "expected_triggers"),
    [
        ("new_tickets", {"new_ticket", "unassigned_reply"}),
        ("replies_mine", {"assignee_reply"}),
        ("assignments", {"assignment"}),
    ],
)
def test_toggle_silences_its_own_triggers_even_when_urgent(toggle, expected_triggers):
    prefs = build_prefs(**{toggle: False})

    silenced_triggers = {
        trigger
        for trigger in PushTrigger
        if not is_push_allowed(prefs, trigger, is_urgent=True, now=NOON)
    }

    assert silenced_triggers == expected_triggers


@pytest.mark.parametrize(
    ("utc_time", "expected"),
    [
        # The clocks go forward: the night runs from 22:00 GMT to 07:00 BST.
        ("2026-03-28T21:59Z", False),
        ("2026-03-28T22:00Z", True),
        ("2026-03-29T01:30Z", True),
        ("2026-03-29T05:59Z", True),
        ("2026-03-29T06:00Z", False),
        # The clocks go back: the night runs from 22:00 BST to 07:00 GMT.
        ("2026-10-24T20:59Z", False),
        ("2026-10-24T21:00Z", True),
        ("2026-10-25T01:30Z", True),
        ("2026-10-25T06:59Z", True),
        ("2026-10-25T07:00Z", False),
    ],
)
def test_quiet_hours_follow_daylight_saving(utc_time, expected):
    prefs = build_prefs(quiet_start=time(22), quiet_end=time(7), time_zone="Europe/London")

    assert is_in_quiet_hours(prefs, datetime.fromisoformat(utc_time)) is expected


@given(minutes_of_day, minutes_of_day, time_zone_names, instants)
def test_quiet_hours_are_the_local_minutes_from_start_up_to_end(start, end, time_zone, now):
    assume(start != end)
    quiet_minutes = {
        (start + offset) % MINUTES_PER_DAY for offset in range((end - start) % MINUTES_PER_DAY)
    }
    local_time = now.astimezone(ZoneInfo(time_zone))

    is_quiet = is_in_quiet_hours(build_quiet_prefs(start, end, time_zone), now)

    assert is_quiet == (local_time.hour * 60 + local_time.minute in quiet_minutes)


@given(minutes_of_day, minutes_of_day, time_zone_names, instants)
def test_swapping_start_and_end_inverts_quiet_hours(start, end, time_zone, now):
    assume(start != end)

    is_quiet = is_in_quiet_hours(build_quiet_prefs(start, end, time_zone), now)

    assert is_in_quiet_hours(build_quiet_prefs(end, start, time_zone), now) is not is_quiet


@given(minutes_of_day, minutes_of_day, time_zone_names, instants, st.sampled_from(PushTrigger))
def test_quiet_hours_never_silence_an_urgent_ticket(start, end, time_zone, now, trigger):
    prefs = build_quiet_prefs(start, end, time_zone)

    assert is_push_allowed(prefs, trigger, is_urgent=True, now=now)


def test_body_of_80_characters_is_kept_whole():
    assert format_push_body(PushTrigger.NEW_TICKET, "x" * 80) == "x" * 80


def test_longer_body_is_cut_to_80_characters_with_the_ellipsis():
    assert format_push_body(PushTrigger.NEW_TICKET, "x" * 81) == "x" * 79 + "…"
