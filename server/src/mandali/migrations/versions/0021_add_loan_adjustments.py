"""Allow the installment kind `adjustment`."""

from alembic import op

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.drop_constraint("kind", "loan_installments", type_="check")
    op.create_check_constraint(
        "kind", "loan_installments", "kind IN ('scheduled', 'prepayment', 'write_off', 'adjustment')"
    )
