"""Reads the venues and settlements of an OSM extract."""

from collections import Counter
from dataclasses import dataclass
from pathlib import Path

from ginnel.osm.errors import OsmImportError
from ginnel.osm.places import TYPICAL_POPULATION_BY_KIND, Area, list_settlements
from ginnel.osm.reader import Element, read_elements
from ginnel.osm.venue_filter import VENUE_AMENITIES, SkipReason, find_skip_reason

_TAG_PAIRS = [
    *(("amenity", amenity) for amenity in VENUE_AMENITIES),
    *(("place", kind) for kind in TYPICAL_POPULATION_BY_KIND),
]


@dataclass(frozen=True)
class Extract:
    venue_elements: list[Element]
    skipped_counts: Counter[SkipReason]
    settlements: list[Area]


def read_extract(osm_file: Path, work_directory: Path) -> Extract:
    elements = read_elements(osm_file, _TAG_PAIRS, work_directory)
    venue_elements = []
    skipped_counts: Counter[SkipReason] = Counter()
    for element in elements:
        if element.tags.get("amenity") not in VENUE_AMENITIES:
            continue
        if skip_reason := find_skip_reason(element):
            skipped_counts[skip_reason] += 1
        else:
            venue_elements.append(element)

    if not venue_elements:
        raise OsmImportError(f"{osm_file.name} has no named, open pub or bar")
    return Extract(venue_elements, skipped_counts, list_settlements(elements))
