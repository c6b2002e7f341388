"""Sample accounts with the saves, crawls, ratings and reports that fill Discover."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import Engine, delete
from sqlalchemy.orm import Session

from dev.sample.content import FEATURED_PUBS, Activity
from ginnel.accounts.models import User
from ginnel.crawls.models import Crawl, CrawlMember, CrawlStop
from ginnel.drinks.models import Drink
from ginnel.marks.models import PubMark
from ginnel.pubs.reports.models import FeatureReport, QuizReport
from ginnel.pubs.reports.schemas import ReportableFeature

USER_IDS = [UUID(int=number) for number in range(1, 31)]
# Crawl n belongs to user n, and visits each pub that has more than n crawl adds.
CRAWL_NAMES_BY_SHARE_CODE = {
    "H4WQ9D": "Birthday crawl",
    "K7MX4P": "Sunday wander",
    "T3RB8N": "Payday pints",
    "W6CJ2F": "Five-a-side social",
    "D9GS5V": "After the match",
    "M2YE7L": "Leaving do",
}
CRAWL_MEMBER_COUNT = 7
ACTIVITY_BY_PUB_ID = {
    f"node/{number}": pub.activity for number, pub in enumerate(FEATURED_PUBS, start=1)
}


def replace_sample_activity(engine: Engine, now: datetime) -> None:
    """Recreate the sample accounts and everything that they own, dated relative to `now`."""
    yesterday = now - timedelta(days=1)
    with Session(engine) as session, session.begin():
        session.execute(delete(User).where(User.id.in_(USER_IDS)))
        session.add_all(
            User(id=user_id, email=f"sample{user_id.int}@example.com", created_at=now)
            for user_id in USER_IDS
        )
        session.flush()
        _add_crawls(session, now)
        for pub_id, activity in ACTIVITY_BY_PUB_ID.items():
            session.add_all(_build_marks(pub_id, activity, now))
            session.add_all(_build_rated_drinks(pub_id, activity, yesterday))
            session.add_all(_build_reports(pub_id, activity, yesterday))


def _add_crawls(session: Session, now: datetime) -> None:
    for index, (share_code, name) in enumerate(CRAWL_NAMES_BY_SHARE_CODE.items()):
        pub_ids = [
            pub_id
            for pub_id, activity in ACTIVITY_BY_PUB_ID.items()
            if activity.week_crawl_adds > index
        ]
        crawl = Crawl(
            id=uuid4(),
            owner_id=USER_IDS[index],
            share_code=share_code,
            name=name,
            date=now.date() + timedelta(days=7),
            start_time="19:30",
            minutes_per_stop=45,
            updated_at=now,
            stops=[
                CrawlStop(id=uuid4(), pub_id=pub_id, position=position, added_at=now)
                for position, pub_id in enumerate(pub_ids, start=1)
            ],
        )
        session.add(crawl)
        session.flush()
        session.add_all(
            CrawlMember(crawl_id=crawl.id, user_id=user_id, joined_at=now)
            for user_id in USER_IDS[:CRAWL_MEMBER_COUNT]
        )


def _build_marks(pub_id: str, activity: Activity, now: datetime) -> Iterator[PubMark]:
    ages = [timedelta(hours=1)] * activity.week_saves + [timedelta(days=30)] * activity.older_saves
    for user_id, age in zip(USER_IDS, ages, strict=False):
        yield PubMark(
            user_id=user_id,
            pub_id=pub_id,
            favourite=True,
            want_to_visit=False,
            saved_at=now - age,
            updated_at=now - age,
            version=0,
        )


def _build_rated_drinks(pub_id: str, activity: Activity, logged_at: datetime) -> Iterator[Drink]:
    for user_id, rating in zip(USER_IDS, activity.ratings, strict=False):
        yield Drink(
            user_id=user_id,
            id=uuid4(),
            type="pint",
            name="House bitter",
            volume_ml=568,
            abv=3.8,
            rating=rating,
            pub_id=pub_id,
            logged_at=logged_at,
            updated_at=logged_at,
            version=0,
        )


def _build_reports(
    pub_id: str, activity: Activity, created_at: datetime
) -> Iterator[QuizReport | FeatureReport]:
    for user_id, day in zip(USER_IDS, activity.quiz_days, strict=False):
        yield QuizReport(user_id=user_id, pub_id=pub_id, day=day, created_at=created_at)
    for user_id in USER_IDS[: activity.dog_votes]:
        yield FeatureReport(
            user_id=user_id, pub_id=pub_id, feature=ReportableFeature.DOG_FRIENDLY, is_present=True
        )
