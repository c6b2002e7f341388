from collections.abc import Callable, Iterator
from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from starlette.testclient import WebSocketTestSession

from ginnel.accounts.tokens import TOKEN_LIFETIME
from ginnel.app import create_app
from ginnel.core.settings import Settings
from ginnel.crawls import socket_router
from tests.support.accounts import Headers, get_token
from tests.support.clock import FakeClock
from tests.support.crawls import PublishedCrawl
from tests.support.mailer import RecordingMailer

type CrawlAction = Callable[[PublishedCrawl, Headers], object]


@pytest.fixture
def frequent_heartbeats(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(socket_router, "HEARTBEAT_INTERVAL_S", 0.01)


@contextmanager
def follow_crawl(
    client: TestClient, crawl: PublishedCrawl, headers: Headers
) -> Iterator[WebSocketTestSession]:
    """Open an authenticated socket and consume its initial event."""
    with client.websocket_connect(f"{crawl.path}/events") as websocket:
        websocket.send_json({"token": get_token(headers)})
        websocket.receive_json()
        yield websocket


def receive_close_code(websocket: WebSocketTestSession) -> int:
    try:
        while True:
            websocket.receive_json()
    except WebSocketDisconnect as disconnect:
        return disconnect.code


def test_connecting_prompts_a_refetch(
    client: TestClient, crawl: PublishedCrawl, member: Headers
) -> None:
    with client.websocket_connect(f"{crawl.path}/events") as websocket:
        websocket.send_json({"token": get_token(member)})

        assert websocket.receive_json() == {"type": "crawl_updated", "crawlId": crawl.id}


@pytest.mark.parametrize(
    "change_crawl",
    [
        lambda crawl, _member: crawl.update_plan(name="Renamed"),
        lambda crawl, _member: crawl.set_progress("node/1"),
        lambda crawl, _member: crawl.client.delete(crawl.path, headers=crawl.owner),
        lambda crawl, member: crawl.client.delete(f"{crawl.path}/membership", headers=member),
    ],
    ids=["edit", "progress", "deletion", "leave"],
)
def test_change_is_announced(
    client: TestClient, crawl: PublishedCrawl, member: Headers, change_crawl: CrawlAction
) -> None:
    with follow_crawl(client, crawl, crawl.owner) as websocket:
        change_crawl(crawl, member)

        assert websocket.receive_json() == {"type": "crawl_updated", "crawlId": crawl.id}


def test_join_is_announced_on_another_worker(
    crawl: PublishedCrawl,
    guest: Headers,
    settings: Settings,
    mailer: RecordingMailer,
    clock: FakeClock,
) -> None:
    with (
        TestClient(create_app(settings, mailer, clock)) as other_worker,
        follow_crawl(other_worker, crawl, crawl.owner) as websocket,
    ):
        crawl.join_as(guest)

        assert websocket.receive_json() == {"type": "crawl_updated", "crawlId": crawl.id}


@pytest.mark.usefixtures("frequent_heartbeats")
def test_idle_socket_receives_heartbeats(client: TestClient, crawl: PublishedCrawl) -> None:
    with follow_crawl(client, crawl, crawl.owner) as websocket:
        assert websocket.receive_json() == {"type": "heartbeat"}


@pytest.mark.parametrize("frame", ["", "not json", "{}", '{"token": "a.b.c"}'])
def test_invalid_credentials_close_the_socket(
    client: TestClient, crawl: PublishedCrawl, frame: str
) -> None:
    with client.websocket_connect(f"{crawl.path}/events") as websocket:
        websocket.send_text(frame)

        assert websocket.receive()["code"] == 4401


def test_binary_frame_closes_the_socket(client: TestClient, crawl: PublishedCrawl) -> None:
    with client.websocket_connect(f"{crawl.path}/events") as websocket:
        websocket.send_bytes(b"\xff")

        assert websocket.receive()["code"] == 4401


def test_expired_token_closes_the_socket(
    client: TestClient, crawl: PublishedCrawl, clock: FakeClock
) -> None:
    clock.advance(TOKEN_LIFETIME)

    with client.websocket_connect(f"{crawl.path}/events") as websocket:
        websocket.send_json({"token": get_token(crawl.owner)})

        assert websocket.receive()["code"] == 4401


def test_client_that_sends_no_token_is_disconnected(
    client: TestClient, crawl: PublishedCrawl, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(socket_router, "CREDENTIALS_TIMEOUT_S", 0)

    with client.websocket_connect(f"{crawl.path}/events") as websocket:
        assert websocket.receive()["code"] == 1013


def test_user_who_has_not_joined_receives_no_event(
    client: TestClient, crawl: PublishedCrawl, guest: Headers
) -> None:
    with client.websocket_connect(f"{crawl.path}/events") as websocket:
        websocket.send_json({"token": get_token(guest)})

        assert websocket.receive()["code"] == 4404


@pytest.mark.usefixtures("frequent_heartbeats")
def test_signing_out_closes_an_open_socket(
    client: TestClient, crawl: PublishedCrawl, member: Headers
) -> None:
    with follow_crawl(client, crawl, member) as websocket:
        client.post("/auth/sign-out", headers=member).raise_for_status()

        assert receive_close_code(websocket) == 4401


@pytest.mark.usefixtures("frequent_heartbeats")
def test_deleting_the_owners_account_closes_members_sockets(
    client: TestClient, crawl: PublishedCrawl, member: Headers
) -> None:
    with follow_crawl(client, crawl, member) as websocket:
        client.delete("/account", headers=crawl.owner).raise_for_status()

        assert receive_close_code(websocket) == 4404
