"""Where walking tiles are stored, and the Valhalla configuration that locates them."""

import copy
from pathlib import Path

import valhalla

type ValhallaConfig = dict[str, dict[str, object]]

# get_config mutates and returns module-level dictionaries, so it is called once and copied.
_DEFAULT_CONFIG: ValhallaConfig = valhalla.get_config(tile_extract="", tile_dir="")


def get_tiles_root(data_directory: Path) -> Path:
    """Return the directory that holds one tiles directory per data set."""
    return data_directory.resolve() / "tiles"


def create_valhalla_config(tiles_directory: Path) -> ValhallaConfig:
    config = copy.deepcopy(_DEFAULT_CONFIG)
    # Valhalla memory-maps an archive, so all threads and workers share one copy of the tiles.
    config["mjolnir"]["tile_extract"] = str(tiles_directory / "tiles.tar")
    # These default to paths under /data/valhalla, which belongs to other installations.
    config["mjolnir"].update(traffic_extract="", timezone="", landmarks="", transit_dir="")
    config["additional_data"]["elevation"] = ""
    return config
