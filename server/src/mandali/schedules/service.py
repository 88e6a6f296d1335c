"""An admin's changes to a schedule. None of them changes a due that exists."""

from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.core.clock import get_today
from mandali.core.errors import ConflictError
from mandali.core.idempotency import check_same_request
from mandali.core.schemas import hash_request
from mandali.ledger.models import DueCategory
from mandali.organizations.access import Actor, lock_organization
from mandali.schedules.billing import bill_organization, publish_schedule
from mandali.schedules.models import Schedule, SchedulePeriod, ScheduleStatus
from mandali.schedules.queries import describe_schedule, load_schedule
from mandali.schedules.schemas import ScheduleCreate, ScheduleDetail, ScheduleUpdate
from mandali.schedules.terms import plan_first_due_date, plan_next_due_date, refuse_ended_schedule

MAX_SCHEDULE_COUNT = 20
STATUS_ACTIONS = {
    ScheduleStatus.ACTIVE: "schedule.resumed",
    ScheduleStatus.PAUSED: "schedule.paused",
    ScheduleStatus.ENDED: "schedule.ended",
}


async def create_schedule(session: AsyncSession, actor: Actor, request: ScheduleCreate) -> ScheduleDetail:
    """Idempotent: the same creator repeating the same request gets the stored schedule."""
    await lock_organization(session, actor.org_id)
    if stored := await session.get(Schedule, (actor.org_id, request.id)):
        check_same_request(request.id, stored, actor.user_id, hash_request(request))
        return describe_schedule(stored)
    await _require_capacity(session, actor.org_id)
    schedule = Schedule(
        org_id=actor.org_id,
        id=request.id,
        request_hash=hash_request(request),
        frequency=request.frequency,
        day=request.day,
        category=DueCategory(request.category),
        amount_paise=request.amount_paise,
        note=request.note or None,
        next_due_date=plan_first_due_date(request, get_today(actor.organization.time_zone)),
        created_by=actor.user_id,
    )
    session.add(schedule)
    await _apply_change(session, actor, schedule, "schedule.created")
    return describe_schedule(schedule)


async def update_schedule(
    session: AsyncSession, actor: Actor, schedule_id: UUID, request: ScheduleUpdate
) -> ScheduleDetail:
    schedule = await _lock_schedule(session, actor, schedule_id)
    refuse_ended_schedule(schedule)
    terms = (request.amount_paise, request.day, request.note or None)
    if terms != (schedule.amount_paise, schedule.day, schedule.note):
        old_values = _to_audit_values(schedule)
        schedule.next_due_date = plan_next_due_date(schedule, request.day, get_today(actor.organization.time_zone))
        schedule.amount_paise, schedule.day, schedule.note = terms
        await _apply_change(session, actor, schedule, "schedule.edited", old_values)
    return describe_schedule(schedule)


async def set_status(session: AsyncSession, actor: Actor, schedule_id: UUID, status: ScheduleStatus) -> ScheduleDetail:
    """Idempotent. A period whose due date passes during a pause is never billed."""
    schedule = await _lock_schedule(session, actor, schedule_id)
    if schedule.status is not status:
        refuse_ended_schedule(schedule)
        today = get_today(actor.organization.time_zone)
        schedule.next_due_date = plan_next_due_date(schedule, schedule.day, today)
        schedule.status = status
        await session.execute(
            update(SchedulePeriod)
            .where(SchedulePeriod.org_id == actor.org_id, SchedulePeriod.schedule_id == schedule_id)
            .where(SchedulePeriod.due_date >= today)
            .values(is_open=status is ScheduleStatus.ACTIVE)
        )
        await _apply_change(session, actor, schedule, STATUS_ACTIONS[status])
    return describe_schedule(schedule)


async def _lock_schedule(session: AsyncSession, actor: Actor, schedule_id: UUID) -> Schedule:
    organization = await lock_organization(session, actor.org_id)
    schedule = await load_schedule(session, actor, schedule_id)
    await bill_organization(session, organization)
    return schedule


async def _apply_change(
    session: AsyncSession, actor: Actor, schedule: Schedule, action: str, old_values: dict[str, JsonValue] | None = None
) -> None:
    new_values = _to_audit_values(schedule)
    record_action(
        session, actor.org_id, actor.user_id, action, schedule.id, old_values=old_values, new_values=new_values
    )
    await bill_organization(session, actor.organization)
    await publish_schedule(session, actor.org_id, schedule.id)


async def _require_capacity(session: AsyncSession, org_id: UUID) -> None:
    statement = select(func.count()).where(Schedule.org_id == org_id, Schedule.status != ScheduleStatus.ENDED)
    if (await session.scalars(statement)).one() >= MAX_SCHEDULE_COUNT:
        message = f"Organization {org_id} has {MAX_SCHEDULE_COUNT} schedules that have not ended."
        raise ConflictError("schedule_limit", message, {"limit": MAX_SCHEDULE_COUNT})


def _to_audit_values(schedule: Schedule) -> dict[str, JsonValue]:
    return {
        "amountPaise": schedule.amount_paise,
        "category": schedule.category,
        "frequency": schedule.frequency,
        "day": schedule.day,
    }
