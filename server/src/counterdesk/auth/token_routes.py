"""The OAuth 2.0 token and revocation endpoints."""

from collections.abc import Callable, Coroutine
from http import HTTPStatus
from typing import Annotated, Any

from fastapi import APIRouter, Form, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from fastapi.routing import APIRoute
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.auth.access_tokens import ACCESS_TOKEN_LIFETIME, create_access_token
from counterdesk.auth.authorization_codes import redeem_authorization_code
from counterdesk.auth.sessions import find_auth_session_id, revoke_session, rotate_refresh_token
from counterdesk.auth.token_schemas import (
    OAuthErrorCode,
    OAuthErrorResponse,
    RevocationRequest,
    TokenRequest,
    TokenResponse,
)
from counterdesk.core.dependencies import Context, DatabaseSession
from counterdesk.core.settings import Settings
from counterdesk.models.account import AuthSession
from counterdesk.models.staff import StaffUser

REQUIRED_PARAMETERS = {
    "authorization_code": ("code", "code_verifier"),
    "refresh_token": ("refresh_token",),
}
UNKNOWN_VALUE_ERRORS: dict[str, OAuthErrorCode] = {
    "grant_type": "unsupported_grant_type",
    "client_id": "invalid_client",
}


def build_error_response(error: OAuthErrorCode, description: str) -> JSONResponse:
    body = OAuthErrorResponse(error=error, error_description=description)
    return JSONResponse(body.model_dump(), HTTPStatus.BAD_REQUEST)


def convert_validation_error(error: RequestValidationError) -> JSONResponse:
    first_error = error.errors()[0]
    parameter = str(first_error["loc"][-1])
    code: OAuthErrorCode = "invalid_request"
    if first_error["type"] == "literal_error":
        code = UNKNOWN_VALUE_ERRORS[parameter]
    return build_error_response(code, f"{parameter}: {first_error['msg']}")


class OAuthRoute(APIRoute):
    """Answers invalid parameters as OAuth 2.0 requires, and keeps tokens out of caches."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_oauth_request(request: Request) -> Response:
            try:
                response = await handle_request(request)
            except RequestValidationError as error:
                response = convert_validation_error(error)
            response.headers["Cache-Control"] = "no-store"
            return response

        return handle_oauth_request


router = APIRouter(route_class=OAuthRoute, responses={400: {"model": OAuthErrorResponse}})


@router.post("/token", response_model=TokenResponse)
async def issue_tokens(
    context: Context, session: DatabaseSession, form: Annotated[TokenRequest, Form()]
) -> TokenResponse | JSONResponse:
    """Exchange an authorization code or a refresh token for a new pair of tokens."""
    for parameter in REQUIRED_PARAMETERS[form.grant_type]:
        if not getattr(form, parameter):
            return build_error_response("invalid_request", f"{parameter}: Field required")

    if form.grant_type == "refresh_token":
        grant = await rotate_refresh_token(session, context.settings, form.refresh_token)
    else:
        grant = await redeem_authorization_code(
            session,
            code=form.code,
            code_verifier=form.code_verifier,
            redirect_uri=form.redirect_uri,
        )
    if grant is None:
        # Returned, not raised: a revocation that the rejected grant caused must commit.
        return build_error_response("invalid_grant", "The grant is invalid, expired or revoked.")
    return await build_token_response(session, context.settings, *grant)


async def build_token_response(
    session: AsyncSession, settings: Settings, auth_session: AuthSession, refresh_token: str
) -> TokenResponse:
    role = await session.scalar(
        select(StaffUser.role).where(StaffUser.auth_subject == auth_session.account_id)
    )
    return TokenResponse(
        access_token=create_access_token(
            settings, account_id=auth_session.account_id, auth_session_id=auth_session.id, role=role
        ),
        token_type="Bearer",
        expires_in=int(ACCESS_TOKEN_LIFETIME.total_seconds()),
        refresh_token=refresh_token,
    )


@router.post("/revoke", response_class=Response)
async def revoke_token(
    context: Context, session: DatabaseSession, form: Annotated[RevocationRequest, Form()]
) -> None:
    """End the session of a refresh or access token. An unknown token is no error (RFC 7009)."""
    auth_session_id = await find_auth_session_id(session, context.settings, form.token)
    if auth_session_id is not None:
        await revoke_session(session, auth_session_id)
