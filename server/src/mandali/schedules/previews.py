"""Computes what saving a schedule would bill. Changes nothing."""

from collections import Counter
from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import get_today
from mandali.ledger.allocation import SELECT_ADVANCES, accepts_advance
from mandali.ledger.models import Due, DueCategory
from mandali.organizations.access import Actor
from mandali.organizations.directory import list_active_ids
from mandali.schedules.queries import list_upcoming_periods, load_schedule
from mandali.schedules.recurrence import Recurrence
from mandali.schedules.schemas import ScheduleDraft, SchedulePreview, ScheduleUpdate
from mandali.schedules.terms import plan_first_due_date, plan_next_due_date, refuse_ended_schedule


async def preview_schedule(session: AsyncSession, actor: Actor, draft: ScheduleDraft) -> SchedulePreview:
    due_date = plan_first_due_date(draft, get_today(actor.organization.time_zone))
    due = Due(category=DueCategory(draft.category), amount_paise=draft.amount_paise)
    return await _build_preview(session, actor, Recurrence(draft.frequency, draft.day), due_date, due)


async def preview_update(
    session: AsyncSession, actor: Actor, schedule_id: UUID, request: ScheduleUpdate
) -> SchedulePreview:
    """A paused schedule is previewed as if it were also resumed today."""
    schedule = await load_schedule(session, actor, schedule_id)
    refuse_ended_schedule(schedule)
    due_date = plan_next_due_date(schedule, request.day, get_today(actor.organization.time_zone))
    due = Due(category=schedule.category, amount_paise=request.amount_paise)
    return await _build_preview(session, actor, Recurrence(schedule.frequency, request.day), due_date, due)


async def _build_preview(
    session: AsyncSession, actor: Actor, recurrence: Recurrence, first_due_date: date, due: Due
) -> SchedulePreview:
    """`due` is an unsaved example of the dues that the schedule creates."""
    due_dates, next_due_date = recurrence.list_billable_dates(first_due_date, get_today(actor.organization.time_zone))
    member_ids = await list_active_ids(session, actor.org_id)
    member_paise = due.amount_paise * len(due_dates)
    advances: Counter[UUID | None] = Counter()
    if due_dates:
        for payment in await session.scalars(SELECT_ADVANCES, {"org_id": actor.org_id, "ids": member_ids}):
            if accepts_advance(payment.allocation_targets, due):
                advances[payment.payer_user_id] += payment.remaining_paise
    return SchedulePreview(
        billed_due_dates=due_dates,
        member_count=len(member_ids),
        total_paise=member_paise * len(member_ids),
        advance_paise=sum(min(advance_paise, member_paise) for advance_paise in advances.values()),
        advance_member_count=len(advances),
        upcoming_periods=list_upcoming_periods(recurrence, next_due_date),
    )
