"""Add chits"""

import sqlalchemy as sa
from alembic import op

from mandali.migrations.isolation import isolate_table

revision = "0020"
down_revision = "0019"

MEMBER_KEY = ["memberships.org_id", "memberships.user_id"]


def upgrade() -> None:
    op.create_table(
        "chits",
        sa.Column("org_id", sa.Uuid(), sa.ForeignKey("organizations.id"), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("base_installment_paise", sa.BigInteger(), nullable=False),
        sa.Column("ticket_count", sa.BigInteger(), nullable=False),
        sa.Column("commission_basis_points", sa.BigInteger(), nullable=False),
        sa.Column("ceiling_basis_points", sa.BigInteger(), nullable=False),
        sa.Column("first_due_date", sa.Date(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id", "created_by"], MEMBER_KEY, onupdate="CASCADE"),
        sa.CheckConstraint("status IN ('draft', 'running', 'finished')", name="status"),
        sa.CheckConstraint("base_installment_paise > 0 AND ticket_count > 0", name="gross"),
        sa.CheckConstraint("commission_basis_points BETWEEN 0 AND 700", name="commission"),
        sa.CheckConstraint("ceiling_basis_points BETWEEN commission_basis_points AND 4000", name="ceiling"),
    )
    op.create_table(
        "chit_tickets",
        sa.Column("org_id", sa.Uuid(), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("chit_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.BigInteger(), nullable=False),
        sa.Column("holder_user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["org_id", "chit_id"], ["chits.org_id", "chits.id"]),
        sa.ForeignKeyConstraint(["org_id", "holder_user_id"], MEMBER_KEY, onupdate="CASCADE"),
        sa.UniqueConstraint("org_id", "chit_id", "number"),
    )
    op.create_index("ix_chit_tickets_org_id_holder_user_id", "chit_tickets", ["org_id", "holder_user_id"])
    op.create_table(
        "chit_auctions",
        sa.Column("org_id", sa.Uuid(), primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("chit_id", sa.Uuid(), nullable=False),
        sa.Column("month_number", sa.BigInteger(), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("winner_user_id", sa.Uuid(), nullable=False),
        sa.Column("auction_date", sa.Date(), nullable=False),
        sa.Column("discount_paise", sa.BigInteger(), nullable=False),
        sa.Column("prize_paise", sa.BigInteger(), nullable=False),
        sa.Column("commission_paise", sa.BigInteger(), nullable=False),
        sa.Column("dividend_paise", sa.BigInteger(), nullable=False),
        sa.Column("remainder_paise", sa.BigInteger(), nullable=False),
        sa.Column("next_installment_paise", sa.BigInteger()),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("corrected_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id", "chit_id"], ["chits.org_id", "chits.id"]),
        sa.ForeignKeyConstraint(["org_id", "ticket_id"], ["chit_tickets.org_id", "chit_tickets.id"]),
        sa.ForeignKeyConstraint(["org_id", "winner_user_id"], MEMBER_KEY, onupdate="CASCADE"),
        sa.CheckConstraint("commission_paise BETWEEN 0 AND discount_paise", name="commission"),
        sa.CheckConstraint("prize_paise > 0 AND dividend_paise >= 0 AND remainder_paise >= 0", name="amounts"),
    )
    for column_names in (["org_id", "chit_id", "month_number"], ["org_id", "ticket_id"]):
        op.create_index(
            f"ix_chit_auctions_{'_'.join(column_names)}",
            "chit_auctions",
            column_names,
            unique=True,
            postgresql_where=sa.text("corrected_at IS NULL"),
        )
    op.create_table(
        "chit_dues",
        sa.Column("org_id", sa.Uuid(), primary_key=True),
        sa.Column("due_id", sa.Uuid(), primary_key=True),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("auction_id", sa.Uuid()),
        sa.Column("month_number", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["org_id", "due_id"], ["dues.org_id", "dues.id"]),
        sa.ForeignKeyConstraint(["org_id", "ticket_id"], ["chit_tickets.org_id", "chit_tickets.id"]),
        sa.ForeignKeyConstraint(["org_id", "auction_id"], ["chit_auctions.org_id", "chit_auctions.id"]),
    )
    op.create_index("ix_chit_dues_org_id_ticket_id", "chit_dues", ["org_id", "ticket_id"])
    op.create_index("ix_chit_dues_org_id_auction_id", "chit_dues", ["org_id", "auction_id"])
    # A draft and its tickets can be deleted.
    isolate_table("chits", "SELECT, INSERT, UPDATE, DELETE")
    isolate_table("chit_tickets", "SELECT, INSERT, UPDATE, DELETE")
    isolate_table("chit_auctions")
    isolate_table("chit_dues", "SELECT, INSERT")
