"""The journal entries of loans and chits that no payment or waiver records."""

from sqlalchemy import (
    case,
    false,
    func,
    select,
    true,
)

from mandali.chits.models import ChitAuction
from mandali.ledger.models import Due, DueCategory, Payment
from mandali.ledger.parameters import ORG_ID
from mandali.loans.models import Loan, LoanStatus
from mandali.reports.entries import SETTLEMENTS, ZERO, Account, Entries, EntryKind, is_of_due, select_entries
from mandali.reports.schemas import Head


def _select_loan_fees() -> Entries:
    """The payout that completes a disbursement posts the fee, and the reversal that reopens it posts the opposite."""
    occurred_at = case((SETTLEMENTS.c.is_reversal, Payment.reversed_at), else_=Payment.paid_at)
    disbursed_paise = func.sum(SETTLEMENTS.c.amount_paise).over(
        partition_by=(Due.creditor_user_id, Due.id), order_by=(occurred_at, Payment.receipt_number)
    )
    fee_after, fee_before = (
        case((total_paise >= Due.amount_paise, Loan.fee_paise), else_=ZERO)
        for total_paise in (disbursed_paise, disbursed_paise - SETTLEMENTS.c.amount_paise)
    )
    changes = (
        select_entries(
            EntryKind.LOAN,
            occurred_at=occurred_at,
            is_reversal=SETTLEMENTS.c.is_reversal,
            head=Head.LOAN_FEE,
            debit=Account.LOANS,
            credit=Account.INCOME,
            amount_paise=fee_after - fee_before,
            member_user_id=Due.creditor_user_id,
            payment_id=Payment.id,
            due_id=Due.id,
            contract_id=Loan.id,
        )
        .where(Loan.org_id == ORG_ID, Loan.fee_paise > 0)
        .where(Due.org_id == Loan.org_id, Due.contract_id == Loan.id, Due.category == DueCategory.LOAN_DISBURSEMENT)
        .where(is_of_due(SETTLEMENTS.c), SETTLEMENTS.c.occurred_at.is_not(None))
        .where(Payment.org_id == ORG_ID, Payment.id == SETTLEMENTS.c.payment_id)
        .subquery("fee_changes")
    )
    return select(changes).where(changes.c.amount_paise != 0)


def _select_opening_loans(*, is_reversal: bool) -> Entries:
    return select_entries(
        EntryKind.LOAN,
        occurred_at=Loan.decided_at if is_reversal else Loan.created_at,
        is_reversal=true() if is_reversal else false(),
        head=Head.OPENING_LOAN,
        debit=Account.LOANS,
        credit=Account.OPENING_RESERVE,
        amount_paise=-Loan.principal_paise if is_reversal else Loan.principal_paise,
        member_user_id=Loan.borrower_user_id,
        contract_id=Loan.id,
    ).where(Loan.org_id == ORG_ID, Loan.is_opening)


def _select_commissions(*, is_reversal: bool) -> Entries:
    occurred_at = ChitAuction.corrected_at if is_reversal else ChitAuction.occurred_at
    return select_entries(
        EntryKind.AUCTION,
        occurred_at=occurred_at,
        is_reversal=true() if is_reversal else false(),
        head=Head.CHIT_COMMISSION,
        debit=Account.CHIT_FUNDS,
        credit=Account.INCOME,
        amount_paise=-ChitAuction.commission_paise if is_reversal else ChitAuction.commission_paise,
    ).where(ChitAuction.org_id == ORG_ID, occurred_at.is_not(None))


CONTRACT_BRANCHES = (
    _select_opening_loans(is_reversal=False),
    _select_opening_loans(is_reversal=True).where(Loan.status == LoanStatus.CANCELLED),
    _select_loan_fees(),
    _select_commissions(is_reversal=False),
    _select_commissions(is_reversal=True),
)
