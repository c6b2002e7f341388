from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response
from sqlalchemy.orm import Session

from tests.support.accounts import Headers
from tests.support.clock import FakeClock
from tests.support.community import delete_and_purge_account
from tests.support.concurrency import run_concurrently
from tests.support.pubs import LEEDS_QUERY, add_alias, add_pub, list_pub_ids

pytestmark = pytest.mark.usefixtures("default_pub")


def report_quiz(
    client: TestClient, headers: Headers, day: str = "Tue", pub_id: str = "node/1"
) -> Response:
    return client.post(f"/pubs/{pub_id}/quiz-report", json={"day": day}, headers=headers)


def get_report_count(client: TestClient) -> object:
    return client.get("/pubs/node/1").json()["quizReports"]


def get_quiz_pubs(client: TestClient) -> Response:
    return client.get("/pubs", params={**LEEDS_QUERY, "filters": "quiz"})


def test_a_report_returns_the_updated_pub(client: TestClient, user: Headers) -> None:
    pub = report_quiz(client, user, "Thu").json()

    assert (pub["quizReports"], pub["quizDay"]) == (1, "Thu")


@pytest.mark.parametrize(
    ("days", "expected_ids"), [([], []), (["Tue"], []), (["Tue", "Wed"], ["node/1"])]
)
def test_the_quiz_filter_needs_two_reports(
    client: TestClient, users: list[Headers], days: list[str], expected_ids: list[str]
) -> None:
    for user, day in zip(users, days, strict=False):
        report_quiz(client, user, day)

    assert list_pub_ids(get_quiz_pubs(client)) == expected_ids


def test_a_pub_with_too_few_reports_counts_as_unknown(client: TestClient, user: Headers) -> None:
    report_quiz(client, user)

    assert get_quiz_pubs(client).json()["unknownCount"] == 1


@pytest.mark.parametrize(
    ("age", "expected_count"), [(timedelta(days=60, seconds=-1), 1), (timedelta(days=60), 0)]
)
def test_a_report_counts_for_60_days(
    client: TestClient, user: Headers, clock: FakeClock, age: timedelta, expected_count: int
) -> None:
    report_quiz(client, user)

    clock.advance(age)

    assert get_report_count(client) == expected_count


@pytest.mark.parametrize(
    ("days", "expected_day"),
    [(["Tue", "Tue", "Sun"], "Tue"), (["Tue", "Sun"], "Sun"), (["Sun", "Tue"], "Tue")],
)
def test_the_quiz_day_is_the_most_reported_and_the_latest_on_a_tie(
    client: TestClient, users: list[Headers], clock: FakeClock, days: list[str], expected_day: str
) -> None:
    for user, day in zip(users, days, strict=False):
        clock.advance(timedelta(minutes=1))
        report_quiz(client, user, day)

    assert client.get("/pubs/node/1").json()["quizDay"] == expected_day


def test_a_second_report_within_7_days_is_refused(
    client: TestClient, user: Headers, clock: FakeClock
) -> None:
    report_quiz(client, user)
    clock.advance(timedelta(days=7, seconds=-1))

    response = report_quiz(client, user, "Wed")

    assert (response.status_code, response.json()["errorCode"]) == (409, "quiz_already_reported")


def test_a_second_report_is_accepted_after_7_days(
    client: TestClient, user: Headers, clock: FakeClock
) -> None:
    report_quiz(client, user)
    clock.advance(timedelta(days=7))

    assert report_quiz(client, user).json()["quizReports"] == 2


def test_the_weekly_limit_is_per_pub(client: TestClient, database: Session, user: Headers) -> None:
    report_quiz(client, user)

    assert report_quiz(client, user, pub_id=add_pub(database, id="node/2")).status_code == 200


def test_an_alias_does_not_bypass_the_weekly_limit(
    client: TestClient, database: Session, user: Headers
) -> None:
    add_alias(database, "way/1", "node/1")
    report_quiz(client, user)

    assert report_quiz(client, user, pub_id="way/1").status_code == 409


def test_concurrent_duplicates_count_once(client: TestClient, user: Headers) -> None:
    status_codes = run_concurrently(lambda: report_quiz(client, user).status_code, 6)

    assert sorted(status_codes) == [200, 409, 409, 409, 409, 409]
    assert get_report_count(client) == 1


def test_deleting_an_account_removes_its_reports(
    client: TestClient, database: Session, user: Headers
) -> None:
    report_quiz(client, user).raise_for_status()

    delete_and_purge_account(client, database, user)

    assert get_report_count(client) == 0


def test_an_unknown_pub_is_not_found(client: TestClient, user: Headers) -> None:
    assert report_quiz(client, user, pub_id="node/404").status_code == 404


def test_an_invalid_day_is_named(client: TestClient, user: Headers) -> None:
    assert report_quiz(client, user, "Someday").json()["message"].startswith("day:")
