"""Who may read and decide on a payment or a due."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import any_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.errors import ForbiddenError, NotFoundError
from mandali.ledger.models import Due, Payment
from mandali.ledger.parameters import IDS, ORG_ID
from mandali.organizations.access import Actor, require_admin
from mandali.organizations.directory import IS_ACTIVE, list_admin_ids, require_members
from mandali.organizations.models import Membership, Role
from mandali.realtime.service import publish_change

SELECT_ACTIVE_MEMBERS = select(Membership.user_id, Membership.role).where(Membership.org_id == ORG_ID, IS_ACTIVE)
SELECT_RECIPIENTS = union_all(
    SELECT_ACTIVE_MEMBERS.where(Membership.role == Role.ADMIN),
    SELECT_ACTIVE_MEMBERS.where(Membership.user_id == any_(IDS)),
)


@dataclass(frozen=True)
class Recipients:
    """The active admins, and the active parties of some records."""

    admin_ids: set[UUID]
    active_ids: set[UUID]

    def publish_record(self, session: AsyncSession, record: Payment | Due) -> None:
        reader_ids = self.admin_ids | self.active_ids.intersection(record.party_ids)
        publish_change(session, record.org_id, "due" if isinstance(record, Due) else "payment", record.id, reader_ids)


def can_read(actor: Actor, record: Payment | Due) -> bool:
    return actor.is_admin or actor.user_id in record.party_ids


async def resolve_member_id(session: AsyncSession, actor: Actor, member_user_id: UUID | None) -> UUID:
    """Return the member whom a request concerns: the caller, unless an admin names another."""
    if member_user_id is None or member_user_id == actor.user_id:
        return actor.user_id
    if not actor.is_admin:
        raise NotFoundError("Member", member_user_id)
    await require_members(session, actor.org_id, [member_user_id])
    return member_user_id


def has_impartial_admin(admin_ids: Collection[UUID], party_ids: Collection[UUID | None]) -> bool:
    return any(admin_id not in party_ids for admin_id in admin_ids)


async def needs_other_admin(session: AsyncSession, actor: Actor, party_ids: Collection[UUID | None]) -> bool:
    """An admin decides on their own money only when every other active admin is a party too."""
    return actor.user_id in party_ids and has_impartial_admin(await list_admin_ids(session, actor.org_id), party_ids)


async def authorize_decision(session: AsyncSession, actor: Actor, record: Payment | Due) -> None:
    require_admin(actor)
    if await needs_other_admin(session, actor, record.party_ids):
        raise ForbiddenError("other_admin_required", f"The caller is a party to record {record.id}.")


async def load_recipients(session: AsyncSession, org_id: UUID, records: Iterable[Payment | Due]) -> Recipients:
    party_ids = [user_id for record in records for user_id in record.party_ids if user_id]
    rows = (await session.execute(SELECT_RECIPIENTS, {"org_id": org_id, "ids": party_ids})).all()
    return Recipients({row.user_id for row in rows if row.role is Role.ADMIN}, {row.user_id for row in rows})


async def publish_record(session: AsyncSession, record: Payment | Due) -> None:
    (await load_recipients(session, record.org_id, [record])).publish_record(session, record)
