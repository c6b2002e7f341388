from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from ginnel.accounts.dependencies import LoginDep, limit_account_requests
from ginnel.core.dependencies import (
    ClientAddressDep,
    LookupRateLimiterDep,
    NowDep,
    RedisDep,
    SessionDep,
    SettingsDep,
)
from ginnel.crawls.access import ShareCodeLookup
from ginnel.crawls.event_bus import CrawlEventBus
from ginnel.crawls.presenter import CrawlPresenter
from ginnel.crawls.progress_store import ProgressStore
from ginnel.crawls.service import CrawlService


async def get_event_bus(connection: HTTPConnection) -> CrawlEventBus:
    event_bus: CrawlEventBus = connection.app.state.crawl_event_bus
    return event_bus


async def get_progress_store(redis: RedisDep, settings: SettingsDep) -> ProgressStore:
    return ProgressStore(redis, settings.redis_key_prefix)


EventBusDep = Annotated[CrawlEventBus, Depends(get_event_bus)]
ProgressStoreDep = Annotated[ProgressStore, Depends(get_progress_store)]


async def get_crawl_service(
    session: SessionDep,
    event_bus: EventBusDep,
    progress_store: ProgressStoreDep,
    login: LoginDep,
    now: NowDep,
    _rate_limit: Annotated[None, Depends(limit_account_requests)],
) -> CrawlService:
    return CrawlService(session, event_bus, progress_store, login, now)


async def get_presenter(
    session: SessionDep, progress_store: ProgressStoreDep, settings: SettingsDep, now: NowDep
) -> CrawlPresenter:
    return CrawlPresenter(session, progress_store, settings.public_url, now)


async def get_share_code_lookup(
    session: SessionDep,
    rate_limiter: LookupRateLimiterDep,
    client_address: ClientAddressDep,
    now: NowDep,
) -> ShareCodeLookup:
    return ShareCodeLookup(session, rate_limiter, client_address, now)


CrawlServiceDep = Annotated[CrawlService, Depends(get_crawl_service)]
PresenterDep = Annotated[CrawlPresenter, Depends(get_presenter)]
ShareCodeLookupDep = Annotated[ShareCodeLookup, Depends(get_share_code_lookup)]
