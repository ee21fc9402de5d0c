"""Rendering the login and invite pages, with their security headers and error pages."""

import math
import secrets
from collections.abc import Callable, Coroutine
from http import HTTPStatus
from typing import Annotated, Any

import structlog
from fastapi import Form, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse, RedirectResponse
from fastapi.routing import APIRoute
from jinja2 import Environment, PackageLoader, StrictUndefined
from starlette.exceptions import HTTPException

from counterdesk.core.errors import DomainError, NotFoundError, RateLimitedError
from counterdesk.core.schemas import Text

FormText = Annotated[Text, Form()]

SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    # The URLs of these pages hold tokens.
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Frame-Options": "DENY",
    # Browsers ignore this header over plain HTTP.
    "Strict-Transport-Security": "max-age=31536000",
}

templates = Environment(
    loader=PackageLoader("counterdesk.auth"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
logger = structlog.get_logger()


def render_page(
    template_name: str,
    *,
    error: DomainError | None = None,
    status: HTTPStatus = HTTPStatus.OK,
    redirect_uri: str | None = None,
    **variables: object,
) -> HTMLResponse:
    """Render a page. Pass redirect_uri when the answer to its form redirects there."""
    nonce = secrets.token_urlsafe(16)
    # form-action also governs the redirect that answers a form.
    form_action = f"'self' {redirect_uri.partition(':')[0]}:" if redirect_uri else "'self'"
    headers = {
        "Content-Security-Policy": (
            f"default-src 'none'; style-src 'nonce-{nonce}'; script-src 'nonce-{nonce}'; "
            f"img-src data:; form-action {form_action}; base-uri 'none'; frame-ancestors 'none'"
        )
    }
    if isinstance(error, RateLimitedError):
        headers["Retry-After"] = str(error.retry_after_seconds)
    html = templates.get_template(template_name).render(
        nonce=nonce, error=describe_error(error) if error else None, **variables
    )
    return HTMLResponse(html, error.status if error else status, headers)


def describe_error(error: DomainError) -> str:
    if not isinstance(error, RateLimitedError):
        return error.detail
    minutes = math.ceil(error.retry_after_seconds / 60)
    return f"{error.detail} Try again in {minutes} {'minute' if minutes == 1 else 'minutes'}."


def redirect_to(url: str) -> RedirectResponse:
    return RedirectResponse(url, HTTPStatus.SEE_OTHER)


def render_error_page(error: Exception) -> HTMLResponse:
    if isinstance(error, NotFoundError):
        return render_page("expired.html", error=error)
    if isinstance(error, RequestValidationError):
        reason = "; ".join(f"{item['loc'][-1]}: {item['msg']}" for item in error.errors())
        return render_page("invalid.html", status=HTTPStatus.BAD_REQUEST, reason=reason)
    if isinstance(error, DomainError | HTTPException):
        return render_page("invalid.html", status=HTTPStatus.BAD_REQUEST, reason=error.detail)
    logger.error("auth_page_failed", exc_info=error)
    return render_page("unavailable.html", status=HTTPStatus.SERVICE_UNAVAILABLE)


class PageRoute(APIRoute):
    """A route that people open in a browser, so that its errors are pages and not JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                response = await handle_request(request)
            except Exception as error:
                response = render_error_page(error)
            response.headers.update(SECURITY_HEADERS)
            return response

        return handle_page_request
