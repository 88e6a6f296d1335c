"""The organization's double-entry journal, derived on read from the ledger, the cash book, loans and auctions.

A row of `JOURNAL` debits one account and credits another with `amount_paise`. A reversal repeats the accounts of
the row that it undoes, with the opposite sign. Every statement takes the parameter `org_id`.
"""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import (
    ColumnElement,
    and_,
    case,
    exists,
    false,
    func,
    or_,
    true,
    union_all,
)

from mandali.core.queries import to_literal
from mandali.ledger.aggregates import IS_OWED_TO_ORGANIZATION
from mandali.ledger.cash_models import CashEntry, CashEntryKind
from mandali.ledger.cash_movements import IS_MOVEMENT, MOVEMENTS
from mandali.ledger.models import Allocation, Due, DueCategory, Payment, Waiver
from mandali.ledger.parameters import ORG_ID
from mandali.reports.contract_entries import CONTRACT_BRANCHES
from mandali.reports.entries import SETTLEMENTS, Account, Entries, EntryKind, Expression, is_of_due, select_entries
from mandali.reports.periods import START
from mandali.reports.schemas import Head

# A due of another category is income.
ACCOUNTS_BY_CATEGORY: dict[str, Account] = {
    DueCategory.SAVINGS: Account.SAVINGS,
    DueCategory.SAVINGS_WITHDRAWAL: Account.SAVINGS,
    DueCategory.ADVANCE_REFUND: Account.ADVANCES,
    DueCategory.LOAN_PRINCIPAL: Account.LOANS,
    DueCategory.LOAN_DISBURSEMENT: Account.LOANS,
    DueCategory.CHIT_INSTALLMENT: Account.CHIT_FUNDS,
    DueCategory.CHIT_PRIZE: Account.CHIT_FUNDS,
}
ACCOUNTS_BY_INFLOW_KIND: dict[str, Account] = {
    CashEntryKind.INCOME: Account.INCOME,
    CashEntryKind.GRANT: Account.GRANTS,
    CashEntryKind.OPENING_BALANCE: Account.OPENING_RESERVE,
}


def _map_to_account(key: Expression, accounts: Mapping[str, Account], default: Account) -> Expression:
    choices = [(key == to_literal(value), to_literal(account)) for value, account in accounts.items()]
    return case(*choices, else_=to_literal(default))


def _select_movements(kind: EntryKind, *conditions: ColumnElement[bool], **columns: Any) -> Entries:
    is_of_source = MOVEMENTS.c.is_cash_entry if kind is EntryKind.CASH_ENTRY else ~MOVEMENTS.c.is_cash_entry
    return select_entries(
        kind,
        occurred_at=MOVEMENTS.c.occurred_at,
        is_reversal=MOVEMENTS.c.is_reversal,
        member_user_id=MOVEMENTS.c.member_user_id,
        **columns,
    ).where(MOVEMENTS.c.org_id == ORG_ID, IS_MOVEMENT, is_of_source, *conditions)


def _select_opening_savings(*, is_reversal: bool) -> Entries:
    occurred_at = CashEntry.reversed_at if is_reversal else CashEntry.occurred_at
    return select_entries(
        EntryKind.CASH_ENTRY,
        occurred_at=occurred_at,
        is_reversal=true() if is_reversal else false(),
        head=Head.OPENING_BALANCE,
        debit=Account.OPENING_RESERVE,
        credit=Account.SAVINGS,
        amount_paise=-CashEntry.amount_paise if is_reversal else CashEntry.amount_paise,
        member_user_id=CashEntry.member_user_id,
        cash_entry_id=CashEntry.id,
    ).where(CashEntry.org_id == ORG_ID, CashEntry.kind == CashEntryKind.OPENING_SAVINGS, occurred_at.is_not(None))


def _select_waivers(*conditions: ColumnElement[bool], **columns: Any) -> Entries:
    return select_entries(
        EntryKind.WAIVER,
        occurred_at=Waiver.created_at,
        is_reversal=false(),
        amount_paise=Waiver.amount_paise,
        due_id=Waiver.due_id,
        contract_id=Due.contract_id,
        **columns,
    ).where(Waiver.org_id == ORG_ID, is_of_due(Waiver), *conditions)


