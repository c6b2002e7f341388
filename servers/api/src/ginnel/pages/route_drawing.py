import math
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import NamedTuple

import polyline

from ginnel.core.geo import Coordinate
from ginnel.routing.schemas import POLYLINE_PRECISION, Leg

# In SVG user units. The padding leaves room for a stop's marker.
WIDTH = 358
HEIGHT = 256
PADDING = 30
# About 100 m; keeps neighbouring pubs from being drawn as a long walk.
MIN_SPAN_DEGREES = 0.001


class Point(NamedTuple):
    x: float
    y: float


class RouteLine(NamedTuple):
    points: list[Point]
    is_estimate: bool


@dataclass(frozen=True)
class RouteDrawing:
    lines: list[RouteLine]
    markers: list[Point]
    width: int = WIDTH
    height: int = HEIGHT


def draw_route(waypoints: Sequence[Coordinate], legs: Sequence[Leg]) -> RouteDrawing:
    # A leg starts and ends on the street; the waypoints extend it to the markers.
    paths = [
        [waypoints[index], *_decode_polyline(leg), waypoints[index + 1]]
        for index, leg in enumerate(legs)
    ]
    project = _fit_projection([coordinate for path in paths for coordinate in path])
    return RouteDrawing(
        lines=[
            RouteLine([project(coordinate) for coordinate in path], leg.is_estimate)
            for path, leg in zip(paths, legs, strict=True)
        ],
        markers=[project(waypoint) for waypoint in waypoints],
    )


def _decode_polyline(leg: Leg) -> list[Coordinate]:
    return [Coordinate(lat, lon) for lat, lon in polyline.decode(leg.polyline, POLYLINE_PRECISION)]


def _fit_projection(coordinates: Sequence[Coordinate]) -> Callable[[Coordinate], Point]:
    """Return the equirectangular projection that centres `coordinates` in the drawing."""
    lats = [coordinate.lat for coordinate in coordinates]
    lons = [coordinate.lon for coordinate in coordinates]
    center = Coordinate((min(lats) + max(lats)) / 2, (min(lons) + max(lons)) / 2)
    lon_scale = math.cos(math.radians(center.lat))
    scale = min(
        (WIDTH - 2 * PADDING) / max((max(lons) - min(lons)) * lon_scale, MIN_SPAN_DEGREES),
        (HEIGHT - 2 * PADDING) / max(max(lats) - min(lats), MIN_SPAN_DEGREES),
    )

    def project_coordinate(coordinate: Coordinate) -> Point:
        return Point(
            x=round(WIDTH / 2 + (coordinate.lon - center.lon) * lon_scale * scale, 1),
            y=round(HEIGHT / 2 - (coordinate.lat - center.lat) * scale, 1),
        )

    return project_coordinate
