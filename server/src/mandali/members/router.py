from fastapi import APIRouter

from mandali.core.dependencies import Session
from mandali.members import service
from mandali.organizations.dependencies import Admin, UserId

router = APIRouter(prefix="/orgs/{orgId}/members", tags=["members"])


@router.post("/{userId}/approve", status_code=204)
async def approve_member(session: Session, actor: Admin, user_id: UserId) -> None:
    await service.approve_member(session, actor, user_id)
