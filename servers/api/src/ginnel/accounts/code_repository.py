from datetime import datetime

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.accounts.models import CodePurpose, EmailCode


async def replace_code(
    session: AsyncSession, email: str, purpose: CodePurpose, code_hash: str, expires_at: datetime
) -> None:
    values = {"code_hash": code_hash, "attempt_count": 0, "expires_at": expires_at}
    await session.execute(
        insert(EmailCode)
        .values(email=email, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=[EmailCode.email, EmailCode.purpose], set_=values)
    )


async def record_attempt(
    session: AsyncSession, email: str, purpose: CodePurpose, max_attempt_count: int, now: datetime
) -> str | None:
    """Count one attempt atomically and return the code's hash, or None if no code is usable."""
    return await session.scalar(
        update(EmailCode)
        .where(
            EmailCode.email == email,
            EmailCode.purpose == purpose,
            EmailCode.attempt_count < max_attempt_count,
            EmailCode.expires_at > now,
        )
        .values(attempt_count=EmailCode.attempt_count + 1)
        .returning(EmailCode.code_hash)
    )


async def delete_code(session: AsyncSession, email: str, code_hash: str) -> bool:
    """Return False if a concurrent request already used or replaced the code."""
    deleted_email = await session.scalar(
        delete(EmailCode)
        .where(EmailCode.email == email, EmailCode.code_hash == code_hash)
        .returning(EmailCode.email)
    )
    return deleted_email is not None
