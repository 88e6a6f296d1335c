"""A chit after three of its ten auctions, with two installments and the latest prize unpaid, and a draft."""

from datetime import date, timedelta
from uuid import UUID, uuid4

from dev.seed.clock import TIME_ZONE, travel_to
from dev.seed.groups import SampleGroup
from dev.seed.payments import verify_proof
from mandali.chits.auctions import record_auction
from mandali.chits.drafts import assign_tickets, create_chit
from mandali.chits.lifecycle import start_chit
from mandali.chits.schemas import ChitAssignment, ChitAuctionCreate, ChitCreate, ChitDetail, ChitStart
from mandali.core.clock import add_months, get_day_start, get_month_start, get_now, get_today
from mandali.ledger.models import Direction, PaymentMethod
from mandali.ledger.payment_schemas import PaymentCreate
from mandali.ledger.submission import submit_payment

HOLDER_NAMES = [
    *("Vikram Deshmukh", "Asha Jadhav", "Imran Pathan", "Prakash Joshi", "Neha Kulkarni", "Sanjay Mane"),
    *("Asha Jadhav", "Prakash Joshi", "Neha Kulkarni", "Sanjay Mane"),
]
# The winning ticket's number and the discount.
BIDS = [(4, 26_000_00), (2, 22_500_00), (5, 19_000_00)]
UNPAID_TICKET_NUMBERS = {3, 10}


async def seed_chits(sahyadri: SampleGroup) -> None:
    today = get_today(TIME_ZONE)
    first_due_date = add_months(today - timedelta(days=2), -len(BIDS))
    with travel_to(get_day_start(first_due_date, TIME_ZONE) - timedelta(days=5, hours=12)):
        chit = await _create_draft(sahyadri, "Ganesh Lakh Chit", 10_000_00, 10, first_due_date, HOLDER_NAMES)
        async with sahyadri.act_as(sahyadri.admin_name) as (session, admin):
            chit = await start_chit(session, admin, chit.id, ChitStart(version=chit.version))
    for month_index, (ticket_number, discount_paise) in enumerate(BIDS):
        month_start = get_day_start(add_months(first_due_date, month_index), TIME_ZONE)
        with travel_to(month_start + timedelta(hours=10)):
            await _collect_installments(sahyadri, chit, set())
        with travel_to(month_start + timedelta(days=3, hours=17)):
            chit = await _record_auction(sahyadri, chit, ticket_number, discount_paise)
            auction = chit.auctions[0]
            if auction.prize and len(chit.auctions) < len(BIDS):
                await _pay(sahyadri, auction.winner_user_id, auction.prize_paise, due_id=auction.prize.due_id)
    with travel_to(get_now() - timedelta(days=3)):
        await _collect_installments(sahyadri, chit, UNPAID_TICKET_NUMBERS)
    await _create_draft(sahyadri, "Diwali Chit", 2500_00, 12, get_month_start(today, 2), HOLDER_NAMES[:5])


async def _create_draft(
    group: SampleGroup, name: str, base_paise: int, ticket_count: int, first_due_date: date, holder_names: list[str]
) -> ChitDetail:
    request = ChitCreate(
        id=uuid4(),
        name=name,
        base_installment_paise=base_paise,
        ticket_count=ticket_count,
        commission_basis_points=500,
        first_due_date=first_due_date,
    )
    assignment = ChitAssignment(holder_user_ids=[group.user_ids[holder_name] for holder_name in holder_names])
    async with group.act_as(group.admin_name) as (session, admin):
        await create_chit(session, admin, request)
        return await assign_tickets(session, admin, request.id, assignment)


async def _record_auction(group: SampleGroup, chit: ChitDetail, ticket_number: int, discount_paise: int) -> ChitDetail:
    request = ChitAuctionCreate(
        id=uuid4(),
        month_number=chit.auction_count + 1,
        ticket_id=chit.tickets[ticket_number - 1].id,
        discount_paise=discount_paise,
        auction_date=get_today(TIME_ZONE),
    )
    async with group.act_as(group.admin_name) as (session, admin):
        return await record_auction(session, admin, chit.id, request)


async def _collect_installments(group: SampleGroup, chit: ChitDetail, unpaid_numbers: set[int]) -> None:
    for ticket in chit.tickets:
        if ticket.number not in unpaid_numbers:
            await _pay(group, ticket.holder_user_id, chit.installment_paise, ticket_id=ticket.id)


async def _pay(
    group: SampleGroup, user_id: UUID, amount_paise: int, *, ticket_id: UUID | None = None, due_id: UUID | None = None
) -> None:
    """Record and verify an installment for `ticket_id`, or the payout of `due_id`."""
    request = PaymentCreate(
        id=uuid4(),
        direction=Direction.FROM_ORG if due_id else Direction.TO_ORG,
        member_user_id=user_id,
        amount_paise=amount_paise,
        method=PaymentMethod.BANK_TRANSFER,
        reference_id=f"NEFT{uuid4().int % 10**12:012}",
        paid_at=get_now(),
        allocation_targets=[ticket_id] if ticket_id else [],
        due_id=due_id,
    )
    async with group.act_as(group.admin_name) as (session, admin):
        payment = await submit_payment(session, admin, request)
    await verify_proof(group, payment)
