"""The stop that a crawl's owner has reached. It is a location, so it never enters PostgreSQL."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from pydantic import BaseModel
from redis.asyncio import Redis
from redis.exceptions import RedisError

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
        self, crawl_id: UUID, progress: OwnerProgress | None, now: datetime
    ) -> None:
        key = self._build_key(crawl_id)
        if progress and (time_to_live_s := progress.calculate_time_to_live_s(now)) > 0:
            await self.redis.set(key, progress.model_dump_json(), ex=time_to_live_s)
        else:
            await self.redis.delete(key)

    async def get_progress_by_crawl_id(
        self, crawl_ids: Sequence[UUID], now: datetime
    ) -> dict[UUID, OwnerProgress]:
        """Return unexpired progress. Without Redis there is none, so that plans stay readable."""
        if not crawl_ids:
            return {}
        try:
            values = await self.redis.mget([self._build_key(crawl_id) for crawl_id in crawl_ids])
        except RedisError:
            logger.warning("crawl_progress_unavailable")
            return {}

        progress_by_crawl_id = {}
        for crawl_id, value in zip(crawl_ids, values, strict=True):
            progress = OwnerProgress.model_validate_json(value) if value else None
            if progress and progress.calculate_time_to_live_s(now) > 0:
                progress_by_crawl_id[crawl_id] = progress
        return progress_by_crawl_id

    def _build_key(self, crawl_id: UUID) -> str:
        return f"{self.key_prefix}:crawl_progress:{crawl_id}"
