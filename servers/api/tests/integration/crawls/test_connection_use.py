"""A request that kept its connection while waiting for Redis could exhaust the pool."""

from collections.abc import Awaitable, Callable

import pytest
from fastapi.testclient import TestClient
from redis.asyncio import Redis
from sqlalchemy import text
from sqlalchemy.orm import Session

from tests.support.crawls import EDITED_AT, PublishedCrawl, create_plan, get_stop_id

COUNT_OPEN_TRANSACTIONS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND state = 'idle in transaction'"
)


@pytest.fixture
def open_transaction_counts(
    crawl: PublishedCrawl, database: Session, monkeypatch: pytest.MonkeyPatch
) -> list[int]:
    """One count for each Redis command that is sent after `crawl` is published."""
    counts: list[int] = []
    execute_command: Callable[..., Awaitable[object]] = Redis.execute_command

    async def record_count_and_execute(*arguments: object, **options: object) -> object:
        counts.append(database.execute(COUNT_OPEN_TRANSACTIONS).scalar_one())
        return await execute_command(*arguments, **options)

    monkeypatch.setattr(Redis, "execute_command", record_count_and_execute)
    return counts


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/crawls/{id}", None),
        ("GET", "/crawls/{code}", None),
        ("GET", "/crawls/ZZZZZZ", None),
        ("POST", "/crawls/{code}/join", None),
        ("PUT", "/crawls/{id}", create_plan(updatedAt=EDITED_AT)),
        ("PUT", "/crawls/{id}/progress", {"ownerStopId": get_stop_id("node/1")}),
        ("DELETE", "/crawls/{id}", None),
    ],
)
def test_no_transaction_is_open_during_a_redis_command(
    client: TestClient,
    crawl: PublishedCrawl,
    open_transaction_counts: list[int],
    method: str,
    path: str,
    body: object,
) -> None:
    url = path.format(id=crawl.id, code=crawl.code)

    client.request(method, url, json=body, headers=crawl.owner)

    assert set(open_transaction_counts) == {0}
