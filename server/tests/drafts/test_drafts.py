from tests.support.api import send_message

EARLIER = "2027-01-05T12:00:00Z"
LATER = "2027-01-05T12:00:01Z"


async def save_draft(client, ticket, body, updated_at, **fields):
    return await client.put(
        f"/tickets/{ticket.id}/draft",
        json={"body": body, "kind": "reply", "updatedAt": updated_at, **fields},
    )


async def list_draft_bodies(client):
    return [draft["body"] for draft in (await client.get("/drafts")).json()["items"]]


async def test_draft_keeps_its_mode_and_exact_text(agent_client, ticket):
    await save_draft(agent_client, ticket, " Check the\n", EARLIER, kind="note")

    [draft] = (await agent_client.get("/drafts")).json()["items"]
    assert (draft["body"], draft["kind"]) == (" Check the\n", "note")


async def test_newer_draft_replaces_the_older(agent_client, ticket):
    await save_draft(agent_client, ticket, "Old", EARLIER)
    await save_draft(agent_client, ticket, "New", LATER)

    assert await list_draft_bodies(agent_client) == ["New"]


async def test_older_save_is_answered_with_the_newer_draft(agent_client, ticket):
    await save_draft(agent_client, ticket, "New", LATER)

    assert (await save_draft(agent_client, ticket, "Old", EARLIER)).json()["body"] == "New"


async def test_save_over_unseen_text_is_a_conflict(agent_client, ticket):
    await save_draft(agent_client, ticket, "From the tablet", EARLIER)

    response = await save_draft(agent_client, ticket, "From the phone", LATER, baseUpdatedAt=None)

    assert (response.status_code, response.json()["code"]) == (409, "draft_changed")


async def test_save_over_synced_text_succeeds(agent_client, ticket):
    await save_draft(agent_client, ticket, "Old", EARLIER)

    await save_draft(agent_client, ticket, "New", LATER, baseUpdatedAt=EARLIER)

    assert await list_draft_bodies(agent_client) == ["New"]


async def test_send_blanks_the_draft(agent_client, ticket):
    await save_draft(agent_client, ticket, "Hello", EARLIER)

    await send_message(agent_client, ticket, "Hello", draftUpdatedAt=EARLIER)

    assert await list_draft_bodies(agent_client) == []


async def test_autosave_that_lands_after_the_send_restores_nothing(agent_client, ticket):
    await send_message(agent_client, ticket, "Hello", draftUpdatedAt=EARLIER)

    await save_draft(agent_client, ticket, "Hello", EARLIER)

    assert await list_draft_bodies(agent_client) == []


async def test_send_keeps_a_newer_draft(agent_client, ticket):
    await save_draft(agent_client, ticket, "And another point", LATER)

    await send_message(agent_client, ticket, "Hello", draftUpdatedAt=EARLIER)

    assert await list_draft_bodies(agent_client) == ["And another point"]


async def test_send_keeps_an_older_draft_that_the_sender_does_not_know(agent_client, ticket):
    await save_draft(agent_client, ticket, "From the tablet", EARLIER)

    await send_message(
        agent_client, ticket, "Hello", draftUpdatedAt=LATER, knownDraftVersions=[LATER]
    )

    assert await list_draft_bodies(agent_client) == ["From the tablet"]


async def test_send_blanks_an_older_draft_that_the_sender_knows(agent_client, ticket):
    await save_draft(agent_client, ticket, "Hel", EARLIER)

    await send_message(
        agent_client, ticket, "Hello", draftUpdatedAt=LATER, knownDraftVersions=[EARLIER, LATER]
    )

    assert await list_draft_bodies(agent_client) == []


async def test_draft_is_private_to_its_author(agent_client, other_agent_client, ticket):
    await save_draft(agent_client, ticket, "Hello", EARLIER)

    assert await list_draft_bodies(other_agent_client) == []


async def test_draft_of_a_moved_ticket_is_hidden(agent_client, factory, ticket, other_store):
    await save_draft(agent_client, ticket, "Hello", EARLIER)

    await factory.update_row(ticket, store_id=other_store.id)

    assert await list_draft_bodies(agent_client) == []
