"""Drives the hosted pages and the token endpoint as a browser and the app do."""

import html
import re
from urllib.parse import parse_qsl, urlsplit

import pyotp

from counterdesk.release_adapters import APP_REDIRECT_URI

EMAIL = "agent@example.com"
PASSWORD = "correct horse battery"
TOTP = pyotp.TOTP("JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP")
# The example pair of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
AUTHORIZATION_PARAMETERS = {
    "response_type": "code",
    "client_id": "counterdesk-app",
    "redirect_uri": APP_REDIRECT_URI,
    "state": "test-state",
    "code_challenge": "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM",
    "code_challenge_method": "S256",
}


def get_field_error(response):
    return html.unescape(re.search(r'role="alert".*?<span>(.*?)</span>', response.text, re.S)[1])


def get_redirect_parameters(response):
    return dict(parse_qsl(urlsplit(response.headers["location"]).query))


def get_enrollment_totp(response):
    return pyotp.parse_uri(html.unescape(re.search(r'href="(otpauth://[^"]+)"', response.text)[1]))


def get_recovery_codes(response):
    return re.findall(r"<li>([a-z0-9-]+)</li>", response.text)


async def submit_password(client, email=EMAIL, password=PASSWORD, **parameters):
    return await client.post(
        "/auth/authorize",
        params=AUTHORIZATION_PARAMETERS | parameters,
        data={"email": email, "password": password},
    )


async def get_code_page_url(client, **parameters):
    return (await submit_password(client, **parameters)).headers["location"]


async def submit_both_factors(client, code=None, **parameters):
    url = await get_code_page_url(client, **parameters)
    return await client.post(url, data={"one_time_code": code or TOTP.now()})


async def get_authorization_code(client, code=None):
    return get_redirect_parameters(await submit_both_factors(client, code))["code"]


async def exchange_code(client, code, **fields):
    form = {
        "grant_type": "authorization_code",
        "client_id": "counterdesk-app",
        "code": code,
        "code_verifier": CODE_VERIFIER,
        "redirect_uri": APP_REDIRECT_URI,
    }
    return await client.post("/auth/token", data=form | fields)


async def sign_in(client, code=None):
    response = await exchange_code(client, await get_authorization_code(client, code))
    return response.raise_for_status().json()


async def refresh_tokens(client, tokens):
    return await client.post(
        "/auth/token",
        data={"grant_type": "refresh_token", "refresh_token": tokens["refresh_token"]},
    )


async def get_profile(client, tokens):
    return await client.get("/me", headers={"Authorization": f"Bearer {tokens['access_token']}"})


async def submit_new_password(client, invite_url, password=PASSWORD):
    return await client.post(invite_url, data={"password": password}, follow_redirects=True)


async def complete_invite(client, invite_url):
    """Return the enrolled authenticator and the recovery codes."""
    page = await submit_new_password(client, invite_url)
    totp = get_enrollment_totp(page)
    response = await client.post(page.url, data={"one_time_code": totp.now()})
    return totp, get_recovery_codes(response)
