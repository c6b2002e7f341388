from datetime import timedelta

import pytest
from sqlalchemy import select
from sqlalchemy.orm import Session

from ginnel.marks.models import PubMark
from tests.support.accounts import Headers
from tests.support.clock import START_TIME, FakeClock
from tests.support.pubs import add_alias, add_pub
from tests.support.sync import Device


@pytest.fixture
def pub_id(database: Session) -> str:
    return add_pub(database)


def test_second_device_receives_the_mark_with_its_pub(
    phone: Device, tablet: Device, pub_id: str
) -> None:
    mark = phone.create_mark(pub_id, favourite=True)
    phone.sync_marks(mark)

    body = tablet.sync_marks()

    assert body["changes"] == [mark]
    assert [pub["id"] for pub in body["pubs"]] == [pub_id]


def test_another_user_receives_nothing(phone: Device, guest: Headers, pub_id: str) -> None:
    phone.sync_marks(phone.create_mark(pub_id, favourite=True))

    assert Device(phone.client, guest, phone.clock).sync_marks()["changes"] == []


def test_visited_is_not_stored(phone: Device, tablet: Device, pub_id: str) -> None:
    phone.sync_marks(phone.create_mark(pub_id, favourite=True, visited=True))

    [mark] = tablet.sync_marks()["changes"]

    assert "visited" not in mark


def test_late_save_loses_to_a_newer_removal(
    phone: Device, tablet: Device, clock: FakeClock, pub_id: str
) -> None:
    save = phone.create_mark(pub_id, favourite=True)
    clock.advance(timedelta(minutes=1))
    removal = tablet.create_mark(pub_id)
    tablet.sync_marks(removal)
    phone.sync_marks()

    assert phone.sync_marks(save)["changes"] == [removal]


def test_mark_on_an_unknown_pub_is_rejected(phone: Device) -> None:
    [rejection] = phone.sync_marks(phone.create_mark("node/404", favourite=True))["rejected"]

    assert rejection["errorCode"] == "pub_not_found"


def test_merged_pub_is_pulled_under_the_id_of_the_mark(
    phone: Device, tablet: Device, database: Session, pub_id: str
) -> None:
    add_alias(database, "way/7", pub_id)

    phone.sync_marks(phone.create_mark("way/7", favourite=True))

    assert [pub["id"] for pub in tablet.sync_marks()["pubs"]] == ["way/7"]


def test_moving_a_pub_between_lists_keeps_its_save_time(
    phone: Device, clock: FakeClock, database: Session, pub_id: str
) -> None:
    phone.sync_marks(phone.create_mark(pub_id, wantToVisit=True))
    clock.advance(timedelta(days=8))

    phone.sync_marks(phone.create_mark(pub_id, favourite=True))

    assert database.scalars(select(PubMark.saved_at)).all() == [START_TIME]


def test_removal_clears_the_save_time(
    phone: Device, clock: FakeClock, database: Session, pub_id: str
) -> None:
    phone.sync_marks(phone.create_mark(pub_id, favourite=True))
    clock.advance(timedelta(seconds=1))

    phone.sync_marks(phone.create_mark(pub_id))

    assert database.scalars(select(PubMark.saved_at)).all() == [None]


def test_removing_the_server_copy_leaves_no_rows_or_tombstones(
    phone: Device, database: Session, pub_id: str
) -> None:
    phone.sync_marks(phone.create_mark(pub_id, favourite=True))

    phone.client.delete("/marks", headers=phone.headers)

    assert database.scalars(select(PubMark.pub_id)).all() == []
