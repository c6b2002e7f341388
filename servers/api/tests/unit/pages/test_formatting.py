import pytest

from ginnel.pages.formatting import format_distance, format_duration


@pytest.mark.parametrize(
    ("distance_m", "expected"), [(125, "130 m"), (996, "1 km"), (1450, "1.5 km"), (34_400, "34 km")]
)
def test_distance_is_rounded_half_up(distance_m: int, expected: str) -> None:
    assert format_distance(distance_m) == expected


@pytest.mark.parametrize(
    ("duration_s", "expected"), [(0, "1 min"), (150, "3 min"), (3590, "1 h"), (3900, "1 h 5 min")]
)
def test_duration_is_rounded_to_at_least_one_minute(duration_s: int, expected: str) -> None:
    assert format_duration(duration_s) == expected
