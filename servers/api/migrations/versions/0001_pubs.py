"""Create the tables that an OpenStreetMap import fills."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0001"
down_revision = None


def upgrade() -> None:
    # pg_trgm is a trusted extension, so the database's owner needs no superuser role.
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "pubs",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("search_name", sa.Text, nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lon", sa.Double, nullable=False),
        sa.Column("address", sa.Text),
        sa.Column("opening_hours", sa.Text),
        sa.Column("opening_periods", JSONB),
        sa.Column("beer_garden", sa.Boolean),
        sa.Column("dog_friendly", sa.Boolean),
        sa.Column("outdoor_seating", sa.Boolean),
        sa.Column("real_ale", sa.Boolean),
        sa.Column("food", sa.Boolean),
        sa.Column("wheelchair", sa.Boolean),
        sa.Column("phone", sa.Text),
        sa.Column("website", sa.Text),
        sa.Column("is_closed", sa.Boolean, nullable=False, server_default=sa.false()),
    )
    op.create_index(
        "ix_pubs_location",
        "pubs",
        [sa.text("point(lon, lat)")],
        postgresql_using="gist",
        postgresql_include=["id", "lat", "lon", "kind", "is_closed"],
    )
    op.create_table(
        "pub_aliases",
        sa.Column("alias_id", sa.Text, primary_key=True),
        sa.Column("pub_id", sa.Text, sa.ForeignKey("pubs.id"), nullable=False),
    )
    op.create_table(
        "places",
        sa.Column("id", sa.Integer, sa.Identity(), primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("label", sa.Text, nullable=False),
        sa.Column("search_name", sa.Text, nullable=False),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("importance", sa.Integer, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lon", sa.Double, nullable=False),
    )
    for table_name in ("pubs", "places"):
        op.create_index(f"ix_{table_name}_search_name", table_name, ["search_name"])
        op.create_index(
            f"ix_{table_name}_search_name_trigrams",
            table_name,
            ["search_name"],
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
            postgresql_with={"fastupdate": "off"},
        )
    op.create_table(
        "data_sets",
        sa.Column("id", sa.Integer, sa.Identity(), primary_key=True),
        sa.Column("tiles_directory_name", sa.Text),
        sa.Column(
            "imported_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
        ),
    )


def downgrade() -> None:
    for table_name in ("data_sets", "places", "pub_aliases", "pubs"):
        op.drop_table(table_name)
