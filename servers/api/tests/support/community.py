"""Rows of many users at once, for tests in which signing each one in would be noise."""

from uuid import UUID, uuid4

from fastapi.testclient import TestClient
from sqlalchemy import insert
from sqlalchemy.orm import Session

from ginnel.accounts.models import User
from ginnel.accounts.purge import purge_deleted_users
from ginnel.drinks.models import Drink
from ginnel.marks.models import PubMark
from tests.support.accounts import Headers
from tests.support.clock import START_TIME


def _add_user(database: Session) -> UUID:
    return database.scalars(insert(User).values(created_at=START_TIME).returning(User.id)).one()


def add_saves(database: Session, pub_id: str, save_count: int) -> None:
    """Save a pub from `save_count` new accounts, at the fake clock's start time."""
    for _ in range(save_count):
        database.execute(
            insert(PubMark).values(
                user_id=_add_user(database),
                pub_id=pub_id,
                favourite=True,
                want_to_visit=False,
                saved_at=START_TIME,
                updated_at=START_TIME,
                version=1,
            )
        )


def add_ratings_of_one_user(database: Session, pub_id: str, *ratings: int) -> None:
    user_id = _add_user(database)
    for rating in ratings:
        database.execute(
            insert(Drink).values(
                user_id=user_id,
                id=uuid4(),
                pub_id=pub_id,
                rating=rating,
                updated_at=START_TIME,
                version=1,
            )
        )


def delete_and_purge_account(client: TestClient, database: Session, headers: Headers) -> None:
    client.delete("/account", headers=headers).raise_for_status()
    purge_deleted_users(database.connection().engine)
