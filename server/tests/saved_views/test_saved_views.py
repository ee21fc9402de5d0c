import pytest

from counterdesk.saved_views import service
from tests.support.api import get_invalid_fields


async def create_view(client, **fields):
    return await client.post("/saved-views", json={"name": "Urgent A", **fields})


async def list_view_names(client):
    return [view["name"] for view in (await client.get("/saved-views")).json()["items"]]


async def test_view_keeps_every_field(agent_client, store):
    fields = {
        "storeIds": [str(store.id)],
        "statuses": ["open"],
        "priorities": ["urgent"],
        "assignee": "me",
        "fromDate": "2027-01-01",
        "toDate": "2027-01-31",
    }
    await create_view(agent_client, **fields)

    [view] = (await agent_client.get("/saved-views")).json()["items"]
    assert {name: view[name] for name in fields} == fields


async def test_view_keeps_a_store_that_the_user_lacks(agent_client, other_store):
    response = await create_view(agent_client, storeIds=[str(other_store.id)])

    assert response.json()["storeIds"] == [str(other_store.id)]


async def test_view_can_be_renamed(agent_client):
    view = (await create_view(agent_client)).json()

    await agent_client.patch(f"/saved-views/{view['id']}", json={"name": "Fires"})

    assert await list_view_names(agent_client) == ["Fires"]


async def test_deleted_view_is_gone(agent_client):
    view = (await create_view(agent_client)).json()

    await agent_client.delete(f"/saved-views/{view['id']}")

    assert await list_view_names(agent_client) == []


async def test_colleague_does_not_see_the_view(agent_client, other_agent_client):
    await create_view(agent_client)

    assert await list_view_names(other_agent_client) == []


async def test_colleague_cannot_delete_the_view(agent_client, other_agent_client):
    view = (await create_view(agent_client)).json()

    assert (await other_agent_client.delete(f"/saved-views/{view['id']}")).status_code == 404


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"name": "  "}, "name"),
        ({"name": "x" * 41}, "name"),
        ({"fromDate": "2027-02-01", "toDate": "2027-01-01"}, "toDate"),
    ],
)
async def test_invalid_field_is_named(agent_client, fields, expected_field):
    assert get_invalid_fields(await create_view(agent_client, **fields)) == [expected_field]


async def test_view_past_the_limit_is_refused(agent_client, monkeypatch):
    monkeypatch.setattr(service, "MAX_VIEWS_PER_USER", 1)
    await create_view(agent_client)

    assert (await create_view(agent_client)).json()["code"] == "limit_reached"
