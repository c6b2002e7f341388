"""FastAPI dependencies. Each is a coroutine, because a plain function costs a thread switch."""

from collections.abc import AsyncIterator
from datetime import datetime
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from ginnel.core.clock import Clock
from ginnel.core.database import SessionFactory
from ginnel.core.rate_limits import RateLimiter
from ginnel.core.resources import Resources
from ginnel.core.settings import Settings

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def _get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


async def _get_settings(connection: HTTPConnection) -> Settings:
    return _get_resources(connection).settings


async def _get_clock(connection: HTTPConnection) -> Clock:
    return _get_resources(connection).clock


async def _get_now(connection: HTTPConnection) -> datetime:
    return _get_resources(connection).clock()


async def _get_session_factory(connection: HTTPConnection) -> SessionFactory:
    return _get_resources(connection).session_factory


async def _open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with _get_resources(connection).session_factory() as session:
        yield session
        await session.commit()


async def _open_read_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with _get_resources(connection).read_session_factory() as session:
        yield session


async def _get_read_engine(connection: HTTPConnection) -> AsyncEngine:
    return _get_resources(connection).read_engine


async def _get_redis(connection: HTTPConnection) -> Redis:
    return _get_resources(connection).redis


async def _get_rate_limiter(connection: HTTPConnection) -> RateLimiter:
    return _get_resources(connection).rate_limiter


async def _get_lookup_rate_limiter(connection: HTTPConnection) -> RateLimiter:
    return _get_resources(connection).lookup_rate_limiter


async def _get_client_address(connection: HTTPConnection) -> str:
    """Return the rate-limit key of the client: its IPv4 address or its IPv6 /64 network."""
    host = connection.client.host if connection.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


SettingsDep = Annotated[Settings, Depends(_get_settings)]
ClockDep = Annotated[Clock, Depends(_get_clock)]
NowDep = Annotated[datetime, Depends(_get_now)]
SessionFactoryDep = Annotated[SessionFactory, Depends(_get_session_factory)]
# The "function" scope commits before the response is sent, so a failed commit is never a 200.
SessionDep = Annotated[AsyncSession, Depends(_open_session, scope="function")]
# For routes that only read: it saves the round trips of BEGIN and COMMIT.
ReadSessionDep = Annotated[AsyncSession, Depends(_open_read_session, scope="function")]
# For a busy route with one statement, where opening a session is a large part of the work.
ReadEngineDep = Annotated[AsyncEngine, Depends(_get_read_engine)]
RedisDep = Annotated[Redis, Depends(_get_redis)]
RateLimiterDep = Annotated[RateLimiter, Depends(_get_rate_limiter)]
LookupRateLimiterDep = Annotated[RateLimiter, Depends(_get_lookup_rate_limiter)]
ClientAddressDep = Annotated[str, Depends(_get_client_address)]
