"""Typesets the annual statement."""

from collections.abc import Mapping, Sequence
from datetime import date

from mandali.reports.documents.annual_statement import AnnualStatement, MemberBalances
from mandali.reports.documents.formatting import format_figure, format_long_date, get_currency_symbol
from mandali.reports.documents.layout import SIGNATURE_HEIGHT, Column, Document, Row, RowKind, get_row_height
from mandali.reports.documents.letterhead import build_letterhead
from mandali.reports.documents.texts import get_text
from mandali.reports.schemas import Funds, HeadAmount, Language

SIGNATORIES = ("president", "secretary", "treasurer", "auditor")
# The balance sheet always shows these, and any other line only when it is not zero.
PERMANENT_LINES = {"cash", "bank", "savings", "surplus"}
SIGNED_ENDING_HEIGHT = SIGNATURE_HEIGHT + 18


def render_annual_statement_pdf(statement: AnnualStatement, language: Language) -> bytes:
    return _StatementWriter(statement, language).render_pdf()


def get_title(from_date: date, to_date: date, language: Language) -> str:
    """Name the financial year when the period is exactly one."""
    if (from_date, to_date) != (date(from_date.year, 4, 1), date(from_date.year + 1, 3, 31)):
        return get_text("annual_statement", language)
    return get_text("financial_year", language, year=f"{from_date.year}–{to_date:%y}")


class _StatementWriter:
    def __init__(self, statement: AnnualStatement, language: Language) -> None:
        self.statement, self.language = statement, language
        from_date, to_date = statement.period.from_date, statement.period.to_date
        title = get_title(from_date, to_date, language)
        letterhead = build_letterhead(statement.organization, title, from_date, to_date, language)
        self.document = Document(letterhead)
        self.period_caption = letterhead.period
        self.cutoff_caption = get_text("as_at", language, end=format_long_date(to_date, language))
        self.symbol = get_currency_symbol(statement.organization.currency)

    def render_pdf(self) -> bytes:
        self._draw_figures()
        self._draw_account("receipts_and_payments", self.period_caption, self._list_receipt_and_payment_rows())
        self._draw_account("income_and_expenses", self.period_caption, self._list_income_and_expense_rows())
        self._draw_account("balance_sheet", self.cutoff_caption, self._list_balance_sheet_rows(), is_signed=True)
        if self.statement.members is not None:
            self._draw_schedule(self.statement.members)
        return bytes(self.document.output())

    def _get_text(self, key: str) -> str:
        return get_text(key, self.language)

    def _get_surplus_key(self) -> str:
        return "period_deficit" if self.statement.income.surplus_paise < 0 else "period_surplus"

    def _draw_figures(self) -> None:
        sheet = self.statement.balance_sheet
        figures = {
            "members_savings": sheet.liabilities.savings_paise,
            "cash": sheet.assets.cash_paise,
            "bank": sheet.assets.bank_paise,
            **({"loans": sheet.assets.loans_paise} if sheet.assets.loans_paise else {}),
            self._get_surplus_key(): abs(self.statement.income.surplus_paise),
        }
        tiles = [(self._get_text(key), format_figure(paise, self.symbol)) for key, paise in figures.items()]
        self.document.draw_figures(tiles)

    def _draw_account(self, key: str, caption: str, rows: Sequence[Row], is_signed: bool = False) -> None:
        """Keep the account on one page, with its signatures."""
        height = (len(rows) + 1) * get_row_height(1) + (SIGNED_ENDING_HEIGHT if is_signed else 0)
        self.document.draw_heading(self._get_text(key), caption, height)
        columns = [
            Column(self._get_text("particulars"), 102),
            *(self._build_amount_column(key, 38) for key in ("amount", "total")),
        ]
        self.document.draw_table(columns, rows)
        if is_signed:
            self.document.draw_note(self._get_text("statement_note"))
            self.document.draw_signatures([self._get_text(role) for role in SIGNATORIES], self._get_text("signature"))

    def _draw_schedule(self, members: Sequence[MemberBalances]) -> None:
        self.document.add_page()
        self.document.draw_heading(self._get_text("schedule"), self.cutoff_caption)
        amounts = {
            "savings": [member.savings_paise for member in members],
            "advance_balance": [member.advance_paise for member in members],
            "loan_balance": [member.loan_paise for member in members],
            "overdue": [member.arrears_paise for member in members],
        }
        if not any(amounts["loan_balance"]):
            del amounts["loan_balance"]
        columns = [
            Column(self._get_text("number"), 14, is_numeric=True),
            Column(self._get_text("member"), 164 - 28 * len(amounts)),
            *(self._build_amount_column(key, 28) for key in amounts),
        ]
        rows = [
            Row([str(member.member_number), member.display_name, *map(format_figure, member_amounts)])
            for member, *member_amounts in zip(members, *amounts.values(), strict=True)
        ]
        totals = (format_figure(sum(column)) for column in amounts.values())
        self.document.draw_table(columns, [*rows, Row(["", self._get_text("total"), *totals], RowKind.TOTAL)])

    def _build_amount_column(self, key: str, width: float) -> Column:
        return Column(f"{self._get_text(key)} ({self.symbol.strip()})", width, is_numeric=True)

    def _list_receipt_and_payment_rows(self) -> list[Row]:
        report = self.statement.receipts_and_payments
        return [
            *self._list_fund_rows("opening", report.opening, RowKind.SUBHEADING),
            *self._list_head_rows("receipts", report.receipts, report.receipts_paise),
            *self._list_head_rows("payments", report.payments, report.payments_paise),
            *self._list_fund_rows("closing", report.closing, RowKind.TOTAL),
        ]

    def _list_income_and_expense_rows(self) -> list[Row]:
        income = self.statement.income
        return [
            *self._list_head_rows("total_income", income.income, income.income_paise),
            *self._list_head_rows("total_expenses", income.expenses, income.expenses_paise),
            self._build_total_row(self._get_surplus_key(), abs(income.surplus_paise), RowKind.TOTAL),
        ]

    def _list_balance_sheet_rows(self) -> list[Row]:
        sheet = self.statement.balance_sheet
        return [
            *self._list_side_rows("assets", sheet.assets.model_dump(by_alias=False)),
            *self._list_side_rows("liabilities", sheet.liabilities.model_dump(by_alias=False)),
        ]

    def _list_side_rows(self, key: str, fields: Mapping[str, int]) -> list[Row]:
        amounts = {name.removesuffix("_paise"): paise for name, paise in fields.items()}
        total_row = self._build_total_row(key, amounts.pop("total"), RowKind.TOTAL)
        return [total_row] + [
            self._build_item_row(name, paise) for name, paise in amounts.items() if paise or name in PERMANENT_LINES
        ]

    def _list_fund_rows(self, key: str, funds: Funds, kind: RowKind) -> list[Row]:
        return [
            self._build_total_row(key, funds.total_paise, kind),
            self._build_item_row("cash", funds.cash_paise),
            self._build_item_row("bank", funds.bank_paise),
        ]

    def _list_head_rows(self, key: str, heads: Sequence[HeadAmount], total_paise: int) -> list[Row]:
        rows = [self._build_item_row(item.head, item.amount_paise) for item in heads]
        return [self._build_total_row(key, total_paise, RowKind.SUBHEADING), *rows]

    def _build_total_row(self, key: str, amount_paise: int, kind: RowKind) -> Row:
        return Row([self._get_text(key), "", format_figure(amount_paise)], kind)

    def _build_item_row(self, key: str, amount_paise: int) -> Row:
        return Row([self._get_text(key), format_figure(amount_paise), ""])
