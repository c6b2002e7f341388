import asyncio
from contextlib import suppress
from uuid import uuid4

from httpx2 import Client, TransportError
from pydantic import SecretStr

from ginnel.accounts.service import create_login
from ginnel.core.clock import get_utc_now
from ginnel.core.database import create_database_engine, create_session_factory
from tests.faults.cluster import SECRET_KEY, Cluster
from tests.support.processes import wait_until

REQUEST_TIMEOUT_S = 60


def create_client(cluster: Cluster) -> Client:
    """Each request opens a new connection, so that requests spread over the API workers."""
    return Client(
        base_url=cluster.environment["PUBLIC_URL"],
        headers={"Connection": "close"},
        timeout=REQUEST_TIMEOUT_S,
        trust_env=False,
    )


def create_signed_in_client(cluster: Cluster) -> Client:
    client = create_client(cluster)
    client.headers["Authorization"] = f"Bearer {asyncio.run(_create_token(cluster))}"
    return client


def wait_until_healthy(cluster: Cluster) -> None:
    wait_until(lambda: _is_healthy(cluster), "the API is healthy")


def _is_healthy(cluster: Cluster) -> bool:
    with create_client(cluster) as client, suppress(TransportError):
        return bool(client.get("/health/ready").json().get("status") == "ok")
    return False


async def _create_token(cluster: Cluster) -> str:
    engine = create_database_engine(cluster.environment["DATABASE_URL"])
    async with create_session_factory(engine).begin() as session:
        email = f"{uuid4().hex}@example.com"
        login = await create_login(session, email, SecretStr(SECRET_KEY), get_utc_now())
    await engine.dispose()
    return login.token
