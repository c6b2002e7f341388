"""Create accounts, their credentials, and the marks and drinks that they sync."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, unique=True),
        sa.Column("sync_version", sa.BigInteger, nullable=False, server_default="0"),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True)),
    )
    op.create_index(
        "ix_users_deleted_at",
        "users",
        ["deleted_at"],
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_table(
        "logins",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, nullable=False, index=True),
        sa.Column("clock_offset", sa.Interval, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "email_codes",
        sa.Column("email", sa.Text, primary_key=True),
        sa.Column("purpose", sa.String(32), primary_key=True),
        sa.Column("code_hash", sa.Text, nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "pub_marks",
        sa.Column("user_id", sa.Uuid, primary_key=True),
        sa.Column("pub_id", sa.Text, primary_key=True),
        sa.Column("favourite", sa.Boolean, nullable=False),
        sa.Column("want_to_visit", sa.Boolean, nullable=False),
        sa.Column("saved_at", sa.DateTime(timezone=True)),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger, nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.create_index("ix_pub_marks_user_id_version", "pub_marks", ["user_id", "version"])
    op.create_table(
        "drinks",
        sa.Column("user_id", sa.Uuid, primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("type", sa.Text),
        sa.Column("name", sa.Text),
        sa.Column("volume_ml", sa.SmallInteger),
        sa.Column("abv", sa.Double),
        sa.Column("rating", sa.SmallInteger),
        sa.Column("notes", sa.Text),
        sa.Column("pub_id", sa.Text),
        sa.Column("crawl_id", sa.Uuid),
        sa.Column("logged_at", sa.DateTime(timezone=True)),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger, nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.create_index("ix_drinks_user_id_version", "drinks", ["user_id", "version"])


def downgrade() -> None:
    for table_name in ("drinks", "pub_marks", "email_codes", "logins", "users"):
        op.drop_table(table_name)
