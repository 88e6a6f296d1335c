"""Add the time at which a due was settled"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.add_column("dues", sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True))
    op.execute(
        "UPDATE dues SET settled_at = ("
        " SELECT payments.paid_at FROM allocations"
        " JOIN payments ON payments.org_id = allocations.org_id AND payments.id = allocations.payment_id"
        " WHERE allocations.org_id = dues.org_id AND allocations.due_id = dues.id AND allocations.released_at IS NULL"
        " ORDER BY allocations.created_at DESC LIMIT 1"
        ") WHERE settled_paise = amount_paise"
    )
