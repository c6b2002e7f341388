"""Maps venues and areas to rows of the pubs, pub_aliases and places tables."""

from dataclasses import asdict

from ginnel.osm import contact
from ginnel.osm.features import parse_features
from ginnel.osm.gazetteer import Gazetteer
from ginnel.osm.opening_hours import parse_opening_periods
from ginnel.osm.places import Area
from ginnel.osm.venues import Venue
from ginnel.pubs.models import PubKind
from ginnel.pubs.names import normalize_name

type Row = dict[str, object]


def build_pub_row(venue: Venue, gazetteer: Gazetteer) -> Row:
    opening_hours = venue.tags.get("opening_hours", "").strip() or None
    return {
        "id": venue.id,
        "name": venue.name,
        "search_name": normalize_name(venue.name),
        "kind": PubKind.BAR if venue.is_bar else PubKind.PUB,
        "lat": venue.coordinate.lat,
        "lon": venue.coordinate.lon,
        "address": contact.parse_address(venue.tags, gazetteer.find_locality(venue.coordinate)),
        "phone": contact.parse_phone(venue.tags),
        "website": contact.parse_website(venue.tags),
        "opening_hours": opening_hours,
        "opening_periods": _build_opening_periods(opening_hours),
        "is_closed": False,
        **asdict(parse_features(venue.tags)),
    }


def build_alias_rows(venue: Venue) -> list[Row]:
    return [{"alias_id": alias_id, "pub_id": venue.id} for alias_id in venue.alias_ids]


def build_place_row(area: Area, label: str) -> Row:
    return {
        "name": area.name,
        "label": label,
        "search_name": normalize_name(area.name),
        "kind": area.kind,
        "importance": area.population,
        "lat": area.coordinate.lat,
        "lon": area.coordinate.lon,
    }


def _build_opening_periods(opening_hours: str | None) -> list[dict[str, int]] | None:
    periods = parse_opening_periods(opening_hours) if opening_hours else None
    if periods is None:
        return None
    return [{"startMinute": start, "endMinute": end} for start, end in periods]
