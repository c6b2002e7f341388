from datetime import date

import pytest

from ginnel.pages.itinerary import calculate_arrival_times
from ginnel.routing.schemas import Leg

TEN_MINUTE_LEG = Leg(distance_m=800, duration_s=600, polyline="", steps=[], is_estimate=False)


@pytest.mark.parametrize(
    ("crawl_date", "expected_times"),
    [
        pytest.param(date(2027, 1, 16), ["23:30", "00:50", "02:10"], id="ordinary night"),
        pytest.param(date(2027, 3, 27), ["23:30", "00:50", "03:10"], id="clocks go forward"),
        pytest.param(date(2027, 10, 30), ["23:30", "00:50", "01:10"], id="clocks go back"),
    ],
)
def test_arrival_times_follow_the_uk_clock(crawl_date: date, expected_times: list[str]) -> None:
    assert calculate_arrival_times(crawl_date, "23:30", 70, [TEN_MINUTE_LEG] * 2) == expected_times
