from enum import StrEnum, auto
from http import HTTPStatus
from typing import ClassVar

from ginnel.core.schemas import ApiModel


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    UNAUTHORIZED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    BODY_TOO_LARGE = auto()
    VALIDATION_FAILED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()

    INVALID_CODE = auto()
    CODE_EXPIRED = auto()
    MAIL_UNAVAILABLE = auto()
    ACCOUNT_DELETED = auto()
    SYNC_QUOTA_REACHED = auto()

    PUB_NOT_FOUND = auto()
    QUIZ_ALREADY_REPORTED = auto()
    ROUTING_BUSY = auto()

    CODE_NOT_FOUND = auto()
    CRAWL_NOT_FOUND = auto()
    STOP_NOT_FOUND = auto()
    NOT_CRAWL_MEMBER = auto()
    NOT_CRAWL_OWNER = auto()
    OWNER_CANNOT_LEAVE = auto()
    CRAWL_LIMIT_REACHED = auto()


class ErrorResponse(ApiModel):
    error_code: ErrorCode
    message: str


class DomainError(Exception):
    """An expected failure. Each subclass sets the HTTP status of the response."""

    status: ClassVar[HTTPStatus]

    def __init__(self, error_code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.error_code = error_code
        self.message = message

    @property
    def headers(self) -> dict[str, str]:
        return {}


class BadRequestError(DomainError):
    status = HTTPStatus.BAD_REQUEST


class UnauthorizedError(DomainError):
    status = HTTPStatus.UNAUTHORIZED

    @property
    def headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class ForbiddenError(DomainError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(DomainError):
    status = HTTPStatus.NOT_FOUND


class ConflictError(DomainError):
    status = HTTPStatus.CONFLICT


class InvalidRequestError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class ServiceUnavailableError(DomainError):
    status = HTTPStatus.SERVICE_UNAVAILABLE


class RateLimitedError(DomainError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, retry_after_s: int) -> None:
        super().__init__(ErrorCode.RATE_LIMITED, f"rate limit exceeded, retry in {retry_after_s} s")
        self.retry_after_s = retry_after_s

    @property
    def headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_s)}


# Fixed text, because HTTPStatus phrases differ between Python versions and would
# make openapi.json depend on the interpreter.
ERROR_DESCRIPTIONS = {
    400: "The request was refused or its body could not be parsed",
    401: "The bearer token is missing, expired or revoked",
    403: "The account may not do this",
    404: "The resource does not exist",
    409: "The request conflicts with stored data",
    413: "The request body is too large",
    422: "A parameter or body field is invalid",
    429: "A rate limit was exceeded; see Retry-After",
    503: "A dependency is unavailable; retry later",
}


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, object]]:
    """Return the `responses` argument that declares `status_codes` in the OpenAPI file."""
    return {
        status_code: {"model": ErrorResponse, "description": ERROR_DESCRIPTIONS[status_code]}
        for status_code in status_codes
    }
