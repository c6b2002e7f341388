import pytest
from fastapi.testclient import TestClient
from osmium.osm.mutable import Way

from ginnel.core.settings import Settings
from ginnel.routing.tiles import get_tiles_root
from tests.support.osm import create_pub_nodes, create_streets, import_entities
from tests.support.osm_routes import END, START, fetch_legs

PUB_AND_STREETS = [*create_pub_nodes(1), *create_streets()]


def list_tiles_directory_names(settings: Settings) -> set[str | None]:
    return {directory.name for directory in get_tiles_root(settings.data_directory).iterdir()}


def test_only_current_and_previous_tiles_are_kept(settings: Settings) -> None:
    names = [import_entities(settings, PUB_AND_STREETS).tiles_directory_name for _ in range(3)]

    assert list_tiles_directory_names(settings) == set(names[1:])


def test_only_leftovers_of_a_killed_import_are_removed(settings: Settings) -> None:
    for name in ("import-unfinished", "backup"):
        (get_tiles_root(settings.data_directory) / name).mkdir(parents=True)

    import_entities(settings, create_pub_nodes(1))

    assert list_tiles_directory_names(settings) == {"backup"}


@pytest.mark.parametrize("tags", [{"barrier": "fence"}, {"highway": "motorway"}])
def test_extract_with_no_walkable_street_has_no_tiles(
    settings: Settings, tags: dict[str, str]
) -> None:
    summary = import_entities(settings, [*create_pub_nodes(2), Way(id=1, nodes=[1, 2], tags=tags)])

    assert (summary.pub_count, summary.tiles_directory_name) == (2, None)


def test_clipped_street_leaves_the_others_routable(client: TestClient, settings: Settings) -> None:
    clipped_street = Way(id=903, nodes=[903, 404, 9999], tags={"highway": "residential"})

    import_entities(settings, [*PUB_AND_STREETS, clipped_street])

    [leg] = fetch_legs(client, START, END)
    assert not leg.is_estimate
