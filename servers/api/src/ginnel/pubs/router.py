from typing import Annotated

from fastapi import APIRouter, Path, Query, Response

from ginnel.core.dependencies import NowDep, ReadEngineDep, ReadSessionDep
from ginnel.core.errors import describe_errors
from ginnel.pubs import service
from ginnel.pubs.schemas import PUB_ID_PATTERN, NearbyPubsQuery, NearbyPubsResponse, PubResponse

PubIdPath = Annotated[
    str, Path(pattern=PUB_ID_PATTERN, description="With its slash, as in node/123")
]

router = APIRouter(tags=["pubs"])


@router.get("/pubs", response_model=NearbyPubsResponse)
async def list_nearby_pubs(
    query: Annotated[NearbyPubsQuery, Query()], engine: ReadEngineDep, now: NowDep
) -> Response:
    """List the pubs in a radius, nearest first."""
    body = await service.get_nearby_pubs_json(engine, query, now)
    return Response(body, media_type="application/json")


@router.get("/pubs/{pub_id:path}", responses=describe_errors(404))
async def get_pub(pub_id: PubIdPath, session: ReadSessionDep, now: NowDep) -> PubResponse:
    """Return one pub, even a closed one. The id of a merged duplicate returns the pub kept."""
    return await service.get_pub(session, pub_id, now)
