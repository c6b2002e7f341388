from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from ginnel.core.schemas import ApiModel, Text, Timestamp
from ginnel.pubs.schemas import PubId
from ginnel.sync.schemas import Change, SyncRequest, SyncResponse


class DrinkContent(ApiModel):
    """What the user logged. The device derives the units."""

    type: Literal["pint", "half", "craftAle", "cider", "wine", "spirit", "other"]
    name: Annotated[Text, Field(max_length=100)]
    volume_ml: Annotated[int, Field(ge=1, le=2000)]
    abv: Annotated[float, Field(ge=0, le=80)]
    rating: Annotated[int, Field(ge=1, le=5)] | None
    notes: Annotated[Text, Field(max_length=500)] | None
    pub_id: PubId | None
    crawl_id: UUID | None
    logged_at: Timestamp


class DrinkChange(Change):
    """A drink, or with null content its deletion."""

    id: UUID
    content: DrinkContent | None

    def get_key(self) -> str:
        return str(self.id)

    def get_pub_id(self) -> str | None:
        return self.content.pub_id if self.content else None


class DrinkSyncRequest(SyncRequest[DrinkChange]):
    pass


class DrinkSyncResponse(SyncResponse[DrinkChange]):
    pass
