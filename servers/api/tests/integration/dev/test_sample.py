from collections.abc import Iterator
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from dev.sample.activity import replace_sample_activity
from dev.seed import seed_database
from dev.settings import DevSettings
from ginnel.app import create_app
from ginnel.core.clock import get_utc_now
from ginnel.core.database import create_sync_engine
from ginnel.core.geo import Coordinate
from ginnel.routing.tiles import get_tiles_root
from tests.support.mailer import RecordingMailer
from tests.support.osm_database import open_separate_database
from tests.support.osm_routes import fetch_legs
from tests.support.pubs import LEEDS, LEEDS_QUERY


@pytest.fixture(scope="module")
def dev_settings(tmp_path_factory: pytest.TempPathFactory) -> Iterator[DevSettings]:
    with open_separate_database(tmp_path_factory.mktemp("sample")) as settings:
        dev_settings = DevSettings(**settings.model_dump(), dev_osm_file=None)
        seed_database(dev_settings)
        yield dev_settings


@pytest.fixture(scope="module")
def later_client(dev_settings: DevSettings) -> Iterator[TestClient]:
    """The server as it starts 100 days after the database was seeded."""
    now = get_utc_now() + timedelta(days=100)
    replace_sample_activity(create_sync_engine(dev_settings.database_url), now)
    with TestClient(create_app(dev_settings, RecordingMailer(), lambda: now)) as client:
        yield client


def test_second_start_imports_nothing(dev_settings: DevSettings) -> None:
    tiles_root = get_tiles_root(dev_settings.data_directory)
    expected_directories = list(tiles_root.iterdir())

    seed_database(dev_settings)

    assert list(tiles_root.iterdir()) == expected_directories


@pytest.mark.parametrize(
    ("path", "filters"), [("/trending", ""), ("/gems", ""), ("/popular", ""), ("/pubs", "quiz")]
)
def test_discover_is_filled_months_later(later_client: TestClient, path: str, filters: str) -> None:
    response = later_client.get(path, params={**LEEDS_QUERY, "radius": 1500, "filters": filters})

    assert len(response.json()["pubs"]) >= 4


def test_every_leeds_venue_is_reached_by_street(later_client: TestClient) -> None:
    pubs = later_client.get("/pubs", params={**LEEDS_QUERY, "includeBars": True}).json()["pubs"]

    legs = [fetch_legs(later_client, LEEDS, Coordinate(pub["lat"], pub["lon"]))[0] for pub in pubs]

    assert {leg.is_estimate for leg in legs} == {False}
