"""Add schedules"""

import sqlalchemy as sa
from alembic import op

from mandali.migrations.isolation import isolate_table

revision = "0014"
down_revision = "0013"

CATEGORIES = (
    "savings",
    "fee",
    "fine",
    "loan_principal",
    "loan_interest",
    "chit_installment",
    "other",
    "loan_disbursement",
    "savings_withdrawal",
    "advance_refund",
    "chit_prize",
)


def upgrade() -> None:
    op.create_table(
        "schedules",
        sa.Column("org_id", sa.Uuid(), sa.ForeignKey("organizations.id"), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("frequency", sa.String(32), nullable=False),
        sa.Column("day", sa.BigInteger(), nullable=False),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("amount_paise", sa.BigInteger(), nullable=False),
        sa.Column("note", sa.Text()),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("next_due_date", sa.Date(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id", "created_by"], ["memberships.org_id", "memberships.user_id"], onupdate="CASCADE"
        ),
        sa.CheckConstraint("frequency IN ('weekly', 'monthly')", name="frequency"),
        sa.CheckConstraint("status IN ('active', 'paused', 'ended')", name="status"),
        sa.CheckConstraint(f"category IN {CATEGORIES}", name="category"),
        sa.CheckConstraint("amount_paise BETWEEN 1 AND 1000000000", name="amount"),
        sa.CheckConstraint("day BETWEEN 1 AND CASE frequency WHEN 'weekly' THEN 7 ELSE 31 END", name="day"),
    )
    op.create_table(
        "schedule_periods",
        sa.Column("org_id", sa.Uuid(), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("schedule_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("amount_paise", sa.BigInteger(), nullable=False),
        sa.Column("note", sa.Text()),
        sa.Column("is_open", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["org_id", "schedule_id"], ["schedules.org_id", "schedules.id"]),
        sa.UniqueConstraint("org_id", "schedule_id", "start_date"),
        sa.CheckConstraint("amount_paise BETWEEN 1 AND 1000000000", name="amount"),
    )
    op.create_index("ix_schedule_periods_open", "schedule_periods", ["org_id"], postgresql_where=sa.text("is_open"))
    isolate_table("schedules")
    isolate_table("schedule_periods")

    op.drop_index("ix_dues_org_id_batch_id", "dues")
    op.create_index(
        "ix_dues_org_id_batch_id_debtor_user_id",
        "dues",
        ["org_id", "batch_id", "debtor_user_id"],
        unique=True,
        postgresql_where=sa.text("batch_id IS NOT NULL"),
    )
