from enum import StrEnum
from typing import Annotated, Self

from pydantic import Field, field_validator, model_validator

from ginnel.core.geo import Circle, Coordinate
from ginnel.core.schemas import ApiModel, Latitude, Longitude
from ginnel.pubs.models import PubKind
from ginnel.pubs.reports.schemas import Weekday

PUB_ID_PATTERN = r"^(node|way|relation)/[0-9]{1,19}$"
DEFAULT_RADIUS_M = 1500
DEFAULT_PUB_LIMIT = 100
MAX_PUB_LIMIT = 500

PubId = Annotated[str, Field(pattern=PUB_ID_PATTERN, examples=["node/123"])]
RadiusM = Annotated[float, Field(ge=100, le=20_000, description="Metres")]


class PubFeature(StrEnum):
    BEER_GARDEN = "beerGarden"
    DOG_FRIENDLY = "dogFriendly"
    OUTDOOR_SEATING = "outdoorSeating"
    REAL_ALE = "realAle"
    FOOD = "food"
    WHEELCHAIR = "wheelchair"


class PubFilter(StrEnum):
    BEER_GARDEN = "beerGarden"
    DOG_FRIENDLY = "dogFriendly"
    QUIZ = "quiz"
    OUTDOOR_SEATING = "outdoorSeating"
    REAL_ALE = "realAle"
    FOOD = "food"
    WHEELCHAIR = "wheelchair"


class OpeningPeriod(ApiModel):
    """UK wall-clock minutes from Monday 00:00. A Sunday night period may end after 10080."""

    start_minute: int
    end_minute: int


class Pub(ApiModel):
    """A pub or bar. A feature that is unknown is false and is listed in `unknownFeatures`."""

    id: str
    name: str
    kind: PubKind
    lat: float
    lon: float
    address: str | None
    opening_hours: str | None
    opening_periods: list[OpeningPeriod] | None
    beer_garden: bool
    dog_friendly: bool
    outdoor_seating: bool
    real_ale: bool
    food: bool
    wheelchair: bool
    unknown_features: list[PubFeature]
    phone: str | None
    website: str | None
    quiz_reports: int = Field(description="Quiz reports in the last 60 days")
    quiz_day: Weekday | None
    is_closed: bool


# The class name is the OpenAPI name. Python code uses this one, since the model is also `Pub`.
PubResponse = Pub


class OptionalPositionQuery(ApiModel):
    lat: Latitude | None = None
    lon: Longitude | None = None

    @model_validator(mode="after")
    def check_position(self) -> Self:
        if (self.lat is None) != (self.lon is None):
            raise ValueError("lat and lon must be given together")
        return self

    @property
    def position(self) -> Coordinate | None:
        return None if self.lat is None or self.lon is None else Coordinate(self.lat, self.lon)


class AreaQuery(ApiModel):
    lat: Latitude
    lon: Longitude
    radius: RadiusM = DEFAULT_RADIUS_M

    @property
    def area(self) -> Circle:
        return Circle(Coordinate(self.lat, self.lon), self.radius)


class NearbyPubsQuery(AreaQuery):
    filters: list[PubFilter] = Field(
        default=[], description="Comma-separated or repeated; a pub must match all of them"
    )
    limit: int = Field(default=DEFAULT_PUB_LIMIT, ge=1, le=MAX_PUB_LIMIT)
    include_bars: bool = False

    @field_validator("filters", mode="before")
    @classmethod
    def split_on_commas(cls, values: list[str]) -> list[str]:
        return [name for value in values for name in value.replace(",", " ").split()]


class NearbyPubsResponse(ApiModel):
    pubs: list[PubResponse]
    total_count: int = Field(description="Matching pubs in the radius, before `limit` applies")
    unknown_count: int = Field(description="Pubs left out only because a feature is unknown")
