from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.accounts.service import lock_account
from ginnel.core.errors import ConflictError, ErrorCode
from ginnel.pubs.reports import repository
from ginnel.pubs.reports.schemas import FeatureReportRequest, QuizReportRequest
from ginnel.pubs.schemas import PubResponse
from ginnel.pubs.service import get_pub

QUIZ_REPORT_INTERVAL = timedelta(days=7)


async def report_quiz(
    session: AsyncSession, user_id: UUID, pub_id: str, report: QuizReportRequest, now: datetime
) -> PubResponse:
    pub = await get_pub(session, pub_id, now)
    # The lock makes the check and the insert atomic across concurrent requests.
    await lock_account(session, user_id)
    if await repository.has_quiz_report_since(session, user_id, pub.id, now - QUIZ_REPORT_INTERVAL):
        raise ConflictError(
            ErrorCode.QUIZ_ALREADY_REPORTED,
            f"this account reported a quiz at {pub.id} "
            f"within the last {QUIZ_REPORT_INTERVAL.days} days",
        )
    await repository.add_quiz_report(session, user_id, pub.id, report.day, now)
    return await get_pub(session, pub.id, now)


async def report_feature(
    session: AsyncSession, user_id: UUID, pub_id: str, report: FeatureReportRequest, now: datetime
) -> PubResponse:
    pub = await get_pub(session, pub_id, now)
    await lock_account(session, user_id)
    await repository.upsert_feature_report(
        session, user_id, pub.id, report.feature, report.is_present
    )
    return await get_pub(session, pub.id, now)
