from fastapi import APIRouter

from mandali.core.dependencies import AppGateways, Session
from mandali.organizations.dependencies import Admin
from mandali.settings import plans, service
from mandali.settings.schemas import OrganizationSettings, PlanReceipt, PlanStatus, SettingsUpdate

router = APIRouter(prefix="/orgs/{orgId}", tags=["settings"])


@router.get("/settings")
async def get_organization_settings(session: Session, actor: Admin) -> OrganizationSettings:
    return await service.get_settings(session, actor)


@router.patch("/settings")
async def update_organization_settings(session: Session, actor: Admin, body: SettingsUpdate) -> OrganizationSettings:
    return await service.update_settings(session, actor, body)


@router.post("/join-code")
async def regenerate_join_code(session: Session, actor: Admin) -> OrganizationSettings:
    return await service.regenerate_join_code(session, actor)


@router.get("/plan")
async def get_plan(session: Session, gateways: AppGateways, actor: Admin) -> PlanStatus:
    return await plans.get_plan_status(session, actor.organization, gateways.receipts)


@router.post("/plan")
async def redeem_plan_receipt(session: Session, gateways: AppGateways, actor: Admin, body: PlanReceipt) -> PlanStatus:
    return await plans.redeem_receipt(session, actor, gateways.receipts, body.receipt)
