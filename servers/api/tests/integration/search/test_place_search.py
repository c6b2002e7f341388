import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from tests.support.pubs import add_place, add_pub


def search_places(client: TestClient, query: str, field_name: str = "name") -> list[str]:
    places = client.get("/search", params={"q": query}).json()["places"]
    return [place[field_name] for place in places]


def test_a_place_has_a_name_a_label_and_a_position(client: TestClient, database: Session) -> None:
    add_place(database, name="Leeds", label="City, LS1", lat=53.8, lon=-1.55)

    assert client.get("/search", params={"q": "Leeds"}).json()["places"] == [
        {"name": "Leeds", "label": "City, LS1", "lat": 53.8, "lon": -1.55}
    ]


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Leeds", "le"),
        ("Leeds", "leds"),
        ("Leeds", "Leeds, West Yorkshire"),
        ("Leeds", "pubs in leeds"),
        ("Edinburgh", "edinbrough"),
        ("Stoke-on-Trent", "stoke on trent"),
        ("St. Albans", "saint albans"),
        ("King's Lynn", "kings lynn"),
    ],
)
def test_a_place_is_found_as_people_type_it(
    client: TestClient, database: Session, name: str, query: str
) -> None:
    add_place(database, name=name)
    add_place(database, name="Bristol")

    assert search_places(client, query) == [name]


@pytest.mark.parametrize("query", ["LS6", "ls6 2ue", "LS62UE", "ls6 2"])
def test_a_postcode_finds_its_district(client: TestClient, database: Session, query: str) -> None:
    add_place(database, name="LS6", kind="postcode")
    add_place(database, name="LS2", kind="postcode")

    assert search_places(client, query) == ["LS6"]


def test_all_places_of_a_name_are_listed_biggest_first(
    client: TestClient, database: Session
) -> None:
    for importance in (3, 6, 1, 5, 2, 4):
        add_place(database, name="Newport", label=str(importance), importance=importance)

    assert search_places(client, "newport", "label") == ["6", "5", "4", "3", "2", "1"]


def test_a_complete_name_outranks_a_bigger_place_that_it_begins(
    client: TestClient, database: Session
) -> None:
    add_place(database, name="LS10", importance=9000)
    add_place(database, name="LS1", importance=10)

    assert search_places(client, "ls1") == ["LS1", "LS10"]


def test_a_city_is_first_for_its_usual_short_name(client: TestClient, database: Session) -> None:
    add_place(database, name="Newcastle", importance=7000)
    add_place(database, name="Newcastle upon Tyne", importance=300_000)

    assert search_places(client, "newcastle")[0] == "Newcastle upon Tyne"


def test_a_pub_name_suggests_no_similar_place(client: TestClient, database: Session) -> None:
    add_place(database, name="Kings Heath")
    add_pub(database, name="King's Head")

    assert search_places(client, "kings head") == []


@pytest.mark.parametrize("query", ["clifton", "clifton bristol"])
def test_the_area_that_was_typed_is_first(
    client: TestClient, database: Session, query: str
) -> None:
    add_place(database, name="Bristol", importance=400_000)
    add_place(database, name="Clifton Green", importance=5000)
    add_place(database, name="Clifton", importance=5000)

    assert search_places(client, query)[0] == "Clifton"
