import csv
import io
import re
from collections import deque
from collections.abc import Iterator
from itertools import count, islice

from mandali.core.errors import InvalidInputError
from mandali.imports.tables.rows import MAX_EXTRA_ROWS, NumberedCells, create_range_error

DELIMITERS = ",\t;|~^"
MAX_RECORD_LINES = 20
# Blank rows included. A sheet has no more.
MAX_ROW_NUMBER = 2**20
SAMPLE_LENGTH = 64 * 1024
LABEL = re.compile(r"\D*[^\W\d]\D*")


def read_delimited(text: str) -> Iterator[NumberedCells]:
    delimiter = max(DELIMITERS, key=lambda candidate: _score_delimiter(text[:SAMPLE_LENGTH], candidate))
    # Without its equals sign, `="1,500.00"` is an ordinary quoted field.
    text = re.sub(rf'(?m)(^|{re.escape(delimiter)})=(?="[^"\r\n]*"(?:{re.escape(delimiter)}|\r|$))', r"\1", text)
    lines = io.StringIO(text, newline="")
    pending_lines: deque[str] = deque()
    for row_number in count(1):
        pending_lines.extend(islice(lines, MAX_RECORD_LINES - len(pending_lines)))
        if not pending_lines:
            return
        if row_number > MAX_ROW_NUMBER:
            raise create_range_error()
        try:
            cells, line_count = _read_record(pending_lines, delimiter)
        except csv.Error as error:
            raise InvalidInputError("file_damaged", f"Row {row_number} is malformed: {error}.") from error
        for _ in range(line_count):
            pending_lines.popleft()
        yield row_number, cells


def _read_record(lines: deque[str], delimiter: str) -> tuple[list[str], int]:
    """Returns the first record and its line count. Banks write stray quotes, which must not swallow later rows."""
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    try:
        return next(reader), reader.line_num
    except csv.Error:
        line = lines[0].replace('"', "", 1) if lines[0].count('"') % 2 else lines[0]
        return next(csv.reader([line], delimiter=delimiter, skipinitialspace=True)), 1


def _score_delimiter(sample: str, delimiter: str) -> int:
    """Counts the separators under the best row of labels. `csv.Sniffer` is misled by titles and digit grouping."""
    lines = islice(filter(None, sample.splitlines()), MAX_EXTRA_ROWS)
    rows = [next(csv.reader([line], delimiter=delimiter, skipinitialspace=True)) for line in lines]
    label_counts = [sum(1 for cell in row if LABEL.fullmatch(cell[:80])) for row in rows]
    return max(
        (
            sum(min(len(row), label_count) - 1 for row in rows[index:])
            for index, label_count in enumerate(label_counts)
            if label_count > 1
        ),
        default=0,
    )
