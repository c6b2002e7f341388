from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from redis import Redis
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from ginnel.accounts.models import EmailCode, Login
from ginnel.accounts.purge import purge_expired_credentials
from ginnel.accounts.tasks import create_celery_app
from ginnel.core.database import create_sync_engine
from ginnel.core.settings import Settings
from tests.support.accounts import EMAIL, Headers, request_code, sign_in
from tests.support.clock import FakeClock
from tests.support.crawls import PublishedCrawl
from tests.support.mailer import RecordingMailer
from tests.support.user_data import fill_account, find_user_id, list_rows_by_table, reflect_tables

pytestmark = pytest.mark.usefixtures("crawl_pubs")


def run_scheduled_tasks(settings: Settings) -> None:
    app = create_celery_app(settings, FakeClock())
    for entry in app.conf.beat_schedule.values():
        app.tasks[entry["task"]].apply(throw=True)


def test_fill_account_writes_to_every_table_that_refers_to_a_user(
    client: TestClient, owner: Headers, database: Session
) -> None:
    expected_tables = {"users"} | {
        table.name
        for table in reflect_tables(database).sorted_tables
        if "user_id" in table.columns
        or any(key.column.table.name == "users" for key in table.foreign_keys)
    }

    fill_account(client, owner)

    assert list_rows_by_table(database, find_user_id(database)).keys() == expected_tables


def test_purge_leaves_no_row_that_refers_to_the_user(
    client: TestClient, owner: Headers, database: Session, settings: Settings
) -> None:
    crawl = fill_account(client, owner)
    user_id = find_user_id(database)

    client.delete("/account", headers=owner)
    run_scheduled_tasks(settings)

    assert list_rows_by_table(database, user_id) == {}
    assert list_rows_by_table(database, crawl.id) == {}


def test_purge_keeps_other_users_rows(
    client: TestClient, owner: Headers, guest: Headers, database: Session, settings: Settings
) -> None:
    fill_account(client, owner).join_as(guest)
    expected_rows = list_rows_by_table(database, find_user_id(database))

    client.delete("/account", headers=guest)
    run_scheduled_tasks(settings)

    assert list_rows_by_table(database, find_user_id(database)) == expected_rows


def test_deletion_erases_the_address_before_the_purge(
    client: TestClient, mailer: RecordingMailer, owner: Headers, database: Session
) -> None:
    request_code(client, mailer)

    client.delete("/account", headers=owner)

    assert list_rows_by_table(database, EMAIL) == {}


def test_deletion_revokes_the_tokens_of_other_devices(
    client: TestClient, mailer: RecordingMailer, owner: Headers
) -> None:
    other_device = sign_in(client, mailer)

    client.delete("/account", headers=owner)

    assert client.get("/crawls", headers=other_device).status_code == 401


@pytest.mark.parametrize("is_purged", [False, True])
def test_token_of_a_deleted_account_gets_account_deleted(
    client: TestClient, owner: Headers, settings: Settings, is_purged: bool
) -> None:
    client.delete("/account", headers=owner)
    if is_purged:
        run_scheduled_tasks(settings)

    response = client.get("/crawls", headers=owner)

    assert (response.status_code, response.json()["errorCode"]) == (401, "account_deleted")


def test_deletion_can_be_repeated(client: TestClient, owner: Headers) -> None:
    client.delete("/account", headers=owner)

    assert client.delete("/account", headers=owner).status_code == 204


def test_deletion_with_a_revoked_token_is_unauthorized(client: TestClient, owner: Headers) -> None:
    client.post("/auth/sign-out", headers=owner)

    assert client.delete("/account", headers=owner).json()["errorCode"] == "unauthorized"


def test_signing_in_again_creates_an_empty_account(
    client: TestClient, mailer: RecordingMailer, owner: Headers, database: Session
) -> None:
    fill_account(client, owner)
    client.delete("/account", headers=owner)

    sign_in(client, mailer)

    assert list_rows_by_table(database, find_user_id(database)).keys() == {"users", "logins"}


def test_purge_keeps_a_new_account_at_the_same_address(
    client: TestClient, mailer: RecordingMailer, owner: Headers, settings: Settings
) -> None:
    client.delete("/account", headers=owner)
    new_account = sign_in(client, mailer)

    run_scheduled_tasks(settings)

    assert client.get("/crawls", headers=new_account).status_code == 200


def test_crawls_of_a_deleted_account_disappear_before_the_purge(
    client: TestClient, crawl: PublishedCrawl, member: Headers
) -> None:
    client.delete("/account", headers=crawl.owner)

    assert crawl.fetch_as(member).json()["errorCode"] == "crawl_not_found"
    assert crawl.fetch_preview().json()["errorCode"] == "code_not_found"


def test_deletion_enqueues_the_purge(
    client: TestClient, owner: Headers, settings: Settings
) -> None:
    client.delete("/account", headers=owner)

    with Redis.from_url(settings.redis_url) as redis:
        queued_messages = redis.lrange(f"{settings.redis_key_prefix}:celery", 0, -1)
    assert '"task": "purge_deleted_accounts"' in str(queued_messages)


def test_periodic_run_finishes_a_deletion_made_without_redis(
    client_without_redis: TestClient, owner: Headers, database: Session, settings: Settings
) -> None:
    user_id = find_user_id(database)

    client_without_redis.delete("/account", headers=owner).raise_for_status()
    run_scheduled_tasks(settings)

    assert list_rows_by_table(database, user_id) == {}


@pytest.mark.parametrize(
    ("age", "expected_counts"),
    [
        (timedelta(minutes=9), [1, 1]),
        (timedelta(minutes=10), [0, 1]),
        (timedelta(days=180), [0, 0]),
    ],
)
def test_codes_and_logins_are_purged_once_expired(
    client: TestClient,
    mailer: RecordingMailer,
    database: Session,
    settings: Settings,
    clock: FakeClock,
    age: timedelta,
    expected_counts: list[int],
) -> None:
    sign_in(client, mailer)
    request_code(client, mailer)

    purge_expired_credentials(create_sync_engine(settings.database_url), clock.now + age)

    queries = [select(func.count()).select_from(model) for model in (EmailCode, Login)]
    assert [database.scalar(query) for query in queries] == expected_counts
