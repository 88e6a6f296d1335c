"""Link a payment to the bank credit that it has used."""

import sqlalchemy as sa
from alembic import op

from mandali.migrations.isolation import isolate_table

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.create_table(
        "credit_links",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("credit_key", sa.LargeBinary(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("amount_paise", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("amount_paise > 0", name=op.f("ck_credit_links_amount")),
        sa.ForeignKeyConstraint(
            ["org_id", "payment_id"], ["payments.org_id", "payments.id"], name=op.f("fk_credit_links_org_id_payment_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "credit_key", name=op.f("pk_credit_links")),
        sa.UniqueConstraint("org_id", "payment_id", name=op.f("uq_credit_links_org_id_payment_id")),
    )
    isolate_table("credit_links", "SELECT, INSERT, DELETE")
