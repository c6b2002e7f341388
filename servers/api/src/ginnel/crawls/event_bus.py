import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import structlog
from redis.asyncio import Redis
from redis.exceptions import RedisError

from ginnel.crawls.schemas import CrawlUpdatedEvent

RECONNECT_DELAY_S = 1.0
PING_INTERVAL_S = 15.0
MAX_QUEUED_EVENT_COUNT = 16

type EventQueue = asyncio.Queue[CrawlUpdatedEvent]

logger = structlog.get_logger()


class CrawlEventBus:
    """Carries crawl updates to the sockets of every worker, on a Redis channel per crawl."""

    def __init__(self, redis: Redis, key_prefix: str) -> None:
        self._redis = redis
        self._channel_prefix = f"{key_prefix}:crawl_events:"
        self._queues_by_crawl_id: dict[UUID, set[EventQueue]] = {}

    async def publish_update(self, crawl_id: UUID) -> None:
        """Announce a committed change. Without Redis, sockets hear of it when Redis returns."""
        event = CrawlUpdatedEvent(crawl_id=crawl_id)
        try:
            await self._redis.publish(f"{self._channel_prefix}{crawl_id}", event.model_dump_json())
        except RedisError:
            logger.warning("crawl_update_not_published")

    @contextmanager
    def subscribe_to_crawl(self, crawl_id: UUID) -> Iterator[EventQueue]:
        queue: EventQueue = asyncio.Queue(MAX_QUEUED_EVENT_COUNT)
        queues = self._queues_by_crawl_id.setdefault(crawl_id, set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_crawl_id[crawl_id]

    async def relay_events(self) -> None:
        """Pass events from Redis to this worker's subscribers until cancelled."""
        while True:
            try:
                await self._relay_until_disconnected()
            except (RedisError, OSError):
                logger.warning("crawl_event_bus_disconnected")
                await asyncio.sleep(RECONNECT_DELAY_S)

    async def _relay_until_disconnected(self) -> None:
        async with self._redis.pubsub() as pubsub:
            await pubsub.psubscribe(f"{self._channel_prefix}*")
            while True:
                message = await pubsub.get_message(timeout=PING_INTERVAL_S)
                if message is None:
                    # Only a write reveals a connection that the network has silently dropped.
                    await pubsub.ping()
                elif message["type"] == "pmessage":
                    self._deliver_event(CrawlUpdatedEvent.model_validate_json(message["data"]))
                elif message["type"] == "psubscribe":
                    # Any crawl may have changed while there was no subscription.
                    for crawl_id in self._queues_by_crawl_id:
                        self._deliver_event(CrawlUpdatedEvent(crawl_id=crawl_id))

    def _deliver_event(self, event: CrawlUpdatedEvent) -> None:
        for queue in self._queues_by_crawl_id.get(event.crawl_id, ()):
            # A crawl's events are identical, so a client with a full queue misses nothing.
            if not queue.full():
                queue.put_nowait(event)


@asynccontextmanager
async def open_event_bus(redis: Redis, key_prefix: str) -> AsyncIterator[CrawlEventBus]:
    event_bus = CrawlEventBus(redis, key_prefix)
    async with asyncio.TaskGroup() as task_group:
        relay_task = task_group.create_task(event_bus.relay_events())
        yield event_bus
        relay_task.cancel()
