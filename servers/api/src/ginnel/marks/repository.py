"""Implements `ginnel.sync.repository.ChangeRepository` for marks."""

from collections.abc import Collection, Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import case, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.marks.models import PubMark
from ginnel.marks.schemas import MarkChange


async def upsert_changes(
    session: AsyncSession,
    user_id: UUID,
    changes_by_version: Mapping[int, MarkChange],
    now: datetime,
) -> None:
    statement = insert(PubMark)
    pushed = statement.excluded
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[PubMark.user_id, PubMark.pub_id],
            set_={
                "favourite": pushed.favourite,
                "want_to_visit": pushed.want_to_visit,
                "updated_at": pushed.updated_at,
                "version": pushed.version,
                # Moving a pub between the two lists is not a new save.
                "saved_at": case(
                    (pushed.saved_at.is_not(None), func.coalesce(PubMark.saved_at, pushed.saved_at))
                ),
            },
            where=pushed.updated_at > PubMark.updated_at,
        ).execution_options(render_nulls=True),
        [
            {
                "user_id": user_id,
                "pub_id": change.pub_id,
                "favourite": change.favourite,
                "want_to_visit": change.want_to_visit,
                "saved_at": now if change.favourite or change.want_to_visit else None,
                "updated_at": change.updated_at,
                "version": version,
            }
            for version, change in changes_by_version.items()
        ],
    )


async def list_changes_after(
    session: AsyncSession, user_id: UUID, version: int, limit: int
) -> dict[int, MarkChange]:
    marks = await session.scalars(
        select(PubMark)
        .where(PubMark.user_id == user_id, PubMark.version > version)
        .order_by(PubMark.version)
        .limit(limit)
    )
    return {mark.version: _build_change(mark) for mark in marks}


async def list_changes_by_key(
    session: AsyncSession, user_id: UUID, keys: Collection[str]
) -> list[MarkChange]:
    marks = await session.scalars(
        select(PubMark).where(PubMark.user_id == user_id, PubMark.pub_id.in_(keys))
    )
    return [_build_change(mark) for mark in marks]


async def count_changes(session: AsyncSession, user_id: UUID) -> int:
    result = await session.execute(select(func.count()).where(PubMark.user_id == user_id))
    return result.scalar_one()


async def delete_changes(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(PubMark).where(PubMark.user_id == user_id))


def _build_change(mark: PubMark) -> MarkChange:
    return MarkChange.model_validate(mark, from_attributes=True)
