import pytest
from hypothesis import given
from hypothesis.strategies import text

from ginnel.pubs.names import normalize_name


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("The Fox & Hounds", "fox and hounds"),
        ("Fox&Hounds", "fox and hounds"),
        ("Whitelock’s", "whitelocks"),
        ("Tafarn Tŷ Gwyn", "tafarn ty gwyn"),
        ("  Stoke-on-Trent ", "stoke on trent"),
        ("Saint John's", "st johns"),
        ("Theatre Royal", "theatre royal"),
        ("Against the Grain", "against the grain"),
        ("The", "the"),
    ],
)
def test_normalize_name(name: str, expected: str) -> None:
    assert normalize_name(name) == expected


@given(text(alphabet="ab %_\\\N{FULLWIDTH PERCENT SIGN}\N{FULLWIDTH LOW LINE}"))
def test_a_normalized_name_holds_no_like_metacharacter(name: str) -> None:
    assert set(normalize_name(name)).isdisjoint("%_\\")
