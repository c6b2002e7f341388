from collections.abc import Sequence
from dataclasses import dataclass
from uuid import NAMESPACE_URL, uuid4, uuid5

from fastapi.testclient import TestClient
from httpx2 import Response
from sqlalchemy.orm import Session

from tests.support.accounts import Headers
from tests.support.pubs import add_pub, calculate_lat_north_of_leeds

PUB_IDS = ("node/1", "node/2", "node/3")
PUB_NAMES = ("The Royal Oak", "The Crown", "The Blue Bell")
PUBLISHED_AT = "2027-01-16T18:00:00.000Z"
EDITED_AT = "2027-01-16T18:30:00.000Z"


def add_crawl_pubs(database: Session) -> None:
    """Insert `PUB_IDS` on a line, 400 m or a 5-minute walk apart."""
    for index, (pub_id, name) in enumerate(zip(PUB_IDS, PUB_NAMES, strict=True)):
        add_pub(database, id=pub_id, name=name, lat=calculate_lat_north_of_leeds(400 * index))


def get_stop_id(pub_id: str) -> str:
    return str(uuid5(NAMESPACE_URL, pub_id))


def create_stops(pub_ids: Sequence[str]) -> list[dict[str, object]]:
    return [
        {"id": get_stop_id(pub_id), "pubId": pub_id, "position": position}
        for position, pub_id in enumerate(pub_ids)
    ]


def create_plan(**fields: object) -> dict[str, object]:
    return {
        "id": str(uuid4()),
        "name": "Birthday crawl",
        "date": "2027-01-16",
        "updatedAt": PUBLISHED_AT,
        "stops": create_stops(PUB_IDS),
        **fields,
    }


@dataclass(frozen=True)
class PublishedCrawl:
    client: TestClient
    owner: Headers
    id: str
    code: str

    @property
    def path(self) -> str:
        return f"/crawls/{self.id}"

    def fetch_as(self, headers: Headers) -> Response:
        return self.client.get(self.path, headers=headers)

    def join_as(self, headers: Headers) -> Response:
        return self.client.post(f"/crawls/{self.code}/join", headers=headers)

    def fetch_preview(self) -> Response:
        return self.client.get(f"/crawls/{self.code}")

    def update_plan(self, **fields: object) -> Response:
        plan = create_plan(updatedAt=EDITED_AT) | fields
        return self.client.put(self.path, json=plan, headers=self.owner)

    def set_progress(self, pub_id: str | None, **fields: object) -> Response:
        body = {"ownerStopId": get_stop_id(pub_id) if pub_id else None, **fields}
        return self.client.put(f"{self.path}/progress", json=body, headers=self.owner)


def publish_crawl(client: TestClient, owner: Headers, **fields: object) -> PublishedCrawl:
    response = client.post("/crawls", json=create_plan(**fields), headers=owner)
    body = response.raise_for_status().json()
    return PublishedCrawl(client, owner, body["id"], body["shareCode"])
