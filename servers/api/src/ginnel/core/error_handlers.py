from collections.abc import Mapping
from http import HTTPStatus

import psycopg
import sqlalchemy.exc
import structlog
from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.requests import HTTPConnection
from fastapi.responses import JSONResponse
from redis import RedisError
from starlette.exceptions import HTTPException

from ginnel.core.errors import DomainError, ErrorCode, ErrorResponse

MAX_REPORTED_FIELD_COUNT = 5
OUTAGE_RETRY_AFTER_S = 5

OUTAGE_ERRORS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.InterfaceError,
    sqlalchemy.exc.TimeoutError,
    psycopg.OperationalError,
    RedisError,
)
ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHORIZED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}

logger = structlog.get_logger()


def _create_error_response(
    status_code: int, error_code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(error_code=error_code, message=message)
    return JSONResponse(body.model_dump(), status_code, headers)


def _describe_invalid_fields(error: RequestValidationError) -> str:
    descriptions = []
    for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]:
        source, *field_path = detail["loc"]
        # The location of a JSON syntax error is a character offset, not a field.
        has_field = field_path and detail["type"] != "json_invalid"
        field_name = ".".join(map(str, field_path)) if has_field else source
        descriptions.append(f"{field_name}: {detail['msg'].removeprefix('Value error, ')}")
    # A validator's message may quote input that UTF-8 cannot encode.
    return "; ".join(descriptions).encode(errors="replace").decode()


async def handle_error(_connection: HTTPConnection, error: Exception) -> JSONResponse:
    """Convert any exception to the API's one error shape."""
    if isinstance(error, DomainError):
        return _create_error_response(error.status, error.error_code, error.message, error.headers)
    if isinstance(error, RequestValidationError):
        return _create_error_response(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            ErrorCode.VALIDATION_FAILED,
            _describe_invalid_fields(error),
        )
    if isinstance(error, HTTPException):
        error_code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
        return _create_error_response(error.status_code, error_code, error.detail, error.headers)
    if isinstance(error, (*OUTAGE_ERRORS, TimeoutError)):
        logger.error("dependency_unavailable", exc_info=error)
        return _create_error_response(
            HTTPStatus.SERVICE_UNAVAILABLE,
            ErrorCode.SERVICE_UNAVAILABLE,
            "a dependency is unavailable or timed out",
            {"Retry-After": str(OUTAGE_RETRY_AFTER_S)},
        )
    logger.error("unhandled_exception", exc_info=error)
    return _create_error_response(
        HTTPStatus.INTERNAL_SERVER_ERROR, ErrorCode.INTERNAL_ERROR, "internal server error"
    )


def add_error_handlers(app: FastAPI) -> None:
    for error_class in (DomainError, RequestValidationError, HTTPException, *OUTAGE_ERRORS):
        app.add_exception_handler(error_class, handle_error)
