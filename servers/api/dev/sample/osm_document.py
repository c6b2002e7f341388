from collections.abc import Iterable, Mapping
from itertools import groupby
from pathlib import Path

import osmium
from osmium.osm.mutable import Node, Way

from ginnel.core.geo import Coordinate

# Leaves the low ids to tagged nodes, which are numbered from 1 in the order they are added.
FIRST_VERTEX_ID = 1_000_000


class OsmDocument:
    """Collects nodes and ways, and writes them as an OSM file."""

    def __init__(self) -> None:
        self._nodes: list[Node] = []
        self._vertex_ids: dict[Coordinate, int] = {}
        self._ways: list[Way] = []

    def add_node(self, coordinate: Coordinate, tags: Mapping[str, str]) -> None:
        node_id = len(self._nodes) + 1
        self._nodes.append(Node(id=node_id, location=(coordinate.lon, coordinate.lat), tags=tags))

    def add_way(self, coordinates: Iterable[Coordinate], tags: Mapping[str, str]) -> None:
        """Add a way, unless it has no length. Ways join where they have an equal coordinate."""
        vertex_ids = [
            self._vertex_ids.setdefault(coordinate, FIRST_VERTEX_ID + len(self._vertex_ids))
            for coordinate, _repeats in groupby(coordinates)
        ]
        if len(vertex_ids) > 1:
            self._ways.append(Way(id=len(self._ways) + 1, nodes=vertex_ids, tags=tags))

    def write_file(self, osm_file: Path) -> None:
        with osmium.SimpleWriter(osm_file, overwrite=True) as writer:
            for node in self._nodes:
                writer.add_node(node)
            for (lat, lon), vertex_id in self._vertex_ids.items():
                writer.add_node(Node(id=vertex_id, location=(lon, lat)))
            for way in self._ways:
                writer.add_way(way)
