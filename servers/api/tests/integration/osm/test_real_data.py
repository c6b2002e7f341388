"""Checks on real extracts. They run when OSM_DATA_DIRECTORY names the directory that holds them."""

import os
from collections.abc import Iterator
from pathlib import Path

import pytest
from fastapi.testclient import TestClient

from ginnel.app import create_app
from ginnel.core.geo import Coordinate, calculate_distance_m
from ginnel.core.settings import Settings
from ginnel.osm.service import import_osm_file
from ginnel.search.schemas import SearchResponse
from tests.support.mailer import RecordingMailer
from tests.support.osm_database import open_separate_database
from tests.support.osm_routes import fetch_legs
from tests.support.pubs import LEEDS, LEEDS_QUERY, list_pub_ids

OSM_DATA_DIRECTORY = os.environ.get("OSM_DATA_DIRECTORY", "")
YORK = Coordinate(53.95763, -1.08271)
HEADINGLEY = Coordinate(53.821008, -1.577774)

pytestmark = pytest.mark.skipif(not OSM_DATA_DIRECTORY, reason="OSM_DATA_DIRECTORY is not set")


@pytest.fixture(scope="module")
def uk_client(tmp_path_factory: pytest.TempPathFactory) -> Iterator[TestClient]:
    with open_separate_database(tmp_path_factory.mktemp("uk")) as settings:
        import_osm_file(Path(OSM_DATA_DIRECTORY, "uk-derived.osm.pbf"), settings)
        with TestClient(create_app(settings, RecordingMailer())) as client:
            yield client


def search_from_leeds(client: TestClient, query: str) -> SearchResponse:
    response = client.get("/search", params={"q": query, **LEEDS_QUERY})
    return SearchResponse.model_validate(response.raise_for_status().json())


def locate_pub(client: TestClient, query: str) -> Coordinate:
    pub = search_from_leeds(client, query).pubs[0]
    return Coordinate(pub.lat, pub.lon)


def locate_place(client: TestClient, query: str) -> Coordinate:
    place = search_from_leeds(client, query).places[0]
    return Coordinate(place.lat, place.lon)


@pytest.mark.parametrize(
    ("name", "min_pub_count", "origin", "destination"),
    [
        ("bristol", 290, Coordinate(51.4516, -2.5950), Coordinate(51.4550, -2.6030)),
        ("rutland", 45, Coordinate(52.6700, -0.7290), Coordinate(52.6720, -0.7340)),
        ("london-fitzrovia", 45, Coordinate(51.5186, -0.1348), Coordinate(51.5205, -0.1400)),
        ("leeds-derived", 155, LEEDS, HEADINGLEY),
    ],
)
def test_extract_gives_pubs_and_a_street_route(
    client: TestClient,
    settings: Settings,
    name: str,
    min_pub_count: int,
    origin: Coordinate,
    destination: Coordinate,
) -> None:
    summary = import_osm_file(Path(OSM_DATA_DIRECTORY, f"{name}.osm.pbf"), settings)

    assert summary.pub_count >= min_pub_count
    assert not fetch_legs(client, origin, destination)[0].is_estimate


@pytest.mark.parametrize("city", ["Glasgow", "Cardiff", "Belfast"])
def test_city_lists_pubs(uk_client: TestClient, city: str) -> None:
    center = locate_place(uk_client, city)

    assert len(list_pub_ids(uk_client.get("/pubs", params=center._asdict()))) >= 20


def test_whitelocks_to_the_adelphi_is_550_to_750_m(uk_client: TestClient) -> None:
    waypoints = [locate_pub(uk_client, name) for name in ("Whitelocks", "The Adelphi")]

    [leg] = fetch_legs(uk_client, *waypoints)

    assert 550 <= leg.distance_m <= 750


@pytest.mark.parametrize("query", ["Whitelock's", "Whitelock’s"])
def test_search_ignores_apostrophes(uk_client: TestClient, query: str) -> None:
    assert locate_pub(uk_client, query) == locate_pub(uk_client, "whitelocks")


@pytest.mark.parametrize(("typo", "name"), [("red lyon", "Red Lion"), ("crwon", "Crown")])
def test_typo_finds_the_nearest_pub_of_that_name(
    uk_client: TestClient, typo: str, name: str
) -> None:
    assert locate_pub(uk_client, typo) == locate_pub(uk_client, name)


def test_name_with_a_town_finds_the_pub_there(uk_client: TestClient) -> None:
    assert calculate_distance_m(locate_pub(uk_client, "red lion york"), YORK) < 1_000


@pytest.mark.parametrize("query", ["LS6", "ls6 2ue"])
def test_postcode_finds_its_district(uk_client: TestClient, query: str) -> None:
    assert calculate_distance_m(locate_place(uk_client, query), HEADINGLEY) < 1_000


def test_biggest_newport_comes_first(uk_client: TestClient) -> None:
    assert search_from_leeds(uk_client, "Newport").places[0].label.startswith("City")


def test_six_newports_have_different_labels(uk_client: TestClient) -> None:
    places = search_from_leeds(uk_client, "Newport").places

    assert len({place.label for place in places if place.name == "Newport"}) == 6
