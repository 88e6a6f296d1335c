"""Reads a register file into member rows, and collects the error of every cell."""

import re
from collections.abc import Callable, Sequence
from datetime import date
from functools import partial
from string import ascii_uppercase
from typing import Any, cast

from mandali.accounts.schemas import normalize_phone
from mandali.core.errors import InvalidInputError
from mandali.core.schemas import MAX_AMOUNT_PAISE
from mandali.imports.headers import MAX_TITLE_LENGTH, Header, find_header, normalize_title
from mandali.imports.members.columns import COLUMN_TITLES, FOOTER_LABELS, TOTAL_LABELS
from mandali.imports.members.rows import MemberRow, Register, RowValues, get_name_key
from mandali.imports.members.schemas import MemberField, RowError, RowWarning
from mandali.imports.tables import Row, check_row_count, read_sheets
from mandali.imports.values import (
    MAX_VALUE_LENGTH,
    Cell,
    CellError,
    detect_month_first,
    is_blank,
    parse_amount,
    parse_date,
    parse_identifier,
)

MAX_NAME_LENGTH = 80
MEMBER_NUMBER = re.compile(r"#? ?(\d{1,9})[.)]?")
# A spreadsheet's error value, or letters that an encoding has replaced.
DAMAGED_NAME = re.compile("^#|\\?\\?|\ufffd")
NUMERIC_TEXT = re.compile(r"[\d.,]+")
TOTAL_WORD = re.compile(r"\b(?:sub|grand)?totals?\b", re.IGNORECASE)
NORMALIZED_TOTAL_LABELS = {normalize_title(label) for label in TOTAL_LABELS}
NORMALIZED_FOOTER_LABELS = {normalize_title(label) for label in FOOTER_LABELS}
AMOUNT_FIELDS: tuple[MemberField, ...] = ("savings", "arrears")


def read_register(content: bytes, filename: str, today: date) -> Register:
    """Blocks, so call it off the event loop."""
    sheets = read_sheets(content, filename)
    titles = cast("dict[str, list[str]]", COLUMN_TITLES)
    tables = [(header, rows) for rows in sheets if (header := find_header(rows, titles, required=["name"]))]
    if not tables:
        raise InvalidInputError("import_header_missing", f"{filename!r} has no header row with a name column.")
    header, rows = max(tables, key=lambda table: len(table[0].columns))
    header_row = rows[header.row_index]
    data_rows = [row for row in rows[header.row_index + 1 :] if not _is_header(header, row)]
    register = Register(
        headers={field: header.columns[field].title for field in COLUMN_TITLES if field in header.columns},
        ignored_columns=_list_ignored_columns(header, header_row, data_rows),
        ignored_sheet_count=len(sheets) - 1,
    )
    named_rows = [row for row in data_rows if _has_member_name(header, row)]
    check_row_count(len(named_rows))
    parsers = _create_parsers(header, named_rows, today)
    for row in named_rows:
        _read_member(register, header, row, parsers, len(header_row.cells))
    named_numbers = {row.number for row in named_rows}
    _check_other_rows(register, header, [row for row in data_rows if row.number not in named_numbers])
    _remove_repeated_rows(register)
    return register


def _list_ignored_columns(header: Header, header_row: Row, rows: Sequence[Row]) -> list[str]:
    """A column that has values but no title is named by its letter."""
    titles = dict(enumerate(header_row.cells))
    used_indexes = {index for row in (header_row, *rows) for index, text in enumerate(row.cells) if text}
    return [
        titles.get(index, "")[:MAX_TITLE_LENGTH] or _get_column_letter(index)
        for index in sorted(used_indexes - {column.index for column in header.columns.values()})
    ]


def _get_column_letter(index: int) -> str:
    high, low = divmod(index, len(ascii_uppercase))
    return (ascii_uppercase[high - 1] if high else "") + ascii_uppercase[low]


def _is_header(header: Header, row: Row) -> bool:
    """A printed register repeats its header on each page, and can number its columns under it."""
    name = header.get_cell(row, "name").text
    ordinals = [text.strip("()") for text in row.cells if text]
    is_numbering = (
        bool(name) and len(ordinals) > 1 and all(text == str(number) for number, text in enumerate(ordinals, 1))
    )
    return is_numbering or name.casefold() == header.columns["name"].title.casefold()


def _has_member_name(header: Header, row: Row) -> bool:
    return bool(header.get_cell(row, "name").text) and not _is_total(header, row) and not _is_footer(header, row)


def _is_footer(header: Header, row: Row) -> bool:
    return normalize_title(header.get_cell(row, "name").text) in NORMALIZED_FOOTER_LABELS


def _is_total(header: Header, row: Row) -> bool:
    """The label is in the name column, or in any column if there is no name."""
    name = header.get_cell(row, "name").text
    labels = [name] if any(character.isalpha() for character in name) else row.cells
    return any(
        TOTAL_WORD.search(label) or normalize_title(re.split(r"[(:\d]", label)[0]) in NORMALIZED_TOTAL_LABELS
        for label in labels
    )


def _create_parsers(header: Header, rows: Sequence[Row], today: date) -> dict[MemberField, Callable[[Cell], Any]]:
    """The order is that of the fields of `RowValues`."""
    is_month_first = detect_month_first(header.get_cell(row, "joined_on") for row in rows)
    return {
        "member_number": _parse_member_number,
        "name": _parse_name_key,
        "phone": _parse_phone,
        "joined_on": partial(_parse_joining_date, is_month_first=is_month_first, today=today),
        "savings": _parse_balance,
        "arrears": _parse_balance,
    }


