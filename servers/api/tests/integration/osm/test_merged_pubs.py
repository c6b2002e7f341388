"""What users keep when a later import merges `node/2` into `node/1`."""

from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from ginnel.core.settings import Settings
from tests.support.accounts import Headers
from tests.support.clock import FakeClock
from tests.support.osm import PUB_TAGS, create_node, create_pub_nodes, import_entities
from tests.support.pubs import LEEDS_QUERY
from tests.support.sync import Device


@pytest.fixture(autouse=True)
def separate_pubs(settings: Settings) -> None:
    import_entities(settings, create_pub_nodes(2))


@pytest.fixture
def phone(client: TestClient, owner: Headers, clock: FakeClock) -> Device:
    return Device(client, owner, clock)


def merge_pubs(settings: Settings) -> None:
    nodes = [create_node(1, 100, **PUB_TAGS), create_node(2, 120, **PUB_TAGS)]
    import_entities(settings, nodes, replace=True)


def report_dog_friendly(phone: Device, pub_id: str, is_present: bool) -> None:
    report = {"feature": "dogFriendly", "isPresent": is_present}
    path = f"/pubs/{pub_id}/feature-report"
    phone.client.put(path, json=report, headers=phone.headers).raise_for_status()


def report_quiz(phone: Device, pub_id: str) -> None:
    path = f"/pubs/{pub_id}/quiz-report"
    phone.client.post(path, json={"day": "Tue"}, headers=phone.headers).raise_for_status()


def test_feature_report_carries_over(phone: Device, settings: Settings) -> None:
    report_dog_friendly(phone, "node/2", is_present=True)

    merge_pubs(settings)

    assert phone.client.get("/pubs/node/1").json()["dogFriendly"]


def test_account_that_voted_under_both_ids_keeps_one_vote(
    phone: Device, settings: Settings
) -> None:
    report_dog_friendly(phone, "node/1", is_present=True)
    report_dog_friendly(phone, "node/2", is_present=False)

    merge_pubs(settings)

    assert phone.client.get("/pubs/node/1").json()["dogFriendly"]


@pytest.mark.parametrize(("interval_days", "expected_count"), [(6, 1), (7, 2)])
def test_account_keeps_one_quiz_report_a_week(
    phone: Device, settings: Settings, interval_days: int, expected_count: int
) -> None:
    report_quiz(phone, "node/1")
    phone.clock.advance(timedelta(days=interval_days))
    report_quiz(phone, "node/2")

    merge_pubs(settings)

    assert phone.client.get("/pubs/node/1").json()["quizReports"] == expected_count


@pytest.mark.parametrize("saved_ids", [["node/2"], ["node/1", "node/2"]])
def test_saves_of_an_account_count_once(
    phone: Device, settings: Settings, saved_ids: list[str]
) -> None:
    phone.sync_marks(*(phone.create_mark(pub_id, favourite=True) for pub_id in saved_ids))

    merge_pubs(settings)

    pubs = phone.client.get("/popular", params=LEEDS_QUERY).json()["pubs"]
    assert [(pub["id"], pub["totalSaves"]) for pub in pubs] == [("node/1", 1)]


def test_device_pulls_the_move_of_its_save(phone: Device, settings: Settings) -> None:
    phone.sync_marks(phone.create_mark("node/2", favourite=True))

    merge_pubs(settings)

    changes = phone.sync_marks()["changes"]
    assert [(change["pubId"], change["favourite"]) for change in changes] == [
        ("node/1", True),
        ("node/2", False),
    ]
