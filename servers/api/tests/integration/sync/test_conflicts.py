from datetime import timedelta

import pytest

from tests.support.clock import FakeClock
from tests.support.sync import Device, JsonObject

CLOCK_ERRORS = [timedelta(0), timedelta(hours=1), timedelta(days=-3)]


def push_with_latency(device: Device, change: JsonObject, latency: timedelta) -> None:
    request = {"changes": [change], "sentAt": device.get_timestamp()}
    device.clock.advance(latency)
    device.client.post("/drinks/sync", json=request, headers=device.headers).raise_for_status()


def list_contents(device: Device) -> list[object]:
    return [change["content"] for change in device.pull_all_drinks()]


def test_later_edit_wins(phone: Device, tablet: Device, clock: FakeClock) -> None:
    drink = phone.create_drink()
    phone.sync_drinks(drink)
    clock.advance(timedelta(milliseconds=1))
    later_edit = tablet.edit_drink(drink, notes="Later")

    tablet.sync_drinks(later_edit)

    assert phone.sync_drinks()["changes"] == [later_edit]


def test_losing_device_receives_a_winner_that_is_behind_its_cursor(
    phone: Device, tablet: Device, clock: FakeClock
) -> None:
    earlier_edit = phone.create_drink(notes="Earlier")
    clock.advance(timedelta(minutes=1))
    later_edit = tablet.edit_drink(earlier_edit, notes="Later")
    tablet.sync_drinks(later_edit)
    phone.sync_drinks()

    assert phone.sync_drinks(earlier_edit)["changes"] == [later_edit]


def test_tie_keeps_the_stored_edit(phone: Device, tablet: Device) -> None:
    drink = phone.create_drink(notes="First")
    phone.sync_drinks(drink)

    assert tablet.sync_drinks(tablet.edit_drink(drink, notes="Second"))["changes"] == [drink]


def test_latest_of_two_changes_in_one_batch_wins(phone: Device, clock: FakeClock) -> None:
    earlier_edit = phone.create_drink()
    clock.advance(timedelta(seconds=1))
    later_edit = phone.edit_drink(earlier_edit, notes="Later")

    phone.sync_drinks(later_edit, earlier_edit)

    assert phone.pull_all_drinks() == [later_edit]


def test_fast_phone_loses_to_an_edit_made_five_minutes_later(
    phone: Device, tablet: Device, clock: FakeClock
) -> None:
    phone.clock_error = timedelta(hours=1)
    earlier_edit = phone.create_drink(notes="Earlier")
    clock.advance(timedelta(minutes=5))
    later_edit = tablet.edit_drink(earlier_edit, notes="Later")
    tablet.sync_drinks(later_edit)
    clock.advance(timedelta(minutes=25))

    phone.sync_drinks(earlier_edit)

    assert tablet.pull_all_drinks() == [later_edit]


def test_slow_phone_wins_with_a_later_edit(phone: Device, tablet: Device, clock: FakeClock) -> None:
    phone.clock_error = timedelta(hours=-1)
    drink = tablet.create_drink()
    tablet.sync_drinks(drink)
    clock.advance(timedelta(minutes=5))
    later_edit = phone.edit_drink(drink, notes="Later")

    phone.sync_drinks(later_edit)

    assert list_contents(tablet) == [later_edit["content"]]


@pytest.mark.parametrize("clock_error", CLOCK_ERRORS)
def test_pulled_timestamps_are_in_the_clock_of_the_device(
    phone: Device, tablet: Device, clock_error: timedelta
) -> None:
    phone.clock_error = clock_error
    tablet.sync_drinks(tablet.create_drink())

    [change] = phone.sync_drinks()["changes"]

    assert change["updatedAt"] == phone.get_timestamp()


@pytest.mark.parametrize("clock_error", CLOCK_ERRORS)
def test_slow_retry_after_a_lost_response_does_not_undo_a_later_deletion(
    phone: Device, tablet: Device, clock: FakeClock, clock_error: timedelta
) -> None:
    phone.clock_error = clock_error
    drink = phone.create_drink()
    push_with_latency(phone, drink, timedelta(milliseconds=50))
    tablet.sync_drinks(tablet.delete_drink(drink))

    push_with_latency(phone, drink, timedelta(seconds=9))

    assert list_contents(tablet) == [None]


@pytest.mark.parametrize("clock_error", CLOCK_ERRORS)
def test_undo_made_during_a_slow_upload_restores_the_drink(
    phone: Device, clock: FakeClock, clock_error: timedelta
) -> None:
    phone.clock_error = clock_error
    deletion = phone.delete_drink(phone.create_drink())
    clock.advance(timedelta(milliseconds=1))
    undo = phone.edit_drink(deletion)
    push_with_latency(phone, deletion, timedelta(seconds=9))

    phone.sync_drinks(undo)

    assert phone.pull_all_drinks() == [undo]


def test_copy_uploaded_100_days_late_stays_deleted(
    phone: Device, tablet: Device, clock: FakeClock
) -> None:
    drink = phone.create_drink()
    clock.advance(timedelta(minutes=1))
    deletion = tablet.delete_drink(drink)
    tablet.sync_drinks(deletion)
    clock.advance(timedelta(days=100))

    assert phone.sync_drinks(drink)["changes"] == [deletion]


def test_edit_wins_after_the_phones_clock_is_set_right(phone: Device, clock: FakeClock) -> None:
    phone.clock_error = timedelta(hours=1)
    drink = phone.create_drink()
    phone.sync_drinks(drink)
    phone.clock_error = timedelta(0)
    clock.advance(timedelta(minutes=1))
    edit = phone.edit_drink(drink, notes="Later")

    phone.sync_drinks(edit)

    assert phone.pull_all_drinks() == [edit]


def test_edit_dated_in_the_future_does_not_block_later_edits(
    phone: Device, tablet: Device, clock: FakeClock
) -> None:
    drink = phone.create_drink() | {"updatedAt": "2099-01-01T00:00:00.000Z"}
    phone.sync_drinks(drink)
    clock.advance(timedelta(seconds=1))
    edit = tablet.edit_drink(drink, notes="Later")

    tablet.sync_drinks(edit)

    assert tablet.pull_all_drinks() == [edit]


def test_clock_that_is_centuries_wrong_does_not_break_other_devices(
    phone: Device, tablet: Device
) -> None:
    drink = phone.create_drink()
    phone.clock_error = timedelta(days=900 * 365)

    phone.sync_drinks(drink)

    assert list_contents(tablet) == [drink["content"]]
