from ipaddress import ip_network

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from ginnel.app import create_app
from ginnel.core.dependencies import ClientAddressDep
from ginnel.core.settings import Settings
from tests.support.mailer import RecordingMailer
from tests.support.pubs import LEEDS_QUERY, add_pub


def test_a_list_of_pubs_is_compressed(client: TestClient, database: Session) -> None:
    for index in range(3):
        add_pub(database, id=f"node/{index}")

    response = client.get("/pubs", params=LEEDS_QUERY, headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize(
    ("trusted_networks", "peer_address", "forwarded_for", "expected_address"),
    [
        pytest.param([], "127.0.0.1", "203.0.113.7", "127.0.0.1", id="no trusted proxy"),
        pytest.param(["192.0.2.0/24"], "192.0.2.1", "203.0.113.7", "203.0.113.7", id="trusted"),
        pytest.param(["192.0.2.1"], "192.0.2.2", "203.0.113.7", "192.0.2.2", id="untrusted peer"),
        pytest.param(
            ["192.0.2.1"], "192.0.2.1", "198.51.100.1, 203.0.113.7", "203.0.113.7", id="forged hop"
        ),
        pytest.param(["192.0.2.1"], "192.0.2.1", "2001:db8::1:2", "2001:db8::/64", id="IPv6"),
        pytest.param([], "::ffff:203.0.113.7", "", "203.0.113.7", id="IPv4 on a dual-stack socket"),
    ],
)
def test_the_client_address_is_forwarded_only_by_a_trusted_proxy(
    settings: Settings,
    trusted_networks: list[str],
    peer_address: str,
    forwarded_for: str,
    expected_address: str,
) -> None:
    settings.trusted_proxies = [ip_network(network) for network in trusted_networks]
    app = create_app(settings, RecordingMailer())

    @app.get("/address")
    async def get_address(client_address: ClientAddressDep) -> str:
        return client_address

    with TestClient(app, client=(peer_address, 50_000)) as client:
        response = client.get("/address", headers={"X-Forwarded-For": forwarded_for})

    assert response.json() == expected_address
