"""Streams OSM files, so that memory holds only the elements that were asked for."""

from collections.abc import Iterable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import osmium
from osmium.filter import IdFilter, KeyFilter, TagFilter
from osmium.index import LocationTable, create_map
from osmium.osm import WAY, Location, Node, Relation, Way, osm_entity_bits

from ginnel.core.geo import Coordinate
from ginnel.osm.errors import OsmImportError

type Tags = Mapping[str, str]

# About 10 cm.
_COORDINATE_DECIMAL_COUNT = 6


@dataclass(frozen=True, slots=True)
class Element:
    """A node, way or relation, reduced to the centre of its bounding box."""

    id: str
    coordinate: Coordinate
    tags: Tags

    @property
    def name(self) -> str:
        return " ".join(self.tags.get("name", "").split())


@dataclass(frozen=True, slots=True)
class _UnlocatedElement:
    id: str
    tags: Tags
    node_ids: list[int]
    way_ids: list[int]


def read_elements(
    osm_file: Path, tag_pairs: Iterable[tuple[str, str]], work_directory: Path
) -> list[Element]:
    """Return each element that has one of `tag_pairs` and at least one node in the file."""
    with _translate_read_errors(osm_file), TemporaryDirectory(dir=work_directory) as directory:
        # The UK's node locations take several gigabytes, so they stay on disk.
        locations = create_map(f"sparse_file_array,{directory}/node_locations")
        processor = osmium.FileProcessor(osm_file).with_filter(_create_indexer(locations))
        matches = [
            _copy_element(entity)
            for entity in processor.with_filter(TagFilter(*tag_pairs))
            if isinstance(entity, Node | Way | Relation)
        ]
        member_way_ids = [way_id for match in matches for way_id in match.way_ids]
        node_ids_by_way_id = _read_way_node_ids(osm_file, member_way_ids)

        elements = []
        for match in matches:
            for way_id in match.way_ids:
                match.node_ids.extend(node_ids_by_way_id.get(way_id, []))
            if centre := _find_centre(match.node_ids, locations):
                elements.append(Element(match.id, centre, match.tags))
        return elements


def has_tag_key(osm_file: Path, entity_type: osm_entity_bits, key: str) -> bool:
    return any(
        True for _ in osmium.FileProcessor(osm_file, entity_type).with_filter(KeyFilter(key))
    )


def convert_to_pbf(osm_file: Path, pbf_file: Path) -> None:
    with osmium.SimpleWriter(pbf_file) as writer:
        osmium.apply(osm_file, writer)


@contextmanager
def _translate_read_errors(osm_file: Path) -> Iterator[None]:
    try:
        yield
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        message = f"{osm_file.name} is not a complete .osm.pbf or .osm file: {error}"
        raise OsmImportError(message) from error


def _create_indexer(locations: LocationTable) -> osmium.NodeLocationsForWays:
    indexer = osmium.NodeLocationsForWays(locations)
    indexer.ignore_errors()
    return indexer


def _copy_element(entity: Node | Way | Relation) -> _UnlocatedElement:
    """Copy `entity`, which osmium invalidates at the next iteration."""
    tags = dict(entity.tags)
    if isinstance(entity, Node):
        return _UnlocatedElement(f"node/{entity.id}", tags, [entity.id], [])
    if isinstance(entity, Way):
        return _UnlocatedElement(f"way/{entity.id}", tags, [node.ref for node in entity.nodes], [])
    return _UnlocatedElement(
        f"relation/{entity.id}",
        tags,
        node_ids=[member.ref for member in entity.members if member.type == "n"],
        way_ids=[member.ref for member in entity.members if member.type == "w"],
    )


def _read_way_node_ids(osm_file: Path, way_ids: list[int]) -> dict[int, list[int]]:
    """Read ways in a second pass, because a file lists them before their relations."""
    if not way_ids:
        return {}
    ways = osmium.FileProcessor(osm_file, WAY).with_filter(IdFilter(way_ids))
    return {way.id: [node.ref for node in way.nodes] for way in ways if isinstance(way, Way)}


def _find_centre(node_ids: list[int], locations: LocationTable) -> Coordinate | None:
    found = [location for node_id in node_ids if (location := _find_location(node_id, locations))]
    if not found:
        return None
    return Coordinate(
        lat=_calculate_midpoint([location.lat for location in found]),
        lon=_calculate_midpoint([location.lon for location in found]),
    )


def _find_location(node_id: int, locations: LocationTable) -> Location | None:
    try:
        location = locations.get(node_id)
    except KeyError:
        # A clipped extract omits the nodes outside its boundary.
        return None
    return location if location.valid() else None


def _calculate_midpoint(values: list[float]) -> float:
    return round((min(values) + max(values)) / 2, _COORDINATE_DECIMAL_COUNT)
