"""Add member imports"""

import sqlalchemy as sa
from alembic import op

from mandali.migrations.isolation import isolate_table

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.create_table(
        "imported_rows",
        sa.Column("org_id", sa.Uuid(), sa.ForeignKey("organizations.id"), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("member_number", sa.BigInteger(), nullable=True),
        sa.Column("name_key", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("joined_on", sa.Date(), nullable=True),
        sa.Column("savings_paise", sa.BigInteger(), nullable=True),
        sa.Column("arrears_paise", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id", "user_id"], ["memberships.org_id", "memberships.user_id"], onupdate="CASCADE"
        ),
        sa.CheckConstraint("savings_paise >= 0 AND arrears_paise >= 0", name="amounts"),
    )
    op.create_index(None, "imported_rows", ["org_id", "user_id"])
    isolate_table("imported_rows", "SELECT, INSERT")
