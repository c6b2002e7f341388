import os
import signal
import sys
from collections.abc import Iterator
from contextlib import suppress
from pathlib import Path
from subprocess import TimeoutExpired
from uuid import uuid4

import httpx2
import psutil
import pytest

from dev.settings import PROJECT_DIRECTORY
from tests.support.osm import create_pub_nodes, write_osm_file
from tests.support.processes import (
    LOOPBACK_HOST,
    POLL_INTERVAL_S,
    ManagedProcess,
    find_free_port,
    wait_until,
)
from tests.support.services import REDIS_URL, SERVER_DATABASE_URL


@pytest.fixture
def port() -> int:
    return find_free_port()


@pytest.fixture
def dev_server(tmp_path: Path, port: int) -> Iterator[ManagedProcess]:
    options = ["--port", str(port), "--throwaway", f"ginnel_test_{uuid4().hex}"]
    environment = os.environ | {
        "PYTHONPATH": str(PROJECT_DIRECTORY),
        "DATABASE_URL": SERVER_DATABASE_URL,
        "REDIS_URL": REDIS_URL,
        "DATA_DIRECTORY": str(tmp_path),
        "DEV_OSM_FILE": str(write_osm_file(tmp_path / "pubs.osm", create_pub_nodes(1))),
    }
    with ManagedProcess(
        [sys.executable, "-m", "dev", "serve", *options],
        tmp_path / "dev.log",
        environment,
        stop_signal=signal.SIGINT,
    ) as server:
        yield server


def is_serving(port: int) -> bool:
    with suppress(httpx2.TransportError):
        return httpx2.get(f"http://{LOOPBACK_HOST}:{port}/health/live", trust_env=False).is_success
    return False


def test_sigint_during_the_imports_prints_no_traceback(dev_server: ManagedProcess) -> None:
    process = psutil.Process(dev_server.process.pid)
    wait_until(lambda: process.cpu_times().user > 0.2, "the interpreter has started")

    dev_server.stop(signal.SIGINT)

    assert "Traceback" not in dev_server.log_file.read_text()


def test_repeated_sigint_prints_no_traceback(dev_server: ManagedProcess, port: int) -> None:
    wait_until(lambda: is_serving(port), "the API is serving")

    while dev_server.process.returncode is None:
        os.killpg(dev_server.process.pid, signal.SIGINT)
        with suppress(TimeoutExpired):
            dev_server.process.wait(POLL_INTERVAL_S)

    assert "Traceback" not in dev_server.log_file.read_text()
