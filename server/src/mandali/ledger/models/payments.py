import enum
from datetime import datetime
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import (
    ARRAY,
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    LargeBinary,
    Text,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from mandali.core.clock import get_now
from mandali.core.models import Base, reference_member, restrict_to_enum
from mandali.core.schemas import MAX_AMOUNT_PAISE


class Direction(enum.StrEnum):
    TO_ORG = "to_org"
    TO_MEMBER = "to_member"
    FROM_MEMBER = "from_member"
    FROM_ORG = "from_org"


class PaymentMethod(enum.StrEnum):
    UPI = "upi"
    BANK_TRANSFER = "bank_transfer"
    CHEQUE = "cheque"
    CASH = "cash"


class PaymentStatus(enum.StrEnum):
    SUBMITTED = "submitted"
    VERIFIED = "verified"
    REJECTED = "rejected"


# Literal SQL, shared by queries and partial indexes: a prepared statement cannot match an index through a parameter.
IS_COUNTED = text("payments.status = 'verified' AND payments.reversed_at IS NULL")
IS_COLLECTED = text(f"{IS_COUNTED.text} AND payments.payee_user_id IS NULL")
HAS_ADVANCE = text(
    f"{IS_COLLECTED.text} AND payments.allocated_paise + payments.refunded_paise < payments.amount_paise"
)
IS_SUBMITTED = text("payments.status = 'submitted'")


class Payment(Base):
    __tablename__ = "payments"
    __table_args__ = (
        reference_member("submitted_by"),
        reference_member("member_user_id"),
        reference_member("counterparty_user_id"),
        reference_member("payer_user_id"),
        reference_member("payee_user_id"),
        reference_member("verified_by"),
        ForeignKeyConstraint(["org_id", "image_key"], ["media.org_id", "media.key"]),
        ForeignKeyConstraint(["org_id", "due_id"], ["dues.org_id", "dues.id"]),
        UniqueConstraint("org_id", "receipt_number"),
        restrict_to_enum("direction", Direction),
        restrict_to_enum("method", PaymentMethod),
        restrict_to_enum("status", PaymentStatus),
        CheckConstraint(f"amount_paise BETWEEN 1 AND {MAX_AMOUNT_PAISE}", name="amount"),
        CheckConstraint("allocated_paise BETWEEN 0 AND amount_paise", name="allocated_within_amount"),
        CheckConstraint("allocated_paise = 0 OR (status = 'verified' AND reversed_at IS NULL)", name="allocated"),
        CheckConstraint("refunded_paise BETWEEN 0 AND amount_paise - allocated_paise", name="refunded_within_amount"),
        CheckConstraint("refunded_paise = 0 OR (status = 'verified' AND reversed_at IS NULL)", name="refunded"),
        CheckConstraint("(direction = 'from_org') = (due_id IS NOT NULL)", name="due_when_payout"),
        CheckConstraint("payer_user_id IS DISTINCT FROM payee_user_id", name="distinct_parties"),
        CheckConstraint("(status = 'verified') = (receipt_number IS NOT NULL)", name="receipt_when_verified"),
        CheckConstraint("reversed_at IS NULL OR status = 'verified'", name="reversed_when_verified"),
        Index(None, "org_id", "paid_at", "id"),
        Index(None, "org_id", "status", "paid_at", "id"),
        Index(None, "org_id", "payer_user_id", "paid_at"),
        Index(None, "org_id", "payee_user_id", "paid_at"),
        # Linking a member and deleting an upload look up the rows that reference them.
        Index(None, "org_id", "submitted_by"),
        Index(None, "org_id", "member_user_id"),
        Index(None, "org_id", "counterparty_user_id", postgresql_where=text("counterparty_user_id IS NOT NULL")),
        Index(None, "org_id", "verified_by", postgresql_where=text("verified_by IS NOT NULL")),
        Index(None, "org_id", "image_key", postgresql_where=text("image_key IS NOT NULL")),
        Index(None, "org_id", "reversed_at", "id", postgresql_where=text("reversed_at IS NOT NULL")),
        Index(None, "org_id", "reference_key", postgresql_where=text("reference_key IS NOT NULL")),
        Index(None, "org_id", "image_hash", postgresql_where=text("image_hash IS NOT NULL")),
        Index("ix_payments_balances", "org_id", "direction", "method", "amount_paise", postgresql_where=IS_COUNTED),
        Index(
            "ix_payments_cash",
            "org_id",
            "paid_at",
            "id",
            postgresql_where=text("status = 'verified' AND method = 'cash'"),
        ),
        Index(
            "ix_payments_bank",
            "org_id",
            "paid_at",
            "id",
            postgresql_where=text("status = 'verified' AND method <> 'cash'"),
        ),
        Index(
            "ix_payments_collected_by_time",
            "org_id",
            "paid_at",
            postgresql_include=["amount_paise"],
            postgresql_where=IS_COLLECTED,
        ),
        Index(
            "ix_payments_journal",
            "org_id",
            "paid_at",
            postgresql_include=["direction", "method", "amount_paise"],
            postgresql_where=text("status = 'verified'"),
        ),
        Index("ix_payments_advances", "org_id", "payer_user_id", postgresql_where=HAS_ADVANCE),
        Index("ix_payments_advances_by_time", "org_id", "paid_at", "id", postgresql_where=HAS_ADVANCE),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes]
    submitted_by: Mapped[UUID]
    member_user_id: Mapped[UUID]
    counterparty_user_id: Mapped[UUID | None]
    direction: Mapped[Direction]
    payer_user_id: Mapped[UUID | None]
    payee_user_id: Mapped[UUID | None]
    amount_paise: Mapped[int]
    allocated_paise: Mapped[int] = mapped_column(default=0)
    # The part of the advance that `advance_refund` dues have taken.
    refunded_paise: Mapped[int] = mapped_column(default=0, server_default="0")
    # Due categories, and values of `Due.contract_id`.
    allocation_targets: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # The due that a `from_org` payment pays.
    due_id: Mapped[UUID | None]
    method: Mapped[PaymentMethod]
    reference_id: Mapped[str | None]
    reference_key: Mapped[str | None]
    paid_at: Mapped[datetime]
    image_key: Mapped[UUID | None]
    image_hash: Mapped[bytes | None]
    ocr_raw: Mapped[dict[str, JsonValue] | None] = mapped_column(JSONB(none_as_null=True))
    payer_name: Mapped[str | None]
    payee_name: Mapped[str | None]
    note: Mapped[str | None]
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.SUBMITTED)
    reason: Mapped[str | None]
    verified_by: Mapped[UUID | None]
    verified_at: Mapped[datetime | None]
    is_self_verified: Mapped[bool] = mapped_column(default=False)
    receipt_number: Mapped[int | None]
    reversed_at: Mapped[datetime | None]
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    updated_at: Mapped[datetime] = mapped_column(default=get_now)
    # When the last edit was made on its phone. `updated_at` is when the server last changed the row.
    edited_at: Mapped[datetime | None]
    edit_hashes: Mapped[list[bytes]] = mapped_column(ARRAY(LargeBinary), default=list, server_default="{}")

    @property
    def party_ids(self) -> list[UUID | None]:
        return [self.payer_user_id, self.payee_user_id]

    @property
    def is_counted(self) -> bool:
        return self.status is PaymentStatus.VERIFIED and self.reversed_at is None

    @property
    def remaining_paise(self) -> int:
        return self.amount_paise - self.allocated_paise - self.refunded_paise

    def increment_version(self) -> None:
        self.version += 1
        self.updated_at = get_now()


PAYMENTS = Payment.__table__
REMAINING_PAISE = Payment.amount_paise - Payment.allocated_paise - Payment.refunded_paise
