"""What members' dues to the organization had settled and waived at the parameter `end`."""

from typing import Any

from sqlalchemy import Subquery, and_, select, union_all
from sqlalchemy.sql.expression import ColumnExpressionArgument

from mandali.ledger.aggregates import IS_OWED_TO_ORGANIZATION
from mandali.ledger.models import IS_OPEN, Due, Waiver
from mandali.reports.entries import SETTLEMENTS, ZERO, is_of_due
from mandali.reports.periods import END

DUE_COLUMNS = (
    Due.id,
    Due.debtor_user_id,
    Due.contract_id,
    Due.category,
    Due.due_date,
    Due.effective_date,
    Due.created_at,
)


def select_due_parts(*conditions: ColumnExpressionArgument[bool], is_open_only: bool = False) -> Subquery:
    """Select rows whose sums, per due, are its amounts at `end`: the current amounts, less each later change.

    A cancelled amount counts as neither due nor waived.
    With `is_open_only`, the current amounts of a closed due are left out, so only the sum of `open_paise` is valid.
    """
    is_selected = and_(IS_OWED_TO_ORGANIZATION, Due.created_at < END, *conditions)
    current = _select_amounts(Due.amount_paise, Due.settled_paise, Due.waived_paise).where(is_selected)
    cancellations = _select_amounts(-Waiver.amount_paise, ZERO, -Waiver.amount_paise).where(
        is_selected, is_of_due(Waiver), Waiver.is_cancellation, Waiver.created_at < END
    )
    return union_all(
        *([current.where(IS_OPEN)] if is_open_only else [current, cancellations]),
        _select_amounts(ZERO, -SETTLEMENTS.c.amount_paise, ZERO).where(
            is_selected, is_of_due(SETTLEMENTS.c), SETTLEMENTS.c.occurred_at >= END
        ),
        _select_amounts(ZERO, ZERO, -Waiver.amount_paise).where(
            is_selected, is_of_due(Waiver), Waiver.created_at >= END
        ),
    ).subquery("due_parts")


def _select_amounts(due_paise: Any, settled_paise: Any, waived_paise: Any) -> Any:
    return select(
        *DUE_COLUMNS,
        due_paise.label("due_paise"),
        settled_paise.label("settled_paise"),
        waived_paise.label("waived_paise"),
        (due_paise - settled_paise - waived_paise).label("open_paise"),
    )
