from typing import Annotated

from fastapi import APIRouter, Query

from ginnel.core.dependencies import NowDep, ReadSessionDep
from ginnel.search import service
from ginnel.search.schemas import SearchQuery, SearchResponse

router = APIRouter(tags=["search"])


@router.get("/search")
async def search_pubs_and_places(
    query: Annotated[SearchQuery, Query()], session: ReadSessionDep, now: NowDep
) -> SearchResponse:
    """Find places, postcode districts, pubs and bars. A position ranks nearer pubs higher."""
    return await service.search_pubs_and_places(session, query.q, query.position, now)
