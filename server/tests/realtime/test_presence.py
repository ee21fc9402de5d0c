from uuid import uuid4

from tests.support.asgi_server import serve_asgi
from tests.support.sockets import connect_socket, receive_frame, send_frame


async def send_presence(socket, ticket_id, activity="viewing"):
    await send_frame(socket, type="presence", ticketId=ticket_id, activity=activity)


async def test_presence_reaches_a_colleague_on_another_process(
    open_socket, app, factory, agent, other_agent, ticket
):
    observer_socket = await open_socket(other_agent)
    access_token = await factory.create_access_token(agent)

    async with serve_asgi(app) as address, connect_socket(address, access_token) as socket:
        await send_presence(socket, ticket.id, "replying")

        assert await receive_frame(observer_socket) == {
            "type": "presence.changed",
            "ticketId": str(ticket.id),
            "userId": str(agent.id),
            "userName": "Test Agent",
            "activity": "replying",
        }


async def test_presence_is_not_sent_to_the_same_user(open_socket, agent, other_agent, ticket):
    socket, colleague_socket = await open_socket(agent), await open_socket(other_agent)

    await send_presence(socket, ticket.id)
    await receive_frame(colleague_socket)
    await send_presence(colleague_socket, ticket.id)

    assert (await receive_frame(socket))["userName"] == "Other Agent"


async def test_presence_is_not_sent_to_a_user_without_access(
    open_socket, factory, agent, lead, ticket, other_store
):
    other_store_ticket = await factory.create_ticket(other_store)
    agent_socket, lead_socket = await open_socket(agent), await open_socket(lead)

    await send_presence(lead_socket, other_store_ticket.id)
    await send_presence(lead_socket, ticket.id)

    assert (await receive_frame(agent_socket))["ticketId"] == str(ticket.id)


async def test_presence_on_an_inaccessible_or_unknown_ticket_is_ignored(
    open_socket, factory, agent, lead, ticket, other_store
):
    other_store_ticket = await factory.create_ticket(other_store)
    agent_socket, lead_socket = await open_socket(agent), await open_socket(lead)

    await send_presence(agent_socket, other_store_ticket.id)
    await send_presence(agent_socket, uuid4())
    await send_presence(agent_socket, ticket.id)

    assert (await receive_frame(lead_socket))["ticketId"] == str(ticket.id)


async def test_closing_the_socket_leaves_its_ticket(open_socket, agent, other_agent, ticket):
    socket, colleague_socket = await open_socket(agent), await open_socket(other_agent)
    await send_presence(socket, ticket.id)
    await receive_frame(colleague_socket)

    await socket.close()

    assert (await receive_frame(colleague_socket))["activity"] == "left"
