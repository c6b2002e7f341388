"""Moves the saves of pubs that an import has merged into others."""

from datetime import timedelta

from sqlalchemy import Connection, select
from sqlalchemy.orm import Session

from ginnel.accounts.models import User
from ginnel.marks.models import PubMark
from ginnel.pubs.models import PubAlias

_SELECT_ALIAS_SAVES = (
    select(PubMark, PubAlias.pub_id)
    .join(PubAlias, PubAlias.alias_id == PubMark.pub_id)
    .where(PubMark.saved_at.is_not(None))
)


def move_saves_to_canonical_pubs(connection: Connection) -> None:
    """Write each move as a save and a tombstone, which devices pull like any other change."""
    user_ids = _SELECT_ALIAS_SAVES.with_only_columns(PubMark.user_id)
    # Issuing versions needs the lock on the user's row; see ginnel.sync.service.
    lock_users = select(User).where(User.id.in_(user_ids)).with_for_update(key_share=True)
    with Session(connection) as session:
        for user in session.scalars(lock_users).all():
            saves = session.execute(_SELECT_ALIAS_SAVES.where(PubMark.user_id == user.id))
            for save, canonical_id in saves.all():
                _move_save(session, user, save, canonical_id)
        session.flush()


def _move_save(session: Session, user: User, source: PubMark, canonical_id: str) -> None:
    target = session.get(PubMark, {"user_id": user.id, "pub_id": canonical_id})
    if target is None:
        target = PubMark(user_id=user.id, pub_id=canonical_id, updated_at=source.updated_at)
        session.add(target)
    target.favourite = target.favourite or source.favourite
    target.want_to_visit = target.want_to_visit or source.want_to_visit
    target.saved_at = target.saved_at or source.saved_at

    source.favourite = False
    source.want_to_visit = False
    source.saved_at = None

    for mark in (target, source):
        # The smallest increase, so that a device's queued edit still wins.
        mark.updated_at += timedelta(milliseconds=1)
        user.sync_version += 1
        mark.version = user.sync_version
