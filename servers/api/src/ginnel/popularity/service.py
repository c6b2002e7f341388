from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.core.geo import Circle
from ginnel.popularity import repository
from ginnel.popularity.cache import UkRankingCache
from ginnel.popularity.schemas import RankedPub, RankingKind, RankingResponse, RankingScope
from ginnel.pubs.service import list_pubs

TRENDING_WINDOW = timedelta(days=7)


async def _create_response(
    session: AsyncSession, pub_ids: list[str], scope: RankingScope, now: datetime
) -> RankingResponse:
    popularity_by_pub_id = await repository.get_popularity_by_pub_id(
        session, pub_ids, now - TRENDING_WINDOW
    )
    ranked_pubs = [
        RankedPub(**dict(pub), **popularity_by_pub_id[pub.id]._asdict())
        for pub in await list_pubs(session, pub_ids, now)
    ]
    return RankingResponse(pubs=ranked_pubs, scope=scope)


async def list_ranked_pubs(
    session: AsyncSession,
    uk_ranking_cache: UkRankingCache,
    kind: RankingKind,
    area: Circle | None,
    now: datetime,
) -> RankingResponse:
    """Rank the pubs in `area`, or in the whole UK when there is no area or nothing in it."""
    week_start = now - TRENDING_WINDOW
    if area and (pub_ids := await repository.rank_area_pubs(session, kind, area, week_start)):
        return await _create_response(session, pub_ids, RankingScope.NEARBY, now)
    # Requests that wait for the cache must not hold the connections that its reload needs.
    await session.close()
    uk_ranking = await uk_ranking_cache.get_ranking(
        kind, now, lambda: repository.rank_uk_pubs(session, kind, week_start)
    )
    return await _create_response(session, uk_ranking.pub_ids, RankingScope.UK, now)


async def list_hidden_gems(session: AsyncSession, area: Circle, now: datetime) -> RankingResponse:
    pub_ids = await repository.list_hidden_gem_ids(session, area)
    return await _create_response(session, pub_ids, RankingScope.NEARBY, now)
