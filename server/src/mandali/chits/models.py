import enum
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from mandali.chits.arithmetic import Terms
from mandali.core.clock import get_now
from mandali.core.models import Base, reference_member, restrict_to_enum

IS_CURRENT = text("chit_auctions.corrected_at IS NULL")


class ChitStatus(enum.StrEnum):
    DRAFT = "draft"
    RUNNING = "running"
    FINISHED = "finished"


class Chit(Base):
    __tablename__ = "chits"
    __table_args__ = (
        reference_member("created_by"),
        restrict_to_enum("status", ChitStatus),
        CheckConstraint("base_installment_paise > 0 AND ticket_count > 0", name="gross"),
        CheckConstraint("commission_basis_points BETWEEN 0 AND 700", name="commission"),
        CheckConstraint("ceiling_basis_points BETWEEN commission_basis_points AND 4000", name="ceiling"),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes]
    name: Mapped[str]
    base_installment_paise: Mapped[int]
    # Also the term in months.
    ticket_count: Mapped[int]
    commission_basis_points: Mapped[int]
    ceiling_basis_points: Mapped[int]
    first_due_date: Mapped[date]
    status: Mapped[ChitStatus] = mapped_column(default=ChitStatus.DRAFT)
    # Counts the changes to a draft's terms and tickets.
    version: Mapped[int] = mapped_column(default=1)
    created_by: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    @property
    def terms(self) -> Terms:
        return Terms(
            self.base_installment_paise, self.ticket_count, self.commission_basis_points, self.ceiling_basis_points
        )


class ChitTicket(Base):
    """Its `id` is the `contract_id` of its installments and its prize."""

    __tablename__ = "chit_tickets"
    __table_args__ = (
        ForeignKeyConstraint(["org_id", "chit_id"], ["chits.org_id", "chits.id"]),
        reference_member("holder_user_id"),
        UniqueConstraint("org_id", "chit_id", "number"),
        Index(None, "org_id", "holder_user_id"),
    )

    org_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    chit_id: Mapped[UUID]
    number: Mapped[int]
    holder_user_id: Mapped[UUID]


class ChitAuction(Base):
    """A correction sets `corrected_at` and adds another row, so that a past period can still be reported."""

    __tablename__ = "chit_auctions"
    __table_args__ = (
        ForeignKeyConstraint(["org_id", "chit_id"], ["chits.org_id", "chits.id"]),
        ForeignKeyConstraint(["org_id", "ticket_id"], ["chit_tickets.org_id", "chit_tickets.id"]),
        reference_member("winner_user_id"),
        CheckConstraint("commission_paise BETWEEN 0 AND discount_paise", name="commission"),
        CheckConstraint("prize_paise > 0 AND dividend_paise >= 0 AND remainder_paise >= 0", name="amounts"),
        Index(None, "org_id", "chit_id", "month_number", unique=True, postgresql_where=IS_CURRENT),
        Index(None, "org_id", "ticket_id", unique=True, postgresql_where=IS_CURRENT),
    )

    org_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes]
    chit_id: Mapped[UUID]
    month_number: Mapped[int]
    ticket_id: Mapped[UUID]
    # The ticket's holder when its win was first recorded.
    winner_user_id: Mapped[UUID]
    auction_date: Mapped[date]
    discount_paise: Mapped[int]
    prize_paise: Mapped[int]
    commission_paise: Mapped[int]
    dividend_paise: Mapped[int]
    remainder_paise: Mapped[int]
    next_installment_paise: Mapped[int | None]
    # When reports count the commission: in `auction_date`, or at the `corrected_at` of the row that this one replaces.
    occurred_at: Mapped[datetime]
    corrected_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class ChitDue(Base):
    """The month and the auction of an installment or a prize. The first installment has no auction."""

    __tablename__ = "chit_dues"
    __table_args__ = (
        ForeignKeyConstraint(["org_id", "due_id"], ["dues.org_id", "dues.id"]),
        ForeignKeyConstraint(["org_id", "ticket_id"], ["chit_tickets.org_id", "chit_tickets.id"]),
        ForeignKeyConstraint(["org_id", "auction_id"], ["chit_auctions.org_id", "chit_auctions.id"]),
        Index(None, "org_id", "ticket_id"),
        Index(None, "org_id", "auction_id"),
    )

    org_id: Mapped[UUID] = mapped_column(primary_key=True)
    due_id: Mapped[UUID] = mapped_column(primary_key=True)
    ticket_id: Mapped[UUID]
    auction_id: Mapped[UUID | None]
    month_number: Mapped[int]
