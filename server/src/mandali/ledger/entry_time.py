from datetime import date, datetime, timedelta

from mandali.core.clock import get_day_start, get_now, to_local_date
from mandali.core.errors import InvalidInputError


def get_entry_time(entry_date: date, time_zone: str) -> datetime:
    """Return now for today, and noon for an earlier date, which keeps that date in a neighbouring time zone."""
    now = get_now()
    today = to_local_date(now, time_zone)
    if entry_date > today:
        raise InvalidInputError("entry_date_in_future", f"date {entry_date} is after today, {today}.")
    return now if entry_date == today else get_day_start(entry_date, time_zone) + timedelta(hours=12)
