from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from tests.support.accounts import Headers, sign_in
from tests.support.clock import FakeClock
from tests.support.concurrency import run_concurrently
from tests.support.crawls import PublishedCrawl, publish_crawl
from tests.support.mailer import RecordingMailer
from tests.support.user_data import find_user_id


def test_guest_sees_the_same_stops_as_the_owner(crawl: PublishedCrawl, guest: Headers) -> None:
    assert crawl.join_as(guest).json()["stops"] == crawl.fetch_as(crawl.owner).json()["stops"]


def test_only_the_owner_is_marked_as_owner(crawl: PublishedCrawl, member: Headers) -> None:
    assert [crawl.fetch_as(user).json()["isOwner"] for user in (crawl.owner, member)] == [
        True,
        False,
    ]


def test_preview_holds_only_the_plan(crawl: PublishedCrawl) -> None:
    crawl.set_progress("node/1")

    assert crawl.fetch_preview().json().keys() == {
        "id",
        "name",
        "date",
        "startTime",
        "minutesPerStop",
        "stops",
        "shareCode",
        "shareUrl",
        "codeValidUntil",
        "memberCount",
    }


def test_member_does_not_learn_who_the_owner_is(
    crawl: PublishedCrawl, member: Headers, database: Session
) -> None:
    text = crawl.fetch_as(member).raise_for_status().text

    assert "@" not in text
    assert str(find_user_id(database)) not in text


def test_code_is_read_in_lower_case_with_a_dash(client: TestClient, crawl: PublishedCrawl) -> None:
    typed_code = f"{crawl.code[:3]}-{crawl.code[3:]}".lower()

    assert client.get(f"/crawls/{typed_code}").json()["id"] == crawl.id


@pytest.mark.parametrize("code", ["ZZZZZZ", "ABC", "O0I1O0", "%00"])
def test_unknown_or_malformed_code_is_not_found(client: TestClient, code: str) -> None:
    response = client.get(f"/crawls/{code}")

    assert (response.status_code, response.json()["errorCode"]) == (404, "code_not_found")


def test_expired_code_gets_the_same_response_as_an_unknown_one(
    client: TestClient, crawl: PublishedCrawl, guest: Headers, clock: FakeClock
) -> None:
    expected_body = client.get("/crawls/ZZZZZZ").json()

    clock.advance(timedelta(days=8))

    assert crawl.fetch_preview().json() == crawl.join_as(guest).json() == expected_body


def test_member_keeps_access_after_the_code_expires(
    crawl: PublishedCrawl, member: Headers, clock: FakeClock
) -> None:
    clock.advance(timedelta(days=8))

    assert crawl.fetch_as(member).status_code == 200


def test_moving_the_date_extends_the_code(crawl: PublishedCrawl, clock: FakeClock) -> None:
    clock.advance(timedelta(days=8))

    crawl.update_plan(date="2027-01-30")

    assert crawl.fetch_preview().status_code == 200


def test_reading_by_id_needs_membership(crawl: PublishedCrawl, guest: Headers) -> None:
    response = crawl.fetch_as(guest)

    assert (response.status_code, response.json()["errorCode"]) == (404, "crawl_not_found")


def test_concurrent_joins_count_once(crawl: PublishedCrawl, guest: Headers) -> None:
    member_counts = run_concurrently(lambda: crawl.join_as(guest).json()["memberCount"], 8)

    assert member_counts == [2] * 8


def test_owner_who_enters_their_own_code_counts_once(crawl: PublishedCrawl) -> None:
    assert crawl.join_as(crawl.owner).json()["memberCount"] == 1


def test_leaving_ends_access(client: TestClient, crawl: PublishedCrawl, member: Headers) -> None:
    client.delete(f"{crawl.path}/membership", headers=member)

    response = crawl.fetch_as(member)

    assert (response.status_code, response.json()["errorCode"]) == (404, "not_crawl_member")


def test_member_who_left_is_not_counted(
    client: TestClient, crawl: PublishedCrawl, member: Headers
) -> None:
    client.delete(f"{crawl.path}/membership", headers=member)

    assert crawl.fetch_preview().json()["memberCount"] == 1


def test_member_who_left_can_join_again(
    client: TestClient, crawl: PublishedCrawl, member: Headers
) -> None:
    client.delete(f"{crawl.path}/membership", headers=member)

    assert crawl.join_as(member).json()["memberCount"] == 2


def test_leaving_can_be_repeated(
    client: TestClient, crawl: PublishedCrawl, member: Headers
) -> None:
    client.delete(f"{crawl.path}/membership", headers=member)

    assert client.delete(f"{crawl.path}/membership", headers=member).status_code == 204


def test_owner_cannot_leave(client: TestClient, crawl: PublishedCrawl) -> None:
    response = client.delete(f"{crawl.path}/membership", headers=crawl.owner)

    assert (response.status_code, response.json()["errorCode"]) == (409, "owner_cannot_leave")


def test_another_device_lists_owned_and_joined_crawls(
    client: TestClient, mailer: RecordingMailer, crawl: PublishedCrawl, guest: Headers
) -> None:
    joined_crawl = publish_crawl(client, guest, date="2027-02-01")
    joined_crawl.join_as(crawl.owner)
    publish_crawl(client, guest)

    crawls = client.get("/crawls", headers=sign_in(client, mailer)).json()["crawls"]

    assert [(item["id"], item["memberCount"]) for item in crawls] == [
        (joined_crawl.id, 2),
        (crawl.id, 1),
    ]


def test_joining_succeeds_without_redis(
    client_without_redis: TestClient, crawl: PublishedCrawl, guest: Headers
) -> None:
    assert client_without_redis.post(f"/crawls/{crawl.code}/join", headers=guest).status_code == 200
