import enum
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from mandali.core.clock import get_now
from mandali.core.models import Base, reference_member, restrict_to_enum
from mandali.core.schemas import MAX_AMOUNT_PAISE
from mandali.ledger.models import DueCategory
from mandali.schedules.recurrence import Frequency, Recurrence


class ScheduleStatus(enum.StrEnum):
    ACTIVE = "active"
    PAUSED = "paused"
    ENDED = "ended"


class Schedule(Base):
    __tablename__ = "schedules"
    __table_args__ = (
        reference_member("created_by"),
        restrict_to_enum("frequency", Frequency),
        restrict_to_enum("status", ScheduleStatus),
        restrict_to_enum("category", DueCategory),
        CheckConstraint(f"amount_paise BETWEEN 1 AND {MAX_AMOUNT_PAISE}", name="amount"),
        CheckConstraint("day BETWEEN 1 AND CASE frequency WHEN 'weekly' THEN 7 ELSE 31 END", name="day"),
    )

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes]
    frequency: Mapped[Frequency]
    day: Mapped[int]
    category: Mapped[DueCategory]
    amount_paise: Mapped[int]
    note: Mapped[str | None]
    status: Mapped[ScheduleStatus] = mapped_column(default=ScheduleStatus.ACTIVE)
    # The due date of the first period that is not billed. It is not advanced during a pause.
    next_due_date: Mapped[date]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    @property
    def recurrence(self) -> Recurrence:
        return Recurrence(self.frequency, self.day)


IS_RUNNING = Schedule.status == ScheduleStatus.ACTIVE


class SchedulePeriod(Base):
    """A billed week or month, with the terms that it was billed on. Its `id` is the `batch_id` of its dues."""

    __tablename__ = "schedule_periods"
    __table_args__ = (
        ForeignKeyConstraint(["org_id", "schedule_id"], ["schedules.org_id", "schedules.id"]),
        UniqueConstraint("org_id", "schedule_id", "start_date"),
        CheckConstraint(f"amount_paise BETWEEN 1 AND {MAX_AMOUNT_PAISE}", name="amount"),
        Index("ix_schedule_periods_open", "org_id", postgresql_where=text("is_open")),
    )

    org_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    schedule_id: Mapped[UUID]
    start_date: Mapped[date]
    due_date: Mapped[date]
    amount_paise: Mapped[int]
    note: Mapped[str | None]
    # While it is open, a member who becomes active is billed too.
    is_open: Mapped[bool] = mapped_column(default=True)
