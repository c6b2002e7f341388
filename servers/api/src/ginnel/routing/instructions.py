"""Rewords Valhalla's en-GB instructions for someone on foot in the UK."""

import re

_ROAD_NUMBER = r"[AB]\d+"
_REPLACEMENTS = [
    # "Park Street/A4018" and "A4/Eagle Road": a street sign shows only the name.
    (re.compile(rf"/{_ROAD_NUMBER}\b|\b{_ROAD_NUMBER}/"), ""),
    # "Turn left onto Baldwin Street. Continue on Baldwin Street."
    (re.compile(rf"( on(?:to)? (.+))\. Continue on (?:\2|{_ROAD_NUMBER})\.$"), r"\1"),
    (re.compile(r"^Move (left|right)"), r"Bear \1"),
    (re.compile("the walkway"), "the footpath"),
    (re.compile("the crosswalk"), "the crossing"),
]


def format_instruction(instruction: str) -> str:
    for pattern, replacement in _REPLACEMENTS:
        instruction = pattern.sub(replacement, instruction)
    return instruction.removesuffix(".")
