"""Local defaults for the settings that production requires."""

import hashlib
import os
import re
from pathlib import Path
from typing import Annotated

from pydantic import Field, SecretStr
from pydantic_settings import SettingsConfigDict
from sqlalchemy import make_url

from dev.errors import StartupError
from ginnel.core.database import replace_database_name
from ginnel.core.settings import Settings, load_settings_or_exit

PROJECT_DIRECTORY = Path(__file__).parents[1]


class DevSettings(Settings):
    # `.env` names the production database, which must never be seeded with sample data.
    model_config = SettingsConfigDict(env_file=None)

    # Redeclaring a field drops its constraints, so they are copied from `Settings`.
    database_url: Annotated[str, Settings.model_fields["database_url"]] = "postgresql:///ginnel_dev"
    redis_url: Annotated[str, Settings.model_fields["redis_url"]] = "redis://127.0.0.1:6379/0"
    data_directory: Path = PROJECT_DIRECTORY / "data"
    secret_key: SecretStr = SecretStr("a-secret-key-for-development-only")
    public_url: str = "http://localhost:8000"
    smtp_host: str = "localhost"
    mail_from: str = "Ginnel <ginnel@example.com>"

    dev_osm_file: Path | None = None
    # npm runs scripts in the package's directory, and records where it was called from.
    calling_directory: Path = Field(default=Path(), validation_alias="INIT_CWD")

    @property
    def osm_file(self) -> Path | None:
        """The real extract to seed, or None for the sample."""
        return self.dev_osm_file and self.calling_directory / self.dev_osm_file.expanduser()


def load_dev_settings(port: int, throwaway_name: str | None) -> DevSettings:
    """Select a database with tiles and Redis keys of its own.

    The result is exported to the environment, from which the API and Celery read their settings.
    """
    base = load_settings_or_exit(DevSettings)
    if throwaway_name:
        _check_throwaway_name(throwaway_name, base)
    name = throwaway_name or _derive_database_name(base)
    is_public_url_set = "public_url" in base.model_fields_set
    os.environ.update(
        DATABASE_URL=replace_database_name(base.database_url, name),
        DATA_DIRECTORY=str(base.data_directory / name),
        REDIS_URL=base.redis_url,
        REDIS_KEY_PREFIX=name,
        SECRET_KEY=base.secret_key.get_secret_value(),
        PUBLIC_URL=base.public_url if is_public_url_set else f"http://localhost:{port}",
        SMTP_HOST=base.smtp_host,
        MAIL_FROM=base.mail_from,
    )
    return DevSettings()


def _check_throwaway_name(name: str, settings: DevSettings) -> None:
    """A throwaway database is dropped, so it must not be one that holds anything else."""
    if not re.fullmatch(r"ginnel_\w+", name) or name == make_url(settings.database_url).database:
        raise StartupError(
            f"--throwaway must start with ginnel_ and differ from DATABASE_URL's name, got {name}"
        )


def _derive_database_name(settings: DevSettings) -> str:
    """The sample uses the database of DATABASE_URL. An extract's name adds a hash of its bytes."""
    base_name = make_url(settings.database_url).database or "ginnel_dev"
    if settings.osm_file is None:
        return base_name
    if not settings.osm_file.is_file():
        raise StartupError(f"DEV_OSM_FILE is not a file: {settings.osm_file.resolve()}")
    with settings.osm_file.open("rb") as file:
        return f"{base_name}_{hashlib.file_digest(file, 'sha256').hexdigest()[:8]}"
