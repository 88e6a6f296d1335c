"""Creates the dues of installments, and waives overcharged interest. Writes require the organization lock."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import get_day_start, get_now, get_today
from mandali.core.resources import Resources
from mandali.ledger.access import publish_record
from mandali.ledger.contract_dues import ContractDue, insert_contract_dues
from mandali.ledger.models import Due, DueCategory
from mandali.ledger.waivers import add_waiver
from mandali.loans.account import LoanAccount, load_account
from mandali.loans.arithmetic import Amounts, plan_installment
from mandali.loans.models import LEAD_TIME, InstallmentKind, Loan, LoanInstallment
from mandali.organizations.access import Actor
from mandali.organizations.jobs import run_per_organization
from mandali.organizations.models import Organization


async def bill_organizations(resources: Resources) -> None:
    # A local date is at most one day ahead of the UTC date.
    statement = select(Loan.org_id).where(Loan.next_billing_date <= get_now().date() + timedelta(days=1)).distinct()
    await run_per_organization(resources, statement, bill_organization)


async def bill_organization(session: AsyncSession, organization: Organization) -> None:
    today = get_today(organization.time_zone)
    loans = await session.scalars(select(Loan).where(Loan.org_id == organization.id, Loan.next_billing_date <= today))
    for loan in loans.all():
        await bill_loan(session, organization, loan)


async def bill_loan(session: AsyncSession, organization: Organization, loan: Loan) -> LoanAccount:
    """Idempotent. Missed installments are billed oldest first, each as it would have been on its billing date."""
    today = get_today(organization.time_zone)
    while True:
        account = await load_account(session, loan)
        if await _waive_overcharges(session, account):
            continue
        if loan.start_date is None or loan.written_off_at:
            loan.next_billing_date = None
            return account
        due_date = loan.get_due_date(account.next_number, today)
        billed_at = get_day_start(due_date - LEAD_TIME, organization.time_zone)
        unrepaid_paise = account.get_unrepaid_paise(billed_at)
        amounts = plan_installment(loan.terms, account.next_number, account.unbilled_paise, unrepaid_paise)
        loan.next_billing_date = billed_at.date() if account.unbilled_paise or amounts.interest_paise else None
        if loan.next_billing_date is None or loan.next_billing_date > today:
            return account
        installment = LoanInstallment(
            id=uuid4(),
            kind=InstallmentKind.SCHEDULED,
            number=account.next_number,
            due_date=due_date,
            billed_at=billed_at,
        )
        await insert_installment(session, organization, loan, installment, amounts)


async def insert_installment(
    session: AsyncSession,
    organization: Organization,
    loan: Loan,
    installment: LoanInstallment,
    amounts: Amounts,
    actor: Actor | None = None,
) -> None:
    """`actor` is None for a scheduled installment."""
    categories = (DueCategory.LOAN_PRINCIPAL, DueCategory.LOAN_INTEREST)
    dues = [
        ContractDue(loan.id, loan.borrower_user_id, amount_paise, category, installment.due_date)
        for category, amount_paise in zip(categories, amounts, strict=True)
        if amount_paise
    ]
    created_by = actor.user_id if actor else loan.decided_by or loan.created_by
    due_ids = await insert_contract_dues(
        session, organization, dues, record_id=loan.id, created_by=created_by, is_job=actor is None
    )
    installment.org_id, installment.loan_id = loan.org_id, loan.id
    installment.principal_due_id = due_ids[0] if amounts.principal_paise else None
    installment.interest_due_id = due_ids[-1] if amounts.interest_paise else None
    session.add(installment)


async def _waive_overcharges(session: AsyncSession, account: LoanAccount) -> bool:
    """Return whether anything was waived. An overcharge that is already paid is credited to other open dues."""
    has_waived = False
    for installment in account.installments:
        overcharge_paise = account.get_overcharge(installment)
        if overcharge_paise == 0:
            continue
        for due in [installment.interest_due, *_list_creditable_dues(account)]:
            if due and (waived_paise := min(overcharge_paise, due.open_paise)):
                await add_waiver(session, None, due, waived_paise, None)
                await publish_record(session, due)
                installment.record.corrected_paise += waived_paise
                overcharge_paise -= waived_paise
                has_waived = True
    return has_waived


def _list_creditable_dues(account: LoanAccount) -> list[Due]:
    """Principal takes a credit only when it is all billed, so that no scheduled interest is left to take it."""
    interest_dues = [installment.interest_due for installment in account.installments if installment.interest_due]
    return interest_dues if account.unbilled_paise else interest_dues + account.principal_dues
