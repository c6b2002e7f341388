"""`ginnel serve` as a real process on a loopback port."""

import json
import signal
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from uuid import uuid4

import httpx2
import pytest
from sqlalchemy import text
from sqlalchemy.orm import Session
from websockets.sync.client import connect

from benchmarks.deployment import Deployment
from ginnel.core.settings import Settings
from tests.support.processes import (
    GINNEL_COMMAND,
    LOOPBACK_HOST,
    ManagedProcess,
    find_free_port,
    wait_until,
)

BLOCKED_QUERY_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def is_listening(port: int) -> bool:
    try:
        get_status_code(port, "/health/live")
    except httpx2.TransportError:
        return False
    return True


def get_status_code(port: int, path: str) -> int:
    return httpx2.get(
        f"http://{LOOPBACK_HOST}:{port}{path}", trust_env=False, timeout=30
    ).status_code


@pytest.fixture
def port() -> int:
    return find_free_port()


@pytest.fixture
def server(settings: Settings, port: int, tmp_path: Path) -> Iterator[ManagedProcess]:
    command = [*GINNEL_COMMAND, "serve", f"--port={port}"]
    with ManagedProcess(command, tmp_path / "log", Deployment(settings).environment) as server:
        wait_until(lambda: is_listening(port), "the server listens")
        yield server


def test_sigterm_lets_a_request_in_progress_finish(
    server: ManagedProcess, port: int, database: Session
) -> None:
    with ThreadPoolExecutor() as executor, database.connection().engine.begin() as lock_holder:
        lock_holder.execute(text("LOCK TABLE pubs"))
        status_code = executor.submit(get_status_code, port, "/search?q=crown")
        wait_until(lambda: database.scalar(BLOCKED_QUERY_COUNT), "the request is blocked")

        server.process.terminate()
        wait_until(lambda: not is_listening(port), "the server stops listening")

    assert status_code.result() == 200


def test_uvicorn_adds_no_log_entry_for_a_request_or_a_websocket(
    server: ManagedProcess, port: int
) -> None:
    get_status_code(port, "/pubs?lat=53.8&lon=-1.55")
    with connect(f"ws://{LOOPBACK_HOST}:{port}/crawls/{uuid4()}/events", proxy=None) as websocket:
        websocket.ping().wait()

    server.stop(signal.SIGTERM)

    events = {json.loads(line)["event"] for line in server.log_file.read_text().splitlines()}
    assert events == {"server_starting", "request"}
