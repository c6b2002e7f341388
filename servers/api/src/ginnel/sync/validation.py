from collections.abc import Sequence

from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.core.errors import ErrorCode
from ginnel.pubs import service as pubs_service
from ginnel.sync.schemas import Change, RejectedChange


async def validate_changes[ChangeT: Change](
    session: AsyncSession, change_type: type[ChangeT], items: Sequence[object]
) -> tuple[list[ChangeT], list[RejectedChange]]:
    """Split `items` into valid changes and rejections."""
    changes_by_index: dict[int, ChangeT] = {}
    rejections: list[RejectedChange] = []
    for index, item in enumerate(items):
        try:
            changes_by_index[index] = change_type.model_validate(item)
        except ValidationError as error:
            rejections.append(_reject_invalid_item(index, error))

    pub_ids = collect_pub_ids(list(changes_by_index.values()))
    unknown_pub_ids = pub_ids.difference(await pubs_service.resolve_pub_ids(session, pub_ids))
    valid_changes: list[ChangeT] = []
    for index, change in changes_by_index.items():
        if change.get_pub_id() in unknown_pub_ids:
            message = f"no pub has the id {change.get_pub_id()}"
            rejections.append(
                RejectedChange(index=index, error_code=ErrorCode.PUB_NOT_FOUND, message=message)
            )
        else:
            valid_changes.append(change)
    return valid_changes, rejections


def collect_pub_ids(changes: Sequence[Change]) -> set[str]:
    return {pub_id for change in changes if (pub_id := change.get_pub_id()) is not None}


def _reject_invalid_item(index: int, error: ValidationError) -> RejectedChange:
    first_error = error.errors()[0]
    field_path = ".".join(str(part) for part in ("changes", index, *first_error["loc"]))
    return RejectedChange(
        index=index,
        error_code=ErrorCode.VALIDATION_FAILED,
        message=f"{field_path}: {first_error['msg']}",
    )
