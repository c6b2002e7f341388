import math
from collections import defaultdict
from collections.abc import Iterable
from itertools import product
from typing import Protocol

from ginnel.core.geo import Coordinate, calculate_distance_m

_METRES_PER_LATITUDE_DEGREE = 111_000
# At the northern tip of Shetland, where a degree of longitude is shortest.
_METRES_PER_LONGITUDE_DEGREE = 54_000


class Located(Protocol):
    @property
    def coordinate(self) -> Coordinate: ...


class GridIndex[T: Located]:
    """An in-memory spatial index for look-ups within one fixed radius, at UK latitudes."""

    def __init__(self, radius_m: float, items: Iterable[T] = ()) -> None:
        self._radius_m = radius_m
        self._items_by_cell: defaultdict[tuple[int, int], list[T]] = defaultdict(list)
        for item in items:
            self.add_item(item)

    def add_item(self, item: T) -> None:
        self._items_by_cell[self._get_cell(item.coordinate)].append(item)

    def list_nearby(self, origin: Coordinate) -> list[tuple[T, float]]:
        """Return each item within the radius, with its distance in metres."""
        row, column = self._get_cell(origin)
        return [
            (item, distance_m)
            for cell in product(range(row - 1, row + 2), range(column - 1, column + 2))
            for item in self._items_by_cell.get(cell, ())
            if (distance_m := calculate_distance_m(origin, item.coordinate)) <= self._radius_m
        ]

    def find_nearest(self, origin: Coordinate) -> T | None:
        nearby = self.list_nearby(origin)
        return min(nearby, key=lambda match: match[1])[0] if nearby else None

    def _get_cell(self, coordinate: Coordinate) -> tuple[int, int]:
        return (
            math.floor(coordinate.lat * _METRES_PER_LATITUDE_DEGREE / self._radius_m),
            math.floor(coordinate.lon * _METRES_PER_LONGITUDE_DEGREE / self._radius_m),
        )
