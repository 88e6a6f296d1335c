"""Creating, joining and reading organizations."""

import secrets
from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID, uuid4

from limits import RateLimitItemPerHour, RateLimitItemPerMinute
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.core.clock import get_now
from mandali.core.errors import ConflictError, ForbiddenError, InvalidInputError
from mandali.core.rate_limits import enforce_rate_limit
from mandali.core.resources import Resources
from mandali.core.schemas import hash_request
from mandali.organizations.access import Actor, authorize_member, lock_organization
from mandali.organizations.directory import IS_ACTIVE, JOINED_STATUSES
from mandali.organizations.models import Membership, MembershipStatus, Organization, Role
from mandali.organizations.schemas import OrganizationCreate, OrganizationDetail, OwnMembership, OwnMemberships
from mandali.realtime.service import publish_change

# Omits the look-alikes 0 O, 1 I L, 2 Z, 5 S, 8 B and U V.
JOIN_CODE_ALPHABET = "34679ACDEFGHJKMNPQRTWXY"
JOIN_CODE_LENGTH = 8
ACCOUNT_JOIN_LIMIT = RateLimitItemPerMinute(10, 15)
# High enough for 50 members on one Wi-Fi to join together, typing errors included.
ADDRESS_JOIN_LIMIT = RateLimitItemPerHour(600)
UPI_CHANGE_NOTICE_PERIOD = timedelta(days=7)


def generate_join_code() -> str:
    return "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))


async def create_organization(session: AsyncSession, user_id: UUID, request: OrganizationCreate) -> OrganizationDetail:
    """Idempotent if `request.id` is set. The creator's membership stores the request hash."""
    org_id = request.id or uuid4()
    values = {"id": org_id, "name": request.name, "branch": request.branch or None, "join_code": generate_join_code()}
    if request.parent_org_id:
        parent = await _load_parent(session, user_id, request.parent_org_id)
        values |= {"parent_org_id": parent.id, "currency": parent.currency, "time_zone": parent.time_zone}
    insertion = insert(Organization).values(values).on_conflict_do_nothing(index_elements=[Organization.id])
    organization = await session.scalar(insertion.returning(Organization))
    if organization is None:
        return await _describe_stored_organization(session, user_id, org_id, hash_request(request))
    session.add(
        Membership(
            org_id=org_id,
            user_id=user_id,
            role=Role.ADMIN,
            status=MembershipStatus.ACTIVE,
            member_number=1,
            request_hash=hash_request(request),
        )
    )
    record_action(session, org_id, user_id, "organization.created", org_id)
    return OrganizationDetail.model_validate(organization)


async def _describe_stored_organization(
    session: AsyncSession, user_id: UUID, org_id: UUID, request_hash: bytes
) -> OrganizationDetail:
    membership = await find_membership(session, org_id, user_id)
    if membership is None or membership.request_hash != request_hash:
        raise ConflictError("id_conflict", f"id {org_id} belongs to a different organization.")
    # The creator may have been demoted or deactivated since the first request.
    return describe_organization(await authorize_member(session, org_id, user_id))


async def _load_parent(session: AsyncSession, user_id: UUID, parent_org_id: UUID) -> Organization:
    parent = await session.scalar(
        select(Organization)
        .join(Membership, Membership.org_id == Organization.id)
        .where(Organization.id == parent_org_id, Membership.user_id == user_id)
        .where(Membership.role == Role.ADMIN, IS_ACTIVE)
    )
    if parent is None:
        raise ForbiddenError("admin_required", f"The caller is not an admin of parentOrgId {parent_org_id}.")
    if parent.parent_org_id:
        raise ConflictError("branch_nested", f"parentOrgId {parent_org_id} is itself a branch.")
    return parent


def describe_organization(actor: Actor) -> OrganizationDetail:
    detail = OrganizationDetail.model_validate(actor.organization)
    if not actor.is_admin:
        detail.join_code = None
    if detail.upi_id_changed_at and detail.upi_id_changed_at + UPI_CHANGE_NOTICE_PERIOD <= get_now():
        detail.upi_id_changed_at = None
    return detail


async def limit_join_attempts(resources: Resources, user_id: UUID, client_address: str) -> None:
    """A correct code clears nothing, since a guesser can create an organization and enter its code."""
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


async def find_membership(session: AsyncSession, org_id: UUID, user_id: UUID) -> Membership | None:
    return await session.scalar(select(Membership).where(Membership.org_id == org_id, Membership.user_id == user_id))


async def publish_membership_change(session: AsyncSession, membership: Membership) -> None:
    is_in_directory = membership.status in JOINED_STATUSES
    await publish_member_changes(session, membership.org_id, [membership.user_id], is_in_directory=is_in_directory)


async def publish_member_changes(
    session: AsyncSession, org_id: UUID, user_ids: Iterable[UUID], *, is_in_directory: bool
) -> None:
    """Every active member reads the directory; a registration is read only by its applicant and the admins."""
    readers = select(Membership.user_id).where(Membership.org_id == org_id, IS_ACTIVE)
    reader_ids = list(await session.scalars(readers if is_in_directory else readers.filter_by(role=Role.ADMIN)))
    for user_id in user_ids:
        publish_change(session, org_id, "membership", user_id, [user_id, *reader_ids])


async def publish_organization_change(session: AsyncSession, org_id: UUID) -> None:
    """Inactive members are told too, because their status screen shows the organization's name."""
    user_ids = await session.scalars(select(Membership.user_id).where(Membership.org_id == org_id))
    publish_change(session, org_id, "organization", org_id, user_ids)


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
