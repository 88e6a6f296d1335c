import re
from collections.abc import Iterable
from dataclasses import dataclass

from mandali.core.errors import TooLargeError

MAX_DATA_ROWS = 50_000
# For titles, headers and footers. A caller that has found the header checks the exact count.
MAX_EXTRA_ROWS = 200
MAX_CELLS = 2_000_000
# A 10 MB CSV file cannot have more, but a column span in markup can.
MAX_CELLS_WITH_BLANKS = 11_000_000
MAX_COLUMNS = 256
# Zero-width joiners are not listed: they shape Devanagari.
INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x1a\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")

NumberedCells = tuple[int, list[str]]


@dataclass(frozen=True, slots=True)
class Row:
    """`number` is 1-based, as a spreadsheet shows it. `cells` are trimmed, and end at the last non-empty one."""

    number: int
    cells: list[str]


def check_row_count(data_row_count: int) -> None:
    if data_row_count > MAX_DATA_ROWS:
        raise TooLargeError("file_too_many_rows", f"The file exceeds {MAX_DATA_ROWS} rows.", {"maxRows": MAX_DATA_ROWS})


def create_range_error() -> TooLargeError:
    return TooLargeError("file_range_too_large", "The unpacked size or the cell range exceeds the reader's limits.")


def collect_sheets(raw_sheets: Iterable[Iterable[NumberedCells]]) -> list[list[Row]]:
    """Drops blank rows and empty sheets, and stops at the first row past a limit."""
    sheets = []
    row_count = cell_count = raw_cell_count = 0
    for raw_sheet in raw_sheets:
        rows = []
        for number, raw_cells in raw_sheet:
            raw_cell_count += len(raw_cells)
            if raw_cell_count > MAX_CELLS_WITH_BLANKS:
                raise create_range_error()
            if not any(raw_cells):
                continue
            cells = [_clean_text(text) if text else "" for text in raw_cells[:MAX_COLUMNS]]
            while cells and not cells[-1]:
                cells.pop()
            cell_count += len(cells) or 1
            if cell_count > MAX_CELLS or any(raw_cells[MAX_COLUMNS:]):
                raise create_range_error()
            if cells:
                rows.append(Row(number, cells))
                row_count += 1
                check_row_count(row_count - MAX_EXTRA_ROWS)
        if rows:
            sheets.append(rows)
    return sheets


def _clean_text(text: str) -> str:
    """Also removes `="…"` and a leading apostrophe, with which exports keep Excel from converting digits."""
    if not text.isprintable():
        text = INVISIBLE_CHARACTERS.sub("", text)
    text = " ".join(text.split())
    if text.startswith('="') and text.endswith('"'):
        return text[2:-1].strip()
    return text.strip("' ") if text.startswith("'") else text
