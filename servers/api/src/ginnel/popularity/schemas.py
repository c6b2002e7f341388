from enum import StrEnum, auto

from pydantic import Field

from ginnel.core.geo import Circle
from ginnel.core.schemas import ApiModel
from ginnel.pubs.schemas import DEFAULT_RADIUS_M, OptionalPositionQuery, PubResponse, RadiusM


class RankingKind(StrEnum):
    TRENDING = auto()
    POPULAR = auto()


class RankingScope(StrEnum):
    NEARBY = auto()
    UK = auto()


class RankingQuery(OptionalPositionQuery):
    radius: RadiusM = DEFAULT_RADIUS_M

    @property
    def area(self) -> Circle | None:
        return Circle(self.position, self.radius) if self.position else None


class RankedPub(PubResponse):
    week_saves: int = Field(description="Accounts that saved the pub in the last 7 days")
    week_crawl_adds: int = Field(
        description="Accounts that added the pub to a shared crawl in the last 7 days"
    )
    total_saves: int


class RankingResponse(ApiModel):
    pubs: list[RankedPub]
    scope: RankingScope
