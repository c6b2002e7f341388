from math import asin, cos, degrees, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_M = 6_371_008.8


class Coordinate(NamedTuple):
    lat: float
    lon: float


class Circle(NamedTuple):
    center: Coordinate
    radius_m: float


class BoundingBox(NamedTuple):
    south: float
    west: float
    north: float
    east: float


def calculate_distance_m(start: Coordinate, end: Coordinate) -> float:
    """Return the great-circle distance, by the haversine formula."""
    lat_term = sin(radians(end.lat - start.lat) / 2) ** 2
    lon_term = sin(radians(end.lon - start.lon) / 2) ** 2
    haversine = lat_term + cos(radians(start.lat)) * cos(radians(end.lat)) * lon_term
    return 2 * EARTH_RADIUS_M * asin(sqrt(min(haversine, 1)))


def calculate_bounding_box(circle: Circle) -> BoundingBox:
    """Return a box that contains `circle`. It does not wrap at the antimeridian."""
    lat, lon = circle.center
    lat_offset = degrees(circle.radius_m / EARTH_RADIUS_M)
    # A degree of longitude is shortest at the edge nearest the pole.
    lon_offset = lat_offset / cos(radians(min(abs(lat) + lat_offset, 90)))
    return BoundingBox(lat - lat_offset, lon - lon_offset, lat + lat_offset, lon + lon_offset)
