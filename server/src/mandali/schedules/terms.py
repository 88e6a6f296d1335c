"""Validates a schedule's terms and derives its next due date. Writes and previews share these functions."""

from datetime import date, timedelta

from mandali.core.errors import ConflictError, InvalidInputError
from mandali.schedules.models import Schedule, ScheduleStatus
from mandali.schedules.recurrence import MAX_DAYS, Frequency, Recurrence
from mandali.schedules.schemas import ScheduleDraft

MAX_PAST_DAYS = 31
MAX_FUTURE_DAYS = 366


def parse_recurrence(frequency: Frequency, day: int) -> Recurrence:
    if day > MAX_DAYS[frequency]:
        raise InvalidInputError("invalid_input", f"day {day} exceeds {MAX_DAYS[frequency]} for frequency {frequency}.")
    return Recurrence(frequency, day)


def plan_first_due_date(draft: ScheduleDraft, today: date) -> date:
    start_date = draft.start_date or today
    if not today - timedelta(days=MAX_PAST_DAYS) <= start_date <= today + timedelta(days=MAX_FUTURE_DAYS):
        raise InvalidInputError(
            "schedule_start_invalid",
            f"startDate {start_date} is over {MAX_PAST_DAYS} days before or {MAX_FUTURE_DAYS} days after {today}.",
            {"maxPastDays": MAX_PAST_DAYS, "maxFutureDays": MAX_FUTURE_DAYS},
        )
    return parse_recurrence(draft.frequency, draft.day).get_first_due_date(start_date)


def plan_next_due_date(schedule: Schedule, day: int, today: date) -> date:
    """Return the first due date that a change or a resumption on `today` affects.

    A new `day` moves the date within its period, but not into the past, so no period is repeated or skipped.
    """
    if schedule.status is ScheduleStatus.PAUSED:
        due_date = schedule.recurrence.skip_past_dates(schedule.next_due_date, today)
    else:
        _, due_date = schedule.recurrence.list_billable_dates(schedule.next_due_date, today)
    if day == schedule.day:
        return due_date
    return max(parse_recurrence(schedule.frequency, day).get_due_date(due_date), today)


def refuse_ended_schedule(schedule: Schedule) -> None:
    if schedule.status is ScheduleStatus.ENDED:
        raise ConflictError("schedule_ended", f"Schedule {schedule.id} has ended.")
