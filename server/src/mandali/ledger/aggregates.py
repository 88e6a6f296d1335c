"""The SQL expressions from which balances are computed."""

from typing import Any

from sqlalchemy import BigInteger, ColumnElement, and_, cast, func, select, true
from sqlalchemy.sql.expression import ColumnExpressionArgument, SQLColumnExpression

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
SAVINGS_PAISE = sum_paise(Due.settled_paise, IS_SAVINGS) - sum_paise(Due.settled_paise, IS_WITHDRAWAL)
