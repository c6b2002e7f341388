from collections.abc import Collection
from datetime import datetime
from functools import cache

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Executable,
    RowMapping,
    Text,
    and_,
    any_,
    bindparam,
    exists,
    func,
    select,
    true,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.pubs.features import FILTER_CONDITIONS, QUIZ_DAY, QUIZ_REPORT_COUNT
from ginnel.pubs.models import Pub, PubAlias, PubKind
from ginnel.pubs.schemas import NearbyPubsQuery, PubFeature, PubFilter, PubResponse
from ginnel.pubs.spatial import DISTANCE_FROM_CENTER_M, IS_IN_AREA, create_area_parameters

_FEATURE_NAMES = [feature.value for feature in PubFeature]

_SELECT_PUBS = select(
    Pub.id,
    Pub.name,
    Pub.kind,
    Pub.lat,
    Pub.lon,
    func.coalesce(Pub.address, Pub.locality).label("address"),
    Pub.opening_hours,
    Pub.opening_periods,
    *(FILTER_CONDITIONS[PubFilter(name)].label(name) for name in _FEATURE_NAMES),
    Pub.phone,
    Pub.website,
    QUIZ_REPORT_COUNT.label("quiz_reports"),
    QUIZ_DAY.label("quiz_day"),
    Pub.is_closed,
)
_PUB_IDS = bindparam("pub_ids", type_=ARRAY(Text))
_SELECT_PUBS_BY_ID = _SELECT_PUBS.where(Pub.id == any_(_PUB_IDS))
_SELECT_CANONICAL_IDS = union_all(
    select(PubAlias.alias_id, PubAlias.pub_id).where(PubAlias.alias_id == any_(_PUB_IDS)),
    select(Pub.id, Pub.id).where(
        Pub.id == any_(_PUB_IDS), ~exists().where(PubAlias.alias_id == Pub.id)
    ),
)


def _convert_row(row: RowMapping) -> PubResponse:
    unknown_features = [name for name in _FEATURE_NAMES if row[name] is None]
    return PubResponse.model_validate(
        {**row, **dict.fromkeys(unknown_features, False), "unknown_features": unknown_features}
    )


def _build_candidate_condition(include_bars: bool) -> ColumnElement[bool]:
    return and_(IS_IN_AREA, ~Pub.is_closed, true() if include_bars else Pub.kind == PubKind.PUB)


def _build_filter_condition(filters: frozenset[PubFilter]) -> ColumnElement[bool]:
    return and_(true(), *(FILTER_CONDITIONS[name] for name in sorted(filters)))


@cache
def _build_nearby_statement(filters: frozenset[PubFilter], include_bars: bool) -> Executable:
    return (
        _SELECT_PUBS.add_columns(func.count().over().label("total_count"))
        .where(_build_candidate_condition(include_bars), _build_filter_condition(filters))
        .order_by(DISTANCE_FROM_CENTER_M, Pub.id)
        .limit(bindparam("limit"))
    )


@cache
def _build_unknown_count_statement(filters: frozenset[PubFilter], include_bars: bool) -> Executable:
    return select(func.count(Pub.id)).where(
        _build_candidate_condition(include_bars), _build_filter_condition(filters).is_(None)
    )


async def list_nearby_pubs(
    session: AsyncSession, query: NearbyPubsQuery, quiz_window_start: datetime
) -> tuple[list[PubResponse], int]:
    """Return the nearest matching pubs, and how many match before the limit applies."""
    result = await session.execute(
        _build_nearby_statement(frozenset(query.filters), query.include_bars),
        create_area_parameters(query.area)
        | {"limit": query.limit, "quiz_window_start": quiz_window_start},
    )
    rows = result.mappings().all()
    return [_convert_row(row) for row in rows], rows[0]["total_count"] if rows else 0


async def count_unknown_pubs(
    session: AsyncSession, query: NearbyPubsQuery, quiz_window_start: datetime
) -> int:
    unknown_count: int = await session.scalar(
        _build_unknown_count_statement(frozenset(query.filters), query.include_bars),
        create_area_parameters(query.area) | {"quiz_window_start": quiz_window_start},
    )
    return unknown_count


async def list_pubs_by_id(
    session: AsyncSession, pub_ids: Collection[str], quiz_window_start: datetime
) -> list[PubResponse]:
    result = await session.execute(
        _SELECT_PUBS_BY_ID, {"pub_ids": list(pub_ids), "quiz_window_start": quiz_window_start}
    )
    return [_convert_row(row) for row in result.mappings()]


async def resolve_pub_ids(session: AsyncSession, pub_ids: Collection[str]) -> dict[str, str]:
    result = await session.execute(_SELECT_CANONICAL_IDS, {"pub_ids": list(pub_ids)})
    return {row.alias_id: row.pub_id for row in result}
