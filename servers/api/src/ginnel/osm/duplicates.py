"""Finds things that are mapped twice, typically as a node and as an outline."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Protocol

from ginnel.core.geo import Coordinate
from ginnel.osm.grid_index import GridIndex, Located
from ginnel.pubs.names import normalize_name


class Named(Located, Protocol):
    @property
    def name(self) -> str: ...


@dataclass(frozen=True, slots=True)
class _Group[T]:
    coordinate: Coordinate
    members: list[T]


def group_duplicates[T: Named](items: Iterable[T], radius_m: float) -> list[list[T]]:
    """Group each item with an earlier one of the same name within `radius_m`, keeping order."""
    groups: list[list[T]] = []
    indexes_by_name: dict[str, GridIndex[_Group[T]]] = defaultdict(lambda: GridIndex(radius_m))
    for item in items:
        index = indexes_by_name[normalize_name(item.name)]
        if group := index.find_nearest(item.coordinate):
            group.members.append(item)
        else:
            groups.append([item])
            index.add_item(_Group(item.coordinate, groups[-1]))
    return groups
