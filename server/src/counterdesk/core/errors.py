"""Domain errors. Each carries its HTTP status, a stable code and a detail that staff can read."""

from http import HTTPStatus


class DomainError(Exception):
    status: HTTPStatus
    code: str

    def __init__(self, detail: str, *, code: str | None = None) -> None:
        super().__init__(detail)
        self.detail = detail
        self.code = code or self.code


class UnauthorizedError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_token"


class ForbiddenError(DomainError):
    status = HTTPStatus.FORBIDDEN
    code = "forbidden"


class NotFoundError(DomainError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class ConflictError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "conflict"


class BodyTooLargeError(DomainError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "body_too_large"


class InvalidFieldError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "validation_failed"

    def __init__(self, field: str, detail: str, *, code: str | None = None) -> None:
        super().__init__(detail, code=code)
        self.field = field


class RateLimitedError(DomainError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"

    def __init__(self, detail: str, *, retry_after_seconds: int) -> None:
        super().__init__(detail)
        self.retry_after_seconds = retry_after_seconds


class UnavailableError(DomainError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
