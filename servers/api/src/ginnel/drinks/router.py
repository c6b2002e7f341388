from fastapi import APIRouter, Depends

from ginnel.accounts.dependencies import LoginDep, UserIdDep, limit_account_requests
from ginnel.core.dependencies import NowDep, SessionDep
from ginnel.core.errors import describe_errors
from ginnel.drinks import repository
from ginnel.drinks.schemas import DrinkChange, DrinkSyncRequest, DrinkSyncResponse
from ginnel.sync import service
from ginnel.sync.schemas import SyncResponse

router = APIRouter(
    prefix="/drinks",
    tags=["drinks"],
    dependencies=[Depends(limit_account_requests)],
    responses=describe_errors(401, 429),
)


@router.post("/sync", response_model=DrinkSyncResponse)
async def sync_drinks(
    body: DrinkSyncRequest, login: LoginDep, session: SessionDep, now: NowDep
) -> SyncResponse[DrinkChange]:
    """Push changed drinks, and pull a page of those written after the cursor."""
    return await service.sync_changes(session, repository, DrinkChange, login, body, now)


@router.delete("", status_code=204)
async def delete_drinks(user_id: UserIdDep, session: SessionDep) -> None:
    """Remove the server's copy. No tombstones are written, so no device loses a drink."""
    await service.delete_server_copy(session, repository, user_id)
