"""The free plan's monthly event limit."""

from datetime import date, datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import get_day_start, get_month_start, to_local_date
from mandali.core.errors import ConflictError
from mandali.events.models import Event, EventStatus
from mandali.organizations.models import Organization, Plan
from mandali.organizations.plans import FREE_MONTHLY_EVENT_LIMIT, get_effective_plan


def get_local_month(organization: Organization, instant: datetime) -> date:
    return get_month_start(to_local_date(instant, organization.time_zone))


async def count_month_events(session: AsyncSession, organization: Organization, month: date) -> int:
    """Count the scheduled and completed events that start in the local month that contains the day `month`."""
    statement = select(func.count()).where(
        Event.org_id == organization.id,
        Event.status == EventStatus.SCHEDULED,
        Event.starts_at >= get_day_start(get_month_start(month), organization.time_zone),
        Event.starts_at < get_day_start(get_month_start(month, 1), organization.time_zone),
    )
    return (await session.scalars(statement)).one()


async def enforce_event_limit(session: AsyncSession, organization: Organization, starts_at: datetime) -> None:
    """Refuse one more event in the month of `starts_at`. The caller holds the organization's lock."""
    if get_effective_plan(organization) is not Plan.FREE:
        return
    month = get_local_month(organization, starts_at)
    if await count_month_events(session, organization, month) >= FREE_MONTHLY_EVENT_LIMIT:
        raise ConflictError(
            "event_limit_reached",
            f"The free plan allows {FREE_MONTHLY_EVENT_LIMIT} events in the month {month:%Y-%m}.",
            {"limit": FREE_MONTHLY_EVENT_LIMIT, "month": f"{month:%Y-%m}"},
        )
