"""Create the report tables, and the indexes from which rankings are counted."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "quiz_reports",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("pub_id", sa.Text, sa.ForeignKey("pubs.id"), primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), primary_key=True),
        sa.Column("day", sa.String(32), nullable=False),
        sa.Index("ix_quiz_reports_pub_id_created_at_day", "pub_id", "created_at", "day"),
    )
    op.create_table(
        "feature_reports",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("pub_id", sa.Text, sa.ForeignKey("pubs.id"), primary_key=True),
        sa.Column("feature", sa.String(32), primary_key=True),
        sa.Column("is_present", sa.Boolean, nullable=False),
        sa.Index("ix_feature_reports_pub_id_feature_is_present", "pub_id", "feature", "is_present"),
    )
    op.create_index(
        "ix_pub_marks_pub_id_saved_at",
        "pub_marks",
        ["pub_id", "saved_at"],
        postgresql_where=sa.text("saved_at IS NOT NULL"),
    )
    op.create_index("ix_crawl_stops_pub_id_added_at", "crawl_stops", ["pub_id", "added_at"])
    op.create_index(
        "ix_drinks_pub_id_user_id_rating",
        "drinks",
        ["pub_id", "user_id", "rating"],
        postgresql_where=sa.text("rating IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index("ix_drinks_pub_id_user_id_rating")
    op.drop_index("ix_crawl_stops_pub_id_added_at")
    op.drop_index("ix_pub_marks_pub_id_saved_at")
    op.drop_table("feature_reports")
    op.drop_table("quiz_reports")
