"""Derives the state and the figures of loans from their dues. A member reads only their own loans."""

from typing import Any
from uuid import UUID

from sqlalchemy import Date, Select, Text, and_, case, cast, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from mandali.core.clock import get_today
from mandali.core.errors import NotFoundError
from mandali.core.pagination import Page, SortKey, fetch_page
from mandali.core.queries import list_field_columns, to_literal
from mandali.core.schemas import Instant
from mandali.ledger.access import resolve_member_id
from mandali.ledger.aggregates import IS_PAST_DUE, sum_paise
from mandali.ledger.models import IS_OPEN, OPEN_PAISE, Due, DueCategory, Waiver
from mandali.ledger.parameters import ORG_ID
from mandali.loans.models import LEAD_TIME, Loan, LoanStatus
from mandali.loans.schemas import LoanQuery, LoanScope, LoanState, LoanSummary, LoanTotals
from mandali.organizations.access import Actor
from mandali.organizations.directory import select_member_name

EarlierLoan = aliased(Loan)

LOAN_NUMBER = (
    select(func.count() + 1)
    .where(EarlierLoan.org_id == Loan.org_id, EarlierLoan.borrower_user_id == Loan.borrower_user_id)
    .where(EarlierLoan.status == LoanStatus.APPROVED, EarlierLoan.created_at < Loan.created_at)
    .scalar_subquery()
)
IS_PRINCIPAL = Due.category == DueCategory.LOAN_PRINCIPAL
IS_DISBURSEMENT = Due.category == DueCategory.LOAN_DISBURSEMENT
WRITTEN_OFF_PAISE = (
    select(func.sum(Waiver.amount_paise))
    .where(Waiver.org_id == Due.org_id, Waiver.due_id == Due.id, ~Waiver.is_cancellation)
    .correlate(Due)
    .scalar_subquery()
)
DUE_TOTALS = (
    select(
        sum_paise(Due.settled_paise, IS_DISBURSEMENT).label("disbursed_paise"),
        sum_paise(Due.settled_paise, IS_PRINCIPAL).label("repaid_paise"),
        sum_paise(WRITTEN_OFF_PAISE, IS_PRINCIPAL, Due.waived_paise > 0).label("written_off_paise"),
        sum_paise(Due.settled_paise, Due.category == DueCategory.LOAN_INTEREST).label("interest_paid_paise"),
        sum_paise(OPEN_PAISE, IS_PRINCIPAL).label("open_principal_paise"),
        sum_paise(OPEN_PAISE, ~IS_DISBURSEMENT).label("open_paise"),
        sum_paise(OPEN_PAISE, IS_PAST_DUE).label("overdue_paise"),
        func.min(Due.due_date).filter(IS_OPEN).label("oldest_open_date"),
    )
    .where(Due.org_id == Loan.org_id, Due.contract_id == Loan.id)
    .correlate(Loan)
    .lateral("due_totals")
)

HAS_STARTED = Loan.start_date.is_not(None)
OUTSTANDING_PAISE = case(
    (HAS_STARTED, Loan.principal_paise - DUE_TOTALS.c.repaid_paise - DUE_TOTALS.c.written_off_paise),
    else_=DUE_TOTALS.c.disbursed_paise,
)
UNBILLED_PAISE = case((HAS_STARTED, OUTSTANDING_PAISE - DUE_TOTALS.c.open_principal_paise), else_=0)
IS_RUNNING = and_(HAS_STARTED, OUTSTANDING_PAISE + DUE_TOTALS.c.open_paise > 0)
IS_PENDING = and_(~HAS_STARTED, Loan.status.not_in([LoanStatus.REJECTED, LoanStatus.CANCELLED]))
STATE = case(
    (IS_RUNNING, to_literal(LoanState.ACTIVE)),
    (Loan.written_off_at.is_not(None), to_literal(LoanState.WRITTEN_OFF)),
    (HAS_STARTED, to_literal(LoanState.CLOSED)),
    else_=Loan.status,
)
STATE_FILTERS = {
    "pending": IS_PENDING,
    "active": IS_RUNNING,
    "overdue": DUE_TOTALS.c.overdue_paise > 0,
    "ended": and_(~IS_PENDING, ~IS_RUNNING),
}
BY_CREATION_TIME = SortKey(tuple[Instant, UUID], Loan.created_at, Loan.id)


def select_from_loans(*columns: Any) -> Select[*tuple[Any, ...]]:
    """`columns` can use this module's expressions. The statement takes the parameters `org_id` and `today`."""
    return select(*columns).join_from(Loan, DUE_TOTALS, true()).where(Loan.org_id == ORG_ID)


SELECT_LOANS = select_from_loans(
    *list_field_columns(Loan.__table__, LoanSummary),
    *list_field_columns(DUE_TOTALS, LoanSummary),
    select_member_name(Loan.org_id, Loan.borrower_user_id).label("borrower_name"),
    case((Loan.status == LoanStatus.APPROVED, LOAN_NUMBER)).label("number"),
    cast(STATE, Text).label("state"),
    OUTSTANDING_PAISE.label("outstanding_paise"),
    cast(func.coalesce(DUE_TOTALS.c.oldest_open_date, Loan.next_billing_date + LEAD_TIME), Date).label("next_due_date"),
)
SELECT_TOTALS = select_from_loans(
    *(func.count().filter(condition).label(f"{name}_count") for name, condition in STATE_FILTERS.items()),
    func.count().filter(Loan.status == LoanStatus.REQUESTED).label("requested_count"),
    sum_paise(OUTSTANDING_PAISE).label("outstanding_paise"),
    sum_paise(DUE_TOTALS.c.overdue_paise).label("overdue_paise"),
    sum_paise(DUE_TOTALS.c.interest_paid_paise).label("interest_paid_paise"),
)


async def load_loan(session: AsyncSession, actor: Actor, loan_id: UUID) -> Loan:
    loan = await session.get(Loan, (actor.org_id, loan_id))
    if loan is None or not (actor.is_admin or actor.user_id == loan.borrower_user_id):
        raise NotFoundError("Loan", loan_id)
    return loan


async def list_loans(session: AsyncSession, actor: Actor, query: LoanQuery) -> Page[LoanSummary]:
    statement = await _apply_scope(session, actor, SELECT_LOANS, query)
    if query.state:
        statement = statement.where(STATE_FILTERS[query.state])
    return await fetch_page(session, statement, LoanSummary, BY_CREATION_TIME, query, parameters=get_parameters(actor))


async def get_totals(session: AsyncSession, actor: Actor, scope: LoanScope) -> LoanTotals:
    result = await session.execute(await _apply_scope(session, actor, SELECT_TOTALS, scope), get_parameters(actor))
    return LoanTotals.model_validate(result.one())


def get_parameters(actor: Actor) -> dict[str, object]:
    return {"org_id": actor.org_id, "today": get_today(actor.organization.time_zone)}


async def _apply_scope(
    session: AsyncSession, actor: Actor, statement: Select[*tuple[Any, ...]], scope: LoanScope
) -> Select[*tuple[Any, ...]]:
    if actor.is_admin and scope.member_user_id is None:
        return statement
    return statement.where(Loan.borrower_user_id == await resolve_member_id(session, actor, scope.member_user_id))
