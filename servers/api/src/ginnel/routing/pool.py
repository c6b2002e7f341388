"""Runs Valhalla off the event loop. Its binding releases the GIL, so threads are enough."""

import asyncio
import threading
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import structlog

from ginnel.core.errors import ErrorCode, ServiceUnavailableError
from ginnel.routing.street_network import StreetNetwork

logger = structlog.get_logger()


class _ThreadState(threading.local):
    network: StreetNetwork | None = None


class RoutingPool:
    """A thread pool with a bounded queue and one `StreetNetwork` per thread."""

    def __init__(self, thread_count: int, max_pending_count: int) -> None:
        self._executor = ThreadPoolExecutor(thread_count, thread_name_prefix="routing")
        self._capacity = asyncio.Semaphore(max_pending_count)
        self._thread_state = _ThreadState()

    async def run_job[T](
        self, tiles_directory: Path | None, job: Callable[[StreetNetwork | None], T]
    ) -> T:
        if self._capacity.locked():
            raise ServiceUnavailableError(ErrorCode.ROUTING_BUSY, "the routing queue is full")
        async with self._capacity:
            return await asyncio.get_running_loop().run_in_executor(
                self._executor, lambda: job(self._load_network(tiles_directory))
            )

    def close(self) -> None:
        self._executor.shutdown(cancel_futures=True)

    def _load_network(self, tiles_directory: Path | None) -> StreetNetwork | None:
        if tiles_directory is None:
            return None
        state = self._thread_state
        if state.network is None or state.network.tiles_directory != tiles_directory:
            try:
                state.network = StreetNetwork(tiles_directory)
            except FileNotFoundError:
                # On several hosts, the previous tiles serve until the new ones are copied here.
                logger.warning("tiles_not_found", tiles_directory=str(tiles_directory))
        return state.network
