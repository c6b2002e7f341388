import pytest

from ginnel.osm.contact import parse_address, parse_phone, parse_postcode, parse_website


@pytest.mark.parametrize(
    ("tags", "expected_address"),
    [
        (
            {"addr:housenumber": "4", "addr:street": "Mill Lane", "addr:postcode": "LS1 6HB"},
            "4 Mill Lane, LS1 6HB",
        ),
        ({"addr:street": "Mill Lane", "addr:city": "Leeds"}, "Mill Lane, Leeds"),
        ({"addr:village": "Bardsey", "addr:city": "Leeds"}, "Bardsey"),
        ({"addr:housenumber": "4"}, None),
    ],
)
def test_address_joins_its_parts(tags: dict[str, str], expected_address: str | None) -> None:
    assert parse_address(tags, default_locality=None) == expected_address


def test_tagged_locality_outranks_the_default() -> None:
    assert parse_address({"addr:city": "Leeds"}, default_locality="Holbeck") == "Leeds"


@pytest.mark.parametrize(
    ("value", "expected_postcode"),
    [("ls62ue", "LS6 2UE"), ("LS62 2UE", "LS62 2UE"), ("W1T  4JE", "W1T 4JE"), ("Leeds", None)],
)
def test_postcode_is_standardised(value: str, expected_postcode: str | None) -> None:
    assert parse_postcode({"addr:postcode": value}) == expected_postcode


@pytest.mark.parametrize("key", ["phone", "contact:phone"])
def test_phone_is_the_first_number(key: str) -> None:
    assert parse_phone({key: "0113 496 0001; 0113 496 0002"}) == "0113 496 0001"


@pytest.mark.parametrize(
    ("tags", "expected_url"),
    [
        ({"website": "http://example.com/pub"}, "http://example.com/pub"),
        ({"contact:website": "www.example.com"}, "https://www.example.com/"),
        ({"website": "javascript:alert(1)"}, None),
        ({"website": "ftp://example.com"}, None),
        ({"website": "see facebook"}, None),
    ],
)
def test_website_is_http_or_https(tags: dict[str, str], expected_url: str | None) -> None:
    assert parse_website(tags) == expected_url
