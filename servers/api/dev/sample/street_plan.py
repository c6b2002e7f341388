"""Lays out an invented city: radial and ring roads, a river, and blocks split into streets.

Geometry is in metres east and north of the city's centre.
"""

import math
from dataclasses import dataclass, field
from random import Random

import shapely
from shapely import LineString, Point, Polygon

RING_ROAD_RADIUS_M = 820
RIVER_BANK_OFFSET_M = 32
# Lines overshoot their junctions by this much, so that rounding never leaves a gap.
OVERSHOOT_M = 0.01


@dataclass(frozen=True)
class Street:
    line: LineString
    highway: str


@dataclass
class StreetPlan:
    river: LineString
    streets: list[Street]
    parks: list[Polygon] = field(default_factory=list)


def generate_street_plan(radius_m: float, random: Random) -> StreetPlan:
    river = _draw_river(radius_m, random)
    banks = [river.offset_curve(side * RIVER_BANK_OFFSET_M) for side in (1, -1)]
    plan = StreetPlan(river, [Street(bank, "path") for bank in shapely.get_parts(banks)])
    plan.streets.append(Street(_draw_ring(RING_ROAD_RADIUS_M, random), "primary"))
    plan.streets.extend(Street(road, "secondary") for road in _draw_main_roads(radius_m, random))

    outlines = [_draw_ring(radius_m * 0.85, random), *(street.line for street in plan.streets)]
    for district in shapely.get_parts(shapely.polygonize([shapely.union_all(outlines)])):
        if not district.intersects(river):
            _fill_block(plan, district, random)
    return plan


def _draw_river(radius_m: float, random: Random) -> LineString:
    phase = random.uniform(0, math.tau)
    return LineString(
        (x, -470 - 0.2 * x + 110 * math.sin(x / 330 + phase))
        for x in range(-round(radius_m), round(radius_m), 50)
    )


def _draw_ring(radius_m: float, random: Random) -> LineString:
    phase = random.uniform(0, math.tau)
    angles = [math.radians(degrees) for degrees in [*range(0, 360, 4), 0]]
    return LineString(
        _translate_point(
            Point(0, 0),
            angle,
            radius_m * (1 + 0.09 * math.sin(2 * angle + phase) + 0.05 * math.sin(5 * angle)),
        )
        for angle in angles
    )


def _draw_main_roads(radius_m: float, random: Random) -> list[LineString]:
    """Draw a high street, and roads that fork off it or off each other on their way out."""
    roads = [LineString([(-radius_m, 420), (-300, 130), (300, 90), (radius_m, 560)])]
    for degrees in (86, 278, 128, 42, 228, 322):
        angle = math.radians(degrees + random.uniform(-7, 7))
        inner_point = _translate_point(Point(random.uniform(-200, 200), 110), angle, -200)
        outer_point = _translate_point(inner_point, angle, radius_m * 1.15)
        crossings = LineString([outer_point, inner_point]).intersection(shapely.union_all(roads))
        fork = min(shapely.get_parts(crossings), key=outer_point.distance)
        roads.append(LineString([_translate_point(fork, angle, -OVERSHOOT_M), outer_point]))
    return roads


def _fill_block(plan: StreetPlan, block: Polygon, random: Random) -> None:
    """Split `block` with a street until the parts are small. Blocks grow towards the suburbs."""
    distance_m = block.centroid.distance(Point(0, 0))
    target_area_m2 = (4_500 + 10 * distance_m) * random.uniform(0.6, 1.6)
    if block.area < target_area_m2:
        if block.area > 2_500 and random.random() < 0.6:
            plan.streets.extend(_draw_alley(cut, random) for cut in _draw_cuts(block, random))
        return
    if block.area < 4 * target_area_m2 and distance_m > 250 and random.random() < 0.03:
        plan.parks.extend(shapely.get_parts(block.buffer(-10)))
        plan.streets.extend(Street(cut, "path") for cut in _draw_cuts(block, random))
        return

    cuts = _draw_cuts(block, random)
    highway = "tertiary" if block.area > 45 * target_area_m2 else "residential"
    plan.streets.extend(Street(cut, highway) for cut in cuts)
    for part in shapely.get_parts(shapely.polygonize([shapely.union_all([block.exterior, *cuts])])):
        _fill_block(plan, part, random)


def _draw_cuts(block: Polygon, random: Random) -> list[LineString]:
    """Cross `block` near its middle, roughly square to its longer side."""
    corners = [Point(corner) for corner in shapely.get_coordinates(block.oriented_envelope)]
    start, end = max(corners[0:2], corners[1:3], key=lambda side: side[0].distance(side[1]))
    length_m = start.distance(end)
    side_angle = math.atan2(end.y - start.y, end.x - start.x)

    middle = _translate_point(block.centroid, side_angle, length_m * random.uniform(-0.15, 0.15))
    angle = side_angle + math.pi / 2 + random.uniform(-0.09, 0.09)
    line = LineString(
        [_translate_point(middle, angle, -length_m), _translate_point(middle, angle, length_m)]
    )
    return list(shapely.get_parts(line.intersection(block.buffer(OVERSHOOT_M, quad_segs=1))))


def _draw_alley(cut: LineString, random: Random) -> Street:
    if random.random() < 0.45:
        return Street(cut, "footway")
    dead_end = cut.interpolate(random.uniform(0.4, 0.7), normalized=True)
    return Street(LineString([cut.interpolate(0), dead_end]), "service")


def _translate_point(origin: Point, angle: float, distance_m: float) -> Point:
    return Point(origin.x + distance_m * math.cos(angle), origin.y + distance_m * math.sin(angle))
