"""Entries of the cash book: the organization's money that moves without a payment, and opening balances."""

import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from mandali.core.clock import get_now
from mandali.core.models import Base, reference_member, restrict_to_enum
from mandali.core.schemas import MAX_AMOUNT_PAISE


class CashAccount(enum.StrEnum):
    CASH = "cash"
    BANK = "bank"


class CashEntryKind(enum.StrEnum):
    INCOME = "income"
    GRANT = "grant"
    EXPENSE = "expense"
    TRANSFER = "transfer"
    OPENING_BALANCE = "opening_balance"
    OPENING_SAVINGS = "opening_savings"


class CashHead(enum.StrEnum):
    """The auditor's classification of an income or an expense."""

    BANK_INTEREST = "bank_interest"
    SALES = "sales"
    DONATION = "donation"
    STATIONERY = "stationery"
    TRAVEL = "travel"
    MEETING = "meeting"
    BANK_CHARGES = "bank_charges"
    HONORARIUM = "honorarium"


class CashEntry(Base):
    __tablename__ = "cash_entries"
    __table_args__ = (
        reference_member("member_user_id"),
        reference_member("created_by"),
        restrict_to_enum("kind", CashEntryKind),
        restrict_to_enum("account", CashAccount),
        restrict_to_enum("head", CashHead),
        CheckConstraint(f"amount_paise BETWEEN 1 AND {MAX_AMOUNT_PAISE}", name="amount"),
        CheckConstraint("(kind = 'opening_savings') = (member_user_id IS NOT NULL)", name="member_when_savings"),
        CheckConstraint("(kind = 'opening_savings') = (account IS NULL)", name="account_unless_savings"),
        CheckConstraint("head IS NULL OR kind IN ('income', 'expense')", name="head_when_income_or_expense"),
        CheckConstraint("(reversed_at IS NULL) = (reason IS NULL)", name="reason_when_reversed"),
        CheckConstraint("reversed_at > occurred_at", name="reversed_after_occurrence"),
        Index(None, "org_id", "occurred_at", "id", postgresql_where=text("account IS NOT NULL")),
        Index(None, "org_id", "reversed_at", "id", postgresql_where=text("reversed_at IS NOT NULL")),
        Index(None, "org_id", "member_user_id"),
        Index(None, "org_id", "created_by"),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes]
    kind: Mapped[CashEntryKind]
    # For a transfer, the source account.
    account: Mapped[CashAccount | None]
    member_user_id: Mapped[UUID | None]
    amount_paise: Mapped[int]
    head: Mapped[CashHead | None]
    note: Mapped[str | None]
    # An instant within the entry's local date, so that entries sort and filter like `Payment.paid_at`.
    occurred_at: Mapped[datetime]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    reversed_at: Mapped[datetime | None]
    reason: Mapped[str | None]
