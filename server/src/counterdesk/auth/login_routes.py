"""The hosted login: a password page, then a second-factor page."""

from typing import Literal

from fastapi import APIRouter, Request, Response

from counterdesk.auth.authorization_request import AllowedAuthorizationRequest, build_login_url
from counterdesk.auth.login import finish_login, load_pending_login, start_login
from counterdesk.auth.pages import FormText, PageRoute, redirect_to, render_page
from counterdesk.core.dependencies import Context
from counterdesk.core.errors import (
    DomainError,
    ForbiddenError,
    InvalidFieldError,
    RateLimitedError,
)
from counterdesk.models.account import Account
from counterdesk.models.oauth import PendingLogin

SecondFactorMethod = Literal["authenticator", "recovery"]

router = APIRouter(route_class=PageRoute, include_in_schema=False)


@router.get("/authorize")
async def show_password_form(_: AllowedAuthorizationRequest) -> Response:
    return render_page("login_password.html", email="")


@router.post("/authorize")
async def submit_password(
    context: Context,
    request: Request,
    authorization_request: AllowedAuthorizationRequest,
    email: FormText = "",
    password: FormText = "",
) -> Response:
    try:
        token = await start_login(
            context,
            authorization_request,
            email=email,
            password=password,
            client_address=request.client.host if request.client else "",
        )
    except (InvalidFieldError, ForbiddenError, RateLimitedError) as error:
        return render_page("login_password.html", error=error, email=email)
    # A page of its own survives a reload while the user is in their authenticator app.
    return redirect_to(f"/auth/verify?login={token}")


@router.get("/verify")
async def show_code_form(
    context: Context, login: str, method: SecondFactorMethod = "authenticator"
) -> Response:
    pending_login, account = await load_pending_login(context, login)
    return render_code_form(pending_login, account, token=login, method=method)


@router.post("/verify")
async def submit_code(
    context: Context,
    login: str,
    method: SecondFactorMethod = "authenticator",
    one_time_code: FormText = "",
) -> Response:
    pending_login, account = await load_pending_login(context, login)
    try:
        return redirect_to(await finish_login(context, pending_login, code=one_time_code))
    except (InvalidFieldError, RateLimitedError) as error:
        return render_code_form(pending_login, account, token=login, method=method, error=error)


def render_code_form(
    login: PendingLogin,
    account: Account,
    *,
    token: str,
    method: SecondFactorMethod,
    error: DomainError | None = None,
) -> Response:
    return render_page(
        f"login_{method}.html",
        error=error,
        redirect_uri=login.redirect_uri,
        email=account.email,
        token=token,
        login_url=build_login_url(
            redirect_uri=login.redirect_uri, state=login.state, code_challenge=login.code_challenge
        ),
    )
