"""Add members without a login and plan purchases"""

import sqlalchemy as sa
from alembic import op

from mandali.core.database import TENANT_ROLE
from mandali.migrations.isolation import isolate_table

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("memberships", sa.Column("placeholder_user_id", sa.Uuid(), nullable=True))
    op.add_column("memberships", sa.Column("request_hash", sa.LargeBinary(), nullable=True))
    op.create_foreign_key(
        op.f("fk_memberships_placeholder_user_id"), "memberships", "users", ["placeholder_user_id"], ["id"]
    )
    op.create_table(
        "plan_purchases",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_plan_purchases_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plan_purchases")),
    )
    isolate_table("plan_purchases", "SELECT, INSERT")
    # Linking deletes the registration. Without a grant on phone or password_hash, an inserted user cannot log in.
    op.execute(f"GRANT DELETE ON memberships TO {TENANT_ROLE}")
    op.execute(f"GRANT INSERT (id, name, created_at) ON users TO {TENANT_ROLE}")
