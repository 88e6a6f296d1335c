from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query

from mandali.core.dependencies import Session
from mandali.core.pagination import Page, PageQuery
from mandali.events import attendance, decisions, editing, queries
from mandali.events.schemas import (
    AttendanceResult,
    AttendanceUpdate,
    EventCancellation,
    EventCreate,
    EventDetail,
    EventEdit,
    EventQuery,
    EventRejection,
    EventReply,
    EventSummary,
    Participation,
)
from mandali.organizations.dependencies import ActiveMember, Admin, UserId

router = APIRouter(prefix="/orgs/{orgId}", tags=["events"])

OptionalCancellation = Annotated[EventCancellation, Body(default_factory=EventCancellation)]
OptionalReply = Annotated[EventReply, Body(default_factory=EventReply)]


@router.get("/events")
async def list_events(
    session: Session, actor: ActiveMember, query: Annotated[EventQuery, Query()]
) -> Page[EventSummary]:
    return await queries.list_events(session, actor, query)


@router.post("/events", status_code=201)
async def create_event(session: Session, actor: ActiveMember, body: EventCreate) -> EventDetail:
    return await editing.create_event(session, actor, body)


@router.get("/events/{id}")
async def get_event(session: Session, actor: ActiveMember, id: UUID) -> EventDetail:
    return await queries.get_event_detail(session, actor, id)


@router.put("/events/{id}")
async def edit_event(session: Session, actor: ActiveMember, id: UUID, body: EventEdit) -> EventDetail:
    return await editing.edit_event(session, actor, id, body)


@router.post("/events/{id}/approve")
async def approve_event(session: Session, actor: Admin, id: UUID) -> EventDetail:
    return await decisions.approve_event(session, actor, id)


@router.post("/events/{id}/reject")
async def reject_event(session: Session, actor: Admin, id: UUID, body: EventRejection) -> EventDetail:
    return await decisions.reject_event(session, actor, id, body.reason)


@router.post("/events/{id}/cancel")
async def cancel_event(session: Session, actor: Admin, id: UUID, body: OptionalCancellation) -> EventDetail:
    return await decisions.cancel_event(session, actor, id, body.reason)


@router.post("/events/{id}/join")
async def join_event(session: Session, actor: ActiveMember, id: UUID, body: OptionalReply) -> EventDetail:
    return await attendance.set_joined(session, actor, id, body, joined=True)


@router.post("/events/{id}/leave")
async def leave_event(session: Session, actor: ActiveMember, id: UUID, body: OptionalReply) -> EventDetail:
    return await attendance.set_joined(session, actor, id, body, joined=False)


@router.post("/events/{id}/attendance")
async def mark_attendance(session: Session, actor: Admin, id: UUID, body: AttendanceUpdate) -> AttendanceResult:
    return await attendance.mark_attendance(session, actor, id, body)


@router.get("/members/{userId}/participation")
async def get_participation(
    session: Session, actor: ActiveMember, user_id: UserId, query: Annotated[PageQuery, Query()]
) -> Participation:
    return await attendance.get_participation(session, actor, user_id, query)
