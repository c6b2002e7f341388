from typing import Annotated
from uuid import UUID

import limits
from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from ginnel.accounts import service
from ginnel.accounts.code_service import CodeService
from ginnel.accounts.models import Login
from ginnel.core.dependencies import (
    ClientAddressDep,
    LookupRateLimiterDep,
    NowDep,
    RateLimiterDep,
    SessionDep,
    SettingsDep,
)

_bearer_scheme = HTTPBearer(auto_error=False)


async def get_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> str | None:
    return credentials.credentials if credentials else None


TokenDep = Annotated[str | None, Depends(get_token)]


async def get_login(
    token: TokenDep, session: SessionDep, settings: SettingsDep, now: NowDep
) -> Login:
    return await service.authenticate_token(session, token, settings.secret_key, now)


LoginDep = Annotated[Login, Depends(get_login)]


async def get_user_id(login: LoginDep) -> UUID:
    return login.user_id


UserIdDep = Annotated[UUID, Depends(get_user_id)]


async def limit_account_requests(
    user_id: UserIdDep,
    session: SessionDep,
    rate_limiter: LookupRateLimiterDep,
    settings: SettingsDep,
) -> None:
    # Releases the connection that authentication took before the wait for Redis.
    await session.commit()
    limit = limits.RateLimitItemPerMinute(settings.account_requests_per_minute)
    await rate_limiter.consume(limit, "account_request", str(user_id))


async def get_code_service(
    request: Request,
    session: SessionDep,
    rate_limiter: RateLimiterDep,
    settings: SettingsDep,
    client_address: ClientAddressDep,
    now: NowDep,
) -> CodeService:
    mailer = request.app.state.mailer
    return CodeService(session, mailer, rate_limiter, settings, client_address, now)


CodeServiceDep = Annotated[CodeService, Depends(get_code_service)]
