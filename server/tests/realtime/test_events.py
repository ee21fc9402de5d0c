from counterdesk.models.message import DeliveryState, Message
from counterdesk.tickets.delivery_state import record_delivery_result
from tests.support.api import get_ticket, send_message
from tests.support.query_log import record_queries
from tests.support.sockets import receive_frame


async def move_ticket(client, ticket, store):
    response = await client.patch(f"/tickets/{ticket.id}", json={"storeId": str(store.id)})
    response.raise_for_status()


async def test_new_ticket_arrives_before_its_first_message(open_socket, agent, factory, store):
    socket = await open_socket(agent)

    await factory.create_ticket(store, subject="Till frozen", body="It shows a white screen.")

    first_frame, second_frame = await receive_frame(socket), await receive_frame(socket)
    assert first_frame["type"] == "ticket.created"
    assert first_frame["ticket"]["subject"] == "Till frozen"
    assert second_frame["type"] == "message.created"
    assert second_frame["message"]["body"] == "It shows a white screen."


async def test_event_carries_the_ticket_as_a_fresh_load_returns_it(
    open_socket, agent, other_agent_client, ticket
):
    socket = await open_socket(agent)

    await send_message(other_agent_client, ticket)

    frame = await receive_frame(socket, "message.created")
    loaded_ticket = await get_ticket(other_agent_client, ticket)
    del loaded_ticket["unread"], loaded_ticket["lastReadAt"]
    assert frame["ticket"] == loaded_ticket


async def test_header_edit_says_who_changed_what(open_socket, agent, lead, lead_client, ticket):
    socket = await open_socket(agent)

    await lead_client.patch(f"/tickets/{ticket.id}", json={"priority": "urgent"})

    frame = await receive_frame(socket, "ticket.updated")
    assert frame["actorId"] == str(lead.id)
    assert frame["changeSummary"] == "Test Lead set priority to Urgent"


async def test_assignment_arrives_with_the_assignee(open_socket, agent, lead_client, ticket):
    socket = await open_socket(agent)

    await lead_client.put(f"/tickets/{ticket.id}/assignee", json={"assigneeId": str(agent.id)})

    frame = await receive_frame(socket, "assignment.changed")
    assert frame["ticket"]["assigneeName"] == "Test Agent"


async def test_delivery_result_arrives_with_a_higher_message_version(
    open_socket, agent, agent_client, context, ticket
):
    reply = (await send_message(agent_client, ticket)).json()
    socket = await open_socket(agent)

    async with context.begin_transaction() as session:
        message = await session.get_one(Message, reply["id"])
        await record_delivery_result(session, message, DeliveryState.SENT)

    frame = await receive_frame(socket, "message.updated")
    assert frame["message"]["deliveryState"] == "sent"
    assert frame["message"]["version"] > reply["version"]


async def test_events_of_another_store_are_not_sent(
    open_socket, agent, factory, store, other_store
):
    socket = await open_socket(agent)

    await factory.create_ticket(other_store)
    own_ticket = await factory.create_ticket(store)

    assert (await receive_frame(socket))["ticket"]["id"] == str(own_ticket.id)


async def test_move_sends_only_the_id_to_a_user_who_loses_the_ticket(
    open_socket, agent, lead_client, ticket, other_store
):
    socket = await open_socket(agent)

    await move_ticket(lead_client, ticket, other_store)

    assert await receive_frame(socket) == {"type": "ticket.removed", "ticketId": str(ticket.id)}


async def test_move_is_no_removal_for_a_user_of_both_stores(
    open_socket, lead, lead_client, factory, ticket, store, other_store
):
    socket = await open_socket(lead)

    await move_ticket(lead_client, ticket, other_store)
    await factory.create_ticket(store)

    frame_types = [(await receive_frame(socket))["type"] for _ in range(3)]
    assert frame_types == ["message.created", "ticket.updated", "ticket.created"]


async def test_event_is_loaded_once_for_all_sockets(
    open_socket, socket_app, agent, agent_client, ticket
):
    sockets = [await open_socket(agent) for _ in range(10)]

    with record_queries(socket_app.state.context) as statements:
        await send_message(agent_client, ticket)
        for socket in sockets:
            await receive_frame(socket, "ticket.updated")

    # The reply makes two events, which may be loaded together.
    assert len(statements) <= 4
