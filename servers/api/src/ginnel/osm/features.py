"""Reads a venue's features from its tags. Few pubs are tagged, so absence means unknown."""

import re
from dataclasses import dataclass

from ginnel.osm.reader import Tags

_NEGATIVE_VALUE = re.compile(r"(?:no|none|false)\b|0$")
_UNCERTAIN_VALUE = re.compile(r"(?:maybe|unknown|fixme|possibly|probably|not)\b|\W*$")
_GARDEN_KEYS = ("beer_garden", "garden", "biergarten")
_GARDEN_SEATING = re.compile(r"garden|patio|terrace|yard")
_DOG_VALUES = {
    **dict.fromkeys(["yes", "leashed", "unleashed", "designated", "permissive"], True),
    **dict.fromkeys(["no", "guide", "outside"], False),
}
# "limited" means that the entrance has a step, so the pub is not step-free.
_WHEELCHAIR_VALUES = {"yes": True, "designated": True, "limited": False, "no": False}


@dataclass(frozen=True, slots=True)
class Features:
    """None is unknown."""

    beer_garden: bool | None
    dog_friendly: bool | None
    outdoor_seating: bool | None
    real_ale: bool | None
    food: bool | None
    wheelchair: bool | None


def parse_features(tags: Tags) -> Features:
    return Features(
        beer_garden=_parse_beer_garden(tags),
        dog_friendly=_DOG_VALUES.get(_get_value(tags, "dog")),
        outdoor_seating=_parse_outdoor_seating(tags),
        real_ale=_parse_free_text(tags, "real_ale"),
        food=_parse_free_text(tags, "food"),
        wheelchair=_WHEELCHAIR_VALUES.get(_get_value(tags, "wheelchair")),
    )


def _parse_beer_garden(tags: Tags) -> bool | None:
    answers = [_parse_free_text(tags, key) for key in _GARDEN_KEYS]
    if any(answers) or tags.get("amenity") == "biergarten" or _has_garden_seating(tags):
        return True
    return False if False in answers else None


def _parse_outdoor_seating(tags: Tags) -> bool | None:
    """Seating in a garden counts as a beer garden instead."""
    return None if _has_garden_seating(tags) else _parse_free_text(tags, "outdoor_seating")


def _has_garden_seating(tags: Tags) -> bool:
    return _GARDEN_SEATING.search(_get_value(tags, "outdoor_seating")) is not None


def _parse_free_text(tags: Tags, key: str) -> bool | None:
    """Any description, such as "4 or so beers", means yes."""
    value = _get_value(tags, key)
    if _UNCERTAIN_VALUE.match(value):
        return None
    return _NEGATIVE_VALUE.match(value) is None


def _get_value(tags: Tags, key: str) -> str:
    return tags.get(key, "").strip().lower()
