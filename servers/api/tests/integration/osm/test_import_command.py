import re
from pathlib import Path

import pytest
from typer.testing import CliRunner, Result

from ginnel.cli import cli
from ginnel.core.database import replace_database_name
from ginnel.core.settings import Settings
from tests.support.osm import create_node, create_pub_nodes, write_osm_file


def run_import(osm_file: Path, settings: Settings, **variables: str) -> Result:
    environment = {
        "DATABASE_URL": settings.database_url,
        "DATA_DIRECTORY": str(settings.data_directory),
    }
    return CliRunner().invoke(cli, ["import-osm", str(osm_file)], env=environment | variables)


def get_error_line(result: Result) -> str:
    assert result.exit_code == 1
    [line] = result.stderr.splitlines()
    return line


@pytest.fixture
def osm_file(tmp_path: Path) -> Path:
    entities = [*create_pub_nodes(3), create_node(4, amenity="pub")]
    return write_osm_file(tmp_path / "leeds.osm.pbf", entities)


def test_summary_counts_kept_and_skipped_venues(osm_file: Path, settings: Settings) -> None:
    result = run_import(osm_file, settings)

    assert re.search(r"Pubs +3\b.*Skipped as unnamed +1\b", result.stdout, re.DOTALL)


@pytest.mark.parametrize("file_name", ["leeds.osm.pbf", "leeds.osm"])
def test_truncated_file_gets_one_line(tmp_path: Path, settings: Settings, file_name: str) -> None:
    osm_file = write_osm_file(tmp_path / file_name, create_pub_nodes(3))
    osm_file.write_bytes(osm_file.read_bytes()[:-20])

    assert f"{file_name} is not a complete" in get_error_line(run_import(osm_file, settings))


@pytest.mark.parametrize("file_name", ["page.osm.pbf", "page.osm", "page.html"])
@pytest.mark.parametrize("content", ["", "<html>Not found</html>"])
def test_other_file_gets_one_line(
    tmp_path: Path, settings: Settings, file_name: str, content: str
) -> None:
    other_file = tmp_path / file_name
    other_file.write_text(content)

    assert f"{file_name} is not a complete" in get_error_line(run_import(other_file, settings))


def test_file_with_no_pub_is_refused(tmp_path: Path, settings: Settings) -> None:
    osm_file = write_osm_file(tmp_path / "moor.osm", [create_node(1)])

    assert "no named, open pub" in get_error_line(run_import(osm_file, settings))


def test_missing_database_names_the_setting(osm_file: Path, settings: Settings) -> None:
    database_url = replace_database_name(settings.database_url, "ginnel_test_missing")

    result = run_import(osm_file, settings, DATABASE_URL=database_url)

    assert "DATABASE_URL" in get_error_line(result)


def test_missing_tables_suggest_the_migration(osm_file: Path, settings: Settings) -> None:
    result = run_import(osm_file, settings, PGOPTIONS="-c search_path=empty_schema")

    assert "alembic upgrade head" in get_error_line(result)


def test_unusable_data_directory_names_the_setting(osm_file: Path, settings: Settings) -> None:
    result = run_import(osm_file, settings, DATA_DIRECTORY=str(osm_file))

    assert "DATA_DIRECTORY" in get_error_line(result)
