from sqlalchemy import exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.contracts.labels import label_dues
from mandali.contracts.queries import list_running_contracts
from mandali.core.queries import parse_rows, to_constant
from mandali.dashboard.schemas import AdminDashboard, Dashboard
from mandali.events.models import Event, EventStatus
from mandali.events.queries import IS_PUBLIC, list_events
from mandali.events.schemas import EventQuery
from mandali.ledger.allocation import SETTLEMENT_ORDER
from mandali.ledger.coverage import compute_coverage
from mandali.ledger.due_queries import SELECT_DUE_SUMMARIES
from mandali.ledger.due_schemas import DueSummary
from mandali.ledger.group_totals import get_group_totals
from mandali.ledger.member_totals import get_member_totals
from mandali.ledger.models import IS_OPEN, Due
from mandali.ledger.parameters import ORG_ID, USER_ID
from mandali.ledger.payment_queries import list_payments
from mandali.ledger.payment_schemas import PaymentQuery
from mandali.loans.models import Loan, LoanStatus
from mandali.organizations.access import Actor
from mandali.organizations.directory import IS_ACTIVE
from mandali.organizations.models import Membership, MembershipStatus
from mandali.schedules.models import Schedule

RECENT_PAYMENT_COUNT = 3
TODAY_EVENT_COUNT = 10

SELECT_NEXT_DUE = (
    SELECT_DUE_SUMMARIES.where(Due.org_id == ORG_ID, Due.debtor_user_id == USER_ID, IS_OPEN)
    .order_by(*SETTLEMENT_ORDER)
    .limit(to_constant(1))
)
SELECT_LOAN_OFFER_COUNT = select(func.count()).where(
    Loan.org_id == ORG_ID, Loan.borrower_user_id == USER_ID, Loan.status == LoanStatus.OFFERED
)
SELECT_ADMIN_COUNTS = select(
    func.count().filter(IS_ACTIVE).label("active_member_count"),
    func.count().filter(Membership.status == MembershipStatus.PENDING).label("pending_registration_count"),
    select(func.count())
    .where(Event.org_id == ORG_ID, Event.status == EventStatus.REQUESTED)
    .label("event_request_count"),
    select(func.count()).where(Loan.org_id == ORG_ID, Loan.status == LoanStatus.REQUESTED).label("loan_request_count"),
    select(func.count())
    .where(Loan.org_id == ORG_ID, Loan.status == LoanStatus.APPROVED, Loan.start_date.is_(None))
    .label("undisbursed_loan_count"),
    or_(exists().where(Due.org_id == ORG_ID), exists().where(Schedule.org_id == ORG_ID)).label("has_dues"),
    exists().where(Event.org_id == ORG_ID, IS_PUBLIC).label("has_events"),
).where(Membership.org_id == ORG_ID)


async def get_dashboard(session: AsyncSession, actor: Actor) -> Dashboard:
    totals = await get_member_totals(session, actor.org_id, actor.user_id)
    parameters = {"org_id": actor.org_id, "user_id": actor.user_id}
    next_dues = parse_rows(await session.execute(SELECT_NEXT_DUE, parameters), DueSummary)
    await label_dues(session, actor.org_id, next_dues)
    recent_payments = await list_payments(session, actor, PaymentQuery(limit=RECENT_PAYMENT_COUNT))
    today_events = await list_events(session, actor, EventQuery(view="today", limit=TODAY_EVENT_COUNT))
    return Dashboard(
        **dict(totals),
        covered_paise=await _get_covered_paise(session, actor) if totals.pending_payment_count else 0,
        next_due=next(iter(next_dues), None),
        recent_payments=recent_payments.items,
        today_events=today_events.items,
        contracts=await list_running_contracts(session, actor, actor.user_id),
        loan_offer_count=(await session.execute(SELECT_LOAN_OFFER_COUNT, parameters)).scalar_one(),
        admin=await _get_admin_dashboard(session, actor) if actor.is_admin else None,
    )


async def _get_covered_paise(session: AsyncSession, actor: Actor) -> int:
    return (await compute_coverage(session, actor.organization, actor.user_id))[actor.user_id].covered_paise


async def _get_admin_dashboard(session: AsyncSession, actor: Actor) -> AdminDashboard:
    totals = await get_group_totals(session, actor.organization)
    counts = await session.execute(SELECT_ADMIN_COUNTS, {"org_id": actor.org_id})
    return AdminDashboard(**dict(totals), **counts.mappings().one())
