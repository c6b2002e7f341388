from fastapi import APIRouter

from ginnel.routing.dependencies import RoutingServiceDep, WaypointsDep
from ginnel.routing.schemas import DistanceMatrix, Route

router = APIRouter(prefix="/route", tags=["routing"])


@router.get("")
async def get_route(waypoints: WaypointsDep, routing_service: RoutingServiceDep) -> Route:
    """Return a walking leg between each pair of consecutive waypoints."""
    return Route(legs=await routing_service.calculate_legs(waypoints))


@router.get("/matrix")
async def get_route_matrix(
    waypoints: WaypointsDep, routing_service: RoutingServiceDep
) -> DistanceMatrix:
    """Return the walking distances between all waypoints."""
    return await routing_service.calculate_matrix(waypoints)
