import limits
import pytest
from fastapi.testclient import TestClient

from ginnel.accounts import code_service
from tests.support.accounts import EMAIL, create_wrong_code, request_code, sign_in, verify_code
from tests.support.crawls import PublishedCrawl
from tests.support.mailer import RecordingMailer


def test_sixth_code_for_an_address_is_refused(client: TestClient, mailer: RecordingMailer) -> None:
    for _ in range(5):
        request_code(client, mailer)

    response = client.post("/auth/code", json={"email": EMAIL.upper()})

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


def test_sends_to_different_addresses_are_limited_per_client(
    client: TestClient, mailer: RecordingMailer, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(code_service, "SEND_LIMIT_PER_CLIENT", limits.parse("1 per hour"))
    request_code(client, mailer)

    assert client.post("/auth/code", json={"email": "other@example.com"}).status_code == 429


def test_attempts_at_different_addresses_are_limited_per_client(
    client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(code_service, "VERIFY_LIMIT_PER_CLIENT", limits.parse("1 per hour"))
    verify_code(client, "000000")

    assert verify_code(client, "000000", "other@example.com").status_code == 429


def test_thirty_guests_on_one_network_join_despite_mistakes(
    client: TestClient, mailer: RecordingMailer, crawl: PublishedCrawl
) -> None:
    for index in range(30):
        email = f"guest{index}@example.com"
        client.get("/crawls/ZZZZZZ")
        verify_code(client, create_wrong_code(request_code(client, mailer, email)), email)
        crawl.join_as(sign_in(client, mailer, email))

    assert crawl.fetch_preview().json()["memberCount"] == 31


def test_no_code_is_sent_without_redis(
    client_without_redis: TestClient, mailer: RecordingMailer
) -> None:
    response = client_without_redis.post("/auth/code", json={"email": EMAIL})

    assert (response.status_code, mailer.messages) == (503, [])


def test_no_code_is_checked_without_redis(
    client: TestClient, client_without_redis: TestClient, mailer: RecordingMailer
) -> None:
    code = request_code(client, mailer)

    assert verify_code(client_without_redis, code).status_code == 503
