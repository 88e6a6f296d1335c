"""Finds a table's columns by their titles."""

import re
import unicodedata
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from functools import cache

from mandali.imports.tables.rows import MAX_EXTRA_ROWS, Row
from mandali.imports.values import Cell

MAX_TITLE_LENGTH = 80
CURRENCY_SUFFIX = re.compile(r"(?:\bin\s+)?(?:\b(?:inr|rs|rupees)\b|₹|\bरु(?:पये)?)\W*$")
# `\W` alone would also remove Devanagari vowel signs. U+093C is the nukta, which writers often omit.
IGNORED_CHARACTERS = re.compile(r"[^\w\u0900-\u0963]|[_\u093c]")
DEVANAGARI = re.compile(r"[\u0900-\u0963]")

ColumnTitles = Mapping[str, Sequence[str]]


@dataclass(frozen=True, slots=True)
class Column:
    index: int
    title: str


@dataclass(frozen=True, slots=True)
class Header:
    """`row_index` is the header's index in the rows that were searched."""

    row_index: int
    columns: dict[str, Column]

    def get_cell(self, row: Row, key: str) -> Cell:
        """The cell is empty if the table has no such column."""
        column = self.columns.get(key)
        if column is None:
            return Cell("", row.number, key)
        return Cell(row.cells[column.index] if column.index < len(row.cells) else "", row.number, column.title)


def find_header(rows: Sequence[Row], titles: ColumnTitles, required: Collection[str]) -> Header | None:
    """Returns the leading row that has the `required` keys and the most columns; a title line can have some too."""
    headers = (Header(index, match_columns(row, titles)) for index, row in enumerate(rows[:MAX_EXTRA_ROWS]))
    complete_headers = (header for header in headers if all(key in header.columns for key in required))
    return max(complete_headers, key=lambda header: len(header.columns), default=None)


def match_columns(row: Row, titles: ColumnTitles) -> dict[str, Column]:
    """Of several columns for a key, the one with the earliest of its `titles` wins, and then the leftmost."""
    indexes = {normalize_title(text): index for index, text in reversed(list(enumerate(row.cells))) if text}
    # A bilingual title, such as "दिनांक / Date", also matches by its English part.
    indexes = {DEVANAGARI.sub("", title): index for title, index in indexes.items()} | indexes
    columns = {}
    for key, key_titles in titles.items():
        ranks = _rank_titles(tuple(key_titles))
        if matches := [title for title in indexes if title in ranks]:
            index = indexes[min(matches, key=ranks.__getitem__)]
            columns[key] = Column(index, row.cells[index][:MAX_TITLE_LENGTH])
    return columns


def normalize_title(title: str) -> str:
    """Removes case, spacing, punctuation and a currency suffix."""
    text = unicodedata.normalize("NFKC", title[:MAX_TITLE_LENGTH]).casefold()
    return IGNORED_CHARACTERS.sub("", CURRENCY_SUFFIX.sub("", text.replace("_", " ")))


@cache
def _rank_titles(titles: tuple[str, ...]) -> dict[str, int]:
    return {normalize_title(title): rank for rank, title in reversed(list(enumerate(titles)))}
