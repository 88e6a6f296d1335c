"""Creating, answering and closing tickets. Each write is idempotent, so the Outbox can repeat it."""

from uuid import UUID

from limits import RateLimitItemPerHour
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import get_now
from mandali.core.errors import ConflictError, NotFoundError
from mandali.core.rate_limits import enforce_rate_limit
from mandali.core.resources import Resources
from mandali.core.schemas import hash_request
from mandali.core.settings import Settings
from mandali.media.service import get_own_upload
from mandali.organizations.directory import find_membership, list_admin_ids
from mandali.realtime.service import publish_change
from mandali.support.mail import enqueue_mail
from mandali.support.models import Reply, Ticket, TicketParty, TicketRecipient, TicketStatus
from mandali.support.queries import Participant, get_ticket, to_requester
from mandali.support.schemas import TicketCreate, TicketDetail, TicketReplyCreate

TICKET_LIMIT = RateLimitItemPerHour(20)
MAX_REPLY_COUNT = 100
# The `orgId` of a live message about a ticket that has no organization.
NIL_ORG_ID = UUID(int=0)


async def create_ticket(
    session: AsyncSession, resources: Resources, user_id: UUID, request: TicketCreate
) -> TicketDetail:
    if await session.get(Ticket, request.id) is None:
        await _insert_ticket(session, resources, user_id, request)
    ticket = await session.get_one(Ticket, request.id)
    if ticket.user_id != user_id or ticket.request_hash != hash_request(request):
        raise ConflictError("id_conflict", f"id {request.id} belongs to a different ticket.")
    return await get_ticket(session, resources.settings, to_requester(user_id), ticket.id)


async def _insert_ticket(session: AsyncSession, resources: Resources, user_id: UUID, request: TicketCreate) -> None:
    """Insert nothing if a concurrent request has used the id."""
    if request.org_id and await find_membership(session, request.org_id, user_id) is None:
        raise NotFoundError("Organization", request.org_id)
    if request.image_key:
        await get_own_upload(session, user_id, None, request.image_key)
    await enforce_rate_limit(resources, TICKET_LIMIT, "ticket", str(user_id))
    ticket = await session.scalar(
        insert(Ticket)
        .values(**request.model_dump(by_alias=False), user_id=user_id, request_hash=hash_request(request))
        .on_conflict_do_nothing()
        .returning(Ticket)
    )
    if ticket is None:
        return
    if ticket.recipient is TicketRecipient.OPERATOR:
        await enqueue_mail(session, ticket.id)
    await publish_ticket_change(session, ticket)


async def add_reply(
    session: AsyncSession, settings: Settings, participant: Participant, ticket_id: UUID, request: TicketReplyCreate
) -> TicketDetail:
    ticket = await _lock_ticket(session, participant, ticket_id)
    reply = await session.get(Reply, (ticket_id, request.id))
    if reply is None:
        await _insert_reply(session, participant, ticket, request)
    elif (reply.author_user_id, reply.message) != (participant.user_id, request.message):
        raise ConflictError("id_conflict", f"id {request.id} belongs to a different reply.")
    return await get_ticket(session, settings, participant, ticket_id)


async def _insert_reply(
    session: AsyncSession, participant: Participant, ticket: Ticket, request: TicketReplyCreate
) -> None:
    if ticket.status is TicketStatus.CLOSED:
        raise ConflictError("ticket_closed", f"Ticket {ticket.id} is closed.")
    reply_count = (await session.scalars(select(func.count()).where(Reply.ticket_id == ticket.id))).one()
    if reply_count >= MAX_REPLY_COUNT:
        raise ConflictError("reply_limit_reached", f"Ticket {ticket.id} has {MAX_REPLY_COUNT} replies.")
    session.add(
        Reply(
            ticket_id=ticket.id,
            id=request.id,
            author=participant.party,
            author_user_id=participant.user_id,
            message=request.message,
        )
    )
    ticket.last_author = participant.party
    ticket.updated_at = get_now()
    if ticket.recipient is TicketRecipient.OPERATOR and participant.party is TicketParty.REQUESTER:
        await enqueue_mail(session, ticket.id, request.id)
    await publish_ticket_change(session, ticket)


async def close_ticket(
    session: AsyncSession, settings: Settings, participant: Participant, ticket_id: UUID
) -> TicketDetail:
    ticket = await _lock_ticket(session, participant, ticket_id)
    if ticket.status is TicketStatus.OPEN:
        ticket.status = TicketStatus.CLOSED
        ticket.updated_at = get_now()
        await publish_ticket_change(session, ticket)
    return await get_ticket(session, settings, participant, ticket_id)


async def _lock_ticket(session: AsyncSession, participant: Participant, ticket_id: UUID) -> Ticket:
    statement = select(Ticket).where(participant.can_access, Ticket.id == ticket_id).with_for_update()
    ticket = await session.scalar(statement)
    if ticket is None:
        raise NotFoundError("Ticket", ticket_id)
    return ticket


async def publish_ticket_change(session: AsyncSession, ticket: Ticket) -> None:
    reader_ids = [ticket.user_id]
    if ticket.org_id and ticket.recipient is TicketRecipient.ADMINS:
        reader_ids += await list_admin_ids(session, ticket.org_id)
    publish_change(session, ticket.org_id or NIL_ORG_ID, "ticket", ticket.id, reader_ids)
