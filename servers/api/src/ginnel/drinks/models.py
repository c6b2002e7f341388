from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from ginnel.core.database import Base
from ginnel.sync.models import SyncedRecord


class Drink(SyncedRecord, Base):
    """A synced drink. In a tombstone, every column from `type` onwards is NULL."""

    __tablename__ = "drinks"
    __table_args__ = (Index("ix_drinks_user_id_version", "user_id", "version"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[str | None]
    name: Mapped[str | None]
    volume_ml: Mapped[int | None] = mapped_column(SmallInteger)
    abv: Mapped[float | None]
    rating: Mapped[int | None] = mapped_column(SmallInteger)
    notes: Mapped[str | None]
    # No foreign keys: the pub id may be an alias, and the crawl may never have been shared.
    pub_id: Mapped[str | None]
    crawl_id: Mapped[UUID | None]
    logged_at: Mapped[datetime | None]
