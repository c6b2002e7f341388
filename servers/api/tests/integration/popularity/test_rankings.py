from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from tests.support.accounts import Headers
from tests.support.clock import FakeClock
from tests.support.community import add_saves, delete_and_purge_account
from tests.support.crawls import PUB_IDS, publish_crawl
from tests.support.pubs import LEEDS_QUERY, add_pub, calculate_lat_north_of_leeds, list_pub_ids
from tests.support.sync import Device

pytestmark = pytest.mark.usefixtures("crawl_pubs")

each_ranking = pytest.mark.parametrize("route", ["/trending", "/popular"])
each_scope = pytest.mark.parametrize("position", [LEEDS_QUERY, {}], ids=["nearby", "uk"])
around_7_days = pytest.mark.parametrize(
    ("age", "is_counted"), [(timedelta(days=7, seconds=-1), True), (timedelta(days=7), False)]
)


@pytest.fixture
def device(client: TestClient, owner: Headers, clock: FakeClock) -> Device:
    return Device(client, owner, clock)


def add_distant_pub(database: Session) -> str:
    return add_pub(database, id="node/99", lat=calculate_lat_north_of_leeds(50_000))


@each_ranking
@each_scope
def test_pubs_with_more_saves_rank_higher(
    client: TestClient, database: Session, route: str, position: dict[str, float]
) -> None:
    add_saves(database, "node/1", 1)
    add_saves(database, "node/2", 3)

    assert list_pub_ids(client.get(route, params=position)) == ["node/2", "node/1"]


@each_ranking
def test_a_new_server_has_no_ranking(client: TestClient, route: str) -> None:
    assert list_pub_ids(client.get(route, params=LEEDS_QUERY)) == []


@each_ranking
def test_a_nearby_ranking_leaves_out_distant_pubs(
    client: TestClient, database: Session, route: str
) -> None:
    add_saves(database, "node/1", 1)
    add_saves(database, add_distant_pub(database), 2)

    response = client.get(route, params=LEEDS_QUERY)

    assert (list_pub_ids(response), response.json()["scope"]) == (["node/1"], "nearby")


@each_ranking
def test_with_nothing_nearby_the_uk_ranking_is_returned(
    client: TestClient, database: Session, route: str
) -> None:
    pub_id = add_distant_pub(database)
    add_saves(database, pub_id, 1)

    response = client.get(route, params=LEEDS_QUERY)

    assert (list_pub_ids(response), response.json()["scope"]) == ([pub_id], "uk")


@each_ranking
def test_closed_pubs_are_not_ranked(client: TestClient, database: Session, route: str) -> None:
    add_saves(database, add_pub(database, id="node/4", is_closed=True), 1)

    assert list_pub_ids(client.get(route, params=LEEDS_QUERY)) == []


@each_ranking
def test_half_a_position_is_refused(client: TestClient, route: str) -> None:
    response = client.get(route, params={"lat": 53.8})

    assert response.json()["message"] == "query: lat and lon must be given together"


@pytest.mark.parametrize("flags", [["favourite"], ["wantToVisit"], ["favourite", "wantToVisit"]])
def test_an_account_saves_a_pub_once(client: TestClient, device: Device, flags: list[str]) -> None:
    device.sync_marks(device.create_mark("node/1", **dict.fromkeys(flags, True)))

    [pub] = client.get("/trending").json()["pubs"]

    assert (pub["weekSaves"], pub["totalSaves"]) == (1, 1)


def test_a_removed_save_no_longer_counts(client: TestClient, device: Device) -> None:
    device.sync_marks(device.create_mark("node/1", favourite=True))
    device.clock.advance(timedelta(minutes=1))

    device.sync_marks(device.create_mark("node/1", favourite=False))

    assert list_pub_ids(client.get("/popular")) == []


def test_crawl_adds_count_each_account_once(
    client: TestClient, owner: Headers, guest: Headers
) -> None:
    for headers in (owner, owner, guest):
        publish_crawl(client, headers)

    assert client.get("/trending").json()["pubs"][0]["weekCrawlAdds"] == 2


@each_scope
def test_trending_adds_crawl_adds_to_saves(
    client: TestClient, database: Session, owner: Headers, position: dict[str, float]
) -> None:
    add_saves(database, add_pub(database, id="node/0"), 1)
    add_saves(database, PUB_IDS[-1], 1)
    publish_crawl(client, owner)

    assert list_pub_ids(client.get("/trending", params=position))[0] == PUB_IDS[-1]


@around_7_days
def test_a_save_trends_for_7_days(
    client: TestClient, database: Session, clock: FakeClock, age: timedelta, is_counted: bool
) -> None:
    add_saves(database, "node/1", 1)

    clock.advance(age)

    assert ("node/1" in list_pub_ids(client.get("/trending"))) is is_counted


@around_7_days
def test_a_crawl_add_trends_for_7_days(
    client: TestClient, owner: Headers, clock: FakeClock, age: timedelta, is_counted: bool
) -> None:
    publish_crawl(client, owner)

    clock.advance(age)

    assert ("node/1" in list_pub_ids(client.get("/trending"))) is is_counted


def test_popular_keeps_old_saves(client: TestClient, database: Session, clock: FakeClock) -> None:
    add_saves(database, "node/1", 2)
    clock.advance(timedelta(days=400))

    [pub] = client.get("/popular").json()["pubs"]

    assert (pub["weekSaves"], pub["totalSaves"]) == (0, 2)


@each_ranking
def test_deleting_an_account_removes_its_counts(
    client: TestClient, database: Session, device: Device, route: str
) -> None:
    device.sync_marks(device.create_mark("node/1", favourite=True))
    publish_crawl(client, device.headers)

    delete_and_purge_account(client, database, device.headers)

    assert list_pub_ids(client.get(route)) == []
