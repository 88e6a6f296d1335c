from typing import Annotated

from fastapi import APIRouter, Query

from mandali.core.dependencies import AppSettings, Session
from mandali.core.pagination import Page
from mandali.members import linking, queries, service
from mandali.members.schemas import (
    BulkApproval,
    MemberApproval,
    MemberCreate,
    MemberDetail,
    MemberQuery,
    MemberRejection,
    MemberSummary,
    MemberUpdate,
)
from mandali.organizations.dependencies import Admin, UserId

router = APIRouter(prefix="/orgs/{orgId}/members", tags=["members"])


@router.get("")
async def list_members(
    session: Session, settings: AppSettings, actor: Admin, query: Annotated[MemberQuery, Query()]
) -> Page[MemberSummary]:
    return await queries.list_members(session, settings, actor, query)


@router.post("", status_code=201)
async def add_member(session: Session, settings: AppSettings, actor: Admin, body: MemberCreate) -> MemberDetail:
    await linking.add_member(session, actor, body)
    return await queries.get_member_detail(session, settings, actor, body.id)


@router.post("/approve", status_code=204)
async def approve_members(session: Session, actor: Admin, body: BulkApproval) -> None:
    await service.approve_members(session, actor, body.user_ids)


@router.get("/{userId}")
async def get_member(session: Session, settings: AppSettings, actor: Admin, user_id: UserId) -> MemberDetail:
    return await queries.get_member_detail(session, settings, actor, user_id)


@router.patch("/{userId}")
async def update_member(
    session: Session, settings: AppSettings, actor: Admin, user_id: UserId, body: MemberUpdate
) -> MemberDetail:
    await service.update_member(session, actor, user_id, body)
    return await queries.get_member_detail(session, settings, actor, user_id)


@router.post("/{userId}/approve", status_code=204)
async def approve_member(session: Session, actor: Admin, user_id: UserId, body: MemberApproval | None = None) -> None:
    if body and body.link_to_user_id:
        await linking.link_registration(session, actor, user_id, body.link_to_user_id)
    else:
        await service.approve_member(session, actor, user_id)


@router.post("/{userId}/unlink")
async def unlink_member(session: Session, settings: AppSettings, actor: Admin, user_id: UserId) -> MemberDetail:
    """Returns the member without a login, whose `userId` differs from the path's."""
    placeholder_user_id = await linking.unlink_member(session, actor, user_id)
    return await queries.get_member_detail(session, settings, actor, placeholder_user_id)


@router.post("/{userId}/reject", status_code=204)
async def reject_member(session: Session, actor: Admin, user_id: UserId, body: MemberRejection) -> None:
    await service.reject_member(session, actor, user_id, body.reason)


@router.post("/{userId}/deactivate", status_code=204)
async def deactivate_member(session: Session, actor: Admin, user_id: UserId) -> None:
    await service.deactivate_member(session, actor, user_id)


@router.post("/{userId}/reactivate", status_code=204)
async def reactivate_member(session: Session, actor: Admin, user_id: UserId) -> None:
    await service.reactivate_member(session, actor, user_id)


@router.post("/{userId}/promote", status_code=204)
async def promote_member(session: Session, actor: Admin, user_id: UserId) -> None:
    await service.promote_member(session, actor, user_id)


@router.post("/{userId}/demote", status_code=204)
async def demote_member(session: Session, actor: Admin, user_id: UserId) -> None:
    await service.demote_member(session, actor, user_id)
