"""SQL expressions that combine a pub's OpenStreetMap tags with users' reports.

Each condition is true, false, or NULL for unknown. The quiz expressions need the bound
parameter `quiz_window_start`.
"""

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, bindparam, case, func, select

from ginnel.pubs.models import Pub
from ginnel.pubs.reports.models import FeatureReport, QuizReport
from ginnel.pubs.reports.schemas import ReportableFeature
from ginnel.pubs.schemas import PubFilter

MIN_QUIZ_REPORT_COUNT = 2


def _build_vote(is_present: SQLColumnExpression[bool | None]) -> ColumnElement[int]:
    return case({True: 1, False: -1}, value=is_present, else_=0)


def _build_majority(
    feature: ReportableFeature, osm_tag: SQLColumnExpression[bool | None]
) -> ColumnElement[bool | None]:
    """The tag is one more vote, and a tie is unknown."""
    report_balance = (
        select(func.coalesce(func.sum(_build_vote(FeatureReport.is_present)), 0))
        .where(FeatureReport.pub_id == Pub.id, FeatureReport.feature == feature)
        .scalar_subquery()
    )
    return case({1: True, -1: False}, value=func.sign(report_balance + _build_vote(osm_tag)))


_IS_RECENT_QUIZ_REPORT = and_(
    QuizReport.pub_id == Pub.id, QuizReport.created_at > bindparam("quiz_window_start")
)

QUIZ_REPORT_COUNT = select(func.count()).where(_IS_RECENT_QUIZ_REPORT).scalar_subquery()

QUIZ_DAY = (
    select(QuizReport.day)
    .where(_IS_RECENT_QUIZ_REPORT)
    .group_by(QuizReport.day)
    .order_by(func.count().desc(), func.max(QuizReport.created_at).desc())
    .limit(1)
    .scalar_subquery()
)

FILTER_CONDITIONS: dict[PubFilter, SQLColumnExpression[bool | None]] = {
    PubFilter.BEER_GARDEN: _build_majority(ReportableFeature.BEER_GARDEN, Pub.beer_garden),
    PubFilter.DOG_FRIENDLY: _build_majority(ReportableFeature.DOG_FRIENDLY, Pub.dog_friendly),
    # Nobody reports the absence of a quiz, so too few reports means unknown.
    PubFilter.QUIZ: case((QUIZ_REPORT_COUNT >= MIN_QUIZ_REPORT_COUNT, True)),
    PubFilter.OUTDOOR_SEATING: Pub.outdoor_seating,
    PubFilter.REAL_ALE: Pub.real_ale,
    PubFilter.FOOD: Pub.food,
    PubFilter.WHEELCHAIR: Pub.wheelchair,
}
