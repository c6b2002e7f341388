"""Chooses between a street route and a straight-line estimate."""

from collections.abc import Sequence
from itertools import pairwise, permutations

import polyline

from ginnel.core.geo import Coordinate, calculate_distance_m
from ginnel.routing.schemas import POLYLINE_PRECISION, DistanceMatrix, Leg
from ginnel.routing.street_network import MAX_MATRIX_SPAN_M, WALKING_SPEED_KM_PER_H, StreetNetwork

# Search time grows with the square of the distance, so longer legs are estimated.
MAX_LEG_SPAN_M = 10_000


def plan_legs(network: StreetNetwork | None, waypoints: Sequence[Coordinate]) -> list[Leg]:
    return [_plan_leg(network, origin, destination) for origin, destination in pairwise(waypoints)]


def plan_matrix(network: StreetNetwork | None, waypoints: Sequence[Coordinate]) -> DistanceMatrix:
    routed_distances_m = (
        network.find_distances_m(_select_routable_waypoints(network, waypoints)) if network else {}
    )

    def get_distance_m(origin: Coordinate, destination: Coordinate) -> int:
        straight_distance_m = round(calculate_distance_m(origin, destination))
        return max(routed_distances_m.get((origin, destination), 0), straight_distance_m)

    return DistanceMatrix(
        distances_m=[
            [get_distance_m(origin, destination) for destination in waypoints]
            for origin in waypoints
        ],
        is_estimate=any(pair not in routed_distances_m for pair in permutations(waypoints, 2)),
    )


def estimate_leg(origin: Coordinate, destination: Coordinate) -> Leg:
    distance_m = calculate_distance_m(origin, destination)
    return Leg(
        distance_m=round(distance_m),
        duration_s=round(distance_m / 1000 / WALKING_SPEED_KM_PER_H * 3600),
        polyline=polyline.encode([origin, destination], POLYLINE_PRECISION),
        steps=[],
        is_estimate=True,
    )


def _plan_leg(network: StreetNetwork | None, origin: Coordinate, destination: Coordinate) -> Leg:
    estimate = estimate_leg(origin, destination)
    if network is None or estimate.distance_m > MAX_LEG_SPAN_M:
        return estimate
    leg = network.find_leg(origin, destination) or estimate
    # Valhalla measures between the nearest street points, so facing pubs would be 0 m apart.
    if leg.distance_m < estimate.distance_m:
        leg.distance_m, leg.duration_s = estimate.distance_m, estimate.duration_s
    return leg


def _select_routable_waypoints(
    network: StreetNetwork, waypoints: Sequence[Coordinate]
) -> list[Coordinate]:
    """Drop outliers and waypoints with no street, because either fails the whole matrix."""
    medoid = min(
        waypoints,
        key=lambda waypoint: sum(calculate_distance_m(waypoint, other) for other in waypoints),
    )
    return [
        waypoint
        for waypoint in waypoints
        if calculate_distance_m(medoid, waypoint) < MAX_MATRIX_SPAN_M / 2
        and network.has_street_near(waypoint)
    ]
