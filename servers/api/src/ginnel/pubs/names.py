import re
import unicodedata

APOSTROPHE_PATTERN = re.compile(r"['‘’ʼ`´]")
WORD_PATTERN = re.compile(r"[^\W_]+")
WORD_REPLACEMENTS = {"saint": "st"}


def normalize_name(name: str) -> str:
    """Return the form in which names and queries are compared.

    Case, accents, apostrophes, punctuation and a leading "The" are dropped, and "&" becomes
    "and": "The Fox & Hounds" gives "fox and hounds". The result holds only letters, digits and
    single spaces, so it is safe inside a LIKE pattern.
    """
    decomposed = unicodedata.normalize("NFKD", APOSTROPHE_PATTERN.sub("", name)).casefold()
    unaccented = "".join(
        character for character in decomposed if not unicodedata.combining(character)
    )
    words = WORD_PATTERN.findall(unaccented.replace("&", " and "))
    return " ".join(WORD_REPLACEMENTS.get(word, word) for word in words).removeprefix("the ")
