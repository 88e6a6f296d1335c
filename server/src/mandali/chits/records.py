"""Loads a chit's rows for those who may read them, and records its changes."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ColumnElement, and_, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.chits.models import IS_CURRENT, Chit, ChitAuction, ChitStatus, ChitTicket
from mandali.core.errors import ConflictError, NotFoundError
from mandali.organizations.access import Actor, lock_organization
from mandali.organizations.directory import IS_ACTIVE, list_reader_ids, require_members
from mandali.organizations.models import Membership
from mandali.realtime.service import publish_change

IS_TICKET_OF_CHIT = and_(ChitTicket.org_id == Chit.org_id, ChitTicket.chit_id == Chit.id)


def is_visible_to(actor: Actor) -> ColumnElement[bool]:
    """A member reads the chits that have started and in which they hold a ticket."""
    if actor.is_admin:
        return Chit.org_id == actor.org_id
    holds_ticket = exists().where(IS_TICKET_OF_CHIT, ChitTicket.holder_user_id == actor.user_id)
    return and_(Chit.org_id == actor.org_id, Chit.status != ChitStatus.DRAFT, holds_ticket)


async def load_chit(session: AsyncSession, actor: Actor, chit_id: UUID) -> Chit:
    chit = await session.scalar(select(Chit).where(is_visible_to(actor), Chit.id == chit_id))
    if chit is None:
        raise NotFoundError("Chit", chit_id)
    return chit


async def lock_chit(session: AsyncSession, actor: Actor, chit_id: UUID) -> Chit:
    await lock_organization(session, actor.org_id)
    return await load_chit(session, actor, chit_id)


async def load_ticket(session: AsyncSession, actor: Actor, ticket_id: UUID) -> tuple[Chit, ChitTicket]:
    ticket = await session.get(ChitTicket, (actor.org_id, ticket_id))
    if ticket is None or not (actor.is_admin or ticket.holder_user_id == actor.user_id):
        raise NotFoundError("Chit ticket", ticket_id)
    return await load_chit(session, actor, ticket.chit_id), ticket


async def list_tickets(session: AsyncSession, chit: Chit) -> Sequence[ChitTicket]:
    statement = select(ChitTicket).where(ChitTicket.org_id == chit.org_id, ChitTicket.chit_id == chit.id)
    return (await session.scalars(statement.order_by(ChitTicket.number))).all()


async def list_auctions(session: AsyncSession, chit: Chit) -> Sequence[ChitAuction]:
    """Return the auctions that were not corrected, oldest first."""
    statement = select(ChitAuction).where(ChitAuction.org_id == chit.org_id, ChitAuction.chit_id == chit.id, IS_CURRENT)
    return (await session.scalars(statement.order_by(ChitAuction.month_number))).all()


def require_draft(chit: Chit) -> None:
    if chit.status is not ChitStatus.DRAFT:
        raise ConflictError("chit_not_draft", f"Chit {chit.id} is {chit.status}, not a draft.")


def require_running(chit: Chit) -> None:
    if chit.status is not ChitStatus.RUNNING:
        raise ConflictError("chit_not_running", f"Chit {chit.id} is {chit.status}, not running.")


async def require_active_holders(session: AsyncSession, org_id: UUID, holder_ids: dict[int, UUID]) -> None:
    """`holder_ids` maps a ticket's number to its holder."""
    user_ids = set(holder_ids.values())
    await require_members(session, org_id, user_ids)
    statement = select(Membership.user_id).where(Membership.org_id == org_id, Membership.user_id.in_(user_ids))
    active_ids = set(await session.scalars(statement.where(IS_ACTIVE)))
    for number, user_id in holder_ids.items():
        if user_id not in active_ids:
            message = f"Holder {user_id} of ticket {number} is deactivated."
            raise ConflictError("chit_holder_inactive", message, {"ticketNumber": number})


async def record_change(
    session: AsyncSession,
    actor: Actor,
    chit: Chit,
    action: str,
    new_values: dict[str, JsonValue] | None = None,
    *,
    old_values: dict[str, JsonValue] | None = None,
    reason: str | None = None,
    former_holder_ids: Iterable[UUID] = (),
) -> None:
    """Write the audit entry, whose amount defaults to the gross amount, and notify the chit's readers."""
    new_values = {"amountPaise": chit.terms.gross_paise, **(new_values or {})}
    record_action(
        session,
        chit.org_id,
        actor.user_id,
        action,
        chit.id,
        old_values=old_values,
        new_values=new_values,
        reason=reason,
    )
    tickets = [] if chit.status is ChitStatus.DRAFT else await list_tickets(session, chit)
    holder_ids = {ticket.holder_user_id for ticket in tickets}.union(former_holder_ids)
    publish_change(session, chit.org_id, "chit", chit.id, await list_reader_ids(session, chit.org_id, holder_ids))
