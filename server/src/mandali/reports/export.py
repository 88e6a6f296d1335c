"""The reports as CSV: a title block, then tables that a blank row separates."""

import codecs
from collections.abc import Iterable, Sequence
from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import to_local_date
from mandali.core.schemas import ApiModel
from mandali.ledger.export import encode_rows, escape_cell, format_amount
from mandali.organizations.models import Organization
from mandali.reports.arrears import AGE_RANGES, list_all_arrears
from mandali.reports.attendance import list_all_attendance
from mandali.reports.collections import get_collections
from mandali.reports.labels import get_label
from mandali.reports.loans import list_all_loans
from mandali.reports.schemas import (
    CollectionFigures,
    CutoffExportQuery,
    HeadAmount,
    Language,
    MeetingAttendance,
    MemberAttendance,
    PeriodExportQuery,
)
from mandali.reports.statements import get_balance_sheet, get_receipts_and_payments

Table = Sequence[Sequence[object]]

FIGURE_KEYS = ("due", "settled", "waived", "open", "collected")


async def export_collections(session: AsyncSession, organization: Organization, query: PeriodExportQuery) -> bytes:
    report, language = await get_collections(session, organization, query), query.language
    by_category: Table = [
        _to_labels(language, "category", *FIGURE_KEYS),
        *([get_label(item.category, language), *_to_figures(item)] for item in report.categories),
        [get_label("total", language), *_to_figures(report.totals)],
    ]
    by_bucket: Table = [
        _to_labels(language, "from", "to", *FIGURE_KEYS),
        *([item.start_date, item.end_date, *_to_figures(item)] for item in report.buckets),
    ]
    return _encode_report(organization, query, "collections", by_category, by_bucket)


async def export_arrears(session: AsyncSession, organization: Organization, query: CutoffExportQuery) -> bytes:
    members, language = await list_all_arrears(session, organization, query.date), query.language
    age_labels = [
        get_label("day_range" if max_days else "open_day_range", language).format(min_days=min_days, max_days=max_days)
        for min_days, max_days in AGE_RANGES
    ]
    bucket_totals = [sum(item.bucket_paise[index] for item in members) for index in range(len(AGE_RANGES))]
    table: Table = [
        [
            *_to_labels(language, "member_number", "member", "oldest_due_date"),
            *age_labels,
            get_label("total", language),
        ],
        *(
            [item.member_number, escape_cell(item.display_name), item.oldest_due_date, *_append_sum(item.bucket_paise)]
            for item in members
        ),
        [get_label("total", language), None, None, *_append_sum(bucket_totals)],
    ]
    return _encode_report(organization, query, "arrears", table)


async def export_loans(session: AsyncSession, organization: Organization, query: CutoffExportQuery) -> bytes:
    loans, language = await list_all_loans(session, organization, query.date), query.language
    amounts = [(loan.outstanding_paise, loan.outstanding_paise * loan.is_at_risk, loan.overdue_paise) for loan in loans]
    totals = (sum(row[index] for row in amounts) for index in range(3))
    table: Table = [
        _to_labels(language, "member_number", "member", "overdue_days", "principal", "at_risk", "overdue"),
        *(
            [loan.member_number, escape_cell(loan.display_name), loan.overdue_days, *map(format_amount, loan_amounts)]
            for loan, loan_amounts in zip(loans, amounts, strict=True)
        ),
        [get_label("total", language), None, None, *map(format_amount, totals)],
    ]
    return _encode_report(organization, query, "loans", table)


async def export_receipts_and_payments(
    session: AsyncSession, organization: Organization, query: PeriodExportQuery
) -> bytes:
    report, language = await get_receipts_and_payments(session, organization, query), query.language
    return _encode_report(
        organization,
        query,
        "receipts_and_payments",
        _tabulate_fields(language, "opening", report.opening),
        _tabulate_heads(language, "receipts", report.receipts, report.receipts_paise),
        _tabulate_heads(language, "payments", report.payments, report.payments_paise),
        _tabulate_fields(language, "closing", report.closing),
    )


async def export_balance_sheet(session: AsyncSession, organization: Organization, query: CutoffExportQuery) -> bytes:
    sheet, language = await get_balance_sheet(session, organization, query.date), query.language
    statement = sheet.income_statement
    return _encode_report(
        organization,
        query,
        "balance_sheet",
        _tabulate_fields(language, "assets", sheet.assets),
        _tabulate_fields(language, "liabilities", sheet.liabilities),
        _tabulate_heads(language, "total_income", statement.income, statement.income_paise),
        _tabulate_heads(language, "total_expenses", statement.expenses, statement.expenses_paise),
    )


async def export_attendance(session: AsyncSession, organization: Organization, query: PeriodExportQuery) -> bytes:
    meetings, members = await list_all_attendance(session, organization, query)
    by_meeting: Table = [
        _to_labels(query.language, "date", "meeting_title", "present", "absent"),
        *(
            [to_local_date(item.starts_at, organization.time_zone), escape_cell(item.title), *_to_counts(item)]
            for item in meetings
        ),
    ]
    by_member: Table = [
        _to_labels(query.language, "member_number", "member", "present", "absent"),
        *([item.member_number, escape_cell(item.display_name), *_to_counts(item)] for item in members),
    ]
    return _encode_report(organization, query, "attendance", by_meeting, by_member)


def _encode_report(
    organization: Organization, query: PeriodExportQuery | CutoffExportQuery, title_key: str, *tables: Table
) -> bytes:
    dates = (
        {"date": query.date} if isinstance(query, CutoffExportQuery) else {"from": query.from_date, "to": query.to_date}
    )
    details: dict[str, str | date] = {
        "group": escape_cell(organization.name),
        **dates,
        "currency": organization.currency,
    }
    rows: list[Sequence[object]] = [[get_label(title_key, query.language)]]
    rows += [[get_label(key, query.language), value] for key, value in details.items()]
    for table in tables:
        rows += [[], *table]
    return codecs.BOM_UTF8 + encode_rows(rows)


def _tabulate_fields(language: Language, title_key: str, amounts: ApiModel) -> Table:
    """Each field of `amounts` is named after a label key, with the suffix `_paise`."""
    return _tabulate_amounts(language, title_key, [(name.removesuffix("_paise"), value) for name, value in amounts])


def _tabulate_heads(language: Language, title_key: str, heads: list[HeadAmount], total_paise: int) -> Table:
    lines = [*((item.head, item.amount_paise) for item in heads), ("total", total_paise)]
    return _tabulate_amounts(language, title_key, lines)


def _tabulate_amounts(language: Language, title_key: str, lines: Iterable[tuple[str, int]]) -> Table:
    return [
        _to_labels(language, title_key, "amount"),
        *([get_label(key, language), format_amount(amount_paise)] for key, amount_paise in lines),
    ]


def _to_labels(language: Language, *keys: str) -> list[str]:
    return [get_label(key, language) for key in keys]


def _to_figures(figures: CollectionFigures) -> list[str]:
    return [format_amount(getattr(figures, f"{key}_paise")) for key in FIGURE_KEYS]


def _append_sum(amounts: list[int]) -> list[str]:
    return [format_amount(amount_paise) for amount_paise in (*amounts, sum(amounts))]


def _to_counts(item: MeetingAttendance | MemberAttendance) -> tuple[int, int]:
    return item.attended_count, item.marked_count - item.attended_count
