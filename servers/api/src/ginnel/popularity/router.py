from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, Query, Request

from ginnel.core.dependencies import NowDep, ReadSessionDep
from ginnel.popularity import service
from ginnel.popularity.cache import UkRankingCache
from ginnel.popularity.schemas import RankingKind, RankingQuery, RankingResponse
from ginnel.pubs.schemas import AreaQuery


@asynccontextmanager
async def _create_uk_ranking_cache(app: FastAPI) -> AsyncIterator[None]:
    app.state.uk_ranking_cache = UkRankingCache()
    yield


async def _get_uk_ranking_cache(request: Request) -> UkRankingCache:
    cache: UkRankingCache = request.app.state.uk_ranking_cache
    return cache


CacheDep = Annotated[UkRankingCache, Depends(_get_uk_ranking_cache)]

router = APIRouter(tags=["rankings"], lifespan=_create_uk_ranking_cache)


@router.get("/trending")
async def list_trending_pubs(
    query: Annotated[RankingQuery, Query()], session: ReadSessionDep, cache: CacheDep, now: NowDep
) -> RankingResponse:
    """Rank by saves and crawl adds in the last 7 days: nearby, or else in the whole UK."""
    return await service.list_ranked_pubs(session, cache, RankingKind.TRENDING, query.area, now)


@router.get("/popular")
async def list_popular_pubs(
    query: Annotated[RankingQuery, Query()], session: ReadSessionDep, cache: CacheDep, now: NowDep
) -> RankingResponse:
    """Rank by total saves: nearby, or else in the whole UK."""
    return await service.list_ranked_pubs(session, cache, RankingKind.POPULAR, query.area, now)


@router.get("/gems")
async def list_hidden_gems(
    query: Annotated[AreaQuery, Query()], session: ReadSessionDep, now: NowDep
) -> RankingResponse:
    """List pubs with fewer saves than the median of the area's saved pubs, best rated first."""
    return await service.list_hidden_gems(session, query.area, now)
