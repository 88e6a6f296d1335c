"""Add payouts, edits, refunds, released allocations and waivers."""

import sqlalchemy as sa
from alembic import op

from mandali.core.database import TENANT_ROLE
from mandali.migrations.isolation import isolate_table

revision = "0002"
down_revision = "0001"

IS_COUNTED = "status = 'verified' AND reversed_at IS NULL"
PAYMENT_CHECKS = {
    "refunded_within_amount": "refunded_paise BETWEEN 0 AND amount_paise - allocated_paise",
    "refunded": f"refunded_paise = 0 OR ({IS_COUNTED})",
    "due_when_payout": "(direction = 'from_org') = (due_id IS NOT NULL)",
}


def upgrade() -> None:
    extend_payments()
    extend_dues()
    op.add_column("allocations", sa.Column("released_at", sa.DateTime(timezone=True)))
    op.execute(f"GRANT UPDATE (released_at) ON allocations TO {TENANT_ROLE}")
    create_waivers()


def extend_payments() -> None:
    op.add_column("payments", sa.Column("refunded_paise", sa.BigInteger(), server_default="0", nullable=False))
    op.add_column("payments", sa.Column("due_id", sa.Uuid()))
    op.add_column("payments", sa.Column("verified_at", sa.DateTime(timezone=True)))
    op.add_column("payments", sa.Column("edited_at", sa.DateTime(timezone=True)))
    op.add_column("payments", sa.Column("edit_hashes", sa.ARRAY(sa.LargeBinary()), server_default="{}", nullable=False))
    op.execute("UPDATE payments SET verified_at = updated_at WHERE status = 'verified'")
    op.create_foreign_key(op.f("fk_payments_org_id_due_id"), "payments", "dues", ["org_id", "due_id"], ["org_id", "id"])
    for name, condition in PAYMENT_CHECKS.items():
        op.create_check_constraint(op.f(f"ck_payments_{name}"), "payments", condition)
    op.create_index(
        op.f("ix_payments_org_id_reversed_at_id"),
        "payments",
        ["org_id", "reversed_at", "id"],
        postgresql_where=sa.text("reversed_at IS NOT NULL"),
    )
    op.drop_index("ix_payments_advances", "payments")
    op.create_index(
        "ix_payments_advances",
        "payments",
        ["org_id", "payer_user_id"],
        postgresql_where=sa.text(
            f"{IS_COUNTED} AND payee_user_id IS NULL AND allocated_paise + refunded_paise < amount_paise"
        ),
    )


def extend_dues() -> None:
    for column_name in ("batch_id", "contract_id", "source_payment_id"):
        op.add_column("dues", sa.Column(column_name, sa.Uuid()))
    op.create_foreign_key(
        op.f("fk_dues_org_id_source_payment_id"), "dues", "payments", ["org_id", "source_payment_id"], ["org_id", "id"]
    )
    op.create_index(
        op.f("ix_dues_org_id_batch_id"),
        "dues",
        ["org_id", "batch_id"],
        postgresql_where=sa.text("batch_id IS NOT NULL"),
    )


def create_waivers() -> None:
    op.create_table(
        "waivers",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("due_id", sa.Uuid(), nullable=False),
        sa.Column("amount_paise", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount_paise > 0", name=op.f("ck_waivers_amount")),
        sa.ForeignKeyConstraint(
            ["org_id", "due_id"], ["dues.org_id", "dues.id"], name=op.f("fk_waivers_org_id_due_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_waivers")),
    )
    op.create_index(op.f("ix_waivers_org_id_due_id"), "waivers", ["org_id", "due_id"])
    isolate_table("waivers", "SELECT, INSERT")
