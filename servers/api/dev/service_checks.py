from redis import Redis, RedisError
from sqlalchemy.exc import DBAPIError

from dev.errors import StartupError
from ginnel.core.database import create_database


def check_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(redis_url, socket_connect_timeout=3, socket_timeout=3) as client:
            client.ping()
    except RedisError as error:
        raise StartupError(f"Cannot reach Redis. Start it, or set REDIS_URL. {error}") from error


def ensure_database(database_url: str) -> None:
    try:
        create_database(database_url)
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        raise StartupError(
            "Cannot use PostgreSQL. Start it, or set DATABASE_URL to a role that may create "
            f"databases. ({cause})"
        ) from error
