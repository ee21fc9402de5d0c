"""The parameters with which the app opens the login page, and the redirect that answers them."""

from typing import Annotated, Literal
from urllib.parse import urlencode

from fastapi import Depends, Query
from pydantic import BaseModel, Field

from counterdesk.core.dependencies import Context
from counterdesk.core.errors import InvalidFieldError

ClientId = Literal["counterdesk-app"]
PrintableAscii = Annotated[str, Field(pattern=r"^[ -~]*$", max_length=1000)]


class AuthorizationRequest(BaseModel):
    response_type: Literal["code"] = "code"
    client_id: ClientId
    redirect_uri: PrintableAscii
    # Optional in OAuth 2.0. PKCE already binds the code to the app that asked for it.
    state: PrintableAscii = ""
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")
    code_challenge_method: Literal["S256"]


async def get_authorization_request(
    context: Context, request: Annotated[AuthorizationRequest, Query()]
) -> AuthorizationRequest:
    if not context.adapters.is_redirect_uri_allowed(request.redirect_uri):
        raise InvalidFieldError("redirect_uri", "redirect_uri is not registered")
    return request


AllowedAuthorizationRequest = Annotated[AuthorizationRequest, Depends(get_authorization_request)]


def build_login_url(*, redirect_uri: str, state: str, code_challenge: str) -> str:
    request = AuthorizationRequest(
        client_id="counterdesk-app",
        redirect_uri=redirect_uri,
        state=state,
        code_challenge=code_challenge,
        code_challenge_method="S256",
    )
    return f"/auth/authorize?{urlencode(request.model_dump())}"


def build_redirect_url(redirect_uri: str, *, code: str, state: str) -> str:
    separator = "&" if "?" in redirect_uri else "?"
    parameters = {"code": code, "state": state} if state else {"code": code}
    return f"{redirect_uri}{separator}{urlencode(parameters)}"
