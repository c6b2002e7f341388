from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from redis import Redis
from sqlalchemy.orm import Session

from ginnel.core.settings import Settings
from tests.support.accounts import Headers
from tests.support.clock import FakeClock
from tests.support.crawls import PublishedCrawl, create_stops, get_stop_id, publish_crawl
from tests.support.user_data import list_rows_by_table


def test_late_joiner_sees_the_owners_stop_and_its_time(
    crawl: PublishedCrawl, guest: Headers, clock: FakeClock
) -> None:
    crawl.set_progress("node/2")
    clock.advance(timedelta(minutes=44))

    body = crawl.join_as(guest).json()

    assert body["ownerStopId"] == get_stop_id("node/2")
    assert body["ownerStopUpdatedAt"] == "2027-01-16T19:00:00.000Z"


def test_queued_progress_from_a_fast_phone_keeps_its_true_age(
    crawl: PublishedCrawl, member: Headers
) -> None:
    crawl.set_progress(
        "node/2", updatedAt="2027-01-16T19:40:00.000Z", sentAt="2027-01-16T20:00:00.000Z"
    )

    assert crawl.fetch_as(member).json()["ownerStopUpdatedAt"] == "2027-01-16T18:40:00.000Z"


def test_progress_never_enters_postgresql(crawl: PublishedCrawl, database: Session) -> None:
    expected_rows = list_rows_by_table(database, crawl.id)

    crawl.set_progress("node/2").raise_for_status()

    assert list_rows_by_table(database, crawl.id) == expected_rows


def test_redis_erases_progress_after_three_hours(crawl: PublishedCrawl, settings: Settings) -> None:
    crawl.set_progress("node/2")

    with Redis.from_url(settings.redis_url) as redis:
        time_to_live_s = redis.ttl(f"{settings.redis_key_prefix}:crawl_progress:{crawl.code}")
    assert time_to_live_s == pytest.approx(3 * 3600, abs=600)


@pytest.mark.parametrize(
    ("age_minutes", "expected_stop_id"), [(179, get_stop_id("node/2")), (180, None)]
)
def test_progress_is_shown_for_three_hours(
    crawl: PublishedCrawl,
    member: Headers,
    clock: FakeClock,
    age_minutes: int,
    expected_stop_id: str | None,
) -> None:
    crawl.set_progress("node/2")

    clock.advance(timedelta(minutes=age_minutes))

    assert crawl.fetch_as(member).json()["ownerStopId"] == expected_stop_id


def test_progress_uploaded_over_three_hours_late_is_not_shown(
    crawl: PublishedCrawl, member: Headers
) -> None:
    crawl.set_progress("node/2", updatedAt="2027-01-16T15:00:00.000Z").raise_for_status()

    assert crawl.fetch_as(member).json()["ownerStopId"] is None


def test_owner_can_hide_progress(crawl: PublishedCrawl, member: Headers) -> None:
    crawl.set_progress("node/2")

    crawl.set_progress(None)

    assert crawl.fetch_as(member).json()["ownerStopId"] is None


def test_removing_the_reached_stop_hides_progress(crawl: PublishedCrawl, member: Headers) -> None:
    crawl.set_progress("node/2")

    crawl.update_plan(stops=create_stops(["node/1", "node/3"]))

    assert crawl.fetch_as(member).json()["ownerStopId"] is None


def test_copy_of_a_deleted_crawl_does_not_inherit_its_progress(
    client: TestClient, crawl: PublishedCrawl, guest: Headers
) -> None:
    crawl.set_progress("node/2")
    client.delete(crawl.path, headers=crawl.owner)

    copied_crawl = publish_crawl(client, guest, id=crawl.id)

    assert copied_crawl.fetch_as(guest).json()["ownerStopId"] is None


def test_stop_outside_the_plan_is_refused(crawl: PublishedCrawl) -> None:
    assert crawl.set_progress("node/404").json()["errorCode"] == "stop_not_found"


def test_progress_without_redis_is_503(
    client_without_redis: TestClient, crawl: PublishedCrawl
) -> None:
    body = {"ownerStopId": get_stop_id("node/2")}

    response = client_without_redis.put(f"{crawl.path}/progress", json=body, headers=crawl.owner)

    assert response.status_code == 503
