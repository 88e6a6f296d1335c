"""Reads events as one member may see them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, case, false, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import get_day_start, get_now, get_today
from mandali.core.errors import NotFoundError
from mandali.core.pagination import Page, SortKey, fetch_page
from mandali.core.queries import parse_rows, to_constant
from mandali.core.schemas import Instant
from mandali.events.models import PRIVATE_STATUSES, Attendance, Event, EventStatus
from mandali.events.schemas import Attendee, EventDetail, EventQuery, EventSummary, EventView
from mandali.organizations.access import Actor
from mandali.organizations.directory import select_member_name

GOING_NAME_COUNT = 3

BY_START_TIME = SortKey(tuple[Instant, UUID], Event.starts_at, Event.id)
IS_PUBLIC = Event.status.not_in(PRIVATE_STATUSES)
IS_OF_EVENT = and_(Attendance.org_id == Event.org_id, Attendance.event_id == Event.id)
IS_OWN = and_(IS_OF_EVENT, Attendance.user_id == bindparam("viewer_id"))
HAS_COMPLETED = and_(Event.status == EventStatus.SCHEDULED, Event.ends_at <= bindparam("now", callable_=get_now))
ATTENDEE_NAME = select_member_name(Attendance.org_id, Attendance.user_id).label("name")

SELECT_EVENT_SUMMARIES = select(
    Event.id,
    Event.title,
    Event.description,
    Event.place,
    Event.starts_at,
    Event.ends_at,
    case((HAS_COMPLETED, EventStatus.COMPLETED.value), else_=Event.status).label("status"),
    Event.created_by,
    select_member_name(Event.org_id, Event.created_by).label("created_by_name"),
    Event.decided_by,
    Event.reason,
    func.coalesce(Event.edited_at, Event.created_at).label("updated_at"),
    Event.going_count,
    Event.attended_count,
    func.array(
        select(ATTENDEE_NAME)
        .select_from(Attendance)
        .where(IS_OF_EVENT, Attendance.joined)
        .order_by(Attendance.responded_at, Attendance.user_id)
        .limit(to_constant(GOING_NAME_COUNT))
        .correlate(Event)
        .scalar_subquery()
    ).label("going_names"),
    # Subqueries run only for the rows of the page; a join may run for every event before the sort.
    func.coalesce(select(Attendance.joined).where(IS_OWN).correlate(Event).scalar_subquery(), false()).label("joined"),
    select(Attendance.attended).where(IS_OWN).correlate(Event).label("attended"),
)


async def list_events(session: AsyncSession, actor: Actor, query: EventQuery) -> Page[EventSummary]:
    statement = SELECT_EVENT_SUMMARIES.where(_filter_readable(actor), _filter_view(actor, query.view))
    is_descending = query.view in (None, "history")
    return await fetch_page(
        session,
        statement,
        EventSummary,
        BY_START_TIME,
        query,
        is_descending=is_descending,
        parameters={"viewer_id": actor.user_id},
    )


async def get_event_detail(session: AsyncSession, actor: Actor, event_id: UUID) -> EventDetail:
    statement = SELECT_EVENT_SUMMARIES.where(_filter_readable(actor), Event.id == event_id)
    summary = (await session.execute(statement, {"viewer_id": actor.user_id})).mappings().first()
    if summary is None:
        raise NotFoundError("Event", event_id)
    attendees = await session.execute(
        select(Attendance.user_id, ATTENDEE_NAME, Attendance.joined, Attendance.attended, Attendance.marked_at)
        .where(Attendance.org_id == actor.org_id, Attendance.event_id == event_id)
        .where(or_(Attendance.joined, Attendance.attended.is_not(None)))
        .order_by(ATTENDEE_NAME, Attendance.user_id)
    )
    return EventDetail(**summary, attendees=parse_rows(attendees, Attendee))


async def get_readable_event(session: AsyncSession, actor: Actor, event_id: UUID) -> Event:
    event = await session.scalar(select(Event).where(_filter_readable(actor), Event.id == event_id))
    if event is None:
        raise NotFoundError("Event", event_id)
    return event


def _filter_readable(actor: Actor) -> ColumnElement[bool]:
    is_readable = true() if actor.is_admin else or_(IS_PUBLIC, Event.created_by == actor.user_id)
    return and_(Event.org_id == actor.org_id, is_readable)


def _filter_view(actor: Actor, view: EventView | None) -> ColumnElement[bool]:
    time_zone = actor.organization.time_zone
    today = get_today(time_zone)
    tomorrow_start = get_day_start(today + timedelta(days=1), time_zone)
    match view:
        case "today":
            return and_(IS_PUBLIC, Event.starts_at < tomorrow_start, Event.ends_at > get_day_start(today, time_zone))
        case "upcoming":
            return and_(IS_PUBLIC, Event.starts_at >= tomorrow_start)
        case "history":
            return and_(Event.status != EventStatus.REQUESTED, Event.ends_at <= get_now())
        case "requests":
            is_own_rejection = and_(Event.status == EventStatus.REJECTED, Event.created_by == actor.user_id)
            return or_(Event.status == EventStatus.REQUESTED, and_(is_own_rejection, Event.ends_at > get_now()))
        case None:
            return true()
