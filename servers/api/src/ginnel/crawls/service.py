from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.accounts import service as accounts_service
from ginnel.accounts.models import Login
from ginnel.core.errors import ConflictError, ErrorCode, NotFoundError
from ginnel.crawls import access, plans, repository
from ginnel.crawls.event_bus import CrawlEventBus
from ginnel.crawls.models import Crawl
from ginnel.crawls.progress_store import OwnerProgress, ProgressStore
from ginnel.crawls.schemas import CrawlPlan, CrawlPublishRequest, ProgressRequest
from ginnel.sync.device_clock import calibrate_device_clock


@dataclass(frozen=True)
class CrawlService:
    """One signed-in user's operations on shared crawls.

    Only the owner changes a plan, so the lock on their account serialises its edits.
    """

    session: AsyncSession
    event_bus: CrawlEventBus
    progress_store: ProgressStore
    login: Login
    now: datetime

    async def list_crawls(self) -> list[Crawl]:
        return await repository.list_joined_crawls(self.session, self.login.user_id)

    async def publish_crawl(self, request: CrawlPublishRequest) -> Crawl:
        user = await accounts_service.lock_account(self.session, self.login.user_id)
        if await repository.find_joined_crawl(self.session, request.id, user.id):
            return await self.update_crawl(request.id, request)

        updated_at = await self._convert_to_server_time(request.updated_at, request.sent_at)
        await plans.create_crawl(self.session, request, user.id, updated_at, self.now)
        return await access.get_joined_crawl(self.session, request.id, user.id)

    async def update_crawl(self, crawl_id: UUID, plan: CrawlPlan) -> Crawl:
        """Apply `plan` if it is newer than the stored one, and return whichever won."""
        user = await accounts_service.lock_account(self.session, self.login.user_id)
        crawl = await access.get_owned_crawl(self.session, crawl_id, user.id)
        updated_at = await self._convert_to_server_time(plan.updated_at, plan.sent_at)
        if updated_at <= crawl.updated_at:
            return crawl

        await plans.apply_plan(self.session, crawl, plan, updated_at, self.now)
        await self._commit_and_notify(crawl_id)
        return await access.get_joined_crawl(self.session, crawl_id, user.id)

    async def delete_crawl(self, crawl_id: UUID) -> None:
        user = await accounts_service.lock_account(self.session, self.login.user_id)
        if await repository.find_tombstone(self.session, crawl_id, user.id):
            return
        crawl = await access.get_owned_crawl(self.session, crawl_id, user.id)
        # updated_at can be ahead of now by the clock tolerance.
        deleted_at = max(self.now, crawl.updated_at)
        await repository.replace_with_tombstone(self.session, crawl, deleted_at)
        await self._commit_and_notify(crawl_id)

    async def join_crawl(self, crawl: Crawl) -> Crawl:
        user = await accounts_service.lock_account(self.session, self.login.user_id)
        if not await repository.lock_against_deletion(self.session, crawl.id):
            raise access.CodeNotFoundError
        if await repository.add_member(self.session, crawl.id, user.id, self.now):
            await self._commit_and_notify(crawl.id)
        return await access.get_joined_crawl(self.session, crawl.id, user.id)

    async def leave_crawl(self, crawl_id: UUID) -> None:
        crawl = await repository.find_joined_crawl(self.session, crawl_id, self.login.user_id)
        if crawl is None:
            return
        if crawl.owner_id == self.login.user_id:
            raise ConflictError(
                ErrorCode.OWNER_CANNOT_LEAVE, f"the owner must delete crawl {crawl_id} to leave it"
            )
        await repository.mark_member_left(self.session, crawl_id, self.login.user_id)
        await self._commit_and_notify(crawl_id)

    async def set_progress(self, crawl_id: UUID, request: ProgressRequest) -> None:
        crawl = await access.get_owned_crawl(self.session, crawl_id, self.login.user_id)
        progress = await self._build_progress(crawl, request)
        # Releases the connection before the wait for Redis.
        await self.session.commit()
        await self.progress_store.set_progress(crawl, progress, self.now)
        await self.event_bus.publish_update(crawl_id)

    async def _build_progress(self, crawl: Crawl, request: ProgressRequest) -> OwnerProgress | None:
        stop_id = request.owner_stop_id
        if stop_id is None:
            return None
        if not crawl.has_stop(stop_id):
            raise NotFoundError(ErrorCode.STOP_NOT_FOUND, f"crawl {crawl.id} has no stop {stop_id}")
        if request.updated_at is None:
            return OwnerProgress(stop_id=stop_id, updated_at=self.now)
        updated_at = await self._convert_to_server_time(request.updated_at, request.sent_at)
        return OwnerProgress(stop_id=stop_id, updated_at=min(updated_at, self.now))

    async def _convert_to_server_time(
        self, device_time: datetime, sent_at: datetime | None
    ) -> datetime:
        clock = await calibrate_device_clock(self.session, self.login, sent_at, self.now)
        return clock.convert_to_server_time(device_time)

    async def _commit_and_notify(self, crawl_id: UUID) -> None:
        # Members refetch on the event, so the change must be visible first.
        await self.session.commit()
        await self.event_bus.publish_update(crawl_id)
