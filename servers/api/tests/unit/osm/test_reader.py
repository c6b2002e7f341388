from pathlib import Path

import pytest
from osmium.osm.mutable import Relation, Way

from ginnel.osm.reader import Element, read_elements
from tests.support.osm import (
    PUB_TAGS,
    Entity,
    create_coordinate,
    create_element,
    create_node,
    write_osm_file,
)


def read_pubs(directory: Path, entities: list[Entity], suffix: str = ".osm.pbf") -> list[Element]:
    osm_file = write_osm_file(directory / f"fixture{suffix}", entities)
    return read_elements(osm_file, [("amenity", "pub")], directory)


@pytest.mark.parametrize("suffix", [".osm.pbf", ".osm"])
def test_node_way_and_relation_with_one_number_are_three_pubs(tmp_path: Path, suffix: str) -> None:
    entities: list[Entity] = [
        create_node(7, **PUB_TAGS),
        Way(id=7, nodes=[7], tags=PUB_TAGS),
        Relation(id=7, members=[("w", 7, "outer")], tags=PUB_TAGS),
    ]

    pubs = read_pubs(tmp_path, entities, suffix)

    assert [pub.id for pub in pubs] == ["node/7", "way/7", "relation/7"]


@pytest.mark.parametrize(
    "outline",
    [
        [Way(id=1, nodes=[1, 2, 3, 1], tags=PUB_TAGS)],
        [Way(id=1, nodes=[1, 404, 3, 1], tags=PUB_TAGS)],
        [
            Way(id=1, nodes=[1, 2, 3, 1]),
            Relation(id=1, members=[("w", 1, "outer"), ("w", 404, "inner")], tags=PUB_TAGS),
        ],
    ],
    ids=["way", "clipped way", "clipped relation"],
)
def test_outline_is_placed_at_its_centre(tmp_path: Path, outline: list[Entity]) -> None:
    corners = [create_node(1), create_node(2, 20), create_node(3, 20, 40)]

    [pub] = read_pubs(tmp_path, [*corners, *outline])

    assert pub.coordinate == pytest.approx(create_coordinate(10, 20), abs=1e-6)


@pytest.mark.parametrize(
    ("value", "expected_name"),
    [
        (" The  Ship ", "The Ship"),
        ("The Ship;Ship Hotel", "The Ship"),
        ("Eat; Drink", "Eat; Drink"),
    ],
)
def test_name_is_the_first_value_of_its_tag(value: str, expected_name: str) -> None:
    assert create_element(name=value).name == expected_name


def test_way_with_no_node_in_the_file_is_left_out(tmp_path: Path) -> None:
    assert read_pubs(tmp_path, [create_node(1), Way(id=1, nodes=[404], tags=PUB_TAGS)]) == []


def test_unsorted_file_gives_the_nodes_that_have_an_osm_id(tmp_path: Path) -> None:
    osm_file = tmp_path / "drawn.osm"
    node = '<node id="{}" lat="53.8" lon="-1.5"><tag k="amenity" v="pub"/></node>'
    osm_file.write_text(f'<osm version="0.6">{"".join(map(node.format, [9, -1, 5]))}</osm>')

    pubs = read_elements(osm_file, [("amenity", "pub")], tmp_path)

    assert [pub.id for pub in pubs] == ["node/9", "node/5"]
