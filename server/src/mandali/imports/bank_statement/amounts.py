"""Gives each transaction a signed amount: positive for money in."""

import re
from dataclasses import replace
from itertools import pairwise

from mandali.imports.bank_statement.transactions import Transaction
from mandali.imports.values import Cell, CellError, parse_amount

SIGNS = {
    **dict.fromkeys(("cr", "c", "credit", "credited", "deposit", "dep", "receipt", "received", "+", "जमा"), 1),
    **dict.fromkeys(("dr", "d", "db", "debit", "debited", "withdrawal", "wdl", "payment", "paid", "नामे"), -1),
}
MARKER = re.compile(r"\(?(?<![a-z])(cr|dr|c|d)(?![a-z])\.?\)?", re.IGNORECASE)


def parse_amounts(transactions: list[Transaction]) -> list[int]:
    """Returns paise for each transaction, 0 where it has no amount."""
    has_positive_debits = any((_parse_marked(item.get_cell("debit"))[0]) > 0 for item in transactions)
    single_column = [item for item in transactions if "amount" in item.header.columns]
    signed_amounts = iter(_parse_single_column(single_column))
    return [
        next(signed_amounts) if "amount" in item.header.columns else _parse_two_columns(item, has_positive_debits)
        for item in transactions
    ]


def _parse_two_columns(transaction: Transaction, has_positive_debits: bool) -> int:
    credit, credit_sign = _parse_marked(transaction.get_cell("credit"))
    debit, _ = _parse_marked(transaction.get_cell("debit"))
    if credit and (debit or credit_sign == -1):
        raise _create_direction_error(transaction.get_cell("credit"))
    # Among positive debits, a negative one is a reversal. Otherwise the bank signs all of its debits.
    return credit or (-debit if has_positive_debits else -abs(debit))


def _parse_single_column(transactions: list[Transaction]) -> list[int]:
    marked_amounts = [_parse_marked(item.get_cell("amount")) for item in transactions]
    has_own_signs = any(paise < 0 or sign == -1 for paise, sign in marked_amounts)
    signs = [
        sign or _get_sign(item, "direction") or (None if has_own_signs else _get_sign(item, "trailing_direction"))
        for item, (_, sign) in zip(transactions, marked_amounts, strict=True)
    ]
    amounts = [
        paise if sign is None else abs(paise) * sign for (paise, _), sign in zip(marked_amounts, signs, strict=True)
    ]
    is_signed = not any(signs) and (has_own_signs or _follow_balances(transactions, amounts))
    has_trailing_signs = not has_own_signs and any("trailing_direction" in item.header.columns for item in transactions)
    # With no debit among them, the signs after the balance may be the balance's own.
    if has_trailing_signs and -1 not in signs and not _follow_balances(transactions, amounts):
        raise _create_direction_error(transactions[0].get_cell("amount"))
    for item, (paise, _), sign in zip(transactions, marked_amounts, signs, strict=True):
        if (sign is None and paise > 0 and not is_signed) or (sign == 1 and paise < 0):
            direction = item.get_cell("direction")
            raise _create_direction_error(direction if direction.text else item.get_cell("amount"))
    return amounts


def _follow_balances(transactions: list[Transaction], amounts: list[int]) -> bool:
    """Whether `amounts` explain every change of the balance, oldest first or newest first."""
    if not all(item.get_cell("balance").text for item in transactions):
        return False
    balances = (_parse_marked(item.get_cell("balance")) for item in transactions)
    changes = [after - before for before, after in pairwise(paise * (sign or 1) for paise, sign in balances)]
    # Equal debits, oldest first, change the balance as equal credits do newest first.
    is_newest_first = [-change for change in changes] == amounts[:-1] and len(set(amounts)) > 1
    return changes == amounts[1:] or is_newest_first


def _parse_marked(cell: Cell) -> tuple[int, int | None]:
    """Returns the paise, and the sign of a "Cr" or "Dr" beside them."""
    marker = MARKER.search(cell.text)
    if marker is None:
        return parse_amount(cell) or 0, None
    return parse_amount(replace(cell, text=MARKER.sub("", cell.text, count=1).strip())) or 0, SIGNS[marker[1].lower()]


def _get_sign(transaction: Transaction, key: str) -> int | None:
    return SIGNS.get(transaction.get_cell(key).text.lower().strip("(). "))


def _create_direction_error(cell: Cell) -> CellError:
    return CellError("statement_direction_unknown", cell, "could be a credit or a debit")
