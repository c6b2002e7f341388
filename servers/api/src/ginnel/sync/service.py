"""Push and pull for one collection of a user's records.

Each write takes the next version from a counter on the user's row, which stays locked until
commit. One user's versions therefore become visible in ascending order, and a cursor, the
highest version that a device has pulled, never passes a row that commits later.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.accounts import service as accounts_service
from ginnel.accounts.models import Login
from ginnel.sync.device_clock import calibrate_device_clock
from ginnel.sync.referenced_pubs import get_referenced_pubs
from ginnel.sync.repository import ChangeRepository
from ginnel.sync.schemas import Change, SyncRequest, SyncResponse
from ginnel.sync.validation import collect_pub_ids, validate_changes

PULL_PAGE_SIZE = 500


async def sync_changes[ChangeT: Change](
    session: AsyncSession,
    repository: ChangeRepository[ChangeT],
    change_type: type[ChangeT],
    login: Login,
    request: SyncRequest[ChangeT],
    now: datetime,
) -> SyncResponse[ChangeT]:
    user = await accounts_service.lock_account(session, login.user_id)
    pushed_changes, rejections = await validate_changes(
        session, repository, change_type, user, request.changes
    )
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
    pubs_by_id = await get_referenced_pubs(session, collect_pub_ids(pulled_changes), now)
    return SyncResponse(
        changes=pulled_changes,
        pubs=list(pubs_by_id.values()),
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
