"""Join codes, and a user's own memberships."""

import secrets
from uuid import UUID

from limits import RateLimitItemPerHour, RateLimitItemPerMinute
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.core.clock import get_now
from mandali.core.errors import ConflictError, InvalidInputError
from mandali.core.rate_limits import enforce_rate_limit
from mandali.core.resources import Resources
from mandali.organizations.access import lock_organization
from mandali.organizations.changes import publish_membership_change
from mandali.organizations.directory import find_membership
from mandali.organizations.models import Membership, MembershipStatus, Organization, Role
from mandali.organizations.schemas import OwnMembership, OwnMemberships

# Omits the look-alikes 0 O, 1 I L, 2 Z, 5 S, 8 B and U V.
JOIN_CODE_ALPHABET = "34679ACDEFGHJKMNPQRTWXY"
JOIN_CODE_LENGTH = 8
ACCOUNT_JOIN_LIMIT = RateLimitItemPerMinute(10, 15)
# High enough for 50 members on one Wi-Fi to join together, typing errors included.
ADDRESS_JOIN_LIMIT = RateLimitItemPerHour(600)


def generate_join_code() -> str:
    return "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))


async def limit_join_attempts(resources: Resources, user_id: UUID, client_address: str) -> None:
    """A correct code clears nothing, since an attacker can create an organization and enter its code."""
    await enforce_rate_limit(resources, ACCOUNT_JOIN_LIMIT, "join", str(user_id))
    await enforce_rate_limit(resources, ADDRESS_JOIN_LIMIT, "join", client_address)


async def join_organization(session: AsyncSession, user_id: UUID, join_code: str) -> OwnMembership:
    normalized_code = "".join(join_code.split()).upper()
    org_id = await session.scalar(select(Organization.id).where(Organization.join_code == normalized_code))
    if org_id is None:
        raise InvalidInputError("join_code_unknown", "joinCode matches no organization.")
    organization = await lock_organization(session, org_id)
    membership = await find_membership(session, org_id, user_id)
    if membership is None:
        membership = Membership(org_id=org_id, user_id=user_id, role=Role.MEMBER)
        session.add(membership)
    elif membership.status is MembershipStatus.ACTIVE:
        raise ConflictError("already_member", f"The caller is a member of {org_id}.", {"orgId": str(org_id)})
    elif membership.status is MembershipStatus.DEACTIVATED:
        message = f"The caller is deactivated in {org_id}; only an admin can reactivate them."
        raise ConflictError("membership_deactivated", message, {"orgId": str(org_id)})
    if membership.status is not MembershipStatus.PENDING:
        membership.status = MembershipStatus.PENDING
        membership.reject_reason = None
        membership.joined_at = get_now()
        record_action(session, org_id, user_id, "membership.requested", user_id)
        await publish_membership_change(session, membership)
    return _to_own_membership(membership, organization)


async def list_own_memberships(session: AsyncSession, user_id: UUID) -> OwnMemberships:
    rows = await session.execute(
        select(Membership, Organization)
        .join(Organization, Organization.id == Membership.org_id)
        .where(Membership.user_id == user_id)
        .order_by(Organization.name, Organization.id)
    )
    return OwnMemberships(items=[_to_own_membership(membership, organization) for membership, organization in rows])


def _to_own_membership(membership: Membership, organization: Organization) -> OwnMembership:
    return OwnMembership.model_validate(
        {
            "id": membership.id,
            "org_id": membership.org_id,
            "role": membership.role,
            "status": membership.status,
            "reject_reason": membership.reject_reason,
            "member_number": membership.member_number,
            "joined_at": membership.joined_at,
            "organization": organization,
        }
    )
