"""The invite pages: choose a password, enroll an authenticator, keep the recovery codes."""

import textwrap

import pyotp
import segno
from fastapi import APIRouter, Response

from counterdesk.auth.invites import (
    complete_enrollment,
    get_enrollment_totp,
    lock_invite,
    start_enrollment,
)
from counterdesk.auth.pages import FormText, PageRoute, redirect_to, render_page
from counterdesk.auth.passwords import MIN_PASSWORD_LENGTH, check_new_password, hash_password
from counterdesk.core.dependencies import Context, DatabaseSession
from counterdesk.core.errors import InvalidFieldError
from counterdesk.models.account import Account

router = APIRouter(prefix="/invite", route_class=PageRoute, include_in_schema=False)


@router.get("/{token}")
async def show_new_password_form(session: DatabaseSession, token: str) -> Response:
    _, account = await lock_invite(session, token)
    return render_password_form(account)


@router.post("/{token}")
async def submit_new_password(context: Context, token: str, password: FormText = "") -> Response:
    async with context.begin_transaction() as session:
        _, account = await lock_invite(session, token)
    try:
        check_new_password(password, email=account.email)
    except InvalidFieldError as error:
        return render_password_form(account, error)

    password_hash = await hash_password(password)
    async with context.begin_transaction() as session:
        invite, _ = await lock_invite(session, token)
        start_enrollment(context.settings, invite, password_hash=password_hash)
    return redirect_to(f"/auth/invite/{token}/authenticator")


@router.get("/{token}/authenticator")
async def show_enrollment_form(context: Context, session: DatabaseSession, token: str) -> Response:
    invite, account = await lock_invite(session, token)
    if invite.password_hash is None:
        return redirect_to(f"/auth/invite/{token}")
    return render_enrollment_form(account, get_enrollment_totp(context.settings, invite))


@router.post("/{token}/authenticator")
async def submit_enrollment_code(
    context: Context, session: DatabaseSession, token: str, one_time_code: FormText = ""
) -> Response:
    invite, account = await lock_invite(session, token)
    try:
        recovery_codes = await complete_enrollment(
            session, context.settings, invite, account, code=one_time_code
        )
    except InvalidFieldError as error:
        return render_enrollment_form(account, get_enrollment_totp(context.settings, invite), error)
    return render_page("invite_done.html", email=account.email, recovery_codes=recovery_codes)


def render_password_form(account: Account, error: InvalidFieldError | None = None) -> Response:
    return render_page(
        "invite_password.html", error=error, email=account.email, min_length=MIN_PASSWORD_LENGTH
    )


def render_enrollment_form(
    account: Account, totp: pyotp.TOTP, error: InvalidFieldError | None = None
) -> Response:
    otpauth_url = totp.provisioning_uri(account.email)
    return render_page(
        "invite_authenticator.html",
        error=error,
        email=account.email,
        otpauth_url=otpauth_url,
        qr_code_url=segno.make(otpauth_url).svg_data_uri(light="white", omitsize=True),
        setup_key=" ".join(textwrap.wrap(totp.secret, 4)),
    )
