from typing import Annotated

from fastapi import Depends, Query, Request
from pydantic import TypeAdapter, ValidationError

from ginnel.core.errors import ErrorCode, InvalidRequestError
from ginnel.core.geo import Coordinate
from ginnel.core.schemas import Latitude, Longitude
from ginnel.routing.service import RoutingService

MIN_WAYPOINT_COUNT = 2
MAX_WAYPOINT_COUNT = 16

_WAYPOINTS_ADAPTER = TypeAdapter(list[tuple[Latitude, Longitude]])
_WAYPOINTS_QUERY = Query(
    description=(
        f"{MIN_WAYPOINT_COUNT} to {MAX_WAYPOINT_COUNT} `lat,lon` pairs, separated by semicolons."
    ),
    examples=["53.7974,-1.5438;53.7933,-1.5411"],
)


async def parse_waypoints(waypoints: Annotated[str, _WAYPOINTS_QUERY]) -> list[Coordinate]:
    pairs = [pair.split(",") for pair in waypoints.split(";") if pair.strip()]
    if not MIN_WAYPOINT_COUNT <= len(pairs) <= MAX_WAYPOINT_COUNT:
        raise InvalidRequestError(
            ErrorCode.VALIDATION_FAILED,
            f"waypoints must have {MIN_WAYPOINT_COUNT} to {MAX_WAYPOINT_COUNT} lat,lon pairs "
            f"separated by semicolons, got {len(pairs)}",
        )
    try:
        return [Coordinate(lat, lon) for lat, lon in _WAYPOINTS_ADAPTER.validate_python(pairs)]
    except ValidationError as error:
        index = error.errors()[0]["loc"][0]
        raise InvalidRequestError(
            ErrorCode.VALIDATION_FAILED,
            f"waypoints[{index}] must be lat,lon with lat from -90 to 90 and lon from -180 to 180",
        ) from error


async def get_routing_service(request: Request) -> RoutingService:
    routing_service: RoutingService = request.app.state.routing_service
    return routing_service


WaypointsDep = Annotated[list[Coordinate], Depends(parse_waypoints)]
RoutingServiceDep = Annotated[RoutingService, Depends(get_routing_service)]
