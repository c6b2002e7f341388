from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from ginnel.core.database import Base
from ginnel.sync.models import SyncedRecord


class PubMark(SyncedRecord, Base):
    """A user's saves of one pub. With both flags false, the row is a tombstone."""

    __tablename__ = "pub_marks"
    __table_args__ = (Index("ix_pub_marks_user_id_version", "user_id", "version"),)

    # The id that the device knows. No foreign key, because it may be an alias.
    pub_id: Mapped[str] = mapped_column(primary_key=True)
    favourite: Mapped[bool]
    want_to_visit: Mapped[bool]
    # When the server received the change that made the pub saved; NULL in a tombstone.
    saved_at: Mapped[datetime | None]
