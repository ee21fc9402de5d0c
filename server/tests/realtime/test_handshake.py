from datetime import timedelta

import pytest
from sqlalchemy import delete
from websockets.asyncio.client import connect

from counterdesk.auth import access_tokens
from counterdesk.auth.sessions import revoke_session
from counterdesk.models.staff import StoreAccess
from counterdesk.realtime import handshake
from tests.support.sockets import connect_socket, receive_frame, send_frame, wait_for_close_code


@pytest.fixture
def run_after_first_authorization(monkeypatch, context):
    """Return a function that schedules a change between authorizing and subscribing."""
    load_user = handshake.load_user

    def schedule_change(apply_change):
        async def load_user_then_apply_change(*arguments):
            monkeypatch.setattr(handshake, "load_user", load_user)
            user = await load_user(*arguments)
            async with context.begin_transaction() as session:
                await apply_change(session)
            return user

        monkeypatch.setattr(handshake, "load_user", load_user_then_apply_change)

    return schedule_change


async def test_accepted_subprotocol_is_not_the_token(open_socket, agent):
    socket = await open_socket(agent)

    assert socket.subprotocol == "counterdesk.v1"


async def test_ping_is_answered_with_pong(open_socket, agent):
    socket = await open_socket(agent)

    await send_frame(socket, type="ping")

    assert await receive_frame(socket) == {"type": "pong"}


async def test_open_socket_holds_no_pooled_connection(open_socket, socket_app, agent):
    await open_socket(agent)

    assert socket_app.state.context.engine.pool.checkedout() == 0


async def test_plain_request_is_answered_with_426(client):
    response = await client.get("/ws")

    assert response.status_code == 426


async def test_invalid_token_closes_with_4401(socket_address):
    async with connect_socket(socket_address, "not-a-token") as socket:
        assert await wait_for_close_code(socket) == 4401


async def test_token_in_the_url_is_not_accepted(socket_address, factory, agent):
    access_token = await factory.create_access_token(agent)

    async with connect(f"ws://{socket_address}/ws?token={access_token}", proxy=None) as socket:
        assert await wait_for_close_code(socket) == 4401


async def test_inactive_user_is_closed_with_4401(socket_address, factory, agent):
    access_token = await factory.create_access_token(agent)
    await factory.update_row(agent, active=False)

    async with connect_socket(socket_address, access_token) as socket:
        assert await wait_for_close_code(socket) == 4401


async def test_token_expiry_closes_with_4401(open_socket, agent, monkeypatch):
    monkeypatch.setattr(access_tokens, "ACCESS_TOKEN_LIFETIME", timedelta(seconds=3))

    socket = await open_socket(agent)

    assert await wait_for_close_code(socket) == 4401


async def test_access_revoked_before_subscribing_closes_with_4409(
    run_after_first_authorization, socket_address, factory, agent
):
    access_token = await factory.create_access_token(agent)
    run_after_first_authorization(lambda session: session.execute(delete(StoreAccess)))

    async with connect_socket(socket_address, access_token) as socket:
        assert await wait_for_close_code(socket) == 4409


async def test_session_ended_before_subscribing_closes_with_4401(
    run_after_first_authorization, socket_address, factory, agent
):
    auth_session = await factory.create_auth_session(agent)
    access_token = await factory.create_access_token(agent, auth_session)
    run_after_first_authorization(lambda session: revoke_session(session, auth_session.id))

    async with connect_socket(socket_address, access_token) as socket:
        assert await wait_for_close_code(socket) == 4401
