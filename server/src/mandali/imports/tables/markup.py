"""Reads the HTML tables and XML Spreadsheet 2003 files that net banking sites serve as `.xls`."""

from collections.abc import Iterator
from html.parser import HTMLParser

from mandali.core.errors import InvalidInputError
from mandali.imports.tables.rows import MAX_COLUMNS, NumberedCells

CHUNK_LENGTH = 256 * 1024
ROW_TAGS = {"tr", "row", "ss:row"}
CELL_TAGS = {"td", "th", "cell", "ss:cell"}
TABLE_TAGS = {"table", "ss:table"}


def read_markup(text: str) -> Iterator[NumberedCells]:
    parser = _TableParser()
    try:
        for offset in range(0, len(text), CHUNK_LENGTH):
            parser.feed(text[offset : offset + CHUNK_LENGTH])
            yield from parser.pop_rows()
    except (AssertionError, ValueError) as error:
        # HTMLParser raises these for a malformed declaration or character reference.
        raise InvalidInputError("file_damaged", "The markup is malformed.") from error
    parser.end_row()
    yield from parser.pop_rows()
    if parser.row_count == 0:
        raise InvalidInputError("file_is_web_page", "The markup has no table rows.")


class _TableParser(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.row_count = 0
        self._rows: list[NumberedCells] = []
        self._cells: list[list[str]] = []
        self._fragments: list[str] | None = None
        self._next_index = 0

    def pop_rows(self) -> list[NumberedCells]:
        rows, self._rows = self._rows, []
        return rows

    def end_row(self) -> None:
        if self._cells:
            self.row_count += 1
            self._rows.append((self.row_count, ["".join(fragments) for fragments in self._cells]))
        self._cells, self._fragments, self._next_index = [], None, 0

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        if tag in ROW_TAGS:
            self.end_row()
        elif tag in CELL_TAGS:
            numbers = {name: int(value) for name, value in attrs if value and value.isdecimal()}
            index = min(numbers.get("ss:index", self._next_index + 1) - 1, MAX_COLUMNS)
            self._next_index = index + numbers.get("colspan", 1) + numbers.get("ss:mergeacross", 0)
            self._fragments = []
            self._cells += [[]] * (index - len(self._cells)) + [self._fragments]
        elif tag in {"br", "p", "div"}:
            self.handle_data(" ")

    def handle_endtag(self, tag: str) -> None:
        if tag in CELL_TAGS:
            self._fragments = None
        elif tag in ROW_TAGS or tag in TABLE_TAGS:
            self.end_row()

    def handle_data(self, data: str) -> None:
        if self._fragments is not None:
            self._fragments.append(data)

    def unknown_decl(self, data: str) -> None:
        if data.startswith("CDATA["):
            self.handle_data(data.removeprefix("CDATA["))
