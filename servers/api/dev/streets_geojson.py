"""Writes the GeoJSON that the browser preview draws in place of map tiles."""

import json
from collections import defaultdict
from collections.abc import Iterator
from itertools import islice
from pathlib import Path

import osmium
import shapely
from osmium.filter import KeyFilter
from osmium.osm import TagList, Way
from shapely.geometry import mapping
from shapely.geometry.base import BaseGeometry

from dev.sample.content import FEATURED_CITY
from ginnel.core.geo import Coordinate, calculate_distance_m
from ginnel.osm.reader import list_way_coordinates

type Line = list[tuple[float, float]]

# A browser draws about one city smoothly. A larger extract is cut down to the featured city.
MAX_WAY_COUNT = 60_000
CUT_RADIUS_M = 5_000
SIMPLIFY_TOLERANCE_DEGREES = 0.00001

STYLE_BY_HIGHWAY = {
    **dict.fromkeys(["motorway", "trunk", "primary", "secondary"], "major"),
    **dict.fromkeys(["tertiary", "unclassified", "residential", "living_street"], "minor"),
    "pedestrian": "minor",
    **dict.fromkeys(["service", "footway", "path", "cycleway", "steps"], "path"),
}


def write_streets_geojson(osm_file: Path, geojson_file: Path) -> None:
    ways = list(islice(_read_ways(osm_file), MAX_WAY_COUNT + 1))
    if len(ways) > MAX_WAY_COUNT:
        ways = [(style, line) for style, line in _read_ways(osm_file) if _is_in_featured_city(line)]

    lines_by_style: dict[str, list[Line]] = defaultdict(list)
    for style, line in ways:
        lines_by_style[style].append(line)

    # In drawing order.
    features = [
        *(_build_feature(shapely.Polygon(ring), layer="park") for ring in lines_by_style["park"]),
        *(
            _build_feature(shapely.LineString(line), layer="water")
            for line in lines_by_style["water"]
        ),
        *(
            _build_feature(
                shapely.line_merge(shapely.MultiLineString(lines)),
                layer="street",
                widthClass=width_class,
            )
            for width_class in ("path", "minor", "major")
            if (lines := lines_by_style[width_class])
        ),
    ]
    collection = {"type": "FeatureCollection", "features": features}
    geojson_file.write_text(json.dumps(collection, separators=(",", ":")))


def _read_ways(osm_file: Path) -> Iterator[tuple[str, Line]]:
    processor = osmium.FileProcessor(osm_file).with_locations()
    for way in processor.with_filter(KeyFilter("highway", "waterway", "leisure")):
        if isinstance(way, Way) and (style := _get_style(way.tags)):
            line = [(lon, lat) for lat, lon in list_way_coordinates(way)]
            if len(line) >= (4 if style == "park" else 2):
                yield style, line


def _get_style(tags: TagList) -> str | None:
    if tags.get("leisure") == "park":
        return "park"
    if tags.get("waterway") in ("river", "canal"):
        return "water"
    if tags.get("footway") in ("sidewalk", "crossing"):
        return None
    return STYLE_BY_HIGHWAY.get((tags.get("highway") or "").removesuffix("_link"))


def _is_in_featured_city(line: Line) -> bool:
    lon, lat = line[0]
    return calculate_distance_m(FEATURED_CITY.center, Coordinate(lat, lon)) <= CUT_RADIUS_M


def _build_feature(geometry: BaseGeometry, **properties: str) -> dict[str, object]:
    simplified = shapely.simplify(geometry, SIMPLIFY_TOLERANCE_DEGREES, preserve_topology=False)
    return {"type": "Feature", "properties": properties, "geometry": mapping(simplified)}
