import pytest
from sqlalchemy import text

from counterdesk.administration.access import grant_store_access, revoke_store_access
from counterdesk.auth.sessions import revoke_session
from counterdesk.realtime import handshake, subscribers, ticket_broadcaster
from counterdesk.realtime.listener import APPLICATION_NAME
from tests.support.asgi_server import wait_until
from tests.support.sockets import receive_frame, send_frame, wait_for_close_code


async def terminate_listen_connection(context):
    async with context.begin_transaction() as session:
        await session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND application_name = :name"
            ),
            {"name": APPLICATION_NAME},
        )


async def test_ended_session_closes_its_socket_with_4401(open_socket, agent, context, factory):
    auth_session = await factory.create_auth_session(agent)
    socket = await open_socket(agent, auth_session)

    async with context.begin_transaction() as session:
        await revoke_session(session, auth_session.id)

    assert await wait_for_close_code(socket) == 4401


async def test_ended_session_leaves_the_users_other_socket_open(
    open_socket, agent, context, factory, store
):
    ended_session = await factory.create_auth_session(agent)
    socket = await open_socket(agent)

    async with context.begin_transaction() as session:
        await revoke_session(session, ended_session.id)
    await factory.create_ticket(store)

    assert (await receive_frame(socket))["type"] == "ticket.created"


async def test_revoked_access_closes_with_4409(open_socket, agent, context, store):
    socket = await open_socket(agent)

    async with context.begin_transaction() as session:
        await revoke_store_access(session, agent, [store.id])

    assert await wait_for_close_code(socket) == 4409


async def test_granted_access_closes_with_4409(open_socket, agent, context, other_store):
    socket = await open_socket(agent)

    async with context.begin_transaction() as session:
        await grant_store_access(session, agent, [other_store.id])

    assert await wait_for_close_code(socket) == 4409


async def test_lost_listen_connection_closes_with_4409(open_socket, agent, context):
    socket = await open_socket(agent)

    await terminate_listen_connection(context)

    assert await wait_for_close_code(socket) == 4409


async def test_events_resume_after_a_lost_listen_connection(
    open_socket, agent, context, factory, store
):
    first_socket = await open_socket(agent)
    await terminate_listen_connection(context)
    await wait_for_close_code(first_socket)

    second_socket = await open_socket(agent)
    await factory.create_ticket(store)

    assert (await receive_frame(second_socket))["type"] == "ticket.created"


async def test_event_that_cannot_be_loaded_closes_with_4409(
    open_socket, agent, factory, store, monkeypatch
):
    async def fail_to_load(*_):
        raise ConnectionError

    monkeypatch.setattr(ticket_broadcaster, "load_tickets_by_id", fail_to_load)
    socket = await open_socket(agent)

    await factory.create_ticket(store)

    assert await wait_for_close_code(socket) == 4409


async def test_socket_that_falls_behind_closes_with_4409(open_socket, socket_app, agent):
    socket = await open_socket(agent)
    [subscriber] = socket_app.state.realtime_hub.subscribers

    for _ in range(subscribers.MAX_PENDING_FRAME_COUNT + 1):
        subscriber.enqueue_frame("{}")

    assert await wait_for_close_code(socket) == 4409


async def test_socket_that_is_never_read_is_released(open_socket, socket_app, agent, monkeypatch):
    monkeypatch.setattr(handshake, "CLOSE_TIMEOUT_SECONDS", 0.05)
    socket = await open_socket(agent)
    socket.transport.pause_reading()
    registry = socket_app.state.realtime_hub.subscribers
    [subscriber] = registry
    large_frame = "x" * 100_000

    def enqueue_until_released():
        for _ in range(100):
            subscriber.enqueue_frame(large_frame)
        return not registry

    await wait_until(enqueue_until_released)

    socket.transport.abort()
    assert subscriber.close_code.result() == 4409


async def test_disconnected_socket_is_released(open_socket, socket_app, agent):
    socket = await open_socket(agent)
    registry = socket_app.state.realtime_hub.subscribers

    socket.transport.abort()

    await wait_until(lambda: not registry)
    assert list(registry) == []


@pytest.mark.parametrize("frame", ["not json", '{"type": "presence"}', '{"type": "other"}', b"\0"])
async def test_invalid_frame_closes_with_1008(open_socket, agent, frame):
    socket = await open_socket(agent)

    await socket.send(frame)

    assert await wait_for_close_code(socket) == 1008


async def test_invalid_frame_leaves_other_sockets_open(open_socket, agent):
    socket, other_socket = await open_socket(agent), await open_socket(agent)
    await socket.send("not json")
    await wait_for_close_code(socket)

    await send_frame(other_socket, type="ping")

    assert await receive_frame(other_socket) == {"type": "pong"}
