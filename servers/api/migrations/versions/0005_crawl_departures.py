"""Record that a member has left a crawl."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column(
        "crawl_members",
        sa.Column("has_left", sa.Boolean, nullable=False, server_default=sa.false()),
    )


def downgrade() -> None:
    op.execute("DELETE FROM crawl_members WHERE has_left")
    op.drop_column("crawl_members", "has_left")
