import functools
from collections.abc import Callable
from typing import NamedTuple

import pytest
from sqlalchemy import select

from ginnel.crawls.models import Crawl
from ginnel.drinks.models import Drink
from tests.faults import scenarios
from tests.faults.api_client import wait_until_healthy
from tests.faults.cluster import Cluster
from tests.faults.scenarios import Scenario
from tests.faults.traffic import ROUTING_PATHS, Outcome, Traffic, run_traffic

pytestmark = pytest.mark.faults

DATABASE_OUTAGES = [scenarios.restart_postgresql, scenarios.crash_postgresql]
IMPORTS = [
    scenarios.kill_import_during_tile_build,
    scenarios.kill_import_before_commit,
    scenarios.refresh_pub_data,
]
BACKGROUND_FAULTS = [
    scenarios.kill_redis,
    scenarios.hang_redis,
    scenarios.kill_celery_worker,
    *IMPORTS,
]
ALL_SCENARIOS = [*BACKGROUND_FAULTS, *DATABASE_OUTAGES, scenarios.kill_api_workers]


class Run(NamedTuple):
    traffic: Traffic
    outcomes_after_recovery: list[Outcome]


type ScenarioRunner = Callable[[Scenario], Run]


@pytest.fixture(scope="module")
def run_scenario(cluster: Cluster) -> ScenarioRunner:
    """Each scenario runs once, and several tests examine its record."""

    @functools.cache
    def run_scenario(scenario: Scenario) -> Run:
        with run_traffic(cluster) as traffic:
            traffic.wait_for_responses()
            scenario(cluster, traffic)
            wait_until_healthy(cluster)
            # This phase may include requests that were sent during the fault.
            traffic.wait_for_responses()
            return Run(traffic, traffic.wait_for_responses())

    return run_scenario


def collect_status_codes(outcomes: list[Outcome]) -> set[int | None]:
    return {outcome.status_code for outcome in outcomes}


@pytest.mark.parametrize("scenario", ALL_SCENARIOS)
def test_no_acknowledged_write_is_lost(
    cluster: Cluster, run_scenario: ScenarioRunner, scenario: Scenario
) -> None:
    acknowledged_ids = run_scenario(scenario).traffic.acknowledged_ids

    with cluster.engine.connect() as connection:
        stored_ids = set(connection.scalars(select(Drink.id).union(select(Crawl.id))))
    assert acknowledged_ids
    assert acknowledged_ids <= stored_ids


@pytest.mark.parametrize("scenario", ALL_SCENARIOS)
def test_api_recovers_unaided(run_scenario: ScenarioRunner, scenario: Scenario) -> None:
    assert collect_status_codes(run_scenario(scenario).outcomes_after_recovery) == {200}


@pytest.mark.parametrize("scenario", BACKGROUND_FAULTS)
def test_no_request_fails(run_scenario: ScenarioRunner, scenario: Scenario) -> None:
    assert collect_status_codes(run_scenario(scenario).traffic.outcomes) == {200}


@pytest.mark.parametrize("scenario", DATABASE_OUTAGES)
def test_database_errors_are_503(run_scenario: ScenarioRunner, scenario: Scenario) -> None:
    assert collect_status_codes(run_scenario(scenario).traffic.outcomes) == {200, 503}


def test_killed_api_worker_only_drops_its_connections(run_scenario: ScenarioRunner) -> None:
    outcomes = run_scenario(scenarios.kill_api_workers).traffic.outcomes

    assert collect_status_codes(outcomes) <= {200, None}


@pytest.mark.parametrize("scenario", [*IMPORTS, *DATABASE_OUTAGES])
def test_street_routes_keep_serving(run_scenario: ScenarioRunner, scenario: Scenario) -> None:
    outcomes = run_scenario(scenario).traffic.outcomes

    bodies = {outcome.body for outcome in outcomes if outcome.path in ROUTING_PATHS}
    assert len(bodies) == len(ROUTING_PATHS)
    assert all('"isEstimate":false' in body for body in bodies)


@pytest.mark.parametrize("scenario", IMPORTS)
@pytest.mark.parametrize("route", ["/pubs?", "/search?"])
def test_half_written_data_is_never_served(
    run_scenario: ScenarioRunner, scenario: Scenario, route: str
) -> None:
    outcomes = run_scenario(scenario).traffic.outcomes

    assert len({outcome.body for outcome in outcomes if outcome.path.startswith(route)}) == 1
