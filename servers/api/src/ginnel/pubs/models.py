from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Identity, Index, false, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ginnel.core.database import Base


class PubKind(StrEnum):
    PUB = auto()
    BAR = auto()


def _create_trigram_index(index_name: str) -> Index:
    return Index(
        index_name,
        "search_name",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
        # Otherwise every search after an import scans a pending list until the next vacuum.
        postgresql_with={"fastupdate": "off"},
    )


class Pub(Base):
    """A venue as OpenStreetMap has it. Users' rows refer to it, so it is closed, never deleted."""

    __tablename__ = "pubs"
    __table_args__ = (
        Index(
            "ix_pubs_location",
            text("point(lon, lat)"),
            postgresql_using="gist",
            # An area's pubs are then counted and sorted without reading the table.
            postgresql_include=["id", "lat", "lon", "kind", "is_closed"],
        ),
        _create_trigram_index("ix_pubs_search_name_trigrams"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    search_name: Mapped[str] = mapped_column(index=True)
    kind: Mapped[PubKind]
    lat: Mapped[float]
    lon: Mapped[float]
    address: Mapped[str | None]
    opening_hours: Mapped[str | None]
    opening_periods: Mapped[list[dict[str, int]] | None] = mapped_column(JSONB(none_as_null=True))
    # NULL means that OpenStreetMap does not say.
    beer_garden: Mapped[bool | None]
    dog_friendly: Mapped[bool | None]
    outdoor_seating: Mapped[bool | None]
    real_ale: Mapped[bool | None]
    food: Mapped[bool | None]
    wheelchair: Mapped[bool | None]
    phone: Mapped[str | None]
    website: Mapped[str | None]
    is_closed: Mapped[bool] = mapped_column(server_default=false())


class PubAlias(Base):
    """The id of a duplicate. It takes precedence over a `pubs` row with the same id."""

    __tablename__ = "pub_aliases"

    alias_id: Mapped[str] = mapped_column(primary_key=True)
    pub_id: Mapped[str] = mapped_column(ForeignKey(Pub.id))


class Place(Base):
    """A settlement, a neighbourhood or a postcode district."""

    __tablename__ = "places"
    __table_args__ = (_create_trigram_index("ix_places_search_name_trigrams"),)

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    name: Mapped[str]
    label: Mapped[str]
    search_name: Mapped[str] = mapped_column(index=True)
    kind: Mapped[str]
    # The population, or an estimate from `kind`.
    importance: Mapped[int]
    lat: Mapped[float]
    lon: Mapped[float]


class DataSet(Base):
    """One completed import. The row with the highest id is current."""

    __tablename__ = "data_sets"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    # NULL when the extract has no streets.
    tiles_directory_name: Mapped[str | None]
    imported_at: Mapped[datetime] = mapped_column(server_default=func.now())
