"""The child process of `read_workbook`: a workbook on stdin; its sheets, or the name of a failure, as JSON on stdout.

It imports nothing from `mandali`, so that it starts quickly.
"""

import io
import json
import resource
import sys
from collections.abc import Sequence

from python_calamine import CalamineError, CalamineWorkbook, CellError, SheetTypeEnum, SheetVisibleEnum

MAX_MEMORY_BYTES = 512 * 1024 * 1024
# A shared string is stored once, and can be referenced by every cell.
MAX_TEXT_LENGTH = 30_000_000
# Excel's own precision: more digits are binary noise.
SIGNIFICANT_DIGITS = 15

Sheet = list[tuple[int, list[str]]]


def format_cell(value: object) -> str:
    if isinstance(value, float):
        return f"{round(value, 8):.{SIGNIFICANT_DIGITS}g}"
    return value.value if isinstance(value, CellError) else str(value)


def extract_sheets(content: bytes, max_rows: int, max_cells: int) -> list[Sheet]:
    """Stops one row past `max_rows`, which the parent refuses."""
    workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
    sheets: list[Sheet] = []
    row_count = cell_count = text_length = 0
    for index, metadata in enumerate(workbook.sheets_metadata):
        if metadata.typ != SheetTypeEnum.WorkSheet or metadata.visible != SheetVisibleEnum.Visible:
            continue
        sheet = workbook.get_sheet_by_index(index, load_merged_cells=False)
        cell_count += sheet.height * sheet.width
        if cell_count > max_cells:
            raise MemoryError
        first_row_index, first_column_index = sheet.start or (0, 0)
        sheets.append([])
        rows: Sequence[Sequence[object]] = sheet.to_python(preserve_errors=True)
        for number, values in enumerate(rows, start=first_row_index + 1):
            cells = [format_cell(value) for value in values]
            text_length += sum(map(len, cells)) + first_column_index
            if text_length > MAX_TEXT_LENGTH:
                raise MemoryError
            if "".join(cells).strip():
                sheets[-1].append((number, [""] * first_column_index + cells))
                row_count += 1
            if row_count > max_rows:
                return sheets
    return sheets


def main() -> None:
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # macOS, a development platform only, rejects this limit.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
    max_rows, max_cells = map(int, sys.argv[1:])
    try:
        output = json.dumps(extract_sheets(sys.stdin.buffer.read(), max_rows, max_cells))
    except MemoryError:
        output = json.dumps("too_large")
    except CalamineError as error:
        output = json.dumps("too_large" if "limit exceeded" in str(error) else "damaged")
    except BaseException:  # A Rust panic does not derive from Exception.
        output = json.dumps("damaged")
    sys.stdout.write(output)


if __name__ == "__main__":
    main()
