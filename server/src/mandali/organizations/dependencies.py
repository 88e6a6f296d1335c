from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path

from mandali.accounts.dependencies import SignedIn
from mandali.core.dependencies import Session
from mandali.organizations.access import Actor, authorize_member, require_admin

OrgId = Annotated[UUID, Path(alias="orgId")]
UserId = Annotated[UUID, Path(alias="userId")]


async def get_member(session: Session, caller: SignedIn, org_id: OrgId) -> Actor:
    return await authorize_member(session, org_id, caller.user_id)


ActiveMember = Annotated[Actor, Depends(get_member)]


async def get_admin(actor: ActiveMember) -> Actor:
    require_admin(actor)
    return actor


Admin = Annotated[Actor, Depends(get_admin)]
