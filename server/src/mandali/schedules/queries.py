"""Every active member may read schedules and their totals, which name no member."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import case, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.errors import NotFoundError
from mandali.core.pagination import Page, PageQuery, SortKey, fetch_page
from mandali.core.queries import list_field_columns
from mandali.ledger.aggregates import sum_paise
from mandali.ledger.models import IS_OPEN, OPEN_PAISE, Due
from mandali.organizations.access import Actor
from mandali.schedules.models import IS_RUNNING, Schedule, SchedulePeriod, ScheduleStatus
from mandali.schedules.recurrence import Recurrence
from mandali.schedules.schemas import BilledPeriod, ScheduleDetail, ScheduleSummary, UpcomingPeriod

UPCOMING_PERIOD_COUNT = 3

BY_STATUS_AND_AGE = SortKey(
    tuple[bool, datetime, UUID], Schedule.status != ScheduleStatus.ENDED, Schedule.created_at, Schedule.id
)
BY_START_DATE = SortKey(tuple[date], SchedulePeriod.start_date)

SELECT_SUMMARIES = select(
    *(column for column in list_field_columns(Schedule.__table__, ScheduleSummary) if column.name != "next_due_date"),
    case((IS_RUNNING, Schedule.next_due_date)).label("next_due_date"),
)
PERIOD_TOTALS = (
    select(
        func.count().label("due_count"),
        func.count().filter(IS_OPEN).label("open_count"),
        sum_paise(Due.amount_paise).label("total_paise"),
        sum_paise(Due.settled_paise).label("settled_paise"),
        sum_paise(OPEN_PAISE).label("open_paise"),
    )
    .where(Due.org_id == SchedulePeriod.org_id, Due.batch_id == SchedulePeriod.id)
    .lateral()
)
SELECT_PERIODS = select(SchedulePeriod.id, SchedulePeriod.due_date, SchedulePeriod.amount_paise, PERIOD_TOTALS).join(
    PERIOD_TOTALS, true()
)


async def load_schedule(session: AsyncSession, actor: Actor, schedule_id: UUID) -> Schedule:
    schedule = await session.get(Schedule, (actor.org_id, schedule_id))
    if schedule is None:
        raise NotFoundError("Schedule", schedule_id)
    return schedule


async def list_schedules(session: AsyncSession, actor: Actor, query: PageQuery) -> Page[ScheduleSummary]:
    statement = SELECT_SUMMARIES.where(Schedule.org_id == actor.org_id)
    return await fetch_page(session, statement, ScheduleSummary, BY_STATUS_AND_AGE, query)


async def get_schedule(session: AsyncSession, actor: Actor, schedule_id: UUID) -> ScheduleDetail:
    return describe_schedule(await load_schedule(session, actor, schedule_id))


async def list_periods(session: AsyncSession, actor: Actor, schedule_id: UUID, query: PageQuery) -> Page[BilledPeriod]:
    await load_schedule(session, actor, schedule_id)
    statement = SELECT_PERIODS.where(SchedulePeriod.org_id == actor.org_id, SchedulePeriod.schedule_id == schedule_id)
    return await fetch_page(session, statement, BilledPeriod, BY_START_DATE, query)


def describe_schedule(schedule: Schedule) -> ScheduleDetail:
    summary = ScheduleSummary.model_validate(schedule)
    if schedule.status is ScheduleStatus.ACTIVE:
        upcoming_periods = list_upcoming_periods(schedule.recurrence, schedule.next_due_date)
    else:
        summary.next_due_date, upcoming_periods = None, []
    return ScheduleDetail(**dict(summary), upcoming_periods=upcoming_periods)


def list_upcoming_periods(recurrence: Recurrence, next_due_date: date) -> list[UpcomingPeriod]:
    later_dates = (recurrence.get_due_date(next_due_date, offset) for offset in range(1, UPCOMING_PERIOD_COUNT))
    return [
        UpcomingPeriod(due_date=due_date, billing_date=recurrence.get_billing_date(due_date))
        for due_date in (next_due_date, *later_dates)
    ]
