from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ginnel.accounts.models import User


class SyncedRecord:
    """Mixin with the columns that the sync protocol needs."""

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    # In server time; decides conflicts.
    updated_at: Mapped[datetime]
    # Issued from User.sync_version; orders pulls.
    version: Mapped[int] = mapped_column(BigInteger)
