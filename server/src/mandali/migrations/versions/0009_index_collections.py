"""Total the payments to the organization from narrow indexes, which PostgreSQL prefers to the table."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"

IS_COLLECTED = sa.text("status = 'verified' AND reversed_at IS NULL AND payee_user_id IS NULL")


def upgrade() -> None:
    op.drop_index("ix_payments_counted", "payments")
    op.create_index("ix_payments_collected", "payments", ["org_id", "amount_paise"], postgresql_where=IS_COLLECTED)
    op.create_index(
        "ix_payments_collected_by_time",
        "payments",
        ["org_id", "paid_at"],
        postgresql_include=["amount_paise"],
        postgresql_where=IS_COLLECTED,
    )
