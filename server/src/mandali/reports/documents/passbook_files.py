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
from mandali.reports.documents.texts import TEXTS, get_text
from mandali.reports.schemas import Language

TEXT_COLUMNS = ("date", "particulars")
COLUMNS = (*TEXT_COLUMNS, "receipt", "paid_in", "paid_out", "advance_balance", "savings_balance", "loan_balance")
WIDTHS_WITH_LOAN = (23, 37, 14, 20, 20, 17, 25, 22)
WIDTHS_WITHOUT_LOAN = (24, 48, 15, 23, 21, 20, 27)


@dataclass(frozen=True)
class PassbookFile:
    """`lines` are oldest first."""

    organization: Organization
    summary: PassbookSummary
    lines: list[PassbookLine]
    language: Language

    @property
    def has_loan(self) -> bool:
        return bool(self.summary.opening_loan_paise) or any(line.loan_paise for line in self.lines)

    @property
    def column_widths(self) -> dict[str, int]:
        """The last of `COLUMNS` is left out unless the member had a loan in the period."""
        return dict(zip(COLUMNS, WIDTHS_WITH_LOAN if self.has_loan else WIDTHS_WITHOUT_LOAN, strict=False))


def describe_line(line: PassbookLine, language: Language) -> str:
    purposes = ", ".join(
        _get_purpose_label(purpose.head, language)
        + (f"\u00a0{format_figure(abs(purpose.amount_paise)).removesuffix('.00')}" if _needs_amounts(line) else "")
        for purpose in line.purposes
    )
    description = purposes
    if line.kind in (PassbookLineKind.ADVANCE_USE, PassbookLineKind.OPENING_SAVINGS):
        description = get_text(f"line.{line.kind}", language, purposes=purposes)
    return get_text("line.reversal", language, description=description) if line.is_reversal else description


def _get_purpose_label(head: str, language: Language) -> str:
    """Some heads are worded differently for the member than in the group's reports."""
    return get_text(f"purpose.{head}" if f"purpose.{head}" in TEXTS else head, language)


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
        **({"loan_balance": summary.closing_loan_paise} if passbook.has_loan else {}),
        "advance_balance": summary.closing_advance_paise,
        "open_dues": summary.open_dues_paise,
    }
    tiles = [(get_text(key, language), format_figure(paise, symbol)) for key, paise in figures.items()]
    document.draw_figures(tiles, highlighted_index=1)
    columns = [
        Column(get_text(key, language), width, is_numeric=key not in TEXT_COLUMNS)
        for key, width in passbook.column_widths.items()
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
    header = [get_text(key, language) for key in passbook.column_widths]
    rows = [row.cells for row in _list_rows(passbook, "%Y-%m-%d", format_amount)]
    return codecs.BOM_UTF8 + encode_rows([*title_block, [], header, *rows])


def _list_rows(passbook: PassbookFile, date_format: str, format_paise: Callable[[int], str]) -> list[Row]:
    summary, language = passbook.summary, passbook.language
    opening_date = summary.from_date.strftime(date_format) if summary.from_date else ""
    opening_balances = map(
        format_paise, (summary.opening_advance_paise, summary.opening_savings_paise, summary.opening_loan_paise)
    )
    rows = [Row([opening_date, get_text("opening", language), "", "", "", *opening_balances], RowKind.SUBHEADING)]
    for line in passbook.lines:
        cells = [
            to_local_date(line.occurred_at, passbook.organization.time_zone).strftime(date_format),
            describe_line(line, language),
            str(line.receipt_number or ""),
            *(format_paise(paise) if paise else "" for paise in (line.paid_in_paise, line.paid_out_paise)),
            *map(format_paise, (line.advance_paise, line.savings_paise, line.loan_paise)),
        ]
        rows.append(Row(cells))
    closing_balances = (summary.closing_advance_paise, summary.closing_savings_paise, summary.closing_loan_paise)
    totals = map(format_paise, (summary.paid_in_paise, summary.paid_out_paise, *closing_balances))
    rows.append(Row([summary.to_date.strftime(date_format), get_text("closing", language), "", *totals], RowKind.TOTAL))
    column_count = len(passbook.column_widths)
    return [replace(row, cells=row.cells[:column_count]) for row in rows]
