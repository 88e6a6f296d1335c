"""Separates a statement's transactions from its titles, page headers, totals and footers."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import zip_longest

from mandali.imports.bank_statement.columns import match_header
from mandali.imports.headers import Header
from mandali.imports.tables import Row
from mandali.imports.tables.rows import MAX_EXTRA_ROWS
from mandali.imports.values import MONTHS, SERIAL_DATE, Cell, CellError, is_blank, match_date

AMOUNT_KEYS = ("credit", "debit", "amount")
MAX_WRAPPED_ROWS = 10
WORD = re.compile(r"[a-z\u0900-\u0963]+")
NUMBER = re.compile(r"[^a-z]*\d[^a-z]*|#.*", re.IGNORECASE)
ROW_ORDINAL = re.compile(r"\d{1,3}\.?")
SLASHED_ABBREVIATION = re.compile(r"\b([bc])[/.]f\b")
BALANCE_KEYWORDS = {"opening", "closing", "forward", "fwd", "bf", "cf", "प्रारंभिक", "अंतिम"}
SUMMARY_KEYWORDS = {
    *BALANCE_KEYWORDS,
    *("total", "totals", "subtotal", "summary", "count", "balance", "bal", "debits", "credits", "deposits"),
    *("withdrawals", "कुल", "योग", "शेष", "एकूण"),
}
SUMMARY_WORDS = {
    *SUMMARY_KEYWORDS,
    *MONTHS,
    *("grand", "sub", "page", "net", "brought", "carried", "available", "effective", "ledger", "statement", "period"),
    *("transaction", "transactions", "txn", "amount", "amt", "number", "no", "debit", "credit"),
    *("deposit", "withdrawal"),
    *("dr", "cr", "inr", "rs", "as", "on", "at", "of", "for", "the", "in", "by", "to", "and"),
}


@dataclass(slots=True)
class Transaction:
    header: Header
    row: Row

    def get_cell(self, key: str) -> Cell:
        return self.header.get_cell(self.row, key)

    def has_amount(self) -> bool:
        return any(not is_blank(self.get_cell(key)) for key in AMOUNT_KEYS)


def find_transactions(sheets: list[list[Row]]) -> list[Transaction] | None:
    """Returns None if no sheet has a header. A sheet without one continues the sheet before it."""
    transactions: list[Transaction] = []
    layout = None
    for rows in sheets:
        headers = filter(None, (match_header(rows, index) for index in range(min(len(rows), MAX_EXTRA_ROWS))))
        if header := next(headers, None):
            layout = _Layout(header, rows)
            transactions += _scan_rows(rows[header.row_index + 1 :], layout)
        elif layout and any(layout.is_dated(row) and len(row.cells) == layout.width for row in rows):
            transactions += _scan_rows(rows, layout)
        elif layout:
            _check_no_transactions(rows, layout)
    return transactions if layout else None


class _Layout:
    def __init__(self, header: Header, rows: list[Row]) -> None:
        self.header = header
        self.titles = rows[header.row_index].cells
        self.indexes = {column.index for column in header.columns.values()}
        self.width = max(len(self.titles), max(self.indexes) + 1)

    def is_dated(self, row: Row) -> bool:
        text = self.header.get_cell(row, "date").text
        return bool(match_date(text) or match_date(text, is_month_first=True))

    def align_row(self, row: Row) -> Row:
        """Rejoins a narration that an unquoted separator split. Any other shift would misread the amounts."""
        surplus = len(row.cells) - self.width
        if surplus <= 0 or not any(map(_is_number, row.cells[self.width :])):
            return row
        columns = self.header.columns
        typed_indexes = {columns[key].index for key in (*AMOUNT_KEYS, "value_date") if key in columns}
        if "narration" in columns and columns["narration"].index + 1 in typed_indexes:
            start = columns["narration"].index
            end = start + surplus + 1
            if all(WORD.search(text.lower()) and not _is_number(text) for text in row.cells[start + 1 : end]):
                return Row(row.number, [*row.cells[:start], ", ".join(row.cells[start:end]), *row.cells[end:]])
        raise _create_alignment_error(row, len(row.cells) - 1)

    def check_untitled_cells(self, row: Row) -> None:
        """Merged cells can put an amount beside its title instead of under it."""
        for index, text in enumerate(row.cells[: self.width]):
            if index not in self.indexes and not "".join(self.titles[index : index + 1]) and _is_number(text):
                raise _create_alignment_error(row, index)


def _check_no_transactions(rows: list[Row], layout: _Layout) -> None:
    """A sheet with no header and other columns cannot be read, so it may only hold notes or a summary."""
    for row in rows:
        is_dated = layout.is_dated(row) and not _is_serial(layout.header.get_cell(row, "date"))
        if is_dated and sum(map(_is_number, row.cells)) > 2:
            raise _create_alignment_error(row, len(row.cells) - 1)


def _scan_rows(rows: list[Row], layout: _Layout) -> Iterator[Transaction]:
    """A transaction is yielded at its first row, and then extended by its wrapped rows."""
    previous: Transaction | None = None
    is_in_summary = False
    for index, row in enumerate(rows):
        current = Transaction(layout.header, row)
        date_cell = current.get_cell("date")
        # Under a summary's labels, a balance in the date column can look like a serial date.
        if is_in_summary and _has_only_numbers(row) and not (layout.is_dated(row) and not _is_serial(date_cell)):
            continue
        # A table of charges can follow the summary, with its serial numbers under the dates.
        if is_in_summary and ROW_ORDINAL.fullmatch(date_cell.text):
            continue
        if layout.is_dated(row):
            previous, is_in_summary = None, False
            if not _is_dated_summary(current.get_cell("narration").text):
                previous = Transaction(layout.header, layout.align_row(row))
                if not previous.has_amount():
                    layout.check_untitled_cells(row)
                yield previous
        elif _is_summary_row(current) and not (_has_titles(row) and match_header(rows, index)):
            previous, is_in_summary = None, True
        elif _has_titles(row) and (header := match_header(rows, index)):
            previous, is_in_summary, layout = None, False, _Layout(header, rows)
        elif previous and _is_wrapped(previous, current):
            pairs = zip_longest(previous.row.cells, row.cells, fillvalue="")
            previous.row = Row(previous.row.number, [f"{upper} {lower}".strip() for upper, lower in pairs])
        else:
            previous = None
            has_number = any(_is_number(current.get_cell(key).text) for key in AMOUNT_KEYS)
            if has_number and not _is_unlabelled_total(current) and not _is_footer(current):
                yield current


def _is_wrapped(previous: Transaction, current: Transaction) -> bool:
    date_text = current.get_cell("date").text
    return (
        (not date_text or re.fullmatch(r"\d\d?:\d\d[\d: apm]*", date_text, re.IGNORECASE) is not None)
        and current.row.number - previous.row.number <= MAX_WRAPPED_ROWS
        and not (current.has_amount() and previous.has_amount())
        and all(not current.get_cell(key).text or not previous.get_cell(key).text for key in ("direction", "balance"))
    )


def _is_unlabelled_total(transaction: Transaction) -> bool:
    """A row of bare amounts is a total, unless it has one side and a balance, as a transaction does."""
    has_both_sides = not is_blank(transaction.get_cell("credit")) and not is_blank(transaction.get_cell("debit"))
    has_description = transaction.get_cell("date").text or transaction.get_cell("narration").text
    has_balance = bool(transaction.get_cell("balance").text)
    return not has_description and _has_only_numbers(transaction.row) and (has_both_sides or not has_balance)


def _is_footer(transaction: Transaction) -> bool:
    """A label such as "Lien amount" in the date column and one number, without a narration or a balance."""
    words = set(WORD.findall(transaction.get_cell("date").text.lower()))
    has_label = bool(words) and words.isdisjoint(MONTHS) and sum(map(_is_number, transaction.row.cells)) == 1
    keys = ("narration", "balance")
    return has_label and all(key in transaction.header.columns and not transaction.get_cell(key).text for key in keys)


def _is_summary_row(transaction: Transaction) -> bool:
    """A row with a mistyped date is a transaction, even if the payer's note is "balance"."""
    date_text = transaction.get_cell("date").text
    if _is_number(date_text) and not _is_dated_summary(transaction.get_cell("narration").text):
        return False
    return any(_get_summary_words(text) & SUMMARY_KEYWORDS for text in transaction.row.cells)


