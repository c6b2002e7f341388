"""Turns an `opening_hours` tag into periods that repeat every week."""

import functools
import re
from datetime import datetime, timedelta
from typing import NamedTuple

from opening_hours import OpeningHours, State, validate

MINUTES_PER_WEEK = 7 * 24 * 60

# Any Monday serves. It is naive, so that periods are wall-clock times with no clock change.
_WEEK_START = datetime.fromisoformat("2024-01-01")

_DAY = r"(?:Mo|Tu|We|Th|Fr|Sa|Su|PH)"
_TIME = r"\d\d:\d\d"
_COMMON_TYPOS = [
    (re.compile(r"\s+"), " "),
    (re.compile(rf"({_DAY}) ?([,-]) ?(?={_DAY})"), r"\1\2"),  # "Mo-Su, PH 12:00-23:00"
    (re.compile(rf"({_DAY})(?=\d)"), r"\1 "),  # "Fr16:00-22:00"
    (re.compile(rf"({_TIME})[, ](?={_DAY})"), r"\1, "),  # "Fr 17:00-22:00,Sa 12:00-22:00"
]

# These match the library's canonical spelling of an expression.
_RULE = re.compile(r"(?P<separator>^|[;,] )(?P<rule>.+?)(?=[;,] |$)")
_HOLIDAY_RULE = re.compile(r"(?:(?:PH|easter|Dec 2[456]|Dec 31|Jan 0?1)[,-]?)+(?: .+)?")
_WEEKLY_RULE = re.compile(
    rf"(?:24/7|(?P<days>(?:{_DAY}[,-]?)+))? ?(?:(?:{_TIME}-{_TIME},?)+)? ?(?:closed)?"
)


class OpeningPeriod(NamedTuple):
    """Minutes from Monday 00:00. The week's last period may end after `MINUTES_PER_WEEK`."""

    start_minute: int
    end_minute: int


@functools.cache
def parse_opening_periods(text: str) -> tuple[OpeningPeriod, ...] | None:
    """Return sorted, merged periods, or None unless `text` gives the same hours for every week."""
    rules = _parse_weekly_rules(text)
    if not rules:
        return None
    periods = [period for day_index in range(7) for period in _list_day_periods(rules, day_index)]
    return tuple(_merge_periods(periods)) if periods else None


def _parse_weekly_rules(text: str) -> list[tuple[str, str]] | None:
    """Return (separator, rule) pairs. Holiday rules are dropped, as they leave most weeks alone."""
    for pattern, replacement in _COMMON_TYPOS:
        text = pattern.sub(replacement, text)
    if not validate(text):
        return None

    rules: list[tuple[str, str]] = []
    for separator, rule in _RULE.findall(str(OpeningHours(text))):
        if _HOLIDAY_RULE.fullmatch(rule):
            continue
        match = _WEEKLY_RULE.fullmatch(rule)
        # A later rule with no days is a typo that overrides the rest: "Mo 12:00-14:00; 18:00-23:00"
        if match is None or (rules and match["days"] is None):
            return None
        rules.append((separator if rules else "", rule.replace("24/7", "Mo-Su")))
    return rules


def _list_day_periods(rules: list[tuple[str, str]], day_index: int) -> list[OpeningPeriod]:
    """List the periods that start on one day.

    Every rule is restricted to that date. Otherwise the next day's rule would replace the hours
    after midnight, as the OSM specification requires and no publican means.
    """
    day = _WEEK_START + timedelta(days=day_index)
    expression = "".join(f"{separator}Jan {day:%d} {rule}" for separator, rule in rules)
    intervals = OpeningHours(expression).intervals(day, day + timedelta(days=2))
    return [
        OpeningPeriod(_get_minute_of_week(start), _get_minute_of_week(end))
        for start, end, state, _comment in intervals
        if state == State.OPEN
    ]


def _get_minute_of_week(instant: datetime) -> int:
    return (instant - _WEEK_START) // timedelta(minutes=1)


def _merge_periods(periods: list[OpeningPeriod]) -> list[OpeningPeriod]:
    merged: list[OpeningPeriod] = []
    for period in sorted(periods):
        if merged and period.start_minute <= merged[-1].end_minute:
            merged[-1] = _extend_period(merged[-1], period.end_minute)
        else:
            merged.append(period)

    # Sunday night continues into Monday morning.
    while len(merged) > 1 and merged[0].start_minute + MINUTES_PER_WEEK <= merged[-1].end_minute:
        first_period = merged.pop(0)
        merged[-1] = _extend_period(merged[-1], first_period.end_minute + MINUTES_PER_WEEK)

    is_always_open = merged[0].end_minute - merged[0].start_minute >= MINUTES_PER_WEEK
    return [OpeningPeriod(0, MINUTES_PER_WEEK)] if is_always_open else merged


def _extend_period(period: OpeningPeriod, end_minute: int) -> OpeningPeriod:
    return OpeningPeriod(period.start_minute, max(period.end_minute, end_minute))
