import socket
from collections.abc import Iterator

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from ginnel.app import create_app
from ginnel.core.settings import Settings
from tests.support.accounts import Headers, sign_in
from tests.support.clock import FakeClock
from tests.support.crawls import PublishedCrawl, add_crawl_pubs, publish_crawl
from tests.support.mailer import RecordingMailer


@pytest.fixture
def bound_socket() -> Iterator[socket.socket]:
    """A loopback port that this test holds. It refuses connections until something listens."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket


@pytest.fixture
def client_without_redis(
    settings: Settings, mailer: RecordingMailer, clock: FakeClock, bound_socket: socket.socket
) -> Iterator[TestClient]:
    """A second API worker on the same database, which cannot reach Redis."""
    redis_url = f"redis://127.0.0.1:{bound_socket.getsockname()[1]}"
    app = create_app(settings.model_copy(update={"redis_url": redis_url}), mailer, clock)
    with TestClient(app) as client:
        yield client


@pytest.fixture
def owner(client: TestClient, mailer: RecordingMailer) -> Headers:
    return sign_in(client, mailer)


@pytest.fixture
def guest(client: TestClient, mailer: RecordingMailer) -> Headers:
    return sign_in(client, mailer, "guest@example.com")


@pytest.fixture
def crawl_pubs(database: Session) -> None:
    add_crawl_pubs(database)


@pytest.fixture
def crawl(client: TestClient, owner: Headers, crawl_pubs: None) -> PublishedCrawl:
    return publish_crawl(client, owner)


@pytest.fixture
def member(crawl: PublishedCrawl, guest: Headers) -> Headers:
    crawl.join_as(guest).raise_for_status()
    return guest
