from collections import Counter
from concurrent.futures import ThreadPoolExecutor

from fastapi.testclient import TestClient
from sqlalchemy import text

from ginnel.core.database import create_sync_engine
from tests.support.crawls import PublishedCrawl
from tests.support.processes import wait_until


def test_valid_code_is_refused_after_100_failed_lookups(
    client: TestClient, crawl: PublishedCrawl
) -> None:
    for _ in range(100):
        client.get("/crawls/ZZZZZZ")

    response = crawl.fetch_preview()

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) > 0


def test_successful_lookups_are_not_limited(crawl: PublishedCrawl) -> None:
    assert {crawl.fetch_preview().status_code for _ in range(101)} == {200}


def test_failed_lookups_are_limited_without_redis(client_without_redis: TestClient) -> None:
    status_codes = [client_without_redis.get("/crawls/ZZZZZZ").status_code for _ in range(101)]

    assert Counter(status_codes) == {404: 100, 429: 1}


def test_valid_code_is_refused_after_100_concurrent_failures(
    client: TestClient, crawl: PublishedCrawl, database_url: str
) -> None:
    is_waiting = text(
        "SELECT true FROM pg_locks WHERE relation = 'crawls'::regclass AND NOT granted"
    )
    with ThreadPoolExecutor() as executor, create_sync_engine(database_url).begin() as connection:
        # Delays only the valid code, because a malformed one needs no query.
        connection.execute(text("LOCK TABLE crawls"))
        preview = executor.submit(crawl.fetch_preview)
        wait_until(lambda: connection.scalar(is_waiting), "the lookup reaches its query")
        for _ in range(100):
            client.get("/crawls/ABC")

    assert preview.result().status_code == 429
