from fastapi import APIRouter

from mandali.core.dependencies import Session
from mandali.dashboard import service
from mandali.dashboard.schemas import Dashboard
from mandali.organizations.dependencies import ActiveMember

router = APIRouter(prefix="/orgs/{orgId}", tags=["dashboard"])


@router.get("/dashboard")
async def get_dashboard(session: Session, actor: ActiveMember) -> Dashboard:
    return await service.get_dashboard(session, actor)
