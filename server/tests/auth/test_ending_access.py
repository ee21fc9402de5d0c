import pytest

from counterdesk.administration.access import deactivate_staff_user
from counterdesk.administration.staff import get_staff_user, reset_login, update_staff_user
from tests.support.login import (
    EMAIL,
    TOTP,
    complete_invite,
    exchange_code,
    get_authorization_code,
    get_code_page_url,
    get_profile,
    refresh_tokens,
    submit_both_factors,
    submit_password,
)

pytestmark = pytest.mark.usefixtures("account")


async def deactivate_agent(context):
    async with context.begin_transaction() as session:
        await deactivate_staff_user(session, await get_staff_user(session, EMAIL))


async def activate_agent(context):
    async with context.begin_transaction() as session:
        await update_staff_user(session, await get_staff_user(session, EMAIL), activate=True)


async def reset_agent_login(context):
    async with context.begin_transaction() as session:
        user = await get_staff_user(session, EMAIL)
        return await reset_login(session, user, public_url="http://localhost")


async def test_deactivation_is_reported_to_an_open_app(client, context, tokens):
    await deactivate_agent(context)

    assert (await get_profile(client, tokens)).json()["code"] == "account_deactivated"


async def test_deactivation_cancels_an_unexchanged_code(client, context):
    code = await get_authorization_code(client)

    await deactivate_agent(context)

    assert (await exchange_code(client, code)).status_code == 400


async def test_deactivation_cancels_a_login_in_progress(client, context):
    url = await get_code_page_url(client)

    await deactivate_agent(context)

    assert (await client.post(url, data={"one_time_code": TOTP.now()})).status_code == 404


async def test_deactivation_cancels_an_invite(client, context):
    invite_url = await reset_agent_login(context)

    await deactivate_agent(context)

    assert (await client.get(invite_url)).status_code == 404


async def test_activation_allows_a_new_sign_in(client, context):
    await deactivate_agent(context)

    await activate_agent(context)

    assert (await submit_both_factors(client)).status_code == 303


async def test_activation_does_not_restore_old_sessions(client, context, tokens):
    await deactivate_agent(context)

    await activate_agent(context)

    assert (await refresh_tokens(client, tokens)).status_code == 400


async def test_reset_ends_sessions(client, context, tokens):
    await reset_agent_login(context)

    assert (await get_profile(client, tokens)).status_code == 401


async def test_reset_deletes_the_password(client, context):
    await reset_agent_login(context)

    assert (await submit_password(client)).status_code == 422


async def test_reset_replaces_the_recovery_codes(client, context, recovery_codes):
    await complete_invite(client, await reset_agent_login(context))

    assert (await submit_both_factors(client, recovery_codes[0])).status_code == 422


async def test_reset_cancels_the_earlier_link(client, context):
    earlier_url = await reset_agent_login(context)

    await reset_agent_login(context)

    assert (await client.get(earlier_url)).status_code == 404
