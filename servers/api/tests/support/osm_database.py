from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from ginnel.core.database import create_database, drop_database, replace_database_name
from ginnel.core.migrations import upgrade_database
from ginnel.core.settings import Settings
from tests.support.services import SERVER_DATABASE_URL, create_settings, delete_redis_keys


@contextmanager
def open_separate_database(data_directory: Path) -> Iterator[Settings]:
    """Yield settings for a migrated database that is not emptied between tests."""
    name = f"ginnel_test_{uuid4().hex}"
    database_url = replace_database_name(SERVER_DATABASE_URL, name)
    create_database(database_url)
    try:
        upgrade_database(database_url)
        yield create_settings(database_url, name, data_directory)
    finally:
        drop_database(database_url)
        delete_redis_keys(name)
