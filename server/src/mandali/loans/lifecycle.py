"""Starts and stops a loan as its dues are settled, released and waived."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import to_local_date
from mandali.core.errors import ConflictError
from mandali.ledger.contract_dues import cancel_dues, close_dues
from mandali.ledger.due_listeners import register_due_listener
from mandali.ledger.models import LOAN_CATEGORIES, Due, DueCategory
from mandali.loans.account import LoanAccount, load_account
from mandali.loans.billing import bill_loan
from mandali.loans.models import Loan
from mandali.organizations.access import Actor


@register_due_listener(LOAN_CATEGORIES)
async def update_loans(session: AsyncSession, actor: Actor, dues: list[Due]) -> None:
    disbursements = {due.contract_id: due for due in dues if due.category is DueCategory.LOAN_DISBURSEMENT}
    loan_ids = {due.contract_id for due in dues}
    loans = await session.scalars(select(Loan).where(Loan.org_id == actor.org_id, Loan.id.in_(loan_ids)))
    for loan in loans.all():
        if disbursement := disbursements.get(loan.id):
            if disbursement.settled_at and loan.start_date is None:
                loan.start_date = to_local_date(disbursement.settled_at, actor.organization.time_zone)
            elif disbursement.open_paise and loan.start_date:
                await undo_start(session, actor, loan)
        account = await bill_loan(session, actor.organization, loan)
        if loan.written_off_at:
            await waive_open_dues(session, actor, account)


async def undo_start(session: AsyncSession, actor: Actor, loan: Loan) -> None:
    account = await load_account(session, loan)
    if loan.written_off_at:
        raise ConflictError("loan_has_write_off", f"Loan {loan.id} is written off.")
    if any(due.settled_paise for due in account.dues):
        raise ConflictError("loan_has_repayments", f"Loan {loan.id} has repayments; reverse those first.")
    if any(due.waived_paise for due in account.principal_dues):
        raise ConflictError("loan_has_write_off", f"Loan {loan.id} has waived principal.")
    await cancel_dues(session, account.dues, actor_user_id=actor.user_id, reason=loan.reason)
    for installment in account.installments:
        installment.record.is_cancelled = True
    loan.start_date = loan.next_billing_date = None


async def waive_open_dues(session: AsyncSession, actor: Actor, account: LoanAccount) -> None:
    await close_dues(
        session, account.dues, actor_user_id=actor.user_id, reason=account.loan.reason, is_cancellation=False
    )
