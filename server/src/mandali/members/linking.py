"""Adding a member without a login, giving their history to a login, and taking it back.

Member columns reference `(org_id, user_id)` with ON UPDATE CASCADE, so the history follows `Membership.user_id`.
Audit actors reference the user instead, and keep naming whoever acted.
"""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.accounts.models import User
from mandali.audit.service import record_action
from mandali.core.errors import ConflictError
from mandali.core.schemas import hash_request
from mandali.members.schemas import MemberCreate
from mandali.members.service import lock_membership, refuse_deleted_account
from mandali.organizations.access import Actor, lock_organization
from mandali.organizations.changes import publish_member_changes, publish_membership_change
from mandali.organizations.directory import JOINED_STATUSES, find_membership, list_active_ids
from mandali.organizations.models import Membership, MembershipStatus, Role
from mandali.organizations.placeholders import create_placeholder
from mandali.organizations.roster import protect_last_admin, require_member_capacity
from mandali.realtime.service import publish_change
from mandali.schedules.billing import bill_organization


async def add_member(session: AsyncSession, actor: Actor, request: MemberCreate) -> None:
    await lock_organization(session, actor.org_id)
    request_hash = actor.user_id.bytes + hash_request(request)
    stored = await find_membership(session, actor.org_id, request.id)
    if stored and stored.request_hash == request_hash:
        return
    membership = await create_placeholder(session, actor, request.id, request.name, request.contact_phone)
    membership.request_hash = request_hash
    await publish_membership_change(session, membership)


async def link_registration(session: AsyncSession, actor: Actor, user_id: UUID, placeholder_user_id: UUID) -> None:
    """Approve the applicant `user_id` as the member `placeholder_user_id`, reactivating that member if necessary."""
    registration = await lock_membership(session, actor, user_id, MembershipStatus.PENDING)
    membership = await lock_membership(session, actor, placeholder_user_id, *JOINED_STATUSES)
    if not membership.is_placeholder:
        raise ConflictError("member_has_login", f"linkToUserId {placeholder_user_id} was not added without a login.")
    if membership.status is MembershipStatus.DEACTIVATED:
        await require_member_capacity(session, actor.organization)
        await bill_organization(session, actor.organization)
    await session.delete(registration)
    await session.flush()
    membership.user_id = user_id
    membership.status = MembershipStatus.ACTIVE
    # It is derived from the name and the phone, so it must not outlive the deletion of the account.
    membership.request_hash = None
    await _record_user_change(session, actor, "membership.linked", placeholder_user_id, user_id)


async def unlink_member(session: AsyncSession, actor: Actor, user_id: UUID) -> UUID:
    """Return the history to the placeholder user, whose id is returned. The login becomes an applicant again."""
    membership = await lock_membership(session, actor, user_id, *JOINED_STATUSES)
    placeholder_user_id = membership.placeholder_user_id
    if placeholder_user_id is None or membership.is_placeholder:
        raise ConflictError("member_not_linked", f"Member {user_id} was not linked to a member without a login.")
    await refuse_deleted_account(session, membership)
    await protect_last_admin(session, membership)
    account_name = await session.scalar(select(User.name).where(User.id == user_id))
    membership.display_name = membership.display_name or account_name
    membership.user_id = placeholder_user_id
    membership.role = Role.MEMBER
    await session.flush()
    session.add(Membership(org_id=actor.org_id, user_id=user_id, role=Role.MEMBER, status=MembershipStatus.PENDING))
    await _record_user_change(session, actor, "membership.unlinked", user_id, placeholder_user_id)
    return placeholder_user_id


async def _record_user_change(
    session: AsyncSession, actor: Actor, action: str, old_user_id: UUID, new_user_id: UUID
) -> None:
    record_action(
        session,
        actor.org_id,
        actor.user_id,
        action,
        new_user_id,
        old_values={"userId": str(old_user_id)},
        new_values={"userId": str(new_user_id)},
    )
    await publish_member_changes(session, actor.org_id, [old_user_id, new_user_id], is_in_directory=True)
    # Any member can have cached a record that names `old_user_id`. These messages carry no record's id.
    active_ids = await list_active_ids(session, actor.org_id)
    for resource in ("payment", "due", "event", "loan", "chit"):
        publish_change(session, actor.org_id, resource, new_user_id, active_ids)
