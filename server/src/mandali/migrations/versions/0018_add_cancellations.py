"""Mark the waivers that cancel a due, and index the dues of loans and chit tickets."""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    op.add_column("waivers", sa.Column("is_cancellation", sa.Boolean(), server_default="false", nullable=False))
    op.create_index(
        "ix_dues_org_id_contract_id",
        "dues",
        ["org_id", "contract_id"],
        postgresql_where=sa.text("contract_id IS NOT NULL"),
    )
