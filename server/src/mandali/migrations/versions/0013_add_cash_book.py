"""Add cash book"""

import sqlalchemy as sa
from alembic import op

from mandali.migrations.isolation import isolate_table

revision = "0013"
down_revision = "0012"

ENUMS = {
    "kind": ("income", "grant", "expense", "transfer", "opening_balance", "opening_savings"),
    "account": ("cash", "bank"),
    "head": ("bank_interest", "sales", "donation", "stationery", "travel", "meeting", "bank_charges", "honorarium"),
}
CHECKS = {
    **{name: f"{name} IN {values}" for name, values in ENUMS.items()},
    "amount": "amount_paise BETWEEN 1 AND 1000000000",
    "member_when_savings": "(kind = 'opening_savings') = (member_user_id IS NOT NULL)",
    "account_unless_savings": "(kind = 'opening_savings') = (account IS NULL)",
    "head_when_income_or_expense": "head IS NULL OR kind IN ('income', 'expense')",
    "reason_when_reversed": "(reversed_at IS NULL) = (reason IS NULL)",
    "reversed_after_occurrence": "reversed_at > occurred_at",
}


def upgrade() -> None:
    create_entries()
    isolate_table("cash_entries", "SELECT, INSERT, UPDATE (reversed_at, reason)")
    create_indexes()


def create_entries() -> None:
    op.create_table(
        "cash_entries",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        *(
            sa.Column(name, sa.Enum(*values, native_enum=False, length=32), nullable=name != "kind")
            for name, values in ENUMS.items()
        ),
        sa.Column("member_user_id", sa.Uuid(), nullable=True),
        sa.Column("amount_paise", sa.BigInteger(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        *(sa.CheckConstraint(rule, name=op.f(f"ck_cash_entries_{name}")) for name, rule in CHECKS.items()),
        *(
            sa.ForeignKeyConstraint(
                ["org_id", name],
                ["memberships.org_id", "memberships.user_id"],
                name=op.f(f"fk_cash_entries_org_id_{name}"),
                onupdate="CASCADE",
            )
            for name in ("member_user_id", "created_by")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_cash_entries_org_id")),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_cash_entries")),
    )


def create_indexes() -> None:
    for name in ("member_user_id", "created_by"):
        op.create_index(f"ix_cash_entries_org_id_{name}", "cash_entries", ["org_id", name])
    for name, condition in (("occurred_at", "account IS NOT NULL"), ("reversed_at", "reversed_at IS NOT NULL")):
        op.create_index(
            f"ix_cash_entries_org_id_{name}_id", "cash_entries", ["org_id", name, "id"], postgresql_where=condition
        )
    for account, operator in (("cash", "="), ("bank", "<>")):
        op.create_index(
            f"ix_payments_{account}",
            "payments",
            ["org_id", "paid_at", "id"],
            postgresql_where=f"status = 'verified' AND method {operator} 'cash'",
        )
    op.drop_index("ix_payments_collected", "payments")
    op.create_index(
        "ix_payments_balances",
        "payments",
        ["org_id", "direction", "method", "amount_paise"],
        postgresql_where="status = 'verified' AND reversed_at IS NULL",
    )
    op.create_index(
        "ix_dues_savings",
        "dues",
        ["org_id", "debtor_user_id", "settled_paise"],
        postgresql_where="category = 'savings'",
    )
