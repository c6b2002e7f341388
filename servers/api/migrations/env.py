import importlib
import logging
import pkgutil

from alembic import context

import ginnel
from ginnel.core.database import Base, create_sync_engine
from ginnel.core.settings import load_data_settings


def import_models() -> None:
    """Import every `models` module, which registers its tables on `Base.metadata`."""
    for module in pkgutil.walk_packages(ginnel.__path__, prefix="ginnel."):
        if module.name.endswith(".models"):
            importlib.import_module(module.name)


def run_migrations() -> None:
    if context.is_offline_mode():
        context.configure(dialect_name="postgresql", target_metadata=Base.metadata)
        with context.begin_transaction():
            context.run_migrations()
        return

    database_url = (
        context.config.attributes.get("database_url") or load_data_settings().database_url
    )
    with create_sync_engine(database_url).begin() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata)
        context.run_migrations()


# Progress is printed only when Alembic runs from its command line.
if context.config.cmd_opts is not None:
    logging.basicConfig(format="%(message)s")
    logging.getLogger("alembic.runtime.migration").setLevel(logging.INFO)

import_models()
run_migrations()
