from pathlib import Path
from typing import TYPE_CHECKING

import pytest
import schemathesis
from fastapi import FastAPI
from fastapi.testclient import TestClient
from typer.testing import CliRunner

from ginnel.app import create_app
from ginnel.cli import cli
from ginnel.core.settings import Settings
from tests.support.accounts import Headers
from tests.support.clock import FakeClock
from tests.support.crawls import PUB_IDS, publish_crawl
from tests.support.mailer import RecordingMailer

if TYPE_CHECKING:
    from schemathesis.specs.openapi.schemas import OpenApiCase

OPENAPI_PATH = Path(__file__).parents[3] / "openapi.json"
CRAWL_ID = "0b0f6a52-6d1c-4c56-9d5e-3f1a7c2e8b44"

SCHEMATHESIS_CONFIG = schemathesis.Config.from_dict(
    {
        "seed": 1,
        "suppress-health-check": ["all"],
        "generation": {"mode": "all", "max-examples": 15, "database": "none"},
        "checks": {
            "enabled": False,
            "not_a_server_error": {"enabled": True},
            "status_code_conformance": {"enabled": True},
            "response_schema_conformance": {"enabled": True},
        },
        # With ids that exist, generated bodies reach the database instead of a 404.
        "operations": [
            {
                "include-method": ["POST", "PUT"],
                "parameters": {"path.pub_id": PUB_IDS[0], "path.id": CRAWL_ID},
            }
        ],
    }
)

schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=SCHEMATHESIS_CONFIG)


@pytest.fixture
def app_with_crawl(
    settings: Settings, clock: FakeClock, client: TestClient, owner: Headers, crawl_pubs: None
) -> FastAPI:
    """A second app on the same database, because Schemathesis runs the lifespan itself."""
    publish_crawl(client, owner, id=CRAWL_ID)
    return create_app(settings, RecordingMailer(), clock)


def test_the_committed_file_matches_the_routes(tmp_path: Path) -> None:
    output_path = tmp_path / "openapi.json"

    CliRunner().invoke(cli, ["export-openapi", str(output_path)])

    assert output_path.read_bytes() == OPENAPI_PATH.read_bytes(), "run `ginnel export-openapi`"


@schema.parametrize()
def test_generated_requests_get_a_documented_response_and_no_5xx(
    case: "OpenApiCase", app_with_crawl: FastAPI, owner: Headers
) -> None:
    case.call_and_validate(app=app_with_crawl, base_url="http://testserver", headers=owner)
