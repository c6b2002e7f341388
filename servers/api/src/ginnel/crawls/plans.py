"""Stores the plans that owners upload. Every `updated_at` here is in server time."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.core.errors import ConflictError, ErrorCode, InvalidRequestError, NotFoundError
from ginnel.crawls import access, repository, share_codes
from ginnel.crawls.models import Crawl, CrawlStop
from ginnel.crawls.schemas import CrawlPlan, CrawlPublishRequest, PlannedStop
from ginnel.pubs import service as pubs_service

MAX_OWNED_CRAWL_COUNT = 500


async def create_crawl(
    session: AsyncSession,
    plan: CrawlPublishRequest,
    owner_id: UUID,
    updated_at: datetime,
    now: datetime,
) -> None:
    if await repository.count_owned_crawls(session, owner_id) >= MAX_OWNED_CRAWL_COUNT:
        raise ConflictError(
            ErrorCode.CRAWL_LIMIT_REACHED,
            f"an account may own at most {MAX_OWNED_CRAWL_COUNT} shared crawls",
        )
    if tombstone := await repository.find_tombstone(session, plan.id, owner_id):
        if updated_at <= tombstone.deleted_at:
            raise NotFoundError(
                ErrorCode.CRAWL_NOT_FOUND, f"crawl {plan.id} was deleted after its updatedAt"
            )
        await repository.delete_tombstone(session, tombstone)

    await _insert_with_unused_code(session, plan, owner_id, updated_at)
    await repository.add_member(session, plan.id, owner_id, now)
    crawl = await access.get_joined_crawl(session, plan.id, owner_id)
    await _replace_stops(session, crawl, plan.stops, now)


async def apply_plan(
    session: AsyncSession, crawl: Crawl, plan: CrawlPlan, updated_at: datetime, now: datetime
) -> None:
    await _replace_stops(session, crawl, plan.stops, now)
    crawl.name = plan.name
    crawl.date = plan.date
    crawl.start_time = plan.start_time
    crawl.minutes_per_stop = plan.minutes_per_stop
    crawl.updated_at = updated_at


async def _insert_with_unused_code(
    session: AsyncSession, plan: CrawlPublishRequest, owner_id: UUID, updated_at: datetime
) -> None:
    while True:
        share_code = share_codes.generate_share_code()
        if await repository.insert_crawl(session, plan, owner_id, share_code, updated_at):
            return
        is_id_taken = await repository.lock_against_deletion(session, plan.id)
        if is_id_taken:
            raise access.NotCrawlOwnerError(plan.id)


async def _replace_stops(
    session: AsyncSession, crawl: Crawl, planned_stops: list[PlannedStop], now: datetime
) -> None:
    pub_ids = await _resolve_pub_ids(session, [stop.pub_id for stop in planned_stops])
    # A pub that stays keeps its row, so that reordering does not count as adding it again.
    stored_stops = {stop.pub_id: stop for stop in crawl.stops}
    stops = []
    for planned_stop, pub_id in zip(planned_stops, pub_ids, strict=True):
        stop = stored_stops.get(pub_id) or CrawlStop(pub_id=pub_id, added_at=now)
        stop.id = planned_stop.id
        stop.position = planned_stop.position
        stops.append(stop)
    crawl.stops = stops


async def _resolve_pub_ids(session: AsyncSession, requested_ids: list[str]) -> list[str]:
    canonical_ids = await pubs_service.resolve_pub_ids(session, requested_ids)
    for pub_id in requested_ids:
        if pub_id not in canonical_ids:
            raise NotFoundError(ErrorCode.PUB_NOT_FOUND, f"no pub has the id {pub_id}")
    if len(set(canonical_ids.values())) < len(requested_ids):
        raise InvalidRequestError(
            ErrorCode.VALIDATION_FAILED, "stops contain two ids of the same pub"
        )
    return [canonical_ids[pub_id] for pub_id in requested_ids]
