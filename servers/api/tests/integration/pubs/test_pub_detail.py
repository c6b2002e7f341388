import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from tests.support.pubs import add_alias, add_pub


def test_a_pub_has_every_field_of_the_contract(client: TestClient, database: Session) -> None:
    add_pub(
        database,
        id="node/123",
        lat=53.8,
        lon=-1.55,
        address="1 Briggate, Leeds",
        opening_hours="24/7",
        opening_periods=[{"startMinute": 0, "endMinute": 10080}],
        beer_garden=True,
        dog_friendly=False,
        real_ale=True,
    )

    assert client.get("/pubs/node/123").json() == {
        "id": "node/123",
        "name": "The Crown",
        "kind": "pub",
        "lat": 53.8,
        "lon": -1.55,
        "address": "1 Briggate, Leeds",
        "openingHours": "24/7",
        "openingPeriods": [{"startMinute": 0, "endMinute": 10080}],
        "beerGarden": True,
        "dogFriendly": False,
        "outdoorSeating": False,
        "realAle": True,
        "food": False,
        "wheelchair": False,
        "unknownFeatures": ["outdoorSeating", "food", "wheelchair"],
        "phone": None,
        "website": None,
        "quizReports": 0,
        "quizDay": None,
        "isClosed": False,
    }


def test_the_slash_of_an_id_may_be_percent_encoded(client: TestClient, database: Session) -> None:
    add_pub(database, id="way/7")

    assert client.get("/pubs/way%2F7").json()["id"] == "way/7"


def test_a_closed_pub_still_opens_by_id(client: TestClient, database: Session) -> None:
    pub_id = add_pub(database, is_closed=True)

    assert client.get(f"/pubs/{pub_id}").json()["isClosed"] is True


def test_an_alias_opens_the_pub_that_was_kept(client: TestClient, database: Session) -> None:
    add_alias(database, "node/7", add_pub(database, id="way/7"))

    assert client.get("/pubs/node/7").json()["id"] == "way/7"


def test_an_alias_takes_precedence_over_its_closed_row(
    client: TestClient, database: Session
) -> None:
    add_pub(database, id="node/7", is_closed=True)
    add_alias(database, "node/7", add_pub(database, id="way/7"))

    assert client.get("/pubs/node/7").json()["id"] == "way/7"


def test_an_unknown_id_is_not_found(client: TestClient) -> None:
    response = client.get("/pubs/node/404")

    assert (response.status_code, response.json()["errorCode"]) == (404, "pub_not_found")


@pytest.mark.parametrize("pub_id", ["123", "node/abc", "node/1%00"])
def test_a_malformed_id_is_refused(client: TestClient, pub_id: str) -> None:
    assert client.get(f"/pubs/{pub_id}").status_code == 422
