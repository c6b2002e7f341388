from pathlib import Path

import pytest
from osmium.osm.mutable import Way
from sqlalchemy import insert
from sqlalchemy.orm import Session

from ginnel.core.settings import Settings
from ginnel.osm.tile_builder import build_tiles
from ginnel.pubs.models import DataSet
from ginnel.routing.tiles import get_tiles_root
from tests.support.osm import Entity, create_node, create_streets, write_osm_file


@pytest.fixture(scope="session")
def tiles_directory(tmp_path_factory: pytest.TempPathFactory) -> Path:
    """The standard streets, a road 12 km south, an unconnected street 2 km north and a ferry."""
    entities: list[Entity] = [
        *create_streets(),
        create_node(1, -12_000),
        Way(id=1, nodes=[901, 1], tags={"highway": "unclassified"}),
        create_node(2, 2_000),
        create_node(3, 2_100),
        Way(id=2, nodes=[2, 3], tags={"highway": "residential"}),
        create_node(4, 400, -50),
        create_node(5, 0, -50),
        Way(id=3, nodes=[902, 4, 5, 901], tags={"route": "ferry", "foot": "yes"}),
    ]
    directory = tmp_path_factory.mktemp("tiles")
    build_tiles(write_osm_file(directory / "streets.osm", entities), directory)
    return directory


@pytest.fixture
def street_data(tiles_directory: Path, settings: Settings, database: Session) -> None:
    tiles_root = get_tiles_root(settings.data_directory)
    tiles_root.mkdir(parents=True)
    (tiles_root / "streets").symlink_to(tiles_directory)
    database.execute(insert(DataSet).values(tiles_directory_name="streets"))
