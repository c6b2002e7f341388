from collections.abc import Iterator

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient

from ginnel.core.middleware import MAX_BODY_SIZE_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("method", "path", "expected_status", "expected_code"),
    [
        ("GET", "/missing", 404, "not_found"),
        ("DELETE", "/search", 405, "method_not_allowed"),
        ("GET", "/pubs", 422, "validation_failed"),
        ("DELETE", "/account", 401, "unauthorized"),
    ],
)
def test_every_error_has_one_shape(
    client: TestClient, method: str, path: str, expected_status: int, expected_code: str
) -> None:
    response = client.request(method, path)

    assert (response.status_code, response.json()["errorCode"]) == (expected_status, expected_code)
    assert response.json().keys() == {"errorCode", "message"}


def test_an_unexpected_exception_reveals_nothing(app: FastAPI, client: TestClient) -> None:
    @app.get("/failure")
    async def raise_error() -> None:
        raise RuntimeError("a private detail")

    response = client.get("/failure")

    assert response.status_code == 500
    assert response.json() == {"errorCode": "internal_error", "message": "internal server error"}


def test_an_oversized_body_is_413(client: TestClient) -> None:
    body = b" " * (MAX_BODY_SIZE_BYTES + 1)

    response = client.post("/auth/code", content=body, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["errorCode"]) == (413, "body_too_large")


def test_an_oversized_body_without_a_length_is_413(client: TestClient) -> None:
    def generate_chunks() -> Iterator[bytes]:
        yield from [b" " * MAX_BODY_SIZE_BYTES, b" "]

    response = client.post("/auth/code", content=generate_chunks(), headers=JSON_HEADERS)

    assert response.status_code == 413


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b'{"email":', id="truncated"),
        pytest.param(b"\xff\xfe\xfd", id="not UTF-8"),
        pytest.param(b"[" * 100_000, id="deep nesting"),
        pytest.param(b'{"email": NaN}', id="NaN"),
        pytest.param(b'{"email": ' + b"9" * 10_000 + b"}", id="huge number"),
        pytest.param(rb'{"email": "a\u0000@example.com"}', id="NUL"),
        pytest.param(rb'{"email": "a\ud800@example.com"}', id="lone surrogate"),
    ],
)
def test_a_malformed_body_is_a_client_error(client: TestClient, body: bytes) -> None:
    assert client.post("/auth/code", content=body, headers=JSON_HEADERS).status_code in (400, 422)
