from dataclasses import astuple

import pytest

from ginnel.osm.features import parse_features


def test_untagged_features_are_unknown() -> None:
    assert set(astuple(parse_features({"amenity": "pub"}))) == {None}


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"beer_garden": "yes"}, True),
        ({"garden": "beergarden"}, True),
        ({"biergarten": "Yes"}, True),
        ({"amenity": "biergarten"}, True),
        ({"outdoor_seating": "sidewalk;garden"}, True),
        ({"outdoor_seating": "patio"}, True),
        ({"outdoor_seating": "roof_terrace"}, True),
        ({"outdoor_seating": "backyard"}, True),
        ({"beer_garden": "no"}, False),
        ({"outdoor_seating": "yes"}, None),
    ],
)
def test_beer_garden_is_read(tags: dict[str, str], expected: bool | None) -> None:
    assert parse_features(tags).beer_garden is expected


@pytest.mark.parametrize(
    ("value", "expected"), [("yes", True), ("sidewalk", True), ("no", False), ("garden", None)]
)
def test_outdoor_seating_is_separate_from_a_garden(value: str, expected: bool | None) -> None:
    assert parse_features({"outdoor_seating": value}).outdoor_seating is expected


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        *((value, True) for value in ["yes", "leashed", "unleashed", "designated", "permissive"]),
        *((value, False) for value in ["no", "guide", "outside"]),
        ("ask", None),
    ],
)
def test_dog_policy_is_read(value: str, expected: bool | None) -> None:
    assert parse_features({"dog": value}).dog_friendly is expected


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("4 or so beers", True),
        ("Northern ales", True),
        ("no", False),
        ("None when visited", False),
        ("0", False),
        ("maybe", None),
    ],
)
def test_real_ale_is_free_text(value: str, expected: bool | None) -> None:
    assert parse_features({"real_ale": value}).real_ale is expected


@pytest.mark.parametrize(("value", "expected"), [("yes", True), ("limited", False), ("no", False)])
def test_only_full_wheelchair_access_is_step_free(value: str, expected: bool) -> None:
    assert parse_features({"wheelchair": value}).wheelchair is expected
