"""Meetings with their attendance, coming events, and a request in each state."""

from collections.abc import Iterable
from datetime import date, timedelta
from uuid import uuid4

from dev.seed.clock import MONTH_COUNT, TIME_ZONE, travel_to
from dev.seed.groups import SampleGroup
from mandali.core.clock import get_day_start, get_month_start, get_now, get_today
from mandali.events.attendance import mark_attendance, set_joined
from mandali.events.decisions import approve_event, cancel_event, reject_event
from mandali.events.editing import create_event
from mandali.events.schemas import AttendanceMark, AttendanceUpdate, EventCreate, EventDetail, EventReply

MEETING_DAY = 10
JYOTI_HALL = "Gram panchayat hall"
JYOTI_AGENDA = "Monthly savings, loan requests and the group's accounts. Please bring your passbook."
SAHYADRI_OFFICE = "Sahyadri office, Karve Road"


async def seed_jyoti_events(group: SampleGroup) -> None:
    today, names = get_today(TIME_ZONE), list(group.user_ids)
    await _seed_past_meetings(group, "meeting", JYOTI_HALL, JYOTI_AGENDA)
    next_meeting_day = get_month_start(today, 1).replace(day=MEETING_DAY)
    with travel_to(get_now() - timedelta(days=3)):
        meeting = await _add_event(group, f"{today:%B} meeting", today, 16, JYOTI_HALL, JYOTI_AGENDA)
        await _join_event(group, meeting, names[:17])
        await _add_event(group, f"{next_meeting_day:%B} meeting", next_meeting_day, 16, JYOTI_HALL, JYOTI_AGENDA)

        gathering = await _add_event(
            group, "Haldi-kunku", today + timedelta(days=4), 17, "Temple courtyard", author="Meena Patil"
        )
        picnic = await _add_event(group, "Picnic", today + timedelta(days=9), 9, "Gangapur dam", author="Sunita Devi")
        health_camp = await _add_event(group, "Health camp", today + timedelta(days=11), 10, "Primary health centre")
        async with group.act_as(group.admin_name) as (session, admin):
            await approve_event(session, admin, gathering.id)
            await reject_event(session, admin, picnic.id, "It is harvest week. Let us go next month.")
            await cancel_event(session, admin, health_camp.id, "The doctor is away that day.")
        await _join_event(group, gathering, names[2:14])

        documents = "Bring the minutes book, the cash book and your Aadhaar card."
        bank_visit = await _add_event(
            group, "Bank visit for loan linkage", today + timedelta(days=6), 11, "District bank", documents
        )
        await _join_event(group, bank_visit, names[:4])
    proposal = "My cousin can teach blouse stitching. We need four machines."
    await _add_event(group, "Tailoring workshop", today + timedelta(days=13), 14, JYOTI_HALL, proposal, "Sunita Devi")


async def seed_sahyadri_events(group: SampleGroup) -> None:
    await _seed_past_meetings(group, "auction", SAHYADRI_OFFICE)
    day = get_today(TIME_ZONE) + timedelta(days=5)
    auction = await _add_event(group, f"{day:%B} auction", day, 18, SAHYADRI_OFFICE)
    await _join_event(group, auction, list(group.user_ids)[:4])


async def _seed_past_meetings(group: SampleGroup, noun: str, place: str, description: str | None = None) -> None:
    for months_ago in range(MONTH_COUNT - 1, 0, -1):
        day = get_month_start(get_today(TIME_ZONE), -months_ago).replace(day=MEETING_DAY)
        with travel_to(get_day_start(day - timedelta(days=7), TIME_ZONE)):
            event = await _add_event(group, f"{day:%B} {noun}", day, 16, place, description)
        # The admin, at index 0, is always present.
        marks = [
            AttendanceMark(user_id=user_id, attended=index == 0 or (index + 2 * months_ago) % 8 != 0)
            for index, user_id in enumerate(group.user_ids.values())
        ]
        with travel_to(event.ends_at):
            async with group.act_as(group.admin_name) as (session, admin):
                await mark_attendance(session, admin, event.id, AttendanceUpdate(updated_at=get_now(), marks=marks))


async def _add_event(
    group: SampleGroup,
    title: str,
    day: date,
    hour: int,
    place: str,
    description: str | None = None,
    author: str | None = None,
) -> EventDetail:
    starts_at = get_day_start(day, TIME_ZONE) + timedelta(hours=hour)
    ends_at = starts_at + timedelta(hours=2)
    request = EventCreate(
        id=uuid4(), title=title, description=description, place=place, starts_at=starts_at, ends_at=ends_at
    )
    async with group.act_as(author or group.admin_name) as (session, actor):
        return await create_event(session, actor, request)


async def _join_event(group: SampleGroup, event: EventDetail, names: Iterable[str]) -> None:
    for name in names:
        async with group.act_as(name) as (session, actor):
            await set_joined(session, actor, event.id, EventReply(), joined=True)
