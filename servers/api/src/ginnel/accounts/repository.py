from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select, text, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.accounts.models import EmailCode, Login, User

# A waiting request holds a pool connection, which other users' requests need.
LOCK_TIMEOUT_MS = 2000


async def upsert_user(session: AsyncSession, email: str, now: datetime) -> UUID:
    result = await session.execute(
        insert(User)
        .values(email=email, created_at=now)
        # DO NOTHING would return no row for an existing user.
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User.id)
    )
    return result.scalar_one()


async def find_user_id(session: AsyncSession, email: str) -> UUID | None:
    return await session.scalar(select(User.id).where(User.email == email))


async def is_user_active(session: AsyncSession, user_id: UUID) -> bool:
    """Return False for a deleted user, both before and after the purge."""
    is_active = exists().where(User.id == user_id, User.deleted_at.is_(None))
    return bool(await session.scalar(select(is_active)))


async def lock_user(session: AsyncSession, user_id: UUID) -> User | None:
    """A wait of over `LOCK_TIMEOUT_MS` raises `OperationalError`, which becomes a 503."""
    await session.execute(text(f"SET LOCAL lock_timeout = {LOCK_TIMEOUT_MS}"))
    return await session.scalar(
        select(User)
        .where(User.id == user_id, User.deleted_at.is_(None))
        .with_for_update(key_share=True)
    )


async def mark_user_deleted(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Erase the user's address, codes and logins, and leave the other rows to the purge."""
    email = select(User.email).where(User.id == user_id).scalar_subquery()
    await session.execute(delete(EmailCode).where(EmailCode.email == email))
    await session.execute(update(User).where(User.id == user_id).values(email=None, deleted_at=now))
    await session.execute(delete(Login).where(Login.user_id == user_id))


async def add_login(session: AsyncSession, user_id: UUID, expires_at: datetime) -> Login:
    login = Login(user_id=user_id, expires_at=expires_at)
    session.add(login)
    await session.flush()
    return login


async def find_login(session: AsyncSession, login_id: UUID, now: datetime) -> Login | None:
    return await session.scalar(select(Login).where(Login.id == login_id, Login.expires_at > now))


async def set_clock_offset(session: AsyncSession, login_id: UUID, clock_offset: timedelta) -> None:
    await session.execute(
        update(Login).where(Login.id == login_id).values(clock_offset=clock_offset)
    )


async def delete_login(session: AsyncSession, login_id: UUID) -> None:
    await session.execute(delete(Login).where(Login.id == login_id))
