"""Gives each transaction a signed amount: positive for money in."""

import re
from dataclasses import replace
from itertools import pairwise

from mandali.imports.bank_statement.transactions import Transaction
from mandali.imports.headers import Header
from mandali.imports.values import Cell, CellError, match_date, parse_amount

SIGNS = {
    **dict.fromkeys(("cr", "c", "crdt", "credit", "credited", "deposit", "dep", "receipt", "received", "+", "जमा"), 1),
    **dict.fromkeys(("dr", "d", "db", "dbit", "debit", "debited", "withdrawal", "wdl", "payment", "paid", "नामे"), -1),
}
MARKER = re.compile(r"\(?(?<![a-z])(cr|dr|c|d)(?![a-z])\.?\)?", re.IGNORECASE)
DIRECTION_KEYS = ("direction", "second_direction", "type")

Signs = list[int | None]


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
    for cell in (item.get_cell("amount") for item in transactions):
        # The column is that of the direction, and the amounts are under an unknown title.
        if MARKER.fullmatch(cell.text):
            raise CellError("cell_amount_invalid", cell, "is a direction, not an amount")
    marked_amounts = [_parse_marked(item.get_cell("amount")) for item in transactions]
    amounts = [paise for paise, _ in marked_amounts]
    signs = [sign for _, sign in marked_amounts]
    has_negatives = any(paise < 0 for paise in amounts)
    if not any(signs):
        signs = _select_direction_column(transactions, amounts, has_negatives) or signs
    is_signed = not any(signs) and (has_negatives or _follow_balances(transactions, amounts))
    for item, paise, sign in zip(transactions, amounts, signs, strict=True):
        if (sign is None and paise > 0 and not is_signed) or (sign == 1 and paise < 0):
            raise _create_direction_error(item.get_cell("amount"))
    return _apply_signs(amounts, signs)


def _select_direction_column(transactions: list[Transaction], amounts: list[int], has_negatives: bool) -> Signs | None:
    """A "Dr/Cr" column gives the sign of either the amount or the balance, and some statements have both."""
    columns = {key: [_get_sign(item, key) for item in transactions] for key in DIRECTION_KEYS}
    columns = {key: signs for key, signs in columns.items() if any(signs)}
    if not columns:
        return None
    header = transactions[0].header
    candidates = [signs for key, signs in columns.items() if not _is_directly_after(header, key, "balance")]
    if len(columns) == len(candidates) == 1:
        return candidates[0]
    for signs in columns.values():
        if _follow_balances(transactions, _apply_signs(amounts, signs)):
            return signs
    # The balances prove nothing if rows were filtered out. The balance's own sign is nearly always constant.
    varying = [signs for signs in columns.values() if {1, -1} <= set(signs)]
    if len(varying) == 1 and not has_negatives:
        return varying[0]
    return candidates[0] if candidates and all(signs == candidates[0] for signs in candidates) else None


def _is_directly_after(header: Header, key: str, previous_key: str) -> bool:
    column, previous = header.columns.get(key), header.columns.get(previous_key)
    return key != "type" and column is not None and previous is not None and column.index == previous.index + 1


def _apply_signs(amounts: list[int], signs: Signs) -> list[int]:
    return [paise if sign is None else abs(paise) * sign for paise, sign in zip(amounts, signs, strict=True)]


def _follow_balances(transactions: list[Transaction], amounts: list[int]) -> bool:
    """Whether `amounts` explain every change of the balance, oldest first or newest first."""
    if not transactions or not all(item.get_cell("balance").text for item in transactions):
        return False
    balances = (_parse_marked(item.get_cell("balance")) for item in transactions)
    changes = [after - before for before, after in pairwise(paise * (sign or 1) for paise, sign in balances)]
    # Equal debits, oldest first, change the balance as equal credits do newest first, so the dates must agree.
    first_day, last_day = (match_date(transactions[index].get_cell("date").text) for index in (0, -1))
    if first_day and last_day and first_day > last_day:
        return [-change for change in changes] == amounts[:-1]
    return changes == amounts[1:]


def _parse_marked(cell: Cell) -> tuple[int, int | None]:
    """Returns the paise, and the sign of a "Cr" or "Dr" beside them."""
    if not cell.text:
        return 0, None
    marker = MARKER.search(cell.text)
    if marker is None:
        return parse_amount(cell) or 0, None
    return parse_amount(replace(cell, text=MARKER.sub("", cell.text, count=1).strip())) or 0, SIGNS[marker[1].lower()]


def _get_sign(transaction: Transaction, key: str) -> int | None:
    return SIGNS.get(transaction.get_cell(key).text.lower().strip("(). "))


def _create_direction_error(cell: Cell) -> CellError:
    return CellError("statement_direction_unknown", cell, "could be a credit or a debit")
