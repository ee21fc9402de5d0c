import pytest

from tests.support.api import get_invalid_fields
from tests.support.pushes import DEFAULT_PREFS, put_prefs


async def get_prefs(client):
    return (await client.get("/me/notification-prefs")).json()


async def test_every_alert_is_on_by_default(agent_client):
    assert await get_prefs(agent_client) == DEFAULT_PREFS


async def test_last_saved_prefs_are_returned(agent_client):
    fields = {"quietStart": "22:00", "quietEnd": "07:30", "timeZone": "Europe/London"}
    await put_prefs(agent_client, newTickets=False)

    await put_prefs(agent_client, **fields)

    assert await get_prefs(agent_client) == {**DEFAULT_PREFS, **fields}


async def test_time_zone_that_is_left_out_is_kept(agent_client):
    await put_prefs(agent_client, timeZone="Europe/London")
    toggles = {"newTickets": False, "repliesMine": True, "assignments": True}

    response = await agent_client.put("/me/notification-prefs", json=toggles)

    assert response.json() == {**DEFAULT_PREFS, **toggles, "timeZone": "Europe/London"}


async def test_quiet_start_without_an_end_field_is_refused(agent_client):
    fields = {"newTickets": True, "repliesMine": True, "assignments": True, "quietStart": "22:00"}

    response = await agent_client.put("/me/notification-prefs", json=fields)

    assert get_invalid_fields(response) == ["quietEnd"]


async def test_prefs_belong_to_one_user(agent_client, other_agent_client):
    await put_prefs(agent_client, newTickets=False)

    assert await get_prefs(other_agent_client) == DEFAULT_PREFS


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"quietStart": "22:00", "quietEnd": "22:00"}, "quietEnd"),
        ({"quietStart": "22:00"}, "quietEnd"),
        ({"quietEnd": "07:00"}, "quietEnd"),
        ({"quietStart": "25:00", "quietEnd": "07:00"}, "quietStart"),
        ({"quietStart": "22:00Z", "quietEnd": "07:00"}, "quietStart"),
        ({"timeZone": "Mars/Olympus"}, "timeZone"),
    ],
)
async def test_invalid_prefs_name_the_field(agent_client, fields, expected_field):
    assert get_invalid_fields(await put_prefs(agent_client, **fields)) == [expected_field]
