"""Each scenario injects one fault while traffic runs, then starts again what it stopped."""

import signal
from collections.abc import Callable, Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path

import psutil
from sqlalchemy import text

from tests.faults.cluster import Cluster
from tests.faults.traffic import Traffic
from tests.support.osm import create_pub_nodes, write_osm_file
from tests.support.processes import TIMEOUT_S, ManagedProcess, wait_until

type Scenario = Callable[[Cluster, Traffic], None]

API_WORKER_COMMAND = "multiprocessing.spawn"


def get_sample_file(cluster: Cluster) -> Path:
    return cluster.directory / "sample.osm.pbf"


@contextmanager
def interrupt_process(
    process: ManagedProcess, stop_signal: signal.Signals | None = None
) -> Iterator[None]:
    process.stop(stop_signal)
    try:
        yield
    finally:
        process.start()


@contextmanager
def suspend_process(process: ManagedProcess) -> Iterator[None]:
    """Children are suspended one by one, because each PostgreSQL backend has its own group."""
    parent = psutil.Process(process.process.pid)
    with ExitStack() as stack:
        parent.suspend()
        stack.callback(parent.resume)
        for child in parent.children():
            child.suspend()
            stack.callback(child.resume)
        yield


def restart_postgresql(cluster: Cluster, traffic: Traffic) -> None:
    with interrupt_process(cluster.postgresql):
        traffic.wait_for_responses()


def crash_postgresql(cluster: Cluster, traffic: Traffic) -> None:
    """SIGQUIT skips the shutdown checkpoint, so the next start replays the write-ahead log."""
    with interrupt_process(cluster.postgresql, signal.SIGQUIT):
        traffic.wait_for_responses()


def kill_redis(cluster: Cluster, traffic: Traffic) -> None:
    with interrupt_process(cluster.redis):
        traffic.wait_for_responses()


def hang_redis(cluster: Cluster, traffic: Traffic) -> None:
    with suspend_process(cluster.redis):
        traffic.wait_for_responses()


def kill_celery_worker(cluster: Cluster, traffic: Traffic) -> None:
    with interrupt_process(cluster.celery):
        traffic.wait_for_responses()


def kill_api_workers(cluster: Cluster, traffic: Traffic) -> None:
    """Kill each in turn, so that only their replacements can serve the later requests."""
    for worker in cluster.api.list_children(API_WORKER_COMMAND):
        worker.kill()
        traffic.wait_for_responses()


def kill_import_during_tile_build(cluster: Cluster, _traffic: Traffic) -> None:
    with cluster.create_importer(get_sample_file(cluster)) as importer:
        wait_until(lambda: importer.list_children("valhalla_build"), "the tile builder runs")


def kill_import_before_commit(cluster: Cluster, traffic: Traffic) -> None:
    """A table lock holds the import at its last write, with everything else already written."""
    other_file = write_osm_file(cluster.directory / "other.osm", create_pub_nodes(3))
    is_waiting = text(
        "SELECT true FROM pg_locks WHERE relation = 'data_sets'::regclass AND NOT granted"
    )
    with cluster.engine.begin() as connection:
        connection.execute(text("LOCK TABLE data_sets IN SHARE MODE"))
        with cluster.create_importer(other_file):
            wait_until(lambda: connection.scalar(is_waiting), "the import reaches its last write")
            traffic.wait_for_responses()


def refresh_pub_data(cluster: Cluster, _traffic: Traffic) -> None:
    """The second import removes the tiles that the workers had open before the first."""
    for _ in range(2):
        import_sample(cluster)


def import_sample(cluster: Cluster) -> None:
    with cluster.create_importer(get_sample_file(cluster)) as importer:
        assert importer.process.wait(TIMEOUT_S) == 0, importer.log_file.read_text()
