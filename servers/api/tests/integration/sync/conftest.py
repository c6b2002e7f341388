import pytest
from fastapi.testclient import TestClient

from tests.support.accounts import sign_in
from tests.support.clock import FakeClock
from tests.support.mailer import RecordingMailer
from tests.support.sync import Device


@pytest.fixture
def phone(client: TestClient, mailer: RecordingMailer, clock: FakeClock) -> Device:
    return Device(client, sign_in(client, mailer), clock)


@pytest.fixture
def tablet(client: TestClient, mailer: RecordingMailer, clock: FakeClock) -> Device:
    """A second device on the account of `phone`."""
    return Device(client, sign_in(client, mailer), clock)