def _is_dated_summary(narration: str) -> bool:
    words = _get_summary_words(narration)
    # "Opening deposit" is an account's first credit.
    is_deposit = bool(words & {"deposit", "credit"}) and words.isdisjoint({"balance", "bal"})
    return (bool(words & BALANCE_KEYWORDS) and not is_deposit) or ("total" in words and words.isdisjoint(MONTHS))


def _get_summary_words(text: str) -> set[str]:
    """Returns no words if any of them does not belong in a summary label."""
    words = set(WORD.findall(SLASHED_ABBREVIATION.sub(r"\1f", text.lower())))
    return words if words <= SUMMARY_WORDS else set()


def _is_number(text: str) -> bool:
    return NUMBER.fullmatch(re.sub(r"(?i)inr|rs|[cd]r|e\+", "", text[:64])) is not None


def _is_serial(cell: Cell) -> bool:
    return SERIAL_DATE.fullmatch(cell.text) is not None


def _has_only_numbers(row: Row) -> bool:
    return all(_is_number(text) or not WORD.search(text.lower()) for text in row.cells)


def _has_titles(row: Row) -> bool:
    return sum(map(bool, row.cells)) > 2 and not any(map(_is_number, row.cells))


def _create_alignment_error(row: Row, index: int) -> CellError:
    return CellError("statement_row_misaligned", Cell(row.cells[index], row.number, str(index + 1)), "has no title")
