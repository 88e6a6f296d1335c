"""Attendance at the meetings of a period that have started and were not cancelled."""

from sqlalchemy import and_, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import get_now
from mandali.core.pagination import Page, fetch_page
from mandali.core.queries import parse_rows
from mandali.events.models import Attendance, Event, EventStatus
from mandali.events.queries import BY_START_TIME, IS_OF_EVENT
from mandali.ledger.aggregates import join_single_rows
from mandali.ledger.balances import SELECT_MEMBERS
from mandali.ledger.parameters import ORG_ID
from mandali.organizations.directory import BY_MEMBER_NAME, IS_ACTIVE
from mandali.organizations.models import Membership, Organization
from mandali.reports.periods import END, START, force_custom_plans, get_period_parameters
from mandali.reports.schemas import AttendanceReport, MeetingAttendance, MemberAttendance, Period, PeriodPageQuery

IS_HELD_IN_PERIOD = and_(
    Event.org_id == ORG_ID,
    Event.status == EventStatus.SCHEDULED,
    Event.starts_at >= START,
    Event.starts_at < END,
    Event.starts_at <= bindparam("now", callable_=get_now),
)
IS_MARK = and_(IS_OF_EVENT, Attendance.attended.is_not(None))
COUNTS = (
    func.count().filter(Attendance.attended.is_(True)).label("attended_count"),
    func.count(Attendance.attended).label("marked_count"),
)

SELECT_COUNTS = select(*COUNTS).join_from(Event, Attendance, IS_MARK).where(IS_HELD_IN_PERIOD)
SELECT_TOTALS = join_single_rows(select(func.count().label("meeting_count")).where(IS_HELD_IN_PERIOD), SELECT_COUNTS)
SELECT_MEETINGS = (
    select(Event.id.label("event_id"), Event.title, Event.starts_at, *COUNTS)
    .outerjoin_from(Event, Attendance, IS_MARK)
    .where(IS_HELD_IN_PERIOD)
    .group_by(Event.starts_at, Event.id, Event.org_id)
)
MEMBER_COUNTS = SELECT_COUNTS.add_columns(Attendance.user_id).group_by(Attendance.user_id).subquery()
SELECT_MEMBER_ATTENDANCE = (
    SELECT_MEMBERS.add_columns(*(func.coalesce(MEMBER_COUNTS.c[count.name], 0).label(count.name) for count in COUNTS))
    .outerjoin(MEMBER_COUNTS, MEMBER_COUNTS.c.user_id == Membership.user_id)
    .where(or_(IS_ACTIVE, MEMBER_COUNTS.c.user_id.is_not(None)))
)


async def get_attendance(session: AsyncSession, organization: Organization, query: PeriodPageQuery) -> AttendanceReport:
    parameters = get_period_parameters(organization, query)
    await force_custom_plans(session)
    page = await fetch_page(session, SELECT_MEETINGS, MeetingAttendance, BY_START_TIME, query, parameters=parameters)
    totals = (await session.execute(SELECT_TOTALS, parameters)).mappings().one()
    return AttendanceReport(**dict(page), **totals)


async def list_member_attendance(
    session: AsyncSession, organization: Organization, query: PeriodPageQuery
) -> Page[MemberAttendance]:
    """List the active members, and the former ones who have a mark in the period, by name."""
    await force_custom_plans(session)
    return await fetch_page(
        session,
        SELECT_MEMBER_ATTENDANCE,
        MemberAttendance,
        BY_MEMBER_NAME,
        query,
        is_descending=False,
        parameters=get_period_parameters(organization, query),
    )


async def list_all_attendance(
    session: AsyncSession, organization: Organization, period: Period
) -> tuple[list[MeetingAttendance], list[MemberAttendance]]:
    parameters = get_period_parameters(organization, period)
    await force_custom_plans(session)
    meetings = await session.execute(SELECT_MEETINGS.order_by(*BY_START_TIME.columns), parameters)
    members = await session.execute(SELECT_MEMBER_ATTENDANCE.order_by(*BY_MEMBER_NAME.columns), parameters)
    return parse_rows(meetings, MeetingAttendance), parse_rows(members, MemberAttendance)
