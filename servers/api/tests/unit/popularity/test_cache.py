import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from ginnel.popularity.cache import CACHE_LIFETIME, MIN_CACHED_ROW_COUNT, UkRankingCache
from ginnel.popularity.repository import Ranking
from ginnel.popularity.schemas import RankingKind
from tests.support.clock import START_TIME


@pytest.mark.parametrize(
    ("row_count", "second_kind", "age", "expected_load_count"),
    [
        pytest.param(MIN_CACHED_ROW_COUNT, RankingKind.POPULAR, CACHE_LIFETIME / 2, 1, id="reused"),
        pytest.param(MIN_CACHED_ROW_COUNT, RankingKind.POPULAR, CACHE_LIFETIME, 2, id="expired"),
        pytest.param(MIN_CACHED_ROW_COUNT, RankingKind.TRENDING, timedelta(), 2, id="other kind"),
        pytest.param(MIN_CACHED_ROW_COUNT - 1, RankingKind.POPULAR, timedelta(), 2, id="small"),
    ],
)
def test_only_a_large_recent_ranking_is_reused(
    row_count: int, second_kind: RankingKind, age: timedelta, expected_load_count: int
) -> None:
    cache = UkRankingCache()
    load_ranking = AsyncMock(return_value=Ranking(["node/1"], row_count))

    asyncio.run(cache.get_ranking(RankingKind.POPULAR, START_TIME, load_ranking))
    asyncio.run(cache.get_ranking(second_kind, START_TIME + age, load_ranking))

    assert load_ranking.await_count == expected_load_count
