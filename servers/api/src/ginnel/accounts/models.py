from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ginnel.core.database import Base


class User(Base):
    """An account. Foreign keys to it need ON DELETE CASCADE: the purge deletes only this row."""

    __tablename__ = "users"
    __table_args__ = (
        Index("ix_users_deleted_at", "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # NULL once deletion is requested, which frees the address before the purge runs.
    email: Mapped[str | None] = mapped_column(unique=True)
    # The highest version issued to one of this user's marks or drinks.
    sync_version: Mapped[int] = mapped_column(BigInteger, server_default="0")
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


class Login(Base):
    """One signed-in device. Its bearer token is valid only while this row exists."""

    __tablename__ = "logins"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Server time minus device time; see ginnel.sync.device_clock.
    clock_offset: Mapped[timedelta] = mapped_column(default=timedelta(0))
    expires_at: Mapped[datetime] = mapped_column(index=True)


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    DELETE_ACCOUNT = "delete_account"


class EmailCode(Base):
    """The latest code mailed to an address for one purpose."""

    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
