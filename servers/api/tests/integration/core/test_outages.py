import asyncio
import socket
from collections.abc import Iterator

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from sqlalchemy import func, insert, select, text
from sqlalchemy.orm import Session

from ginnel.app import create_app
from ginnel.core.dependencies import SessionDep
from ginnel.core.errors import ConflictError, ErrorCode
from ginnel.core.settings import Settings
from ginnel.pubs.models import DataSet
from tests.support.mailer import RecordingMailer
from tests.support.pubs import add_pub

BROWSING_PATHS = [
    "/pubs?lat=53.8&lon=-1.55",
    "/pubs/node/1",
    "/search?q=crown",
    "/trending",
    "/popular",
    "/gems?lat=53.8&lon=-1.55",
]


@pytest.fixture
def client_without_database(
    settings: Settings, bound_socket: socket.socket
) -> Iterator[TestClient]:
    settings.database_url = f"postgresql://127.0.0.1:{bound_socket.getsockname()[1]}/ginnel"
    with TestClient(create_app(settings, RecordingMailer())) as client:
        yield client


def terminate_server_connections(database: Session) -> None:
    """Close every other connection to this test's database, as a restart would."""
    database.execute(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
            " AND backend_type = 'client backend'"
        )
    )


def test_readiness_is_ok_with_both_dependencies(client: TestClient) -> None:
    assert client.get("/health/ready").json() == {"status": "ok"}


def test_readiness_is_degraded_without_redis(client_without_redis: TestClient) -> None:
    response = client_without_redis.get("/health/ready")

    assert (response.status_code, response.json()) == (200, {"status": "degraded"})


def test_liveness_needs_no_database(client_without_database: TestClient) -> None:
    assert client_without_database.get("/health/live").status_code == 200


@pytest.mark.parametrize("path", ["/health/ready", *BROWSING_PATHS])
def test_requests_get_503_without_the_database(
    client_without_database: TestClient, path: str
) -> None:
    response = client_without_database.get(path)

    assert (response.status_code, response.json()["errorCode"]) == (503, "service_unavailable")


@pytest.mark.parametrize("path", BROWSING_PATHS)
def test_browsing_works_without_redis(
    client_without_redis: TestClient, database: Session, path: str
) -> None:
    add_pub(database)

    assert client_without_redis.get(path).status_code == 200


def test_lost_connections_are_replaced_without_a_failed_request(
    client: TestClient, database: Session
) -> None:
    client.get("/popular").raise_for_status()

    terminate_server_connections(database)

    assert client.get("/popular").status_code == 200


def test_a_request_past_its_deadline_gets_503(
    app: FastAPI, client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr("ginnel.core.middleware.REQUEST_TIMEOUT_S", 0)

    @app.get("/blocked")
    async def wait_forever() -> None:
        await asyncio.Event().wait()

    assert client.get("/blocked").status_code == 503


def test_a_write_whose_commit_fails_is_not_acknowledged(
    app: FastAPI, client: TestClient, database: Session
) -> None:
    @app.post("/write")
    async def write_and_lose_connection(session: SessionDep) -> None:
        await session.execute(insert(DataSet))
        terminate_server_connections(database)

    assert client.post("/write").status_code == 503


def test_a_refused_request_is_rolled_back(
    app: FastAPI, client: TestClient, database: Session
) -> None:
    @app.post("/write")
    async def write_and_refuse(session: SessionDep) -> None:
        await session.execute(insert(DataSet))
        raise ConflictError(ErrorCode.BAD_REQUEST, "refused")

    assert client.post("/write").status_code == 409
    assert database.scalar(select(func.count(DataSet.id))) == 0
