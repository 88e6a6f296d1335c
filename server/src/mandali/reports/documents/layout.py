"""The A4 page of a Mandali document: letterhead, figures, tables, signatures and footer."""

import enum
import math
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace

from mandali.reports.documents.typesetter import PAGE_COUNT_ALIAS, TextStyle, Typesetter

TEXT, SECONDARY, PRIMARY, WHITE = "#10201F", "#526463", "#0B6B64", "#FFFFFF"
TINT, BACKGROUND, BORDER, ACCENT = "#DDF0ED", "#F4F6F6", "#D5DDDC", "#FFC043"

ORGANIZATION_STYLE = TextStyle(13, TEXT, is_bold=True)
TITLE_STYLE = TextStyle(20, PRIMARY, is_bold=True)
HEADING_STYLE = TextStyle(12, PRIMARY, is_bold=True)
FIGURE_STYLE = TextStyle(12.5, TEXT, is_bold=True)
BODY_STYLE = TextStyle(9, TEXT)
STRONG_STYLE = TextStyle(9, TEXT, is_bold=True)
CAPTION_STYLE = TextStyle(8, SECONDARY)
COLUMN_STYLE = TextStyle(8, WHITE, is_bold=True)

MARGIN = 16
CONTENT_WIDTH = 178
CONTENT_BOTTOM = 277
CELL_PADDING = 2
ROW_PADDING = 1.1
SECTION_GAP = 7
# A section starts on a new page unless its heading, the column titles and a few rows fit.
MIN_SECTION_HEIGHT = 40
SIGNATURE_HEIGHT = 36


@dataclass(frozen=True)
class Letterhead:
    organization_name: str
    branch: str | None
    title: str
    period: str
    footer: str
    page_template: str
    language: str
    # Repeated at the top of each page after the first.
    account_name: str | None = None


@dataclass(frozen=True)
class Column:
    """A numeric column is right-aligned, and its cells shrink instead of wrapping."""

    title: str
    width: float
    is_numeric: bool = False


class RowKind(enum.Enum):
    ITEM = enum.auto()
    SUBHEADING = enum.auto()
    TOTAL = enum.auto()


@dataclass(frozen=True)
class Row:
    cells: Sequence[str]
    kind: RowKind = RowKind.ITEM


ROW_STYLES = {
    RowKind.ITEM: (BODY_STYLE, None),
    RowKind.SUBHEADING: (STRONG_STYLE, BACKGROUND),
    RowKind.TOTAL: (STRONG_STYLE, TINT),
}


