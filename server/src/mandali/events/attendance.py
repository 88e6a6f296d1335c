"""Who is going, who came, and a member's participation record."""

from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.core.clock import get_now
from mandali.core.conflicts import resolve_edit_time
from mandali.core.errors import ConflictError, NotFoundError
from mandali.core.pagination import PageQuery, fetch_page
from mandali.events.changes import (
    create_edit_conflict,
    is_applied,
    lock_event,
    mark_applied,
    publish_event_change,
    require_status,
)
from mandali.events.models import Attendance, Event, EventStatus
from mandali.events.queries import BY_START_TIME, IS_OF_EVENT, get_event_detail
from mandali.events.schemas import (
    AttendanceResult,
    AttendanceUpdate,
    EventDetail,
    EventReply,
    Participation,
    ParticipationEntry,
)
from mandali.organizations.access import Actor
from mandali.organizations.directory import require_members


async def set_joined(
    session: AsyncSession, actor: Actor, event_id: UUID, request: EventReply, *, joined: bool
) -> EventDetail:
    """A reply that was made before the event ended is accepted whenever it arrives."""
    event = await lock_event(session, actor, event_id)
    [attendance] = await _load_attendance(session, event, [actor.user_id])
    reply_time = resolve_edit_time(request.updated_at or get_now(), attendance.responded_at)
    if attendance.joined != joined:
        require_status(event, EventStatus.SCHEDULED)
        if reply_time is None:
            raise await create_edit_conflict(session, actor, event, "The caller has a reply newer than updatedAt.")
        if reply_time >= event.ends_at:
            raise ConflictError("event_ended", f"Event {event_id} ended before updatedAt.")
        attendance.joined, attendance.responded_at = joined, reply_time
        await publish_event_change(session, event)
    return await get_event_detail(session, actor, event_id)


async def mark_attendance(
    session: AsyncSession, actor: Actor, event_id: UUID, request: AttendanceUpdate
) -> AttendanceResult:
    """The newer mark wins for each member, so two admins can each mark a part of the room."""
    event = await lock_event(session, actor, event_id)
    superseded_ids = [] if is_applied(event, request) else await _apply_marks(session, actor, event, request)
    return AttendanceResult(
        **dict(await get_event_detail(session, actor, event_id)), superseded_user_ids=superseded_ids
    )


async def get_participation(session: AsyncSession, actor: Actor, user_id: UUID, query: PageQuery) -> Participation:
    """List the events that have started and that the member joined or was marked at, latest first."""
    if user_id != actor.user_id and not actor.is_admin:
        raise NotFoundError("Member", user_id)
    await require_members(session, actor.org_id, [user_id])
    entries = (
        select(Attendance.event_id, Event.title, Event.starts_at, Attendance.joined, Attendance.attended)
        .join_from(Attendance, Event, IS_OF_EVENT)
        .where(Attendance.org_id == actor.org_id, Attendance.user_id == user_id)
        .where(Event.status == EventStatus.SCHEDULED, Event.starts_at <= get_now())
        .where(or_(Attendance.joined, Attendance.attended.is_not(None)))
    )
    counts = entries.with_only_columns(
        func.count().filter(Attendance.attended.is_(True)), func.count(Attendance.attended)
    )
    attended_count, marked_count = (await session.execute(counts)).one()
    page = await fetch_page(session, entries, ParticipationEntry, BY_START_TIME, query)
    return Participation(**dict(page), attended_count=attended_count, marked_count=marked_count)


async def _apply_marks(session: AsyncSession, actor: Actor, event: Event, request: AttendanceUpdate) -> list[UUID]:
    """Return the members for whom a newer, different mark exists."""
    require_status(event, EventStatus.SCHEDULED)
    if event.starts_at > get_now():
        raise ConflictError("event_not_started", f"Event {event.id} has not started.")
    attended_by_user_id = {mark.user_id: mark.attended for mark in request.marks}
    await require_members(session, actor.org_id, attended_by_user_id)
    superseded_ids = []
    for attendance in await _load_attendance(session, event, list(attended_by_user_id)):
        attended = attended_by_user_id[attendance.user_id]
        if mark_time := resolve_edit_time(request.updated_at, attendance.marked_at):
            attendance.attended, attendance.marked_at = attended, mark_time
        elif attendance.attended != attended:
            superseded_ids.append(attendance.user_id)
    mark_applied(event, request)
    record_action(session, actor.org_id, actor.user_id, "event.attendance_marked", event.id)
    await publish_event_change(session, event)
    return superseded_ids


async def _load_attendance(session: AsyncSession, event: Event, user_ids: list[UUID]) -> list[Attendance]:
    """Return a row for each of `user_ids`, adding those that are missing."""
    stored_rows = list(
        await session.scalars(
            select(Attendance).where(
                Attendance.org_id == event.org_id, Attendance.event_id == event.id, Attendance.user_id.in_(user_ids)
            )
        )
    )
    missing_ids = set(user_ids) - {row.user_id for row in stored_rows}
    new_rows = [
        Attendance(org_id=event.org_id, event_id=event.id, user_id=user_id, joined=False) for user_id in missing_ids
    ]
    session.add_all(new_rows)
    return stored_rows + new_rows
