"""Index the activity log, the advances and the open dues in the order of their lists."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.drop_index(op.f("ix_audit_log_org_id_id"), "audit_log")
    op.create_index(op.f("ix_audit_log_org_id_created_at_id"), "audit_log", ["org_id", "created_at", "id"])
    op.create_index(
        "ix_payments_advances_by_time",
        "payments",
        ["org_id", "paid_at", "id"],
        postgresql_where=sa.text(
            "status = 'verified' AND reversed_at IS NULL AND payee_user_id IS NULL"
            " AND allocated_paise + refunded_paise < amount_paise"
        ),
    )
    op.create_index(
        "ix_dues_open_by_date",
        "dues",
        ["org_id", "effective_date", "id"],
        postgresql_where=sa.text("settled_paise + waived_paise < amount_paise"),
    )
