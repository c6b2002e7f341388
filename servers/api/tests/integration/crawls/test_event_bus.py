import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import closing, contextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import pytest

from ginnel.core.redis import create_redis_client
from ginnel.core.settings import Settings
from ginnel.crawls import event_bus
from ginnel.crawls.event_bus import CrawlEventBus, EventQueue
from ginnel.crawls.schemas import CrawlUpdatedEvent

CRAWL_ID = uuid4()
EVENT_TIMEOUT_S = 30

pytestmark = pytest.mark.anyio


class RedisProxy:
    """Forwards TCP connections to Redis, and drops them during a simulated outage."""

    def __init__(self, redis_url: str) -> None:
        self._url = urlsplit(redis_url)
        self._writers: list[asyncio.StreamWriter] = []
        self._is_available = True

    def build_url(self, port: int) -> str:
        credentials, separator, _ = self._url.netloc.rpartition("@")
        return self._url._replace(netloc=f"{credentials}{separator}127.0.0.1:{port}").geturl()

    @contextmanager
    def simulate_outage(self) -> Iterator[None]:
        self._is_available = False
        for writer in self._writers:
            writer.close()
        yield
        self._is_available = True

    async def handle_connection(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        if not self._is_available:
            writer.close()
            return
        self._writers.append(writer)
        redis_reader, redis_writer = await asyncio.open_connection(
            self._url.hostname, self._url.port or 6379
        )
        await asyncio.gather(copy_stream(reader, redis_writer), copy_stream(redis_reader, writer))


async def copy_stream(reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
    with closing(writer):
        while chunk := await reader.read(4096):
            writer.write(chunk)


@pytest.fixture
def anyio_backend() -> str:
    return "asyncio"


@pytest.fixture
def proxy(settings: Settings) -> RedisProxy:
    return RedisProxy(settings.redis_url)


@pytest.fixture
async def bus(
    proxy: RedisProxy, settings: Settings, monkeypatch: pytest.MonkeyPatch
) -> AsyncIterator[CrawlEventBus]:
    monkeypatch.setattr(event_bus, "RECONNECT_DELAY_S", 0.01)
    with closing(await asyncio.start_server(proxy.handle_connection, "127.0.0.1")) as server:
        async with create_redis_client(
            proxy.build_url(server.sockets[0].getsockname()[1])
        ) as redis:
            yield CrawlEventBus(redis, settings.redis_key_prefix)


@pytest.fixture
async def events(bus: CrawlEventBus) -> AsyncIterator[EventQueue]:
    """The events of `CRAWL_ID`, from the moment that the bus has subscribed to Redis."""
    with bus.subscribe_to_crawl(CRAWL_ID) as events:
        async with asyncio.TaskGroup() as task_group:
            relay_task = task_group.create_task(bus.relay_events())
            await receive_event(events)
            yield events
            relay_task.cancel()


async def receive_event(events: EventQueue) -> CrawlUpdatedEvent:
    return await asyncio.wait_for(events.get(), EVENT_TIMEOUT_S)


async def test_update_of_one_crawl_does_not_reach_another(
    bus: CrawlEventBus, events: EventQueue
) -> None:
    with bus.subscribe_to_crawl(uuid4()) as other_events:
        await bus.publish_update(CRAWL_ID)
        await receive_event(events)

        assert other_events.empty()


async def test_subscriber_that_stops_reading_does_not_block_others(
    bus: CrawlEventBus, events: EventQueue
) -> None:
    with bus.subscribe_to_crawl(CRAWL_ID) as unread_events:
        for _ in range(unread_events.maxsize + 2):
            await bus.publish_update(CRAWL_ID)

            assert await receive_event(events) == CrawlUpdatedEvent(crawl_id=CRAWL_ID)


async def test_update_made_during_an_outage_is_announced_after_it(
    bus: CrawlEventBus, events: EventQueue, proxy: RedisProxy
) -> None:
    with proxy.simulate_outage():
        # Enough failed calls for the Redis client's own single retry to be exhausted.
        for _ in range(5):
            await bus.publish_update(CRAWL_ID)

    assert events.empty()
    assert await receive_event(events) == CrawlUpdatedEvent(crawl_id=CRAWL_ID)
