import limits
from fastapi import APIRouter, Depends

from ginnel.accounts.dependencies import UserIdDep
from ginnel.core.dependencies import LookupRateLimiterDep, NowDep, SessionDep
from ginnel.core.errors import describe_errors
from ginnel.pubs.reports import service
from ginnel.pubs.reports.schemas import FeatureReportRequest, QuizReportRequest
from ginnel.pubs.router import PubIdPath
from ginnel.pubs.schemas import PubResponse

REPORT_LIMIT = limits.parse("120/hour")


async def _limit_reports(
    user_id: UserIdDep, session: SessionDep, rate_limiter: LookupRateLimiterDep
) -> None:
    # Releases the connection that authentication took, in case Redis is slow.
    await session.commit()
    await rate_limiter.consume(REPORT_LIMIT, "pub_report", str(user_id))


router = APIRouter(
    tags=["reports"],
    dependencies=[Depends(_limit_reports)],
    responses=describe_errors(401, 404, 429),
)


@router.post("/pubs/{pub_id:path}/quiz-report", responses=describe_errors(409))
async def report_quiz(
    pub_id: PubIdPath, body: QuizReportRequest, user_id: UserIdDep, session: SessionDep, now: NowDep
) -> PubResponse:
    """Report a quiz night, at most once a pub in 7 days, and return the updated pub."""
    return await service.report_quiz(session, user_id, pub_id, body, now)


@router.put("/pubs/{pub_id:path}/feature-report")
async def report_feature(
    pub_id: PubIdPath,
    body: FeatureReportRequest,
    user_id: UserIdDep,
    session: SessionDep,
    now: NowDep,
) -> PubResponse:
    """Cast or replace the account's vote on a feature, and return the updated pub."""
    return await service.report_feature(session, user_id, pub_id, body, now)
