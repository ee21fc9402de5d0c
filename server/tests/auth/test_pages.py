import pytest
from pydantic import SecretStr

from tests.support.login import AUTHORIZATION_PARAMETERS, get_code_page_url, submit_both_factors


@pytest.mark.parametrize("path", ["/auth/authorize", "/auth/invite/unknown", "/auth/verify"])
async def test_pages_have_security_headers(client, path):
    response = await client.get(path, params=AUTHORIZATION_PARAMETERS)

    assert response.headers["cache-control"] == "no-store"
    assert response.headers["referrer-policy"] == "no-referrer"
    assert response.headers["content-security-policy"].startswith("default-src 'none'")
    assert response.headers["content-security-policy"].endswith("frame-ancestors 'none'")


async def test_password_page_supports_password_managers(client):
    response = await client.get("/auth/authorize", params=AUTHORIZATION_PARAMETERS)

    assert 'autocomplete="username"' in response.text
    assert 'autocomplete="current-password"' in response.text


@pytest.mark.usefixtures("account")
async def test_code_page_supports_autofill(client):
    response = await client.get(await get_code_page_url(client))

    assert 'autocomplete="one-time-code"' in response.text


@pytest.mark.usefixtures("account")
async def test_code_page_may_redirect_to_the_app(client):
    response = await client.get(await get_code_page_url(client))

    policy = response.headers["content-security-policy"]
    assert "form-action 'self' com.counterdesk.staff:;" in policy


@pytest.mark.usefixtures("account")
async def test_server_fault_is_shown_as_a_page(client, settings):
    settings.totp_encryption_key = SecretStr("not-the-key-that-encrypted-the-secret")

    response = await submit_both_factors(client)

    assert response.status_code == 503
    assert "<h1>Something went wrong</h1>" in response.text
