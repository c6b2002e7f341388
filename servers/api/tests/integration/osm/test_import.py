from unittest.mock import Mock

import pytest
from fastapi.testclient import TestClient

from ginnel.core.settings import Settings
from ginnel.osm import repository
from ginnel.osm.errors import OsmImportError
from ginnel.osm.service import import_osm_file
from tests.support.osm import (
    PUB_TAGS,
    create_node,
    create_pub_nodes,
    import_entities,
    write_osm_file,
)
from tests.support.pubs import LEEDS_QUERY, list_pub_ids


def list_nearby_ids(client: TestClient) -> list[str]:
    return list_pub_ids(client.get("/pubs", params=LEEDS_QUERY))


def test_tags_reach_the_api(client: TestClient, settings: Settings) -> None:
    tags = {"amenity": "bar", "name": "Low Light", "opening_hours": "Mo 12:00-23:00", "dog": "yes"}

    import_entities(settings, [create_node(1, **tags)])

    expected_fields = {
        "name": "Low Light",
        "kind": "bar",
        "openingPeriods": [{"startMinute": 720, "endMinute": 1380}],
        "dogFriendly": True,
    }
    assert expected_fields.items() <= client.get("/pubs/node/1").json().items()


@pytest.mark.parametrize(
    ("tags", "expected_address"),
    [({}, "Otley"), ({"addr:postcode": "LS21 1AD"}, "Otley, LS21 1AD")],
)
def test_address_without_a_town_gets_the_nearby_one(
    client: TestClient, settings: Settings, tags: dict[str, str], expected_address: str
) -> None:
    town = create_node(2, 500, place="town", name="Otley")

    import_entities(settings, [create_node(1, **PUB_TAGS, **tags), town])

    assert client.get("/pubs/node/1").json()["address"] == expected_address


def test_both_ids_of_a_duplicate_open_one_pub(client: TestClient, settings: Settings) -> None:
    import_entities(settings, [create_node(1, **PUB_TAGS), create_node(2, 20, **PUB_TAGS)])

    assert [client.get(f"/pubs/node/{number}").json()["id"] for number in (1, 2)] == ["node/1"] * 2


def test_former_duplicate_becomes_a_pub_of_its_own(client: TestClient, settings: Settings) -> None:
    import_entities(settings, [create_node(1, **PUB_TAGS), create_node(2, 20, **PUB_TAGS)])

    import_entities(settings, [create_node(1, **PUB_TAGS), create_node(2, 900, **PUB_TAGS)])

    assert client.get("/pubs/node/2").json()["id"] == "node/2"


def test_alias_follows_its_pub_into_a_later_merge(client: TestClient, settings: Settings) -> None:
    first, second, third = create_pub_nodes(3)
    import_entities(settings, [first, second, create_node(3, 200, **PUB_TAGS)])

    import_entities(settings, [first, create_node(2, 100, **PUB_TAGS)], replace=True)

    assert client.get(f"/pubs/node/{third.id}").json()["id"] == "node/1"


def test_repeated_import_changes_nothing(client: TestClient, settings: Settings) -> None:
    entities = [*create_pub_nodes(2), create_node(9, place="suburb", name="Crown Point")]
    import_entities(settings, entities)
    expected_results = client.get("/search?q=crown").raise_for_status().json()

    import_entities(settings, entities)

    assert client.get("/search?q=crown").json() == expected_results


def test_import_updates_a_changed_pub(client: TestClient, settings: Settings) -> None:
    import_entities(settings, [create_node(1, **PUB_TAGS, food="yes")])

    import_entities(settings, [create_node(1, **PUB_TAGS)])

    assert "food" in client.get("/pubs/node/1").json()["unknownFeatures"]


def test_pub_that_has_gone_opens_as_closed(client: TestClient, settings: Settings) -> None:
    import_entities(settings, create_pub_nodes(5))

    import_entities(settings, create_pub_nodes(4))

    assert client.get("/pubs/node/5").json()["isClosed"]


def test_pub_that_returns_is_listed_again(client: TestClient, settings: Settings) -> None:
    import_entities(settings, create_pub_nodes(5))
    import_entities(settings, create_pub_nodes(4))

    import_entities(settings, create_pub_nodes(5))

    assert "node/5" in list_nearby_ids(client)


def test_closing_over_a_fifth_is_refused(client: TestClient, settings: Settings) -> None:
    import_entities(settings, create_pub_nodes(4))

    with pytest.raises(OsmImportError, match=r"close 1 of 4 pubs.*--replace"):
        import_entities(settings, create_pub_nodes(3))

    assert len(list_nearby_ids(client)) == 4


def test_replace_closes_any_number_of_pubs(client: TestClient, settings: Settings) -> None:
    import_entities(settings, create_pub_nodes(4))

    import_entities(settings, create_pub_nodes(1), replace=True)

    assert list_nearby_ids(client) == ["node/1"]


def test_failure_at_the_last_write_changes_nothing(
    client: TestClient, settings: Settings, monkeypatch: pytest.MonkeyPatch
) -> None:
    import_entities(settings, create_pub_nodes(1))
    monkeypatch.setattr(repository, "insert_data_set", Mock(side_effect=MemoryError))

    with pytest.raises(MemoryError):
        import_entities(settings, create_pub_nodes(2))

    assert list_nearby_ids(client) == ["node/1"]


def test_concurrent_import_is_refused(settings: Settings) -> None:
    osm_file = write_osm_file(settings.data_directory / "pubs.osm", create_pub_nodes(1))

    def start_second_import(_stage: str) -> None:
        import_osm_file(osm_file, settings)

    with pytest.raises(OsmImportError, match="another import is running"):
        import_osm_file(osm_file, settings, on_stage=start_second_import)
