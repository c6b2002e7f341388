import re
import secrets
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

# Without I, O, 0 and 1, which are easily misread.
SHARE_CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
SHARE_CODE_LENGTH = 6
# Never issued, so that it is a reliable example of an unknown code.
RESERVED_SHARE_CODE = "ZZZZZZ"
VALIDITY_AFTER_CRAWL_DATE = timedelta(days=7)

UK_TIME_ZONE = ZoneInfo("Europe/London")
_SHARE_CODE_PATTERN = re.compile(f"[{SHARE_CODE_ALPHABET}]{{{SHARE_CODE_LENGTH}}}")
# Whitespace, the hyphen, and the typographic dashes that keyboards substitute for it.
_SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015]")


def generate_share_code() -> str:
    while True:
        code = "".join(secrets.choice(SHARE_CODE_ALPHABET) for _ in range(SHARE_CODE_LENGTH))
        if code != RESERVED_SHARE_CODE:
            return code


def parse_share_code(text: str) -> str | None:
    code = _SEPARATOR_PATTERN.sub("", text).upper()
    return code if _SHARE_CODE_PATTERN.fullmatch(code) else None


def calculate_last_valid_date(crawl_date: date) -> date:
    return crawl_date + VALIDITY_AFTER_CRAWL_DATE


def is_code_expired(crawl_date: date, now: datetime) -> bool:
    return now.astimezone(UK_TIME_ZONE).date() > calculate_last_valid_date(crawl_date)
