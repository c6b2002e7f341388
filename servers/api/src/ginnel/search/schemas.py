from typing import Annotated

from pydantic import Field

from ginnel.core.schemas import ApiModel, Text
from ginnel.pubs.schemas import OptionalPositionQuery, PubResponse


class SearchQuery(OptionalPositionQuery):
    q: Annotated[Text, Field(min_length=2, max_length=100)]


class Place(ApiModel):
    name: str
    label: str = Field(description="Tells places of the same name apart")
    lat: float
    lon: float


class SearchResponse(ApiModel):
    places: list[Place]
    pubs: list[PubResponse]
