import os
import socket
from collections.abc import Iterator
from pathlib import Path
from unittest.mock import patch

import pytest

from dev.errors import StartupError
from dev.service_checks import check_redis, ensure_database
from dev.settings import load_dev_settings


@pytest.fixture(autouse=True)
def empty_environment(tmp_path: Path, monkeypatch: pytest.MonkeyPatch) -> Iterator[None]:
    monkeypatch.chdir(tmp_path)
    with patch.dict(os.environ, clear=True):
        yield


def get_database_url(osm_file: Path) -> str:
    with patch.dict(os.environ, DEV_OSM_FILE=str(osm_file)):
        return load_dev_settings(8000, throwaway_name=None).database_url


def test_unreachable_redis_names_the_setting_in_one_line(bound_socket: socket.socket) -> None:
    with pytest.raises(StartupError, match=r"\A.*REDIS_URL.*\Z"):
        check_redis(f"redis://127.0.0.1:{bound_socket.getsockname()[1]}")


def test_unreachable_postgresql_names_the_setting_in_one_line(bound_socket: socket.socket) -> None:
    with pytest.raises(StartupError, match=r"\A.*DATABASE_URL.*\Z"):
        ensure_database(f"postgresql://127.0.0.1:{bound_socket.getsockname()[1]}/ginnel_dev")


@pytest.mark.parametrize("name", ["DATABASE_URL", "REDIS_URL"])
def test_malformed_url_names_the_setting(name: str) -> None:
    os.environ[name] = "not a URL"

    with pytest.raises(SystemExit, match=name):
        load_dev_settings(8000, throwaway_name=None)


def test_the_production_env_file_is_ignored() -> None:
    Path(".env").write_text("DATABASE_URL=postgresql:///production")

    settings = load_dev_settings(8000, throwaway_name=None)

    assert settings.database_url == "postgresql:///ginnel_dev"


def test_missing_extract_names_the_setting(tmp_path: Path) -> None:
    with pytest.raises(StartupError, match="DEV_OSM_FILE"):
        get_database_url(tmp_path / "missing.osm.pbf")


def test_each_extract_has_its_own_database(tmp_path: Path) -> None:
    (tmp_path / "leeds.osm").write_text("Leeds")
    (tmp_path / "york.osm").write_text("York")

    assert get_database_url(tmp_path / "leeds.osm") != get_database_url(tmp_path / "york.osm")


@pytest.mark.parametrize("name", ["customers", "ginnel_dev", "ginnel_/../data"])
def test_throwaway_refuses_a_database_that_may_hold_data(name: str) -> None:
    with pytest.raises(StartupError, match="--throwaway"):
        load_dev_settings(8000, throwaway_name=name)
