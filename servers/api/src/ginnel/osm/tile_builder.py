"""Builds Valhalla's walking tiles with the programs that ship in the pyvalhalla wheel."""

import json
import os
import subprocess
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

import valhalla
from osmium.osm import RELATION, WAY

from ginnel.osm.errors import OsmImportError
from ginnel.osm.reader import convert_to_pbf, has_tagged_entity
from ginnel.routing.tiles import create_valhalla_config

_PROGRAM_DIRECTORY = valhalla.PYVALHALLA_DIR / "bin"
# Each thread holds tiles in memory, so this bounds the memory of a whole-UK build.
_MAX_THREAD_COUNT = 4
_THREAD_CACHE_BYTES = 500_000_000
_WALKABLE_TAG_PAIRS = [
    ("highway", value) for value in ("residential", "unclassified", "tertiary", "footway", "path")
]


def build_tiles(osm_file: Path, tiles_directory: Path) -> bool:
    """Write the tile archive into `tiles_directory`. Return False when no street is walkable."""
    # Valhalla crashes on a file that gives it nothing to route on.
    if not has_tagged_entity(osm_file, WAY, _WALKABLE_TAG_PAIRS):
        return False

    with TemporaryDirectory(dir=tiles_directory) as directory_name:
        work_directory = Path(directory_name)
        config_file = _write_config(tiles_directory, work_directory)
        pbf_file = osm_file.resolve()
        if osm_file.suffix != ".pbf":
            pbf_file = work_directory / "input.osm.pbf"
            convert_to_pbf(osm_file, pbf_file)

        # Country boundaries switch on UK access rules, such as walking on bridleways.
        if has_tagged_entity(pbf_file, RELATION, [("boundary", "administrative")]):
            _run_program(_PROGRAM_DIRECTORY / "valhalla_build_admins", "-c", config_file, pbf_file)
        _run_program(_PROGRAM_DIRECTORY / "valhalla_build_tiles", "-c", config_file, pbf_file)
        _run_program(sys.executable, "-m", "valhalla.valhalla_build_extract", "-c", config_file)
        return True


def _write_config(tiles_directory: Path, work_directory: Path) -> Path:
    config = create_valhalla_config(tiles_directory)
    config["mjolnir"].update(
        tile_dir=str(work_directory / "tiles"),
        admin=str(work_directory / "admins.sqlite"),
        concurrency=min(os.cpu_count() or 1, _MAX_THREAD_COUNT),
        max_cache_size=_THREAD_CACHE_BYTES,
        # Walking needs neither other vehicles' roads nor the long-distance hierarchy.
        include_driving=False,
        hierarchy=False,
        shortcuts=False,
    )
    config["logging"].update(type="std_out", color=False)
    config_file = work_directory / "valhalla.json"
    config_file.write_text(json.dumps(config))
    return config_file


def _run_program(*command: str | Path) -> None:
    result = subprocess.run(
        command, stdout=subprocess.PIPE, stderr=subprocess.STDOUT, errors="replace", check=False
    )
    if result.returncode != 0:
        last_line = result.stdout.strip().rpartition("\n")[2].strip()
        raise OsmImportError(
            f"building the walking tiles failed with exit status {result.returncode}: {last_line}"
        )
