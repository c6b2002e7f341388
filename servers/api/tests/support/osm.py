"""Builds small OSM files. Positions are in metres north and east of the centre of Leeds."""

from collections.abc import Iterable
from math import cos, degrees, radians
from pathlib import Path

import osmium
from osmium.osm.mutable import Node, Relation, Way

from ginnel.core.geo import EARTH_RADIUS_M, Coordinate
from ginnel.core.settings import DataSettings
from ginnel.osm.reader import Element
from ginnel.osm.service import ImportSummary, import_osm_file
from tests.support.pubs import LEEDS, calculate_lat_north_of_leeds

type Entity = Node | Way | Relation

PUB_TAGS = {"amenity": "pub", "name": "The Crown"}


def create_coordinate(north_m: float = 0, east_m: float = 0) -> Coordinate:
    lon_offset = degrees(east_m / EARTH_RADIUS_M / cos(radians(LEEDS.lat)))
    return Coordinate(calculate_lat_north_of_leeds(north_m), LEEDS.lon + lon_offset)


def create_element(element_id: str = "node/1", north_m: float = 0, /, **tags: str) -> Element:
    return Element(element_id, create_coordinate(north_m), PUB_TAGS | tags)


def create_node(node_id: int, north_m: float = 0, east_m: float = 0, /, **tags: str) -> Node:
    lat, lon = create_coordinate(north_m, east_m)
    return Node(id=node_id, location=(lon, lat), tags=tags)


def create_pub_nodes(count: int) -> list[Entity]:
    """Return `node/1` onwards, 100 m apart."""
    return [create_node(number, number * 100, **PUB_TAGS) for number in range(1, count + 1)]


def create_streets(second_street_name: str = "Mill Lane") -> list[Entity]:
    """Return High Street, 400 m north from the centre, and a street 300 m east from its end."""
    return [
        create_node(901),
        create_node(902, 400),
        create_node(903, 400, 300),
        Way(id=901, nodes=[901, 902], tags={"highway": "residential", "name": "High Street"}),
        Way(id=902, nodes=[902, 903], tags={"highway": "residential", "name": second_street_name}),
    ]


def write_osm_file(osm_file: Path, entities: Iterable[Entity]) -> Path:
    type_order = [Node, Way, Relation]
    osm_file.parent.mkdir(parents=True, exist_ok=True)
    with osmium.SimpleWriter(osm_file, overwrite=True) as writer:
        for entity in sorted(entities, key=lambda item: (type_order.index(type(item)), item.id)):
            writer.add(entity)
    return osm_file


def import_entities(
    settings: DataSettings, entities: Iterable[Entity], *, replace: bool = False
) -> ImportSummary:
    osm_file = write_osm_file(settings.data_directory / "fixture.osm.pbf", entities)
    return import_osm_file(osm_file, settings, replace=replace)


def format_waypoints(*waypoints: Coordinate) -> str:
    return ";".join(f"{lat},{lon}" for lat, lon in waypoints)
