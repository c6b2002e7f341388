"""The stop that a crawl's owner has reached. It is a location, so it never enters PostgreSQL."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from pydantic import BaseModel
from redis.asyncio import Redis
from redis.exceptions import RedisError

from ginnel.crawls.models import Crawl

PROGRESS_LIFETIME = timedelta(hours=3)

logger = structlog.get_logger()


class OwnerProgress(BaseModel):
    stop_id: UUID
    updated_at: datetime

    def calculate_time_to_live_s(self, now: datetime) -> int:
        return int((self.updated_at + PROGRESS_LIFETIME - now).total_seconds())


@dataclass(frozen=True)
class ProgressStore:
    redis: Redis
    key_prefix: str

    async def set_progress(
        self, crawl: Crawl, progress: OwnerProgress | None, now: datetime
    ) -> None:
        key = self._build_key(crawl)
        if progress and (time_to_live_s := progress.calculate_time_to_live_s(now)) > 0:
            await self.redis.set(key, progress.model_dump_json(), ex=time_to_live_s)
        else:
            await self.redis.delete(key)

    async def get_progress_by_crawl_id(
        self, crawls: Sequence[Crawl], now: datetime
    ) -> dict[UUID, OwnerProgress]:
        """Return current progress. Without Redis there is none, so that plans stay readable."""
        if not crawls:
            return {}
        try:
            values = await self.redis.mget([self._build_key(crawl) for crawl in crawls])
        except RedisError:
            logger.warning("crawl_progress_unavailable")
            return {}

        progress_by_crawl_id = {}
        for crawl, value in zip(crawls, values, strict=True):
            if value is None:
                continue
            progress = OwnerProgress.model_validate_json(value)
            if progress.calculate_time_to_live_s(now) > 0 and crawl.has_stop(progress.stop_id):
                progress_by_crawl_id[crawl.id] = progress
        return progress_by_crawl_id

    def _build_key(self, crawl: Crawl) -> str:
        # Not the id: anyone with a copy of a deleted crawl can publish it under the same id.
        return f"{self.key_prefix}:crawl_progress:{crawl.share_code}"
