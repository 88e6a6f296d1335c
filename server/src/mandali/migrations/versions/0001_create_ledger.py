"""Create accounts, organizations, media, ledger and audit log"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from mandali.core.database import TENANT_ROLE
from mandali.migrations.isolation import create_tenant_role, isolate_table

revision = "0001"
down_revision = None


def upgrade() -> None:
    create_tables()
    isolate_tables()
    protect_audit_log()


def create_tables() -> None:
    op.create_table(
        "organizations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("branch", sa.Text(), nullable=True),
        sa.Column("parent_org_id", sa.Uuid(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("join_code", sa.Text(), nullable=False),
        sa.Column("upi_id", sa.Text(), nullable=True),
        sa.Column("upi_id_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("plan", sa.Enum("free", "pro", name="plan", native_enum=False, length=32), nullable=False),
        sa.Column("plan_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("plan IN ('free', 'pro')", name=op.f("ck_organizations_plan")),
        sa.ForeignKeyConstraint(["parent_org_id"], ["organizations.id"], name=op.f("fk_organizations_parent_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organizations")),
        sa.UniqueConstraint("join_code", name=op.f("uq_organizations_join_code")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("photo_key", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_table(
        "verification_codes",
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column(
            "purpose", sa.Enum("login", "register", name="codepurpose", native_enum=False, length=32), nullable=True
        ),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("send_times", sa.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("failure_count", sa.BigInteger(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("purpose IN ('login', 'register')", name=op.f("ck_verification_codes_purpose")),
        sa.PrimaryKeyConstraint("phone", name=op.f("pk_verification_codes")),
    )
    op.create_table(
        "audit_log",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("actor_user_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("old_values", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("new_values", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_user_id"], ["users.id"], name=op.f("fk_audit_log_actor_user_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_audit_log_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_log")),
    )
    op.create_index(op.f("ix_audit_log_org_id_id"), "audit_log", ["org_id", "id"], unique=False)
    op.create_index(op.f("ix_audit_log_org_id_record_id"), "audit_log", ["org_id", "record_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=True),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.Column("content_hash", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_media_org_id")),
        sa.ForeignKeyConstraint(["uploaded_by"], ["users.id"], name=op.f("fk_media_uploaded_by")),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media")),
        sa.UniqueConstraint("org_id", "key", name=op.f("uq_media_org_id_key")),
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Enum("admin", "member", name="role", native_enum=False, length=32), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "active", "rejected", "deactivated", name="membershipstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("member_number", sa.BigInteger(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("contact_phone", sa.Text(), nullable=True),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("role IN ('admin', 'member')", name=op.f("ck_memberships_role")),
        sa.CheckConstraint(
            "status IN ('pending', 'active', 'rejected', 'deactivated')", name=op.f("ck_memberships_status")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_memberships_org_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint("org_id", "member_number", name=op.f("uq_memberships_org_id_member_number")),
        sa.UniqueConstraint("org_id", "user_id", name=op.f("uq_memberships_org_id_user_id")),
    )
    op.create_index(
        op.f("ix_memberships_org_id_role_status"), "memberships", ["org_id", "role", "status"], unique=False
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.Column("app_version", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "dues",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("debtor_user_id", sa.Uuid(), nullable=True),
        sa.Column("creditor_user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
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
                name="duecategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount_paise", sa.BigInteger(), nullable=False),
        sa.Column("settled_paise", sa.BigInteger(), nullable=False),
        sa.Column("waived_paise", sa.BigInteger(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("effective_date", sa.Date(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "category IN ('savings', 'fee', 'fine', 'loan_principal', 'loan_interest', 'chit_installment', 'other', 'loan_disbursement', 'savings_withdrawal', 'advance_refund', 'chit_prize')",
            name=op.f("ck_dues_category"),
        ),
        sa.CheckConstraint(
            "debtor_user_id IS NULL OR creditor_user_id IS NULL OR category = 'other'",
            name=op.f("ck_dues_category_between_members"),
        ),
        sa.CheckConstraint("amount_paise BETWEEN 1 AND 1000000000", name=op.f("ck_dues_amount")),
        sa.CheckConstraint("debtor_user_id IS DISTINCT FROM creditor_user_id", name=op.f("ck_dues_distinct_parties")),
        sa.CheckConstraint(
            "settled_paise >= 0 AND waived_paise >= 0 AND settled_paise + waived_paise <= amount_paise",
            name=op.f("ck_dues_closed_within_amount"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "created_by"],
            ["memberships.org_id", "memberships.user_id"],
            name=op.f("fk_dues_org_id_created_by"),
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "creditor_user_id"],
            ["memberships.org_id", "memberships.user_id"],
            name=op.f("fk_dues_org_id_creditor_user_id"),
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "debtor_user_id"],
            ["memberships.org_id", "memberships.user_id"],
            name=op.f("fk_dues_org_id_debtor_user_id"),
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_dues_org_id")),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_dues")),
    )
    op.create_index(
        "ix_dues_open",
        "dues",
        ["org_id", "debtor_user_id"],
        unique=False,
        postgresql_where=sa.text("dues.settled_paise + dues.waived_paise < dues.amount_paise"),
    )
    op.create_index(
        op.f("ix_dues_org_id_creditor_user_id_effective_date"),
        "dues",
        ["org_id", "creditor_user_id", "effective_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_dues_org_id_debtor_user_id_effective_date"),
        "dues",
        ["org_id", "debtor_user_id", "effective_date"],
        unique=False,
    )
    op.create_index(op.f("ix_dues_org_id_effective_date_id"), "dues", ["org_id", "effective_date", "id"], unique=False)
    op.create_table(
        "payments",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("submitted_by", sa.Uuid(), nullable=False),
        sa.Column("member_user_id", sa.Uuid(), nullable=False),
        sa.Column("counterparty_user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "direction",
            sa.Enum("to_org", "to_member", "from_member", "from_org", name="direction", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("payer_user_id", sa.Uuid(), nullable=True),
        sa.Column("payee_user_id", sa.Uuid(), nullable=True),
        sa.Column("amount_paise", sa.BigInteger(), nullable=False),
        sa.Column("allocated_paise", sa.BigInteger(), nullable=False),
        sa.Column("allocation_targets", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "method",
            sa.Enum("upi", "bank_transfer", "cheque", "cash", name="paymentmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("reference_id", sa.Text(), nullable=True),
        sa.Column("reference_key", sa.Text(), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("image_key", sa.Uuid(), nullable=True),
        sa.Column("image_hash", sa.LargeBinary(), nullable=True),
        sa.Column("ocr_raw", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("payer_name", sa.Text(), nullable=True),
        sa.Column("payee_name", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("submitted", "verified", "rejected", name="paymentstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("verified_by", sa.Uuid(), nullable=True),
        sa.Column("is_self_verified", sa.Boolean(), nullable=False),
        sa.Column("receipt_number", sa.BigInteger(), nullable=True),
        sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'verified') = (receipt_number IS NOT NULL)", name=op.f("ck_payments_receipt_when_verified")
        ),
        sa.CheckConstraint(
            "allocated_paise = 0 OR (status = 'verified' AND reversed_at IS NULL)", name=op.f("ck_payments_allocated")
        ),
        sa.CheckConstraint(
            "direction IN ('to_org', 'to_member', 'from_member', 'from_org')", name=op.f("ck_payments_direction")
        ),
        sa.CheckConstraint("method IN ('upi', 'bank_transfer', 'cheque', 'cash')", name=op.f("ck_payments_method")),
        sa.CheckConstraint(
            "reversed_at IS NULL OR status = 'verified'", name=op.f("ck_payments_reversed_when_verified")
        ),
        sa.CheckConstraint("status IN ('submitted', 'verified', 'rejected')", name=op.f("ck_payments_status")),
        sa.CheckConstraint(
            "allocated_paise BETWEEN 0 AND amount_paise", name=op.f("ck_payments_allocated_within_amount")
        ),
        sa.CheckConstraint("amount_paise BETWEEN 1 AND 1000000000", name=op.f("ck_payments_amount")),
        sa.CheckConstraint("payer_user_id IS DISTINCT FROM payee_user_id", name=op.f("ck_payments_distinct_parties")),
        sa.ForeignKeyConstraint(
            ["org_id", "counterparty_user_id"],
            ["memberships.org_id", "memberships.user_id"],
            name=op.f("fk_payments_org_id_counterparty_user_id"),
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "image_key"], ["media.org_id", "media.key"], name=op.f("fk_payments_org_id_image_key")
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "member_user_id"],
            ["memberships.org_id", "memberships.user_id"],
            name=op.f("fk_payments_org_id_member_user_id"),
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "payee_user_id"],
            ["memberships.org_id", "memberships.user_id"],
            name=op.f("fk_payments_org_id_payee_user_id"),
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "payer_user_id"],
            ["memberships.org_id", "memberships.user_id"],
            name=op.f("fk_payments_org_id_payer_user_id"),
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "submitted_by"],
            ["memberships.org_id", "memberships.user_id"],
            name=op.f("fk_payments_org_id_submitted_by"),
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "verified_by"],
            ["memberships.org_id", "memberships.user_id"],
            name=op.f("fk_payments_org_id_verified_by"),
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_payments_org_id")),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_payments")),
        sa.UniqueConstraint("org_id", "receipt_number", name=op.f("uq_payments_org_id_receipt_number")),
    )
    op.create_index(
        "ix_payments_advances",
        "payments",
        ["org_id", "payer_user_id"],
        unique=False,
        postgresql_where=sa.text(
            "payments.status = 'verified' AND payments.reversed_at IS NULL AND payments.payee_user_id IS NULL AND payments.allocated_paise < payments.amount_paise"
        ),
    )
    op.create_index(
        "ix_payments_counted",
        "payments",
        ["org_id", "paid_at"],
        unique=False,
        postgresql_include=["payer_user_id", "payee_user_id", "amount_paise"],
        postgresql_where=sa.text("payments.status = 'verified' AND payments.reversed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_payments_org_id_image_hash"),
        "payments",
        ["org_id", "image_hash"],
        unique=False,
        postgresql_where=sa.text("image_hash IS NOT NULL"),
    )
    op.create_index(op.f("ix_payments_org_id_paid_at_id"), "payments", ["org_id", "paid_at", "id"], unique=False)
    op.create_index(
        op.f("ix_payments_org_id_payee_user_id_paid_at"),
        "payments",
        ["org_id", "payee_user_id", "paid_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_org_id_payer_user_id_paid_at"),
        "payments",
        ["org_id", "payer_user_id", "paid_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_org_id_reference_key"),
        "payments",
        ["org_id", "reference_key"],
        unique=False,
        postgresql_where=sa.text("reference_key IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_payments_org_id_status_paid_at_id"), "payments", ["org_id", "status", "paid_at", "id"], unique=False
    )
    op.create_table(
        "allocations",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("due_id", sa.Uuid(), nullable=False),
        sa.Column("amount_paise", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount_paise > 0", name=op.f("ck_allocations_amount")),
        sa.ForeignKeyConstraint(
            ["org_id", "due_id"], ["dues.org_id", "dues.id"], name=op.f("fk_allocations_org_id_due_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "payment_id"], ["payments.org_id", "payments.id"], name=op.f("fk_allocations_org_id_payment_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "id", name=op.f("pk_allocations")),
    )
    op.create_index(op.f("ix_allocations_org_id_due_id"), "allocations", ["org_id", "due_id"], unique=False)
    op.create_index(op.f("ix_allocations_org_id_payment_id"), "allocations", ["org_id", "payment_id"], unique=False)


def isolate_tables() -> None:
    create_tenant_role()
    isolate_table("organizations", "SELECT, UPDATE", org_column="id")
    for table_name in ("memberships", "payments", "dues"):
        isolate_table(table_name)
    isolate_table("media", "SELECT, INSERT")
    isolate_table("allocations", "SELECT, INSERT")
    isolate_table("audit_log", "SELECT, INSERT")
    op.execute(f"GRANT SELECT (id, phone, name, photo_key) ON users TO {TENANT_ROLE}")


def protect_audit_log() -> None:
    op.execute(
        "CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql"
        " AS $$ BEGIN RAISE EXCEPTION 'Table % is append-only.', TG_TABLE_NAME; END $$"
    )
    op.execute(
        "CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_log"
        " FOR EACH STATEMENT EXECUTE FUNCTION refuse_change()"
    )
