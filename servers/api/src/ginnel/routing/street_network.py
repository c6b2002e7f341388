"""Blocking calls to Valhalla."""

import json
import tempfile
from collections.abc import Callable, Sequence
from http import HTTPStatus
from pathlib import Path

from pydantic import AliasPath, BaseModel, Field
from valhalla import Actor, ValhallaError

from ginnel.core.geo import Coordinate
from ginnel.routing.instructions import format_instruction
from ginnel.routing.schemas import Leg, Step
from ginnel.routing.tiles import create_valhalla_config

WALKING_SPEED_KM_PER_H = 4.8
MAX_STREET_DISTANCE_M = 250
MAX_MATRIX_SPAN_M = 6_000

_REQUEST_DEFAULTS = {
    "costing": "pedestrian",
    "costing_options": {
        "pedestrian": {
            "walking_speed": WALKING_SPEED_KM_PER_H,
            # The default penalty sends walkers around the yards and alleys where pubs are.
            "destination_only_penalty": 0,
            "use_ferry": 0,
        }
    },
    "language": "en-GB",
}
_LOCATION_DEFAULTS = {
    "search_cutoff": MAX_STREET_DISTANCE_M,
    # The line nearest to a waterside pub may be a ferry's, which `use_ferry` does not exclude.
    "search_filter": {"exclude_ferry": True},
}


class _Maneuver(BaseModel):
    instruction: str
    length_km: float = Field(alias="length")
    begin_shape_index: int


class _TripLeg(BaseModel):
    shape: str
    maneuvers: list[_Maneuver]
    length_km: float = Field(validation_alias=AliasPath("summary", "length"))
    time_s: float = Field(validation_alias=AliasPath("summary", "time"))


class _RouteResponse(BaseModel):
    leg: _TripLeg = Field(validation_alias=AliasPath("trip", "legs", 0))


class _MatrixCell(BaseModel):
    from_index: int
    to_index: int
    distance_km: float | None = Field(alias="distance")


class _MatrixResponse(BaseModel):
    rows: list[list[_MatrixCell]] = Field(alias="sources_to_targets")


class StreetNetwork:
    """The walkable streets of one tiles directory. An instance serves one thread."""

    def __init__(self, tiles_directory: Path) -> None:
        self.tiles_directory = tiles_directory
        self._actor = _create_actor(tiles_directory)

    def has_street_near(self, waypoint: Coordinate) -> bool:
        response = _send_request(self._actor.locate, locations=_build_locations([waypoint]))
        return response is not None and bool(json.loads(response)[0]["edges"])

    def find_leg(self, origin: Coordinate, destination: Coordinate) -> Leg | None:
        locations = _build_locations([origin, destination])
        response = _send_request(self._actor.route, locations=locations)
        if response is None:
            return None
        leg = _RouteResponse.model_validate_json(response).leg
        return Leg(
            distance_m=round(leg.length_km * 1000),
            duration_s=round(leg.time_s),
            polyline=leg.shape,
            steps=[
                Step(
                    instruction=format_instruction(maneuver.instruction),
                    distance_m=round(maneuver.length_km * 1000),
                    point_index=maneuver.begin_shape_index,
                )
                for maneuver in leg.maneuvers
            ],
            is_estimate=False,
        )

    def find_distances_m(
        self, waypoints: Sequence[Coordinate]
    ) -> dict[tuple[Coordinate, Coordinate], int]:
        """Return the walking distance of each (origin, destination) pair that has a route."""
        locations = _build_locations(waypoints)
        # The concise format reports an unreachable pair as a distance of 0.
        response = _send_request(
            self._actor.matrix, sources=locations, targets=locations, verbose=True
        )
        if response is None:
            return {}
        return {
            (waypoints[cell.from_index], waypoints[cell.to_index]): round(cell.distance_km * 1000)
            for row in _MatrixResponse.model_validate_json(response).rows
            for cell in row
            if cell.distance_km is not None
        }


def _create_actor(tiles_directory: Path) -> Actor:
    config = create_valhalla_config(tiles_directory)
    # Exact, and on foot about twice as fast as the default, which is tuned for driving.
    config["thor"]["source_to_target_algorithm"] = "timedistancematrix"
    config["service_limits"]["pedestrian"] = {
        "max_distance": 250_000,
        "max_locations": 2,
        # Also bounds how far the matrix searches for a waypoint that it cannot reach.
        "max_matrix_distance": MAX_MATRIX_SPAN_M,
        "max_matrix_location_pairs": 2_500,
        "min_multimodal_walking_distance": 1,
        "max_multimodal_walking_distance": 10_000,
    }
    # Given a dictionary, Actor writes a temporary file and never removes it.
    with tempfile.NamedTemporaryFile("w", suffix=".json") as config_file:
        json.dump(config, config_file)
        config_file.flush()
        return Actor(Path(config_file.name))


def _build_locations(waypoints: Sequence[Coordinate]) -> list[dict[str, object]]:
    return [{**_LOCATION_DEFAULTS, "lat": lat, "lon": lon} for lat, lon in waypoints]


def _send_request(action: Callable[[str], str], **parameters: object) -> str | None:
    """Return Valhalla's JSON response, or None when it finds no street or no path."""
    try:
        return action(json.dumps({**_REQUEST_DEFAULTS, **parameters}))
    except ValhallaError as error:
        # The binding's type stub omits the exception's attributes.
        if vars(error)["http_code"] == HTTPStatus.BAD_REQUEST:
            return None
        raise
