import time

import pytest

from counterdesk.auth.accounts import create_account
from counterdesk.auth.invites import create_invite
from counterdesk.models.account import Account
from tests.support.login import (
    EMAIL,
    PASSWORD,
    complete_invite,
    get_enrollment_totp,
    get_field_error,
    submit_both_factors,
    submit_new_password,
    submit_password,
)


@pytest.fixture
async def invite_url(context):
    async with context.begin_transaction() as session:
        account = await create_account(session, email=EMAIL)
        return await create_invite(session, account_id=account.id, public_url="http://localhost/")


async def test_enrolled_authenticator_signs_in(client, invite_url):
    totp, _ = await complete_invite(client, invite_url)

    response = await submit_both_factors(client, totp.at(time.time() + 30))

    assert response.status_code == 303


async def test_shown_recovery_code_signs_in(client, invite_url):
    _, recovery_codes = await complete_invite(client, invite_url)

    assert (await submit_both_factors(client, recovery_codes[-1])).status_code == 303


async def test_opening_the_link_does_not_use_it_up(client, invite_url):
    await client.get(invite_url)

    assert 'autocomplete="new-password"' in (await client.get(invite_url)).text


async def test_completed_link_no_longer_works(client, invite_url):
    await complete_invite(client, invite_url)

    response = await submit_new_password(client, invite_url, "a different password")

    assert response.status_code == 404


async def test_link_expires_after_7_days(client, invite_url, time_machine):
    time_machine.move_to(time.time() + 7 * 24 * 60 * 60 + 1)

    assert "This link no longer works" in (await client.get(invite_url)).text


@pytest.mark.parametrize(
    ("password", "message"),
    [
        ("eleven char", "Use at least 12 characters."),
        (PASSWORD * 10, "Use at most 200 characters."),
        ("abababababab", "That's too easy to guess. Try a few unrelated words."),
        (EMAIL, "That's too easy to guess. Try a few unrelated words."),
    ],
)
async def test_unsuitable_password_is_refused(client, invite_url, password, message):
    response = await submit_new_password(client, invite_url, password)

    assert get_field_error(response) == message


async def test_password_is_inactive_until_the_authenticator_is_enrolled(client, invite_url):
    await submit_new_password(client, invite_url)

    assert (await submit_password(client)).status_code == 422


async def test_authenticator_page_requires_a_password_first(client, invite_url):
    response = await client.get(f"{invite_url}/authenticator", follow_redirects=True)

    assert response.url == invite_url


async def test_wrong_code_keeps_the_scanned_secret(client, invite_url):
    page = await submit_new_password(client, invite_url)

    response = await client.post(page.url, data={"one_time_code": "12345"})

    assert get_enrollment_totp(response).secret == get_enrollment_totp(page).secret


async def test_earlier_authenticator_cannot_confirm_a_later_password(client, invite_url):
    page = await submit_new_password(client, invite_url)
    await submit_new_password(client, invite_url, "a different password")

    response = await client.post(page.url, data={"one_time_code": get_enrollment_totp(page).now()})

    assert response.status_code == 422


async def test_no_credential_is_stored_in_plain_text(client, factory, invite_url):
    totp, recovery_codes = await complete_invite(client, invite_url)

    [account] = await factory.load_rows(Account)

    for credential in (PASSWORD, totp.secret, recovery_codes[0].replace("-", "")):
        assert credential not in str(vars(account))
