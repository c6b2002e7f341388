from collections.abc import Collection, Sequence
from typing import NamedTuple

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Double,
    SQLColumnExpression,
    Text,
    any_,
    case,
    false,
    func,
    literal,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.core.geo import Coordinate
from ginnel.pubs.models import Place, Pub
from ginnel.pubs.spatial import build_pub_distance_m
from ginnel.search.terms import MIN_FUZZY_QUERY_LENGTH, list_one_edit_variants

MAX_PUB_COUNT = 20
MAX_PLACE_COUNT = 8
PLACE_RADIUS_M = 15_000
MIN_PLACE_SIMILARITY = 0.4

PREFIX_SCORE = 0.8
ONE_EDIT_SCORE = 0.5
SIMILARITY_WEIGHT = 0.5
DISTANCE_WEIGHT = 0.1


class PubMatch(NamedTuple):
    pub_id: str
    is_close_match: bool


def _has_word_prefix(name: SQLColumnExpression[str], text: str) -> ColumnElement[bool]:
    return or_(name.like(f"{text}%"), name.like(f"% {text}%"))


def _is_one_edit_away(name: SQLColumnExpression[str], text: str) -> ColumnElement[bool]:
    return name == any_(literal(list_one_edit_variants(text), ARRAY(Text)))


def _is_similar(name: SQLColumnExpression[str], text: str) -> ColumnElement[bool]:
    return name.bool_op("%")(text) if len(text) >= MIN_FUZZY_QUERY_LENGTH else false()


async def _match_pubs(
    session: AsyncSession,
    text: str,
    distance_m: ColumnElement[float],
    *conditions: ColumnElement[bool],
) -> list[PubMatch]:
    has_prefix = _has_word_prefix(Pub.search_name, text)
    is_one_edit_away = _is_one_edit_away(Pub.search_name, text)
    score = (
        case((has_prefix, PREFIX_SCORE), (is_one_edit_away, ONE_EDIT_SCORE), else_=0.0)
        + SIMILARITY_WEIGHT * func.similarity(Pub.search_name, text, type_=Double)
        - DISTANCE_WEIGHT * func.ln(1 + distance_m / 1000, type_=Double)
    )
    is_close_match = or_(has_prefix, is_one_edit_away)
    result = await session.execute(
        select(Pub.id, is_close_match)
        .where(is_close_match | _is_similar(Pub.search_name, text), ~Pub.is_closed, *conditions)
        .order_by(score.desc(), Pub.id)
        .limit(MAX_PUB_COUNT)
    )
    return [PubMatch(*row) for row in result]


async def match_pubs(
    session: AsyncSession, text: str, position: Coordinate | None
) -> list[PubMatch]:
    distance_m = build_pub_distance_m(*position) if position else literal(0.0)
    return await _match_pubs(session, text, distance_m)


async def match_pubs_near_place(
    session: AsyncSession, text: str, place_name: str
) -> list[PubMatch]:
    distance_m = build_pub_distance_m(Place.lat, Place.lon)
    return await _match_pubs(
        session, text, distance_m, Place.search_name == place_name, distance_m <= PLACE_RADIUS_M
    )


async def match_places(session: AsyncSession, text: str) -> Sequence[Place]:
    has_prefix = _has_word_prefix(Place.search_name, text)
    is_similar = _is_similar(Place.search_name, text) & (
        func.similarity(Place.search_name, text) >= MIN_PLACE_SIMILARITY
    )
    result = await session.scalars(
        select(Place)
        .where(has_prefix | _is_one_edit_away(Place.search_name, text) | is_similar)
        .order_by(
            (Place.search_name == text).desc(), has_prefix.desc(), Place.importance.desc(), Place.id
        )
        .limit(MAX_PLACE_COUNT)
    )
    return result.all()


async def filter_place_names(session: AsyncSession, names: Collection[str]) -> set[str]:
    """Return those of `names` that are the normalised name of a place."""
    return set(await session.scalars(select(Place.search_name).where(Place.search_name.in_(names))))
