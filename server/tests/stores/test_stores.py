from tests.support.api import get_invalid_fields


async def test_store_note_is_shared_with_colleagues(agent_client, other_agent_client, store):
    await agent_client.patch(f"/stores/{store.id}", json={"storeNote": "Fibre, two tills"})

    response = await other_agent_client.get(f"/stores/{store.id}")

    assert response.json()["storeNote"] == "Fibre, two tills"


async def test_edit_of_an_outdated_note_is_a_conflict(agent_client, factory, store):
    await factory.update_row(store, store_note="Fibre")

    response = await agent_client.patch(
        f"/stores/{store.id}", json={"storeNote": "Two tills", "expectedStoreNote": ""}
    )

    assert (response.status_code, response.json()["code"]) == (409, "store_note_changed")


async def test_store_note_over_the_limit_is_refused(agent_client, store):
    response = await agent_client.patch(f"/stores/{store.id}", json={"storeNote": "x" * 2_001})

    assert get_invalid_fields(response) == ["storeNote"]


async def test_requesters_can_be_searched(agent_client, factory, store):
    await factory.create_requester(store, name="Day Manager", contact="day@example.com")
    await factory.create_requester(store, name="Night Manager", contact="night@example.com")

    response = await agent_client.get(f"/stores/{store.id}/requesters", params={"query": "NIGHT"})

    assert [item["name"] for item in response.json()["items"]] == ["Night Manager"]
