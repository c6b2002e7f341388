from collections.abc import Collection, Iterable, Sequence

from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.accounts.models import User
from ginnel.core.errors import ErrorCode
from ginnel.pubs import service as pubs_service
from ginnel.sync.repository import ChangeRepository
from ginnel.sync.schemas import Change, RejectedChange

# Per account and collection, tombstones included. The batch that reaches it is stored whole.
RECORD_QUOTA = 100_000


async def validate_changes[ChangeT: Change](
    session: AsyncSession,
    repository: ChangeRepository[ChangeT],
    change_type: type[ChangeT],
    user: User,
    items: Sequence[object],
) -> tuple[list[ChangeT], list[RejectedChange]]:
    """Split `items` into the changes to store and rejections."""
    changes_by_index, rejections = _parse_items(change_type, items)
    changes = changes_by_index.values()
    pub_ids = collect_pub_ids(changes)
    unknown_pub_ids = pub_ids.difference(await pubs_service.resolve_pub_ids(session, pub_ids))
    keys_over_quota = await _find_keys_over_quota(session, repository, user, changes)

    valid_changes: list[ChangeT] = []
    for index, change in changes_by_index.items():
        if change.get_pub_id() in unknown_pub_ids:
            message = f"no pub has the id {change.get_pub_id()}"
            rejections.append(_reject_item(index, ErrorCode.PUB_NOT_FOUND, message))
        elif change.get_key() in keys_over_quota:
            message = f"the account has reached its quota of {RECORD_QUOTA} records"
            rejections.append(_reject_item(index, ErrorCode.SYNC_QUOTA_REACHED, message))
        else:
            valid_changes.append(change)
    return valid_changes, rejections


def collect_pub_ids(changes: Iterable[Change]) -> set[str]:
    return {pub_id for change in changes if (pub_id := change.get_pub_id()) is not None}


def _parse_items[ChangeT: Change](
    change_type: type[ChangeT], items: Sequence[object]
) -> tuple[dict[int, ChangeT], list[RejectedChange]]:
    changes_by_index: dict[int, ChangeT] = {}
    rejections: list[RejectedChange] = []
    for index, item in enumerate(items):
        try:
            changes_by_index[index] = change_type.model_validate(item)
        except ValidationError as error:
            first_error = error.errors()[0]
            field_path = ".".join(str(part) for part in ("changes", index, *first_error["loc"]))
            message = f"{field_path}: {first_error['msg']}"
            rejections.append(_reject_item(index, ErrorCode.VALIDATION_FAILED, message))
    return changes_by_index, rejections


async def _find_keys_over_quota[ChangeT: Change](
    session: AsyncSession,
    repository: ChangeRepository[ChangeT],
    user: User,
    changes: Collection[ChangeT],
) -> set[str]:
    """Return the keys of new records once the quota is reached. Stored ones stay editable."""
    # Every record has taken a version, so a low sync_version makes the count unnecessary.
    if not changes or user.sync_version < RECORD_QUOTA:
        return set()
    if await repository.count_changes(session, user.id) < RECORD_QUOTA:
        return set()
    keys = {change.get_key() for change in changes}
    stored_changes = await repository.list_changes_by_key(session, user.id, keys)
    return keys - {change.get_key() for change in stored_changes}


def _reject_item(index: int, error_code: ErrorCode, message: str) -> RejectedChange:
    return RejectedChange(index=index, error_code=error_code, message=message)
