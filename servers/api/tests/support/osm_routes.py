"""Points on the streets of `create_streets`, and requests for routes between them."""

from fastapi.testclient import TestClient

from ginnel.core.geo import Coordinate
from ginnel.routing.schemas import DistanceMatrix, Leg, Route
from tests.support.osm import create_coordinate, format_waypoints

START = create_coordinate()
CORNER = create_coordinate(400)
END = create_coordinate(400, 300)


def fetch_legs(client: TestClient, *waypoints: Coordinate) -> list[Leg]:
    response = client.get("/route", params={"waypoints": format_waypoints(*waypoints)})
    return Route.model_validate(response.raise_for_status().json()).legs


def fetch_matrix(client: TestClient, *waypoints: Coordinate) -> DistanceMatrix:
    response = client.get("/route/matrix", params={"waypoints": format_waypoints(*waypoints)})
    return DistanceMatrix.model_validate(response.raise_for_status().json())
