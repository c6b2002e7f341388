from uuid import uuid4

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import Connection, inspect

from ginnel.core.database import (
    Base,
    create_database,
    create_sync_engine,
    drop_database,
    replace_database_name,
)
from ginnel.core.migrations import create_alembic_config, upgrade_database


def test_head_revision_matches_the_models(connection: Connection) -> None:
    differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_downgrade_to_base_removes_every_table(database_url: str) -> None:
    scratch_url = replace_database_name(database_url, f"ginnel_test_{uuid4().hex}")
    create_database(scratch_url)
    try:
        upgrade_database(scratch_url)

        command.downgrade(create_alembic_config(scratch_url), "base")

        assert inspect(create_sync_engine(scratch_url)).get_table_names() == ["alembic_version"]
    finally:
        drop_database(scratch_url)
