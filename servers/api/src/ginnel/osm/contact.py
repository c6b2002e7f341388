"""Reads a venue's address, phone number and website from its tags."""

import re

from pydantic import HttpUrl, ValidationError

from ginnel.osm.reader import Tags

_POSTCODE = re.compile(r"(?P<district>[A-Z]{1,2}\d[A-Z\d]?)\s*(?P<unit>\d[A-Z]{2})")
_BARE_DOMAIN = re.compile(r"[\w-]+(?:\.[\w-]+)+(?:/|$)")


def parse_postcode(tags: Tags) -> str | None:
    """Return a full postcode in its standard form, such as "LS6 2UE"."""
    match = _POSTCODE.match((_get_first_value(tags, "addr:postcode", "postal_code") or "").upper())
    return f"{match['district']} {match['unit']}" if match else None


def parse_address(tags: Tags, default_locality: str | None) -> str | None:
    street = _get_first_value(tags, "addr:street", "addr:place")
    house_number = _get_first_value(tags, "addr:housenumber")
    first_line = f"{house_number} {street}" if street and house_number else street
    # The village or town comes first, because `addr:city` often holds a distant post town.
    locality = _get_first_value(tags, "addr:village", "addr:town", "addr:city", "addr:suburb")
    parts = [first_line, locality or default_locality, parse_postcode(tags)]
    return ", ".join(filter(None, parts)) or None


def parse_phone(tags: Tags) -> str | None:
    return _get_first_value(tags, "phone", "contact:phone", "contact:mobile")


def parse_website(tags: Tags) -> str | None:
    """Return an http or https URL. Anyone can edit OSM, so other schemes are dropped."""
    website = _get_first_value(tags, "website", "contact:website", "url")
    if website is None:
        return None
    try:
        return str(HttpUrl(f"https://{website}" if _BARE_DOMAIN.match(website) else website))
    except ValidationError:
        return None


def _get_first_value(tags: Tags, *keys: str) -> str | None:
    """Return the first value of the first key that has one. OSM separates values with ";"."""
    values = (tags.get(key, "").partition(";")[0].strip() for key in keys)
    return next(filter(None, values), None)
