"""Creates the dues of installments, and corrects their interest. Writes require the organization lock."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import get_day_start, get_now, get_today
from mandali.core.resources import Resources
from mandali.ledger.access import publish_record
from mandali.ledger.allocation import allocate_advances, reopen_due, settle_dues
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
        if await _correct_interest(session, organization, account):
            continue
        if loan.start_date is None or loan.written_off_at:
            loan.next_billing_date = None
            return account
        due_date = loan.get_due_date(account.next_number, today)
        billed_at = get_day_start(due_date - LEAD_TIME, organization.time_zone)
        balance_paise = account.get_balance_paise(billed_at)
        amounts = plan_installment(loan.terms, account.next_number, account.unbilled_paise, balance_paise)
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
    """`actor` is None for a scheduled installment and for an adjustment."""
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


async def _correct_interest(session: AsyncSession, organization: Organization, account: LoanAccount) -> bool:
    """Correct the first installment whose balance has changed since its billing; return whether there was one."""
    loan = account.loan
    for scheduled, _, _ in account.installments:
        if scheduled.number is None:
            continue
        billed_at = scheduled.billed_at
        expected_paise = loan.terms.compute_interest(scheduled.number, account.get_balance_paise(billed_at))
        charges = [(record, due) for record, _, due in account.installments if due and record.billed_at == billed_at]
        # Interest that an admin forgave is neither billed again nor returned.
        missing_paise = expected_paise - sum(due.amount_paise - record.corrected_paise for record, due in charges)
        excess_paise = sum(due.amount_paise - due.waived_paise for _, due in charges) - expected_paise
        if missing_paise > 0:
            today = get_today(organization.time_zone)
            record = LoanInstallment(id=uuid4(), kind=InstallmentKind.ADJUSTMENT, due_date=today, billed_at=billed_at)
            await insert_installment(session, organization, loan, record, Amounts(0, missing_paise))
            return True
        for record, due in reversed(charges):
            if (waived_paise := min(excess_paise, due.amount_paise - due.waived_paise)) > 0:
                record.corrected_paise += waived_paise
                await _waive_overcharge(session, account, due, waived_paise)
                return True
    return False


async def _waive_overcharge(session: AsyncSession, account: LoanAccount, due: Due, amount_paise: int) -> None:
    """The part that was already paid settles the loan's open dues, and the rest becomes an advance."""
    settled_at = due.settled_at
    payments = await reopen_due(session, due, amount_paise)
    await add_waiver(session, None, due, amount_paise, None)
    due.settled_at = settled_at if due.settled_paise else None
    await publish_record(session, due)
    for payment in payments:
        settle_dues(session, payment, account.dues, get_now())
        await publish_record(session, payment)
    await allocate_advances(session, due.org_id, [account.loan.borrower_user_id])
