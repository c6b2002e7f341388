from collections.abc import Collection, Mapping
from datetime import datetime
from typing import Protocol
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.sync.schemas import Change


class ChangeRepository[ChangeT: Change](Protocol):
    """The storage of one collection. Its timestamps are in server time."""

    async def upsert_changes(
        self,
        session: AsyncSession,
        user_id: UUID,
        changes_by_version: Mapping[int, ChangeT],
        now: datetime,
    ) -> None:
        """Store each change that is strictly newer than the stored record."""

    async def list_changes_after(
        self, session: AsyncSession, user_id: UUID, version: int, limit: int
    ) -> dict[int, ChangeT]:
        """Return the first `limit` records above `version`, keyed by their versions."""

    async def list_changes_by_key(
        self, session: AsyncSession, user_id: UUID, keys: Collection[str]
    ) -> list[ChangeT]:
        """Return the records whose `Change.get_key` is in `keys`."""

    async def count_changes(self, session: AsyncSession, user_id: UUID) -> int:
        """Count the user's records, tombstones included."""

    async def delete_changes(self, session: AsyncSession, user_id: UUID) -> None:
        """Delete all of the user's records, tombstones included."""
