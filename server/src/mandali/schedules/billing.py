"""Creates the dues of schedules.

Billing reads the current terms and member statuses. Whatever changes one of them calls `bill_organization` first, so
periods that the job missed are billed as they stood before the change.
"""

from datetime import date, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select, union
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.core.clock import get_day_start, get_now, get_today
from mandali.core.resources import Resources
from mandali.ledger.due_batches import SELECT_ACTIVE_IDS, NewDue, insert_dues
from mandali.ledger.models import Due
from mandali.organizations.directory import list_active_ids
from mandali.organizations.jobs import run_per_organization
from mandali.organizations.models import Membership, Organization
from mandali.realtime.service import publish_change
from mandali.schedules.models import IS_RUNNING, Schedule, SchedulePeriod
from mandali.schedules.recurrence import LEAD_TIMES

# A local date is at most one day ahead of the UTC date.
LOOKAHEAD = max(LEAD_TIMES.values()) + timedelta(days=1)


async def bill_organizations(resources: Resources) -> None:
    statement = union(
        select(Schedule.org_id).where(IS_RUNNING, Schedule.next_due_date <= get_now().date() + LOOKAHEAD),
        select(SchedulePeriod.org_id).where(SchedulePeriod.is_open),
    )
    await run_per_organization(resources, statement, bill_organization)


async def bill_organization(session: AsyncSession, organization: Organization) -> None:
    """Idempotent. Requires the organization lock."""
    today = get_today(organization.time_zone)
    rows = await session.scalars(select(Schedule).where(Schedule.org_id == organization.id, IS_RUNNING))
    schedules = {schedule.id: schedule for schedule in rows}
    if not schedules:
        return
    for schedule in schedules.values():
        _open_periods(session, schedule, today)
    # Oldest first, so that an advance settles the oldest period.
    periods = await session.scalars(
        select(SchedulePeriod)
        .where(SchedulePeriod.org_id == organization.id, SchedulePeriod.is_open)
        .order_by(SchedulePeriod.due_date)
    )
    for period in periods.all():
        await _bill_period(session, organization, schedules[period.schedule_id], period)
        period.is_open = period.due_date >= today


async def publish_schedule(session: AsyncSession, org_id: UUID, schedule_id: UUID) -> None:
    publish_change(session, org_id, "schedule", schedule_id, await list_active_ids(session, org_id))


def _open_periods(session: AsyncSession, schedule: Schedule, today: date) -> None:
    due_dates, schedule.next_due_date = schedule.recurrence.list_billable_dates(schedule.next_due_date, today)
    session.add_all(
        SchedulePeriod(
            org_id=schedule.org_id,
            id=uuid4(),
            schedule_id=schedule.id,
            start_date=schedule.recurrence.get_period_start(due_date),
            due_date=due_date,
            amount_paise=schedule.amount_paise,
            note=schedule.note,
        )
        for due_date in due_dates
    )


async def _bill_period(
    session: AsyncSession, organization: Organization, schedule: Schedule, period: SchedulePeriod
) -> None:
    # A period that predates its schedule is billed to the members whom the admin's preview counted.
    join_deadline = max(get_day_start(period.due_date + timedelta(days=1), organization.time_zone), schedule.created_at)
    # Not an anti-join: the planner has no statistics for a new period's dues, and may compare every pair.
    billed_ids = set(
        await session.scalars(
            select(Due.debtor_user_id).where(Due.org_id == organization.id, Due.batch_id == period.id)
        )
    )
    member_ids = await session.scalars(
        SELECT_ACTIVE_IDS.where(Membership.joined_at <= join_deadline), {"org_id": organization.id}
    )
    dues = [
        NewDue(debtor_id, period.amount_paise, schedule.category, period.due_date, period.note, period.id)
        for debtor_id in member_ids
        if debtor_id not in billed_ids
    ]
    if not dues:
        return
    await insert_dues(
        session,
        organization,
        dues,
        created_by=schedule.created_by,
        record_id=period.id,
        request_hash=schedule.request_hash,
    )
    record_action(
        session,
        organization.id,
        None,
        "schedule.billed",
        schedule.id,
        new_values={
            "amountPaise": period.amount_paise * len(dues),
            "category": schedule.category,
            "dueCount": len(dues),
            "dueDate": period.due_date.isoformat(),
        },
    )
    await publish_schedule(session, organization.id, schedule.id)
