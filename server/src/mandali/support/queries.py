"""Reads tickets as one of their parties may see them."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.accounts.models import User
from mandali.core.errors import NotFoundError
from mandali.core.pagination import Page, SortKey, fetch_page
from mandali.core.schemas import Instant
from mandali.core.settings import Settings
from mandali.media.signed_urls import sign_image
from mandali.organizations.access import Actor
from mandali.organizations.directory import select_member_name
from mandali.organizations.models import Organization
from mandali.support.models import Reply, Ticket, TicketParty, TicketRecipient
from mandali.support.schemas import TicketDetail, TicketQuery, TicketReply, TicketSummary

SELECT_SUMMARIES = (
    select(
        *(column for column in Ticket.__table__.columns if column.name != "request_hash"),
        Organization.name.label("organization_name"),
        func.coalesce(select_member_name(Ticket.org_id, Ticket.user_id), User.name).label("requester_name"),
    )
    .select_from(Ticket)
    .join(User, User.id == Ticket.user_id)
    .outerjoin(Organization, Organization.id == Ticket.org_id)
)
SELECT_REPLIES = (
    select(Reply.__table__, select_member_name(Ticket.org_id, Reply.author_user_id).label("author_name"))
    .join(Ticket, Ticket.id == Reply.ticket_id)
    .order_by(Reply.created_at, Reply.id)
)
BY_UPDATED_AT = SortKey(tuple[Instant, UUID], Ticket.updated_at, Ticket.id)


@dataclass(frozen=True)
class Participant:
    """Who is acting, and the condition that selects the tickets that they may read, answer and close."""

    party: TicketParty
    user_id: UUID | None
    can_access: ColumnElement[bool]


OPERATOR = Participant(TicketParty.OPERATOR, None, Ticket.recipient == TicketRecipient.OPERATOR)


def to_requester(user_id: UUID) -> Participant:
    return Participant(TicketParty.REQUESTER, user_id, Ticket.user_id == user_id)


def to_admin(actor: Actor) -> Participant:
    is_in_inbox = and_(Ticket.org_id == actor.org_id, Ticket.recipient == TicketRecipient.ADMINS)
    return Participant(TicketParty.ADMIN, actor.user_id, is_in_inbox)


async def list_tickets(session: AsyncSession, participant: Participant, query: TicketQuery) -> Page[TicketSummary]:
    statement = SELECT_SUMMARIES.where(participant.can_access)
    if query.status:
        statement = statement.where(Ticket.status == query.status)
    return await fetch_page(session, statement, TicketSummary, BY_UPDATED_AT, query)


async def get_ticket(
    session: AsyncSession, settings: Settings, participant: Participant, ticket_id: UUID
) -> TicketDetail:
    row = (await session.execute(SELECT_SUMMARIES.where(participant.can_access, Ticket.id == ticket_id))).first()
    if row is None:
        raise NotFoundError("Ticket", ticket_id)
    replies = await session.execute(SELECT_REPLIES.where(Reply.ticket_id == ticket_id))
    return TicketDetail(
        **dict(TicketSummary.model_validate(row)),
        image=sign_image(settings, row.image_key),
        replies=[TicketReply.model_validate(reply) for reply in replies],
    )
