"""Writes a passbook as a PDF or a CSV file."""

import codecs
from collections.abc import Callable
from dataclasses import dataclass, replace

from mandali.core.clock import to_local_date
from mandali.ledger.export import encode_rows, escape_cell, format_amount
from mandali.organizations.models import Organization
from mandali.reports.documents.formatting import format_figure, get_currency_symbol
from mandali.reports.documents.layout import Column, Document, Row, RowKind
from mandali.reports.documents.letterhead import build_letterhead
from mandali.reports.documents.schemas import PassbookLine, PassbookLineKind, PassbookSummary
from mandali.reports.documents.texts import get_text
from mandali.reports.schemas import Language

TEXT_COLUMN_WIDTHS = {"date": 24, "particulars": 48}
NUMERIC_COLUMN_WIDTHS = {"receipt": 15, "paid_in": 23, "paid_out": 21, "advance_balance": 20, "savings_balance": 27}


@dataclass(frozen=True)
class PassbookFile:
    """`lines` are oldest first."""

    organization: Organization
    summary: PassbookSummary
    lines: list[PassbookLine]
    language: Language


def describe_line(line: PassbookLine, language: Language) -> str:
    purposes = ", ".join(
        get_text("advance_balance" if purpose.head == "advance" else purpose.head, language)
        + (f"\u00a0{format_figure(abs(purpose.amount_paise)).removesuffix('.00')}" if _needs_amounts(line) else "")
        for purpose in line.purposes
    )
    description = purposes
    if line.kind in (PassbookLineKind.ADVANCE_USE, PassbookLineKind.OPENING_SAVINGS):
        description = get_text(f"line.{line.kind}", language, purposes=purposes)
    return get_text("line.reversal", language, description=description) if line.is_reversal else description


def _needs_amounts(line: PassbookLine) -> bool:
    return len(line.purposes) > 1 or line.kind in (PassbookLineKind.ADVANCE_USE, PassbookLineKind.WRITE_OFF)


def render_passbook_pdf(passbook: PassbookFile) -> bytes:
    organization, summary, language = passbook.organization, passbook.summary, passbook.language
    title = get_text("passbook", language)
    letterhead = build_letterhead(organization, title, summary.from_date, summary.to_date, language)
    document = Document(replace(letterhead, account_name=summary.display_name))
    document.draw_heading(summary.display_name, get_text("numbered_member", language, number=summary.member_number))
    symbol = get_currency_symbol(organization.currency)
    figures = {
        "opening_savings": summary.opening_savings_paise,
        "closing_savings": summary.closing_savings_paise,
        "advance_balance": summary.closing_advance_paise,
        "open_dues": summary.open_dues_paise,
    }
    tiles = [(get_text(key, language), format_figure(paise, symbol)) for key, paise in figures.items()]
    document.draw_figures(tiles, highlighted_index=1)
    columns = [
        Column(get_text(key, language), width, is_numeric=key in NUMERIC_COLUMN_WIDTHS)
        for key, width in (TEXT_COLUMN_WIDTHS | NUMERIC_COLUMN_WIDTHS).items()
    ]
    document.draw_table(columns, _list_rows(passbook, "%d/%m/%Y", format_figure))
    document.draw_note(get_text("passbook_note", language))
    return bytes(document.output())


def render_passbook_csv(passbook: PassbookFile) -> bytes:
    summary, language = passbook.summary, passbook.language
    details = {
        "group": escape_cell(passbook.organization.name),
        "member": escape_cell(summary.display_name),
        "member_number": summary.member_number,
        "currency": passbook.organization.currency,
        "open_dues": format_amount(summary.open_dues_paise),
    }
    title_block: list[list[object]] = [
        [get_text("passbook", language)],
        *([get_text(key, language), details[key]] for key in details),
    ]
    header = [get_text(key, language) for key in TEXT_COLUMN_WIDTHS | NUMERIC_COLUMN_WIDTHS]
    rows = [row.cells for row in _list_rows(passbook, "%Y-%m-%d", format_amount)]
    return codecs.BOM_UTF8 + encode_rows([*title_block, [], header, *rows])


def _list_rows(passbook: PassbookFile, date_format: str, format_paise: Callable[[int], str]) -> list[Row]:
    summary, language = passbook.summary, passbook.language
    opening_date = summary.from_date.strftime(date_format) if summary.from_date else ""
    opening_balances = map(format_paise, (summary.opening_advance_paise, summary.opening_savings_paise))
    rows = [Row([opening_date, get_text("opening", language), "", "", "", *opening_balances], RowKind.SUBHEADING)]
    for line in passbook.lines:
        cells = [
            to_local_date(line.occurred_at, passbook.organization.time_zone).strftime(date_format),
            describe_line(line, language),
            str(line.receipt_number or ""),
            *(format_paise(paise) if paise else "" for paise in (line.paid_in_paise, line.paid_out_paise)),
            *map(format_paise, (line.advance_paise, line.savings_paise)),
        ]
        rows.append(Row(cells))
    totals = summary.paid_in_paise, summary.paid_out_paise, summary.closing_advance_paise, summary.closing_savings_paise
    closing_cells = [summary.to_date.strftime(date_format), get_text("closing", language), ""]
    return [*rows, Row([*closing_cells, *map(format_paise, totals)], RowKind.TOTAL)]
