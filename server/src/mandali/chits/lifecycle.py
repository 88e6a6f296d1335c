"""Starting and finishing a chit. Both are idempotent."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mandali.chits.billing import Charge, bill_charges
from mandali.chits.models import ChitStatus
from mandali.chits.queries import get_chit, sum_open_dues
from mandali.chits.records import (
    list_auctions,
    list_tickets,
    lock_chit,
    record_change,
    require_active_holders,
    require_running,
)
from mandali.chits.schemas import ChitDetail, ChitStart
from mandali.core.errors import ConflictError
from mandali.organizations.access import Actor


async def start_chit(session: AsyncSession, actor: Actor, chit_id: UUID, request: ChitStart) -> ChitDetail:
    """Bill every ticket the base installment for the first month."""
    chit = await lock_chit(session, actor, chit_id)
    if request.version != chit.version:
        raise ConflictError("chit_changed", f"Chit {chit_id} has version {chit.version}, not {request.version}.")
    if chit.status is ChitStatus.DRAFT:
        tickets = await list_tickets(session, chit)
        if len(tickets) != chit.ticket_count:
            raise ConflictError(
                "chit_tickets_unassigned",
                f"Chit {chit_id} has {len(tickets)} of {chit.ticket_count} tickets assigned.",
                {"limit": chit.ticket_count, "assignedCount": len(tickets)},
            )
        await require_active_holders(session, chit.org_id, {item.number: item.holder_user_id for item in tickets})
        chit.status = ChitStatus.RUNNING
        await record_change(session, actor, chit, "chit.started")
        charges = [Charge(ticket, 1, chit.base_installment_paise, chit.first_due_date, None) for ticket in tickets]
        await bill_charges(session, actor, chit, charges)
    return await get_chit(session, actor, chit_id)


async def finish_chit(session: AsyncSession, actor: Actor, chit_id: UUID) -> ChitDetail:
    chit = await lock_chit(session, actor, chit_id)
    if chit.status is not ChitStatus.FINISHED:
        require_running(chit)
        if remaining_count := chit.ticket_count - len(await list_auctions(session, chit)):
            message = f"Chit {chit_id} has {remaining_count} auctions left."
            raise ConflictError("chit_auctions_remaining", message, {"remainingCount": remaining_count})
        if open_paise := await sum_open_dues(session, chit):
            message = f"Chit {chit_id} has {open_paise} paise of open installments and prizes."
            raise ConflictError("chit_dues_open", message, {"openPaise": open_paise})
        chit.status = ChitStatus.FINISHED
        await record_change(session, actor, chit, "chit.finished")
    return await get_chit(session, actor, chit_id)
