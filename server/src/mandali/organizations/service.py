"""Creating, joining and reading organizations."""

import secrets
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.core.errors import InvalidInputError
from mandali.organizations.access import Actor, lock_organization
from mandali.organizations.directory import list_admin_ids
from mandali.organizations.models import Membership, MembershipStatus, Organization, Role
from mandali.organizations.schemas import OrganizationCreate, OrganizationDetail, OwnMembership, OwnMemberships
from mandali.realtime.service import publish_change

# Omits the look-alikes 0 O, 1 I L, 2 Z, 5 S, 8 B and U V.
JOIN_CODE_ALPHABET = "34679ACDEFGHJKMNPQRTWXY"
JOIN_CODE_LENGTH = 8


def generate_join_code() -> str:
    return "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))


async def create_organization(session: AsyncSession, user_id: UUID, request: OrganizationCreate) -> OrganizationDetail:
    organization = Organization(name=request.name, branch=request.branch or None, join_code=generate_join_code())
    session.add(organization)
    await session.flush()
    session.add(
        Membership(
            org_id=organization.id, user_id=user_id, role=Role.ADMIN, status=MembershipStatus.ACTIVE, member_number=1
        )
    )
    record_action(session, organization.id, user_id, "organization.created", organization.id)
    return OrganizationDetail.model_validate(organization)


def describe_organization(actor: Actor) -> OrganizationDetail:
    detail = OrganizationDetail.model_validate(actor.organization)
    if not actor.is_admin:
        detail.join_code = None
    return detail


async def join_organization(session: AsyncSession, user_id: UUID, join_code: str) -> OwnMembership:
    normalized_code = "".join(join_code.split()).upper()
    org_id = await session.scalar(select(Organization.id).where(Organization.join_code == normalized_code))
    if org_id is None:
        raise InvalidInputError("join_code_unknown", "joinCode matches no organization.")
    organization = await lock_organization(session, org_id)
    membership = await find_membership(session, org_id, user_id)
    if membership is None:
        membership = Membership(org_id=org_id, user_id=user_id, role=Role.MEMBER, status=MembershipStatus.PENDING)
        session.add(membership)
        record_action(session, org_id, user_id, "membership.requested", user_id)
        await publish_membership_change(session, membership)
    return _to_own_membership(membership, organization)


async def find_membership(session: AsyncSession, org_id: UUID, user_id: UUID) -> Membership | None:
    return await session.scalar(select(Membership).where(Membership.org_id == org_id, Membership.user_id == user_id))


async def publish_membership_change(session: AsyncSession, membership: Membership) -> None:
    user_ids = [membership.user_id, *await list_admin_ids(session, membership.org_id)]
    publish_change(session, membership.org_id, "membership", membership.user_id, user_ids)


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
