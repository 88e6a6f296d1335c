"""The SQL expressions from which balances are computed."""

from typing import Any

from sqlalchemy import BigInteger, ColumnElement, and_, cast, func, select, true, union_all
from sqlalchemy.sql.expression import ColumnExpressionArgument, SQLColumnExpression

from mandali.core.queries import to_literal
from mandali.ledger.cash_models import CashEntry
from mandali.ledger.models import Due, DueCategory, Payment
from mandali.ledger.parameters import ORG_ID, TODAY, USER_ID


def sum_paise(amount: SQLColumnExpression[int], *conditions: ColumnExpressionArgument[bool]) -> ColumnElement[int]:
    total = func.sum(amount).filter(*conditions) if conditions else func.sum(amount)
    return cast(func.coalesce(total, 0), BigInteger)


def join_single_rows(*statements: Any) -> Any:
    first, *others = (statement.subquery() for statement in statements)
    joined = select(first, *others).select_from(first)
    for other in others:
        joined = joined.join(other, true())
    return joined


IS_PAYER, IS_PAYEE = Payment.payer_user_id == USER_ID, Payment.payee_user_id == USER_ID
IS_DEBTOR, IS_CREDITOR = Due.debtor_user_id == USER_ID, Due.creditor_user_id == USER_ID
IS_TO_ORGANIZATION = Payment.payee_user_id.is_(None)
IS_OWED_TO_ORGANIZATION = and_(Due.org_id == ORG_ID, Due.creditor_user_id.is_(None))
IS_PAST_DUE = Due.due_date < TODAY
IS_SAVINGS = and_(IS_DEBTOR, Due.category == DueCategory.SAVINGS)
IS_WITHDRAWAL = and_(IS_CREDITOR, Due.category == DueCategory.SAVINGS_WITHDRAWAL)

# The signed terms of every member's savings: settled `savings` dues, settled withdrawals and opening savings.
SAVINGS_TERMS = union_all(
    select(Due.debtor_user_id.label("user_id"), Due.settled_paise.label("amount_paise")).where(
        Due.org_id == ORG_ID, Due.category == to_literal(DueCategory.SAVINGS)
    ),
    select(Due.creditor_user_id, -Due.settled_paise).where(
        Due.org_id == ORG_ID, Due.debtor_user_id.is_(None), Due.category == DueCategory.SAVINGS_WITHDRAWAL
    ),
    select(CashEntry.member_user_id, CashEntry.amount_paise).where(
        CashEntry.org_id == ORG_ID, CashEntry.member_user_id.is_not(None), CashEntry.reversed_at.is_(None)
    ),
).subquery("savings_terms")
SELECT_GROUP_SAVINGS = select(sum_paise(SAVINGS_TERMS.c.amount_paise).label("savings_paise"))
SAVINGS_PAISE = SELECT_GROUP_SAVINGS.where(SAVINGS_TERMS.c.user_id == USER_ID).scalar_subquery()
