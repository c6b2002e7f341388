from datetime import datetime

from sqlalchemy import Engine, delete, select

from ginnel.accounts.models import EmailCode, Login, User


def purge_deleted_users(engine: Engine) -> int:
    """Delete each user who asked for it, with every row that refers to them; return the count."""
    with engine.connect() as connection:
        user_ids = connection.scalars(select(User.id).where(User.deleted_at.is_not(None))).all()
        for user_id in user_ids:
            connection.execute(delete(User).where(User.id == user_id))
            # One transaction per user keeps locks short and an interrupted run's progress.
            connection.commit()
    return len(user_ids)


def purge_expired_credentials(engine: Engine, now: datetime) -> None:
    with engine.begin() as connection:
        connection.execute(delete(EmailCode).where(EmailCode.expires_at <= now))
        connection.execute(delete(Login).where(Login.expires_at <= now))
