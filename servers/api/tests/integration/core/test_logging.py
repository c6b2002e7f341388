import json

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from sqlalchemy import Integer, cast, literal, select

from ginnel.core.dependencies import SessionDep
from tests.support.accounts import EMAIL, get_token, sign_in
from tests.support.mailer import RecordingMailer
from tests.support.pubs import LEEDS_QUERY

type Capture = pytest.CaptureFixture[str]


def read_log_entries(capsys: Capture) -> list[dict[str, object]]:
    return [json.loads(line) for line in capsys.readouterr().out.splitlines()]


@pytest.fixture
def failing_route(app: FastAPI) -> None:
    @app.get("/failure")
    async def cast_to_integer(value: str, session: SessionDep) -> None:
        """PostgreSQL's error message quotes `value`."""
        await session.execute(select(cast(literal(value), Integer)))


def test_a_request_entry_has_no_query_string_or_client_address(
    client: TestClient, capsys: Capture
) -> None:
    response = client.get("/pubs", params=LEEDS_QUERY)

    [entry] = read_log_entries(capsys)

    assert entry == {
        "event": "request",
        "level": "info",
        "method": "GET",
        "route": "/pubs",
        "status": 200,
        "request_id": response.headers["X-Request-ID"],
        "duration_ms": entry["duration_ms"],
        "timestamp": entry["timestamp"],
    }


@pytest.mark.parametrize(
    ("path", "expected_route"),
    [("/pubs/node/1", "/pubs/{pub_id}"), ("/join/H4WQ9D", "/join/{code}"), ("/H4WQ9D", None)],
)
def test_the_route_is_logged_as_its_template(
    client: TestClient, capsys: Capture, path: str, expected_route: str | None
) -> None:
    client.get(path)

    assert read_log_entries(capsys)[-1]["route"] == expected_route


def test_signing_in_logs_no_address_or_token(
    client: TestClient, mailer: RecordingMailer, capsys: Capture
) -> None:
    headers = sign_in(client, mailer)
    client.post("/auth/sign-out", headers=headers)

    output = capsys.readouterr().out

    assert "/auth/sign-out" in output
    assert EMAIL not in output
    assert get_token(headers) not in output


@pytest.mark.usefixtures("failing_route")
def test_an_exception_is_logged_by_type_without_its_message(
    client: TestClient, capsys: Capture
) -> None:
    client.get("/failure", params={"value": EMAIL})

    output = capsys.readouterr().out

    assert "psycopg.errors.InvalidTextRepresentation" in output
    assert EMAIL not in output


@pytest.mark.usefixtures("failing_route")
def test_an_exception_is_logged_under_the_request_id(client: TestClient, capsys: Capture) -> None:
    request_id = client.get("/failure", params={"value": "text"}).headers["X-Request-ID"]

    assert [(entry["event"], entry["request_id"]) for entry in read_log_entries(capsys)] == [
        ("unhandled_exception", request_id),
        ("request", request_id),
    ]
