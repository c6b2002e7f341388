"""Replaces the data set: pubs, places and the name of the tiles directory commit together."""

from collections import Counter
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import Connection

from ginnel.core.database import create_sync_engine
from ginnel.core.settings import DataSettings
from ginnel.marks.merging import move_saves_to_canonical_pubs
from ginnel.osm import repository, tile_store
from ginnel.osm.errors import OsmImportError
from ginnel.osm.extract import read_extract
from ginnel.osm.gazetteer import Gazetteer
from ginnel.osm.places import Area, list_postcode_districts
from ginnel.osm.rows import build_alias_rows, build_place_row, build_pub_row
from ginnel.osm.venue_filter import SkipReason
from ginnel.osm.venues import StoredPub, Venue, list_missing_pub_ids, merge_venues
from ginnel.pubs.reports.merging import move_reports_to_canonical_pubs
from ginnel.routing.tiles import get_tiles_root

MAX_CLOSED_FRACTION = 0.2
# The previous tiles serve the requests that are queued while an import commits.
RETAINED_DATA_SET_COUNT = 2


@dataclass(frozen=True)
class ImportSummary:
    pub_count: int
    bar_count: int
    duplicate_count: int
    skipped_counts: Counter[SkipReason]
    closed_count: int
    place_count: int
    postcode_district_count: int
    tiles_directory_name: str | None


def import_osm_file(
    osm_file: Path,
    settings: DataSettings,
    *,
    replace: bool = False,
    on_stage: Callable[[str], None] = lambda _description: None,
) -> ImportSummary:
    """Import `osm_file`. With `replace`, close missing pubs however many there are."""
    tiles_root = get_tiles_root(settings.data_directory)
    with create_sync_engine(settings.database_url).connect() as connection:
        with connection.begin():
            if not repository.acquire_import_lock(connection):
                raise OsmImportError("another import is running on this database")
            stored_pubs = repository.list_stored_pubs(connection)
        tiles_root.mkdir(parents=True, exist_ok=True)
        _remove_unused_tiles(connection, tiles_root)

        on_stage(f"Reading {osm_file.name}")
        with tile_store.open_work_directory(tiles_root) as work_directory:
            extract = read_extract(osm_file, work_directory)
        venues = merge_venues(extract.venue_elements, stored_pubs)
        districts = list_postcode_districts(venues)
        missing_pub_ids = list_missing_pub_ids(venues, stored_pubs)
        if not replace:
            _check_closed_fraction(len(missing_pub_ids), stored_pubs)

        on_stage("Building walking tiles")
        tiles_directory_name = tile_store.create_tiles_directory(osm_file, tiles_root)

        on_stage(f"Saving {len(venues):,} pubs and bars")
        with connection.begin():
            repository.close_pubs(connection, missing_pub_ids)
            _save_venues_and_areas(connection, venues, [*extract.settlements, *districts])
            move_reports_to_canonical_pubs(connection)
            move_saves_to_canonical_pubs(connection)
            repository.insert_data_set(connection, tiles_directory_name)
        _remove_unused_tiles(connection, tiles_root)

    bar_count = sum(venue.is_bar for venue in venues)
    return ImportSummary(
        pub_count=len(venues) - bar_count,
        bar_count=bar_count,
        duplicate_count=len(extract.venue_elements) - len(venues),
        skipped_counts=extract.skipped_counts,
        closed_count=len(missing_pub_ids),
        place_count=len(extract.settlements),
        postcode_district_count=len(districts),
        tiles_directory_name=tiles_directory_name,
    )


def _remove_unused_tiles(connection: Connection, tiles_root: Path) -> None:
    with connection.begin():
        names = repository.list_latest_tiles_directory_names(connection, RETAINED_DATA_SET_COUNT)
    tile_store.remove_other_directories(tiles_root, retained_names=names)


def _check_closed_fraction(missing_count: int, stored_pubs: Sequence[StoredPub]) -> None:
    open_count = sum(not pub.is_closed for pub in stored_pubs)
    if missing_count > open_count * MAX_CLOSED_FRACTION:
        raise OsmImportError(
            f"this file would close {missing_count:,} of {open_count:,} pubs, which is over "
            f"{MAX_CLOSED_FRACTION:.0%}; pass --replace if that is intended"
        )


def _save_venues_and_areas(
    connection: Connection, venues: Sequence[Venue], areas: Sequence[Area]
) -> None:
    gazetteer = Gazetteer(areas)
    labels = gazetteer.create_labels()
    repository.upsert_pubs(connection, [build_pub_row(venue, gazetteer) for venue in venues])
    repository.upsert_aliases(
        connection, [row for venue in venues for row in build_alias_rows(venue)]
    )
    repository.replace_places(connection, [build_place_row(area, labels[area]) for area in areas])
    repository.update_planner_statistics(connection)
