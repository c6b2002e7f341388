from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise

from ginnel.core.errors import ServiceUnavailableError
from ginnel.core.geo import Coordinate
from ginnel.crawls.share_codes import UK_TIME_ZONE
from ginnel.pages.formatting import round_to_minutes
from ginnel.routing.planning import estimate_leg
from ginnel.routing.schemas import Leg
from ginnel.routing.service import RoutingService


async def calculate_legs(
    routing_service: RoutingService, waypoints: Sequence[Coordinate]
) -> list[Leg]:
    """Return walking legs, or straight lines while routing is overloaded."""
    try:
        return await routing_service.calculate_legs(waypoints)
    except ServiceUnavailableError:
        return [estimate_leg(origin, destination) for origin, destination in pairwise(waypoints)]


def calculate_arrival_times(
    crawl_date: date, start_time: str, minutes_per_stop: int, legs: Sequence[Leg]
) -> list[str]:
    """Return each stop's arrival as HH:mm in UK time."""
    start = datetime.combine(crawl_date, time.fromisoformat(start_time), UK_TIME_ZONE)
    # Adding in UTC keeps the intervals true on the nights when the clocks change.
    arrivals = [start.astimezone(UTC)]
    for leg in legs:
        interval = timedelta(minutes=minutes_per_stop + round_to_minutes(leg.duration_s))
        arrivals.append(arrivals[-1] + interval)
    return [f"{arrival.astimezone(UK_TIME_ZONE):%H:%M}" for arrival in arrivals]
