import pytest
from fastapi.testclient import TestClient
from httpx2 import Response
from sqlalchemy.orm import Session

from ginnel.pubs.models import PubKind
from ginnel.pubs.schemas import NearbyPubsResponse
from tests.support.pubs import (
    LEEDS,
    LEEDS_QUERY,
    add_pub,
    calculate_lat_north_of_leeds,
    list_pub_ids,
)


def get_nearby_pubs(client: TestClient, **parameters: str | float) -> Response:
    return client.get("/pubs", params=LEEDS_QUERY | parameters)


def add_pubs_at_distances(database: Session, *distances_m: int) -> None:
    for distance_m in distances_m:
        add_pub(database, id=f"node/{distance_m}", lat=calculate_lat_north_of_leeds(distance_m))


def test_pubs_are_listed_nearest_first(client: TestClient, database: Session) -> None:
    add_pubs_at_distances(database, 300, 1200, 50)

    assert list_pub_ids(get_nearby_pubs(client)) == ["node/50", "node/300", "node/1200"]


def test_radius_defaults_to_1500_m(client: TestClient, database: Session) -> None:
    add_pubs_at_distances(database, 1499, 1501)

    assert list_pub_ids(get_nearby_pubs(client)) == ["node/1499"]


def test_radius_is_a_circle_and_not_a_box(client: TestClient, database: Session) -> None:
    lon_985_m_east = LEEDS.lon + 0.015
    add_pub(database, id="node/1", lon=lon_985_m_east)
    add_pub(database, id="node/2", lon=lon_985_m_east, lat=calculate_lat_north_of_leeds(900))

    assert list_pub_ids(get_nearby_pubs(client, radius=1000)) == ["node/1"]


def test_limit_keeps_the_nearest_and_reports_the_total(
    client: TestClient, database: Session
) -> None:
    add_pubs_at_distances(database, 300, 200, 100)

    response = get_nearby_pubs(client, limit=2)

    assert list_pub_ids(response) == ["node/100", "node/200"]
    assert response.json()["totalCount"] == 3


def test_an_area_without_pubs_is_an_empty_list(client: TestClient) -> None:
    assert get_nearby_pubs(client).json() == {"pubs": [], "totalCount": 0, "unknownCount": 0}


def test_closed_pubs_are_left_out(client: TestClient, database: Session) -> None:
    add_pub(database, is_closed=True)

    assert list_pub_ids(get_nearby_pubs(client)) == []


@pytest.mark.parametrize(
    ("parameters", "expected_ids"), [({}, []), ({"includeBars": "true"}, ["node/1"])]
)
def test_bars_are_listed_only_on_request(
    client: TestClient, database: Session, parameters: dict[str, str], expected_ids: list[str]
) -> None:
    add_pub(database, id="node/1", kind=PubKind.BAR)

    assert list_pub_ids(get_nearby_pubs(client, **parameters)) == expected_ids


@pytest.mark.parametrize(
    ("filter_name", "column_name"),
    [
        ("beerGarden", "beer_garden"),
        ("dogFriendly", "dog_friendly"),
        ("outdoorSeating", "outdoor_seating"),
        ("realAle", "real_ale"),
        ("food", "food"),
        ("wheelchair", "wheelchair"),
    ],
)
def test_a_filter_keeps_only_pubs_known_to_have_the_feature(
    client: TestClient, database: Session, filter_name: str, column_name: str
) -> None:
    for index, value in enumerate([True, False, None]):
        add_pub(database, name="The Swan", id=f"node/{index}", **{column_name: value})

    assert list_pub_ids(get_nearby_pubs(client, filters=filter_name)) == ["node/0"]


@pytest.mark.parametrize("filters", ["food,realAle", "food, realAle,", ["food", "realAle"]])
def test_filters_combine_with_and(
    client: TestClient, database: Session, filters: str | list[str]
) -> None:
    add_pub(database, id="node/1", food=True, real_ale=True)
    add_pub(database, id="node/2", food=True)

    response = client.get("/pubs", params={**LEEDS_QUERY, "filters": filters})

    assert list_pub_ids(response) == ["node/1"]


def test_an_empty_filter_list_keeps_every_pub(client: TestClient, database: Session) -> None:
    pub_id = add_pub(database)

    assert list_pub_ids(get_nearby_pubs(client, filters="")) == [pub_id]


def test_unknown_count_omits_pubs_that_are_known_to_fail_a_filter(
    client: TestClient, database: Session
) -> None:
    add_pub(database, id="node/1", food=True, real_ale=None)
    add_pub(database, id="node/2", food=None, real_ale=None)
    add_pub(database, id="node/3", food=False, real_ale=None)

    assert get_nearby_pubs(client, filters="food,realAle").json()["unknownCount"] == 2


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("lat", "91"),
        ("lat", "nan"),
        ("lon", "-inf"),
        ("lon", "west"),
        ("radius", "99"),
        ("radius", "50000"),
        ("limit", "0"),
        ("limit", "501"),
        ("filters", "karaoke"),
        ("includeBars", "maybe"),
    ],
)
def test_an_invalid_parameter_is_named(client: TestClient, name: str, value: str) -> None:
    response = get_nearby_pubs(client, **{name: value})

    assert response.status_code == 422
    assert response.json()["message"].startswith(name)


@pytest.mark.parametrize(("lat", "lon"), [(90, 180), (-90, -180), (5e-324, 1e-200)])
def test_extreme_positions_are_answered(
    client: TestClient, database: Session, lat: float, lon: float
) -> None:
    add_pub(database, lat=0, lon=0)

    assert get_nearby_pubs(client, lat=lat, lon=lon).status_code == 200


def test_json_written_by_postgresql_matches_the_response_schema(
    client: TestClient, database: Session
) -> None:
    add_pub(
        database,
        name='The "Crown" \\ Café 🍺',
        opening_periods=[{"startMinute": 0, "endMinute": 60}],
        food=True,
    )

    response = get_nearby_pubs(client)

    validated = NearbyPubsResponse.model_validate_json(response.content, strict=True)
    assert response.json() == validated.model_dump(mode="json")
