import pytest

from ginnel.routing.instructions import format_instruction


@pytest.mark.parametrize(
    "instruction",
    [
        "Turn left onto Mill Lane/A61.",
        "Turn left onto B6157/Mill Lane.",
        "Turn left onto Mill Lane/A61. Continue on Mill Lane.",
        "Turn left onto Mill Lane/A61/A58. Continue on A61.",
    ],
)
def test_street_is_named_once_without_its_road_number(instruction: str) -> None:
    assert format_instruction(instruction) == "Turn left onto Mill Lane"


def test_unnamed_road_keeps_its_number() -> None:
    assert format_instruction("Turn left onto A61.") == "Turn left onto A61"


@pytest.mark.parametrize(
    ("instruction", "expected_instruction"),
    [
        ("Move left onto Mill Lane.", "Bear left onto Mill Lane"),
        ("Walk west on the walkway.", "Walk west on the footpath"),
        ("Turn right onto the crosswalk.", "Turn right onto the crossing"),
    ],
)
def test_wording_is_british(instruction: str, expected_instruction: str) -> None:
    assert format_instruction(instruction) == expected_instruction
