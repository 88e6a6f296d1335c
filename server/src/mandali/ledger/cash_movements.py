"""The one definition of what moves cash in hand and the bank balance.

`MOVEMENTS` has a row for each payment and cash entry, and another for its reversal. `cash_paise` and `bank_paise` are
signed, and a transfer has both. Every query of it must filter by `org_id` and `IS_MOVEMENT`.
"""

from typing import Any

from sqlalchemy import ColumnElement, Select, Text, and_, case, cast, false, not_, null, select, true, union_all

from mandali.core.queries import to_literal
from mandali.ledger.aggregates import sum_paise
from mandali.ledger.cash_models import CashAccount, CashEntry, CashEntryKind
from mandali.ledger.models import Direction, Payment, PaymentMethod, PaymentStatus
from mandali.ledger.parameters import ORG_ID


def _select_payments(*, is_reversal: bool) -> Select[*tuple[Any, ...]]:
    is_payout = Payment.direction == to_literal(Direction.FROM_ORG)
    is_cash = Payment.method == to_literal(PaymentMethod.CASH)
    amount_paise = -Payment.amount_paise if is_reversal else Payment.amount_paise
    signed_paise = case((is_payout, -amount_paise), else_=amount_paise)
    return select(
        Payment.org_id,
        Payment.id,
        (Payment.reversed_at if is_reversal else Payment.paid_at).label("occurred_at"),
        (true() if is_reversal else false()).label("is_reversal"),
        Payment.reversed_at,
        cast(case((is_payout, to_literal("payout")), else_=to_literal("payment")), Text).label("kind"),
        Payment.member_user_id,
        Payment.amount_paise,
        case((is_cash, signed_paise), else_=to_literal(0)).label("cash_paise"),
        case((is_cash, to_literal(0)), else_=signed_paise).label("bank_paise"),
        is_cash.label("is_cash"),
        not_(is_cash).label("is_bank"),
        cast(null(), Text).label("head"),
        Payment.note,
        and_(
            Payment.status == to_literal(PaymentStatus.VERIFIED),
            Payment.direction.in_([to_literal(Direction.TO_ORG), to_literal(Direction.FROM_ORG)]),
        ).label("is_posted"),
        # Constant in each branch, so a condition on it skips the other table.
        false().label("is_cash_entry"),
    )


def _select_entries(*, is_reversal: bool) -> Select[*tuple[Any, ...]]:
    is_transfer = CashEntry.kind == to_literal(CashEntryKind.TRANSFER)
    is_outflow = is_transfer | (CashEntry.kind == to_literal(CashEntryKind.EXPENSE))
    amount_paise = -CashEntry.amount_paise if is_reversal else CashEntry.amount_paise

    def get_signed_paise(account: CashAccount) -> ColumnElement[int]:
        own_paise = case((is_outflow, -amount_paise), else_=amount_paise)
        is_own = CashEntry.account == to_literal(account)
        return case((is_own, own_paise), (is_transfer, amount_paise), else_=to_literal(0))

    return select(
        CashEntry.org_id,
        CashEntry.id,
        CashEntry.reversed_at if is_reversal else CashEntry.occurred_at,
        true() if is_reversal else false(),
        CashEntry.reversed_at.label("entry_reversed_at"),
        cast(CashEntry.kind, Text),
        CashEntry.member_user_id,
        CashEntry.amount_paise,
        get_signed_paise(CashAccount.CASH),
        get_signed_paise(CashAccount.BANK),
        is_transfer | (CashEntry.account == to_literal(CashAccount.CASH)),
        is_transfer | (CashEntry.account == to_literal(CashAccount.BANK)),
        cast(CashEntry.head, Text),
        CashEntry.note,
        CashEntry.account.is_not(None),
        true().label("is_cash_entry"),
    )


# The branches have no conditions of their own: only then does PostgreSQL merge their index scans in order.
MOVEMENTS = union_all(
    _select_payments(is_reversal=False),
    _select_payments(is_reversal=True),
    _select_entries(is_reversal=False),
    _select_entries(is_reversal=True),
).subquery("movements")
IS_MOVEMENT = and_(MOVEMENTS.c.is_posted, MOVEMENTS.c.occurred_at.is_not(None))

# A movement and its reversal sum to zero. Leaving out both lets the sum read `ix_payments_balances` alone.
SELECT_ACCOUNT_BALANCES = select(
    sum_paise(MOVEMENTS.c.cash_paise).label("cash_paise"), sum_paise(MOVEMENTS.c.bank_paise).label("bank_paise")
).where(
    MOVEMENTS.c.org_id == ORG_ID, MOVEMENTS.c.is_posted, ~MOVEMENTS.c.is_reversal, MOVEMENTS.c.reversed_at.is_(None)
)
