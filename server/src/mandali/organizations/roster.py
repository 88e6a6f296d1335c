"""The rules on how many members and admins an organization has. Call these under `lock_organization`."""

from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.errors import ConflictError
from mandali.organizations.directory import IS_ACTIVE
from mandali.organizations.models import Membership, MembershipStatus, Organization, Plan, Role
from mandali.organizations.plans import FREE_MEMBER_LIMIT, get_effective_plan


async def count_active_members(session: AsyncSession, org_id: UUID) -> int:
    return (await session.scalars(select(func.count()).where(Membership.org_id == org_id, IS_ACTIVE))).one()


async def get_member_capacity(session: AsyncSession, organization: Organization) -> int | None:
    """Return how many more active members the plan allows, or None if it has no limit."""
    if get_effective_plan(organization) is not Plan.FREE:
        return None
    return max(0, FREE_MEMBER_LIMIT - await count_active_members(session, organization.id))


async def require_member_capacity(session: AsyncSession, organization: Organization, added_count: int = 1) -> None:
    available_count = await get_member_capacity(session, organization)
    if available_count is not None and added_count > available_count:
        raise ConflictError(
            "member_limit_reached",
            f"The free plan allows {FREE_MEMBER_LIMIT} active members: {available_count} more, not {added_count}.",
            {"limit": FREE_MEMBER_LIMIT, "availableCount": available_count},
        )


async def get_next_member_number(session: AsyncSession, org_id: UUID) -> int:
    last_number = await session.scalar(select(func.max(Membership.member_number)).where(Membership.org_id == org_id))
    return (last_number or 0) + 1


async def protect_last_admin(session: AsyncSession, membership: Membership) -> None:
    """Call before `membership` loses its role or its active status."""
    if membership.role is not Role.ADMIN or membership.status is not MembershipStatus.ACTIVE:
        return
    other_admin = exists().where(
        Membership.org_id == membership.org_id, Membership.id != membership.id, Membership.role == Role.ADMIN, IS_ACTIVE
    )
    if not await session.scalar(select(other_admin)):
        raise ConflictError("last_admin", f"Member {membership.user_id} is the only active admin.")
