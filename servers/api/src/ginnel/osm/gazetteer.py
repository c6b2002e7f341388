"""Describes where things are from nearby places, as few extracts have county boundaries."""

import math
from collections import Counter
from collections.abc import Callable, Sequence

from ginnel.core.geo import Coordinate, calculate_distance_m
from ginnel.osm.grid_index import GridIndex
from ginnel.osm.places import POSTCODE_KIND, Area

_TOWN_KINDS = {"city", "town"}
_LOCALITY_KINDS = {*_TOWN_KINDS, "suburb", "village", "hamlet"}
_STANDALONE_KINDS = {*_TOWN_KINDS, "village", "hamlet"}


class Gazetteer:
    def __init__(self, areas: Sequence[Area]) -> None:
        self._areas = areas
        self._towns = GridIndex(30_000, (area for area in areas if area.kind in _TOWN_KINDS))
        self._localities = GridIndex(
            3_000, (area for area in areas if area.kind in _LOCALITY_KINDS)
        )
        self._districts = GridIndex(10_000, (area for area in areas if area.kind == POSTCODE_KIND))

    def find_locality(self, coordinate: Coordinate) -> str | None:
        """Return the name of the settlement that `coordinate` most likely belongs to."""
        locality = _select_dominant_area(self._localities.list_nearby(coordinate))
        return locality.name if locality else None

    def create_labels(self) -> dict[Area, str]:
        """Label every area, such as "Village near York". Areas of one name get different labels."""
        labels = {area: self._describe_area(area) for area in self._areas}
        _qualify_labels(labels, lambda area: area.name, self._find_district_name)
        _qualify_labels(labels, lambda area: f"{area.name}, {labels[area]}", _format_position)
        return labels

    def _describe_area(self, area: Area) -> str:
        kind_label = _get_kind_label(area)
        town = _select_dominant_area(
            [
                (town, distance_m)
                for town, distance_m in self._towns.list_nearby(area.coordinate)
                if town.population >= 2 * area.population and town.name != area.name
            ]
        )
        if town is None or area.kind == "city":
            return kind_label
        is_part_of_town = area.kind not in _STANDALONE_KINDS and _is_within(area, town)
        return f"{kind_label} {'in' if is_part_of_town else 'near'} {town.name}"

    def _find_district_name(self, area: Area) -> str | None:
        district = self._districts.find_nearest(area.coordinate)
        return district.name if district else None


def _qualify_labels(
    labels: dict[Area, str],
    get_key: Callable[[Area], str],
    find_qualifier: Callable[[Area], str | None],
) -> None:
    """Append a qualifier to the label of each area that shares its key with another."""
    key_counts = Counter(get_key(area) for area in labels)
    for area in [area for area in labels if key_counts[get_key(area)] > 1]:
        if qualifier := find_qualifier(area):
            labels[area] += f", {qualifier}"


def _select_dominant_area(candidates: list[tuple[Area, float]]) -> Area | None:
    """Weigh distance against size, so that a city outranks a slightly nearer small town."""
    scores = {area: distance_m / math.cbrt(area.population) for area, distance_m in candidates}
    return min(scores, key=lambda area: scores[area], default=None)


def _is_within(area: Area, town: Area) -> bool:
    # A disc at a typical urban density of about 3,000 people per square kilometre.
    town_radius_m = 10 * math.sqrt(town.population)
    return calculate_distance_m(area.coordinate, town.coordinate) <= town_radius_m


def _get_kind_label(area: Area) -> str:
    if area.kind == POSTCODE_KIND:
        return "Postcode district"
    return area.kind.capitalize() if area.kind in _STANDALONE_KINDS else "Area"


def _format_position(area: Area) -> str:
    lat, lon = area.coordinate
    return f"{lat:.2f}°N {abs(lon):.2f}°{'W' if lon < 0 else 'E'}"
