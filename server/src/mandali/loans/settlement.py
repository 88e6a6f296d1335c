"""Bills principal ahead of the schedule: a prepayment, an early closure or a write-off."""

from uuid import UUID, uuid4

from sqlalchemy import any_, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import get_now, get_today
from mandali.core.errors import ConflictError, NotFoundError
from mandali.ledger.contract_dues import cancel_dues
from mandali.ledger.models import IS_SUBMITTED, Due, Payment
from mandali.loans.account import load_account
from mandali.loans.arithmetic import Amounts
from mandali.loans.billing import bill_loan, insert_installment
from mandali.loans.changes import authorize_decision, lock_loan, record_change
from mandali.loans.detail import describe_loan
from mandali.loans.lifecycle import waive_open_dues
from mandali.loans.models import InstallmentKind, Loan, LoanInstallment
from mandali.loans.previews import check_prepayment, require_active
from mandali.loans.schemas import LoanDetail, LoanWriteOff, PrepaymentCancellation, PrepaymentCreate
from mandali.organizations.access import Actor


async def prepay_loan(session: AsyncSession, actor: Actor, loan_id: UUID, request: PrepaymentCreate) -> LoanDetail:
    """Idempotent. Creates a principal due for today, which an ordinary payment settles."""
    loan = await lock_loan(session, actor, loan_id)
    if stored := await session.get(LoanInstallment, (actor.org_id, request.id)):
        if not await _is_same_prepayment(session, stored, loan, request):
            raise ConflictError("id_conflict", f"id {request.id} belongs to a different request.")
    else:
        check_prepayment(await bill_loan(session, actor.organization, loan), request.amount_paise)
        await _bill_principal(session, actor, loan, request.id, InstallmentKind.PREPAYMENT, request.amount_paise)
        await record_change(session, actor, loan, "loan.prepaid", request.amount_paise)
        await bill_loan(session, actor.organization, loan)
    return await describe_loan(session, actor, loan)


async def cancel_prepayment(
    session: AsyncSession, actor: Actor, loan_id: UUID, request: PrepaymentCancellation
) -> LoanDetail:
    """Idempotent. The principal of an unpaid prepayment returns to the schedule."""
    loan = await lock_loan(session, actor, loan_id)
    record = await session.get(LoanInstallment, (actor.org_id, request.prepayment_id))
    if record is None or record.loan_id != loan.id:
        raise NotFoundError("Prepayment", request.prepayment_id)
    for installment in (await load_account(session, loan)).installments:
        if installment.record is record:
            if not installment.is_cancellable:
                raise ConflictError("loan_changed", f"Installment {record.id} is not an unpaid prepayment.")
            await cancel_dues(session, installment.dues, actor_user_id=actor.user_id, reason=None)
            record.is_cancelled = True
            await bill_loan(session, actor.organization, loan)
    return await describe_loan(session, actor, loan)


async def write_off_loan(session: AsyncSession, actor: Actor, loan_id: UUID, request: LoanWriteOff) -> LoanDetail:
    """Idempotent. An advance that names the loan repays principal before the rest is waived."""
    loan = await lock_loan(session, actor, loan_id)
    await authorize_decision(session, actor, loan)
    if loan.written_off_at is None:
        account = await bill_loan(session, actor.organization, loan)
        require_active(account)
        await _refuse_submitted_repayment(session, loan)
        if account.outstanding_paise != request.outstanding_paise:
            message = f"Loan {loan.id} has {account.outstanding_paise} outstanding, not {request.outstanding_paise}."
            raise ConflictError("loan_changed", message)
        loan.written_off_at, loan.reason = get_now(), request.reason
        if account.unbilled_paise:
            await _bill_principal(session, actor, loan, uuid4(), InstallmentKind.WRITE_OFF, account.unbilled_paise)
        account = await bill_loan(session, actor.organization, loan)
        await record_change(session, actor, loan, "loan.written_off", account.outstanding_paise)
        await waive_open_dues(session, actor, account)
    return await describe_loan(session, actor, loan)


async def _refuse_submitted_repayment(session: AsyncSession, loan: Loan) -> None:
    """After a write-off it would settle nothing, and the organization would owe it back as an advance."""
    statement = select(Payment.id).where(
        Payment.org_id == loan.org_id,
        Payment.payer_user_id == loan.borrower_user_id,
        literal(str(loan.id)) == any_(Payment.allocation_targets),
        IS_SUBMITTED,
    )
    if payment_id := await session.scalar(statement.limit(1)):
        raise ConflictError("loan_repayment_pending", f"Payment {payment_id} is submitted; verify or reject it first.")


async def _bill_principal(
    session: AsyncSession, actor: Actor, loan: Loan, installment_id: UUID, kind: InstallmentKind, amount_paise: int
) -> None:
    today = get_today(actor.organization.time_zone)
    installment = LoanInstallment(id=installment_id, kind=kind, due_date=today, billed_at=get_now())
    await insert_installment(session, actor.organization, loan, installment, Amounts(amount_paise, 0), actor)


async def _is_same_prepayment(
    session: AsyncSession, stored: LoanInstallment, loan: Loan, request: PrepaymentCreate
) -> bool:
    if stored.loan_id != loan.id or stored.kind is not InstallmentKind.PREPAYMENT:
        return False
    return (await session.get_one(Due, (loan.org_id, stored.principal_due_id))).amount_paise == request.amount_paise
