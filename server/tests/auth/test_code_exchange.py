import asyncio
import time

import pytest
from sqlalchemy import delete

from counterdesk.models.staff import StaffUser, StoreAccess
from tests.support.login import CODE_VERIFIER, exchange_code, get_authorization_code, get_profile


@pytest.fixture
async def code(client, account):
    return await get_authorization_code(client)


async def test_access_token_identifies_the_user(client, code):
    tokens = (await exchange_code(client, code)).json()

    assert (await get_profile(client, tokens)).json()["name"] == "Test Agent"


async def test_token_response_is_not_cacheable(client, code):
    response = await exchange_code(client, code)

    assert response.headers["cache-control"] == "no-store"


async def test_access_token_expires_after_15_minutes(client, tokens, time_machine):
    time_machine.move_to(time.time() + 15 * 60 + 1)

    assert (await get_profile(client, tokens)).status_code == 401


async def test_account_without_staff_role_gets_staff_account_required(client, context, code):
    async with context.begin_transaction() as session:
        await session.execute(delete(StoreAccess))
        await session.execute(delete(StaffUser))
    tokens = (await exchange_code(client, code)).json()

    response = await get_profile(client, tokens)

    assert (response.status_code, response.json()["code"]) == (403, "staff_account_required")


@pytest.mark.parametrize(
    ("fields", "error"),
    [
        ({"code_verifier": "x" * 43}, "invalid_grant"),
        ({"redirect_uri": "https://example.com/callback"}, "invalid_grant"),
        ({"code_verifier": ""}, "invalid_request"),
        ({"code_verifier": "\x00"}, "invalid_request"),
        ({"client_id": "other-app"}, "invalid_client"),
        ({"grant_type": "password"}, "unsupported_grant_type"),
    ],
)
async def test_invalid_exchange_gets_oauth_error(client, code, fields, error):
    response = await exchange_code(client, code, **fields)

    assert (response.status_code, response.json()["error"]) == (400, error)


async def test_redirect_uri_may_be_left_out(client, code):
    form = {"grant_type": "authorization_code", "code": code, "code_verifier": CODE_VERIFIER}

    assert (await client.post("/auth/token", data=form)).status_code == 200


async def test_wrong_verifier_does_not_use_up_the_code(client, code):
    await exchange_code(client, code, code_verifier="x" * 43)

    assert (await exchange_code(client, code)).status_code == 200


async def test_code_expires_after_5_minutes(client, code, time_machine):
    time_machine.move_to(time.time() + 5 * 60 + 1)

    assert (await exchange_code(client, code)).json()["error"] == "invalid_grant"


async def test_concurrent_exchanges_start_one_session(client, code):
    responses = await asyncio.gather(*(exchange_code(client, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


async def test_replayed_code_revokes_its_session(client, code):
    tokens = (await exchange_code(client, code)).json()

    await exchange_code(client, code)

    assert (await get_profile(client, tokens)).status_code == 401
