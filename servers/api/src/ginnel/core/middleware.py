import asyncio
import time
from http import HTTPStatus
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.exceptions import HTTPException
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from ginnel.core.error_handlers import handle_error

MAX_BODY_SIZE_BYTES = 2 * 1024 * 1024
# A hung PostgreSQL enforces no statement timeout, so requests have a deadline of their own.
REQUEST_TIMEOUT_S = 15
REQUEST_ID_HEADER = "X-Request-ID"

logger = structlog.get_logger()


class RequestContextMiddleware:
    """Gives each request an id and a deadline, and logs it by its route template."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        start_time_s = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                async with asyncio.timeout(REQUEST_TIMEOUT_S):
                    await self.app(scope, receive, send_with_request_id)
            except Exception as error:
                if status_code is not None:
                    raise
                # Starlette's own 500 handler runs outside this middleware, without the request id.
                response = await handle_error(HTTPConnection(scope), error)
                await response(scope, receive, send_with_request_id)
            finally:
                logger.info(
                    "request",
                    method=scope["method"],
                    route=getattr(scope.get("route"), "path_format", None),
                    status=status_code,
                    duration_ms=round((time.perf_counter() - start_time_s) * 1000, 1),
                )


class BodySizeLimitMiddleware:
    """Refuses an oversized body in the API's error shape; FastAPI's limit sends plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            if received_byte_count > MAX_BODY_SIZE_BYTES:
                raise HTTPException(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                    f"request body must be at most {MAX_BODY_SIZE_BYTES} bytes",
                )
            return message

        await self.app(scope, receive_within_limit, send)
