"""Members who have no smartphone: each is a placeholder user that cannot log in."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.accounts.models import User
from mandali.audit.service import record_action
from mandali.core.errors import ConflictError
from mandali.organizations.access import Actor
from mandali.organizations.models import Membership, MembershipStatus, Role
from mandali.organizations.roster import get_next_member_number, require_member_capacity


async def create_placeholder(
    session: AsyncSession, actor: Actor, user_id: UUID, name: str, contact_phone: str | None
) -> Membership:
    """Call under `lock_organization`."""
    # The name is stored only on the membership, where the deletion of a linked account erases it.
    insertion = insert(User).values(id=user_id, name="").on_conflict_do_nothing().returning(User.id)
    if await session.scalar(insertion) is None:
        raise ConflictError("id_conflict", f"id {user_id} belongs to another user.")
    await require_member_capacity(session, actor.organization)
    membership = Membership(
        org_id=actor.org_id,
        user_id=user_id,
        placeholder_user_id=user_id,
        role=Role.MEMBER,
        status=MembershipStatus.ACTIVE,
        member_number=await get_next_member_number(session, actor.org_id),
        display_name=name,
        contact_phone=contact_phone,
    )
    session.add(membership)
    record_action(session, actor.org_id, actor.user_id, "membership.added", user_id)
    return membership
