"""Describes a plan to the admin."""

from mandali.imports.members.planning import ImportPlan, RowChange
from mandali.imports.members.schemas import (
    MAX_LISTED_COUNT,
    ExistingMember,
    ImportTotals,
    MatchedColumn,
    MemberImportPreview,
    PreviewRow,
)
from mandali.organizations.plans import FREE_MEMBER_LIMIT


def compute_totals(plan: ImportPlan) -> ImportTotals:
    changes = plan.list_changes("new", "updated")
    new_count = len(plan.list_changes("new"))
    return ImportTotals(
        new_count=new_count,
        updated_count=len(changes) - new_count,
        unchanged_count=len(plan.list_changes("unchanged")),
        savings_paise=sum(change.savings_paise for change in changes),
        arrears_paise=sum(change.arrears_paise for change in changes),
    )


def build_preview(plan: ImportPlan, available_count: int | None) -> MemberImportPreview:
    register, totals, undecided_changes = plan.register, compute_totals(plan), plan.list_changes("undecided")
    mentioned_members = {
        member for change in plan.changes for member in (change.match.member, *change.match.candidates)
    }
    absent_members = [
        member
        for member in plan.members
        if member.is_active and not member.imported_rows and member not in mentioned_members
    ]
    # Rows that change an existing member come first, so that the limit does not hide them.
    changes = [change for status in ("updated", "new", "unchanged") for change in plan.list_changes(status)]
    is_over_limit = available_count is not None and totals.new_count > available_count
    return MemberImportPreview(
        columns=[MatchedColumn(field=field, header=header) for field, header in register.headers.items()],
        ignored_columns=register.ignored_columns[:MAX_LISTED_COUNT],
        ignored_sheet_count=register.ignored_sheet_count,
        row_count=len({row.number for row in register.rows} | {error.row_number for error in register.errors}),
        file_savings_paise=sum(row.values.savings_paise or 0 for row in register.rows),
        file_arrears_paise=sum(row.values.arrears_paise or 0 for row in register.rows),
        totals=totals,
        rows=[_describe_row(change) for change in changes[:MAX_LISTED_COUNT]],
        undecided_rows=[_describe_row(change) for change in undecided_changes[:MAX_LISTED_COUNT]],
        undecided_count=len(undecided_changes),
        errors=plan.errors[:MAX_LISTED_COUNT],
        error_count=len(plan.errors),
        warnings=plan.warnings[:MAX_LISTED_COUNT],
        warning_count=len(plan.warnings),
        absent_members=[ExistingMember.model_validate(member) for member in absent_members[:MAX_LISTED_COUNT]],
        absent_count=len(absent_members),
        member_limit=FREE_MEMBER_LIMIT if is_over_limit else None,
        available_count=available_count,
        fingerprint=plan.compute_fingerprint(),
    )


def _describe_row(change: RowChange) -> PreviewRow:
    match = change.match
    return PreviewRow(
        row_number=match.row.number,
        status=change.status,
        name=match.row.name,
        member_number=match.row.values.member_number,
        phone=match.row.values.phone,
        savings_paise=change.savings_paise,
        arrears_paise=change.arrears_paise,
        member=ExistingMember.model_validate(match.member) if match.member else None,
        candidates=[ExistingMember.model_validate(member) for member in match.candidates],
        can_rematch=not match.is_repeat,
    )
