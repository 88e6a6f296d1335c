"""Publishes the changes of memberships and organizations."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.organizations.directory import JOINED_STATUSES, list_active_ids, list_admin_ids
from mandali.organizations.models import Membership
from mandali.realtime.service import publish_change


async def publish_membership_change(session: AsyncSession, membership: Membership) -> None:
    is_in_directory = membership.status in JOINED_STATUSES
    await publish_member_changes(session, membership.org_id, [membership.user_id], is_in_directory=is_in_directory)


async def publish_member_changes(
    session: AsyncSession, org_id: UUID, user_ids: Iterable[UUID], *, is_in_directory: bool
) -> None:
    """Every active member reads the directory; a registration is read only by its applicant and the admins."""
    reader_ids = await (list_active_ids if is_in_directory else list_admin_ids)(session, org_id)
    for user_id in user_ids:
        publish_change(session, org_id, "membership", user_id, [user_id, *reader_ids])


async def publish_organization_change(session: AsyncSession, org_id: UUID) -> None:
    """Inactive members are notified too, because their status screen shows the organization's name."""
    user_ids = await session.scalars(select(Membership.user_id).where(Membership.org_id == org_id))
    publish_change(session, org_id, "organization", org_id, user_ids)
