import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from tests.support.accounts import Headers, sign_in
from tests.support.mailer import RecordingMailer
from tests.support.pubs import add_pub


@pytest.fixture
def users(client: TestClient, mailer: RecordingMailer) -> list[Headers]:
    return [sign_in(client, mailer, f"user{index}@example.com") for index in range(3)]


@pytest.fixture
def user(client: TestClient, mailer: RecordingMailer) -> Headers:
    return sign_in(client, mailer)


@pytest.fixture
def default_pub(database: Session) -> None:
    add_pub(database, id="node/1")
