"""The accounts and columns of a journal entry, and the settlements from which several entries are derived."""

import enum
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Select,
    Text,
    Uuid,
    and_,
    cast,
    false,
    literal_column,
    null,
    select,
    true,
    type_coerce,
    union_all,
)
from sqlalchemy import Enum as EnumType
from sqlalchemy.sql.expression import SQLColumnExpression

from mandali.core.queries import to_literal
from mandali.ledger.models import Allocation, Due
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


def is_of_due(columns: Any) -> ColumnElement[bool]:
    return and_(columns.org_id == Due.org_id, columns.due_id == Due.id)


def _to_enum_column(value: Expression | str | None, members: type[enum.StrEnum]) -> ColumnElement[Any]:
    column_type = EnumType(members, native_enum=False, values_callable=lambda items: [item.value for item in items])
    return type_coerce(cast(to_literal(value) if isinstance(value, str) else value, Text), column_type)


def select_entries(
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


def _select_settlements(*, is_reversal: bool) -> Entries:
    return select(
        Allocation.org_id,
        Allocation.payment_id,
        Allocation.due_id,
        (Allocation.released_at if is_reversal else Allocation.effective_at).label("occurred_at"),
        (true() if is_reversal else false()).label("is_reversal"),
        (-Allocation.amount_paise if is_reversal else Allocation.amount_paise).label("amount_paise"),
    )


ZERO: ColumnElement[int] = literal_column("0::bigint")
# A row for each allocation and for its release. `occurred_at` is null for a release that has not happened.
SETTLEMENTS = union_all(_select_settlements(is_reversal=False), _select_settlements(is_reversal=True)).subquery(
    "settlements"
)
