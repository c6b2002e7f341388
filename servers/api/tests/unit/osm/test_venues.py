import pytest

from ginnel.osm.venues import StoredPub, merge_venues
from tests.support.osm import create_coordinate, create_element

STORED_NODE = StoredPub("node/1", "The Crown", create_coordinate(), is_closed=False)


@pytest.mark.parametrize(
    ("name", "distance_m", "expected_count"),
    [("Crown", 49, 1), ("The Crown", 51, 2), ("The Crown", 900, 2), ("The Swan", 5, 2)],
)
def test_same_name_within_50_m_is_one_pub(name: str, distance_m: int, expected_count: int) -> None:
    elements = [create_element(), create_element("way/2", distance_m, name=name)]

    assert len(merge_venues(elements, [])) == expected_count


def test_duplicates_pool_their_tags() -> None:
    elements = [create_element(dog="yes"), create_element("way/2", food="yes")]

    [venue] = merge_venues(elements, [])

    assert {"dog", "food"} <= venue.tags.keys()


def test_venue_mapped_as_pub_and_as_bar_is_a_pub() -> None:
    elements = [create_element(amenity="bar", food="yes"), create_element("way/2")]

    [venue] = merge_venues(elements, [])

    assert not venue.is_bar


def test_stored_id_outranks_a_more_detailed_duplicate() -> None:
    elements = [create_element("node/1"), create_element("way/2", food="yes")]

    [venue] = merge_venues(elements, [STORED_NODE])

    assert (venue.id, venue.alias_ids) == ("node/1", ["way/2"])


def test_pub_redrawn_under_a_new_id_keeps_its_stored_id() -> None:
    [venue] = merge_venues([create_element("way/2", 10)], [STORED_NODE])

    assert (venue.id, venue.alias_ids) == ("node/1", ["way/2"])