class Document(Typesetter):
    def __init__(self, letterhead: Letterhead) -> None:
        super().__init__()
        self._letterhead = letterhead
        self.set_title(letterhead.title)
        self.set_creator("Mandali")
        self.set_lang(letterhead.language)
        self.set_auto_page_break(False)
        self.add_page()

    def header(self) -> None:
        if self.page == 1:
            self._draw_letterhead()
        else:
            self._draw_running_head()

    def footer(self) -> None:
        top = CONTENT_BOTTOM + 5
        self._draw_rule(top - 1.5)
        self.draw_paragraph(MARGIN, top, CONTENT_WIDTH - 30, self._letterhead.footer, CAPTION_STYLE)
        template = self._letterhead.page_template
        width = self.measure_text(template.format(page=self.page, count=max(self.page, 10)), CAPTION_STYLE)
        line = template.format(page=self.page, count=PAGE_COUNT_ALIAS)
        self.draw_line(MARGIN + CONTENT_WIDTH - width, top, line, CAPTION_STYLE)

    def draw_heading(self, title: str, caption: str, body_height: float = MIN_SECTION_HEIGHT) -> None:
        """Start a section, on a new page unless `body_height` fits under the heading."""
        self._reserve_height(body_height + HEADING_STYLE.line_height + CAPTION_STYLE.line_height + 2)
        top = self.draw_paragraph(MARGIN, self.y, CONTENT_WIDTH, title, HEADING_STYLE)
        self.y = self.draw_paragraph(MARGIN, top, CONTENT_WIDTH, caption, CAPTION_STYLE) + 2

    def draw_note(self, text: str) -> None:
        self._reserve_height(len(self.wrap_text(text, CONTENT_WIDTH, CAPTION_STYLE)) * CAPTION_STYLE.line_height)
        self.y = self.draw_paragraph(MARGIN, self.y, CONTENT_WIDTH, text, CAPTION_STYLE) + 2

    def draw_figures(self, figures: Sequence[tuple[str, str]], highlighted_index: int = 0) -> None:
        """Draw one tile for each (label, amount), side by side."""
        gap, padding, height = 3, 3.5, 17
        width = (CONTENT_WIDTH + gap) / len(figures) - gap
        for index, (label, amount) in enumerate(figures):
            left = MARGIN + index * (width + gap)
            self.set_fill_color(TINT if index == highlighted_index else BACKGROUND)
            self.rect(left, self.y, width, height, style="F", round_corners=True, corner_radius=2.5)
            for line, offset, style in ((label, 3, CAPTION_STYLE), (amount, 7.6, FIGURE_STYLE)):
                self.draw_line(left + padding, self.y + offset, line, self.fit_style(line, width - 2 * padding, style))
        self.y += height + SECTION_GAP

    def draw_table(self, columns: Sequence[Column], rows: Iterable[Row]) -> None:
        """A row is never split between pages, and each page repeats the column titles."""
        self._draw_column_titles(columns)
        for row in rows:
            style, fill = ROW_STYLES[row.kind]
            cells = self._wrap_cells(columns, row.cells, style)
            following_height = get_row_height(1) if row.kind is RowKind.SUBHEADING else 0
            if self._reserve_height(get_row_height(max(map(len, cells))) + following_height):
                self._draw_column_titles(columns)
            self._draw_row(columns, cells, style, fill)
        self.y += SECTION_GAP

    def draw_signatures(self, roles: Sequence[str], caption: str) -> None:
        self._reserve_height(SIGNATURE_HEIGHT)
        gap, top = 8, self.y + 20
        width = (CONTENT_WIDTH + gap) / len(roles) - gap
        for index, role in enumerate(roles):
            left = MARGIN + index * (width + gap)
            self.set_draw_color(SECONDARY)
            self.line(left, top, left + width, top)
            bottom = self.draw_paragraph(left, top + 1.5, width, role, STRONG_STYLE)
            self.draw_paragraph(left, bottom, width, caption, CAPTION_STYLE)
        self.y += SIGNATURE_HEIGHT

    def _reserve_height(self, height: float) -> bool:
        """Start a page if `height` does not fit on this one, and return whether one was started."""
        is_full = self.y + height > CONTENT_BOTTOM
        if is_full:
            self.add_page()
        return is_full

    def _wrap_cells(self, columns: Sequence[Column], cells: Sequence[str], style: TextStyle) -> list[list[str]]:
        return [
            [text] if column.is_numeric else self.wrap_text(text, column.width - 2 * CELL_PADDING, style)
            for column, text in zip(columns, cells, strict=True)
        ]

    def _draw_column_titles(self, columns: Sequence[Column]) -> None:
        cells = self._wrap_cells(columns, [column.title for column in columns], COLUMN_STYLE)
        self._draw_row(columns, cells, COLUMN_STYLE, PRIMARY)

    def _draw_row(self, columns: Sequence[Column], cells: list[list[str]], style: TextStyle, fill: str | None) -> None:
        height = get_row_height(max(map(len, cells)))
        if fill:
            self.set_fill_color(fill)
            self.rect(MARGIN, self.y, CONTENT_WIDTH, height, style="F")
        left: float = MARGIN
        for column, lines in zip(columns, cells, strict=True):
            for index, line in enumerate(lines):
                x, line_style = left + CELL_PADDING, style
                if column.is_numeric:
                    line_style = self.fit_style(line, column.width - 2 * CELL_PADDING, style)
                    x = left + column.width - CELL_PADDING - self.measure_text(line, line_style)
                centering = (BODY_STYLE.line_height - line_style.line_height) / 2
                self.draw_line(x, self.y + ROW_PADDING + index * BODY_STYLE.line_height + centering, line, line_style)
            left += column.width
        self.y += height
        if not fill:
            self._draw_rule(self.y)

    def _draw_letterhead(self) -> None:
        letterhead, mark_size = self._letterhead, 13
        self.set_fill_color(PRIMARY)
        self.rect(MARGIN, MARGIN, mark_size, mark_size, style="F", round_corners=True, corner_radius=3.2)
        self._draw_mark(MARGIN + mark_size / 2, MARGIN + mark_size / 2, mark_size * 0.68)
        left, width = MARGIN + mark_size + 4, CONTENT_WIDTH - mark_size - 4
        top = MARGIN + (1 if letterhead.branch else 3.2)
        top = self.draw_paragraph(left, top, width, letterhead.organization_name, ORGANIZATION_STYLE)
        if letterhead.branch:
            top = self.draw_paragraph(left, top, width, letterhead.branch, replace(BODY_STYLE, color=SECONDARY))
        top = max(top, MARGIN + mark_size) + 4
        self._draw_rule(top)
        top = self.draw_paragraph(MARGIN, top + 4, CONTENT_WIDTH, letterhead.title, TITLE_STYLE)
        self.y = self.draw_paragraph(MARGIN, top, CONTENT_WIDTH, letterhead.period, TextStyle(10.5, TEXT)) + 5

    def _draw_running_head(self) -> None:
        letterhead = self._letterhead
        text = " · ".join(
            filter(None, (letterhead.organization_name, letterhead.title, letterhead.account_name, letterhead.period))
        )
        self.y = self.draw_paragraph(MARGIN, MARGIN - 4, CONTENT_WIDTH, text, CAPTION_STYLE) + 5

    def _draw_mark(self, center_x: float, center_y: float, size: float) -> None:
        self.set_fill_color(ACCENT)
        self.circle(center_x, center_y, 0.16 * size, style="F")
        self.set_fill_color(WHITE)
        for index in range(8):
            angle = index * math.pi / 4
            x, y = center_x + 0.38 * size * math.cos(angle), center_y + 0.38 * size * math.sin(angle)
            self.circle(x, y, 0.11 * size, style="F")

    def _draw_rule(self, y: float) -> None:
        self.set_draw_color(BORDER)
        self.line(MARGIN, y, MARGIN + CONTENT_WIDTH, y)


def get_row_height(line_count: int) -> float:
    return line_count * BODY_STYLE.line_height + 2 * ROW_PADDING
