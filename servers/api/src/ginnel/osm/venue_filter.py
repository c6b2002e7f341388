"""Decides which pubs and bars a member of the public can visit."""

import re
from enum import StrEnum

from ginnel.osm.reader import Element

VENUE_AMENITIES = ("pub", "biergarten", "bar")

_PRIVATE_ACCESS_VALUES = {"private", "members", "no"}
_PRIVATE_NAME = re.compile(r"\b(?:private members|private club|members only)\b", re.IGNORECASE)

_CLOSED_KEYS = ("disused", "abandoned", "closed", "demolished")
_CLOSED_WORD = r"(?:closed(?: down)?|disused|derelict|demolished|vacant)"
# The word is a note in brackets or ends the name. Elsewhere it is part of one: "The Closed Shop".
_CLOSED_NAME = re.compile(rf"[(\[][^)\]]*\b{_CLOSED_WORD}\b|\b{_CLOSED_WORD}\W*$", re.IGNORECASE)
_CLOSED_HOURS = re.compile(r"\W*(?:24/7 |Mo-Su |\w+ly )?(?:closed|off)\W*", re.IGNORECASE)


class SkipReason(StrEnum):
    UNNAMED = "unnamed"
    PRIVATE = "private"
    CLOSED = "closed"


def find_skip_reason(element: Element) -> SkipReason | None:
    name, tags = element.name, element.tags
    if not name:
        return SkipReason.UNNAMED
    if tags.get("access") in _PRIVATE_ACCESS_VALUES or _PRIVATE_NAME.search(name):
        return SkipReason.PRIVATE
    if (
        any(tags.get(key, "no").lower() != "no" for key in _CLOSED_KEYS)
        or _CLOSED_NAME.search(name)
        or _CLOSED_HOURS.fullmatch(tags.get("opening_hours", ""))
    ):
        return SkipReason.CLOSED
    return None
