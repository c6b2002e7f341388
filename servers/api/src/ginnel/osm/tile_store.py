"""Creates and removes the versioned tiles directories. Callers hold the import lock."""

import secrets
import shutil
from collections.abc import Container, Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from ginnel.core.clock import get_utc_now
from ginnel.osm.tile_builder import build_tiles

# Only directories with this prefix are ever removed.
_NAME_PREFIX = "import-"


@contextmanager
def open_work_directory(tiles_root: Path) -> Iterator[Path]:
    """Yield space for large temporary files, since the system's may be held in memory."""
    with TemporaryDirectory(prefix=_NAME_PREFIX, dir=tiles_root) as directory:
        yield Path(directory)


def create_tiles_directory(osm_file: Path, tiles_root: Path) -> str | None:
    """Build tiles into a new directory and return its name, or None when there are no streets."""
    version = f"{get_utc_now():%Y%m%dT%H%M%SZ}-{secrets.token_hex(4)}"
    tiles_directory = tiles_root / f"{_NAME_PREFIX}{version}"
    tiles_directory.mkdir()
    has_tiles = False
    try:
        has_tiles = build_tiles(osm_file, tiles_directory)
    finally:
        if not has_tiles:
            shutil.rmtree(tiles_directory)
    return tiles_directory.name if has_tiles else None


def remove_other_directories(tiles_root: Path, retained_names: Container[str | None]) -> None:
    """Remove superseded tiles, and whatever a killed import left behind."""
    for directory in tiles_root.glob(f"{_NAME_PREFIX}*"):
        if directory.name not in retained_names:
            # A killed import's tile builder may still be writing here; the next import retries.
            shutil.rmtree(directory, ignore_errors=True)
