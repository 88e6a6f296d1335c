"""Add support tickets and account deletion"""

import sqlalchemy as sa
from alembic import op

from mandali.core.database import TENANT_ROLE
from mandali.migrations.isolation import isolate_table

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    create_support_tables()
    isolate_support_tables()
    extend_accounts()


def create_support_tables() -> None:
    op.create_table(
        "support_tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "recipient",
            sa.Enum("admins", "operator", name="ticketrecipient", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("image_key", sa.Uuid(), nullable=True),
        sa.Column(
            "status", sa.Enum("open", "closed", name="ticketstatus", native_enum=False, length=32), nullable=False
        ),
        sa.Column(
            "last_author",
            sa.Enum("requester", "admin", "operator", name="ticketparty", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "last_author IN ('requester', 'admin', 'operator')", name=op.f("ck_support_tickets_last_author")
        ),
        sa.CheckConstraint(
            "recipient = 'operator' OR org_id IS NOT NULL", name=op.f("ck_support_tickets_organization_for_admins")
        ),
        sa.CheckConstraint("recipient IN ('admins', 'operator')", name=op.f("ck_support_tickets_recipient")),
        sa.CheckConstraint("status IN ('open', 'closed')", name=op.f("ck_support_tickets_status")),
        sa.ForeignKeyConstraint(["image_key"], ["media.key"], name=op.f("fk_support_tickets_image_key")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_support_tickets_org_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_support_tickets_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_tickets")),
    )
    op.create_index(op.f("ix_support_tickets_image_key"), "support_tickets", ["image_key"], unique=False)
    op.create_index(
        op.f("ix_support_tickets_org_id_updated_at_id"), "support_tickets", ["org_id", "updated_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_support_tickets_user_id_updated_at_id"),
        "support_tickets",
        ["user_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "support_replies",
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "author",
            sa.Enum("requester", "admin", "operator", name="ticketparty", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("author_user_id", sa.Uuid(), nullable=True),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(author = 'operator') = (author_user_id IS NULL)", name=op.f("ck_support_replies_user_unless_operator")
        ),
        sa.CheckConstraint("author IN ('requester', 'admin', 'operator')", name=op.f("ck_support_replies_author")),
        sa.ForeignKeyConstraint(["author_user_id"], ["users.id"], name=op.f("fk_support_replies_author_user_id")),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["support_tickets.id"], name=op.f("fk_support_replies_ticket_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("ticket_id", "id", name=op.f("pk_support_replies")),
    )
    op.create_index(op.f("ix_support_replies_author_user_id"), "support_replies", ["author_user_id"], unique=False)


def isolate_support_tables() -> None:
    isolate_table("support_tickets", "SELECT, UPDATE")
    op.execute("CREATE POLICY addressed_to_admins ON support_tickets AS RESTRICTIVE USING (recipient = 'admins')")
    op.execute("ALTER TABLE support_replies ENABLE ROW LEVEL SECURITY")
    op.execute(
        "CREATE POLICY ticket_scope ON support_replies"
        " USING (EXISTS (SELECT FROM support_tickets WHERE support_tickets.id = support_replies.ticket_id))"
    )
    op.execute(f"GRANT SELECT, INSERT ON support_replies TO {TENANT_ROLE}")


def extend_accounts() -> None:
    op.add_column(
        "users", sa.Column("updated_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False)
    )
    op.add_column("users", sa.Column("deletion_scheduled_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("users", sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True))
    op.create_index(op.f("ix_users_deletion_scheduled_at"), "users", ["deletion_scheduled_at"], unique=False)
    op.create_index(op.f("ix_users_photo_key"), "users", ["photo_key"], unique=False)
    op.create_foreign_key(op.f("fk_users_photo_key"), "users", "media", ["photo_key"], ["key"])
    op.execute(f"GRANT SELECT (deleted_at) ON users TO {TENANT_ROLE}")
    op.drop_constraint(op.f("ck_verification_codes_purpose"), "verification_codes")
    op.create_check_constraint(
        op.f("ck_verification_codes_purpose"),
        "verification_codes",
        "purpose IN ('login', 'register', 'password_reset', 'account_deletion')",
    )
