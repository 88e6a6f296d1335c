"""Who may act in an organization."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.database import enter_organization_scope
from mandali.core.errors import ForbiddenError
from mandali.organizations.models import Membership, MembershipStatus, Organization, Role

SELECT_ACCESS = (
    select(Membership.role, Membership.status, Organization)
    .join(Organization, Organization.id == Membership.org_id)
    .where(Membership.org_id == bindparam("org_id"), Membership.user_id == bindparam("user_id"))
)
LOCK_ORGANIZATION = (
    select(Organization)
    .where(Organization.id == bindparam("org_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class Actor:
    """An active member, acting in a transaction that is scoped to their organization."""

    user_id: UUID
    role: Role
    organization: Organization

    @property
    def org_id(self) -> UUID:
        return self.organization.id

    @property
    def is_admin(self) -> bool:
        return self.role is Role.ADMIN


async def authorize_member(session: AsyncSession, org_id: UUID, user_id: UUID) -> Actor:
    await enter_organization_scope(session, org_id)
    row = (await session.execute(SELECT_ACCESS, {"org_id": org_id, "user_id": user_id})).first()
    if row is None or row.status is not MembershipStatus.ACTIVE:
        raise ForbiddenError("membership_inactive", f"The caller has no active membership in organization {org_id}.")
    return Actor(user_id, row.role, row.Organization)


def require_admin(actor: Actor) -> None:
    if not actor.is_admin:
        raise ForbiddenError("admin_required", f"The caller is not an admin of organization {actor.org_id}.")


async def lock_organization(session: AsyncSession, org_id: UUID) -> Organization:
    """Serialize the writes that touch money, a plan limit or the admin count. Call it before reading that state."""
    return (await session.scalars(LOCK_ORGANIZATION, {"org_id": org_id})).one()
