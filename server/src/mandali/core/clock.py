from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_now() -> datetime:
    return datetime.now(UTC)


def to_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_today(time_zone: str) -> date:
    return to_local_date(get_now(), time_zone)


def get_day_start(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(time_zone))


def get_month_start(day: date, month_offset: int = 0) -> date:
    """Return the first day of the month that is `month_offset` months after the month of `day`."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_offset, 12)
    return date(year, month_index + 1, 1)


def add_months(day: date, month_count: int) -> date:
    """A day of the month that the target month lacks becomes its last day."""
    last_day = get_month_start(day, month_count + 1) - timedelta(days=1)
    return last_day.replace(day=min(day.day, last_day.day))
