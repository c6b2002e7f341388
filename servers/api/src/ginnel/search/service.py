from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.core.geo import Coordinate
from ginnel.pubs.names import normalize_name
from ginnel.pubs.service import list_pubs
from ginnel.search import repository
from ginnel.search.repository import PubMatch
from ginnel.search.schemas import Place, SearchResponse
from ginnel.search.terms import extract_postcode_district, list_query_splits


async def _match_pubs_by_name_and_place(session: AsyncSession, text: str) -> list[PubMatch]:
    """Read `text` as in "red lion york"."""
    splits = list_query_splits(text)
    if not splits:
        return []
    place_names = await repository.filter_place_names(
        session, [split.place_name for split in splits]
    )
    for pub_name, place_name in splits:
        if place_name in place_names:
            matches = await repository.match_pubs_near_place(session, pub_name, place_name)
            if matches:
                return matches
    return []


async def search_pubs_and_places(
    session: AsyncSession, query: str, position: Coordinate | None, now: datetime
) -> SearchResponse:
    text = normalize_name(query)
    if not text:
        return SearchResponse(places=[], pubs=[])

    places = await repository.match_places(session, extract_postcode_district(text) or text)
    matches = await repository.match_pubs(session, text, position)
    # "Duke of York" is a name, so a place is looked for only when no name fits the whole text.
    if not any(match.is_close_match for match in matches):
        matches = await _match_pubs_by_name_and_place(session, text) or matches

    return SearchResponse(
        places=[Place.model_validate(place, from_attributes=True) for place in places],
        pubs=await list_pubs(session, [match.pub_id for match in matches], now),
    )
