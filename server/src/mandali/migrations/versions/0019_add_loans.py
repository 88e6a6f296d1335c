"""Add loans"""

import sqlalchemy as sa
from alembic import op

from mandali.migrations.isolation import isolate_table

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.create_table(
        "loans",
        sa.Column("org_id", sa.Uuid(), sa.ForeignKey("organizations.id"), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("borrower_user_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("is_opening", sa.Boolean(), nullable=False),
        sa.Column("method", sa.String(32), nullable=False),
        sa.Column("principal_paise", sa.BigInteger(), nullable=False),
        sa.Column("original_principal_paise", sa.BigInteger()),
        sa.Column("annual_rate_basis_points", sa.BigInteger(), nullable=False),
        sa.Column("term_months", sa.BigInteger(), nullable=False),
        sa.Column("fee_paise", sa.BigInteger(), nullable=False),
        sa.Column("first_due_date", sa.Date()),
        sa.Column("purpose", sa.Text()),
        sa.Column("reason", sa.Text()),
        sa.Column("decided_by", sa.Uuid()),
        sa.Column("decided_at", sa.DateTime(timezone=True)),
        sa.Column("is_self_approved", sa.Boolean(), nullable=False),
        sa.Column("is_accepted_in_person", sa.Boolean(), nullable=False),
        sa.Column("disbursement_due_id", sa.Uuid()),
        sa.Column("start_date", sa.Date()),
        sa.Column("next_billing_date", sa.Date()),
        sa.Column("written_off_at", sa.DateTime(timezone=True)),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        *(
            sa.ForeignKeyConstraint(["org_id", name], ["memberships.org_id", "memberships.user_id"], onupdate="CASCADE")
            for name in ("borrower_user_id", "created_by", "decided_by")
        ),
        sa.ForeignKeyConstraint(["org_id", "disbursement_due_id"], ["dues.org_id", "dues.id"]),
        sa.CheckConstraint("status IN ('requested', 'offered', 'approved', 'rejected', 'cancelled')", name="status"),
        sa.CheckConstraint("method IN ('reducing_balance', 'emi', 'flat')", name="method"),
        sa.CheckConstraint("principal_paise BETWEEN 1 AND 1000000000", name="principal"),
        sa.CheckConstraint("fee_paise >= 0 AND fee_paise < principal_paise", name="fee"),
        sa.CheckConstraint("annual_rate_basis_points >= 0 AND term_months >= 1", name="terms"),
        sa.CheckConstraint("start_date IS NULL OR status = 'approved'", name="started_when_approved"),
        sa.Index("ix_loans_org_id_created_at_id", "org_id", "created_at", "id"),
        sa.Index("ix_loans_org_id_borrower_user_id", "org_id", "borrower_user_id"),
        sa.Index(
            "ix_loans_next_billing_date", "next_billing_date", postgresql_where=sa.text("next_billing_date IS NOT NULL")
        ),
    )
    op.create_table(
        "loan_installments",
        sa.Column("org_id", sa.Uuid(), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("loan_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("number", sa.BigInteger()),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("billed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("principal_due_id", sa.Uuid()),
        sa.Column("interest_due_id", sa.Uuid()),
        sa.Column("corrected_paise", sa.BigInteger(), nullable=False),
        sa.Column("is_cancelled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["org_id", "loan_id"], ["loans.org_id", "loans.id"]),
        sa.ForeignKeyConstraint(["org_id", "principal_due_id"], ["dues.org_id", "dues.id"]),
        sa.ForeignKeyConstraint(["org_id", "interest_due_id"], ["dues.org_id", "dues.id"]),
        sa.CheckConstraint("kind IN ('scheduled', 'prepayment', 'write_off')", name="kind"),
        sa.CheckConstraint("(kind = 'scheduled') = (number IS NOT NULL)", name="number_when_scheduled"),
        sa.Index(
            "ix_loan_installments_org_id_loan_id_number",
            "org_id",
            "loan_id",
            "number",
            unique=True,
            postgresql_where=sa.text("NOT is_cancelled"),
        ),
    )
    isolate_table("loans")
    isolate_table("loan_installments")
