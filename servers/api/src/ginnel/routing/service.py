from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from pathlib import Path

import structlog
from sqlalchemy.exc import OperationalError

from ginnel.core.database import SessionFactory
from ginnel.core.geo import Coordinate
from ginnel.routing import repository
from ginnel.routing.planning import plan_legs, plan_matrix
from ginnel.routing.pool import RoutingPool
from ginnel.routing.schemas import DistanceMatrix, Leg
from ginnel.routing.tiles import get_tiles_root

logger = structlog.get_logger()


class RoutingService:
    """Routes on the current data set. Raises `ServiceUnavailableError` when overloaded."""

    def __init__(self, session_factory: SessionFactory, data_directory: Path) -> None:
        self._session_factory = session_factory
        self._tiles_root = get_tiles_root(data_directory)
        self._tiles_directory: Path | None = None
        # A matrix costs as much as dozens of legs, so it has its own queue.
        self._leg_pool = RoutingPool(thread_count=2, max_pending_count=64)
        self._matrix_pool = RoutingPool(thread_count=1, max_pending_count=16)

    async def calculate_legs(self, waypoints: Sequence[Coordinate]) -> list[Leg]:
        return await self._leg_pool.run_job(
            await self._find_tiles_directory(), lambda network: plan_legs(network, waypoints)
        )

    async def calculate_matrix(self, waypoints: Sequence[Coordinate]) -> DistanceMatrix:
        return await self._matrix_pool.run_job(
            await self._find_tiles_directory(), lambda network: plan_matrix(network, waypoints)
        )

    def close(self) -> None:
        self._leg_pool.close()
        self._matrix_pool.close()

    async def _find_tiles_directory(self) -> Path | None:
        """Query on every request, so that an import applies at once.

        The connection is released before routing starts. While PostgreSQL is down, the last known
        tiles keep serving.
        """
        try:
            async with self._session_factory() as session:
                name = await repository.get_tiles_directory_name(session)
        except OperationalError:
            if self._tiles_directory is None:
                raise
            logger.warning("routing_on_last_known_tiles")
        else:
            self._tiles_directory = self._tiles_root / name if name else None
        return self._tiles_directory


@asynccontextmanager
async def open_routing_service(
    session_factory: SessionFactory, data_directory: Path
) -> AsyncIterator[RoutingService]:
    service = RoutingService(session_factory, data_directory)
    try:
        yield service
    finally:
        service.close()
