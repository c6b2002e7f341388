"""Fills a development database through the real importer."""

import typer
from sqlalchemy import Engine, select

from dev.app import STREETS_FILE_NAME
from dev.sample.activity import replace_sample_activity
from dev.sample.osm_file import write_sample_file
from dev.settings import DevSettings
from dev.streets_geojson import write_streets_geojson
from ginnel.core.clock import get_utc_now
from ginnel.core.database import create_sync_engine
from ginnel.osm.service import import_osm_file
from ginnel.pubs.models import DataSet
from ginnel.routing.tiles import get_tiles_root


def seed_database(settings: DevSettings) -> None:
    engine = create_sync_engine(settings.database_url)
    if not _has_data_set(engine, settings):
        _import_data_set(settings)
    if settings.osm_file is None:
        # On every start, because Trending and the quiz badge count only recent activity.
        replace_sample_activity(engine, get_utc_now())


def _has_data_set(engine: Engine, settings: DevSettings) -> bool:
    """Check the files as well as the rows, since a database outlives a deleted checkout."""
    query = select(DataSet.tiles_directory_name).order_by(DataSet.id.desc())
    with engine.connect() as connection:
        data_set = connection.execute(query).first()
    if data_set is None or not (settings.data_directory / STREETS_FILE_NAME).exists():
        return False
    name: str | None = data_set.tiles_directory_name
    return name is None or (get_tiles_root(settings.data_directory) / name).exists()


def _import_data_set(settings: DevSettings) -> None:
    settings.data_directory.mkdir(parents=True, exist_ok=True)
    osm_file = settings.osm_file
    if osm_file is None:
        typer.echo("Inventing sample pubs and streets")
        osm_file = settings.data_directory / "sample.osm.pbf"
        write_sample_file(osm_file)
    import_osm_file(osm_file, settings, on_stage=typer.echo)
    write_streets_geojson(osm_file, settings.data_directory / STREETS_FILE_NAME)
