from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKeyConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from mandali.core.models import Base


class CreditLink(Base):
    """Records that a payment has used a bank credit. Of the credit, only a hash is stored."""

    __tablename__ = "credit_links"
    __table_args__ = (
        ForeignKeyConstraint(["org_id", "payment_id"], ["payments.org_id", "payments.id"]),
        UniqueConstraint("org_id", "payment_id"),
        CheckConstraint("amount_paise > 0", name="amount"),
    )

    org_id: Mapped[UUID] = mapped_column(primary_key=True)
    credit_key: Mapped[bytes] = mapped_column(primary_key=True)
    payment_id: Mapped[UUID]
    # The payment's amount when it was linked. An edit to another amount voids the link.
    amount_paise: Mapped[int]
