from datetime import timedelta

import pytest

from ginnel.sync import validation
from tests.support.accounts import Headers
from tests.support.clock import FakeClock
from tests.support.sync import Device, JsonObject


@pytest.fixture(autouse=True)
def quota_of_two(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(validation, "RECORD_QUOTA", 2)


@pytest.fixture
def drinks_at_quota(phone: Device, clock: FakeClock) -> list[JsonObject]:
    drinks = [phone.create_drink(), phone.create_drink()]
    phone.sync_drinks(*drinks)
    clock.advance(timedelta(seconds=1))
    return drinks


def test_new_drink_over_the_quota_is_rejected(
    phone: Device, drinks_at_quota: list[JsonObject]
) -> None:
    [rejection] = phone.sync_drinks(phone.create_drink())["rejected"]

    assert rejection["errorCode"] == "sync_quota_reached"
    assert phone.pull_all_drinks() == drinks_at_quota


def test_stored_drink_can_be_edited_at_the_quota(
    phone: Device, drinks_at_quota: list[JsonObject]
) -> None:
    body = phone.sync_drinks(phone.edit_drink(drinks_at_quota[0], notes="Later"))

    assert (body["rejected"], body["changes"]) == ([], [])


def test_stored_drink_can_be_deleted_at_the_quota(
    phone: Device, drinks_at_quota: list[JsonObject]
) -> None:
    deletion = phone.delete_drink(drinks_at_quota[0])

    phone.sync_drinks(deletion)

    assert deletion in phone.pull_all_drinks()


@pytest.mark.usefixtures("drinks_at_quota")
def test_removing_the_server_copy_frees_the_quota(phone: Device) -> None:
    phone.client.delete("/drinks", headers=phone.headers)

    assert phone.sync_drinks(phone.create_drink())["rejected"] == []


@pytest.mark.usefixtures("drinks_at_quota")
def test_quota_counts_only_the_accounts_own_distinct_drinks(phone: Device, guest: Headers) -> None:
    other_phone = Device(phone.client, guest, phone.clock)
    drink = other_phone.create_drink()
    other_phone.sync_drinks(drink, drink)

    assert other_phone.sync_drinks(other_phone.create_drink())["rejected"] == []
