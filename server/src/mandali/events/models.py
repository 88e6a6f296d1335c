import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, ForeignKeyConstraint, Index, LargeBinary, text
from sqlalchemy.orm import Mapped, mapped_column

from mandali.core.clock import get_now
from mandali.core.models import Base, reference_member


class EventStatus(enum.StrEnum):
    REQUESTED = "requested"
    SCHEDULED = "scheduled"
    REJECTED = "rejected"
    CANCELLED = "cancelled"
    COMPLETED = "completed"


# Events in these states are visible only to their author and to admins.
PRIVATE_STATUSES = (EventStatus.REQUESTED, EventStatus.REJECTED)


class Event(Base):
    """`completed` is never stored: it is how a scheduled event reads once `ends_at` has passed."""

    __tablename__ = "events"
    __table_args__ = (
        reference_member("created_by"),
        reference_member("decided_by"),
        CheckConstraint("status IN ('requested', 'scheduled', 'rejected', 'cancelled')", name="status"),
        CheckConstraint("ends_at > starts_at", name="ends_after_start"),
        CheckConstraint("status <> 'rejected' OR reason IS NOT NULL", name="reason_when_rejected"),
        Index(None, "org_id", "starts_at", "id"),
        Index(None, "org_id", "ends_at"),
        Index(None, "org_id", "status", "starts_at"),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes]
    # The latest edit and attendance requests that were applied, so that a retry of one changes nothing.
    applied_hashes: Mapped[list[bytes]] = mapped_column(ARRAY(LargeBinary), default=list)
    title: Mapped[str]
    description: Mapped[str | None]
    place: Mapped[str | None]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    status: Mapped[EventStatus]
    created_by: Mapped[UUID]
    decided_by: Mapped[UUID | None]
    reason: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    # Null until the first edit, which therefore wins even if it was queued before the create reached the server.
    edited_at: Mapped[datetime | None]
    # Written only by the trigger `count_attendance`, so a loaded instance may hold old values.
    going_count: Mapped[int] = mapped_column(server_default="0")
    attended_count: Mapped[int] = mapped_column(server_default="0")


class Attendance(Base):
    """The member sets `joined`; an admin sets `attended`, which is null until marked."""

    __tablename__ = "attendance"
    __table_args__ = (
        ForeignKeyConstraint(["org_id", "event_id"], ["events.org_id", "events.id"]),
        reference_member("user_id"),
        Index(None, "org_id", "user_id"),
        Index("ix_attendance_going", "org_id", "event_id", "responded_at", "user_id", postgresql_where=text("joined")),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), primary_key=True)
    event_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    joined: Mapped[bool] = mapped_column(default=False)
    responded_at: Mapped[datetime | None]
    attended: Mapped[bool | None]
    marked_at: Mapped[datetime | None]
