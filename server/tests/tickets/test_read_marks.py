from tests.support.api import get_invalid_fields, get_ticket, list_messages, send_message


async def mark_read(client, ticket, message_id):
    return await client.put(f"/tickets/{ticket.id}/read", json={"messageId": str(message_id)})


async def is_unread(client, ticket):
    return (await get_ticket(client, ticket))["unread"]


async def test_new_ticket_is_unread(agent_client, ticket):
    assert await is_unread(agent_client, ticket)


async def test_reading_the_newest_message_clears_unread(agent_client, factory, ticket):
    message = await factory.add_requester_message(ticket)

    await mark_read(agent_client, ticket, message.id)

    assert not await is_unread(agent_client, ticket)


async def test_message_newer_than_the_displayed_one_stays_unread(agent_client, factory, ticket):
    displayed_message = await factory.add_requester_message(ticket)
    await factory.add_requester_message(ticket)

    await mark_read(agent_client, ticket, displayed_message.id)

    assert await is_unread(agent_client, ticket)


async def test_read_mark_never_moves_backward(agent_client, factory, ticket):
    await factory.add_requester_message(ticket)
    [newer_message, older_message] = await list_messages(agent_client, ticket)
    await mark_read(agent_client, ticket, newer_message["id"])

    response = await mark_read(agent_client, ticket, older_message["id"])

    assert response.json()["lastReadAt"] == newer_message["createdAt"]


async def test_reply_is_unread_for_colleagues_only(agent_client, other_agent_client, ticket):
    await send_message(agent_client, ticket)

    assert not await is_unread(agent_client, ticket)
    assert await is_unread(other_agent_client, ticket)


async def test_message_of_another_ticket_is_refused(agent_client, factory, store, ticket):
    message = await factory.add_requester_message(await factory.create_ticket(store))

    assert get_invalid_fields(await mark_read(agent_client, ticket, message.id)) == ["messageId"]
