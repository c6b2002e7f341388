from concurrent.futures import ThreadPoolExecutor

import pytest

from ginnel.sync import service
from tests.support.sync import Device


def test_pull_returns_only_what_follows_the_cursor(phone: Device, tablet: Device) -> None:
    phone.sync_drinks(phone.create_drink())
    tablet.sync_drinks()
    new_drink = phone.create_drink()

    phone.sync_drinks(new_drink)

    assert tablet.sync_drinks()["changes"] == [new_drink]


def test_repeated_push_is_not_a_new_change(phone: Device, tablet: Device) -> None:
    drink = phone.create_drink()
    phone.sync_drinks(drink)
    tablet.sync_drinks()

    phone.sync_drinks(drink)

    assert tablet.sync_drinks()["changes"] == []


def test_pulls_are_paged_in_order(
    phone: Device, tablet: Device, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(service, "PULL_PAGE_SIZE", 2)
    drinks = [phone.create_drink() for _ in range(3)]
    phone.sync_drinks(*drinks)

    pages = [tablet.sync_drinks(), tablet.sync_drinks()]

    assert [(page["changes"], page["hasMore"]) for page in pages] == [
        (drinks[:2], True),
        (drinks[2:], False),
    ]


@pytest.mark.parametrize("cursor", ["", "-1", "abc", "9" * 19])
def test_malformed_cursor_is_refused(phone: Device, cursor: str) -> None:
    request = {"changes": [], "cursor": cursor}

    assert phone.client.post("/drinks/sync", json=request, headers=phone.headers).status_code == 422


def test_devices_that_sync_concurrently_miss_no_drink(phone: Device) -> None:
    # Small batches start after large ones and would commit first, were writes not serialised.
    batches = [[phone.create_drink() for _ in range(size)] for size in (150, 1, 100, 1, 50, 1)]
    devices = [Device(phone.client, phone.headers, phone.clock) for _ in batches]
    expected_ids = {drink["id"] for batch in batches for drink in batch}

    with ThreadPoolExecutor(len(devices)) as executor:
        bodies = list(
            executor.map(lambda device, batch: device.sync_drinks(*batch), devices, batches)
        )

    for device, batch, body in zip(devices, batches, bodies, strict=True):
        known_drinks = batch + body["changes"] + device.sync_drinks()["changes"]
        assert {drink["id"] for drink in known_drinks} == expected_ids
