from itertools import pairwise

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from ginnel.osm.opening_hours import MINUTES_PER_WEEK, OpeningPeriod, parse_opening_periods

DAYS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"]

rules = st.builds(
    "{} {:02}:00-{:02}:00".format, st.sampled_from(DAYS), st.integers(0, 23), st.integers(0, 30)
)


def create_period(day: str, start_hour: float, end_hour: float) -> OpeningPeriod:
    day_start_hour = DAYS.index(day) * 24
    return OpeningPeriod(
        round((day_start_hour + start_hour) * 60), round((day_start_hour + end_hour) * 60)
    )


def test_overnight_hours_survive_the_next_days_rule() -> None:
    periods = parse_opening_periods("Sa 12:00-02:00; Su 12:00-22:30")

    assert periods == (create_period("Sa", 12, 26), create_period("Su", 12, 22.5))


@pytest.mark.parametrize(
    ("text", "expected_period"),
    [
        ("Mo,Tu,We,Th,Su 08:00-24:00; Fr,Sa 08:00-25:00", create_period("Fr", 8, 25)),
        ("Su-Th 10:00-23:00, Fr-Sa 10:00-02:00", create_period("Mo", 10, 23)),
        ("Mo 12:00-15:00,17:00-23:00", create_period("Mo", 17, 23)),
        ("11:00-00:00", create_period("We", 11, 24)),
        ("Su 18:00-02:00", create_period("Su", 18, 26)),
        ("Mo 00:00-02:00; Su 18:00-24:00", create_period("Su", 18, 26)),
        ("Fr 18:00-24:00; Sa 00:00-03:00", create_period("Fr", 18, 27)),
    ],
)
def test_weekly_rules_give_the_period(text: str, expected_period: OpeningPeriod) -> None:
    assert expected_period in (parse_opening_periods(text) or ())


def test_later_rule_overrides_an_earlier_one() -> None:
    periods = parse_opening_periods("Mo-We 12:00-01:00; Tu off; We 17:00-22:00")

    assert periods == (create_period("Mo", 12, 25), create_period("We", 17, 22))


@pytest.mark.parametrize("text", ["24/7", "Mo-Su 00:00-24:00", "Mo-Su 06:00-06:00"])
def test_always_open_is_one_period(text: str) -> None:
    assert parse_opening_periods(text) == (OpeningPeriod(0, MINUTES_PER_WEEK),)


@pytest.mark.parametrize(
    "text",
    [
        "Fr 12:00-23:00,Sa 12:00-23:00",
        "Fr 12:00-23:00 Sa 12:00-23:00",
        "Fr, Sa 12:00 - 23:00",
        "Fr-Sa12:00-23:00",
        "Fr 12:00-23:00;\nSa 12:00-23:00",
    ],
)
def test_common_typos_are_tolerated(text: str) -> None:
    assert parse_opening_periods(text) == (create_period("Fr", 12, 23), create_period("Sa", 12, 23))


@pytest.mark.parametrize(
    "text", ["Fr 12:00-23:00; PH off", "Fr, PH 12:00-23:00", "Fr 12:00-23:00; Dec 25 off"]
)
def test_holiday_rules_leave_the_usual_week(text: str) -> None:
    assert parse_opening_periods(text) == (create_period("Fr", 12, 23),)


@pytest.mark.parametrize(
    "text",
    [
        "Open from 2pm 7 days a week",
        "Apr-Oct Mo-Su 12:00-23:00",
        "Mo-Su 12:00-23:00; Nov-Mar Mo off",
        "Fr[1] 15:00-19:00",
        "Mo-Su 17:00+",
        "sunrise-sunset",
        'Mo-Su "by appointment"',
        "Mo,Tu off",
        "Th-Su",
        "Mo-Sa 11:00-23:00; Su 12:00-10:30",
        "Mo 12:00-14:00; 18:00-23:00",
    ],
)
def test_hours_are_unknown_unless_every_week_is_certain(text: str) -> None:
    assert parse_opening_periods(text) is None


@settings(derandomize=True, deadline=None)
@given(st.lists(rules, min_size=1).map(", ".join))
def test_periods_are_sorted_and_separate(text: str) -> None:
    boundaries = [minute for period in parse_opening_periods(text) or () for minute in period]

    assert all(earlier < later for earlier, later in pairwise(boundaries))
