import time

import pytest

from counterdesk.auth.invites import create_invite
from counterdesk.auth.pruning import prune_expired_auth_rows
from counterdesk.models.account import AuthSession, Invite
from counterdesk.models.oauth import AuthorizationCode, PendingLogin, RefreshTokenFamily
from tests.support.login import submit_password

MODELS = [AuthSession, RefreshTokenFamily, AuthorizationCode, PendingLogin, Invite]


@pytest.fixture(autouse=True)
async def create_one_row_of_each_model(client, context, account, tokens):
    await submit_password(client)
    async with context.begin_transaction() as session:
        await create_invite(session, account_id=account.id, public_url="http://localhost")


async def prune_rows(context):
    async with context.begin_transaction() as session:
        await prune_expired_auth_rows(session)


async def test_unexpired_rows_are_kept(context, factory):
    await prune_rows(context)

    assert [len(await factory.load_rows(model)) for model in MODELS] == [1, 1, 1, 1, 1]


async def test_expired_rows_are_deleted(context, factory, time_machine):
    time_machine.move_to(time.time() + 31 * 24 * 60 * 60)

    await prune_rows(context)

    assert [len(await factory.load_rows(model)) for model in MODELS] == [0, 0, 0, 0, 0]


async def test_revoked_session_is_deleted_once_its_access_token_expires(
    client, context, factory, tokens, time_machine
):
    await client.post("/auth/revoke", data={"token": tokens["refresh_token"]})
    time_machine.move_to(time.time() + 16 * 60)

    await prune_rows(context)

    assert await factory.load_rows(AuthSession) == []
