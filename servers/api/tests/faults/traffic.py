"""Simulated users who browse, route and write without pause, and a record of every response."""

from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass, field
from threading import Event
from typing import NamedTuple
from uuid import UUID, uuid4

from httpx2 import Client, NetworkError, RemoteProtocolError

from ginnel.core.clock import get_utc_now
from tests.faults.api_client import create_signed_in_client
from tests.faults.cluster import Cluster
from tests.support.crawls import create_plan
from tests.support.osm import create_coordinate, format_waypoints
from tests.support.processes import wait_until
from tests.support.pubs import LEEDS

USER_COUNT = 6
PHASE_REQUEST_COUNT = 120

_WAYPOINTS = format_waypoints(LEEDS, create_coordinate(400, 300), create_coordinate(-200, 500))
ROUTING_PATHS = [f"/route?waypoints={_WAYPOINTS}", f"/route/matrix?waypoints={_WAYPOINTS}"]
BROWSING_PATHS = [
    f"/pubs?lat={LEEDS.lat}&lon={LEEDS.lon}",
    "/pubs/node/1",
    "/search?q=leeds",
    "/trending",
]


class Outcome(NamedTuple):
    path: str
    # None when the connection closed with no response.
    status_code: int | None
    body: str


@dataclass
class Traffic:
    outcomes: list[Outcome] = field(default_factory=list)
    # Drinks and crawls whose upload was answered with success.
    acknowledged_ids: set[UUID] = field(default_factory=set)

    def wait_for_responses(self) -> list[Outcome]:
        """Wait for a phase of further responses, and return them."""
        start_index = len(self.outcomes)
        wait_until(
            lambda: len(self.outcomes) >= start_index + PHASE_REQUEST_COUNT, "users got responses"
        )
        return self.outcomes[start_index:]

    def send_request(self, client: Client, path: str, body: object = None) -> bool:
        try:
            response = client.request("POST" if body else "GET", path, json=body)
        except (NetworkError, RemoteProtocolError):
            self.outcomes.append(Outcome(path, None, ""))
            return False
        self.outcomes.append(Outcome(path, response.status_code, response.text))
        return response.is_success


@contextmanager
def run_traffic(cluster: Cluster) -> Iterator[Traffic]:
    traffic, stop_event = Traffic(), Event()
    clients = [create_signed_in_client(cluster) for _ in range(USER_COUNT)]
    with ThreadPoolExecutor(USER_COUNT) as executor:
        users = [executor.submit(_run_user, client, traffic, stop_event) for client in clients]
        try:
            yield traffic
        finally:
            stop_event.set()
            for user in users:
                user.result()


def _run_user(client: Client, traffic: Traffic, stop_event: Event) -> None:
    with client:
        while not stop_event.is_set():
            for path in [*BROWSING_PATHS, *ROUTING_PATHS]:
                traffic.send_request(client, path)
                _upload_drink(client, traffic)
            _publish_crawl(client, traffic)


def _upload_drink(client: Client, traffic: Traffic) -> None:
    drink_id, now = uuid4(), get_utc_now().isoformat()
    content = {
        **dict.fromkeys(["rating", "notes", "crawlId"]),
        "type": "pint",
        "name": "Pale ale",
        "volumeMl": 568,
        "abv": 4.5,
        "pubId": "node/1",
        "loggedAt": now,
    }
    change = {"id": str(drink_id), "updatedAt": now, "content": content}
    if traffic.send_request(
        client, "/drinks/sync", {"changes": [change], "cursor": None, "sentAt": now}
    ):
        traffic.acknowledged_ids.add(drink_id)


def _publish_crawl(client: Client, traffic: Traffic) -> None:
    crawl_id = uuid4()
    if traffic.send_request(client, "/crawls", create_plan(id=str(crawl_id))):
        traffic.acknowledged_ids.add(crawl_id)
