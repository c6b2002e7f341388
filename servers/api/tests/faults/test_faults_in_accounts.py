import pytest
from sqlalchemy import func, select

from ginnel.accounts.models import User
from tests.faults.api_client import create_client, create_signed_in_client, wait_until_healthy
from tests.faults.cluster import Cluster
from tests.faults.scenarios import interrupt_process
from tests.support.processes import wait_until

pytestmark = pytest.mark.faults


@pytest.fixture(autouse=True)
def wait_for_health(cluster: Cluster) -> None:
    wait_until_healthy(cluster)


def request_code_status(cluster: Cluster) -> int:
    with create_client(cluster) as client:
        return client.post("/auth/code", json={"email": "user@example.com"}).status_code


def count_unpurged_accounts(cluster: Cluster) -> int:
    with cluster.engine.connect() as connection:
        return connection.execute(select(func.count(User.deleted_at))).scalar_one()


def test_sign_in_limits_never_fail_open(cluster: Cluster) -> None:
    with interrupt_process(cluster.redis):
        status_codes = {request_code_status(cluster) for _ in range(10)}

    assert status_codes == {503}


def test_sign_in_works_at_once_after_redis_restarts(cluster: Cluster) -> None:
    request_code_status(cluster)
    cluster.redis.stop()

    cluster.redis.start()
    wait_until_healthy(cluster)

    assert {request_code_status(cluster) for _ in range(4)} == {204}


@pytest.mark.parametrize("process_name", ["celery", "redis"])
def test_account_deleted_during_an_outage_is_purged_later(
    cluster: Cluster, process_name: str
) -> None:
    with (
        create_signed_in_client(cluster) as client,
        interrupt_process(getattr(cluster, process_name)),
    ):
        client.delete("/account").raise_for_status()
        assert count_unpurged_accounts(cluster) == 1

    wait_until(lambda: count_unpurged_accounts(cluster) == 0, "the account is purged")