FUND_ACCOUNT = case((MOVEMENTS.c.is_cash, to_literal(Account.CASH)), else_=to_literal(Account.BANK))
INFLOW_PAISE = MOVEMENTS.c.cash_paise + MOVEMENTS.c.bank_paise
CASH_ENTRY_HEAD = func.coalesce(MOVEMENTS.c.head, MOVEMENTS.c.kind)
# The member repays an advance that was refunded before its payment was reversed.
IS_REFUND_SHORTFALL = and_(Due.category == to_literal(DueCategory.OTHER), Due.source_payment_id.is_not(None))
OWED_ACCOUNT = case(
    (IS_REFUND_SHORTFALL, to_literal(Account.ADVANCES)),
    else_=_map_to_account(Due.category, ACCOUNTS_BY_CATEGORY, Account.INCOME),
)
# The refund's payout was reversed after its source payment, so the waiver has no advance to restore.
IS_FORFEITED_REFUND = and_(
    Due.category == DueCategory.ADVANCE_REFUND,
    exists().where(
        is_of_due(Allocation),
        Payment.org_id == Due.org_id,
        Payment.id == Due.source_payment_id,
        Allocation.released_at.between(Payment.reversed_at, Waiver.created_at),
    ),
)

BRANCHES = (
    _select_movements(
        EntryKind.PAYMENT,
        MOVEMENTS.c.kind == to_literal("payment"),
        head=Head.ADVANCE,
        debit=FUND_ACCOUNT,
        credit=Account.ADVANCES,
        amount_paise=INFLOW_PAISE,
        payment_id=MOVEMENTS.c.id,
    ),
    _select_movements(
        EntryKind.PAYOUT,
        MOVEMENTS.c.kind == to_literal("payout"),
        and_(Payment.org_id == MOVEMENTS.c.org_id, Payment.id == MOVEMENTS.c.id, Payment.payer_user_id.is_(None)),
        is_of_due(Payment),
        head=Due.category,
        debit=_map_to_account(Due.category, ACCOUNTS_BY_CATEGORY, Account.EXPENSES),
        credit=FUND_ACCOUNT,
        amount_paise=-INFLOW_PAISE,
        payment_id=MOVEMENTS.c.id,
        due_id=Due.id,
        contract_id=Due.contract_id,
    ),
    select_entries(
        EntryKind.ALLOCATION,
        occurred_at=SETTLEMENTS.c.occurred_at,
        is_reversal=SETTLEMENTS.c.is_reversal,
        head=case((IS_REFUND_SHORTFALL, to_literal(Head.ADVANCE)), else_=Due.category),
        debit=Account.ADVANCES,
        credit=OWED_ACCOUNT,
        amount_paise=SETTLEMENTS.c.amount_paise,
        member_user_id=Due.debtor_user_id,
        payment_id=SETTLEMENTS.c.payment_id,
        due_id=SETTLEMENTS.c.due_id,
        contract_id=Due.contract_id,
    ).where(IS_OWED_TO_ORGANIZATION, is_of_due(SETTLEMENTS.c), SETTLEMENTS.c.occurred_at.is_not(None)),
    _select_waivers(
        or_(IS_REFUND_SHORTFALL, Due.category.in_([DueCategory.LOAN_PRINCIPAL, DueCategory.CHIT_INSTALLMENT])),
        ~Waiver.is_cancellation,
        head=Head.WRITE_OFF,
        debit=Account.EXPENSES,
        credit=OWED_ACCOUNT,
        member_user_id=Due.debtor_user_id,
    ),
    _select_waivers(
        IS_FORFEITED_REFUND,
        head=Head.OTHER,
        debit=Account.ADVANCES,
        credit=Account.INCOME,
        member_user_id=Due.creditor_user_id,
    ),
    _select_movements(
        EntryKind.CASH_ENTRY,
        MOVEMENTS.c.kind.in_([to_literal(kind) for kind in ACCOUNTS_BY_INFLOW_KIND]),
        head=CASH_ENTRY_HEAD,
        debit=FUND_ACCOUNT,
        credit=_map_to_account(MOVEMENTS.c.kind, ACCOUNTS_BY_INFLOW_KIND, Account.INCOME),
        amount_paise=INFLOW_PAISE,
        cash_entry_id=MOVEMENTS.c.id,
    ),
    _select_movements(
        EntryKind.CASH_ENTRY,
        MOVEMENTS.c.kind == to_literal(CashEntryKind.EXPENSE),
        head=CASH_ENTRY_HEAD,
        debit=Account.EXPENSES,
        credit=FUND_ACCOUNT,
        amount_paise=-INFLOW_PAISE,
        cash_entry_id=MOVEMENTS.c.id,
    ),
    _select_movements(
        EntryKind.CASH_ENTRY,
        MOVEMENTS.c.kind == to_literal(CashEntryKind.TRANSFER),
        head=None,
        debit=Account.BANK,
        credit=Account.CASH,
        amount_paise=MOVEMENTS.c.bank_paise,
        cash_entry_id=MOVEMENTS.c.id,
    ),
    _select_opening_savings(is_reversal=False),
    _select_opening_savings(is_reversal=True),
    *CONTRACT_BRANCHES,
)
JOURNAL = union_all(*BRANCHES).subquery("journal")
IS_IN_PERIOD = JOURNAL.c.occurred_at >= START
