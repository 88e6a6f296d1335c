"""An admin reads everything. A subscriber reads the terms, the auctions, and their own tickets and dues."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.chits import statements
from mandali.chits.billing import get_installment_due_date
from mandali.chits.corrections import is_settled_against
from mandali.chits.models import Chit, ChitAuction, ChitStatus, ChitTicket
from mandali.chits.previews import preview_terms
from mandali.chits.records import load_chit, load_ticket
from mandali.chits.schemas import (
    ChitAuctionSummary,
    ChitDetail,
    ChitInstallment,
    ChitQuery,
    ChitSummary,
    ChitTicketDetail,
    ChitTicketSummary,
)
from mandali.core.pagination import Page, SortKey, fetch_page
from mandali.core.queries import parse_rows
from mandali.core.schemas import Instant
from mandali.ledger.aggregates import sum_paise
from mandali.ledger.models import HAS_ADVANCE, IS_OPEN, OPEN_PAISE, REMAINING_PAISE, Due, Payment
from mandali.organizations.access import Actor

BY_CREATION = SortKey(tuple[Instant, UUID], Chit.created_at, Chit.id)


async def list_chits(session: AsyncSession, actor: Actor, query: ChitQuery) -> Page[ChitSummary]:
    statement = statements.select_summaries(actor)
    if query.status:
        statement = statement.where(Chit.status == query.status)
    return await fetch_page(session, statement, ChitSummary, BY_CREATION, query)


async def get_chit(session: AsyncSession, actor: Actor, chit_id: UUID) -> ChitDetail:
    chit = await load_chit(session, actor, chit_id)
    ticket_rows = await session.execute(statements.select_tickets(actor).where(ChitTicket.chit_id == chit_id))
    auction_rows = await session.execute(statements.select_auctions(actor).where(ChitAuction.chit_id == chit_id))
    tickets, auctions = parse_rows(ticket_rows, ChitTicketSummary), parse_rows(auction_rows, ChitAuctionSummary)
    billing_dates = [auction.auction_date for auction in auctions if auction.next_installment_paise]
    can_manage = actor.is_admin and chit.status is ChitStatus.RUNNING
    return ChitDetail(
        **dict(await _summarize_chit(session, actor, chit_id)),
        version=chit.version,
        commission_basis_points=chit.commission_basis_points,
        ceiling_basis_points=chit.ceiling_basis_points,
        preview=preview_terms(chit.terms, chit.first_due_date),
        installment_due_date=get_installment_due_date(chit, len(billing_dates) + 1, max(billing_dates, default=None)),
        paid_paise=(await session.scalars(statements.select_paid_total(actor, chit_id))).one(),
        open_paise=sum(ticket.open_paise for ticket in tickets),
        overdue_paise=sum(ticket.overdue_paise for ticket in tickets),
        tickets=tickets,
        auctions=auctions,
        can_correct=can_manage and bool(auctions) and await _can_correct(session, chit, auctions[0]),
        can_finish=can_manage and len(auctions) == chit.ticket_count and not await sum_open_dues(session, chit),
    )


async def get_ticket(session: AsyncSession, actor: Actor, ticket_id: UUID) -> ChitTicketDetail:
    chit, ticket = await load_ticket(session, actor, ticket_id)
    summary = await session.execute(statements.select_tickets(actor).where(ChitTicket.id == ticket_id))
    auctions = await session.execute(statements.select_auctions(actor).where(ChitAuction.ticket_id == ticket_id))
    installments = await session.execute(statements.select_installments(actor, ticket_id))
    advance = select(sum_paise(REMAINING_PAISE)).where(
        Payment.org_id == chit.org_id,
        Payment.payer_user_id == ticket.holder_user_id,
        Payment.allocation_targets.any_() == str(ticket_id),
        HAS_ADVANCE,
    )
    return ChitTicketDetail(
        **summary.mappings().one(),
        chit_id=chit.id,
        chit_name=chit.name,
        chit_status=chit.status,
        dividend_paise=(await _summarize_chit(session, actor, chit.id)).dividend_paise,
        advance_paise=(await session.scalars(advance)).one(),
        auction=next(iter(parse_rows(auctions, ChitAuctionSummary)), None),
        installments=parse_rows(installments, ChitInstallment),
    )


async def sum_open_dues(session: AsyncSession, chit: Chit) -> int:
    """Add up the open installments and the unpaid prizes."""
    statement = (
        select(sum_paise(OPEN_PAISE))
        .join_from(ChitTicket, Due, statements.IS_DUE_OF_TICKET)
        .where(ChitTicket.org_id == chit.org_id, ChitTicket.chit_id == chit.id, IS_OPEN)
    )
    return (await session.scalars(statement)).one()


async def _summarize_chit(session: AsyncSession, actor: Actor, chit_id: UUID) -> ChitSummary:
    rows = await session.execute(statements.select_summaries(actor).where(Chit.id == chit_id))
    return parse_rows(rows, ChitSummary)[0]


async def _can_correct(session: AsyncSession, chit: Chit, latest: ChitAuctionSummary) -> bool:
    if latest.prize and latest.prize.submitted_payout_id:
        return False
    return not await is_settled_against(session, await session.get_one(ChitAuction, (chit.org_id, latest.id)))
