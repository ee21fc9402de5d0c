import re
import unicodedata

import pytest

from counterdesk.auth.accounts import create_account
from counterdesk.auth.passwords import hash_password
from tests.support.login import (
    AUTHORIZATION_PARAMETERS,
    EMAIL,
    PASSWORD,
    get_field_error,
    submit_password,
)

pytestmark = pytest.mark.usefixtures("account")


def remove_nonces(page):
    return re.sub(r'nonce="[^"]+"', "", page)


async def test_correct_password_leads_to_code_page(client):
    response = await submit_password(client)

    assert response.status_code == 303
    assert response.headers["location"].startswith("/auth/verify?")


async def test_email_ignores_case_and_surrounding_spaces(client):
    response = await submit_password(client, email=" Agent@Example.com ")

    assert response.status_code == 303


@pytest.mark.parametrize("password", ["wrong password", "", "x" * 5000])
async def test_wrong_password_is_refused(client, password):
    response = await submit_password(client, password=password)

    assert get_field_error(response) == "That email and password don't match."


async def test_unknown_account_gets_same_page_as_wrong_password(client):
    known = await submit_password(client, password="wrong password")
    unknown = await submit_password(client, email="nobody@example.com")

    assert unknown.status_code == known.status_code
    assert remove_nonces(unknown.text).replace("nobody@example.com", EMAIL) == remove_nonces(
        known.text
    )


async def test_account_without_credentials_is_refused(client, context):
    async with context.begin_transaction() as session:
        await create_account(session, email="invited@example.com")

    response = await submit_password(client, email="invited@example.com", password="")

    assert get_field_error(response) == "That email and password don't match."


async def test_password_matches_in_either_unicode_form(client, factory, account):
    await factory.update_row(account, password_hash=await hash_password("café crème brûlée"))

    response = await submit_password(
        client, password=unicodedata.normalize("NFD", "café crème brûlée")
    )

    assert response.status_code == 303


async def test_password_is_compared_beyond_72_bytes(client, factory, account):
    await factory.update_row(account, password_hash=await hash_password(PASSWORD * 4 + "a"))

    response = await submit_password(client, password=PASSWORD * 4 + "b")

    assert response.status_code == 422


async def test_deactivated_user_is_refused(client, factory, agent):
    await factory.update_row(agent, active=False)

    response = await submit_password(client)

    assert get_field_error(response) == "This account has been deactivated. Ask your administrator."


async def test_deactivation_is_hidden_without_the_password(client, factory, agent):
    await factory.update_row(agent, active=False)

    response = await submit_password(client, password="wrong password")

    assert get_field_error(response) == "That email and password don't match."


async def test_typed_email_is_kept_as_text(client):
    response = await submit_password(client, email='"><b>@example.com')

    assert 'value="&#34;&gt;&lt;b&gt;@example.com"' in response.text


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        ("redirect_uri", "https://example.com/callback"),
        ("redirect_uri", "com.counterdesk.staff://auth/callback/other"),
        ("client_id", "other-app"),
        ("response_type", "token"),
        ("code_challenge_method", "plain"),
        ("code_challenge", "short"),
        ("state", "line\nbreak"),
    ],
)
async def test_invalid_authorization_request_gets_error_page(client, parameter, value):
    response = await submit_password(client, **{parameter: value})

    assert response.status_code == 400
    assert "Start from the app" in response.text
    assert parameter in response.text


@pytest.mark.usefixtures("tokens")
async def test_earlier_sign_in_never_approves_silently(client):
    response = await client.get("/auth/authorize", params=AUTHORIZATION_PARAMETERS)

    assert 'name="password"' in response.text
