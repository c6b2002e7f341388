"""The ways in which a normalised query can be read."""

import re
import string
from typing import NamedTuple

MIN_ONE_EDIT_QUERY_LENGTH = 3
# One typo leaves a longer text with enough trigrams to be found by similarity.
MAX_ONE_EDIT_QUERY_LENGTH = 16
MAX_PLACE_WORD_COUNT = 4

EDIT_ALPHABET = string.ascii_lowercase + " "
POSTCODE_PATTERN = re.compile(r"(?P<district>[a-z]{1,2}\d[a-z\d]?) ?(\d[a-z]{0,2})?")
GENERIC_NAME_PATTERN = re.compile(r"pubs?|bars?|central|((city|town) )?centre")
TRAILING_PREPOSITION_PATTERN = re.compile(r" (in|near|at)$")


class QuerySplit(NamedTuple):
    pub_name: str
    place_name: str

    @property
    def is_place_only(self) -> bool:
        """True for "pubs in bath" and "leeds city centre", which name no pub."""
        return GENERIC_NAME_PATTERN.fullmatch(self.pub_name) is not None


def list_one_edit_variants(text: str) -> list[str]:
    """List the texts one deletion, transposition, replacement or insertion away from `text`.

    Trigrams miss these in short names: "crwon" shares only two of its six with "crown".
    """
    if not MIN_ONE_EDIT_QUERY_LENGTH <= len(text) <= MAX_ONE_EDIT_QUERY_LENGTH:
        return []
    variants = set()
    for index in range(len(text) + 1):
        head, tail = text[:index], text[index:]
        variants.add(head + tail[1:])
        variants.add(head + tail[1:2] + tail[:1] + tail[2:])
        for character in EDIT_ALPHABET:
            variants.add(head + character + tail[1:])
            variants.add(head + character + tail)
    # Stored names have no leading "the", which a query keeps when the typo is in that word.
    return list({variant.removeprefix("the ") for variant in variants} - {text})


def extract_postcode_district(text: str) -> str | None:
    """Return "ls6" for "ls6", "ls6 2ue" or "ls62ue", and None for any other kind of text."""
    match = POSTCODE_PATTERN.fullmatch(text)
    return match["district"] if match else None


def list_query_splits(text: str) -> list[QuerySplit]:
    """List the readings of `text` as a pub and a place, the longest place name first."""
    words = text.split()
    splits = []
    for word_count in range(min(MAX_PLACE_WORD_COUNT, len(words) - 1), 0, -1):
        leading_name = TRAILING_PREPOSITION_PATTERN.sub("", " ".join(words[:-word_count]))
        splits.append(QuerySplit(leading_name, " ".join(words[-word_count:])))
        splits.append(QuerySplit(" ".join(words[word_count:]), " ".join(words[:word_count])))
    return splits
