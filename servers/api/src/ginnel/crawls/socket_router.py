import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from enum import IntEnum
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from ginnel.accounts.service import authenticate_token
from ginnel.core.dependencies import ClockDep, SessionFactoryDep, SettingsDep
from ginnel.core.error_handlers import OUTAGE_ERRORS
from ginnel.core.errors import NotFoundError, UnauthorizedError
from ginnel.crawls import access
from ginnel.crawls.dependencies import EventBusDep
from ginnel.crawls.event_bus import EventQueue
from ginnel.crawls.schemas import CrawlUpdatedEvent, HeartbeatEvent, SocketCredentials

CREDENTIALS_TIMEOUT_S = 10.0
HEARTBEAT_INTERVAL_S = 25.0

type AccessCheck = Callable[[str], Awaitable[None]]


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401
    NOT_FOUND = 4404


router = APIRouter()


@router.websocket("/{crawl_id}/events")
async def stream_crawl_events(
    websocket: WebSocket,
    crawl_id: UUID,
    event_bus: EventBusDep,
    session_factory: SessionFactoryDep,
    settings: SettingsDep,
    clock: ClockDep,
) -> None:
    """Tell a member when to refetch the crawl. The first frame, not the URL, holds the token."""

    async def check_access(token: str) -> None:
        # A session per check, so that an open socket holds no database connection.
        async with session_factory() as session:
            login = await authenticate_token(session, token, settings.secret_key, clock())
            await access.get_joined_crawl(session, crawl_id, login.user_id)

    await websocket.accept()
    # A disconnect by the client is the normal end of the stream.
    with event_bus.subscribe_to_crawl(crawl_id) as events, suppress(WebSocketDisconnect):
        # Covers whatever changed while the client was not connected.
        events.put_nowait(CrawlUpdatedEvent(crawl_id=crawl_id))
        try:
            await _serve_client(websocket, events, check_access)
        except (UnauthorizedError, ValidationError):
            await websocket.close(CloseCode.UNAUTHORIZED)
        except NotFoundError:
            await websocket.close(CloseCode.NOT_FOUND)
        except (TimeoutError, *OUTAGE_ERRORS):
            await websocket.close(CloseCode.TRY_AGAIN_LATER)


async def _serve_client(
    websocket: WebSocket, events: EventQueue, check_access: AccessCheck
) -> None:
    """Stream events until the client disconnects or loses access, either of which raises."""
    async with asyncio.timeout(CREDENTIALS_TIMEOUT_S):
        token = SocketCredentials.model_validate_json(await _receive_frame(websocket)).token
    await check_access(token)

    tasks = [
        asyncio.create_task(_send_events(websocket, events)),
        asyncio.create_task(_send_heartbeats(websocket, token, check_access)),
        asyncio.create_task(_wait_for_disconnect(websocket)),
    ]
    try:
        await asyncio.gather(*tasks)
    finally:
        for task in tasks:
            task.cancel()


async def _send_events(websocket: WebSocket, events: EventQueue) -> None:
    while True:
        event = await events.get()
        await websocket.send_text(event.model_dump_json())


async def _send_heartbeats(websocket: WebSocket, token: str, check_access: AccessCheck) -> None:
    """Let the client detect a dead link: JavaScript cannot observe WebSocket pings."""
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL_S)
        await check_access(token)
        await websocket.send_text(HeartbeatEvent().model_dump_json())


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while True:
        await _receive_frame(websocket)


async def _receive_frame(websocket: WebSocket) -> str:
    """Like `receive_text`, but a binary frame gives an empty string and not a KeyError."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
