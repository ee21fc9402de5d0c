from counterdesk.saved_replies import service

REPLY = {"title": "Restart", "body": "Hi {requester}, please restart it."}


async def create_reply(client, scope):
    return await client.post("/saved-replies", json=REPLY | {"scope": scope})


async def list_replies(client):
    return (await client.get("/saved-replies")).json()["items"]


async def test_personal_reply_is_hidden_from_a_lead(agent_client, lead_client):
    await create_reply(agent_client, "personal")

    assert await list_replies(lead_client) == []


async def test_agent_sees_a_team_reply_as_read_only(agent_client, lead_client):
    await create_reply(lead_client, "team")

    [reply] = await list_replies(agent_client)
    assert (reply["title"], reply["canEdit"]) == ("Restart", False)


async def test_agent_cannot_create_a_team_reply(agent_client):
    assert (await create_reply(agent_client, "team")).status_code == 403


async def test_agent_cannot_make_a_team_reply_personal(agent_client, lead_client):
    reply = (await create_reply(lead_client, "team")).json()

    assert (await agent_client.put(f"/saved-replies/{reply['id']}", json=REPLY)).status_code == 403


async def test_agent_cannot_delete_a_team_reply(agent_client, lead_client):
    reply = (await create_reply(lead_client, "team")).json()

    assert (await agent_client.delete(f"/saved-replies/{reply['id']}")).status_code == 403


async def test_author_can_edit_a_reply(agent_client):
    reply = (await create_reply(agent_client, "personal")).json()

    await agent_client.put(f"/saved-replies/{reply['id']}", json=REPLY | {"title": "Reboot"})

    assert [reply["title"] for reply in await list_replies(agent_client)] == ["Reboot"]


async def test_deleted_reply_is_gone(agent_client):
    reply = (await create_reply(agent_client, "personal")).json()

    await agent_client.delete(f"/saved-replies/{reply['id']}")

    assert await list_replies(agent_client) == []


async def test_reply_past_the_limit_is_refused(agent_client, monkeypatch):
    monkeypatch.setattr(service, "MAX_REPLIES_PER_SCOPE", 1)
    await create_reply(agent_client, "personal")

    assert (await create_reply(agent_client, "personal")).json()["code"] == "limit_reached"
