import pytest
from sqlalchemy import select

from ginnel.accounts import repository
from ginnel.accounts.models import User
from ginnel.core.database import create_sync_engine
from tests.support.sync import Device


def test_sync_that_waits_for_its_account_lock_gets_a_retryable_error(
    phone: Device,
    database_url: str,
    monkeypatch: pytest.MonkeyPatch,
    capsys: pytest.CaptureFixture[str],
) -> None:
    monkeypatch.setattr(repository, "LOCK_TIMEOUT_MS", 1)

    with create_sync_engine(database_url).begin() as lock_holder:
        lock_holder.execute(select(User).with_for_update())
        response = phone.client.post("/drinks/sync", json={"changes": []}, headers=phone.headers)

    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")
    # The much longer statement timeout gives the same response.
    assert "LockNotAvailable" in capsys.readouterr().out
