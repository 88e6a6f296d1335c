"""Date arithmetic. A period is a calendar month, or a week from Monday, and has exactly one due date."""

import calendar
import enum
from dataclasses import dataclass
from datetime import date, timedelta

from mandali.core.clock import get_month_start


class Frequency(enum.StrEnum):
    WEEKLY = "weekly"
    MONTHLY = "monthly"


LEAD_TIMES = {Frequency.WEEKLY: timedelta(days=2), Frequency.MONTHLY: timedelta(days=7)}
MAX_DAYS = {Frequency.WEEKLY: 7, Frequency.MONTHLY: 31}


@dataclass(frozen=True)
class Recurrence:
    """`day` is a day of the month, or an ISO weekday."""

    frequency: Frequency
    day: int

    def get_period_start(self, reference_date: date, period_offset: int = 0) -> date:
        if self.frequency is Frequency.MONTHLY:
            return get_month_start(reference_date, period_offset)
        return reference_date + timedelta(days=-reference_date.weekday(), weeks=period_offset)

    def get_due_date(self, reference_date: date, period_offset: int = 0) -> date:
        """Return the due date of the period that is `period_offset` periods after the one of `reference_date`."""
        start_date = self.get_period_start(reference_date, period_offset)
        day_count = calendar.monthrange(start_date.year, start_date.month)[1]
        return start_date + timedelta(days=min(self.day, day_count) - 1)

    def get_first_due_date(self, earliest_date: date) -> date:
        due_date = self.get_due_date(earliest_date)
        return due_date if due_date >= earliest_date else self.get_due_date(earliest_date, 1)

    def get_billing_date(self, due_date: date) -> date:
        return due_date - LEAD_TIMES[self.frequency]

    def list_billable_dates(self, next_due_date: date, today: date) -> tuple[list[date], date]:
        """Return the due dates from `next_due_date` that are within the lead time, and the first one that is not."""
        due_dates = []
        while self.get_billing_date(next_due_date) <= today:
            due_dates.append(next_due_date)
            next_due_date = self.get_due_date(next_due_date, 1)
        return due_dates, next_due_date

    def skip_past_dates(self, next_due_date: date, today: date) -> date:
        while next_due_date < today:
            next_due_date = self.get_due_date(next_due_date, 1)
        return next_due_date
