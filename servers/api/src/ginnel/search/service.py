from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.core.geo import Coordinate
from ginnel.pubs.names import normalize_name
from ginnel.pubs.service import list_pubs
from ginnel.search import repository
from ginnel.search.repository import PubMatch
from ginnel.search.schemas import Place, SearchResponse
from ginnel.search.terms import QuerySplit, extract_postcode_district, list_query_splits


async def _list_splits_with_place(session: AsyncSession, text: str) -> list[QuerySplit]:
    splits = list_query_splits(text)
    place_names = await repository.filter_place_names(
        session, [split.place_name for split in splits]
    )
    return [split for split in splits if split.place_name in place_names]


async def _match_first_split(
    session: AsyncSession, splits: list[QuerySplit], position: Coordinate | None
) -> list[PubMatch]:
    for split in splits:
        if matches := await repository.match_pubs_near_place(session, *split, position):
            return matches
    return []


async def search_pubs_and_places(
    session: AsyncSession, query: str, position: Coordinate | None, now: datetime
) -> SearchResponse:
    text = normalize_name(query)
    if not text:
        return SearchResponse(places=[], pubs=[])

    places = await repository.match_places_by_prefix(
        session, extract_postcode_district(text) or text
    )
    matches = await repository.match_pubs(session, text, position)

    # Text that begins a name is taken as typed: "duke of york" is not a Duke in York.
    if not places and not any(match.has_prefix for match in matches):
        has_typo = any(match.is_one_edit_away for match in matches)
        splits = [] if has_typo else await _list_splits_with_place(session, text)
        if any(split.is_place_only for split in splits):
            matches = []
        else:
            matches = await _match_first_split(session, splits, position) or matches
        places = await repository.match_similar_places(
            session, text, [split.place_name for split in splits]
        )

    return SearchResponse(
        places=[Place.model_validate(place, from_attributes=True) for place in places],
        pubs=await list_pubs(session, [match.pub_id for match in matches], now),
    )
