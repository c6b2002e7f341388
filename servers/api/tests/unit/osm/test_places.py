import pytest

from ginnel.osm.gazetteer import Gazetteer
from ginnel.osm.places import Area, list_postcode_districts, list_settlements
from ginnel.osm.venues import merge_venues
from tests.support.osm import create_coordinate, create_element

CITY = Area("Leeds", "city", 500_000, create_coordinate())


def create_area(kind: str, distance_km: float, name: str = "Newport") -> Area:
    return Area(name, kind, 1_000, create_coordinate(distance_km * 1000))


@pytest.mark.parametrize(
    ("value", "expected_population"),
    [("12,741", 12_741), ("900 (2011)", 900), ("0", 10_000), ("9" * 12, 10_000), ("many", 10_000)],
)
def test_population_defaults_by_kind(value: str, expected_population: int) -> None:
    [town] = list_settlements([create_element(place="town", population=value)])

    assert town.population == expected_population


def test_place_mapped_as_node_and_outline_is_listed_once() -> None:
    elements = [create_element(place="town"), create_element("way/2", 800, place="town")]

    assert [town.coordinate for town in list_settlements(elements)] == [elements[0].coordinate]


def test_postcode_district_ignores_a_mistyped_outlier() -> None:
    elements = [
        create_element(f"node/{north_m}", north_m, **{"addr:postcode": "LS6 2UE"})
        for north_m in (100, 200, 90_000)
    ]

    [district] = list_postcode_districts(merge_venues(elements, []))

    assert (district.name, district.coordinate) == ("LS6", create_coordinate(200))


@pytest.mark.parametrize(
    ("area", "expected_label"),
    [
        (create_area("city", 10), "City"),
        (create_area("suburb", 3), "Area in Leeds"),
        (create_area("suburb", 20), "Area near Leeds"),
        (create_area("village", 5), "Village near Leeds"),
        (create_area("village", 100), "Village"),
        (create_area("postcode", 2, "LS6"), "Postcode district in Leeds"),
    ],
)
def test_label_relates_an_area_to_a_larger_town(area: Area, expected_label: str) -> None:
    assert Gazetteer([CITY, area]).create_labels()[area] == expected_label


def test_label_of_a_shared_name_adds_the_postcode_district() -> None:
    village = create_area("village", 10)
    areas = [CITY, village, create_area("town", 200), create_area("postcode", 11, "LS17")]

    assert Gazetteer(areas).create_labels()[village] == "Village near Leeds, LS17"


def test_places_of_one_name_differ_with_no_other_place_nearby() -> None:
    newports = [create_area("village", 100 * index) for index in range(6)]

    assert len(set(Gazetteer(newports).create_labels().values())) == 6


@pytest.mark.parametrize(
    ("north_m", "expected_locality"), [(1_500, "Leeds"), (9_500, "Bardsey"), (50_000, None)]
)
def test_locality_weighs_distance_against_size(north_m: int, expected_locality: str | None) -> None:
    gazetteer = Gazetteer([CITY, create_area("suburb", 2), create_area("village", 10, "Bardsey")])

    assert gazetteer.find_locality(create_coordinate(north_m)) == expected_locality
