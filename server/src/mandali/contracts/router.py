from fastapi import APIRouter

from mandali.contracts import queries
from mandali.contracts.schemas import ContractList
from mandali.core.dependencies import Session
from mandali.organizations.dependencies import ActiveMember

router = APIRouter(prefix="/orgs/{orgId}", tags=["contracts"])


@router.get("/contracts")
async def list_contracts(session: Session, actor: ActiveMember) -> ContractList:
    """The running loans and chit tickets: a member's own, or all for an admin. The app keeps them for offline use."""
    member_user_id = None if actor.is_admin else actor.user_id
    return ContractList(items=await queries.list_running_contracts(session, actor, member_user_id))
