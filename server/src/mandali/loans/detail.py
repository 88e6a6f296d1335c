"""Describes one loan: its billed and projected installments, and what the caller may do."""

from datetime import date
from typing import Literal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import get_today
from mandali.ledger.access import needs_other_admin
from mandali.ledger.models import Due
from mandali.ledger.waivers import find_submitted_payout_id
from mandali.loans.account import BilledInstallment, LoanAccount, load_account
from mandali.loans.models import InstallmentKind, Loan, LoanStatus
from mandali.loans.previews import compute_loan_apr, plan_schedule, sum_interest
from mandali.loans.queries import SELECT_LOANS, get_parameters, load_loan
from mandali.loans.schemas import Disbursement, LoanAction, LoanDetail, ScheduleRow
from mandali.organizations.access import Actor
from mandali.organizations.directory import select_member_name

SELECT_DETAIL = SELECT_LOANS.add_columns(
    Loan.original_principal_paise,
    Loan.first_due_date,
    Loan.reason,
    Loan.decided_at,
    Loan.is_self_approved,
    Loan.is_accepted_in_person,
    select_member_name(Loan.org_id, Loan.decided_by).label("decided_by_name"),
)


async def get_loan(session: AsyncSession, actor: Actor, loan_id: UUID) -> LoanDetail:
    return await describe_loan(session, actor, await load_loan(session, actor, loan_id))


async def describe_loan(session: AsyncSession, actor: Actor, loan: Loan) -> LoanDetail:
    row = (await session.execute(SELECT_DETAIL.where(Loan.id == loan.id), get_parameters(actor))).mappings().one()
    account = await load_account(session, loan)
    schedule = _build_schedule(account, get_today(actor.organization.time_zone))
    disbursement = await _load_disbursement(session, loan)
    is_conflicted = actor.is_admin and await needs_other_admin(session, actor, [loan.borrower_user_id])
    return LoanDetail(
        **row,
        needs_other_admin=is_conflicted,
        disbursement=disbursement,
        unbilled_paise=account.unbilled_paise if loan.start_date else 0,
        total_interest_paise=sum_interest(schedule) - sum(item.record.corrected_paise for item in account.installments),
        apr_basis_points=compute_loan_apr(loan),
        schedule=schedule,
        actions=_list_actions(actor, account, disbursement, can_decide=actor.is_admin and not is_conflicted),
    )


async def _load_disbursement(session: AsyncSession, loan: Loan) -> Disbursement | None:
    if loan.disbursement_due_id is None or loan.status is LoanStatus.CANCELLED:
        return None
    due = await session.get_one(Due, (loan.org_id, loan.disbursement_due_id))
    return Disbursement(
        due_id=due.id,
        amount_paise=due.amount_paise,
        open_paise=due.open_paise,
        submitted_payout_id=await find_submitted_payout_id(session, due) if due.open_paise else None,
    )


def _build_schedule(account: LoanAccount, today: date) -> list[ScheduleRow]:
    rows, balance_paise = [], account.loan.principal_paise
    for installment in account.installments:
        record, principal_due, interest_due = installment
        principal_paise = principal_due.amount_paise if principal_due else 0
        balance_paise -= principal_paise
        state = _derive_state(installment, today)
        paid_times = [due.settled_at for due in installment.dues if due.settled_at and state == "paid"]
        rows.append(
            ScheduleRow(
                kind=record.kind,
                number=record.number,
                due_date=record.due_date,
                state=state,
                principal_paise=principal_paise,
                interest_paise=interest_due.amount_paise if interest_due else 0,
                balance_paise=balance_paise,
                paid_paise=sum(due.settled_paise for due in installment.dues),
                waived_paise=sum(due.waived_paise for due in installment.dues),
                open_paise=sum(due.open_paise for due in installment.dues),
                paid_at=max(paid_times, default=None),
                principal_due_id=record.principal_due_id,
                interest_due_id=record.interest_due_id,
                cancellable_prepayment_id=record.id if installment.is_cancellable else None,
            )
        )
    planned = plan_schedule(account.loan, account.next_number, balance_paise, today)
    return rows + [ScheduleRow(kind=InstallmentKind.SCHEDULED, state="upcoming", **dict(item)) for item in planned]


def _derive_state(installment: BilledInstallment, today: date) -> Literal["due", "late", "paid", "waived"]:
    if any(due.open_paise for due in installment.dues):
        return "late" if installment.record.due_date < today else "due"
    main_due = installment.principal_due or installment.interest_due
    return "waived" if main_due and main_due.waived_paise > main_due.settled_paise else "paid"


def _list_actions(
    actor: Actor, account: LoanAccount, disbursement: Disbursement | None, *, can_decide: bool
) -> list[LoanAction]:
    loan = account.loan
    is_requested, is_offered = loan.status is LoanStatus.REQUESTED, loan.status is LoanStatus.OFFERED
    # Zero while a payout awaits verification.
    payable_paise = disbursement.open_paise if disbursement and not disbursement.submitted_payout_id else 0
    is_undisbursed = disbursement is not None and payable_paise == disbursement.amount_paise
    is_untouched = not account.reductions and not any(due.settled_paise for due in account.dues)
    is_undoable = loan.is_opening and account.is_active and is_untouched and can_decide
    conditions: dict[LoanAction, bool] = {
        "approve": is_requested and can_decide,
        "reject": is_requested and can_decide,
        "accept": is_offered,
        "cancel": (is_requested and actor.user_id == loan.borrower_user_id)
        or is_offered
        or is_undisbursed
        or is_undoable,
        "disburse": actor.is_admin and payable_paise > 0,
        "repay": account.open_paise > 0,
        "prepay": actor.is_admin and account.is_active and account.unbilled_paise > 0,
        "write_off": can_decide and account.is_active,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]
