"""A suspended service keeps its connections open and never answers, unlike a stopped one."""

from collections.abc import Iterator

import pytest
from httpx2 import Client

from tests.faults.api_client import create_client, wait_until_healthy
from tests.faults.cluster import Cluster
from tests.faults.scenarios import suspend_process

pytestmark = pytest.mark.faults


@pytest.fixture
def api_client(cluster: Cluster) -> Iterator[Client]:
    """A client that stays on one API worker, which has pooled connections to both services."""
    wait_until_healthy(cluster)
    with create_client(cluster) as client:
        client.headers["Connection"] = "keep-alive"
        client.get("/health/ready").raise_for_status()
        yield client


def test_request_gets_503_while_postgresql_hangs(cluster: Cluster, api_client: Client) -> None:
    with suspend_process(cluster.postgresql):
        response = api_client.get("/pubs/node/1")

    assert response.status_code == 503


def test_sign_in_gets_503_while_redis_hangs(cluster: Cluster, api_client: Client) -> None:
    with suspend_process(cluster.redis):
        response = api_client.post("/auth/code", json={"email": "hung@example.com"})

    assert response.status_code == 503
