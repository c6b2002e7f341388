import pytest
from fastapi.testclient import TestClient

from tests.support.osm import create_coordinate
from tests.support.osm_routes import CORNER, END, START, fetch_matrix

pytestmark = pytest.mark.usefixtures("street_data")


def test_matrix_holds_walking_distances(client: TestClient) -> None:
    matrix = fetch_matrix(client, START, CORNER, END)

    expected_rows = [[0, 400, 700], [400, 0, 300], [700, 300, 0]]
    assert matrix.distances_m == [pytest.approx(row, abs=5) for row in expected_rows]
    assert not matrix.is_estimate


def test_distance_across_a_street_is_the_straight_line(client: TestClient) -> None:
    matrix = fetch_matrix(client, create_coordinate(200, -10), create_coordinate(200, 10))

    assert matrix.distances_m == [[0, 20], [20, 0]]


@pytest.mark.parametrize(
    "outlier_distance_m",
    [
        pytest.param(1_000, id="no street within 250 m"),
        pytest.param(2_000, id="unconnected street"),
        pytest.param(400_000, id="400 km"),
    ],
)
def test_only_an_outliers_distances_are_estimated(
    client: TestClient, outlier_distance_m: int
) -> None:
    matrix = fetch_matrix(client, create_coordinate(outlier_distance_m), START, END)

    assert matrix.distances_m[1] == pytest.approx([outlier_distance_m, 0, 700], abs=5)
    assert matrix.is_estimate


def test_matrix_with_no_street_nearby_is_straight_lines(client: TestClient) -> None:
    matrix = fetch_matrix(client, create_coordinate(50_000), create_coordinate(50_500))

    assert (matrix.distances_m, matrix.is_estimate) == ([[0, 500], [500, 0]], True)