def _read_member(
    register: Register, header: Header, row: Row, parsers: dict[MemberField, Callable[[Cell], Any]], column_count: int
) -> None:
    # An unquoted "16,500" moves every later value into the next column.
    if any(NUMERIC_TEXT.fullmatch(text) for text in row.cells[column_count:]):
        register.errors.append(RowError(code="extra_cells", row_number=row.number))
        return
    values = []
    for field, parse_cell in parsers.items():
        try:
            values.append(parse_cell(header.get_cell(row, field)))
        except CellError as error:
            register.errors.append(
                RowError.model_validate({**error.details, "code": error.code, "rowNumber": row.number})
            )
    if len(values) == len(parsers):
        register.rows.append(MemberRow(row.number, header.get_cell(row, "name").text, RowValues(*values)))


def _parse_member_number(cell: Cell) -> int | None:
    if (text := parse_identifier(cell)) is None:
        return None
    if (match := MEMBER_NUMBER.fullmatch(text)) and int(match[1]):
        return int(match[1])
    raise CellError(code="number_invalid", cell=cell, reason="is not a positive integer of at most 9 digits")


def _parse_name_key(cell: Cell) -> str:
    if len(cell.text) > MAX_NAME_LENGTH or DAMAGED_NAME.search(cell.text) or not any(map(str.isalpha, cell.text)):
        raise CellError(code="name_invalid", cell=cell, reason=f"is not a name of at most {MAX_NAME_LENGTH} characters")
    return get_name_key(cell.text)


def _parse_phone(cell: Cell) -> str | None:
    try:
        return normalize_phone(text) if (text := parse_identifier(cell)) else None
    except ValueError as error:
        raise CellError(code="phone_invalid", cell=cell, reason="is not a valid phone number") from error


def _parse_joining_date(cell: Cell, is_month_first: bool, today: date) -> date | None:
    joined_on = parse_date(cell, is_month_first)
    if joined_on and joined_on > today:
        raise CellError(code="date_out_of_range", cell=cell, reason=f"is after {today}")
    return joined_on


def _parse_balance(cell: Cell) -> int | None:
    amount_paise = parse_amount(cell)
    if amount_paise and not 0 < amount_paise <= MAX_AMOUNT_PAISE:
        raise CellError(code="amount_out_of_range", cell=cell, reason=f"is outside 0 to {MAX_AMOUNT_PAISE} paise")
    return amount_paise


def _check_other_rows(register: Register, header: Header, rows: Sequence[Row]) -> None:
    """Account for the rows without a name: totals, notes, and members whose name is missing."""
    sums = {
        "savings": sum(row.values.savings_paise or 0 for row in register.rows),
        "arrears": sum(row.values.arrears_paise or 0 for row in register.rows),
    }
    has_cell_errors = bool(register.errors)
    # Earlier totals are those of pages.
    last_total = next((row for row in reversed(rows) if _is_total(header, row)), None)
    for row in rows:
        amounts = {field: _find_amount(header.get_cell(row, field)) for field in AMOUNT_FIELDS}
        differing_fields = [field for field, amount in amounts.items() if amount and amount != sums[field]]
        has_identity = any(not is_blank(header.get_cell(row, field)) for field in ("phone", "joined_on"))
        has_number = not is_blank(header.get_cell(row, "member_number"))
        is_member = has_identity or has_number or (differing_fields and not has_cell_errors)
        if _is_total(header, row):
            for field in differing_fields if row is last_total and not has_cell_errors else ():
                cell = header.get_cell(row, field)
                details = {"column": cell.column_title, "value": cell.text, "amount_paise": sums[field]}
                register.warnings.append(RowWarning(code="total_differs", row_number=row.number, **details))
        elif any(amounts.values()) and is_member and not _is_footer(header, row):
            register.errors.append(
                RowError(code="name_missing", row_number=row.number, column=register.headers["name"])
            )
        else:
            value = " ".join(filter(None, row.cells))[:MAX_VALUE_LENGTH]
            register.warnings.append(RowWarning(code="row_skipped", row_number=row.number, value=value))


def _find_amount(cell: Cell) -> int | None:
    try:
        return parse_amount(cell)
    except CellError:
        return None


def _remove_repeated_rows(register: Register) -> None:
    """Namesakes must differ in number or phone, and must not share a phone."""
    rows_by_number: dict[int, MemberRow] = {}
    rows_by_name: dict[str | None, MemberRow] = {}
    rows_by_phone: dict[tuple[str | None, str], MemberRow] = {}
    unique_rows = []
    for row in register.rows:
        number, name_key, phone = row.values.identity
        namesake = rows_by_name.setdefault(name_key, row)
        is_distinct = (number and namesake.values.member_number) or (phone and namesake.values.phone)
        original = rows_by_phone.setdefault((name_key, phone), row) if phone else row
        original = original if is_distinct else namesake
        if number and (first_row := rows_by_number.setdefault(number, row)) is not row:
            column, other_row_number = register.headers["member_number"], first_row.number
            error = RowError(code="number_repeated", row_number=row.number, column=column, member_number=number)
        elif original is not row:
            column, other_row_number = register.headers["name"], original.number
            error = RowError(code="member_repeated", row_number=row.number, column=column, member_name=row.name)
        else:
            unique_rows.append(row)
            continue
        error.other_row_number = other_row_number
        register.errors.append(error)
    register.rows = unique_rows
