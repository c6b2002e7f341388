"""Template filters. They round as the app does, so that a page and a phone agree."""

import math
from datetime import date


def _round_half_up(value: float) -> int:
    return math.floor(value + 0.5)


def round_to_minutes(duration_s: float) -> int:
    return max(1, _round_half_up(duration_s / 60))


def format_duration(duration_s: float) -> str:
    hour_count, minute_count = divmod(round_to_minutes(duration_s), 60)
    if hour_count == 0:
        return f"{minute_count} min"
    return f"{hour_count} h {minute_count} min" if minute_count else f"{hour_count} h"


def format_distance(distance_m: float) -> str:
    rounded_m = _round_half_up(distance_m / 10) * 10
    if rounded_m < 1000:
        return f"{rounded_m} m"
    if distance_m < 10_000:
        return f"{_round_half_up(distance_m / 100) / 10:g} km"
    return f"{_round_half_up(distance_m / 1000):,} km"


def format_date(value: date) -> str:
    return f"{value:%a} {value.day} {value:%b}"
