from collections.abc import Collection
from datetime import datetime
from functools import cache

from sqlalchemy import (
    ARRAY,
    Select,
    Text,
    and_,
    any_,
    bindparam,
    cast,
    exists,
    func,
    select,
    true,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from ginnel.pubs.features import FILTER_CONDITIONS
from ginnel.pubs.models import Pub, PubAlias, PubKind
from ginnel.pubs.schemas import NearbyPubsQuery, PubFilter, PubResponse
from ginnel.pubs.serialization import PUB_JSON
from ginnel.pubs.spatial import (
    DISTANCE_FROM_CENTER_M,
    IS_IN_BOUNDING_BOX,
    RADIUS_M,
    create_area_parameters,
)

_PUB_IDS = bindparam("pub_ids", type_=ARRAY(Text))
_SELECT_PUBS_BY_ID = select(cast(PUB_JSON, Text)).where(Pub.id == any_(_PUB_IDS))
_SELECT_CANONICAL_IDS = union_all(
    select(PubAlias.alias_id, PubAlias.pub_id).where(PubAlias.alias_id == any_(_PUB_IDS)),
    select(Pub.id, Pub.id).where(
        Pub.id == any_(_PUB_IDS), ~exists().where(PubAlias.alias_id == Pub.id)
    ),
)


@cache
def _build_nearby_statement(filters: frozenset[PubFilter], include_bars: bool) -> Select[str]:
    # NULL when no filter fails but at least one is unknown.
    is_match = and_(true(), *(FILTER_CONDITIONS[name] for name in sorted(filters)))
    candidates = (
        select(Pub.id, DISTANCE_FROM_CENTER_M.label("distance_m"), is_match.label("is_match"))
        .where(IS_IN_BOUNDING_BOX, ~Pub.is_closed)
        .where(true() if include_bars else Pub.kind == PubKind.PUB)
        .cte("candidates")
    )
    is_in_radius = candidates.c.distance_m <= RADIUS_M
    count_in_radius = select(func.count()).where(is_in_radius)
    nearest = (
        select(candidates)
        .where(is_in_radius, candidates.c.is_match)
        .order_by(candidates.c.distance_m, candidates.c.id)
        .limit(bindparam("limit"))
        .subquery("nearest")
    )
    pubs = (
        select(PUB_JSON)
        .join_from(nearest, Pub, Pub.id == nearest.c.id)
        .order_by(nearest.c.distance_m, nearest.c.id)
    )
    response = select(
        func.array(pubs.scalar_subquery()).label("pubs"),
        count_in_radius.where(candidates.c.is_match).label("totalCount"),
        count_in_radius.where(candidates.c.is_match.is_(None)).label("unknownCount"),
    ).subquery("response")
    return select(cast(func.row_to_json(response.table_valued()), Text))


async def get_nearby_pubs_json(
    engine: AsyncEngine, query: NearbyPubsQuery, quiz_window_start: datetime
) -> str:
    async with engine.connect() as connection:
        result = await connection.execute(
            _build_nearby_statement(frozenset(query.filters), query.include_bars),
            create_area_parameters(query.area)
            | {"limit": query.limit, "quiz_window_start": quiz_window_start},
        )
        return result.scalar_one()


async def list_pubs_by_id(
    session: AsyncSession, pub_ids: Collection[str], quiz_window_start: datetime
) -> list[PubResponse]:
    documents = await session.scalars(
        _SELECT_PUBS_BY_ID, {"pub_ids": list(pub_ids), "quiz_window_start": quiz_window_start}
    )
    return [PubResponse.model_validate_json(document) for document in documents]


async def resolve_pub_ids(session: AsyncSession, pub_ids: Collection[str]) -> dict[str, str]:
    result = await session.execute(_SELECT_CANONICAL_IDS, {"pub_ids": list(pub_ids)})
    return {row.alias_id: row.pub_id for row in result}
