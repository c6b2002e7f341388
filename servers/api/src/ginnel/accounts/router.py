from fastapi import APIRouter, BackgroundTasks

from ginnel.accounts import service
from ginnel.accounts.dependencies import CodeServiceDep, LoginDep, TokenDep
from ginnel.accounts.models import CodePurpose
from ginnel.accounts.schemas import CodeRequest, SignInResponse, VerifyRequest
from ginnel.accounts.tasks import enqueue_purge
from ginnel.core.dependencies import NowDep, SessionDep, SettingsDep
from ginnel.core.errors import describe_errors

router = APIRouter(tags=["accounts"])


@router.post("/auth/code", status_code=204, responses=describe_errors(429))
async def send_sign_in_code(body: CodeRequest, code_service: CodeServiceDep) -> None:
    """Mail a six-digit code, which replaces the address's previous one."""
    await code_service.send_code(body.email, CodePurpose.SIGN_IN)


@router.post("/auth/verify", responses=describe_errors(400, 429))
async def verify_sign_in_code(
    body: VerifyRequest,
    code_service: CodeServiceDep,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> SignInResponse:
    """Exchange a mailed code for a bearer token. The first sign-in creates the account."""
    await code_service.consume_code(body.email, body.code, CodePurpose.SIGN_IN)
    return await service.create_login(session, body.email, settings.secret_key, now)


@router.post("/auth/sign-out", status_code=204, responses=describe_errors(401))
async def sign_out(login: LoginDep, session: SessionDep) -> None:
    """Revoke the request's token. The account's other tokens stay valid."""
    await service.revoke_login(session, login)


@router.delete("/account", status_code=204, responses=describe_errors(401))
async def delete_account(
    token: TokenDep,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
    background_tasks: BackgroundTasks,
) -> None:
    """Revoke every token and free the address at once; a worker then purges the rows.

    Succeeds also when the token's account is already deleted.
    """
    try:
        login = await service.authenticate_token(session, token, settings.secret_key, now)
    except service.AccountDeletedError:
        return
    await service.delete_account(session, login.user_id, now)
    background_tasks.add_task(enqueue_purge, settings)
