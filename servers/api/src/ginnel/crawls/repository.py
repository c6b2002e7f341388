from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import with_expression

from ginnel.accounts.models import User
from ginnel.crawls.models import Crawl, CrawlMember, CrawlTombstone
from ginnel.crawls.schemas import CrawlPublishRequest

_MEMBER_COUNT = (
    select(func.count())
    .where(CrawlMember.crawl_id == Crawl.id, ~CrawlMember.has_left)
    .scalar_subquery()
)
_SELECT_CRAWLS = (
    select(Crawl)
    .options(with_expression(Crawl.member_count, _MEMBER_COUNT))
    # A deleted account's crawls disappear at once, before the purge has run.
    .join(User, User.id == Crawl.owner_id)
    .where(User.deleted_at.is_(None))
    .order_by(Crawl.date.desc(), Crawl.id)
    .execution_options(populate_existing=True)
)


async def find_crawl_by_code(session: AsyncSession, share_code: str) -> Crawl | None:
    crawls = await _list_crawls(session, Crawl.share_code == share_code)
    return crawls[0] if crawls else None


async def find_joined_crawl(session: AsyncSession, crawl_id: UUID, user_id: UUID) -> Crawl | None:
    crawls = await _list_crawls(session, Crawl.id == crawl_id, _has_member(user_id))
    return crawls[0] if crawls else None


async def list_joined_crawls(session: AsyncSession, user_id: UUID) -> list[Crawl]:
    return await _list_crawls(session, _has_member(user_id))


async def count_owned_crawls(session: AsyncSession, owner_id: UUID) -> int:
    result = await session.execute(select(func.count()).where(Crawl.owner_id == owner_id))
    return result.scalar_one()


async def lock_against_deletion(session: AsyncSession, crawl_id: UUID) -> bool:
    """Return whether the crawl exists; if so, it stays until this transaction ends."""
    locked_id = await session.scalar(
        select(Crawl.id).where(Crawl.id == crawl_id).with_for_update(read=True, key_share=True)
    )
    return locked_id is not None


async def insert_crawl(
    session: AsyncSession,
    plan: CrawlPublishRequest,
    owner_id: UUID,
    share_code: str,
    updated_at: datetime,
) -> bool:
    """Insert the crawl without its stops. Return False if its id or `share_code` is taken."""
    inserted_id = await session.scalar(
        insert(Crawl)
        .values(
            id=plan.id,
            owner_id=owner_id,
            share_code=share_code,
            name=plan.name,
            date=plan.date,
            start_time=plan.start_time,
            minutes_per_stop=plan.minutes_per_stop,
            updated_at=updated_at,
        )
        .on_conflict_do_nothing()
        .returning(Crawl.id)
    )
    return inserted_id is not None


async def replace_with_tombstone(session: AsyncSession, crawl: Crawl, deleted_at: datetime) -> None:
    await session.merge(
        CrawlTombstone(owner_id=crawl.owner_id, crawl_id=crawl.id, deleted_at=deleted_at)
    )
    await session.delete(crawl)


async def find_tombstone(
    session: AsyncSession, crawl_id: UUID, owner_id: UUID
) -> CrawlTombstone | None:
    return await session.get(CrawlTombstone, {"owner_id": owner_id, "crawl_id": crawl_id})


async def delete_tombstone(session: AsyncSession, tombstone: CrawlTombstone) -> None:
    await session.delete(tombstone)


async def add_member(session: AsyncSession, crawl_id: UUID, user_id: UUID, now: datetime) -> bool:
    """Return False if the user was a member already."""
    added_id = await session.scalar(
        insert(CrawlMember)
        .values(crawl_id=crawl_id, user_id=user_id, joined_at=now)
        .on_conflict_do_update(
            index_elements=[CrawlMember.crawl_id, CrawlMember.user_id],
            set_={"joined_at": now, "has_left": False},
            where=CrawlMember.has_left.is_(True),
        )
        .returning(CrawlMember.user_id)
    )
    return added_id is not None


async def mark_member_left(session: AsyncSession, crawl_id: UUID, user_id: UUID) -> None:
    await session.execute(
        update(CrawlMember)
        .where(CrawlMember.crawl_id == crawl_id, CrawlMember.user_id == user_id)
        .values(has_left=True)
    )


async def has_member_left(session: AsyncSession, crawl_id: UUID, user_id: UUID) -> bool:
    has_left = exists().where(
        CrawlMember.crawl_id == crawl_id, CrawlMember.user_id == user_id, CrawlMember.has_left
    )
    return bool(await session.scalar(select(has_left)))


def _has_member(user_id: UUID) -> ColumnElement[bool]:
    return Crawl.id.in_(
        select(CrawlMember.crawl_id).where(CrawlMember.user_id == user_id, ~CrawlMember.has_left)
    )


async def _list_crawls(session: AsyncSession, *conditions: ColumnElement[bool]) -> list[Crawl]:
    crawls = await session.scalars(_SELECT_CRAWLS.where(*conditions))
    return list(crawls.unique())
