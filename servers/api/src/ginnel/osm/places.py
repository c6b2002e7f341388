"""The settlements and postcode districts that search suggests."""

import re
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from statistics import median

from ginnel.core.geo import Coordinate
from ginnel.osm.contact import parse_postcode
from ginnel.osm.duplicates import group_duplicates
from ginnel.osm.reader import Element
from ginnel.osm.venues import Venue

POSTCODE_KIND = "postcode"
TYPICAL_POPULATION_BY_KIND = {
    "city": 100_000,
    "borough": 50_000,
    "town": 10_000,
    "suburb": 5_000,
    "quarter": 2_000,
    "village": 800,
    "neighbourhood": 500,
    "hamlet": 100,
}

_DUPLICATE_RADIUS_M = 3_000
_POPULATION = re.compile(r"[1-9]\d{0,7}\b")


@dataclass(frozen=True, slots=True)
class Area:
    """A settlement, a part of one, or a postcode district."""

    name: str
    kind: str
    population: int
    coordinate: Coordinate


def list_settlements(elements: Iterable[Element]) -> list[Area]:
    """Return the named `place` elements, each place once."""
    settlements = [
        Area(element.name, element.tags["place"], _parse_population(element), element.coordinate)
        for element in elements
        if element.name and element.tags.get("place") in TYPICAL_POPULATION_BY_KIND
    ]
    # A file lists nodes first, and a place's node marks its centre better than its outline does.
    return [group[0] for group in group_duplicates(settlements, _DUPLICATE_RADIUS_M)]


def list_postcode_districts(venues: Iterable[Venue]) -> list[Area]:
    """Return a district, such as LS6, at the median position of its venues."""
    coordinates_by_district: dict[str, list[Coordinate]] = defaultdict(list)
    for venue in venues:
        if postcode := parse_postcode(venue.tags):
            coordinates_by_district[postcode.split()[0]].append(venue.coordinate)
    return [
        Area(
            name=district,
            kind=POSTCODE_KIND,
            population=TYPICAL_POPULATION_BY_KIND["neighbourhood"],
            coordinate=Coordinate(
                lat=median(coordinate.lat for coordinate in coordinates),
                lon=median(coordinate.lon for coordinate in coordinates),
            ),
        )
        for district, coordinates in coordinates_by_district.items()
    ]


def _parse_population(element: Element) -> int:
    match = _POPULATION.match(element.tags.get("population", "").replace(",", ""))
    return int(match[0]) if match else TYPICAL_POPULATION_BY_KIND[element.tags["place"]]
