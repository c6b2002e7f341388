from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncEngine

from ginnel.core.clock import Clock
from ginnel.core.database import SessionFactory, create_database_engine, create_session_factory
from ginnel.core.rate_limits import RateLimiter
from ginnel.core.redis import create_redis_client
from ginnel.core.settings import Settings


@dataclass(frozen=True)
class Resources:
    """What one API worker holds from start-up to shutdown, as `app.state.resources`."""

    settings: Settings
    clock: Clock
    session_factory: SessionFactory
    read_engine: AsyncEngine
    read_session_factory: SessionFactory
    redis: Redis
    rate_limiter: RateLimiter
    lookup_rate_limiter: RateLimiter


@asynccontextmanager
async def open_resources(settings: Settings, clock: Clock) -> AsyncIterator[Resources]:
    """Connections open on first use, so a worker starts while PostgreSQL or Redis is down."""
    engine = create_database_engine(settings.database_url)
    # Browsing has a pool of its own, so that writes waiting for a lock never delay it.
    read_engine = create_database_engine(settings.database_url, is_autocommit=True)
    redis = create_redis_client(settings.redis_url)
    try:
        yield Resources(
            settings=settings,
            clock=clock,
            session_factory=create_session_factory(engine),
            read_engine=read_engine,
            read_session_factory=create_session_factory(read_engine),
            redis=redis,
            rate_limiter=RateLimiter(redis, settings),
            lookup_rate_limiter=RateLimiter(redis, settings, has_memory_fallback=True),
        )
    finally:
        await redis.aclose()
        await read_engine.dispose()
        await engine.dispose()
