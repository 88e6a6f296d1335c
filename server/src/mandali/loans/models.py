"""A loan stores its terms and decisions. Its money is in the dues whose `contract_id` is the loan's id."""

import enum
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from mandali.core.clock import get_now
from mandali.core.models import Base, reference_member, restrict_to_enum
from mandali.core.schemas import MAX_AMOUNT_PAISE
from mandali.loans.arithmetic import LoanMethod, Terms, compute_due_date

LEAD_TIME = timedelta(days=7)


class LoanStatus(enum.StrEnum):
    REQUESTED = "requested"
    OFFERED = "offered"
    APPROVED = "approved"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class InstallmentKind(enum.StrEnum):
    SCHEDULED = "scheduled"
    PREPAYMENT = "prepayment"
    WRITE_OFF = "write_off"
    # Interest that a reversal showed to be missing from the scheduled installment with the same `billed_at`.
    ADJUSTMENT = "adjustment"


class Loan(Base):
    __tablename__ = "loans"
    __table_args__ = (
        reference_member("borrower_user_id"),
        reference_member("created_by"),
        reference_member("decided_by"),
        ForeignKeyConstraint(["org_id", "disbursement_due_id"], ["dues.org_id", "dues.id"]),
        restrict_to_enum("status", LoanStatus),
        restrict_to_enum("method", LoanMethod),
        CheckConstraint(f"principal_paise BETWEEN 1 AND {MAX_AMOUNT_PAISE}", name="principal"),
        CheckConstraint("fee_paise >= 0 AND fee_paise < principal_paise", name="fee"),
        CheckConstraint("annual_rate_basis_points >= 0 AND term_months >= 1", name="terms"),
        CheckConstraint("start_date IS NULL OR status = 'approved'", name="started_when_approved"),
        Index(None, "org_id", "created_at", "id"),
        Index(None, "org_id", "borrower_user_id"),
        Index(None, "next_billing_date", postgresql_where=text("next_billing_date IS NOT NULL")),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes]
    borrower_user_id: Mapped[UUID]
    status: Mapped[LoanStatus]
    # The loan was already running at its entry: `principal_paise` and `term_months` are what remained.
    is_opening: Mapped[bool] = mapped_column(default=False)
    method: Mapped[LoanMethod]
    principal_paise: Mapped[int]
    original_principal_paise: Mapped[int | None]
    annual_rate_basis_points: Mapped[int]
    term_months: Mapped[int]
    fee_paise: Mapped[int] = mapped_column(default=0)
    first_due_date: Mapped[date | None]
    purpose: Mapped[str | None]
    # The reason for the rejection, cancellation or write-off.
    reason: Mapped[str | None]
    decided_by: Mapped[UUID | None]
    decided_at: Mapped[datetime | None]
    is_self_approved: Mapped[bool] = mapped_column(default=False)
    is_accepted_in_person: Mapped[bool] = mapped_column(default=False)
    disbursement_due_id: Mapped[UUID | None]
    # The local date of the full disbursement or of the entry. A reversed disbursement clears it.
    start_date: Mapped[date | None]
    # Null when no further installment is expected.
    next_billing_date: Mapped[date | None]
    written_off_at: Mapped[datetime | None]
    version: Mapped[int] = mapped_column(default=1)
    created_by: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    @property
    def terms(self) -> Terms:
        return Terms(
            self.method,
            self.principal_paise,
            self.annual_rate_basis_points,
            self.term_months,
            self.original_principal_paise,
        )

    def get_due_date(self, number: int, today: date) -> date:
        """A loan that has not started is dated as if it were disbursed `today`."""
        return compute_due_date(self.first_due_date, None if self.is_opening else self.start_date or today, number)


class LoanInstallment(Base):
    """The principal due and the interest due that were billed together. An amount of zero has no due."""

    __tablename__ = "loan_installments"
    __table_args__ = (
        ForeignKeyConstraint(["org_id", "loan_id"], ["loans.org_id", "loans.id"]),
        ForeignKeyConstraint(["org_id", "principal_due_id"], ["dues.org_id", "dues.id"]),
        ForeignKeyConstraint(["org_id", "interest_due_id"], ["dues.org_id", "dues.id"]),
        restrict_to_enum("kind", InstallmentKind),
        CheckConstraint("(kind = 'scheduled') = (number IS NOT NULL)", name="number_when_scheduled"),
        Index(None, "org_id", "loan_id", "number", unique=True, postgresql_where=text("NOT is_cancelled")),
    )

    org_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    loan_id: Mapped[UUID]
    kind: Mapped[InstallmentKind]
    number: Mapped[int | None]
    due_date: Mapped[date]
    # For a scheduled installment, the start of its billing date, also when the job ran later.
    billed_at: Mapped[datetime]
    principal_due_id: Mapped[UUID | None]
    interest_due_id: Mapped[UUID | None]
    # The part of the interest due that was waived as an overcharge, and not forgiven by an admin.
    corrected_paise: Mapped[int] = mapped_column(default=0)
    is_cancelled: Mapped[bool] = mapped_column(default=False)
