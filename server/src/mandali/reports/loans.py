"""Loans outstanding and portfolio at risk at the end of a date, from the journal's `loans` account."""

from datetime import date
from uuid import UUID

from sqlalchemy import Integer, exists, func, select, type_coerce
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.pagination import BigInt, SortKey, fetch_page
from mandali.core.queries import parse_rows
from mandali.ledger.aggregates import sum_paise
from mandali.ledger.balances import SELECT_MEMBERS
from mandali.ledger.models import Due, DueCategory
from mandali.ledger.parameters import ORG_ID
from mandali.loans.models import Loan
from mandali.organizations.models import Membership, Organization
from mandali.reports.arrears import TO_DATE, select_overdue
from mandali.reports.entries import Account
from mandali.reports.journal import JOURNAL
from mandali.reports.member_accounts import sum_debit_balance
from mandali.reports.periods import END, force_custom_plans, get_cutoff_parameters
from mandali.reports.schemas import CutoffPageQuery, LoansReport, OutstandingLoan

RISK_THRESHOLD_DAYS = 30

PRINCIPAL_PAISE = sum_debit_balance(Account.LOANS)
PRINCIPALS = (
    select(JOURNAL.c.contract_id, JOURNAL.c.member_user_id, PRINCIPAL_PAISE.label("outstanding_paise"))
    .where(JOURNAL.c.contract_id.is_not(None), JOURNAL.c.occurred_at < END)
    .group_by(JOURNAL.c.contract_id, JOURNAL.c.member_user_id)
    .having(PRINCIPAL_PAISE != 0)
    .subquery("principals")
)
OVERDUE = select_overdue(
    "contract_id",
    Due.contract_id.is_not(None),
    Due.category.in_([DueCategory.LOAN_PRINCIPAL, DueCategory.LOAN_INTEREST]),
)
ARREARS = (
    select(
        OVERDUE.c.contract_id,
        sum_paise(OVERDUE.c.open_paise).label("overdue_paise"),
        type_coerce(TO_DATE - func.min(OVERDUE.c.due_date), Integer).label("overdue_days"),
    )
    .group_by(OVERDUE.c.contract_id)
    .subquery("loan_arrears")
)
OVERDUE_DAYS = func.coalesce(ARREARS.c.overdue_days, 0)
IS_AT_RISK = OVERDUE_DAYS > RISK_THRESHOLD_DAYS
IS_OF_LOAN = ARREARS.c.contract_id == PRINCIPALS.c.contract_id

SELECT_TOTALS = select(
    exists().where(Loan.org_id == ORG_ID).label("has_loans"),
    func.count().label("loan_count"),
    sum_paise(PRINCIPALS.c.outstanding_paise).label("outstanding_paise"),
    sum_paise(ARREARS.c.overdue_paise).label("overdue_paise"),
    sum_paise(PRINCIPALS.c.outstanding_paise, OVERDUE_DAYS > 0, ~IS_AT_RISK).label("late_paise"),
    sum_paise(PRINCIPALS.c.outstanding_paise, IS_AT_RISK).label("at_risk_paise"),
).outerjoin_from(PRINCIPALS, ARREARS, IS_OF_LOAN)
SELECT_LOANS = (
    SELECT_MEMBERS.add_columns(
        PRINCIPALS.c.contract_id.label("loan_id"),
        PRINCIPALS.c.outstanding_paise,
        func.coalesce(ARREARS.c.overdue_paise, 0).label("overdue_paise"),
        OVERDUE_DAYS.label("overdue_days"),
        IS_AT_RISK.label("is_at_risk"),
    )
    .join(PRINCIPALS, PRINCIPALS.c.member_user_id == Membership.user_id)
    .outerjoin(ARREARS, IS_OF_LOAN)
)
BY_RISK = SortKey(tuple[BigInt, BigInt, UUID], OVERDUE_DAYS, PRINCIPALS.c.outstanding_paise, PRINCIPALS.c.contract_id)


async def get_loans_report(session: AsyncSession, organization: Organization, query: CutoffPageQuery) -> LoansReport:
    parameters = get_cutoff_parameters(organization, query.date)
    await force_custom_plans(session)
    page = await fetch_page(session, SELECT_LOANS, OutstandingLoan, BY_RISK, query, parameters=parameters)
    return LoansReport(**dict(page), **(await session.execute(SELECT_TOTALS, parameters)).one()._asdict())


async def list_all_loans(session: AsyncSession, organization: Organization, day: date) -> list[OutstandingLoan]:
    await force_custom_plans(session)
    statement = SELECT_LOANS.order_by(*(column.desc() for column in BY_RISK.columns))
    return parse_rows(await session.execute(statement, get_cutoff_parameters(organization, day)), OutstandingLoan)
