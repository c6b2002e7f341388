from fastapi import APIRouter, Depends

from ginnel.accounts.dependencies import LoginDep, UserIdDep, limit_account_requests
from ginnel.core.dependencies import NowDep, SessionDep
from ginnel.core.errors import describe_errors
from ginnel.marks import repository
from ginnel.marks.schemas import MarkChange, MarkSyncRequest, MarkSyncResponse
from ginnel.sync import service
from ginnel.sync.schemas import SyncResponse

router = APIRouter(
    prefix="/marks",
    tags=["marks"],
    dependencies=[Depends(limit_account_requests)],
    responses=describe_errors(401, 429),
)


@router.post("/sync", response_model=MarkSyncResponse)
async def sync_marks(
    body: MarkSyncRequest, login: LoginDep, session: SessionDep, now: NowDep
) -> SyncResponse[MarkChange]:
    """Push changed marks, and pull a page of those written after the cursor."""
    return await service.sync_changes(session, repository, MarkChange, login, body, now)


@router.delete("", status_code=204)
async def delete_marks(user_id: UserIdDep, session: SessionDep) -> None:
    """Remove the server's copy. No tombstones are written, so no device loses a mark."""
    await service.delete_server_copy(session, repository, user_id)
