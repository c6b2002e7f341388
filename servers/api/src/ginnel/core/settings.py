import re
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import (
    Field,
    IPvAnyNetwork,
    PositiveInt,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32


class DataSettings(BaseSettings):
    """The settings that migrations and imports need; neither handles mail or tokens."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    data_directory: Path = Path("data")


class Settings(DataSettings):
    """Every environment variable of the server; `.env.example` describes each one."""

    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "ginnel"
    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    public_url: str
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode] = []
    account_requests_per_minute: PositiveInt = 1000

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str

    @field_validator("public_url")
    @classmethod
    def normalize_public_url(cls, public_url: str) -> str:
        # The web pages link to absolute paths, so they cannot be served under a prefix.
        if not re.fullmatch(r"https?://[^/?#\s]+/*", public_url):
            raise ValueError("must be an http:// or https:// URL with no path")
        return public_url.rstrip("/")

    @field_validator("trusted_proxies", mode="before")
    @classmethod
    def split_on_commas(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @model_validator(mode="after")
    def check_smtp_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


def load_settings_or_exit[T: DataSettings](settings_class: type[T]) -> T:
    try:
        return settings_class()
    except ValidationError as error:
        problems = []
        for detail in error.errors():
            variable_name = str(detail["loc"][0]).upper() if detail["loc"] else "Settings"
            problem = "is not set" if detail["type"] == "missing" else f"- {detail['msg']}"
            problems.append(f"{variable_name} {problem}")
        raise SystemExit(f"Invalid settings (see .env.example): {'; '.join(problems)}") from None


def load_settings() -> Settings:
    """Read the environment, then `.env`. Exit with one line that names each bad variable."""
    return load_settings_or_exit(Settings)


def load_data_settings() -> DataSettings:
    """Like `load_settings`, for the commands that need only `DataSettings`."""
    return load_settings_or_exit(DataSettings)
