import re
import secrets
from datetime import date, datetime

import pytest

from ginnel.crawls.share_codes import generate_share_code, is_code_expired, parse_share_code


def test_codes_have_six_characters_without_ambiguous_ones() -> None:
    assert all(re.fullmatch("[A-HJ-NP-Z2-9]{6}", generate_share_code()) for _ in range(1000))


def test_reserved_code_is_never_issued(monkeypatch: pytest.MonkeyPatch) -> None:
    characters = iter("ZZZZZZH4WQ9D")
    monkeypatch.setattr(secrets, "choice", lambda _alphabet: next(characters))

    assert generate_share_code() == "H4WQ9D"


@pytest.mark.parametrize(
    "text", ["H4WQ9D", "h4wq9d", " h4w q9d\n", "H4W-Q9D", "H4W–Q9D", "H4W\xa0Q9D"]
)
def test_code_is_read_in_any_case_with_separators(text: str) -> None:
    assert parse_share_code(text) == "H4WQ9D"


@pytest.mark.parametrize("text", ["", "H4WQ9", "H4WQ9DD", "H4WQ90", "H4WQ9\x00"])
def test_malformed_code_is_none(text: str) -> None:
    assert parse_share_code(text) is None


@pytest.mark.parametrize(
    ("crawl_date", "now", "expected"),
    [
        ("2027-01-16", "2027-01-23T23:59:59Z", False),
        ("2027-01-16", "2027-01-24T00:00:00Z", True),
        ("2027-07-16", "2027-07-23T22:59:59Z", False),
        ("2027-07-16", "2027-07-23T23:00:00Z", True),
    ],
)
def test_code_expires_at_uk_midnight_after_seven_days(
    crawl_date: str, now: str, expected: bool
) -> None:
    assert is_code_expired(date.fromisoformat(crawl_date), datetime.fromisoformat(now)) is expected
