import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey, SmallInteger, false
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from ginnel.accounts.models import User
from ginnel.core.database import Base
from ginnel.pubs.models import Pub


class CrawlStop(Base):
    __tablename__ = "crawl_stops"

    crawl_id: Mapped[UUID] = mapped_column(
        ForeignKey("crawls.id", ondelete="CASCADE"), primary_key=True
    )
    pub_id: Mapped[str] = mapped_column(ForeignKey(Pub.id), primary_key=True)
    # Chosen by the owner's device; members' progress follows it across edits.
    id: Mapped[UUID]
    position: Mapped[int] = mapped_column(SmallInteger)
    # When the server first received this pub in this crawl.
    added_at: Mapped[dt.datetime]


class CrawlMember(Base):
    """A user who has joined a crawl. The owner is a member too."""

    __tablename__ = "crawl_members"

    crawl_id: Mapped[UUID] = mapped_column(
        ForeignKey("crawls.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    joined_at: Mapped[dt.datetime]
    # Ends access. The row stays, so that the user's other devices can tell this from a deletion.
    has_left: Mapped[bool] = mapped_column(server_default=false())


class Crawl(Base):
    """The plan of a shared crawl. Progress stays on each member's device."""

    __tablename__ = "crawls"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    # Unique among expired crawls too, because moving the date revives a code.
    share_code: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    date: Mapped[dt.date]
    # HH:mm in UK time.
    start_time: Mapped[str | None]
    minutes_per_stop: Mapped[int] = mapped_column(SmallInteger)
    updated_at: Mapped[dt.datetime]

    stops: Mapped[list[CrawlStop]] = relationship(
        cascade="all, delete-orphan", lazy="joined", order_by=CrawlStop.position
    )
    member_count: Mapped[int] = query_expression()

    def has_stop(self, stop_id: UUID) -> bool:
        return any(stop.id == stop_id for stop in self.stops)


class CrawlTombstone(Base):
    """Keeps a late upload from republishing a crawl that its owner has deleted."""

    __tablename__ = "crawl_tombstones"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    crawl_id: Mapped[UUID] = mapped_column(primary_key=True)
    deleted_at: Mapped[dt.datetime]
