from pydantic import Field

from ginnel.core.schemas import ApiModel

POLYLINE_PRECISION = 6


class Step(ApiModel):
    instruction: str
    distance_m: int
    point_index: int = Field(description="Index of the polyline point at which the step begins.")


class Leg(ApiModel):
    distance_m: int
    duration_s: int
    polyline: str = Field(description=f"Encoded polyline with precision {POLYLINE_PRECISION}.")
    steps: list[Step]
    is_estimate: bool = Field(description="True for a straight line, which has no steps.")


class Route(ApiModel):
    legs: list[Leg]


class DistanceMatrix(ApiModel):
    distances_m: list[list[int]] = Field(description="Indexed by origin, then by destination.")
    is_estimate: bool = Field(description="True when any distance is a straight line.")
