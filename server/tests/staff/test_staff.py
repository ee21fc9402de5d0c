async def list_staff_names(client):
    return [member["name"] for member in (await client.get("/staff")).json()["items"]]


async def test_profile_lists_only_the_users_stores(agent_client, other_store):
    profile = (await agent_client.get("/me")).json()

    assert [store["name"] for store in profile["stores"]] == ["Store A"]


async def test_profile_says_which_services_are_off(agent_client):
    assert (await agent_client.get("/me")).json()["features"] == {"push": False, "ai": False}


async def test_staff_list_holds_those_who_share_a_store(agent_client, factory, lead, other_store):
    await factory.create_staff_user(other_store, name="Remote Agent")

    assert await list_staff_names(agent_client) == ["Test Agent", "Test Lead"]


async def test_staff_list_leaves_out_inactive_users(agent_client, factory, other_agent):
    await factory.update_row(other_agent, active=False)

    assert await list_staff_names(agent_client) == ["Test Agent"]


async def test_profile_sorts_numbered_stores_by_value(create_staff_client, factory):
    stores = [await factory.create_store(name) for name in ("Store 10", "store 2")]
    client = await create_staff_client(await factory.create_staff_user(*stores))

    profile = (await client.get("/me")).json()

    assert [store["name"] for store in profile["stores"]] == ["store 2", "Store 10"]
