from math import degrees

from httpx2 import Response
from sqlalchemy import insert
from sqlalchemy.orm import Session

from ginnel.core.geo import EARTH_RADIUS_M, Coordinate
from ginnel.pubs.models import Place, Pub, PubAlias, PubKind
from ginnel.pubs.names import normalize_name

LEEDS = Coordinate(53.797418, -1.543794)
LEEDS_QUERY = {"lat": LEEDS.lat, "lon": LEEDS.lon}


def calculate_lat_north_of_leeds(distance_m: float) -> float:
    return LEEDS.lat + degrees(distance_m / EARTH_RADIUS_M)


def add_pub(database: Session, *, name: str = "The Crown", **columns: object) -> str:
    """Insert a pub, by default `node/1` in the centre of Leeds, and return its id."""
    defaults = {"id": "node/1", "kind": PubKind.PUB, "lat": LEEDS.lat, "lon": LEEDS.lon}
    values = {**defaults, "name": name, "search_name": normalize_name(name), **columns}
    return database.execute(insert(Pub).values(values).returning(Pub.id)).scalar_one()


def add_alias(database: Session, alias_id: str, pub_id: str) -> None:
    database.execute(insert(PubAlias).values(alias_id=alias_id, pub_id=pub_id))


def add_place(database: Session, *, name: str = "Leeds", **columns: object) -> None:
    defaults = {"label": "City", "kind": "city", "importance": 1000, **LEEDS._asdict()}
    values = {**defaults, "name": name, "search_name": normalize_name(name), **columns}
    database.execute(insert(Place).values(values))


def list_pub_ids(response: Response) -> list[str]:
    return [pub["id"] for pub in response.raise_for_status().json()["pubs"]]
