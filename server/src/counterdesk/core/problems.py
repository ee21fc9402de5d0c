"""Every error as application/problem+json (RFC 9457)."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus
from itertools import takewhile
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import Scope

from counterdesk.core.errors import (
    BodyTooLargeError,
    DomainError,
    InvalidFieldError,
    RateLimitedError,
    UnauthorizedError,
)
from counterdesk.core.schemas import ResponseSchema

PROBLEM_MEDIA_TYPE = "application/problem+json"
MAX_REPORTED_FIELD_ERRORS = 20

logger = structlog.get_logger()


class FieldError(ResponseSchema):
    field: str
    message: str


class Problem(ResponseSchema):
    type: str = "about:blank"
    title: str
    status: int
    code: str
    detail: str
    errors: list[FieldError]
    retry_after_seconds: int | None


PROBLEM_RESPONSES: dict[int | str, dict[str, Any]] = {
    status_range: {
        "description": description,
        "model": Problem,
        "content": {PROBLEM_MEDIA_TYPE: {"schema": {"$ref": "#/components/schemas/Problem"}}},
    }
    for status_range, description in [("4XX", "Refused"), ("503", "Temporarily unavailable")]
}


def build_problem_response(
    status: HTTPStatus,
    *,
    code: str,
    detail: str,
    errors: Sequence[FieldError] = (),
    retry_after_seconds: int | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    problem = Problem(
        title=status.phrase,
        status=status,
        code=code,
        detail=detail,
        errors=list(errors),
        retry_after_seconds=retry_after_seconds,
    )
    response = JSONResponse(problem.model_dump(), status, headers, PROBLEM_MEDIA_TYPE)
    if status is HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    if retry_after_seconds is not None:
        response.headers["Retry-After"] = str(retry_after_seconds)
    return response


def build_body_too_large_response(scope: Scope) -> JSONResponse:
    max_megabytes = scope[MAX_BODY_SIZE_SCOPE_KEY] // 1024**2
    return build_problem_response(
        BodyTooLargeError.status,
        code=BodyTooLargeError.code,
        detail=f"The request is larger than the limit of {max_megabytes} MB.",
    )


def convert_validation_error(error: Mapping[str, Any]) -> FieldError:
    """Name the field and the reason. The input is left out, because it may be private."""
    if error["type"] == "json_invalid":
        return FieldError(field="body", message=f"Invalid JSON: {error['ctx']['error']}")
    # loc starts with the source, such as "query", and may end with a list index.
    names = takewhile(lambda part: isinstance(part, str), error["loc"][1:])
    field = (".".join(names) or error["loc"][0]).encode(errors="replace").decode()
    return FieldError(field=field, message=describe_validation_error(error))


def describe_validation_error(error: Mapping[str, Any]) -> str:
    # Once text has been trimmed, pydantic words its length as "items after validation".
    is_text = isinstance(error["input"], str)
    if is_text and error["type"] == "too_long":
        return f"must have at most {error['ctx']['max_length']:,} characters"
    if is_text and error["type"] == "too_short":
        min_length = error["ctx"]["min_length"]
        return (
            f"must have at least {min_length} characters" if min_length > 1 else "must not be blank"
        )
    # FastAPI leaves a body of another content type unparsed.
    if isinstance(error["input"], bytes):
        return "must be sent with Content-Type: application/json"
    return str(error["msg"]).removeprefix("Value error, ")


def add_problem_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_request: Request, error: DomainError) -> JSONResponse:
        errors = []
        if isinstance(error, InvalidFieldError):
            errors.append(FieldError(field=error.field, message=error.detail))
        return build_problem_response(
            error.status,
            code=error.code,
            detail=error.detail,
            errors=errors,
            retry_after_seconds=(
                error.retry_after_seconds if isinstance(error, RateLimitedError) else None
            ),
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        errors = [
            convert_validation_error(item) for item in error.errors()[:MAX_REPORTED_FIELD_ERRORS]
        ]
        return build_problem_response(
            InvalidFieldError.status,
            code=InvalidFieldError.code,
            detail="; ".join(f"{item.field}: {item.message}" for item in errors),
            errors=errors,
        )

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        if status is BodyTooLargeError.status:
            return build_body_too_large_response(request.scope)
        code = UnauthorizedError.code if status is UnauthorizedError.status else status.name.lower()
        return build_problem_response(status, code=code, detail=error.detail, headers=error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return build_problem_response(
            HTTPStatus.SERVICE_UNAVAILABLE,
            code="service_unavailable",
            detail="The server is temporarily unavailable. Try again in a moment.",
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_problem_response(
            HTTPStatus.INTERNAL_SERVER_ERROR,
            code="internal_error",
            detail="The server failed to handle the request.",
        )
