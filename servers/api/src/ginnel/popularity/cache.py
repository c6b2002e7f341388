import asyncio
from collections.abc import Awaitable, Callable
from datetime import datetime, timedelta

from ginnel.popularity.repository import Ranking
from ginnel.popularity.schemas import RankingKind

CACHE_LIFETIME = timedelta(minutes=1)
# Counting fewer rows than this takes a few milliseconds, so such a ranking is always fresh.
MIN_CACHED_ROW_COUNT = 10_000


class UkRankingCache:
    """Keeps the order of the UK-wide rankings, each of which counts a whole table."""

    def __init__(self) -> None:
        self._entries: dict[RankingKind, tuple[Ranking, datetime]] = {}
        self._locks = {kind: asyncio.Lock() for kind in RankingKind}

    async def get_ranking(
        self, kind: RankingKind, now: datetime, load_ranking: Callable[[], Awaitable[Ranking]]
    ) -> Ranking:
        # The lock lets one request reload an expired ranking while the others wait for it.
        async with self._locks[kind]:
            if kind in self._entries:
                ranking, expires_at = self._entries[kind]
                if now < expires_at:
                    return ranking
            ranking = await load_ranking()
            if ranking.counted_row_count >= MIN_CACHED_ROW_COUNT:
                self._entries[kind] = (ranking, now + CACHE_LIFETIME)
            return ranking
