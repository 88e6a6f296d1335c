"""Collects the figures of the annual statement."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.queries import parse_rows
from mandali.core.schemas import ApiModel
from mandali.ledger.balances import SELECT_MEMBERS
from mandali.organizations.access import Actor
from mandali.organizations.models import Membership, Organization
from mandali.reports import statements
from mandali.reports.arrears import DEBTS
from mandali.reports.documents.letterhead import limit_to_today
from mandali.reports.entries import Account
from mandali.reports.journal import JOURNAL
from mandali.reports.member_accounts import sum_credit_balance, sum_debit_balance
from mandali.reports.periods import END, get_cutoff_parameters
from mandali.reports.schemas import BalanceSheet, IncomeStatement, Period, ReceiptsAndPaymentsReport


class MemberBalances(ApiModel):
    member_number: int
    display_name: str
    savings_paise: int
    advance_paise: int
    loan_paise: int
    arrears_paise: int


@dataclass(frozen=True)
class AnnualStatement:
    """`members` is None unless an admin asked for the statement."""

    organization: Organization
    period: Period
    receipts_and_payments: ReceiptsAndPaymentsReport
    income: IncomeStatement
    balance_sheet: BalanceSheet
    members: list[MemberBalances] | None


ACCOUNTS = (
    select(
        JOURNAL.c.member_user_id,
        sum_credit_balance(Account.SAVINGS).label("savings_paise"),
        sum_credit_balance(Account.ADVANCES).label("advance_paise"),
        sum_debit_balance(Account.LOANS).label("loan_paise"),
    )
    .where(JOURNAL.c.occurred_at < END)
    .group_by(JOURNAL.c.member_user_id)
    .subquery("accounts")
)
AMOUNTS = (
    func.coalesce(ACCOUNTS.c.savings_paise, 0).label("savings_paise"),
    func.coalesce(ACCOUNTS.c.advance_paise, 0).label("advance_paise"),
    func.coalesce(ACCOUNTS.c.loan_paise, 0).label("loan_paise"),
    func.coalesce(DEBTS.c.amount_paise, 0).label("arrears_paise"),
)
SELECT_MEMBER_BALANCES = (
    SELECT_MEMBERS.add_columns(*AMOUNTS)
    .outerjoin(ACCOUNTS, ACCOUNTS.c.member_user_id == Membership.user_id)
    .outerjoin(DEBTS, DEBTS.c.debtor_user_id == Membership.user_id)
    .where(or_(*(amount != 0 for amount in AMOUNTS)))
    .order_by(Membership.member_number)
)


async def get_annual_statement(session: AsyncSession, actor: Actor, requested_period: Period) -> AnnualStatement:
    organization, from_date = actor.organization, requested_period.from_date
    period = Period(from_date=from_date, to_date=limit_to_today(organization, from_date, requested_period.to_date))
    return AnnualStatement(
        organization=organization,
        period=period,
        receipts_and_payments=await statements.get_receipts_and_payments(session, organization, period),
        income=await statements.get_income_statement(session, organization, period),
        balance_sheet=await statements.get_balance_sheet(session, organization, period.to_date),
        members=await _list_member_balances(session, organization, period.to_date) if actor.is_admin else None,
    )


async def _list_member_balances(session: AsyncSession, organization: Organization, day: date) -> list[MemberBalances]:
    result = await session.execute(SELECT_MEMBER_BALANCES, get_cutoff_parameters(organization, day))
    return parse_rows(result, MemberBalances)
