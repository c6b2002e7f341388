import pytest
from hypothesis import given
from hypothesis.strategies import floats

from ginnel.core.geo import Circle, Coordinate, calculate_bounding_box, calculate_distance_m


def test_leeds_is_272_km_from_london() -> None:
    distance_m = calculate_distance_m(Coordinate(53.7974, -1.5438), Coordinate(51.5074, -0.1278))

    assert distance_m == pytest.approx(272_000, abs=500)


@given(floats(49, 61), floats(-0.2, 0.2), floats(-0.4, 0.4))
def test_the_bounding_box_contains_the_whole_circle(
    lat: float, lat_offset: float, lon_offset: float
) -> None:
    center = Coordinate(lat, -2)
    point = Coordinate(center.lat + lat_offset, center.lon + lon_offset)

    box = calculate_bounding_box(Circle(center, calculate_distance_m(center, point) + 0.001))

    assert box.south <= point.lat <= box.north
    assert box.west <= point.lon <= box.east
