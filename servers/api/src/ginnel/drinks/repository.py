"""Implements `ginnel.sync.repository.ChangeRepository` for drinks."""

from collections.abc import Collection, Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.drinks.models import Drink
from ginnel.drinks.schemas import DrinkChange, DrinkContent

_TOMBSTONE_CONTENT = dict.fromkeys(DrinkContent.model_fields)


async def upsert_changes(
    session: AsyncSession,
    user_id: UUID,
    changes_by_version: Mapping[int, DrinkChange],
    now: datetime,
) -> None:
    statement = insert(Drink)
    pushed = statement.excluded
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[Drink.user_id, Drink.id],
            set_={name: pushed[name] for name in [*_TOMBSTONE_CONTENT, "updated_at", "version"]},
            where=pushed.updated_at > Drink.updated_at,
        ).execution_options(render_nulls=True),
        [
            {
                "user_id": user_id,
                "id": change.id,
                "updated_at": change.updated_at,
                "version": version,
                **(dict(change.content) if change.content else _TOMBSTONE_CONTENT),
            }
            for version, change in changes_by_version.items()
        ],
    )


async def list_changes_after(
    session: AsyncSession, user_id: UUID, version: int, limit: int
) -> dict[int, DrinkChange]:
    drinks = await session.scalars(
        select(Drink)
        .where(Drink.user_id == user_id, Drink.version > version)
        .order_by(Drink.version)
        .limit(limit)
    )
    return {drink.version: _build_change(drink) for drink in drinks}


async def list_changes_by_key(
    session: AsyncSession, user_id: UUID, keys: Collection[str]
) -> list[DrinkChange]:
    drinks = await session.scalars(
        select(Drink).where(Drink.user_id == user_id, Drink.id.in_([UUID(key) for key in keys]))
    )
    return [_build_change(drink) for drink in drinks]


async def count_changes(session: AsyncSession, user_id: UUID) -> int:
    result = await session.execute(select(func.count()).where(Drink.user_id == user_id))
    return result.scalar_one()


async def delete_changes(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(Drink).where(Drink.user_id == user_id))


def _build_change(drink: Drink) -> DrinkChange:
    content = DrinkContent.model_validate(drink, from_attributes=True) if drink.type else None
    return DrinkChange(id=drink.id, updated_at=drink.updated_at, content=content)
