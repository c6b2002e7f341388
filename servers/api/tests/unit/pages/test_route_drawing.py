import polyline
import pytest

from ginnel.core.geo import Coordinate
from ginnel.pages.route_drawing import HEIGHT, PADDING, WIDTH, Point, draw_route
from ginnel.routing.planning import estimate_leg
from ginnel.routing.schemas import POLYLINE_PRECISION

ORIGIN = Coordinate(60.0, -1.0)


def draw_markers(destination: Coordinate) -> list[Point]:
    return draw_route([ORIGIN, destination], [estimate_leg(ORIGIN, destination)]).markers


def test_north_is_at_the_top() -> None:
    assert draw_markers(Coordinate(60.01, -1.0)) == [
        (WIDTH / 2, HEIGHT - PADDING),
        (WIDTH / 2, PADDING),
    ]


def test_equal_distances_north_and_east_are_drawn_equal() -> None:
    start, end = draw_markers(Coordinate(60.01, -0.98))

    assert end.x - start.x == pytest.approx(start.y - end.y, abs=0.5)


def test_stops_at_one_position_are_centred() -> None:
    assert draw_markers(ORIGIN) == [(WIDTH / 2, HEIGHT / 2)] * 2


def test_detour_stays_inside_the_drawing() -> None:
    destination = Coordinate(60.001, -1.0)
    detour = polyline.encode([ORIGIN, Coordinate(60.0, -0.9), destination], POLYLINE_PRECISION)
    leg = estimate_leg(ORIGIN, destination).model_copy(update={"polyline": detour})

    [line] = draw_route([ORIGIN, destination], [leg]).lines

    assert max(point.x for point in line.points) == WIDTH - PADDING
