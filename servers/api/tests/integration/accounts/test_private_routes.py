"""Covers every route that the OpenAPI file marks as private, so a new one cannot be missed."""

from datetime import UTC, datetime
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response
from jose import jwt
from sqlalchemy.orm import Session

from ginnel.accounts.tokens import TOKEN_LIFETIME
from ginnel.app import create_api
from ginnel.core.settings import Settings
from tests.support.accounts import Headers, get_token
from tests.support.clock import FakeClock
from tests.support.crawls import EDITED_AT, PUB_IDS, create_plan, get_stop_id
from tests.support.user_data import DRINK_ID, fill_account, find_user_id, list_rows_by_table

PRIVATE_ROUTES = [
    f"{method.upper()} {path}"
    for path, operations in create_api().openapi()["paths"].items()
    for method, operation in operations.items()
    if "security" in operation
]

# Each body addresses a record that `fill_account` creates.
BODY_BY_ROUTE: dict[str, object] = {
    "POST /pubs/{pub_id}/quiz-report": {"day": "Sun"},
    "PUT /pubs/{pub_id}/feature-report": {"feature": "dogFriendly", "isPresent": False},
    "POST /marks/sync": {
        "changes": [
            {"pubId": PUB_IDS[0], "favourite": False, "wantToVisit": False, "updatedAt": EDITED_AT}
        ]
    },
    "POST /drinks/sync": {"changes": [{"id": DRINK_ID, "content": None, "updatedAt": EDITED_AT}]},
    "PUT /crawls/{id}/progress": {"ownerStopId": get_stop_id(PUB_IDS[0])},
}


def call_route(client: TestClient, route: str, headers: Headers, crawl_id: str) -> Response:
    method, path = route.split()
    url = path.format(pub_id=PUB_IDS[0], id=crawl_id, code="ZZZZZZ")
    body = BODY_BY_ROUTE.get(route, create_plan(id=crawl_id, name="Renamed", updatedAt=EDITED_AT))
    return client.request(method, url, json=body, headers=headers)


def test_only_sign_in_accepts_a_write_without_a_token() -> None:
    public_write_paths = [
        path
        for path, operations in create_api().openapi()["paths"].items()
        for method, operation in operations.items()
        if method != "get" and "security" not in operation
    ]

    assert public_write_paths == ["/auth/code", "/auth/verify"]


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
def test_missing_token_is_401(client: TestClient, route: str) -> None:
    response = call_route(client, route, {}, str(uuid4()))

    assert (response.status_code, response.json()["errorCode"]) == (401, "unauthorized")


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
def test_expired_token_is_401(
    client: TestClient, owner: Headers, clock: FakeClock, route: str
) -> None:
    clock.advance(TOKEN_LIFETIME)

    assert call_route(client, route, owner, str(uuid4())).status_code == 401


@pytest.mark.usefixtures("crawl_pubs")
@pytest.mark.parametrize("route", PRIVATE_ROUTES)
def test_another_users_token_changes_none_of_the_owners_rows(
    client: TestClient, database: Session, owner: Headers, guest: Headers, route: str
) -> None:
    crawl = fill_account(client, owner)
    expected_rows = list_rows_by_table(database, find_user_id(database))

    response = call_route(client, route, guest, crawl.id)

    assert response.status_code in {200, 201, 204, 403, 404}
    assert list_rows_by_table(database, find_user_id(database)) == expected_rows


@pytest.mark.parametrize(
    ("claims", "secret_key", "algorithm"),
    [
        pytest.param({}, None, "HS256", id="no expiry"),
        pytest.param({"exp": datetime(2020, 1, 1, tzinfo=UTC)}, None, "HS256", id="past expiry"),
        pytest.param({"exp": datetime(2200, 1, 1, tzinfo=UTC)}, "x" * 32, "HS256", id="other key"),
        pytest.param(
            {"exp": datetime(2200, 1, 1, tzinfo=UTC)}, None, "HS512", id="other algorithm"
        ),
    ],
)
def test_invalid_token_for_a_current_login_is_401(
    client: TestClient,
    owner: Headers,
    settings: Settings,
    claims: dict[str, datetime],
    secret_key: str | None,
    algorithm: str,
) -> None:
    issued_claims = jwt.get_unverified_claims(get_token(owner))
    id_claims = {"jti": issued_claims["jti"], "sub": issued_claims["sub"]}
    signing_key = secret_key or settings.secret_key.get_secret_value()
    token = jwt.encode(id_claims | claims, signing_key, algorithm)

    assert client.get("/crawls", headers={"Authorization": f"Bearer {token}"}).status_code == 401


@pytest.mark.parametrize("authorization", ["Bearer", "Bearer a.b.c", "Bearer ..", "Basic dXNlcg=="])
def test_malformed_authorization_header_is_401(client: TestClient, authorization: str) -> None:
    assert client.get("/crawls", headers={"Authorization": authorization}).status_code == 401
