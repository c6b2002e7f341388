import hmac
import secrets
from dataclasses import dataclass
from datetime import datetime

import limits
import structlog
from fastapi.concurrency import run_in_threadpool
from passlib.hash import pbkdf2_sha256
from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.accounts import code_repository
from ginnel.accounts.code_message import CODE_LIFETIME, build_code_message
from ginnel.accounts.mailer import MailDeliveryError, Mailer
from ginnel.accounts.models import CodePurpose
from ginnel.accounts.schemas import CODE_LENGTH
from ginnel.core.errors import BadRequestError, ErrorCode, ServiceUnavailableError
from ginnel.core.rate_limits import RateLimiter
from ginnel.core.settings import Settings

MAX_ATTEMPT_COUNT = 5
# 20 codes of 5 attempts bound guessing at 100 of a million codes per address and day.
SEND_LIMITS_PER_EMAIL = limits.parse_many("5 per 15 minutes; 20 per day")
# Sized for 30 guests behind one Wi-Fi router who each ask for a code four times.
SEND_LIMIT_PER_CLIENT = limits.parse("120 per hour")
VERIFY_LIMIT_PER_CLIENT = limits.parse("300 per hour")

logger = structlog.get_logger()


@dataclass(frozen=True)
class CodeService:
    """Proves that the client of one request can read an address's mail."""

    session: AsyncSession
    mailer: Mailer
    rate_limiter: RateLimiter
    settings: Settings
    client_address: str
    now: datetime

    async def send_code(self, email: str, purpose: CodePurpose) -> None:
        await self.rate_limiter.consume(
            SEND_LIMIT_PER_CLIENT, "send_code_client", self.client_address
        )
        for limit in SEND_LIMITS_PER_EMAIL:
            await self.rate_limiter.consume(limit, "send_code_email", email)

        code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
        code_hash = await run_in_threadpool(pbkdf2_sha256.hash, self._sign_code(code))
        # Mail first: a failed delivery keeps the previous code, and no transaction waits on SMTP.
        await self._mail_code(email, code, purpose)
        await code_repository.replace_code(
            self.session, email, purpose, code_hash, self.now + CODE_LIFETIME
        )

    async def consume_code(self, email: str, code: str, purpose: CodePurpose) -> None:
        """Invalidate `code` if it is the current one, and raise `BadRequestError` otherwise."""
        await self.rate_limiter.consume(VERIFY_LIMIT_PER_CLIENT, "verify_code", self.client_address)

        code_hash = await code_repository.record_attempt(
            self.session, email, purpose, MAX_ATTEMPT_COUNT, self.now
        )
        # The attempt must count even though an error below rolls the request back.
        await self.session.commit()
        if code_hash is None:
            raise BadRequestError(
                ErrorCode.CODE_EXPIRED, "code is expired, used or out of attempts"
            )
        if not await run_in_threadpool(pbkdf2_sha256.verify, self._sign_code(code), code_hash):
            raise BadRequestError(ErrorCode.INVALID_CODE, "code does not match the latest one sent")
        if not await code_repository.delete_code(self.session, email, code_hash):
            raise BadRequestError(ErrorCode.CODE_EXPIRED, "code was already used or replaced")

    async def _mail_code(self, email: str, code: str, purpose: CodePurpose) -> None:
        message = build_code_message(
            sender=self.settings.mail_from,
            recipient=email,
            code=code,
            purpose=purpose,
            now=self.now,
        )
        try:
            await self.mailer.send_message(message)
        except MailDeliveryError as error:
            logger.exception("mail_delivery_failed")
            raise ServiceUnavailableError(
                ErrorCode.MAIL_UNAVAILABLE, "the mail server did not accept the message"
            ) from error

    def _sign_code(self, code: str) -> bytes:
        """Key `code` with the server secret, so that a database dump cannot be brute-forced."""
        secret_key = self.settings.secret_key.get_secret_value()
        return hmac.digest(secret_key.encode(), code.encode(), "sha256")
