from typing import Annotated

from fastapi import APIRouter, Path, Query

from ginnel.core.dependencies import NowDep, SessionDep
from ginnel.core.errors import describe_errors
from ginnel.pubs import service
from ginnel.pubs.schemas import PUB_ID_PATTERN, NearbyPubsQuery, NearbyPubsResponse, PubResponse

PubIdPath = Annotated[
    str, Path(pattern=PUB_ID_PATTERN, description="With its slash, as in node/123")
]

router = APIRouter(tags=["pubs"])


@router.get("/pubs")
async def list_nearby_pubs(
    query: Annotated[NearbyPubsQuery, Query()], session: SessionDep, now: NowDep
) -> NearbyPubsResponse:
    """List the pubs in a radius, nearest first."""
    return await service.list_nearby_pubs(session, query, now)


@router.get("/pubs/{pub_id:path}", responses=describe_errors(404))
async def get_pub(pub_id: PubIdPath, session: SessionDep, now: NowDep) -> PubResponse:
    """Return one pub, even a closed one. The id of a merged duplicate returns the pub kept."""
    return await service.get_pub(session, pub_id, now)
