"""The PostgreSQL and Redis servers that tests and benchmarks use."""

import os
import secrets
from pathlib import Path

from pydantic import SecretStr
from redis import Redis

from ginnel.core.settings import Settings

# Only the server and credentials of DATABASE_URL are used, never the database that it names.
SERVER_DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql:///postgres")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")


def create_settings(database_url: str, redis_key_prefix: str, data_directory: Path) -> Settings:
    return Settings(
        _env_file=None,
        database_url=database_url,
        data_directory=data_directory,
        redis_url=REDIS_URL,
        redis_key_prefix=redis_key_prefix,
        secret_key=SecretStr(secrets.token_hex(32)),
        public_url="https://ginnel.example",
        trusted_proxies=[],
        smtp_host="smtp.invalid",
        mail_from="Ginnel <hello@ginnel.example>",
    )


def delete_redis_keys(key_prefix: str) -> None:
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"{key_prefix}*", count=1000):
            redis.delete(key)
