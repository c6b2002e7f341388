"""Matching and scoring. Every `text` is normalised, so it holds no LIKE wildcard."""

from collections.abc import Collection, Sequence
from typing import NamedTuple

from sqlalchemy import (
    ColumnElement,
    Double,
    Select,
    SQLColumnExpression,
    any_,
    case,
    false,
    func,
    literal,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.core.geo import Coordinate
from ginnel.pubs.models import Place, Pub
from ginnel.pubs.spatial import build_pub_distance_m
from ginnel.search.terms import list_one_edit_variants

MAX_PUB_COUNT = 20
MAX_PLACE_COUNT = 8
PLACE_RADIUS_M = 15_000
MIN_TRIGRAM_QUERY_LENGTH = 4
MIN_PLACE_SIMILARITY = 0.4

# An exact name scores 1.1 and a name with one typo 0.8, so the exact name ranks first
# unless it is about 20 times as far away.
CLOSE_MATCH_SCORE = 0.8
PREFIX_SIMILARITY_WEIGHT = 0.3
DISTANCE_WEIGHT = 0.1
# When the query names a place, the user's position only chooses among places of that name.
USER_DISTANCE_WEIGHT = 0.1

BIGGEST_PLACE_FIRST = (Place.importance.desc(), func.length(Place.search_name), Place.id)


class PubMatch(NamedTuple):
    pub_id: str
    has_prefix: bool
    is_one_edit_away: bool


def _has_word_prefix(name: SQLColumnExpression[str], text: str) -> ColumnElement[bool]:
    return name.like(f"{text}%") | name.like(f"% {text}%")


def _is_any_of(name: SQLColumnExpression[str], texts: list[str]) -> ColumnElement[bool]:
    # One string, because the driver takes milliseconds to encode a list of a thousand.
    return name == any_(func.string_to_array(",".join(texts), ","))


def _build_user_distance_m(position: Coordinate | None) -> ColumnElement[float]:
    return build_pub_distance_m(*position) if position else literal(0.0)


async def _list_corrections(session: AsyncSession, text: str) -> list[str]:
    """List the pub names one edit away from `text`.

    This is a query of its own, because hundreds of variants inside the ranking query make
    PostgreSQL choose a table scan.
    """
    is_variant = _is_any_of(Pub.search_name, list_one_edit_variants(text))
    return list(await session.scalars(select(Pub.search_name).where(is_variant).distinct()))


def _select_pub_matches(
    text: str, corrections: list[str], distance_m: ColumnElement[float]
) -> Select[str, bool, bool]:
    has_prefix = _has_word_prefix(Pub.search_name, text)
    is_one_edit_away = _is_any_of(Pub.search_name, corrections)
    # <% holds when some part of the name has a trigram similarity of 0.6 to the text.
    is_similar = (
        literal(text).bool_op("<%")(Pub.search_name)
        if len(text) >= MIN_TRIGRAM_QUERY_LENGTH
        else false()
    )
    similarity = func.similarity(Pub.search_name, text, type_=Double)
    name_score = case(
        (has_prefix, CLOSE_MATCH_SCORE + PREFIX_SIMILARITY_WEIGHT * similarity),
        (is_one_edit_away, CLOSE_MATCH_SCORE),
        else_=CLOSE_MATCH_SCORE * similarity,
    )
    distance_penalty = DISTANCE_WEIGHT * func.ln(1 + distance_m / 1000, type_=Double)
    return (
        select(Pub.id, has_prefix, is_one_edit_away)
        .where(has_prefix | is_one_edit_away | is_similar, ~Pub.is_closed)
        .order_by((name_score - distance_penalty).desc(), Pub.id)
        .limit(MAX_PUB_COUNT)
    )


async def match_pubs(
    session: AsyncSession, text: str, position: Coordinate | None
) -> list[PubMatch]:
    corrections = await _list_corrections(session, text)
    result = await session.execute(
        _select_pub_matches(text, corrections, _build_user_distance_m(position))
    )
    return [PubMatch(*row) for row in result]


async def match_pubs_near_place(
    session: AsyncSession, text: str, place_name: str, position: Coordinate | None
) -> list[PubMatch]:
    corrections = await _list_corrections(session, text)
    place_distance_m = build_pub_distance_m(Place.lat, Place.lon)
    distance_m = place_distance_m + USER_DISTANCE_WEIGHT * _build_user_distance_m(position)
    result = await session.execute(
        _select_pub_matches(text, corrections, distance_m)
        .join(Place, place_distance_m <= PLACE_RADIUS_M)
        .where(Place.search_name == place_name)
    )
    # A pub may be near two places of the same name.
    return [PubMatch(*row) for row in result.unique()]


async def match_places_by_prefix(session: AsyncSession, text: str) -> Sequence[Place]:
    # "newcastle" names Newcastle upon Tyne as much as it names Newcastle.
    is_named = (Place.search_name + " ").like(f"{text} %")
    result = await session.scalars(
        select(Place)
        .where(_has_word_prefix(Place.search_name, text))
        .order_by(is_named.desc(), *BIGGEST_PLACE_FIRST)
        .limit(MAX_PLACE_COUNT)
    )
    return result.all()


async def match_similar_places(
    session: AsyncSession, text: str, extra_names: Collection[str]
) -> Sequence[Place]:
    is_named = _is_any_of(Place.search_name, [*list_one_edit_variants(text), *extra_names])
    # In "clifton bristol", the first name is the place and the second only locates it.
    begins_text = func.starts_with(text, Place.search_name + " ")
    # The index answers %, which holds from a trigram similarity of 0.3.
    is_similar = Place.search_name.bool_op("%")(text) & (
        func.similarity(Place.search_name, text) >= MIN_PLACE_SIMILARITY
    )
    result = await session.scalars(
        select(Place)
        .where(is_named | is_similar)
        .order_by(begins_text.desc(), is_named.desc(), *BIGGEST_PLACE_FIRST)
        .limit(MAX_PLACE_COUNT)
    )
    return result.all()


async def filter_place_names(session: AsyncSession, names: list[str]) -> set[str]:
    """Return those of `names` that are the normalised name of a place."""
    statement = select(Place.search_name).where(_is_any_of(Place.search_name, names))
    return set(await session.scalars(statement))
