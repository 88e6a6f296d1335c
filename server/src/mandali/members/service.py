from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.core.errors import ConflictError, NotFoundError
from mandali.organizations.access import Actor, lock_organization
from mandali.organizations.models import Membership, MembershipStatus
from mandali.organizations.service import find_membership, publish_membership_change


async def approve_member(session: AsyncSession, actor: Actor, user_id: UUID) -> None:
    await lock_organization(session, actor.org_id)
    membership = await find_membership(session, actor.org_id, user_id)
    if membership is None:
        raise NotFoundError("Member", user_id)
    if membership.status is not MembershipStatus.PENDING:
        raise ConflictError("membership_changed", f"Member {user_id} is {membership.status}, not pending.")
    last_number = await session.scalar(
        select(func.max(Membership.member_number)).where(Membership.org_id == actor.org_id)
    )
    membership.status = MembershipStatus.ACTIVE
    membership.member_number = (last_number or 0) + 1
    record_action(session, actor.org_id, actor.user_id, "membership.approved", user_id)
    await publish_membership_change(session, membership)
