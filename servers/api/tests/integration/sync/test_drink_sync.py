from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select
from sqlalchemy.orm import Session

from ginnel.drinks.models import Drink
from tests.support.accounts import Headers
from tests.support.clock import FakeClock
from tests.support.pubs import add_pub
from tests.support.sync import Device


def test_second_device_receives_every_field(
    phone: Device, tablet: Device, database: Session
) -> None:
    drink = phone.create_drink(
        type="craftAle",
        abv=6.125,
        rating=5,
        notes="Citrus",
        pubId=add_pub(database),
        crawlId=str(uuid4()),
    )

    phone.sync_drinks(drink)

    assert tablet.sync_drinks()["changes"] == [drink]


def test_pull_includes_each_referenced_pub_once(
    phone: Device, tablet: Device, database: Session
) -> None:
    pub_id = add_pub(database, name="The Adelphi")

    phone.sync_drinks(phone.create_drink(pubId=pub_id), phone.create_drink(pubId=pub_id))

    assert [pub["name"] for pub in tablet.sync_drinks()["pubs"]] == ["The Adelphi"]


def test_another_user_receives_nothing(phone: Device, guest: Headers) -> None:
    phone.sync_drinks(phone.create_drink())

    assert Device(phone.client, guest, phone.clock).pull_all_drinks() == []


def test_accepted_change_is_not_echoed(phone: Device) -> None:
    assert phone.sync_drinks(phone.create_drink())["changes"] == []


def test_notes_of_500_emoji_are_accepted(phone: Device) -> None:
    drink = phone.create_drink(notes="🍺" * 500)

    phone.sync_drinks(drink)

    assert phone.pull_all_drinks() == [drink]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("abv", 81),
        ("abv", "NaN"),
        ("volumeMl", 0),
        ("volumeMl", 2001),
        ("rating", 6),
        ("type", "yard"),
        pytest.param("notes", "🍺" * 501, id="501 emoji"),
        pytest.param("name", "a\x00b", id="NUL"),
        ("loggedAt", "yesterday"),
    ],
)
def test_rejection_names_the_invalid_field(phone: Device, field_name: str, value: object) -> None:
    [rejection] = phone.sync_drinks(phone.create_drink(**{field_name: value}))["rejected"]

    assert rejection["errorCode"] == "validation_failed"
    assert field_name in str(rejection["message"])


def test_rejected_items_do_not_block_the_batch(phone: Device) -> None:
    valid_drink = phone.create_drink()

    body = phone.sync_drinks(None, phone.create_drink(pubId="node/404"), valid_drink)

    assert [(item["index"], item["errorCode"]) for item in body["rejected"]] == [
        (0, "validation_failed"),
        (1, "pub_not_found"),
    ]
    assert phone.pull_all_drinks() == [valid_drink]


def test_change_without_content_is_not_read_as_a_deletion(phone: Device) -> None:
    change = {"id": str(uuid4()), "updatedAt": phone.get_timestamp()}

    assert len(phone.sync_drinks(change)["rejected"]) == 1


def test_batch_over_200_changes_is_refused(phone: Device) -> None:
    request = {"changes": [phone.create_drink() for _ in range(201)]}

    assert phone.client.post("/drinks/sync", json=request, headers=phone.headers).status_code == 422


def test_largest_valid_batch_fits_the_body_limit(phone: Device) -> None:
    drinks = [phone.create_drink(name="🍺" * 100, notes="🍺" * 500) for _ in range(200)]

    assert phone.sync_drinks(*drinks)["rejected"] == []


def test_oversized_body_is_413(phone: Device) -> None:
    request = {"changes": [phone.create_drink(notes="x" * 3_000_000)]}

    assert phone.client.post("/drinks/sync", json=request, headers=phone.headers).status_code == 413


def test_tombstone_keeps_no_content(phone: Device, clock: FakeClock, database: Session) -> None:
    drink = phone.create_drink(
        rating=4, notes="Flat", pubId=add_pub(database), crawlId=str(uuid4())
    )
    phone.sync_drinks(drink)
    clock.advance(timedelta(seconds=1))

    phone.sync_drinks(phone.delete_drink(drink))

    row = database.execute(select(Drink.__table__)).mappings().one()
    filled_columns = {name for name, value in row.items() if value is not None}
    assert filled_columns == {"user_id", "id", "updated_at", "version"}


def test_removing_the_server_copy_leaves_no_rows_or_tombstones(
    phone: Device, database: Session
) -> None:
    phone.sync_drinks(phone.create_drink(), phone.delete_drink(phone.create_drink()))

    phone.client.delete("/drinks", headers=phone.headers)

    assert database.scalars(select(Drink.id)).all() == []


def test_upload_after_removal_reaches_a_device_with_an_old_cursor(
    phone: Device, tablet: Device
) -> None:
    drink = phone.create_drink()
    phone.sync_drinks(drink)
    tablet.sync_drinks()
    phone.client.delete("/drinks", headers=phone.headers)

    phone.sync_drinks(drink)

    assert tablet.sync_drinks()["changes"] == [drink]
