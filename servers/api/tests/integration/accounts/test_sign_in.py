from collections import Counter
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from passlib.hash import pbkdf2_sha256
from sqlalchemy import select
from sqlalchemy.orm import Session

from ginnel.accounts.models import EmailCode
from tests.support.accounts import EMAIL, create_wrong_code, request_code, sign_in, verify_code
from tests.support.clock import FakeClock
from tests.support.concurrency import run_concurrently
from tests.support.mailer import RecordingMailer, get_body_text


def test_mailed_code_gives_a_working_token(client: TestClient, mailer: RecordingMailer) -> None:
    token = verify_code(client, request_code(client, mailer)).json()["token"]

    assert client.get("/crawls", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_html_part_holds_the_same_code_as_the_text(
    client: TestClient, mailer: RecordingMailer
) -> None:
    code = request_code(client, mailer)

    assert f">{code}<" in get_body_text(mailer.messages[0], "html")


def test_stored_hash_cannot_be_checked_without_the_secret(
    client: TestClient, mailer: RecordingMailer, database: Session
) -> None:
    code = request_code(client, mailer)

    assert not pbkdf2_sha256.verify(code, database.scalars(select(EmailCode.code_hash)).one())


@pytest.mark.parametrize("typed_email", [" user@example.com ", "User@EXAMPLE.com"])
def test_address_is_trimmed_and_case_folded(
    client: TestClient, mailer: RecordingMailer, typed_email: str
) -> None:
    expected_user_id = verify_code(client, request_code(client, mailer)).json()["userId"]

    response = verify_code(client, request_code(client, mailer, typed_email), typed_email)

    assert response.json()["userId"] == expected_user_id


@pytest.mark.parametrize(
    "email",
    [
        "",
        "user",
        "user@",
        "a@example.com, b@example.com",
        "a@example.com\r\nBcc: b@example.com",
        "=?utf-8?q?other?=@example.com",
        "=?utf-8?q?=0A?=@example.com",
    ],
)
def test_invalid_address_gets_no_mail(
    client: TestClient, mailer: RecordingMailer, email: str
) -> None:
    response = client.post("/auth/code", json={"email": email})

    assert (response.status_code, mailer.messages) == (422, [])


@pytest.mark.parametrize("separator", [" ", "-"])
def test_code_may_contain_a_separator(
    client: TestClient, mailer: RecordingMailer, separator: str
) -> None:
    code = request_code(client, mailer)

    assert verify_code(client, f" {code[:3]}{separator}{code[3:]}\n").status_code == 200


@pytest.mark.parametrize("code", ["", "12345", "1234567", "abcdef"])
def test_malformed_code_is_refused_with_the_cause(client: TestClient, code: str) -> None:
    assert verify_code(client, code).json()["message"] == "code: code must have 6 digits"


def test_wrong_code_is_400(client: TestClient, mailer: RecordingMailer) -> None:
    response = verify_code(client, create_wrong_code(request_code(client, mailer)))

    assert (response.status_code, response.json()["errorCode"]) == (400, "invalid_code")


def test_code_works_only_for_its_address(client: TestClient, mailer: RecordingMailer) -> None:
    code = request_code(client, mailer)

    assert verify_code(client, code, "other@example.com").status_code == 400


@pytest.mark.parametrize(("age_s", "expected_error"), [(599, None), (600, "code_expired")])
def test_code_lasts_ten_minutes(
    client: TestClient,
    mailer: RecordingMailer,
    clock: FakeClock,
    age_s: int,
    expected_error: str | None,
) -> None:
    code = request_code(client, mailer)
    clock.advance(timedelta(seconds=age_s))

    assert verify_code(client, code).json().get("errorCode") == expected_error


@pytest.mark.parametrize(("failure_count", "expected_error"), [(4, None), (5, "code_expired")])
def test_code_allows_five_attempts(
    client: TestClient, mailer: RecordingMailer, failure_count: int, expected_error: str | None
) -> None:
    code = request_code(client, mailer)
    for _ in range(failure_count):
        verify_code(client, create_wrong_code(code))

    assert verify_code(client, code).json().get("errorCode") == expected_error


def test_concurrent_requests_share_the_five_attempts(
    client: TestClient, mailer: RecordingMailer
) -> None:
    wrong_code = create_wrong_code(request_code(client, mailer))

    error_codes = run_concurrently(lambda: verify_code(client, wrong_code).json()["errorCode"], 20)

    assert Counter(error_codes) == {"invalid_code": 5, "code_expired": 15}


def test_code_works_once_under_concurrent_requests(
    client: TestClient, mailer: RecordingMailer
) -> None:
    code = request_code(client, mailer)

    status_codes = run_concurrently(lambda: verify_code(client, code).status_code, 5)

    assert Counter(status_codes) == {200: 1, 400: 4}


def test_new_code_restores_the_attempts(client: TestClient, mailer: RecordingMailer) -> None:
    wrong_code = create_wrong_code(request_code(client, mailer))
    for _ in range(5):
        verify_code(client, wrong_code)

    assert verify_code(client, request_code(client, mailer)).status_code == 200


def test_failed_delivery_is_reported(client: TestClient, mailer: RecordingMailer) -> None:
    mailer.is_available = False

    response = client.post("/auth/code", json={"email": EMAIL})

    assert (response.status_code, response.json()["errorCode"]) == (503, "mail_unavailable")


def test_failed_delivery_keeps_the_previous_code(
    client: TestClient, mailer: RecordingMailer
) -> None:
    code = request_code(client, mailer)
    mailer.is_available = False

    client.post("/auth/code", json={"email": EMAIL})

    assert verify_code(client, code).status_code == 200


def test_sign_out_revokes_only_its_own_token(client: TestClient, mailer: RecordingMailer) -> None:
    devices = [sign_in(client, mailer), sign_in(client, mailer)]

    client.post("/auth/sign-out", headers=devices[0])

    assert [client.get("/crawls", headers=device).status_code for device in devices] == [401, 200]
