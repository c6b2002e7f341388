import re
from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

# PostgreSQL's text type cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")
MIN_TIMESTAMP_YEAR = 1970
MAX_TIMESTAMP_YEAR = 2999
COORDINATE_DECIMAL_PLACES = 7


class ApiModel(BaseModel):
    """Base of every request and response: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
    )


def _check_text(text: str) -> str:
    if UNSTORABLE_CHARACTER_PATTERN.search(text):
        raise ValueError("must not contain NUL or a lone surrogate")
    return text


def _convert_to_utc(timestamp: datetime) -> datetime:
    # The bounds keep date arithmetic from overflowing.
    if not MIN_TIMESTAMP_YEAR <= timestamp.year <= MAX_TIMESTAMP_YEAR:
        raise ValueError(
            f"year must be between {MIN_TIMESTAMP_YEAR} and {MAX_TIMESTAMP_YEAR}, "
            f"got {timestamp.year}"
        )
    return timestamp.astimezone(UTC)


def _format_timestamp(timestamp: datetime) -> str:
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def _round_degrees(degrees: float) -> float:
    # PostgreSQL's trigonometry raises an underflow error for values such as 1e-320.
    return round(degrees, COORDINATE_DECIMAL_PLACES)


Text = Annotated[str, AfterValidator(_check_text)]
Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(_convert_to_utc),
    PlainSerializer(_format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
Latitude = Annotated[float, Field(ge=-90, le=90), AfterValidator(_round_degrees)]
Longitude = Annotated[float, Field(ge=-180, le=180), AfterValidator(_round_degrees)]
