import hmac
import math
import time

from limits import RateLimitItem
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from redis import RedisError
from redis.asyncio import Redis

from ginnel.core.errors import ErrorCode, RateLimitedError, ServiceUnavailableError
from ginnel.core.settings import Settings


class RateLimiter:
    """Moving-window limits that all workers share through Redis.

    Without Redis it refuses the request with 503, so that a limit never fails open. With
    `has_memory_fallback` it counts in this worker's memory instead.
    """

    def __init__(
        self, redis: Redis, settings: Settings, *, has_memory_fallback: bool = False
    ) -> None:
        storage = RedisStorage(
            f"async+{settings.redis_url}",
            implementation="redispy",
            key_prefix=f"{settings.redis_key_prefix}:rate_limit",
            # limits documents this option, but annotates all options as scalars.
            connection_pool=redis.connection_pool,  # type: ignore[arg-type]
        )
        self._strategies = [MovingWindowRateLimiter(storage)]
        if has_memory_fallback:
            self._strategies.append(MovingWindowRateLimiter(MemoryStorage()))
        self._secret_key = settings.secret_key.get_secret_value().encode()

    async def consume(self, limit: RateLimitItem, namespace: str, key: str) -> None:
        """Count one request for `key`, or raise RateLimitedError when `limit` is used up."""
        await self._enforce_limit(limit, namespace, key, should_count=True)

    async def check(self, limit: RateLimitItem, namespace: str, key: str) -> None:
        """Raise RateLimitedError when `limit` is used up for `key`, without counting."""
        await self._enforce_limit(limit, namespace, key, should_count=False)

    async def _enforce_limit(
        self, limit: RateLimitItem, namespace: str, key: str, *, should_count: bool
    ) -> None:
        # Keys are email and IP addresses, which Redis must not hold in clear text.
        key_digest = hmac.digest(self._secret_key, key.encode(), "sha256").hex()
        redis_error = None
        for strategy in self._strategies:
            is_allowed = strategy.hit if should_count else strategy.test
            try:
                if await is_allowed(limit, namespace, key_digest):
                    return
                window = await strategy.get_window_stats(limit, namespace, key_digest)
            except RedisError as error:
                redis_error = error
            else:
                raise RateLimitedError(max(1, math.ceil(window.reset_time - time.time())))
        raise ServiceUnavailableError(
            ErrorCode.SERVICE_UNAVAILABLE, "redis is unavailable"
        ) from redis_error
