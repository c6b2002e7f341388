from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.pubs.reports.models import FeatureReport, QuizReport
from ginnel.pubs.reports.schemas import ReportableFeature, Weekday


async def has_quiz_report_since(
    session: AsyncSession, user_id: UUID, pub_id: str, since: datetime
) -> bool:
    has_report = exists().where(
        QuizReport.user_id == user_id, QuizReport.pub_id == pub_id, QuizReport.created_at > since
    )
    return bool(await session.scalar(select(has_report)))


async def add_quiz_report(
    session: AsyncSession, user_id: UUID, pub_id: str, day: Weekday, now: datetime
) -> None:
    await session.execute(
        insert(QuizReport).values(user_id=user_id, pub_id=pub_id, day=day, created_at=now)
    )


async def upsert_feature_report(
    session: AsyncSession, user_id: UUID, pub_id: str, feature: ReportableFeature, is_present: bool
) -> None:
    await session.execute(
        insert(FeatureReport)
        .values(user_id=user_id, pub_id=pub_id, feature=feature, is_present=is_present)
        .on_conflict_do_update(
            index_elements=[FeatureReport.user_id, FeatureReport.pub_id, FeatureReport.feature],
            set_={FeatureReport.is_present: is_present},
        )
    )
