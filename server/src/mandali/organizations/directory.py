"""Looks up an organization's members."""

from collections.abc import Collection, Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ScalarSelect, Uuid, any_, func, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.expression import SQLColumnExpression

from mandali.accounts.models import User
from mandali.core.errors import NotFoundError
from mandali.core.pagination import CursorText, SortKey
from mandali.core.queries import parse_rows
from mandali.core.settings import Settings
from mandali.media.signed_urls import sign_image
from mandali.organizations.models import Membership, MembershipStatus, Role
from mandali.organizations.schemas import Directory, DirectoryEntry

MEMBER_NAME = func.coalesce(Membership.display_name, User.name)
MEMBER_PHONE = func.coalesce(Membership.contact_phone, User.phone)
BY_MEMBER_NAME = SortKey(tuple[CursorText, UUID], func.lower(MEMBER_NAME), Membership.user_id)
IS_ACTIVE = Membership.status == MembershipStatus.ACTIVE
# A deactivated member's money stays in the ledger.
JOINED_STATUSES = (MembershipStatus.ACTIVE, MembershipStatus.DEACTIVATED)
HAS_JOINED = Membership.status.in_(JOINED_STATUSES)
HAS_LOGIN = User.phone.is_not(None)

SELECT_DIRECTORY_ENTRIES = select(
    Membership.user_id,
    MEMBER_NAME.label("name"),
    User.photo_key,
    Membership.member_number,
    Membership.role,
    Membership.status,
    HAS_LOGIN.label("has_login"),
).join(User, User.id == Membership.user_id)


def select_member_name(org_id: SQLColumnExpression[Any], user_id: SQLColumnExpression[Any]) -> ScalarSelect[str]:
    """Build a subquery for the name of the member in the column `user_id`; it is null when that column is."""
    return (
        select(MEMBER_NAME)
        .select_from(Membership)
        .join(User, User.id == Membership.user_id)
        .where(Membership.org_id == org_id, Membership.user_id == user_id)
        .correlate_except(Membership, User)
        .scalar_subquery()
    )


async def get_directory(session: AsyncSession, org_id: UUID) -> Directory:
    """Not paginated: the app keeps it whole, to choose a member offline."""
    rows = await session.execute(
        SELECT_DIRECTORY_ENTRIES.where(Membership.org_id == org_id, HAS_JOINED).order_by(func.lower(MEMBER_NAME))
    )
    return Directory(items=parse_rows(rows, DirectoryEntry))


def sign_photos(settings: Settings, entries: Iterable[DirectoryEntry]) -> None:
    for entry in entries:
        entry.photo = sign_image(settings, entry.photo_key)


async def find_membership(session: AsyncSession, org_id: UUID, user_id: UUID) -> Membership | None:
    return await session.scalar(select(Membership).where(Membership.org_id == org_id, Membership.user_id == user_id))


async def require_members(session: AsyncSession, org_id: UUID, user_ids: Collection[UUID]) -> None:
    if not user_ids:
        return
    found_ids = await session.scalars(
        select(Membership.user_id).where(Membership.org_id == org_id, Membership.user_id.in_(user_ids), HAS_JOINED)
    )
    if missing_ids := set(user_ids) - set(found_ids):
        raise NotFoundError("Member", min(missing_ids))


async def list_active_ids(session: AsyncSession, org_id: UUID) -> list[UUID]:
    return list(await session.scalars(select(Membership.user_id).where(Membership.org_id == org_id, IS_ACTIVE)))


async def list_admin_ids(session: AsyncSession, org_id: UUID) -> list[UUID]:
    return await list_reader_ids(session, org_id, [])


async def list_reader_ids(session: AsyncSession, org_id: UUID, party_ids: Collection[UUID | None]) -> list[UUID]:
    """Return who may read a record of `party_ids`: those of them who are active, and the active admins."""
    member_ids = literal([item for item in party_ids if item], ARRAY(Uuid()))
    is_reader = or_(Membership.role == Role.ADMIN, Membership.user_id == any_(member_ids))
    return list(
        await session.scalars(select(Membership.user_id).where(Membership.org_id == org_id, IS_ACTIVE, is_reader))
    )
