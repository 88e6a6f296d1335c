"""A due, and the rows that close it: allocations and waivers."""

import enum
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from mandali.core.clock import get_now
from mandali.core.models import Base, reference_member, restrict_to_enum
from mandali.core.schemas import MAX_AMOUNT_PAISE


class DueCategory(enum.StrEnum):
    SAVINGS = "savings"
    FEE = "fee"
    FINE = "fine"
    LOAN_PRINCIPAL = "loan_principal"
    LOAN_INTEREST = "loan_interest"
    CHIT_INSTALLMENT = "chit_installment"
    OTHER = "other"
    LOAN_DISBURSEMENT = "loan_disbursement"
    SAVINGS_WITHDRAWAL = "savings_withdrawal"
    ADVANCE_REFUND = "advance_refund"
    CHIT_PRIZE = "chit_prize"


LOAN_CATEGORIES = {DueCategory.LOAN_PRINCIPAL, DueCategory.LOAN_INTEREST, DueCategory.LOAN_DISBURSEMENT}
CHIT_CATEGORIES = {DueCategory.CHIT_INSTALLMENT, DueCategory.CHIT_PRIZE}
CONTRACT_PAYOUT_CATEGORIES = {DueCategory.LOAN_DISBURSEMENT, DueCategory.CHIT_PRIZE}

# Literal SQL, so that a prepared statement can match the partial indexes.
IS_OPEN = text("dues.settled_paise + dues.waived_paise < dues.amount_paise")


class Due(Base):
    __tablename__ = "dues"
    __table_args__ = (
        reference_member("debtor_user_id"),
        reference_member("creditor_user_id"),
        reference_member("created_by"),
        ForeignKeyConstraint(["org_id", "source_payment_id"], ["payments.org_id", "payments.id"], use_alter=True),
        restrict_to_enum("category", DueCategory),
        CheckConstraint(f"amount_paise BETWEEN 1 AND {MAX_AMOUNT_PAISE}", name="amount"),
        CheckConstraint(
            "settled_paise >= 0 AND waived_paise >= 0 AND settled_paise + waived_paise <= amount_paise",
            name="closed_within_amount",
        ),
        CheckConstraint("debtor_user_id IS DISTINCT FROM creditor_user_id", name="distinct_parties"),
        CheckConstraint(
            "debtor_user_id IS NULL OR creditor_user_id IS NULL OR category = 'other'", name="category_between_members"
        ),
        Index(None, "org_id", "effective_date", "id"),
        Index(None, "org_id", "debtor_user_id", "effective_date"),
        Index(None, "org_id", "creditor_user_id", "effective_date"),
        Index(None, "org_id", "created_by"),
        Index(None, "org_id", "created_at"),
        Index(None, "org_id", "contract_id", postgresql_where=text("contract_id IS NOT NULL")),
        Index(None, "org_id", "batch_id", "debtor_user_id", unique=True, postgresql_where=text("batch_id IS NOT NULL")),
        Index(
            "ix_dues_savings",
            "org_id",
            "debtor_user_id",
            "settled_paise",
            postgresql_where=text("category = 'savings'"),
        ),
        Index("ix_dues_open", "org_id", "debtor_user_id", postgresql_where=IS_OPEN),
        Index("ix_dues_open_by_date", "org_id", "effective_date", "id", postgresql_where=IS_OPEN),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes]
    debtor_user_id: Mapped[UUID | None]
    creditor_user_id: Mapped[UUID | None]
    category: Mapped[DueCategory]
    amount_paise: Mapped[int]
    settled_paise: Mapped[int] = mapped_column(default=0)
    waived_paise: Mapped[int] = mapped_column(default=0)
    # `paid_at` of the payment that closed this due.
    settled_at: Mapped[datetime | None]
    # The latest `released_at` of this due's allocations.
    reopened_at: Mapped[datetime | None]
    note: Mapped[str | None]
    due_date: Mapped[date | None]
    # `due_date`, or the local date of creation when there is none.
    effective_date: Mapped[date]
    # The request or schedule period that created this due together with other members'.
    batch_id: Mapped[UUID | None]
    # The loan or chit ticket that this due belongs to.
    contract_id: Mapped[UUID | None]
    # The advance that an `advance_refund` returns; in another category, the reversed payment that left this shortfall.
    source_payment_id: Mapped[UUID | None]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    @property
    def party_ids(self) -> list[UUID | None]:
        return [self.debtor_user_id, self.creditor_user_id]

    @property
    def open_paise(self) -> int:
        return self.amount_paise - self.settled_paise - self.waived_paise


OPEN_PAISE = Due.amount_paise - Due.settled_paise - Due.waived_paise


class Allocation(Base):
    """A reversal sets `released_at` and keeps the row, so that a past period can still be reported."""

    __tablename__ = "allocations"
    __table_args__ = (
        ForeignKeyConstraint(["org_id", "payment_id"], ["payments.org_id", "payments.id"]),
        ForeignKeyConstraint(["org_id", "due_id"], ["dues.org_id", "dues.id"]),
        CheckConstraint("amount_paise > 0", name="amount"),
        Index(None, "org_id", "payment_id"),
        Index(None, "org_id", "due_id"),
        Index(None, "org_id", "effective_at", postgresql_include=["due_id", "amount_paise"]),
        Index(None, "org_id", "released_at", postgresql_where=text("released_at IS NOT NULL")),
    )

    org_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    payment_id: Mapped[UUID]
    due_id: Mapped[UUID]
    amount_paise: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    # When reports count this allocation: the first instant at which the money was free and the due was open.
    effective_at: Mapped[datetime]
    released_at: Mapped[datetime | None]


IS_IN_EFFECT = Allocation.released_at.is_(None)


class Waiver(Base):
    """One part of `Due.waived_paise`, with its time. A reversal can reopen a due, so a due can have several."""

    __tablename__ = "waivers"
    __table_args__ = (
        ForeignKeyConstraint(["org_id", "due_id"], ["dues.org_id", "dues.id"]),
        CheckConstraint("amount_paise > 0", name="amount"),
        Index(None, "org_id", "due_id"),
    )

    org_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    due_id: Mapped[UUID]
    amount_paise: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    # The due should not have existed, so closing it forgives nothing and is no expense.
    is_cancellation: Mapped[bool] = mapped_column(default=False, server_default="false")
