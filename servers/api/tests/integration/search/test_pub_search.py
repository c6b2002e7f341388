import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from ginnel.core.geo import Coordinate
from ginnel.pubs.models import PubKind
from tests.support.pubs import (
    LEEDS_QUERY,
    add_place,
    add_pub,
    calculate_lat_north_of_leeds,
    list_pub_ids,
)

YORK = Coordinate(53.9591, -1.0815)


def search_pub_ids(client: TestClient, query: str) -> list[str]:
    return list_pub_ids(client.get("/search", params={**LEEDS_QUERY, "q": query}))


def add_pub_at_distance(database: Session, name: str, distance_m: int) -> str:
    lat = calculate_lat_north_of_leeds(distance_m)
    return add_pub(database, id=f"node/{distance_m}", name=name, lat=lat)


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Whitelock's Ale House", "whitelocks"),
        ("Whitelocks", "Whitelock's"),
        ("Whitelocks", "Whitelock’s"),
        ("Tŷ Coch", "TY COCH"),
        ("Adelphi", "the adelphi"),
        ("The Adelphi", "  adel "),
        ("Fox & Newt", "fox and newt"),
        ("Fox and Newt", "fox & n"),
        ("Fox and Hounds", "fox hounds"),
        ("The Old Peacock", "pe"),
        ("The Crown", "crown inn"),
        ("The Swan", "sawn"),
        ("The Ship", "teh ship"),
        ("Whitelock's Ale House", "whitlocks"),
        ("The Cardigan Arms and Dining Rooms", "cardigan arms and dinnig rooms"),
    ],
)
def test_a_name_is_found_as_people_type_it(
    client: TestClient, database: Session, name: str, query: str
) -> None:
    add_pub(database, id="node/1", name=name)
    add_pub(database, id="node/2", name="The Victoria")

    assert search_pub_ids(client, query) == ["node/1"]


@pytest.mark.parametrize("query", ["%%", "__", "c%n", "_ro", "\\\\", "  ", "ow", "🍺🍺"])
def test_wildcards_and_word_middles_match_nothing(
    client: TestClient, database: Session, query: str
) -> None:
    add_pub(database, name="The Crown")

    assert search_pub_ids(client, query) == []


@pytest.mark.parametrize(("name", "query"), [("The Red Lion", "red lyon"), ("The Crown", "crwon")])
def test_a_typo_finds_the_nearest_pub_of_that_name_first(
    client: TestClient, database: Session, name: str, query: str
) -> None:
    for distance_m in (20_000, 900, 3000):
        add_pub_at_distance(database, name, distance_m)

    assert search_pub_ids(client, query) == ["node/900", "node/3000", "node/20000"]


def test_a_nearby_typo_outranks_a_distant_exact_name(client: TestClient, database: Session) -> None:
    add_pub_at_distance(database, "The Red Lyon", 300_000)
    nearby_id = add_pub_at_distance(database, "The Red Lion", 2000)

    assert search_pub_ids(client, "red lyon")[0] == nearby_id


def test_an_exact_name_outranks_a_slightly_nearer_typo(
    client: TestClient, database: Session
) -> None:
    add_pub_at_distance(database, "The Bull", 100)
    exact_id = add_pub_at_distance(database, "The Bell", 5000)

    assert search_pub_ids(client, "bell")[0] == exact_id


@pytest.mark.parametrize(
    "query",
    ["red lion york", "Red Lion, York", "red lion in york", "york red lion", "red lyon york"],
)
def test_a_place_after_or_before_a_name_selects_the_pub_there(
    client: TestClient, database: Session, query: str
) -> None:
    add_place(database, name="York", lat=YORK.lat, lon=YORK.lon)
    add_pub(database, id="node/1", name="The Red Lion")
    add_pub(database, id="node/2", name="The Red Lion", lat=YORK.lat, lon=YORK.lon)

    assert search_pub_ids(client, query) == ["node/2"]


def test_a_name_that_ends_in_a_place_is_read_as_a_name(
    client: TestClient, database: Session
) -> None:
    add_place(database, name="York", lat=YORK.lat, lon=YORK.lon)
    add_pub(database, id="node/1", name="Duke of York")
    add_pub(database, id="node/2", name="Duke of Wellington", lat=YORK.lat, lon=YORK.lon)

    assert search_pub_ids(client, "duke of york")[0] == "node/1"


def test_the_nearest_place_of_a_name_is_preferred(client: TestClient, database: Session) -> None:
    for place_distance_m, pub_distance_m in [(3000, 5000), (170_000, 170_000)]:
        add_place(database, name="Clifton", lat=calculate_lat_north_of_leeds(place_distance_m))
        add_pub_at_distance(database, "The Crown", pub_distance_m)

    assert search_pub_ids(client, "crown clifton") == ["node/5000", "node/170000"]


@pytest.mark.parametrize("query", ["pubs in leeds", "leeds pub", "leeds city centre"])
def test_a_query_for_a_place_matches_no_pub(
    client: TestClient, database: Session, query: str
) -> None:
    add_place(database, name="Leeds")
    add_pub(database, name="Leisure Centre Pub")

    assert search_pub_ids(client, query) == []


def test_bars_are_found(client: TestClient, database: Session) -> None:
    pub_id = add_pub(database, name="North Bar", kind=PubKind.BAR)

    assert search_pub_ids(client, "north") == [pub_id]


def test_closed_pubs_are_not_found(client: TestClient, database: Session) -> None:
    add_pub(database, name="The Crown", is_closed=True)

    assert search_pub_ids(client, "crown") == []


def test_without_a_position_the_closest_name_is_first(
    client: TestClient, database: Session
) -> None:
    add_pub(database, id="node/1", name="Rose and Crown")
    add_pub(database, id="node/2", name="The Crown")

    assert list_pub_ids(client.get("/search", params={"q": "crown"})) == ["node/2", "node/1"]


@pytest.mark.parametrize("query", ["", "a", "a" * 101, "ab\x00"])
def test_an_invalid_query_is_named(client: TestClient, query: str) -> None:
    response = client.get("/search", params={"q": query})

    assert response.status_code == 422
    assert response.json()["message"].startswith("q:")
