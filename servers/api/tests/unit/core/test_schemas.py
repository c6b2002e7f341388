import pytest
from pydantic import ValidationError

from ginnel.core.schemas import ApiModel, Text, Timestamp


class Note(ApiModel):
    text: Text = ""
    written_at: Timestamp | None = None


@pytest.mark.parametrize("text", ["a\x00b", "\ud83c", "a\udf7a"])
def test_text_refuses_what_postgresql_cannot_store(text: str) -> None:
    with pytest.raises(ValidationError):
        Note(text=text)


def test_text_keeps_emoji_and_line_breaks() -> None:
    assert Note(text="🍺\nlovely").text == "🍺\nlovely"


def test_a_timestamp_is_serialized_in_utc_with_milliseconds() -> None:
    note = Note.model_validate({"writtenAt": "2027-06-01T20:00:00+01:00"})

    assert note.model_dump(mode="json")["writtenAt"] == "2027-06-01T19:00:00.000Z"


@pytest.mark.parametrize(
    "timestamp", ["2027-06-01T20:00:00", "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00"]
)
def test_a_naive_or_extreme_timestamp_is_refused(timestamp: str) -> None:
    with pytest.raises(ValidationError):
        Note.model_validate({"writtenAt": timestamp})
