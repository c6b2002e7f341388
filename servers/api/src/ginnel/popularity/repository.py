"""Rankings are counted from marks, crawl stops and drinks, so no counter can drift from them."""

from collections.abc import Collection
from datetime import datetime
from functools import cache
from typing import NamedTuple

from sqlalchemy import (
    CTE,
    ColumnElement,
    Executable,
    bindparam,
    func,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.core.geo import Circle
from ginnel.crawls.models import Crawl, CrawlStop
from ginnel.drinks.models import Drink
from ginnel.marks.models import PubMark
from ginnel.popularity.schemas import RankingKind
from ginnel.pubs.models import Pub
from ginnel.pubs.spatial import DISTANCE_FROM_CENTER_M, IS_IN_AREA, create_area_parameters

RANKING_SIZE = 10


class Ranking(NamedTuple):
    pub_ids: list[str]
    counted_row_count: int


class PubPopularity(NamedTuple):
    week_saves: int
    week_crawl_adds: int
    total_saves: int


_COUNT_SAVES = select(func.count().label("score")).where(PubMark.saved_at.is_not(None))
_COUNT_WEEK_SAVES = _COUNT_SAVES.where(PubMark.saved_at > bindparam("week_start"))
_COUNT_WEEK_CRAWL_ADDS = (
    select(func.count(Crawl.owner_id.distinct()).label("score"))
    .join_from(CrawlStop, Crawl)
    .where(CrawlStop.added_at > bindparam("week_start"))
)

_TOTAL_SAVES = _COUNT_SAVES.where(PubMark.pub_id == Pub.id).scalar_subquery()
_WEEK_SAVES = _COUNT_WEEK_SAVES.where(PubMark.pub_id == Pub.id).scalar_subquery()
_WEEK_CRAWL_ADDS = _COUNT_WEEK_CRAWL_ADDS.where(CrawlStop.pub_id == Pub.id).scalar_subquery()
_SELECT_POPULARITY = select(Pub.id, _WEEK_SAVES, _WEEK_CRAWL_ADDS, _TOTAL_SAVES).where(
    Pub.id.in_(bindparam("pub_ids"))
)


def _select_area_pubs(score: ColumnElement[int]) -> CTE:
    # Without MATERIALIZED, PostgreSQL would count again wherever the score is used.
    return (
        select(Pub.id, score.label("score"), DISTANCE_FROM_CENTER_M.label("distance_m"))
        .where(IS_IN_AREA, ~Pub.is_closed)
        .cte("area_pubs")
        .prefix_with("MATERIALIZED")
    )


@cache
def _build_area_ranking_statement(kind: RankingKind) -> Executable:
    is_trending = kind is RankingKind.TRENDING
    area_pubs = _select_area_pubs(_WEEK_SAVES + _WEEK_CRAWL_ADDS if is_trending else _TOTAL_SAVES)
    return (
        select(area_pubs.c.id)
        .where(area_pubs.c.score > 0)
        .order_by(area_pubs.c.score.desc(), area_pubs.c.distance_m)
        .limit(RANKING_SIZE)
    )


@cache
def _build_uk_ranking_statement(kind: RankingKind) -> Executable:
    counts = {
        RankingKind.POPULAR: [(_COUNT_SAVES, PubMark.pub_id)],
        RankingKind.TRENDING: [
            (_COUNT_WEEK_SAVES, PubMark.pub_id),
            (_COUNT_WEEK_CRAWL_ADDS, CrawlStop.pub_id),
        ],
    }[kind]
    scores = union_all(
        *(count.add_columns(pub_id).group_by(pub_id) for count, pub_id in counts)
    ).subquery()
    score = func.sum(scores.c.score)
    return (
        select(scores.c.pub_id, func.sum(score).over().label("counted_row_count"))
        .where(scores.c.pub_id.in_(select(Pub.id).where(~Pub.is_closed)))
        .group_by(scores.c.pub_id)
        .order_by(score.desc(), scores.c.pub_id)
        .limit(RANKING_SIZE)
    )


@cache
def _build_hidden_gems_statement() -> Executable:
    area_pubs = _select_area_pubs(_TOTAL_SAVES)
    saves = area_pubs.c.score
    median_saves = (
        select(func.percentile_cont(0.5).within_group(saves))
        .where(saves > 0)
        .correlate(None)
        .scalar_subquery()
    )
    gems = select(area_pubs).where(saves > 0, saves < median_saves).cte("gems")
    # Averaging per user first keeps one regular from outweighing everyone else.
    user_ratings = (
        select(func.avg(Drink.rating).label("rating"))
        .where(Drink.pub_id == gems.c.id, Drink.rating.is_not(None))
        .group_by(Drink.user_id)
        .correlate(gems)
        .subquery()
    )
    rating = select(func.avg(user_ratings.c.rating)).scalar_subquery()
    return (
        select(gems.c.id)
        .order_by(rating.desc().nulls_last(), gems.c.distance_m)
        .limit(RANKING_SIZE)
    )


async def rank_area_pubs(
    session: AsyncSession, kind: RankingKind, area: Circle, week_start: datetime
) -> list[str]:
    parameters = create_area_parameters(area) | {"week_start": week_start}
    return list(await session.scalars(_build_area_ranking_statement(kind), parameters))


async def rank_uk_pubs(session: AsyncSession, kind: RankingKind, week_start: datetime) -> Ranking:
    result = await session.execute(_build_uk_ranking_statement(kind), {"week_start": week_start})
    rows = result.all()
    return Ranking([row.pub_id for row in rows], int(rows[0].counted_row_count) if rows else 0)


async def list_hidden_gem_ids(session: AsyncSession, area: Circle) -> list[str]:
    return list(await session.scalars(_build_hidden_gems_statement(), create_area_parameters(area)))


async def get_popularity_by_pub_id(
    session: AsyncSession, pub_ids: Collection[str], week_start: datetime
) -> dict[str, PubPopularity]:
    result = await session.execute(
        _SELECT_POPULARITY, {"pub_ids": list(pub_ids), "week_start": week_start}
    )
    return {row.id: PubPopularity(*row[1:]) for row in result}
