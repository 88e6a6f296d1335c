"""Previews, records and corrects auctions."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.chits.arithmetic import Outcome, compute_outcome
from mandali.chits.billing import bill_charges, list_auction_charges
from mandali.chits.corrections import cancel_auction_dues, is_settled_against
from mandali.chits.models import Chit, ChitAuction, ChitTicket
from mandali.chits.queries import get_chit
from mandali.chits.records import list_auctions, list_tickets, load_chit, lock_chit, record_change, require_running
from mandali.chits.schemas import ChitAuctionCorrection, ChitAuctionCreate, ChitAuctionPreview, ChitBid, ChitDetail
from mandali.core.clock import get_now, get_today
from mandali.core.errors import ConflictError, InvalidInputError, NotFoundError
from mandali.core.schemas import hash_request
from mandali.ledger.entry_time import get_entry_time
from mandali.organizations.access import Actor, lock_organization

AuctionRequest = ChitAuctionCreate | ChitAuctionCorrection


async def preview_auction(session: AsyncSession, actor: Actor, chit_id: UUID, request: ChitBid) -> ChitAuctionPreview:
    chit = await load_chit(session, actor, chit_id)
    require_running(chit)
    earlier_auctions = await list_auctions(session, chit)
    if request.month_number == len(earlier_auctions):
        earlier_auctions = earlier_auctions[:-1]
    _check_month_number(chit, earlier_auctions, request.month_number)
    outcome = _compute_next_outcome(chit, earlier_auctions, request.discount_paise)
    return ChitAuctionPreview(month_number=request.month_number, **outcome._asdict())


async def record_auction(session: AsyncSession, actor: Actor, chit_id: UUID, request: ChitAuctionCreate) -> ChitDetail:
    """Idempotent. Of two admins who record the same month, the second gets `chit_changed`."""
    chit = await lock_chit(session, actor, chit_id)
    request_hash = hash_request(request) + chit_id.bytes
    if not await _is_repeated(session, actor, request.id, request_hash):
        require_running(chit)
        earlier_auctions, tickets = await list_auctions(session, chit), await list_tickets(session, chit)
        _check_month_number(chit, earlier_auctions, request.month_number)
        auction = _build_auction(actor, chit, tickets, earlier_auctions, request, request_hash)
        session.add(auction)
        await record_change(session, actor, chit, "chit.auction_recorded", _to_audit_values(auction))
        await bill_charges(session, actor, chit, list_auction_charges(chit, auction, tickets))
    return await get_chit(session, actor, chit_id)


async def correct_auction(
    session: AsyncSession, actor: Actor, auction_id: UUID, request: ChitAuctionCorrection
) -> ChitDetail:
    """Idempotent. Replaces the latest auction; its commission counts again from the instant of the correction."""
    await lock_organization(session, actor.org_id)
    corrected = await session.get(ChitAuction, (actor.org_id, auction_id))
    if corrected is None:
        raise NotFoundError("Chit auction", auction_id)
    chit = await load_chit(session, actor, corrected.chit_id)
    request_hash = hash_request(request) + auction_id.bytes
    if not await _is_repeated(session, actor, request.id, request_hash):
        require_running(chit)
        *earlier_auctions, latest = await list_auctions(session, chit)
        if latest is not corrected:
            raise ConflictError("chit_changed", f"Auction {auction_id} is not the latest of chit {chit.id}.")
        tickets = await list_tickets(session, chit)
        auction = _build_auction(actor, chit, tickets, earlier_auctions, request, request_hash)
        if await is_settled_against(session, corrected):
            raise ConflictError("chit_auction_settled", f"A due of auction {auction_id} has a payment or a waiver.")
        if auction.ticket_id == corrected.ticket_id:
            # A transfer since the auction does not move its prize.
            auction.winner_user_id = corrected.winner_user_id
        auction.occurred_at = corrected.corrected_at = max(get_now(), corrected.occurred_at)
        # The unique indexes admit the replacement only after this update.
        await session.flush()
        session.add(auction)
        await record_change(
            session,
            actor,
            chit,
            "chit.auction_corrected",
            _to_audit_values(auction),
            old_values=_to_audit_values(corrected),
            reason=request.reason,
        )
        await bill_charges(session, actor, chit, list_auction_charges(chit, auction, tickets))
        await cancel_auction_dues(session, actor, corrected, auction.occurred_at, request.reason)
    return await get_chit(session, actor, chit.id)


async def _is_repeated(session: AsyncSession, actor: Actor, auction_id: UUID, request_hash: bytes) -> bool:
    stored = await session.get(ChitAuction, (actor.org_id, auction_id))
    if stored and stored.request_hash != request_hash:
        raise ConflictError("id_conflict", f"id {auction_id} belongs to a different request.")
    return stored is not None


def _check_month_number(chit: Chit, earlier_auctions: Sequence[ChitAuction], month_number: int) -> None:
    if month_number != len(earlier_auctions) + 1:
        raise ConflictError("chit_changed", f"monthNumber {month_number} is not {len(earlier_auctions) + 1}.")
    if month_number > chit.ticket_count:
        message = f"Chit {chit.id} has had all {chit.ticket_count} auctions."
        raise ConflictError("chit_auctions_complete", message, {"limit": chit.ticket_count})


def _compute_next_outcome(chit: Chit, earlier_auctions: Sequence[ChitAuction], discount_paise: int) -> Outcome:
    carried_paise = earlier_auctions[-1].remainder_paise if earlier_auctions else 0
    return compute_outcome(chit.terms, len(earlier_auctions) + 1, discount_paise, carried_paise)


def _build_auction(
    actor: Actor,
    chit: Chit,
    tickets: Sequence[ChitTicket],
    earlier_auctions: Sequence[ChitAuction],
    request: AuctionRequest,
    request_hash: bytes,
) -> ChitAuction:
    ticket = _get_eligible_ticket(tickets, earlier_auctions, request.ticket_id)
    time_zone, auction_date = actor.organization.time_zone, request.auction_date
    if auction_date > get_today(time_zone):
        raise InvalidInputError("chit_auction_in_future", f"auctionDate {auction_date} is in the future.")
    if earlier_auctions and auction_date < (earliest_date := earlier_auctions[-1].auction_date):
        message = f"auctionDate {auction_date} is before the previous auction on {earliest_date}."
        raise InvalidInputError("chit_auction_too_early", message, {"earliestDate": str(earliest_date)})
    return ChitAuction(
        **_compute_next_outcome(chit, earlier_auctions, request.discount_paise)._asdict(),
        org_id=chit.org_id,
        id=request.id,
        request_hash=request_hash,
        chit_id=chit.id,
        month_number=len(earlier_auctions) + 1,
        ticket_id=ticket.id,
        winner_user_id=ticket.holder_user_id,
        auction_date=auction_date,
        occurred_at=get_entry_time(auction_date, time_zone),
    )


def _get_eligible_ticket(
    tickets: Sequence[ChitTicket], earlier_auctions: Sequence[ChitAuction], ticket_id: UUID
) -> ChitTicket:
    ticket = next((ticket for ticket in tickets if ticket.id == ticket_id), None)
    if ticket is None:
        raise NotFoundError("Chit ticket", ticket_id)
    for auction in earlier_auctions:
        if auction.ticket_id == ticket_id:
            raise ConflictError(
                "chit_ticket_already_won",
                f"Ticket {ticket.number} won the auction of month {auction.month_number}.",
                {"ticketNumber": ticket.number, "monthNumber": auction.month_number},
            )
    return ticket


def _to_audit_values(auction: ChitAuction) -> dict[str, JsonValue]:
    return {
        "amountPaise": auction.prize_paise,
        "discountPaise": auction.discount_paise,
        "monthNumber": auction.month_number,
        "ticketId": str(auction.ticket_id),
        "auctionDate": str(auction.auction_date),
    }
