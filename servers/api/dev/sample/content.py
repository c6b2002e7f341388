"""Loads the TOML files that describe the sample."""

import tomllib
from pathlib import Path

from pydantic import BaseModel, TypeAdapter

from ginnel.core.geo import Coordinate
from ginnel.pubs.reports.schemas import Weekday


class City(BaseModel):
    name: str
    center: Coordinate
    population: int
    postcode_district: str
    radius_m: int = 1500
    pub_radius_m: int = 800
    generated_pub_count: int = 16
    bar_count: int = 2
    suburbs: dict[str, Coordinate] = {}


class Content(BaseModel):
    cities: list[City]
    pub_names: list[str]
    bar_names: list[str]
    opening_hours: list[str]
    street_names: list[str]
    street_suffixes: dict[str, list[str]]


class Activity(BaseModel):
    week_saves: int = 0
    older_saves: int = 0
    week_crawl_adds: int = 0
    ratings: list[int] = []
    quiz_days: list[Weekday] = []
    dog_votes: int = 0


class SamplePub(BaseModel):
    name: str
    offset_m: tuple[float, float]
    has_address: bool = True
    tags: dict[str, str] = {}
    activity: Activity = Activity()


def _read_toml(file_name: str) -> dict[str, object]:
    return tomllib.loads(Path(__file__).with_name(file_name).read_text(encoding="utf-8"))


CONTENT = Content.model_validate(_read_toml("content.toml"))
FEATURED_PUBS = TypeAdapter(list[SamplePub]).validate_python(
    _read_toml("featured_pubs.toml")["pubs"]
)
FEATURED_CITY = CONTENT.cities[0]
