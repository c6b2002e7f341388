"""The SQL expression that renders a `pubs` row as the JSON of `schemas.Pub`.

PostgreSQL writes the JSON because building a hundred models a request in Python
would take most of an API worker's time.
"""

from sqlalchemy import SQLColumnExpression, case, func, null, select, true
from sqlalchemy.dialects.postgresql import array

from ginnel.pubs.features import QUIZ_SUMMARY, VOTED_FEATURES
from ginnel.pubs.models import Pub
from ginnel.pubs.schemas import PubFeature

_FEATURES: dict[PubFeature, SQLColumnExpression[bool | None]] = {
    PubFeature.BEER_GARDEN: VOTED_FEATURES.c.beer_garden,
    PubFeature.DOG_FRIENDLY: VOTED_FEATURES.c.dog_friendly,
    PubFeature.OUTDOOR_SEATING: Pub.outdoor_seating,
    PubFeature.REAL_ALE: Pub.real_ale,
    PubFeature.FOOD: Pub.food,
    PubFeature.WHEELCHAIR: Pub.wheelchair,
}
_UNKNOWN_FEATURES = func.array_remove(
    array([case((value.is_(None), feature.value)) for feature, value in _FEATURES.items()]), null()
)

_FIELDS = (
    select(
        Pub.id,
        Pub.name,
        Pub.kind,
        Pub.lat,
        Pub.lon,
        Pub.address,
        Pub.opening_hours.label("openingHours"),
        Pub.opening_periods.label("openingPeriods"),
        *(value.is_(True).label(feature.value) for feature, value in _FEATURES.items()),
        _UNKNOWN_FEATURES.label("unknownFeatures"),
        Pub.phone,
        Pub.website,
        func.coalesce(QUIZ_SUMMARY.c.report_count, 0).label("quizReports"),
        QUIZ_SUMMARY.c.day.label("quizDay"),
        Pub.is_closed.label("isClosed"),
    )
    .select_from(VOTED_FEATURES.outerjoin(QUIZ_SUMMARY, true()))
    .correlate(Pub)
    .subquery("fields")
)

PUB_JSON = select(func.row_to_json(_FIELDS.table_valued())).scalar_subquery()
