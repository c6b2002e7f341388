from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.accounts.models import Login
from ginnel.crawls.models import Crawl
from ginnel.crawls.progress_store import ProgressStore
from ginnel.crawls.schemas import CrawlPreview, SharedCrawl, SharedStop
from ginnel.crawls.share_codes import calculate_last_valid_date
from ginnel.pubs.schemas import PubResponse
from ginnel.sync.device_clock import DeviceClock
from ginnel.sync.referenced_pubs import get_referenced_pubs


@dataclass(frozen=True)
class CrawlPresenter:
    """Builds the two views of a crawl: the public preview and a member's."""

    session: AsyncSession
    progress_store: ProgressStore
    public_url: str
    now: datetime

    async def build_preview(self, crawl: Crawl) -> CrawlPreview:
        return self._assemble_preview(crawl, await self._get_pubs_by_id([crawl]))

    async def build_member_view(self, crawl: Crawl, login: Login) -> SharedCrawl:
        [view] = await self.build_member_views([crawl], login)
        return view

    async def build_member_views(self, crawls: Sequence[Crawl], login: Login) -> list[SharedCrawl]:
        pubs_by_id = await self._get_pubs_by_id(crawls)
        # Releases the connection before the wait for Redis.
        await self.session.commit()
        progress_by_crawl_id = await self.progress_store.get_progress_by_crawl_id(crawls, self.now)
        clock = DeviceClock(login.clock_offset, self.now)

        views = []
        for crawl in crawls:
            progress = progress_by_crawl_id.get(crawl.id)
            views.append(
                SharedCrawl(
                    **dict(self._assemble_preview(crawl, pubs_by_id)),
                    is_owner=crawl.owner_id == login.user_id,
                    updated_at=clock.convert_to_device_time(crawl.updated_at),
                    owner_stop_id=progress.stop_id if progress else None,
                    owner_stop_updated_at=(
                        clock.convert_to_device_time(progress.updated_at) if progress else None
                    ),
                )
            )
        return views

    async def _get_pubs_by_id(self, crawls: Sequence[Crawl]) -> dict[str, PubResponse]:
        pub_ids = {stop.pub_id for crawl in crawls for stop in crawl.stops}
        return await get_referenced_pubs(self.session, pub_ids, self.now)

    def _assemble_preview(self, crawl: Crawl, pubs_by_id: dict[str, PubResponse]) -> CrawlPreview:
        stops = [
            SharedStop(
                id=stop.id, pub_id=stop.pub_id, position=stop.position, pub=pubs_by_id[stop.pub_id]
            )
            for stop in crawl.stops
        ]
        return CrawlPreview(
            id=crawl.id,
            name=crawl.name,
            date=crawl.date,
            start_time=crawl.start_time,
            minutes_per_stop=crawl.minutes_per_stop,
            stops=stops,
            share_code=crawl.share_code,
            share_url=f"{self.public_url}/join/{crawl.share_code}",
            code_valid_until=calculate_last_valid_date(crawl.date),
            member_count=crawl.member_count,
        )
