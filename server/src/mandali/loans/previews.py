"""Projects schedules. Changes nothing."""

from collections.abc import Iterable
from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import get_today
from mandali.core.errors import ConflictError
from mandali.loans.account import LoanAccount, load_account
from mandali.loans.arithmetic import compute_apr, project_installments
from mandali.loans.limits import check_draft
from mandali.loans.models import Loan
from mandali.loans.queries import load_loan
from mandali.loans.schemas import (
    LoanDraft,
    LoanPreview,
    PlannedInstallment,
    PrepaymentDraft,
    PrepaymentPreview,
    ScheduleRow,
)
from mandali.organizations.access import Actor


def preview_loan(actor: Actor, draft: LoanDraft) -> LoanPreview:
    today = get_today(actor.organization.time_zone)
    check_draft(draft, today)
    loan = build_loan(draft)
    installments = plan_schedule(loan, 1, loan.principal_paise, today)
    return LoanPreview(
        installments=installments,
        disbursement_paise=0 if loan.is_opening else loan.principal_paise - loan.fee_paise,
        total_interest_paise=sum_interest(installments),
        total_payable_paise=loan.principal_paise + sum_interest(installments),
        apr_basis_points=compute_loan_apr(loan),
    )


async def preview_prepayment(
    session: AsyncSession, actor: Actor, loan_id: UUID, draft: PrepaymentDraft
) -> PrepaymentPreview:
    account = await load_account(session, await load_loan(session, actor, loan_id))
    amount_paise = draft.amount_paise or account.unbilled_paise
    check_prepayment(account, amount_paise)
    today = get_today(actor.organization.time_zone)
    current = plan_schedule(account.loan, account.next_number, account.unbilled_paise, today)
    remaining = plan_schedule(account.loan, account.next_number, account.unbilled_paise - amount_paise, today)
    return PrepaymentPreview(
        amount_paise=amount_paise,
        open_paise=account.open_paise,
        payable_paise=amount_paise + account.open_paise,
        interest_saved_paise=sum_interest(current) - sum_interest(remaining),
        removed_installment_count=len(current) - len(remaining),
        installments=remaining,
    )


def build_loan(draft: LoanDraft) -> Loan:
    """Return an unsaved loan that has only the terms of `draft`."""
    return Loan(**{field_name: getattr(draft, field_name) for field_name in LoanDraft.model_fields})


def plan_schedule(loan: Loan, first_number: int, unbilled_paise: int, today: date) -> list[PlannedInstallment]:
    installments = []
    for number, amounts in enumerate(project_installments(loan.terms, first_number, unbilled_paise), first_number):
        unbilled_paise -= amounts.principal_paise
        due_date = loan.get_due_date(number, today)
        installments.append(
            PlannedInstallment(number=number, due_date=due_date, balance_paise=unbilled_paise, **amounts._asdict())
        )
    return installments


def compute_loan_apr(loan: Loan) -> int:
    return compute_apr(loan.principal_paise - loan.fee_paise, project_installments(loan.terms, 1, loan.principal_paise))


def sum_interest(installments: Iterable[PlannedInstallment | ScheduleRow]) -> int:
    return sum(installment.interest_paise for installment in installments)


def require_active(account: LoanAccount) -> None:
    if not account.is_active:
        raise ConflictError("loan_not_active", f"Loan {account.loan.id} has not started, or has ended.")


def check_prepayment(account: LoanAccount, amount_paise: int) -> None:
    require_active(account)
    if account.unbilled_paise == 0:
        raise ConflictError("loan_fully_billed", f"Loan {account.loan.id} has no unbilled principal.")
    if amount_paise > account.unbilled_paise:
        message = f"amountPaise {amount_paise} exceeds the unbilled principal {account.unbilled_paise}."
        raise ConflictError("loan_prepayment_too_large", message, {"maxPaise": account.unbilled_paise})
