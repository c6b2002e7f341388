import pytest

from ginnel.search.terms import (
    QuerySplit,
    extract_postcode_district,
    list_one_edit_variants,
    list_query_splits,
)


@pytest.mark.parametrize("typo", ["crwon", "crwn", "croown", "crowm", "cr own", "teh crown"])
def test_variants_undo_one_typo(typo: str) -> None:
    assert "crown" in list_one_edit_variants(typo)


def test_two_letters_have_no_variants() -> None:
    assert list_one_edit_variants("ox") == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("ls12", "ls12"),
        ("ls12ue", "ls1"),
        ("ls12 2ue", "ls12"),
        ("w1t 4jg", "w1t"),
        ("ec1a1bb", "ec1a"),
        ("leeds", None),
    ],
)
def test_extract_postcode_district(text: str, expected: str | None) -> None:
    assert extract_postcode_district(text) == expected


def test_the_longest_place_name_is_tried_first() -> None:
    splits = list_query_splits("crown far headingley")

    assert splits.index(QuerySplit("crown", "far headingley")) < splits.index(
        QuerySplit("crown far", "headingley")
    )


def test_one_word_has_no_splits() -> None:
    assert list_query_splits("york") == []
