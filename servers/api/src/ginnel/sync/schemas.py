from abc import abstractmethod
from typing import Annotated

from pydantic import Field, SkipValidation

from ginnel.core.errors import ErrorCode
from ginnel.core.schemas import ApiModel, Timestamp
from ginnel.pubs.schemas import PubResponse

MAX_PUSH_COUNT = 200

Cursor = Annotated[str, Field(pattern=r"^[0-9]{1,18}$", description="Opaque; server-issued.")]


class DeviceWrite(ApiModel):
    sent_at: Timestamp | None = Field(
        default=None,
        description="The device's clock at this attempt, from which its offset is measured.",
    )


class Change(ApiModel):
    """The whole state of one record at `updated_at`, in the clock of the requesting device."""

    updated_at: Timestamp

    @abstractmethod
    def get_key(self) -> str:
        """Return what identifies the record among the user's records of its type."""

    @abstractmethod
    def get_pub_id(self) -> str | None:
        """Return the id of the pub that the record refers to."""


class SyncRequest[ChangeT: Change](DeviceWrite):
    # The service validates each item, so that an invalid one does not fail the batch.
    changes: list[SkipValidation[ChangeT]] = Field(max_length=MAX_PUSH_COUNT)
    cursor: Cursor | None = None


class RejectedChange(ApiModel):
    index: int = Field(description="Index into the request's changes.")
    error_code: ErrorCode
    message: str


class SyncResponse[ChangeT: Change](ApiModel):
    changes: list[ChangeT] = Field(
        description="Records written after the cursor, and the winner of each lost conflict."
    )
    pubs: list[PubResponse] = Field(description="The pubs that changes refer to.")
    rejected: list[RejectedChange]
    cursor: Cursor
    has_more: bool
