"""Run with `pytest -m faults`. Needs `pg_config`, PostgreSQL's programs and `redis-server`."""

from collections.abc import Iterator

import pytest

from dev.sample.osm_file import write_sample_file
from tests.faults.api_client import wait_until_healthy
from tests.faults.cluster import Cluster, run_cluster
from tests.faults.scenarios import API_WORKER_COMMAND, get_sample_file, import_sample


@pytest.fixture(scope="session")
def cluster(tmp_path_factory: pytest.TempPathFactory) -> Iterator[Cluster]:
    with run_cluster(tmp_path_factory.mktemp("cluster")) as cluster:
        write_sample_file(get_sample_file(cluster))
        import_sample(cluster)
        wait_until_healthy(cluster)
        assert len(cluster.api.list_children(API_WORKER_COMMAND)) == 2
        yield cluster
