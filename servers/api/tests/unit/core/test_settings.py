from ipaddress import ip_network
from pathlib import Path

import pytest

from ginnel.core.settings import Settings, load_data_settings, load_settings

EXAMPLE_PATH = Path(__file__).parents[3] / ".env.example"


@pytest.fixture(autouse=True)
def example_environment(monkeypatch: pytest.MonkeyPatch, tmp_path: Path) -> None:
    """`.env.example` as an operator would use it: copied, with a secret added."""
    for field_name in Settings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)
    monkeypatch.setenv("SECRET_KEY", "s" * 32)
    monkeypatch.chdir(tmp_path)
    Path(".env").write_bytes(EXAMPLE_PATH.read_bytes())


@pytest.mark.parametrize("field_name", Settings.model_fields)
def test_the_example_file_lists_every_setting(field_name: str) -> None:
    assert f"\n{field_name.upper()}=" in EXAMPLE_PATH.read_text()


def test_there_is_no_default_secret(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(SystemExit, match="SECRET_KEY is not set"):
        load_settings()


def test_there_is_no_default_database() -> None:
    Path(".env").unlink()

    with pytest.raises(SystemExit, match="DATABASE_URL is not set"):
        load_data_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "too-short"),
        ("DATABASE_URL", "mysql://user:password@localhost/ginnel"),
        ("REDIS_URL", "localhost:6379"),
        ("PUBLIC_URL", "www.ginnel.test"),
        ("PUBLIC_URL", "https://ginnel.test/api"),
        ("SMTP_SECURITY", "ssl3"),
        ("SMTP_PASSWORD", "password-without-username"),
        ("TRUSTED_PROXIES", "proxy.internal"),
    ],
)
def test_an_invalid_setting_is_named_without_its_value(
    monkeypatch: pytest.MonkeyPatch, name: str, value: str
) -> None:
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as exit_info:
        load_settings()

    assert value not in str(exit_info.value)


def test_trusted_proxies_are_comma_separated(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setenv("TRUSTED_PROXIES", "127.0.0.1, 192.0.2.0/24")

    assert load_settings().trusted_proxies == [ip_network("127.0.0.1"), ip_network("192.0.2.0/24")]


def test_the_public_url_loses_its_trailing_slash(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setenv("PUBLIC_URL", "https://ginnel.example/")

    assert load_settings().public_url == "https://ginnel.example"
