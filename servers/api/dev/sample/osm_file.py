"""Writes the sample as an OSM file, for the real importer to read."""

import math
from pathlib import Path
from random import Random

import shapely
from shapely import LineString, MultiLineString, Point, STRtree

from dev.sample.content import CONTENT, City, SamplePub
from dev.sample.osm_document import OsmDocument
from dev.sample.pubs import generate_pubs
from dev.sample.street_plan import generate_street_plan
from ginnel.core.geo import EARTH_RADIUS_M, Coordinate

PUB_SETBACK_M = 8
POSTCODE_LETTERS = "ABDEFGHJLNPQRSTUWXYZ"


def write_sample_file(osm_file: Path) -> None:
    document = OsmDocument()
    for city in CONTENT.cities:
        _add_city(document, city)
    document.write_file(osm_file)


def _add_city(document: OsmDocument, city: City) -> None:
    random = Random(city.name)
    pubs = generate_pubs(city, random)
    plan = generate_street_plan(city.radius_m, random)
    lines = [street.line for street in plan.streets]
    names = [_generate_street_name(street.highway, random) for street in plan.streets]
    street_tree = STRtree(lines)
    # Paths run through parks and along the river, where there are no buildings.
    frontage_tree = STRtree(
        [LineString() if street.highway == "path" else street.line for street in plan.streets]
    )

    for pub in pubs:
        street_index = frontage_tree.nearest(Point(pub.offset_m))
        path_from_street = shapely.shortest_line(lines[street_index], Point(pub.offset_m))
        door = path_from_street.interpolate(PUB_SETBACK_M)
        tags = _build_pub_tags(pub, city, names[street_index], random)
        document.add_node(_project_point(city, door.x, door.y), tags)

    city_tags = {"place": "city", "name": city.name, "population": str(city.population)}
    document.add_node(city.center, city_tags)
    for name, coordinate in city.suburbs.items():
        document.add_node(coordinate, {"place": "suburb", "name": name})

    # Splitting the streets at every junction gives crossing streets a shared node.
    for segment in shapely.get_parts(shapely.node(MultiLineString(lines))):
        street_index = street_tree.nearest(segment.interpolate(0.5, normalized=True))
        tags = {"highway": plan.streets[street_index].highway, "name": names[street_index]}
        document.add_way(_project_line(city, segment), tags)

    document.add_way(_project_line(city, plan.river), {"waterway": "river"})
    for park in plan.parks:
        document.add_way(_project_line(city, park.exterior), {"leisure": "park"})


def _generate_street_name(highway: str, random: Random) -> str:
    suffix = random.choice(CONTENT.street_suffixes[highway])
    return f"{random.choice(CONTENT.street_names)} {suffix}"


def _build_pub_tags(pub: SamplePub, city: City, street_name: str, random: Random) -> dict[str, str]:
    postcode_unit = f"{random.randint(1, 9)}{''.join(random.choices(POSTCODE_LETTERS, k=2))}"
    address = {
        "addr:housenumber": str(random.randint(1, 90)),
        "addr:street": street_name,
        "addr:city": city.name,
        "addr:postcode": f"{city.postcode_district} {postcode_unit}",
    }
    return {"amenity": "pub", "name": pub.name, **(address if pub.has_address else {}), **pub.tags}


def _project_line(city: City, line: LineString) -> list[Coordinate]:
    return [_project_point(city, x, y) for x, y in line.segmentize(60).coords]


def _project_point(city: City, x: float, y: float) -> Coordinate:
    """Map plan metres to a coordinate, through a smooth warp that bends the straight streets."""
    east_m = x + 55 * math.sin(y / 410) + 13 * math.sin((x + 2 * y) / 230)
    north_m = y - 50 * math.sin(x / 370) + 13 * math.sin((2 * x - y) / 250)
    parallel_radius_m = EARTH_RADIUS_M * math.cos(math.radians(city.center.lat))
    return Coordinate(
        lat=round(city.center.lat + math.degrees(north_m / EARTH_RADIUS_M), 5),
        lon=round(city.center.lon + math.degrees(east_m / parallel_radius_m), 5),
    )
