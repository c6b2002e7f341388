import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field, field_validator

from ginnel.core.schemas import ApiModel, Text, Timestamp
from ginnel.pubs.schemas import PubId, PubResponse
from ginnel.sync.schemas import DeviceWrite

MIN_STOP_COUNT = 2
MAX_STOP_COUNT = 15
DEFAULT_MINUTES_PER_STOP = 45

StartTime = Annotated[
    str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$", description="HH:mm in UK time.")
]


class PlannedStop(ApiModel):
    id: UUID
    pub_id: PubId
    position: Annotated[int, Field(ge=0, le=MAX_STOP_COUNT)]


class CrawlPlan(DeviceWrite):
    model_config = ConfigDict(str_strip_whitespace=True)

    name: Annotated[Text, Field(min_length=1, max_length=60)]
    date: Annotated[dt.date, Field(ge=dt.date(2000, 1, 1), lt=dt.date(2100, 1, 1))]
    start_time: StartTime | None = None
    minutes_per_stop: Annotated[int, Field(ge=5, le=240)] = DEFAULT_MINUTES_PER_STOP
    stops: list[PlannedStop] = Field(min_length=MIN_STOP_COUNT, max_length=MAX_STOP_COUNT)
    updated_at: Timestamp

    @field_validator("stops")
    @classmethod
    def require_distinct_stops(cls, stops: list[PlannedStop]) -> list[PlannedStop]:
        for name, field in PlannedStop.model_fields.items():
            if len({getattr(stop, name) for stop in stops}) < len(stops):
                raise ValueError(f"each stop must have a distinct {field.alias}")
        return stops


class CrawlPublishRequest(CrawlPlan):
    id: UUID


class SharedStop(PlannedStop):
    pub: PubResponse


class CrawlPreview(ApiModel):
    """What anyone who has the code may see."""

    id: UUID
    name: str
    date: dt.date
    start_time: StartTime | None
    minutes_per_stop: int
    stops: list[SharedStop]
    share_code: str
    share_url: str
    code_valid_until: dt.date = Field(description="The last UK day on which the code works.")
    member_count: int = Field(description="Includes the owner.")


class SharedCrawl(CrawlPreview):
    """What a member may see. Timestamps are in the clock of the requesting device."""

    is_owner: bool
    updated_at: Timestamp
    owner_stop_id: UUID | None
    owner_stop_updated_at: Timestamp | None


class CrawlListResponse(ApiModel):
    crawls: list[SharedCrawl]


class ProgressRequest(DeviceWrite):
    owner_stop_id: UUID | None = Field(description="Null hides the owner's progress.")
    updated_at: Timestamp | None = Field(default=None, description="Defaults to now.")


class SocketCredentials(ApiModel):
    token: str


class CrawlUpdatedEvent(ApiModel):
    type: Literal["crawl_updated"] = "crawl_updated"
    crawl_id: UUID


class HeartbeatEvent(ApiModel):
    type: Literal["heartbeat"] = "heartbeat"
