import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from ginnel.crawls import plans, share_codes
from tests.support.accounts import Headers
from tests.support.concurrency import run_concurrently
from tests.support.crawls import (
    EDITED_AT,
    PUB_IDS,
    PUB_NAMES,
    PublishedCrawl,
    create_plan,
    create_stops,
    publish_crawl,
)
from tests.support.pubs import add_alias, add_pub

pytestmark = pytest.mark.usefixtures("crawl_pubs")


def test_published_crawl_has_a_link_and_an_expiry(client: TestClient, owner: Headers) -> None:
    body = client.post("/crawls", json=create_plan(date="2027-01-16"), headers=owner).json()

    assert body["shareUrl"] == f"https://ginnel.example/join/{body['shareCode']}"
    assert body["codeValidUntil"] == "2027-01-23"


def test_stops_are_returned_by_position_with_their_pubs(client: TestClient, owner: Headers) -> None:
    plan = create_plan(stops=create_stops(PUB_IDS)[::-1])

    stops = client.post("/crawls", json=plan, headers=owner).json()["stops"]

    assert tuple(stop["pub"]["name"] for stop in stops) == PUB_NAMES


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [("  Otley Run \n", "Otley Run"), pytest.param("🍺" * 60, "🍺" * 60, id="60 emoji")],
)
def test_name_is_trimmed_and_counted_in_code_points(
    client: TestClient, owner: Headers, name: str, expected_name: str
) -> None:
    assert publish_crawl(client, owner, name=name).fetch_preview().json()["name"] == expected_name


def test_concurrent_repeats_give_one_crawl_and_one_code(client: TestClient, owner: Headers) -> None:
    plan = create_plan()

    codes = run_concurrently(lambda: publish_crawl(client, owner, **plan).code, 8)

    [crawl] = client.get("/crawls", headers=owner).json()["crawls"]
    assert set(codes) == {crawl["shareCode"]}


def test_repeat_with_a_newer_plan_updates_the_crawl(
    client: TestClient, crawl: PublishedCrawl
) -> None:
    publish_crawl(client, crawl.owner, id=crawl.id, name="Renamed", updatedAt=EDITED_AT)

    assert crawl.fetch_preview().json()["name"] == "Renamed"


@pytest.mark.parametrize("existing_date", ["2027-01-16", "2026-01-16"], ids=["live", "expired"])
def test_colliding_code_is_drawn_again(
    client: TestClient, owner: Headers, monkeypatch: pytest.MonkeyPatch, existing_date: str
) -> None:
    codes = iter(["AAAAAA", "AAAAAA", "BBBBBB"])
    monkeypatch.setattr(share_codes, "generate_share_code", lambda: next(codes))
    publish_crawl(client, owner, date=existing_date)

    assert publish_crawl(client, owner).code == "BBBBBB"


def test_id_of_another_users_crawl_is_refused(
    client: TestClient, crawl: PublishedCrawl, guest: Headers
) -> None:
    response = client.post("/crawls", json=create_plan(id=crawl.id), headers=guest)

    assert (response.status_code, response.json()["errorCode"]) == (403, "not_crawl_owner")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", "   "),
        ("name", "x" * 61),
        ("date", "9999-12-31"),
        ("startTime", "24:00"),
        ("minutesPerStop", 0),
        ("stops", create_stops(["node/1"])),
        ("stops", create_stops([f"node/{number}" for number in range(1, 17)])),
        ("stops", create_stops(["node/1", "node/1"])),
        ("stops", create_stops(["node/1"]) + create_stops(["node/2"])),
    ],
)
def test_invalid_plan_is_refused_with_its_field(
    client: TestClient, owner: Headers, field_name: str, value: object
) -> None:
    response = client.post("/crawls", json=create_plan(**{field_name: value}), headers=owner)

    assert response.status_code == 422
    assert response.json()["message"].startswith(field_name)


def test_two_ids_of_one_pub_are_refused(
    client: TestClient, owner: Headers, database: Session
) -> None:
    add_alias(database, "way/7", "node/1")
    plan = create_plan(stops=create_stops(["node/1", "way/7"]))

    assert client.post("/crawls", json=plan, headers=owner).status_code == 422


def test_merged_pub_is_returned_under_the_id_of_its_stop(
    crawl: PublishedCrawl, database: Session
) -> None:
    add_alias(database, "node/1", add_pub(database, id="way/7"))

    stop = crawl.fetch_preview().json()["stops"][0]

    assert (stop["pubId"], stop["pub"]["id"]) == ("node/1", "node/1")


def test_plan_with_an_unknown_pub_is_not_stored(client: TestClient, owner: Headers) -> None:
    plan = create_plan(stops=create_stops(["node/1", "node/404"]))

    response = client.post("/crawls", json=plan, headers=owner)

    assert response.json()["errorCode"] == "pub_not_found"
    assert client.get("/crawls", headers=owner).json() == {"crawls": []}


def test_owned_crawls_are_limited(
    client: TestClient, crawl: PublishedCrawl, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(plans, "MAX_OWNED_CRAWL_COUNT", 1)

    response = client.post("/crawls", json=create_plan(), headers=crawl.owner)

    assert (response.status_code, response.json()["errorCode"]) == (409, "crawl_limit_reached")
