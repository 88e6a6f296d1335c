"""Requests to delete an account, and the last-admin rule that can block them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from mandali.accounts.models import User
from mandali.accounts.profile import lock_user
from mandali.core.clock import get_now
from mandali.core.errors import ConflictError
from mandali.deletion.schemas import AccountDeletion, BlockingOrganization
from mandali.organizations.access import lock_organization
from mandali.organizations.directory import IS_ACTIVE
from mandali.organizations.models import Membership, MembershipStatus, Organization, Role

GRACE_PERIOD = timedelta(days=14)


async def get_deletion(session: AsyncSession, user_id: UUID) -> AccountDeletion:
    user = await session.get_one(User, user_id)
    blocking_organizations = await list_blocking_organizations(session, user)
    return AccountDeletion(scheduled_at=user.deletion_scheduled_at, blocking_organizations=blocking_organizations)


async def request_deletion(session: AsyncSession, user_id: UUID) -> AccountDeletion:
    """Idempotent: repeating a request keeps its date."""
    user = await lock_account(session, user_id)
    blocking_organizations = await list_blocking_organizations(session, user)
    if user.deletion_scheduled_at is None:
        if blocking_organizations:
            raise ConflictError(
                "deletion_last_admin",
                f"User {user_id} is the last admin of an organization that has other active members.",
                {"organizations": [organization.model_dump(mode="json") for organization in blocking_organizations]},
            )
        user.deletion_scheduled_at = get_now() + GRACE_PERIOD
    return AccountDeletion(scheduled_at=user.deletion_scheduled_at, blocking_organizations=blocking_organizations)


async def cancel_deletion(session: AsyncSession, user_id: UUID) -> AccountDeletion:
    await session.execute(update(User).where(User.id == user_id).values(deletion_scheduled_at=None))
    return await get_deletion(session, user_id)


async def lock_account(session: AsyncSession, user_id: UUID) -> User:
    """Lock the user's organizations, then the user. The order by id prevents a deadlock between two callers."""
    org_ids = await session.scalars(
        select(Membership.org_id).where(Membership.user_id == user_id).order_by(Membership.org_id)
    )
    for org_id in org_ids:
        await lock_organization(session, org_id)
    return await lock_user(session, user_id)


async def list_blocking_organizations(session: AsyncSession, user: User) -> list[BlockingOrganization]:
    """Return the organizations that the deletion of `user` would leave with active members and no active admin.

    Before a request is due, members whose own deletion is pending are not counted, so two admins cannot both leave.
    """
    other = aliased(Membership)
    other_members = select(other.id).where(
        other.org_id == Organization.id, other.user_id != user.id, other.status == MembershipStatus.ACTIVE
    )
    if not is_deletion_due(user):
        other_members = other_members.join(User, User.id == other.user_id).where(User.deletion_scheduled_at.is_(None))
    rows = await session.execute(
        select(Organization.id, Organization.name)
        .join(Membership, Membership.org_id == Organization.id)
        .where(Membership.user_id == user.id, Membership.role == Role.ADMIN, IS_ACTIVE)
        .where(other_members.exists(), ~other_members.where(other.role == Role.ADMIN).exists())
        .order_by(Organization.name, Organization.id)
    )
    return [BlockingOrganization.model_validate(row) for row in rows]


def is_deletion_due(user: User) -> bool:
    return user.deletion_scheduled_at is not None and user.deletion_scheduled_at <= get_now()
