from collections import Counter

import pytest
from fastapi.testclient import TestClient

from ginnel.core.settings import Settings
from ginnel.sync.schemas import MAX_PUSH_COUNT
from ginnel.sync.service import PULL_PAGE_SIZE
from ginnel.sync.validation import RECORD_QUOTA
from tests.support.accounts import Headers, sign_in
from tests.support.concurrency import run_concurrently
from tests.support.crawls import PublishedCrawl
from tests.support.mailer import RecordingMailer

REQUEST_LIMIT = 3


@pytest.fixture
def settings(settings: Settings) -> Settings:
    return settings.model_copy(update={"account_requests_per_minute": REQUEST_LIMIT})


@pytest.fixture
def limited_owner(client: TestClient, crawl: PublishedCrawl) -> Headers:
    for _ in range(REQUEST_LIMIT):
        get_sync_status(client, crawl.owner)
    return crawl.owner


def get_sync_status(client: TestClient, headers: Headers) -> int:
    return client.post("/drinks/sync", json={"changes": []}, headers=headers).status_code


@pytest.mark.parametrize(
    "route",
    [
        "POST /marks/sync",
        "DELETE /marks",
        "POST /drinks/sync",
        "DELETE /drinks",
        "GET /crawls",
        "POST /crawls",
        "PUT /crawls/{id}",
        "DELETE /crawls/{id}",
        "PUT /crawls/{id}/progress",
        "POST /crawls/{code}/join",
        "DELETE /crawls/{id}/membership",
    ],
)
def test_request_over_the_limit_is_429_with_retry_after(
    client: TestClient, crawl: PublishedCrawl, limited_owner: Headers, route: str
) -> None:
    method, path = route.format(id=crawl.id, code=crawl.code).split()

    response = client.request(method, path, json={}, headers=limited_owner)

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 60


def test_concurrent_requests_share_the_limit(client: TestClient, owner: Headers) -> None:
    status_codes = run_concurrently(lambda: get_sync_status(client, owner), 10)

    assert Counter(status_codes) == {200: 3, 429: 7}


@pytest.mark.usefixtures("limited_owner")
def test_devices_of_one_account_share_the_limit(
    client: TestClient, mailer: RecordingMailer
) -> None:
    assert get_sync_status(client, sign_in(client, mailer)) == 429


@pytest.mark.usefixtures("limited_owner")
def test_another_account_is_not_limited(client: TestClient, guest: Headers) -> None:
    assert get_sync_status(client, guest) == 200


def test_limited_account_can_still_follow_a_crawl(
    crawl: PublishedCrawl, limited_owner: Headers
) -> None:
    assert crawl.fetch_as(limited_owner).status_code == 200


def test_limited_account_can_still_be_deleted(client: TestClient, limited_owner: Headers) -> None:
    assert client.delete("/account", headers=limited_owner).status_code == 204


def test_limit_applies_without_redis(client_without_redis: TestClient, owner: Headers) -> None:
    status_codes = [get_sync_status(client_without_redis, owner) for _ in range(4)]

    assert status_codes == [200, 200, 200, 429]


def test_default_limit_allows_uploading_and_downloading_the_whole_quota() -> None:
    request_count = RECORD_QUOTA / MAX_PUSH_COUNT + RECORD_QUOTA / PULL_PAGE_SIZE

    assert request_count < Settings.model_fields["account_requests_per_minute"].default
