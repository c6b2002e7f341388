from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from fastapi.testclient import TestClient
from sqlalchemy import MetaData, Text, cast, select
from sqlalchemy.orm import Session

from ginnel.accounts.models import User
from tests.support.accounts import EMAIL, Headers
from tests.support.clock import FakeClock
from tests.support.crawls import PUB_IDS, PUBLISHED_AT, PublishedCrawl, publish_crawl
from tests.support.sync import Device

DRINK_ID = "6f1d3c1e-5b0a-4f6e-9c57-0d9a2f4b7e11"


def fill_account(client: TestClient, headers: Headers) -> PublishedCrawl:
    """Use every feature that stores something about a user. Needs the `crawl_pubs` fixture."""
    pub_path = f"/pubs/{PUB_IDS[0]}"
    device = Device(client, headers, FakeClock(datetime.fromisoformat(PUBLISHED_AT)))
    requests: list[tuple[str, str, object]] = [
        ("POST", "/marks/sync", {"changes": [device.create_mark(PUB_IDS[0], favourite=True)]}),
        ("POST", "/drinks/sync", {"changes": [device.edit_drink({"id": DRINK_ID})]}),
        ("POST", f"{pub_path}/quiz-report", {"day": "Tue"}),
        ("PUT", f"{pub_path}/feature-report", {"feature": "dogFriendly", "isPresent": True}),
        ("DELETE", publish_crawl(client, headers).path, None),
    ]
    for method, path, body in requests:
        client.request(method, path, json=body, headers=headers).raise_for_status()
    return publish_crawl(client, headers)


def find_user_id(database: Session, email: str = EMAIL) -> UUID:
    return database.scalars(select(User.id).where(User.email == email)).one()


def reflect_tables(database: Session) -> MetaData:
    metadata = MetaData()
    metadata.reflect(database.connection())
    return metadata


def list_rows_by_table(database: Session, value: object) -> dict[str, Sequence[str]]:
    """Return, as text, every row in the database that holds `value` in any column."""
    rows_by_table = {}
    for table in reflect_tables(database).sorted_tables:
        row_text = cast(table.table_valued(), Text)
        query = select(row_text).select_from(table).where(row_text.contains(str(value)))
        if rows := database.scalars(query.order_by(row_text)).all():
            rows_by_table[table.name] = rows
    return rows_by_table
