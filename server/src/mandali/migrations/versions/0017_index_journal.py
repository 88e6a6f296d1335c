"""Record when each allocation counts in reports, and index the journal by time."""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"

SET_REOPENED_AT = """
UPDATE dues SET reopened_at = releases.released_at
FROM (
    SELECT org_id, due_id, max(released_at) AS released_at FROM allocations
    WHERE released_at IS NOT NULL GROUP BY org_id, due_id
) releases
WHERE dues.org_id = releases.org_id AND dues.id = releases.due_id
"""
SET_EFFECTIVE_AT = """
UPDATE allocations SET effective_at = greatest(payments.paid_at, dues.created_at, (
    SELECT max(earlier.released_at) FROM allocations earlier
    WHERE earlier.org_id = allocations.org_id AND earlier.due_id = allocations.due_id
        AND earlier.released_at <= allocations.created_at
))
FROM payments, dues
WHERE payments.org_id = allocations.org_id AND payments.id = allocations.payment_id
    AND dues.org_id = allocations.org_id AND dues.id = allocations.due_id
"""


def upgrade() -> None:
    op.add_column("dues", sa.Column("reopened_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("allocations", sa.Column("effective_at", sa.DateTime(timezone=True), nullable=True))
    op.execute(SET_REOPENED_AT)
    op.execute(SET_EFFECTIVE_AT)
    op.alter_column("allocations", "effective_at", nullable=False)
    op.create_index(
        "ix_payments_journal",
        "payments",
        ["org_id", "paid_at"],
        postgresql_include=["direction", "method", "amount_paise"],
        postgresql_where=sa.text("status = 'verified'"),
    )
    op.create_index("ix_dues_org_id_created_at", "dues", ["org_id", "created_at"])
    op.create_index(
        "ix_allocations_org_id_effective_at",
        "allocations",
        ["org_id", "effective_at"],
        postgresql_include=["due_id", "amount_paise"],
    )
    op.create_index(
        "ix_allocations_org_id_released_at",
        "allocations",
        ["org_id", "released_at"],
        postgresql_where=sa.text("released_at IS NOT NULL"),
    )
