from redis.asyncio import BlockingConnectionPool, Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import ConnectionError as RedisConnectionError

REDIS_TIMEOUT_S = 1
MAX_CONNECTION_COUNT = 50


def create_redis_client(redis_url: str) -> Redis:
    """Create a client that fails within seconds and reconnects on the next command."""
    pool = BlockingConnectionPool.from_url(
        redis_url,
        max_connections=MAX_CONNECTION_COUNT,
        timeout=REDIS_TIMEOUT_S,
        socket_timeout=REDIS_TIMEOUT_S,
        socket_connect_timeout=REDIS_TIMEOUT_S,
        # One retry replaces a pooled connection that a Redis restart has closed.
        retry=Retry(NoBackoff(), retries=1, supported_errors=(RedisConnectionError,)),
        decode_responses=True,
    )
    return Redis.from_pool(pool)
