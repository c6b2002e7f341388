import asyncio
from contextlib import closing
from threading import Event

from ginnel.core.errors import ServiceUnavailableError
from ginnel.routing.pool import RoutingPool

TIMEOUT_S = 10


async def run_blocking_jobs(job_count: int) -> list[bool | BaseException]:
    """Submit jobs that block until the event loop releases them. Each returns True if it did."""
    release = Event()
    with closing(RoutingPool(thread_count=1, max_pending_count=2)) as pool:
        jobs = [pool.run_job(None, lambda _: release.wait(TIMEOUT_S)) for _ in range(job_count)]
        results = asyncio.gather(*jobs, return_exceptions=True)
        asyncio.get_running_loop().call_soon(release.set)
        return await results


def test_event_loop_runs_while_a_job_blocks() -> None:
    assert asyncio.run(run_blocking_jobs(1)) == [True]


def test_job_beyond_the_queue_limit_is_refused() -> None:
    results = asyncio.run(run_blocking_jobs(3))

    assert [type(result) for result in results] == [bool, bool, ServiceUnavailableError]
