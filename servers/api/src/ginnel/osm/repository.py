from collections.abc import Sequence

from sqlalchemy import ARRAY, Connection, Text, any_, delete, func, literal, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from ginnel.core.geo import Coordinate
from ginnel.osm.rows import Row
from ginnel.osm.venues import StoredPub
from ginnel.pubs.models import DataSet, Place, Pub, PubAlias


def acquire_import_lock(connection: Connection) -> bool:
    """Return False when another import is running. The lock ends with the connection."""
    lock_key = func.hashtext("ginnel import-osm")
    return bool(connection.scalar(select(func.pg_try_advisory_lock(lock_key))))


def list_stored_pubs(connection: Connection) -> list[StoredPub]:
    rows = connection.execute(select(Pub.id, Pub.name, Pub.lat, Pub.lon, Pub.is_closed))
    return [
        StoredPub(row.id, row.name, Coordinate(row.lat, row.lon), row.is_closed) for row in rows
    ]


def upsert_pubs(connection: Connection, rows: Sequence[Row]) -> None:
    """Insert or update `rows`. Unchanged pubs, which are nearly all, are not rewritten."""
    statement = insert(Pub)
    new_values = {name: statement.excluded[name] for name in rows[0] if name != "id"}
    stored_values = [Pub.__table__.columns[name] for name in new_values]
    connection.execute(
        statement.on_conflict_do_update(
            index_elements=[Pub.id],
            set_=new_values,
            where=tuple_(*stored_values).is_distinct_from(tuple_(*new_values.values())),
        ),
        rows,
    )


def close_pubs(connection: Connection, pub_ids: Sequence[str]) -> None:
    is_listed = Pub.id == any_(literal(pub_ids, ARRAY(Text)))
    connection.execute(update(Pub).where(is_listed).values(is_closed=True))


def upsert_aliases(connection: Connection, rows: Sequence[Row]) -> None:
    """Add `rows` after the pubs are written. Earlier aliases stay, since phones store pub ids."""
    open_pub_ids = select(Pub.id).where(~Pub.is_closed)
    connection.execute(delete(PubAlias).where(PubAlias.alias_id.in_(open_pub_ids)))
    if not rows:
        return

    statement = insert(PubAlias)
    connection.execute(
        statement.on_conflict_do_update(
            index_elements=[PubAlias.alias_id], set_={"pub_id": statement.excluded.pub_id}
        ),
        rows,
    )
    # An earlier alias may point to an id that has just become an alias itself.
    next_alias = aliased(PubAlias)
    connection.execute(
        update(PubAlias)
        .where(PubAlias.pub_id == next_alias.alias_id)
        .values(pub_id=next_alias.pub_id)
    )


def replace_places(connection: Connection, rows: Sequence[Row]) -> None:
    # DELETE, because TRUNCATE would block searches until the import commits.
    connection.execute(delete(Place))
    if rows:
        connection.execute(insert(Place), rows)


def insert_data_set(connection: Connection, tiles_directory_name: str | None) -> None:
    connection.execute(insert(DataSet).values(tiles_directory_name=tiles_directory_name))


def update_planner_statistics(connection: Connection) -> None:
    connection.exec_driver_sql("ANALYZE pubs, pub_aliases, places")


def list_latest_tiles_directory_names(connection: Connection, limit: int) -> Sequence[str | None]:
    query = select(DataSet.tiles_directory_name).order_by(DataSet.id.desc()).limit(limit)
    return connection.scalars(query).all()
