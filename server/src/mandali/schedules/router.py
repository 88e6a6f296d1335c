from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mandali.core.dependencies import Session
from mandali.core.pagination import Page, PageQuery
from mandali.organizations.dependencies import ActiveMember, Admin
from mandali.schedules import previews, queries, service
from mandali.schedules.models import ScheduleStatus
from mandali.schedules.schemas import (
    BilledPeriod,
    ScheduleCreate,
    ScheduleDetail,
    ScheduleDraft,
    SchedulePreview,
    ScheduleSummary,
    ScheduleUpdate,
)

router = APIRouter(prefix="/orgs/{orgId}", tags=["schedules"])


@router.get("/schedules")
async def list_schedules(
    session: Session, actor: ActiveMember, query: Annotated[PageQuery, Query()]
) -> Page[ScheduleSummary]:
    return await queries.list_schedules(session, actor, query)


@router.post("/schedules", status_code=201)
async def create_schedule(session: Session, actor: Admin, body: ScheduleCreate) -> ScheduleDetail:
    return await service.create_schedule(session, actor, body)


@router.post("/schedules/preview")
async def preview_schedule(session: Session, actor: Admin, body: ScheduleDraft) -> SchedulePreview:
    return await previews.preview_schedule(session, actor, body)


@router.get("/schedules/{id}")
async def get_schedule(session: Session, actor: ActiveMember, id: UUID) -> ScheduleDetail:
    return await queries.get_schedule(session, actor, id)


@router.put("/schedules/{id}")
async def update_schedule(session: Session, actor: Admin, id: UUID, body: ScheduleUpdate) -> ScheduleDetail:
    return await service.update_schedule(session, actor, id, body)


@router.post("/schedules/{id}/preview")
async def preview_schedule_update(session: Session, actor: Admin, id: UUID, body: ScheduleUpdate) -> SchedulePreview:
    return await previews.preview_update(session, actor, id, body)


@router.get("/schedules/{id}/periods")
async def list_schedule_periods(
    session: Session, actor: ActiveMember, id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[BilledPeriod]:
    return await queries.list_periods(session, actor, id, query)


@router.post("/schedules/{id}/pause")
async def pause_schedule(session: Session, actor: Admin, id: UUID) -> ScheduleDetail:
    return await service.set_status(session, actor, id, ScheduleStatus.PAUSED)


@router.post("/schedules/{id}/resume")
async def resume_schedule(session: Session, actor: Admin, id: UUID) -> ScheduleDetail:
    return await service.set_status(session, actor, id, ScheduleStatus.ACTIVE)


@router.post("/schedules/{id}/end")
async def end_schedule(session: Session, actor: Admin, id: UUID) -> ScheduleDetail:
    return await service.set_status(session, actor, id, ScheduleStatus.ENDED)
