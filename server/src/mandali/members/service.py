"""An admin's changes to a membership. None of them writes to `User`, which other organizations share."""

from collections.abc import Sequence
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.accounts.models import User
from mandali.audit.service import record_action
from mandali.core.clock import get_now
from mandali.core.errors import ConflictError, InvalidInputError, NotFoundError
from mandali.members.schemas import MemberUpdate
from mandali.organizations.access import Actor, lock_organization
from mandali.organizations.changes import publish_member_changes, publish_membership_change
from mandali.organizations.directory import HAS_LOGIN, JOINED_STATUSES
from mandali.organizations.models import Membership, MembershipStatus, Role
from mandali.organizations.roster import get_next_member_number, protect_last_admin, require_member_capacity
from mandali.schedules.billing import bill_organization


async def approve_member(session: AsyncSession, actor: Actor, user_id: UUID) -> None:
    await approve_members(session, actor, [user_id])


async def approve_members(session: AsyncSession, actor: Actor, user_ids: Sequence[UUID]) -> None:
    """Approve all or none, and number them in the order of `user_ids`."""
    memberships = await lock_memberships(session, actor, user_ids, MembershipStatus.PENDING)
    await require_member_capacity(session, actor.organization, len(memberships))
    first_number = await get_next_member_number(session, actor.org_id)
    for member_number, membership in enumerate(memberships, first_number):
        membership.status = MembershipStatus.ACTIVE
        membership.member_number = member_number
        membership.joined_at = get_now()
        record_action(session, actor.org_id, actor.user_id, "membership.approved", membership.user_id)
    await publish_member_changes(session, actor.org_id, set(user_ids), is_in_directory=True)


async def reject_member(session: AsyncSession, actor: Actor, user_id: UUID, reason: str) -> None:
    membership = await lock_membership(session, actor, user_id, MembershipStatus.PENDING)
    membership.status = MembershipStatus.REJECTED
    membership.reject_reason = reason
    record_action(session, actor.org_id, actor.user_id, "membership.rejected", user_id, reason=reason)
    await publish_membership_change(session, membership)


async def deactivate_member(session: AsyncSession, actor: Actor, user_id: UUID) -> None:
    membership = await lock_membership(session, actor, user_id, MembershipStatus.ACTIVE)
    await protect_last_admin(session, membership)
    await bill_organization(session, actor.organization)
    membership.status = MembershipStatus.DEACTIVATED
    record_action(session, actor.org_id, actor.user_id, "membership.deactivated", user_id)
    await publish_membership_change(session, membership)


async def reactivate_member(session: AsyncSession, actor: Actor, user_id: UUID) -> None:
    membership = await lock_membership(session, actor, user_id, MembershipStatus.DEACTIVATED)
    await refuse_deleted_account(session, membership)
    await require_member_capacity(session, actor.organization)
    await bill_organization(session, actor.organization)
    membership.status = MembershipStatus.ACTIVE
    record_action(session, actor.org_id, actor.user_id, "membership.reactivated", user_id)
    await publish_membership_change(session, membership)


async def promote_member(session: AsyncSession, actor: Actor, user_id: UUID) -> None:
    membership = await lock_membership(session, actor, user_id, MembershipStatus.ACTIVE)
    if not await _has_login(session, user_id):
        raise ConflictError("login_required", f"Member {user_id} has no login, so cannot be an admin.")
    await _set_role(session, actor, membership, Role.ADMIN, "membership.promoted")


async def demote_member(session: AsyncSession, actor: Actor, user_id: UUID) -> None:
    membership = await lock_membership(session, actor, user_id, *JOINED_STATUSES)
    await protect_last_admin(session, membership)
    await _set_role(session, actor, membership, Role.MEMBER, "membership.demoted")


async def update_member(session: AsyncSession, actor: Actor, user_id: UUID, request: MemberUpdate) -> None:
    membership = await lock_membership(session, actor, user_id, *MembershipStatus)
    await refuse_deleted_account(session, membership)
    values = request.model_dump(exclude_unset=True, by_alias=False)
    changes = {name: value for name, value in values.items() if value != getattr(membership, name)}
    if not changes:
        return
    for name, value in changes.items():
        setattr(membership, name, value)
    if membership.is_placeholder and membership.display_name is None:
        raise InvalidInputError("invalid_input", "displayName cannot be null for a member without a login.")
    record_action(
        session,
        actor.org_id,
        actor.user_id,
        "membership.edited",
        user_id,
        new_values={"fields": [to_camel(name) for name in changes]},
    )
    await publish_membership_change(session, membership)


async def lock_membership(
    session: AsyncSession, actor: Actor, user_id: UUID, *statuses: MembershipStatus
) -> Membership:
    return (await lock_memberships(session, actor, [user_id], *statuses))[0]


async def lock_memberships(
    session: AsyncSession, actor: Actor, user_ids: Sequence[UUID], *statuses: MembershipStatus
) -> list[Membership]:
    """Lock the organization, and load each of `user_ids` once. Refuse a membership that has none of `statuses`."""
    await lock_organization(session, actor.org_id)
    rows = await session.scalars(
        select(Membership).where(Membership.org_id == actor.org_id, Membership.user_id.in_(user_ids))
    )
    memberships = {membership.user_id: membership for membership in rows}
    for user_id in user_ids:
        if user_id not in memberships:
            raise NotFoundError("Member", user_id)
        if (status := memberships[user_id].status) not in statuses:
            message = f"Member {user_id} is {status}, not {' or '.join(statuses)}."
            raise ConflictError("membership_changed", message, {"userId": str(user_id), "status": status})
    return [memberships[user_id] for user_id in dict.fromkeys(user_ids)]


async def refuse_deleted_account(session: AsyncSession, membership: Membership) -> None:
    if not membership.is_placeholder and not await _has_login(session, membership.user_id):
        raise ConflictError("member_deleted", f"Member {membership.user_id} has deleted their account.")


async def _has_login(session: AsyncSession, user_id: UUID) -> bool:
    return (await session.scalars(select(HAS_LOGIN).where(User.id == user_id))).one()


async def _set_role(session: AsyncSession, actor: Actor, membership: Membership, role: Role, action: str) -> None:
    if membership.role is not role:
        membership.role = role
        record_action(session, actor.org_id, actor.user_id, action, membership.user_id)
        await publish_membership_change(session, membership)
