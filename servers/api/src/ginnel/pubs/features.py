"""SQL expressions that combine a `pubs` row's OpenStreetMap tags with users' reports.

A feature is true, false, or NULL for unknown. The quiz expressions need the bound parameter
`quiz_window_start`.
"""

from sqlalchemy import (
    ColumnElement,
    Integer,
    SQLColumnExpression,
    bindparam,
    cast,
    func,
    select,
    true,
)

from ginnel.pubs.models import Pub
from ginnel.pubs.reports.models import FeatureReport, QuizReport
from ginnel.pubs.reports.schemas import ReportableFeature
from ginnel.pubs.schemas import PubFilter

MIN_QUIZ_REPORT_COUNT = 2


def _build_majority(
    feature: ReportableFeature, osm_tag: SQLColumnExpression[bool | None]
) -> ColumnElement[bool]:
    """The tag is one more vote, and a tie is unknown."""
    is_about_feature = FeatureReport.feature == feature

    def count_votes(is_present: bool) -> ColumnElement[int]:
        reports = func.count().filter(is_about_feature, FeatureReport.is_present.is_(is_present))
        return reports + cast(osm_tag.is_(is_present), Integer)

    return func.nullif(count_votes(True) - count_votes(False), 0) > 0


# Always one row.
VOTED_FEATURES = (
    select(
        _build_majority(ReportableFeature.BEER_GARDEN, Pub.beer_garden).label("beer_garden"),
        _build_majority(ReportableFeature.DOG_FRIENDLY, Pub.dog_friendly).label("dog_friendly"),
    )
    .where(FeatureReport.pub_id == Pub.id)
    .correlate(Pub)
    .subquery("voted_features")
)

# The most reported day, the latest on a tie, with the count of all days. No row without a report.
QUIZ_SUMMARY = (
    select(QuizReport.day, func.sum(func.count()).over().label("report_count"))
    .where(QuizReport.pub_id == Pub.id, QuizReport.created_at > bindparam("quiz_window_start"))
    .group_by(QuizReport.day)
    .order_by(func.count().desc(), func.max(QuizReport.created_at).desc())
    .limit(1)
    .correlate(Pub)
    .subquery("quiz_summary")
)

FILTER_CONDITIONS: dict[PubFilter, SQLColumnExpression[bool]] = {
    PubFilter.BEER_GARDEN: select(VOTED_FEATURES.c.beer_garden).scalar_subquery(),
    PubFilter.DOG_FRIENDLY: select(VOTED_FEATURES.c.dog_friendly).scalar_subquery(),
    # Nobody reports the absence of a quiz, so too few reports means unknown.
    PubFilter.QUIZ: (
        select(true()).where(QUIZ_SUMMARY.c.report_count >= MIN_QUIZ_REPORT_COUNT).scalar_subquery()
    ),
    PubFilter.OUTDOOR_SEATING: Pub.outdoor_seating == true(),
    PubFilter.REAL_ALE: Pub.real_ale == true(),
    PubFilter.FOOD: Pub.food == true(),
    PubFilter.WHEELCHAIR: Pub.wheelchair == true(),
}
