from fastapi import APIRouter

from mandali.accounts.dependencies import SignedIn
from mandali.core.dependencies import AppResources, AppSettings, ClientAddress, Session
from mandali.organizations import directory, joining, service
from mandali.organizations.dependencies import ActiveMember
from mandali.organizations.schemas import (
    Directory,
    MembershipCreate,
    OrganizationCreate,
    OrganizationDetail,
    OwnMembership,
    OwnMemberships,
)

router = APIRouter(tags=["organizations"])


@router.get("/me/memberships")
async def list_own_memberships(session: Session, caller: SignedIn) -> OwnMemberships:
    return await joining.list_own_memberships(session, caller.user_id)


@router.post("/memberships", status_code=201)
async def join_organization(
    session: Session, resources: AppResources, client_address: ClientAddress, caller: SignedIn, body: MembershipCreate
) -> OwnMembership:
    await joining.limit_join_attempts(resources, caller.user_id, client_address)
    return await joining.join_organization(session, caller.user_id, body.join_code)


@router.post("/orgs", status_code=201)
async def create_organization(session: Session, caller: SignedIn, body: OrganizationCreate) -> OrganizationDetail:
    return await service.create_organization(session, caller.user_id, body)


@router.get("/orgs/{orgId}")
async def get_organization(actor: ActiveMember) -> OrganizationDetail:
    return service.describe_organization(actor)


@router.get("/orgs/{orgId}/directory")
async def get_directory(session: Session, settings: AppSettings, actor: ActiveMember) -> Directory:
    members = await directory.get_directory(session, actor.org_id)
    directory.sign_photos(settings, members.items)
    return members
