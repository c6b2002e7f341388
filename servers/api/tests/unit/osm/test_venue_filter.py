import pytest

from ginnel.osm.venue_filter import SkipReason, find_skip_reason
from tests.support.osm import create_element


@pytest.mark.parametrize(
    ("tags", "expected_reason"),
    [
        ({"name": " "}, SkipReason.UNNAMED),
        ({"access": "private"}, SkipReason.PRIVATE),
        ({"access": "members"}, SkipReason.PRIVATE),
        ({"name": "The Albion Private Members Club"}, SkipReason.PRIVATE),
        ({"name": "The Albion Club (Members only)"}, SkipReason.PRIVATE),
        ({"disused": "yes"}, SkipReason.CLOSED),
        ({"opening_hours": "closed"}, SkipReason.CLOSED),
        ({"opening_hours": "Permanently Closed"}, SkipReason.CLOSED),
        ({"name": "The Star (closed)"}, SkipReason.CLOSED),
        ({"name": "The Star [Closed for repairs]"}, SkipReason.CLOSED),
        ({"name": "Vale Inn - now closed"}, SkipReason.CLOSED),
    ],
)
def test_venue_is_skipped(tags: dict[str, str], expected_reason: SkipReason) -> None:
    assert find_skip_reason(create_element(**tags)) == expected_reason


@pytest.mark.parametrize(
    "tags",
    [
        {"name": "The Closed Shop"},
        {"name": "Behind Closed Doors"},
        {"name": "The Star (formerly The Moon)"},
        {"access": "customers"},
        {"disused": "no"},
        {"opening_hours": "Mo closed"},
    ],
)
def test_open_venue_is_kept(tags: dict[str, str]) -> None:
    assert find_skip_reason(create_element(**tags)) is None
