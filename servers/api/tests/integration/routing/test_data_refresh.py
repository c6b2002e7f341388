import pytest
from fastapi.testclient import TestClient
from sqlalchemy import insert
from sqlalchemy.orm import Session

from ginnel.core.settings import Settings
from ginnel.pubs.models import DataSet
from tests.support.osm import create_pub_nodes, create_streets, import_entities
from tests.support.osm_routes import END, START, fetch_legs, fetch_matrix


def test_legs_are_estimates_before_any_import(client: TestClient) -> None:
    [leg] = fetch_legs(client, START, END)

    assert leg.is_estimate


@pytest.mark.usefixtures("street_data")
def test_running_server_routes_on_the_new_tiles(client: TestClient, settings: Settings) -> None:
    fetch_legs(client, START, END)

    import_entities(settings, [*create_pub_nodes(1), *create_streets("New Road")])

    [leg] = fetch_legs(client, START, END)
    assert leg.steps[1].instruction == "Turn right onto New Road"


@pytest.mark.usefixtures("street_data")
def test_old_tiles_serve_until_new_ones_reach_this_host(
    client: TestClient, database: Session
) -> None:
    fetch_matrix(client, START, END)

    database.execute(insert(DataSet).values(tiles_directory_name="built-elsewhere"))

    assert not fetch_matrix(client, START, END).is_estimate
