"""What a journal entry changes in its member's account."""

from sqlalchemy import ColumnElement
from sqlalchemy.sql.expression import ColumnExpressionArgument

from mandali.ledger.aggregates import sum_paise
from mandali.reports.entries import Account
from mandali.reports.journal import JOURNAL
from mandali.reports.statements import FUND_ACCOUNTS

IS_PAID_IN = JOURNAL.c.debit_account.in_(FUND_ACCOUNTS)
IS_PAID_OUT = JOURNAL.c.credit_account.in_(FUND_ACCOUNTS)


def sum_entries(*conditions: ColumnExpressionArgument[bool]) -> ColumnElement[int]:
    return sum_paise(JOURNAL.c.amount_paise, *conditions)


def sum_credit_balance(account: Account, *conditions: ColumnExpressionArgument[bool]) -> ColumnElement[int]:
    credit_paise = sum_entries(JOURNAL.c.credit_account == account, *conditions)
    return credit_paise - sum_entries(JOURNAL.c.debit_account == account, *conditions)


def sum_debit_balance(account: Account, *conditions: ColumnExpressionArgument[bool]) -> ColumnElement[int]:
    return -sum_credit_balance(account, *conditions)
