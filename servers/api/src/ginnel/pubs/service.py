from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from ginnel.core.errors import ErrorCode, NotFoundError
from ginnel.pubs import repository
from ginnel.pubs.schemas import NearbyPubsQuery, PubResponse

QUIZ_REPORT_LIFETIME = timedelta(days=60)


async def get_nearby_pubs_json(engine: AsyncEngine, query: NearbyPubsQuery, now: datetime) -> str:
    """Return a serialised `NearbyPubsResponse`."""
    return await repository.get_nearby_pubs_json(engine, query, now - QUIZ_REPORT_LIFETIME)


async def resolve_pub_ids(session: AsyncSession, pub_ids: Collection[str]) -> dict[str, str]:
    """Map each known id to its canonical id, which differs only for an alias."""
    return await repository.resolve_pub_ids(session, pub_ids) if pub_ids else {}


async def list_pubs(
    session: AsyncSession, canonical_ids: Collection[str], now: datetime
) -> list[PubResponse]:
    """Return the pubs of ids that were read from the `pubs` table, in the order given."""
    if not canonical_ids:
        return []
    pubs = await repository.list_pubs_by_id(session, canonical_ids, now - QUIZ_REPORT_LIFETIME)
    pubs_by_id = {pub.id: pub for pub in pubs}
    return [pubs_by_id[pub_id] for pub_id in canonical_ids]


async def get_pubs_by_id(
    session: AsyncSession, pub_ids: Collection[str], now: datetime
) -> dict[str, PubResponse]:
    """Map each known id to its pub. Aliases and closed pubs resolve; unknown ids are omitted."""
    canonical_ids = await resolve_pub_ids(session, pub_ids)
    pubs = await list_pubs(session, canonical_ids.values(), now)
    return dict(zip(canonical_ids, pubs, strict=True))


async def get_pub(session: AsyncSession, pub_id: str, now: datetime) -> PubResponse:
    pubs_by_id = await get_pubs_by_id(session, [pub_id], now)
    if pub_id not in pubs_by_id:
        raise NotFoundError(ErrorCode.PUB_NOT_FOUND, f"no pub has the id {pub_id}")
    return pubs_by_id[pub_id]
