"""Turns an `opening_hours` tag into periods that repeat every week."""

import functools
import re
from datetime import datetime, timedelta
from typing import NamedTuple

from opening_hours import OpeningHours, validate

MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY

# Any Monday serves.
_WEEK_START = datetime.fromisoformat("2024-01-01")

_DAY = r"(?:Mo|Tu|We|Th|Fr|Sa|Su|PH)"
_DAYS = rf"(?:{_DAY}[,-]?)+"
_TIME = r"\d\d:\d\d"
_START_TIME = r"(?:[01]\d|2[0-3]):\d\d"
_ALL_DAY = "00:00-24:00"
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
    rf"(?:24/7|(?P<days>{_DAYS}))? ?(?:(?P<times>(?:{_START_TIME}-{_TIME},?)+)|(?P<closed>closed))?"
)
_TIME_SPAN = re.compile(rf"({_TIME})-({_TIME})")


class OpeningPeriod(NamedTuple):
    """Minutes from Monday 00:00. The week's last period may end after `MINUTES_PER_WEEK`."""

    start_minute: int
    end_minute: int


class _WeeklyRule(NamedTuple):
    days: str
    # Minutes from the midnight that starts each of `days`; empty when closed.
    spans: list[tuple[int, int]]
    replaces_earlier_rules: bool


@functools.cache
def parse_opening_periods(text: str) -> tuple[OpeningPeriod, ...] | None:
    """Return sorted, merged periods, or None unless `text` gives the same hours for every week."""
    rules = _parse_weekly_rules(text)
    periods = [period for day_index in range(7) for period in _list_day_periods(rules, day_index)]
    return tuple(_merge_periods(periods)) if periods else None


def _parse_weekly_rules(text: str) -> list[_WeeklyRule]:
    """Return no rules if any is in doubt. Holiday rules are dropped, as most weeks have none."""
    for pattern, replacement in _COMMON_TYPOS:
        text = pattern.sub(replacement, text)
    if not validate(text):
        return []

    rules: list[_WeeklyRule] = []
    for separator, rule in _RULE.findall(str(OpeningHours(text))):
        if _HOLIDAY_RULE.fullmatch(rule):
            continue
        match = _WEEKLY_RULE.fullmatch(rule)
        if match is None or _is_likely_mistake(rule, text, is_first=not rules):
            return []
        spans = [] if match["closed"] else _parse_spans(match["times"] or _ALL_DAY)
        rules.append(_WeeklyRule(match["days"] or "Mo-Su", spans, separator == "; " or not spans))
    return rules


def _is_likely_mistake(rule: str, text: str, *, is_first: bool) -> bool:
    """Detect valid syntax that, on real pubs, nearly always means something else."""
    # "Su 12:00-10:30" would stay open until 10:30 on Monday.
    has_12_hour_clock = any("09:00" <= end <= start for start, end in _TIME_SPAN.findall(rule))
    # "Th-Su" would be open all day and night.
    lacks_times = re.fullmatch(_DAYS, rule) is not None and _ALL_DAY not in text
    # The second rule of "Mo 12:00-14:00; 18:00-23:00" would override the first.
    lacks_days = not is_first and re.match(_DAYS, rule) is None
    return has_12_hour_clock or lacks_times or lacks_days


def _parse_spans(times: str) -> list[tuple[int, int]]:
    spans = [(_parse_minute(start), _parse_minute(end)) for start, end in _TIME_SPAN.findall(times)]
    return [(start, end if end > start else end + MINUTES_PER_DAY) for start, end in spans]


def _parse_minute(time: str) -> int:
    hours, minutes = time.split(":")
    return int(hours) * 60 + int(minutes)


def _list_day_periods(rules: list[_WeeklyRule], day_index: int) -> list[OpeningPeriod]:
    """List the periods that start on one day.

    Hours after midnight belong to the day on which they start. The library's `intervals` assigns
    them to the next day instead, which gives wrong results wherever one rule overrides another.
    """
    day = _WEEK_START + timedelta(days=day_index)
    spans: list[tuple[int, int]] = []
    for rule in rules:
        if OpeningHours(rule.days).is_open(day):
            spans = rule.spans if rule.replaces_earlier_rules else spans + rule.spans
    offset = day_index * MINUTES_PER_DAY
    return [OpeningPeriod(offset + start, offset + end) for start, end in spans]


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
