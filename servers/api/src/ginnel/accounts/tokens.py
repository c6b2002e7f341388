from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from jose import JWTError, jwt
from pydantic import SecretStr

from ginnel.core.clock import get_utc_now
from ginnel.core.errors import ErrorCode, UnauthorizedError

TOKEN_LIFETIME = timedelta(days=180)
_ALGORITHM = "HS256"


class TokenClaims(NamedTuple):
    login_id: UUID
    user_id: UUID


def encode_token(login_id: UUID, user_id: UUID, secret_key: SecretStr) -> str:
    # python-jose checks `exp` against the system clock, so the injected clock does not apply.
    claims = {"jti": str(login_id), "sub": str(user_id), "exp": get_utc_now() + TOKEN_LIFETIME}
    return jwt.encode(claims, secret_key.get_secret_value(), algorithm=_ALGORITHM)


def decode_token(token: str, secret_key: SecretStr) -> TokenClaims:
    """Return the claims of `token`, or raise `UnauthorizedError`."""
    try:
        claims = jwt.decode(
            token,
            secret_key.get_secret_value(),
            algorithms=[_ALGORITHM],
            options={"require_exp": True, "require_jti": True, "require_sub": True},
        )
        return TokenClaims(login_id=UUID(claims["jti"]), user_id=UUID(claims["sub"]))
    except (JWTError, ValueError) as error:
        raise UnauthorizedError(
            ErrorCode.UNAUTHORIZED, "bearer token is invalid or expired"
        ) from error
