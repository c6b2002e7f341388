"""Fixtures on real PostgreSQL and Redis. Each run has a database of its own."""

from collections.abc import Iterator
from pathlib import Path
from uuid import uuid4

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from sqlalchemy import Connection
from sqlalchemy.orm import Session

from ginnel.app import create_app
from ginnel.core.database import (
    Base,
    create_database,
    create_sync_engine,
    drop_database,
    replace_database_name,
)
from ginnel.core.logging import configure_logging
from ginnel.core.migrations import upgrade_database
from ginnel.core.settings import Settings
from tests.support.clock import FakeClock
from tests.support.mailer import RecordingMailer
from tests.support.services import SERVER_DATABASE_URL, create_settings, delete_redis_keys


def pytest_configure() -> None:
    configure_logging()


@pytest.fixture(scope="session")
def database_url() -> Iterator[str]:
    database_url = replace_database_name(SERVER_DATABASE_URL, f"ginnel_test_{uuid4().hex}")
    create_database(database_url)
    try:
        upgrade_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


@pytest.fixture(scope="session")
def connection(database_url: str) -> Iterator[Connection]:
    with create_sync_engine(database_url).connect() as connection:
        yield connection.execution_options(isolation_level="AUTOCOMMIT")


@pytest.fixture
def database(connection: Connection) -> Iterator[Session]:
    """A session whose writes the server sees at once.

    Tables are emptied instead of rolled back, because concurrency tests need real commits.
    """
    with Session(connection, expire_on_commit=False) as session:
        yield session
        session.rollback()
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(table.delete())


@pytest.fixture
def redis_key_prefix() -> Iterator[str]:
    key_prefix = f"ginnel_test_{uuid4().hex}"
    yield key_prefix
    delete_redis_keys(key_prefix)


@pytest.fixture
def settings(
    database_url: str, database: Session, redis_key_prefix: str, tmp_path: Path
) -> Settings:
    """Depends on `database`, so that whatever a server writes is removed after the test."""
    return create_settings(database_url, redis_key_prefix, tmp_path / "data")


@pytest.fixture
def clock() -> FakeClock:
    return FakeClock()


@pytest.fixture
def mailer() -> RecordingMailer:
    return RecordingMailer()


@pytest.fixture
def app(settings: Settings, mailer: RecordingMailer, clock: FakeClock) -> FastAPI:
    return create_app(settings, mailer, clock)


@pytest.fixture
def client(app: FastAPI) -> Iterator[TestClient]:
    with TestClient(app) as client:
        yield client
