"""Who may see or change a crawl: anyone with its code, its members, and its owner."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

import limits
from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.core.errors import ErrorCode, ForbiddenError, NotFoundError
from ginnel.core.rate_limits import RateLimiter
from ginnel.crawls import repository
from ginnel.crawls.models import Crawl
from ginnel.crawls.share_codes import is_code_expired, parse_share_code

# Lets 30 guests behind one Wi-Fi router mistype three times each, while a guesser gets 500 of
# 32^6 codes a day.
FAILED_LOOKUP_LIMITS = limits.parse_many("100 per 15 minutes; 500 per day")


class CodeNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.CODE_NOT_FOUND, "share code is unknown or expired")


class NotCrawlOwnerError(ForbiddenError):
    def __init__(self, crawl_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_CRAWL_OWNER, f"crawl {crawl_id} belongs to another user")


@dataclass(frozen=True)
class ShareCodeLookup:
    """Resolves share codes for one client, and counts only its failures."""

    session: AsyncSession
    rate_limiter: RateLimiter
    client_address: str
    now: datetime

    async def get_crawl(self, code_text: str) -> Crawl:
        share_code = parse_share_code(code_text)
        crawl = (
            await repository.find_crawl_by_code(self.session, share_code) if share_code else None
        )
        # Releases the connection before the wait for Redis.
        await self.session.commit()

        if crawl is None or is_code_expired(crawl.date, self.now):
            for limit in FAILED_LOOKUP_LIMITS:
                await self.rate_limiter.consume(limit, "failed_lookup", self.client_address)
            raise CodeNotFoundError
        # Valid codes are refused too: otherwise a guesser could carry on and ignore each 429.
        # The check follows the query, so that it counts the failures of concurrent requests.
        for limit in FAILED_LOOKUP_LIMITS:
            await self.rate_limiter.check(limit, "failed_lookup", self.client_address)
        return crawl


async def get_joined_crawl(session: AsyncSession, crawl_id: UUID, user_id: UUID) -> Crawl:
    crawl = await repository.find_joined_crawl(session, crawl_id, user_id)
    if crawl is None:
        if await repository.has_member_left(session, crawl_id, user_id):
            raise NotFoundError(ErrorCode.NOT_CRAWL_MEMBER, f"the user has left crawl {crawl_id}")
        raise NotFoundError(
            ErrorCode.CRAWL_NOT_FOUND, f"crawl {crawl_id} does not exist or has not been joined"
        )
    return crawl


async def get_owned_crawl(session: AsyncSession, crawl_id: UUID, user_id: UUID) -> Crawl:
    crawl = await get_joined_crawl(session, crawl_id, user_id)
    if crawl.owner_id != user_id:
        raise NotCrawlOwnerError(crawl_id)
    return crawl
