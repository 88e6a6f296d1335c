from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mandali.chits.billing import IS_INSTALLMENT, SELECT_CHIT_DUES, Charge, bill_charges
from mandali.chits.models import Chit, ChitDue, ChitTicket
from mandali.chits.queries import get_ticket
from mandali.chits.records import load_ticket, record_change, require_active_holders, require_running
from mandali.chits.schemas import ChitTicketDetail, ChitTransfer
from mandali.core.errors import ConflictError, ForbiddenError, InvalidInputError
from mandali.ledger.access import needs_other_admin
from mandali.ledger.contract_dues import cancel_dues
from mandali.ledger.models import IS_OPEN, Due
from mandali.organizations.access import Actor, lock_organization
from mandali.organizations.directory import require_members


async def transfer_ticket(
    session: AsyncSession, actor: Actor, ticket_id: UUID, request: ChitTransfer
) -> ChitTicketDetail:
    """Idempotent. The open installments move; what the old holder paid, their advance and their prize do not."""
    await lock_organization(session, actor.org_id)
    chit, ticket = await load_ticket(session, actor, ticket_id)
    if request.from_user_id == request.to_user_id:
        raise InvalidInputError("chit_same_holder", f"fromUserId and toUserId are both {request.to_user_id}.")
    if ticket.holder_user_id != request.to_user_id:
        require_running(chit)
        await require_members(session, chit.org_id, [request.from_user_id])
        await require_active_holders(session, chit.org_id, {ticket.number: request.to_user_id})
        if ticket.holder_user_id != request.from_user_id:
            raise ConflictError("chit_changed", f"Ticket {ticket_id} is not held by {request.from_user_id}.")
        if await needs_other_admin(session, actor, [request.from_user_id, request.to_user_id]):
            raise ForbiddenError("other_admin_required", f"The caller gives or receives ticket {ticket_id}.")
        await _change_holder(session, actor, chit, ticket, request)
    return await get_ticket(session, actor, ticket_id)


async def _change_holder(
    session: AsyncSession, actor: Actor, chit: Chit, ticket: ChitTicket, request: ChitTransfer
) -> None:
    statement = (
        SELECT_CHIT_DUES.add_columns(ChitDue)
        .where(ChitDue.org_id == chit.org_id, ChitDue.ticket_id == ticket.id, Due.contract_id == ticket.id)
        .where(IS_INSTALLMENT, IS_OPEN, Due.debtor_user_id == ticket.holder_user_id)
    )
    rows = (await session.execute(statement)).all()
    charges = [Charge(ticket, link.month_number, due.open_paise, due.due_date, link.auction_id) for due, link in rows]
    await cancel_dues(session, [due for due, _ in rows], actor_user_id=actor.user_id, reason=request.reason)
    ticket.holder_user_id = request.to_user_id
    await record_change(
        session,
        actor,
        chit,
        "chit.ticket_transferred",
        {
            "amountPaise": sum(charge.amount_paise for charge in charges),
            "ticketId": str(ticket.id),
            "userId": str(request.to_user_id),
        },
        old_values={"userId": str(request.from_user_id)},
        reason=request.reason,
        former_holder_ids=[request.from_user_id],
    )
    await bill_charges(session, actor, chit, charges)
