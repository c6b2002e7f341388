from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from ginnel.accounts.models import User
from ginnel.core.database import Base
from ginnel.pubs.models import Pub
from ginnel.pubs.reports.schemas import ReportableFeature, Weekday


class QuizReport(Base):
    __tablename__ = "quiz_reports"
    __table_args__ = (Index(None, "pub_id", "created_at", "day"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    pub_id: Mapped[str] = mapped_column(ForeignKey(Pub.id), primary_key=True)
    created_at: Mapped[datetime] = mapped_column(primary_key=True)
    day: Mapped[Weekday]


class FeatureReport(Base):
    """One account's vote on whether a pub has a feature."""

    __tablename__ = "feature_reports"
    __table_args__ = (Index(None, "pub_id", "feature", "is_present"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    pub_id: Mapped[str] = mapped_column(ForeignKey(Pub.id), primary_key=True)
    feature: Mapped[ReportableFeature] = mapped_column(primary_key=True)
    is_present: Mapped[bool]
