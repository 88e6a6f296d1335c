from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from mandali.core.schemas import ApiModel, CalendarDate
from mandali.ledger.models import DueCategory

MAX_LISTED_COUNT = 200
MAX_ANSWERS_LENGTH = 500_000

MemberField = Literal["member_number", "name", "phone", "joined_on", "savings", "arrears"]
ErrorCode = Literal[
    "name_missing",
    "name_invalid",
    "number_invalid",
    "number_repeated",
    "phone_invalid",
    "cell_number_rounded",
    "cell_date_invalid",
    "cell_amount_invalid",
    "date_out_of_range",
    "amount_out_of_range",
    "extra_cells",
    "member_repeated",
    "savings_changed",
    "arrears_changed",
]
WarningCode = Literal[
    "row_skipped",
    "total_differs",
    "number_taken",
    "number_changed",
    "number_reassigned",
    "number_kept",
    "phone_kept",
    "joined_on_kept",
    "savings_corrected",
    "adds_to_savings",
    "adds_to_dues",
]
RowStatus = Literal["new", "updated", "unchanged", "undecided"]


class Answers(RootModel[dict[int, UUID | None]]):
    """The admin's answers: by row number, the `userId` of an existing member, or null for a new member."""


class ImportOptions(ApiModel):
    """`asOfDate` dates the opening savings and is the arrears' due date. `fingerprint` is the preview's."""

    as_of_date: CalendarDate
    arrears_category: DueCategory = DueCategory.SAVINGS
    fingerprint: Annotated[str, Field(max_length=64, pattern="^[0-9a-f]{64}$")] | None = None


class RowIssue(ApiModel):
    """`column` is the header in the file. The optional fields are the values that the text of `code` names."""

    row_number: int
    column: str | None = None
    value: str | None = None
    member_name: str | None = None
    member_number: int | None = None
    other_row_number: int | None = None
    amount_paise: int | None = None


class RowError(RowIssue):
    code: ErrorCode


class RowWarning(RowIssue):
    code: WarningCode


class MatchedColumn(ApiModel):
    field: MemberField
    header: str


class ExistingMember(ApiModel):
    user_id: UUID
    name: str
    member_number: int
    phone: str | None


class PreviewRow(ApiModel):
    """`member` is the existing member whom the row is matched with. The amounts are those that the import adds."""

    row_number: int
    status: RowStatus
    name: str
    member_number: int | None
    phone: str | None
    savings_paise: int
    arrears_paise: int
    member: ExistingMember | None
    candidates: list[ExistingMember]
    can_rematch: bool


class ImportTotals(ApiModel):
    """What the import adds."""

    new_count: int
    updated_count: int
    unchanged_count: int
    savings_paise: int
    arrears_paise: int


class MemberImportPreview(ApiModel):
    """Each list has at most 200 items. An import needs `errorCount` and `undecidedCount` to be 0.

    `absentMembers` are active, were never imported and match no row. `memberLimit` is set if the import exceeds it.
    """

    columns: list[MatchedColumn]
    ignored_columns: list[str]
    ignored_sheet_count: int
    row_count: int
    file_savings_paise: int
    file_arrears_paise: int
    totals: ImportTotals
    rows: list[PreviewRow]
    undecided_rows: list[PreviewRow]
    undecided_count: int
    errors: list[RowError]
    error_count: int
    warnings: list[RowWarning]
    warning_count: int
    absent_members: list[ExistingMember]
    absent_count: int
    member_limit: int | None
    available_count: int | None
    fingerprint: str


class ImportProgress(ApiModel):
    """Both counts are 0 while the organization has no import that is writing rows."""

    saved_count: int = 0
    row_count: int = 0
