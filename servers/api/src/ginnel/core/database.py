from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from enum import StrEnum

from sqlalchemy import (
    URL,
    Connection,
    DateTime,
    Double,
    Engine,
    Enum,
    MetaData,
    NullPool,
    Text,
    create_engine,
    make_url,
    text,
)
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, registry

POOL_SIZE = 8
POOL_TIMEOUT_S = 10
CONNECT_TIMEOUT_S = 3
STATEMENT_TIMEOUT_MS = 10_000

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

type SessionFactory = async_sessionmaker[AsyncSession]


def _list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            float: Double,
            datetime: DateTime(timezone=True),
            # VARCHAR instead of a native enum, so that a new member needs no migration.
            StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=_list_enum_values),
        },
    )


def _parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, *, is_autocommit: bool = False) -> AsyncEngine:
    """Create a connection pool for an API worker."""
    return create_async_engine(
        _parse_database_url(database_url),
        isolation_level="AUTOCOMMIT" if is_autocommit else "READ COMMITTED",
        skip_autocommit_rollback=True,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_S,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_S,
            "tcp_user_timeout": STATEMENT_TIMEOUT_MS,
            # JIT compilation takes longer than any of the API's queries.
            "options": f"-c statement_timeout={STATEMENT_TIMEOUT_MS} -c jit=off -c timezone=UTC",
        },
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


def create_sync_engine(database_url: str) -> Engine:
    """Create an engine for commands and tasks, with no pool and no statement timeout."""
    return create_engine(
        _parse_database_url(database_url),
        poolclass=NullPool,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_S},
    )


def replace_database_name(database_url: str, database_name: str) -> str:
    """Return the URL of `database_name` on the server that `database_url` names."""
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def _connect_to_maintenance_database(database_url: str) -> Iterator[Connection]:
    engine = create_sync_engine(replace_database_name(database_url, "postgres"))
    with engine.connect() as connection:
        yield connection.execution_options(isolation_level="AUTOCOMMIT")


def _get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise ValueError("database_url must include a database name")
    return database_name


def create_database(database_url: str, template_url: str | None = None) -> None:
    """Create the database of `database_url` unless it exists: empty, or a copy of a template."""
    database_name = _get_database_name(database_url)
    template_name = _get_database_name(template_url) if template_url else "template0"
    with _connect_to_maintenance_database(database_url) as connection:
        exists_query = text("SELECT true FROM pg_database WHERE datname = :name")
        if not connection.scalar(exists_query, {"name": database_name}):
            quote = connection.dialect.identifier_preparer.quote
            connection.exec_driver_sql(
                f"CREATE DATABASE {quote(database_name)} "
                f"TEMPLATE {quote(template_name)} ENCODING 'UTF8'"
            )


def drop_database(database_url: str) -> None:
    """Drop the database that `database_url` names, closing its connections."""
    database_name = _get_database_name(database_url)
    with _connect_to_maintenance_database(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(database_name)
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
