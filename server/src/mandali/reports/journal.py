"""The organization's double-entry journal, derived on read from the ledger, the cash book, loans and auctions.

A row of `JOURNAL` debits one account and credits another with `amount_paise`. A reversal repeats the accounts of
the row that it undoes, with the opposite sign. Every statement takes the parameter `org_id`.
"""

import enum
from collections.abc import Mapping
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Select,
    Text,
    Uuid,
    and_,
    case,
    cast,
    exists,
    false,
    func,
    literal_column,
    null,
    or_,
    select,
    true,
    type_coerce,
    union_all,
)
from sqlalchemy import Enum as EnumType
from sqlalchemy.sql.expression import SQLColumnExpression

from mandali.chits.models import ChitAuction
from mandali.core.queries import to_literal
from mandali.ledger.aggregates import IS_OWED_TO_ORGANIZATION
from mandali.ledger.cash_models import CashEntry, CashEntryKind
from mandali.ledger.cash_movements import IS_MOVEMENT, MOVEMENTS
from mandali.ledger.models import Allocation, Due, DueCategory, Payment, Waiver
from mandali.ledger.parameters import ORG_ID
from mandali.loans.models import Loan
from mandali.reports.periods import START
from mandali.reports.schemas import Head

Expression = SQLColumnExpression[Any]
Entries = Select[*tuple[Any, ...]]


class Account(enum.StrEnum):
    CASH = "cash"
    BANK = "bank"
    LOANS = "loans"
    SAVINGS = "savings"
    ADVANCES = "advances"
    CHIT_FUNDS = "chit_funds"
    GRANTS = "grants"
    OPENING_RESERVE = "opening_reserve"
    INCOME = "income"
    EXPENSES = "expenses"


class EntryKind(enum.StrEnum):
    PAYMENT = "payment"
    PAYOUT = "payout"
    ALLOCATION = "allocation"
    WAIVER = "waiver"
    CASH_ENTRY = "cash_entry"
    LOAN = "loan"
    AUCTION = "auction"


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


def is_of_due(columns: Any) -> ColumnElement[bool]:
    return and_(columns.org_id == Due.org_id, columns.due_id == Due.id)


def _map_to_account(key: Expression, accounts: Mapping[str, Account], default: Account) -> Expression:
    choices = [(key == to_literal(value), to_literal(account)) for value, account in accounts.items()]
    return case(*choices, else_=to_literal(default))


def _to_enum_column(value: Expression | str | None, members: type[enum.StrEnum]) -> ColumnElement[Any]:
    column_type = EnumType(members, native_enum=False, values_callable=lambda items: [item.value for item in items])
    return type_coerce(cast(to_literal(value) if isinstance(value, str) else value, Text), column_type)


def _select_entries(
    kind: EntryKind,
    *,
    occurred_at: Expression,
    is_reversal: Expression,
    head: Expression | Head | None,
    debit: Expression | Account,
    credit: Expression | Account,
    amount_paise: Expression,
    **ids: Expression,
) -> Entries:
    """Every branch has the same SQL types: only then does PostgreSQL push a condition into the union."""
    return select(
        occurred_at.label("occurred_at"),
        _to_enum_column(kind, EntryKind).label("kind"),
        is_reversal.label("is_reversal"),
        _to_enum_column(head, Head).label("head"),
        _to_enum_column(debit, Account).label("debit_account"),
        _to_enum_column(credit, Account).label("credit_account"),
        amount_paise.label("amount_paise"),
        *(
            ids.get(name, cast(null(), Uuid)).label(name)
            for name in ("member_user_id", "payment_id", "due_id", "cash_entry_id", "contract_id")
        ),
    )


def _select_movements(kind: EntryKind, *conditions: ColumnElement[bool], **columns: Any) -> Entries:
    is_of_source = MOVEMENTS.c.is_cash_entry if kind is EntryKind.CASH_ENTRY else ~MOVEMENTS.c.is_cash_entry
    return _select_entries(
        kind,
        occurred_at=MOVEMENTS.c.occurred_at,
        is_reversal=MOVEMENTS.c.is_reversal,
        member_user_id=MOVEMENTS.c.member_user_id,
        **columns,
    ).where(MOVEMENTS.c.org_id == ORG_ID, IS_MOVEMENT, is_of_source, *conditions)


def _select_opening_savings(*, is_reversal: bool) -> Entries:
    occurred_at = CashEntry.reversed_at if is_reversal else CashEntry.occurred_at
    return _select_entries(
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


def _select_settlements(*, is_reversal: bool) -> Entries:
    return select(
        Allocation.org_id,
        Allocation.payment_id,
        Allocation.due_id,
        (Allocation.released_at if is_reversal else Allocation.effective_at).label("occurred_at"),
        (true() if is_reversal else false()).label("is_reversal"),
        (-Allocation.amount_paise if is_reversal else Allocation.amount_paise).label("amount_paise"),
    )


def _select_waivers(*conditions: ColumnElement[bool], **columns: Any) -> Entries:
    return _select_entries(
        EntryKind.WAIVER,
        occurred_at=Waiver.created_at,
        is_reversal=false(),
        amount_paise=Waiver.amount_paise,
        due_id=Waiver.due_id,
        contract_id=Due.contract_id,
        **columns,
    ).where(Waiver.org_id == ORG_ID, is_of_due(Waiver), *conditions)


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
        _select_entries(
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


def _select_commissions(*, is_reversal: bool) -> Entries:
    occurred_at = ChitAuction.corrected_at if is_reversal else ChitAuction.occurred_at
    return _select_entries(
        EntryKind.AUCTION,
        occurred_at=occurred_at,
        is_reversal=true() if is_reversal else false(),
        head=Head.CHIT_COMMISSION,
        debit=Account.CHIT_FUNDS,
        credit=Account.INCOME,
        amount_paise=-ChitAuction.commission_paise if is_reversal else ChitAuction.commission_paise,
    ).where(ChitAuction.org_id == ORG_ID, occurred_at.is_not(None))


ZERO: ColumnElement[int] = literal_column("0::bigint")
# A row for each allocation and for its release. `occurred_at` is null for a release that has not happened.
SETTLEMENTS = union_all(_select_settlements(is_reversal=False), _select_settlements(is_reversal=True)).subquery(
    "settlements"
)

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
    _select_entries(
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
    _select_entries(
        EntryKind.LOAN,
        occurred_at=Loan.created_at,
        is_reversal=false(),
        head=Head.OPENING_LOAN,
        debit=Account.LOANS,
        credit=Account.OPENING_RESERVE,
        amount_paise=Loan.principal_paise,
        member_user_id=Loan.borrower_user_id,
        contract_id=Loan.id,
    ).where(Loan.org_id == ORG_ID, Loan.is_opening),
    _select_loan_fees(),
    _select_commissions(is_reversal=False),
    _select_commissions(is_reversal=True),
)
JOURNAL = union_all(*BRANCHES).subquery("journal")
IS_IN_PERIOD = JOURNAL.c.occurred_at >= START
