"""Creating and reading organizations."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.core.clock import get_now
from mandali.core.errors import ConflictError, ForbiddenError
from mandali.core.schemas import hash_request
from mandali.organizations.access import Actor, authorize_member
from mandali.organizations.directory import IS_ACTIVE, find_membership
from mandali.organizations.joining import generate_join_code
from mandali.organizations.models import Membership, MembershipStatus, Organization, Role
from mandali.organizations.schemas import OrganizationCreate, OrganizationDetail

UPI_CHANGE_NOTICE_PERIOD = timedelta(days=7)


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
