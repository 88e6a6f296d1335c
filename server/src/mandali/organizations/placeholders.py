"""Members who have no smartphone: each is a placeholder user that cannot log in."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.accounts.models import User
from mandali.audit.service import record_action
from mandali.core.clock import get_now
from mandali.core.errors import ConflictError
from mandali.core.queries import to_array_parameters
from mandali.organizations.access import Actor
from mandali.organizations.models import Membership, MembershipStatus, Role
from mandali.organizations.roster import get_next_member_number, require_member_capacity

INSERT_USERS = text("""
    INSERT INTO users (id, name, created_at, updated_at)
    SELECT id, '', :now, :now FROM unnest(CAST(:user_id_array AS uuid[])) AS id
""")
INSERT_MEMBERSHIPS = text("""
    INSERT INTO memberships (
        id, org_id, role, status, placeholder_user_id, user_id, member_number, display_name, contact_phone, joined_at
    )
    SELECT gen_random_uuid(), :org_id, 'member', 'active', user_id, placeholders.*
    FROM unnest(
        CAST(:user_id_array AS uuid[]), CAST(:member_number_array AS bigint[]), CAST(:name_array AS text[]),
        CAST(:contact_phone_array AS text[]), CAST(:joined_at_array AS timestamptz[])
    ) AS placeholders (user_id, member_number, display_name, contact_phone, joined_at)
""")


class NewPlaceholder(NamedTuple):
    user_id: UUID
    member_number: int
    name: str
    contact_phone: str | None
    joined_at: datetime


async def create_placeholder(
    session: AsyncSession, actor: Actor, user_id: UUID, name: str, contact_phone: str | None
) -> Membership:
    """Call under `lock_organization`."""
    # The name is stored only on the membership, where the deletion of a linked account erases it.
    insertion = insert(User).values(id=user_id, name="").on_conflict_do_nothing().returning(User.id)
    if await session.scalar(insertion) is None:
        raise ConflictError("id_conflict", f"id {user_id} belongs to another user.")
    await require_member_capacity(session, actor.organization)
    membership = Membership(
        org_id=actor.org_id,
        user_id=user_id,
        placeholder_user_id=user_id,
        role=Role.MEMBER,
        status=MembershipStatus.ACTIVE,
        member_number=await get_next_member_number(session, actor.org_id),
        display_name=name,
        contact_phone=contact_phone,
    )
    session.add(membership)
    record_action(session, actor.org_id, actor.user_id, "membership.added", user_id)
    return membership


async def insert_placeholders(session: AsyncSession, org_id: UUID, placeholders: Sequence[NewPlaceholder]) -> None:
    """The caller holds the organization lock, has checked the plan's capacity, and records the audit entry."""
    if placeholders:
        parameters = {**to_array_parameters(placeholders), "org_id": org_id, "now": get_now()}
        await session.execute(INSERT_USERS, parameters)
        await session.execute(INSERT_MEMBERSHIPS, parameters)
