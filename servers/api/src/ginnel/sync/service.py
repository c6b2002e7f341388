"""Push and pull for one collection of a user's records.

Each write takes the next version from a counter on the user's row, which stays locked until
commit. One user's versions therefore become visible in ascending order, and a cursor, the
highest version that a device has pulled, never passes a row that commits later.
"""

from collections.abc import Collection, Mapping
from datetime import datetime
from typing import Protocol
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.accounts import service as accounts_service
from ginnel.accounts.models import Login
from ginnel.pubs import service as pubs_service
from ginnel.pubs.schemas import PubResponse
from ginnel.sync.device_clock import calibrate_device_clock
from ginnel.sync.schemas import Change, SyncRequest, SyncResponse
from ginnel.sync.validation import collect_pub_ids, validate_changes

PULL_PAGE_SIZE = 500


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

    async def delete_changes(self, session: AsyncSession, user_id: UUID) -> None:
        """Delete all of the user's records, tombstones included."""


async def sync_changes[ChangeT: Change](
    session: AsyncSession,
    repository: ChangeRepository[ChangeT],
    change_type: type[ChangeT],
    login: Login,
    request: SyncRequest[ChangeT],
    now: datetime,
) -> SyncResponse[ChangeT]:
    pushed_changes, rejections = await validate_changes(session, change_type, request.changes)
    user = await accounts_service.lock_account(session, login.user_id)
    clock = await calibrate_device_clock(session, login, request.sent_at, now)

    if pushed_changes:
        changes_by_version = {
            version: _replace_updated_at(change, clock.convert_to_server_time(change.updated_at))
            for version, change in enumerate(pushed_changes, start=user.sync_version + 1)
        }
        user.sync_version = max(changes_by_version)
        await repository.upsert_changes(session, user.id, changes_by_version, now)

    cursor = int(request.cursor or 0)
    page = await repository.list_changes_after(session, user.id, cursor, PULL_PAGE_SIZE)
    stored_changes = list(page.values())
    # A pushed change may have lost to a record that is not on this page.
    pushed_by_key = {change.get_key(): change for change in pushed_changes}
    if missing_keys := pushed_by_key.keys() - {change.get_key() for change in stored_changes}:
        stored_changes += await repository.list_changes_by_key(session, user.id, missing_keys)

    device_changes = (
        _replace_updated_at(change, clock.convert_to_device_time(change.updated_at))
        for change in stored_changes
    )
    pulled_changes = [
        change for change in device_changes if change != pushed_by_key.get(change.get_key())
    ]
    return SyncResponse(
        changes=pulled_changes,
        pubs=await _list_referenced_pubs(session, collect_pub_ids(pulled_changes), now),
        rejected=rejections,
        cursor=str(max(page, default=cursor)),
        has_more=len(page) == PULL_PAGE_SIZE,
    )


async def delete_server_copy[ChangeT: Change](
    session: AsyncSession, repository: ChangeRepository[ChangeT], user_id: UUID
) -> None:
    # Waits for an upload in progress, whose rows would otherwise survive.
    await accounts_service.lock_account(session, user_id)
    await repository.delete_changes(session, user_id)


def _replace_updated_at[ChangeT: Change](change: ChangeT, updated_at: datetime) -> ChangeT:
    return change.model_copy(update={"updated_at": updated_at})


async def _list_referenced_pubs(
    session: AsyncSession, pub_ids: set[str], now: datetime
) -> list[PubResponse]:
    pubs_by_id = await pubs_service.get_pubs_by_id(session, pub_ids, now)
    # A pub that an import has merged into another keeps the id by which the record refers to it.
    return [pub.model_copy(update={"id": pub_id}) for pub_id, pub in pubs_by_id.items()]
