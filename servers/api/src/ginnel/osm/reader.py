"""Streams OSM files, so that memory holds only the elements that were asked for."""

import re
from collections.abc import Iterable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import osmium
from osmium.filter import IdFilter, TagFilter
from osmium.index import create_map
from osmium.osm import WAY, Location, Node, Relation, Way, osm_entity_bits

from ginnel.core.geo import Coordinate
from ginnel.osm.errors import OsmImportError

type Tags = Mapping[str, str]
type TagPairs = Iterable[tuple[str, str]]

# About 10 cm.
_COORDINATE_DECIMAL_COUNT = 6
# "The Ship;Ship Hotel" is two names. A semicolon before a space is punctuation.
_NAME_SEPARATOR = re.compile(r";(?! )")


@dataclass(frozen=True, slots=True)
class Element:
    """A node, way or relation, reduced to the centre of its bounding box."""

    id: str
    coordinate: Coordinate
    tags: Tags

    @property
    def name(self) -> str:
        first_name = _NAME_SEPARATOR.split(self.tags.get("name", ""))[0]
        return " ".join(first_name.split())


def read_elements(osm_file: Path, tag_pairs: TagPairs, work_directory: Path) -> list[Element]:
    """Return each element that has one of `tag_pairs` and at least one node in the file."""
    with _translate_read_errors(osm_file):
        # The UK's node locations take several gigabytes, so they stay on disk.
        node_locations = create_map(f"sparse_file_array,{work_directory}/node_locations")
        locator = osmium.NodeLocationsForWays(node_locations)
        # A clipped extract omits the nodes outside its boundary.
        locator.ignore_errors()
        return [
            Element(element_id, _calculate_center(coordinates), tags)
            for element_id, tags, coordinates in _read_shapes(osm_file, tag_pairs, locator)
            if coordinates
        ]


def has_tagged_entity(osm_file: Path, entity_type: osm_entity_bits, tag_pairs: TagPairs) -> bool:
    entities = osmium.FileProcessor(osm_file, entity_type).with_filter(TagFilter(*tag_pairs))
    return any(True for _ in entities)


def convert_to_pbf(osm_file: Path, pbf_file: Path) -> None:
    with osmium.SimpleWriter(pbf_file) as writer:
        osmium.apply(osm_file, writer)


def list_way_coordinates(way: Way) -> list[Coordinate]:
    return _list_coordinates(node.location for node in way.nodes)


@contextmanager
def _translate_read_errors(osm_file: Path) -> Iterator[None]:
    try:
        yield
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        message = f"{osm_file.name} is not a complete .osm.pbf or .osm file: {error}"
        raise OsmImportError(message) from error


def _read_shapes(
    osm_file: Path, tag_pairs: TagPairs, locator: osmium.NodeLocationsForWays
) -> Iterator[tuple[str, Tags, list[Coordinate]]]:
    """Yield copies of ids, tags and points, as osmium invalidates an entity at the next one."""
    relations: list[tuple[str, Tags, list[int]]] = []
    entities = osmium.FileProcessor(osm_file).with_filter(locator)
    for entity in entities.with_filter(TagFilter(*tag_pairs)):
        if entity.id < 0:
            # Drawn in an editor and never uploaded, so it has no lasting id.
            continue
        if isinstance(entity, Node):
            yield f"node/{entity.id}", dict(entity.tags), _list_coordinates([entity.location])
        elif isinstance(entity, Way):
            yield f"way/{entity.id}", dict(entity.tags), list_way_coordinates(entity)
        elif isinstance(entity, Relation):
            way_ids = [member.ref for member in entity.members if member.type == "w"]
            relations.append((f"relation/{entity.id}", dict(entity.tags), way_ids))
    if not relations:
        return

    # Members need a second pass, because a file lists ways before their relations.
    member_ids = [way_id for _, _, way_ids in relations for way_id in way_ids]
    members = osmium.FileProcessor(osm_file, WAY).with_filter(IdFilter(member_ids))
    outlines = {
        way.id: list_way_coordinates(way)
        for way in members.with_filter(locator)
        if isinstance(way, Way)
    }
    for relation_id, tags, way_ids in relations:
        yield relation_id, tags, [point for way_id in way_ids for point in outlines.get(way_id, [])]


def _list_coordinates(locations: Iterable[Location]) -> list[Coordinate]:
    return [Coordinate(location.lat, location.lon) for location in locations if location.valid()]


def _calculate_center(coordinates: list[Coordinate]) -> Coordinate:
    return Coordinate(
        lat=_calculate_midpoint([coordinate.lat for coordinate in coordinates]),
        lon=_calculate_midpoint([coordinate.lon for coordinate in coordinates]),
    )


def _calculate_midpoint(values: list[float]) -> float:
    return round((min(values) + max(values)) / 2, _COORDINATE_DECIMAL_COUNT)
