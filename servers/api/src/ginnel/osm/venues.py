"""Merges a file's venues with each other, and gives each the id that users already refer to."""

from collections.abc import Sequence
from dataclasses import dataclass

from ginnel.core.geo import Coordinate
from ginnel.osm.duplicates import group_duplicates
from ginnel.osm.reader import Element, Tags

DUPLICATE_RADIUS_M = 50


@dataclass(frozen=True, slots=True)
class StoredPub:
    """A pub of an earlier import."""

    id: str
    name: str
    coordinate: Coordinate
    is_closed: bool


@dataclass(frozen=True, slots=True)
class Venue:
    id: str
    alias_ids: list[str]
    name: str
    coordinate: Coordinate
    tags: Tags

    @property
    def is_bar(self) -> bool:
        return self.tags["amenity"] == "bar"


def merge_venues(elements: Sequence[Element], stored_pubs: Sequence[StoredPub]) -> list[Venue]:
    """Return one venue for each group of same-named elements within `DUPLICATE_RADIUS_M`.

    Stored pubs whose ids have left the file join the groups too. A pub that a mapper redraws
    under a new id thus keeps its old one, and with it its saves and reports.
    """
    element_ids = {element.id for element in elements}
    candidates: list[Element | StoredPub] = [
        *sorted(elements, key=_rank_element),
        *(pub for pub in stored_pubs if pub.id not in element_ids),
    ]
    stored_ids = {pub.id for pub in stored_pubs}
    open_ids = {pub.id for pub in stored_pubs if not pub.is_closed}

    venues = []
    for group in group_duplicates(candidates, DUPLICATE_RADIUS_M):
        if group_elements := [member for member in group if isinstance(member, Element)]:
            ids = [member.id for member in group]
            ids.sort(key=lambda pub_id: (pub_id not in open_ids, pub_id not in stored_ids))
            venues.append(_create_venue(ids, group_elements))
    return venues


def list_missing_pub_ids(venues: Sequence[Venue], stored_pubs: Sequence[StoredPub]) -> list[str]:
    """Return the ids of the open pubs that `venues` no longer includes."""
    venue_ids = {venue.id for venue in venues}
    return [pub.id for pub in stored_pubs if not pub.is_closed and pub.id not in venue_ids]


def _rank_element(element: Element) -> tuple[bool, int, str]:
    """Order pubs before bars, then the most detailed first."""
    return (element.tags["amenity"] == "bar", -len(element.tags), element.id)


def _create_venue(ids: list[str], elements: list[Element]) -> Venue:
    """The first element describes the venue, and the others fill the gaps in its tags."""
    return Venue(
        id=ids[0],
        alias_ids=ids[1:],
        name=elements[0].name,
        coordinate=elements[0].coordinate,
        tags={key: value for element in reversed(elements) for key, value in element.tags.items()},
    )
