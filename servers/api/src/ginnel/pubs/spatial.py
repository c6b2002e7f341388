"""SQL expressions for distance. `create_area_parameters` supplies their bound values."""

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, and_, bindparam, func

from ginnel.core.geo import EARTH_RADIUS_M, Circle, calculate_bounding_box
from ginnel.pubs.models import Pub

type Degrees = SQLColumnExpression[float] | float


def build_pub_distance_m(lat: Degrees, lon: Degrees) -> ColumnElement[float]:
    """Return the haversine distance from a `pubs` row to a position."""
    lat_term = func.power(func.sin(func.radians(Pub.lat - lat) * 0.5), 2)
    lon_term = func.power(func.sin(func.radians(Pub.lon - lon) * 0.5), 2)
    haversine = lat_term + func.cos(func.radians(Pub.lat)) * func.cos(func.radians(lat)) * lon_term
    return func.asin(func.sqrt(func.least(haversine, 1)), type_=Double) * (2 * EARTH_RADIUS_M)


DISTANCE_FROM_CENTER_M = build_pub_distance_m(
    bindparam("center_lat", type_=Double), bindparam("center_lon", type_=Double)
)

_BOUNDING_BOX = func.box(
    func.point(bindparam("west", type_=Double), bindparam("south", type_=Double)),
    func.point(bindparam("east", type_=Double), bindparam("north", type_=Double)),
)

RADIUS_M = bindparam("radius_m", type_=Double)

# The box is answered by the GiST index; the distance then removes its corners.
IS_IN_BOUNDING_BOX = func.point(Pub.lon, Pub.lat).bool_op("<@")(_BOUNDING_BOX)
IS_IN_AREA = and_(IS_IN_BOUNDING_BOX, DISTANCE_FROM_CENTER_M <= RADIUS_M)


def create_area_parameters(area: Circle) -> dict[str, object]:
    return {
        "center_lat": area.center.lat,
        "center_lon": area.center.lon,
        "radius_m": area.radius_m,
        **calculate_bounding_box(area)._asdict(),
    }
