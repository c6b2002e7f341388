import pytest
from fastapi.testclient import TestClient
from httpx2 import Response

from tests.support.accounts import EMAIL, Headers, create_wrong_code, request_code, verify_code
from tests.support.mailer import RecordingMailer


def request_deletion_code(client: TestClient, mailer: RecordingMailer) -> str:
    client.post("/delete-account", data={"email": EMAIL}).raise_for_status()
    return mailer.get_latest_code()


def confirm_deletion(client: TestClient, code: str) -> Response:
    return client.post("/delete-account/confirm", data={"email": EMAIL, "code": code})


def is_signed_in(client: TestClient, headers: Headers) -> bool:
    return client.get("/crawls", headers=headers).is_success


def test_mailed_code_deletes_the_account(
    client: TestClient, mailer: RecordingMailer, owner: Headers
) -> None:
    response = confirm_deletion(client, request_deletion_code(client, mailer))

    assert "<h1>Account deleted</h1>" in response.text
    assert not is_signed_in(client, owner)


def test_wrong_code_keeps_the_account(
    client: TestClient, mailer: RecordingMailer, owner: Headers
) -> None:
    response = confirm_deletion(client, create_wrong_code(request_deletion_code(client, mailer)))

    assert "That code isn't right" in response.text
    assert is_signed_in(client, owner)


def test_sign_in_code_cannot_delete_the_account(
    client: TestClient, mailer: RecordingMailer, owner: Headers
) -> None:
    confirm_deletion(client, request_code(client, mailer))

    assert is_signed_in(client, owner)


def test_deletion_code_cannot_sign_in(client: TestClient, mailer: RecordingMailer) -> None:
    assert verify_code(client, request_deletion_code(client, mailer)).status_code == 400


def test_form_does_not_reveal_whether_an_account_exists(client: TestClient, owner: Headers) -> None:
    page_with_account = client.post("/delete-account", data={"email": EMAIL}).text
    client.delete("/account", headers=owner)

    assert client.post("/delete-account", data={"email": EMAIL}).text == page_with_account


def test_verified_address_without_an_account_is_told_so(
    client: TestClient, mailer: RecordingMailer
) -> None:
    response = confirm_deletion(client, request_deletion_code(client, mailer))

    assert "<h1>No account to delete</h1>" in response.text


@pytest.mark.parametrize("path", ["/delete-account", "/delete-account/confirm"])
def test_invalid_address_is_kept_as_text(client: TestClient, path: str) -> None:
    response = client.post(path, data={"email": '"><script>'})

    assert response.status_code == 400
    assert 'value="&#34;&gt;&lt;script&gt;"' in response.text


def test_failed_delivery_is_shown_on_the_form(client: TestClient, mailer: RecordingMailer) -> None:
    mailer.is_available = False

    response = client.post("/delete-account", data={"email": EMAIL})

    assert response.status_code == 503
    assert "We couldn't send the email" in response.text
