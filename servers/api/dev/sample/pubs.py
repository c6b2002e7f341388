"""Invents a city's pubs and bars, as unevenly tagged as real ones."""

import math
from random import Random

from dev.sample.content import CONTENT, FEATURED_CITY, FEATURED_PUBS, City, SamplePub

FEATURE_PROBABILITIES = {
    "beer_garden": 0.2,
    "dog": 0.12,
    "outdoor_seating": 0.25,
    "real_ale": 0.35,
    "food": 0.35,
    "wheelchair": 0.3,
}
# Leaves the centre to the first featured pubs, so that they head every list.
FEATURED_RADIUS_M = 600
GOLDEN_ANGLE = math.pi * (3 - math.sqrt(5))


def generate_pubs(city: City, random: Random) -> list[SamplePub]:
    featured_pubs = FEATURED_PUBS if city == FEATURED_CITY else []
    featured_names = {pub.name for pub in featured_pubs}
    pub_names = [name for name in CONTENT.pub_names if name not in featured_names]
    venues = [
        *((name, "pub") for name in pub_names[: city.generated_pub_count]),
        *((name, "bar") for name in CONTENT.bar_names[: city.bar_count]),
    ]

    pubs = list(featured_pubs)
    for index, (name, amenity) in enumerate(venues):
        min_distance_m = FEATURED_RADIUS_M if featured_pubs and amenity == "pub" else 100
        distance_m = random.triangular(min_distance_m, city.pub_radius_m, min_distance_m)
        angle = index * GOLDEN_ANGLE
        pubs.append(
            SamplePub(
                name=name,
                offset_m=(distance_m * math.cos(angle), distance_m * math.sin(angle)),
                has_address=random.random() < 0.8,
                tags={"amenity": amenity, **_generate_tags(random)},
            )
        )
    return pubs


def _generate_tags(random: Random) -> dict[str, str]:
    tags = {
        key: "yes"
        for key, probability in FEATURE_PROBABILITIES.items()
        if random.random() < probability
    }
    if random.random() < 0.65:
        tags["opening_hours"] = random.choice(CONTENT.opening_hours)
    return tags
