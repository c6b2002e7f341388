import polyline
import pytest
from fastapi.testclient import TestClient

from ginnel.core.geo import Coordinate
from tests.support.osm import create_coordinate, format_waypoints
from tests.support.osm_routes import CORNER, END, START, fetch_legs

pytestmark = pytest.mark.usefixtures("street_data")


def test_leg_follows_the_streets(client: TestClient) -> None:
    [leg] = fetch_legs(client, START, END)

    assert leg.distance_m == pytest.approx(700, abs=5)
    assert not leg.is_estimate


def test_leg_is_walked_at_4_8_km_per_hour(client: TestClient) -> None:
    [leg] = fetch_legs(client, START, CORNER)

    assert leg.duration_s == pytest.approx(300, abs=3)


def test_steps_name_the_streets(client: TestClient) -> None:
    [leg] = fetch_legs(client, START, END)

    assert [step.instruction for step in leg.steps] == [
        "Walk north on High Street",
        "Turn right onto Mill Lane",
        "You have arrived at your destination",
    ]


def test_step_points_at_its_turn_in_the_polyline(client: TestClient) -> None:
    [leg] = fetch_legs(client, START, END)

    turn_point = polyline.decode(leg.polyline, precision=6)[leg.steps[1].point_index]
    assert turn_point == pytest.approx(CORNER, abs=1e-5)


def test_16_waypoints_give_15_legs(client: TestClient) -> None:
    assert len(fetch_legs(client, *[START, END] * 8)) == 15


def test_leg_to_the_same_point_has_no_length(client: TestClient) -> None:
    [leg] = fetch_legs(client, CORNER, CORNER)

    assert leg.distance_m == 0


def test_leg_across_a_street_is_as_long_as_the_straight_line(client: TestClient) -> None:
    [leg] = fetch_legs(client, create_coordinate(200, -10), create_coordinate(200, 10))

    assert (leg.distance_m, leg.duration_s) == (20, 15)


def test_waypoint_beside_a_ferry_is_reached_by_street(client: TestClient) -> None:
    [leg] = fetch_legs(client, create_coordinate(100), create_coordinate(200, -40))

    assert leg.steps[0].instruction == "Walk north on High Street"


@pytest.mark.parametrize(
    "destination",
    [
        pytest.param(create_coordinate(400, 600), id="no street within 250 m"),
        pytest.param(create_coordinate(2_000), id="unconnected street"),
        pytest.param(create_coordinate(-11_000), id="connected but over 10 km"),
        pytest.param(create_coordinate(-400_000), id="400 km"),
    ],
)
def test_only_the_unwalkable_leg_is_an_estimate(
    client: TestClient, destination: Coordinate
) -> None:
    legs = fetch_legs(client, START, END, destination)

    assert [leg.is_estimate for leg in legs] == [False, True]


def test_estimate_is_a_straight_line_at_4_8_km_per_hour(client: TestClient) -> None:
    [leg] = fetch_legs(client, START, create_coordinate(4_800))

    point_count = len(polyline.decode(leg.polyline, precision=6))
    assert (leg.distance_m, leg.duration_s, point_count, leg.steps) == (4_800, 3_600, 2, [])


@pytest.mark.parametrize("path", ["/route", "/route/matrix"])
@pytest.mark.parametrize(
    "waypoints",
    [
        "",
        "53.8,-1.5",
        pytest.param(format_waypoints(*[START] * 17), id="17 waypoints"),
        "53.8,-1.5;53.8",
        "53.8,-1.5;53.8,-1.5,0",
        "53.8,-1.5;91,0",
        "53.8,-1.5;nan,0",
        "53.8,-1.5;Leeds,\0",
    ],
)
def test_invalid_waypoints_are_refused_by_name(
    client: TestClient, path: str, waypoints: str
) -> None:
    response = client.get(path, params={"waypoints": waypoints})

    assert response.status_code == 422
    assert response.json()["message"].startswith("waypoints")


def test_spaces_and_a_trailing_semicolon_are_ignored(client: TestClient) -> None:
    expected = client.get("/route?waypoints=53.798,-1.5438;53.8,-1.5438").raise_for_status().json()

    response = client.get("/route", params={"waypoints": "53.798, -1.5438; 53.8, -1.5438;"})

    assert response.json() == expected
