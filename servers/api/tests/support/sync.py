from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import TypedDict
from uuid import uuid4

from fastapi.testclient import TestClient

from tests.support.accounts import Headers
from tests.support.clock import FakeClock

type JsonObject = dict[str, object]


class SyncBody(TypedDict):
    changes: list[JsonObject]
    pubs: list[JsonObject]
    rejected: list[JsonObject]
    cursor: str
    hasMore: bool


def format_timestamp(timestamp: datetime) -> str:
    return timestamp.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def create_drink_content(**content: object) -> JsonObject:
    default_content = {
        "type": "pint",
        "name": "Pale ale",
        "volumeMl": 568,
        "abv": 4.5,
        "rating": None,
        "notes": None,
        "pubId": None,
        "crawlId": None,
        "loggedAt": "2027-01-16T18:30:00.000Z",
    }
    return default_content | content


@dataclass
class Device:
    """A signed-in client with its own clock and cursors."""

    client: TestClient
    headers: Headers
    clock: FakeClock
    clock_error: timedelta = timedelta(0)
    cursors: dict[str, str] = field(default_factory=dict)

    def get_timestamp(self) -> str:
        return format_timestamp(self.clock.now + self.clock_error)

    def create_drink(self, **content: object) -> JsonObject:
        return self.edit_drink({"id": str(uuid4())}, **content)

    def edit_drink(self, drink: JsonObject, **content: object) -> JsonObject:
        return {
            **drink,
            "updatedAt": self.get_timestamp(),
            "content": create_drink_content(**content),
        }

    def delete_drink(self, drink: JsonObject) -> JsonObject:
        return {**drink, "updatedAt": self.get_timestamp(), "content": None}

    def create_mark(self, pub_id: str, **flags: bool) -> JsonObject:
        default_flags = {"favourite": False, "wantToVisit": False}
        return {"pubId": pub_id, "updatedAt": self.get_timestamp(), **default_flags, **flags}

    def sync_drinks(self, *changes: object) -> SyncBody:
        return self._sync_collection("/drinks/sync", changes)

    def sync_marks(self, *changes: object) -> SyncBody:
        return self._sync_collection("/marks/sync", changes)

    def pull_all_drinks(self) -> list[JsonObject]:
        self.cursors.clear()
        return self.sync_drinks()["changes"]

    def _sync_collection(self, path: str, changes: tuple[object, ...]) -> SyncBody:
        request = {
            "changes": changes,
            "cursor": self.cursors.get(path),
            "sentAt": self.get_timestamp(),
        }
        response = self.client.post(path, json=request, headers=self.headers)
        body: SyncBody = response.raise_for_status().json()
        self.cursors[path] = body["cursor"]
        return body
