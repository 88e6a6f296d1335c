import enum
from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from mandali.core.clock import get_now
from mandali.core.models import Base, reference_member, restrict_to_enum


class Plan(enum.StrEnum):
    FREE = "free"
    PRO = "pro"


class Role(enum.StrEnum):
    ADMIN = "admin"
    MEMBER = "member"


class MembershipStatus(enum.StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    REJECTED = "rejected"
    DEACTIVATED = "deactivated"


class Organization(Base):
    __tablename__ = "organizations"
    __table_args__ = (restrict_to_enum("plan", Plan),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    branch: Mapped[str | None]
    parent_org_id: Mapped[UUID | None] = mapped_column(ForeignKey("organizations.id"))
    currency: Mapped[str] = mapped_column(default="INR")
    time_zone: Mapped[str] = mapped_column(default="Asia/Kolkata")
    join_code: Mapped[str] = mapped_column(unique=True)
    upi_id: Mapped[str | None]
    upi_id_changed_at: Mapped[datetime | None]
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    plan_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class Membership(Base):
    """`member_number` is given on approval. `display_name`, when set, replaces the user's name in this organization.

    `placeholder_user_id` is set for a member who was added without a login. It equals `user_id` until a login is
    linked, and is kept so that the link can be undone.
    """

    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("org_id", "user_id"),
        UniqueConstraint("org_id", "member_number"),
        Index(None, "org_id", "role", "status"),
        restrict_to_enum("role", Role),
        restrict_to_enum("status", MembershipStatus),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    role: Mapped[Role]
    status: Mapped[MembershipStatus]
    reject_reason: Mapped[str | None]
    member_number: Mapped[int | None]
    display_name: Mapped[str | None]
    contact_phone: Mapped[str | None]
    placeholder_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    request_hash: Mapped[bytes | None]
    joined_at: Mapped[datetime] = mapped_column(default=get_now)

    @property
    def is_placeholder(self) -> bool:
        return self.user_id == self.placeholder_user_id


class ImportedRow(Base):
    """The values of a row that was imported for a member, by which a later import recognizes that row.

    No balance is computed from it. The deletion of the member's account erases `name_key` and `phone`.
    """

    __tablename__ = "imported_rows"
    __table_args__ = (
        reference_member("user_id"),
        CheckConstraint("savings_paise >= 0 AND arrears_paise >= 0", name="amounts"),
        Index(None, "org_id", "user_id"),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # It is also the `batch_id` of the arrears that the import created.
    import_id: Mapped[UUID]
    user_id: Mapped[UUID]
    member_number: Mapped[int | None]
    name_key: Mapped[str | None]
    phone: Mapped[str | None]
    joined_on: Mapped[date | None]
    savings_paise: Mapped[int | None]
    arrears_paise: Mapped[int | None]


class PlanPurchase(Base):
    """Binds a store subscription to the one organization that it serves."""

    __tablename__ = "plan_purchases"

    id: Mapped[str] = mapped_column(primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_now)
