from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select
from sqlalchemy.orm import Session

from ginnel.crawls.models import CrawlStop
from tests.support.accounts import Headers
from tests.support.clock import START_TIME, FakeClock
from tests.support.crawls import EDITED_AT, PublishedCrawl, create_plan, create_stops, publish_crawl
from tests.support.user_data import list_rows_by_table


def test_edited_details_reach_a_member(crawl: PublishedCrawl, member: Headers) -> None:
    details = {"name": "Renamed", "date": "2027-02-01", "startTime": "19:30", "minutesPerStop": 50}

    crawl.update_plan(**details)

    body = crawl.fetch_as(member).json()
    assert {name: body[name] for name in details} == details


def test_edit_returns_the_reordered_and_remaining_stops(crawl: PublishedCrawl) -> None:
    body = crawl.update_plan(stops=create_stops(["node/3", "node/1"])).json()

    assert [stop["pubId"] for stop in body["stops"]] == ["node/3", "node/1"]


@pytest.mark.usefixtures("crawl_pubs")
def test_only_a_new_stop_gets_a_new_added_time(
    client: TestClient, owner: Headers, clock: FakeClock, database: Session
) -> None:
    crawl = publish_crawl(client, owner, stops=create_stops(["node/1", "node/2"]))
    clock.advance(timedelta(days=1))

    crawl.update_plan(stops=create_stops(["node/3", "node/2", "node/1"]))

    added_times = database.scalars(select(CrawlStop.added_at).order_by(CrawlStop.pub_id)).all()
    assert added_times == [START_TIME, START_TIME, clock.now]


def test_stale_edit_receives_the_stored_plan(crawl: PublishedCrawl) -> None:
    response = crawl.update_plan(name="Stale", updatedAt="2027-01-16T17:00:00.000Z")

    assert (response.status_code, response.json()["name"]) == (200, "Birthday crawl")


def test_fast_phone_loses_to_an_edit_made_five_minutes_later(
    crawl: PublishedCrawl, clock: FakeClock
) -> None:
    clock.now = clock.now.replace(hour=20, minute=30)
    crawl.update_plan(name="At 20:05", updatedAt="2027-01-16T20:05:00.000Z")

    response = crawl.update_plan(
        name="At 20:00", updatedAt="2027-01-16T21:00:00.000Z", sentAt="2027-01-16T21:30:00.000Z"
    )

    assert response.json()["name"] == "At 20:05"


def test_edit_succeeds_without_redis(
    client_without_redis: TestClient, crawl: PublishedCrawl
) -> None:
    plan = create_plan(name="Renamed", updatedAt=EDITED_AT)

    response = client_without_redis.put(crawl.path, json=plan, headers=crawl.owner)

    assert response.json()["name"] == "Renamed"


@pytest.mark.parametrize(
    ("method", "path_suffix", "body"),
    [("PUT", "", create_plan()), ("DELETE", "", None), ("PUT", "/progress", {"ownerStopId": None})],
)
def test_member_cannot_change_the_crawl(
    client: TestClient,
    crawl: PublishedCrawl,
    member: Headers,
    method: str,
    path_suffix: str,
    body: object,
) -> None:
    response = client.request(method, crawl.path + path_suffix, json=body, headers=member)

    assert (response.status_code, response.json()["errorCode"]) == (403, "not_crawl_owner")


def test_member_learns_of_a_deletion(
    client: TestClient, crawl: PublishedCrawl, member: Headers
) -> None:
    client.delete(crawl.path, headers=crawl.owner)

    assert crawl.fetch_as(member).json()["errorCode"] == "crawl_not_found"


@pytest.mark.usefixtures("member")
def test_deletion_leaves_only_a_tombstone(
    client: TestClient, crawl: PublishedCrawl, database: Session
) -> None:
    client.delete(crawl.path, headers=crawl.owner)

    assert list(list_rows_by_table(database, crawl.id)) == ["crawl_tombstones"]


def test_deletion_can_be_repeated(client: TestClient, crawl: PublishedCrawl) -> None:
    client.delete(crawl.path, headers=crawl.owner)

    assert client.delete(crawl.path, headers=crawl.owner).status_code == 204


def test_copy_published_100_days_late_stays_deleted(
    client: TestClient, crawl: PublishedCrawl, clock: FakeClock
) -> None:
    client.delete(crawl.path, headers=crawl.owner)
    clock.advance(timedelta(days=100))

    response = client.post("/crawls", json=create_plan(id=crawl.id), headers=crawl.owner)

    assert response.json()["errorCode"] == "crawl_not_found"


def test_undo_of_a_deletion_publishes_a_crawl_that_can_be_deleted_again(
    client: TestClient, crawl: PublishedCrawl, clock: FakeClock
) -> None:
    client.delete(crawl.path, headers=crawl.owner)
    clock.advance(timedelta(seconds=3))
    restored_crawl = publish_crawl(
        client, crawl.owner, id=crawl.id, updatedAt=clock.now.isoformat()
    )

    client.delete(crawl.path, headers=crawl.owner)

    assert restored_crawl.fetch_preview().status_code == 404
