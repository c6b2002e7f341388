from datetime import datetime
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.accounts import repository
from ginnel.accounts.models import Login, User
from ginnel.accounts.schemas import SignInResponse
from ginnel.accounts.tokens import TOKEN_LIFETIME, decode_token, encode_token
from ginnel.core.errors import ErrorCode, UnauthorizedError


class AccountDeletedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.ACCOUNT_DELETED, "the bearer token's account was deleted")


async def create_login(
    session: AsyncSession, email: str, secret_key: SecretStr, now: datetime
) -> SignInResponse:
    """Issue a token for a verified `email`, creating its account on first use."""
    user_id = await repository.upsert_user(session, email, now)
    login = await repository.add_login(session, user_id, now + TOKEN_LIFETIME)
    return SignInResponse(token=encode_token(login.id, user_id, secret_key), user_id=user_id)


async def authenticate_token(
    session: AsyncSession, token: str | None, secret_key: SecretStr, now: datetime
) -> Login:
    if token is None:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "bearer token is missing")
    claims = decode_token(token, secret_key)
    login = await repository.find_login(session, claims.login_id, now)
    if login is None:
        if not await repository.is_user_active(session, claims.user_id):
            raise AccountDeletedError
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "bearer token is revoked or expired")
    return login


async def revoke_login(session: AsyncSession, login: Login) -> None:
    await repository.delete_login(session, login.id)


async def lock_account(session: AsyncSession, user_id: UUID) -> User:
    """Serialise this transaction with the user's other writes and with their deletion."""
    user = await repository.lock_user(session, user_id)
    if user is None:
        raise AccountDeletedError
    return user


async def delete_account(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Revoke the tokens and free the address. `purge_deleted_accounts` removes the rest."""
    await repository.mark_user_deleted(session, user_id, now)


async def delete_account_by_email(session: AsyncSession, email: str, now: datetime) -> bool:
    """Return whether a verified `email` had an account."""
    user_id = await repository.find_user_id(session, email)
    if user_id is not None:
        await delete_account(session, user_id, now)
    return user_id is not None
