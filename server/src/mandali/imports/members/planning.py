"""Computes what an import would change, without the database."""

import hashlib
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date
from itertools import count
from typing import Any
from uuid import UUID

from mandali.core.clock import to_local_date
from mandali.imports.members.identification import Match, identify_rows
from mandali.imports.members.known_members import KnownMember
from mandali.imports.members.rows import Register
from mandali.imports.members.schemas import ErrorCode, MemberField, RowError, RowStatus, RowWarning, WarningCode


@dataclass(slots=True)
class RowChange:
    """The values to store for one row. None and 0 change nothing."""

    match: Match
    member_number: int | None = None
    phone: str | None = None
    joined_on: date | None = None
    savings_paise: int = 0
    arrears_paise: int = 0

    @property
    def stored_values(self) -> tuple[object, ...]:
        return self.member_number, self.phone, self.joined_on, self.savings_paise, self.arrears_paise

    @property
    def status(self) -> RowStatus:
        if self.match.member:
            return "updated" if any(self.stored_values) else "unchanged"
        return "undecided" if self.match.candidates else "new"


@dataclass
class ImportPlan:
    """`reassigned_numbers` are the new numbers of members who are not in the file."""

    register: Register
    members: Sequence[KnownMember]
    changes: list[RowChange] = field(default_factory=list)
    reassigned_numbers: dict[KnownMember, int] = field(default_factory=dict)
    errors: list[RowError] = field(default_factory=list)
    warnings: list[RowWarning] = field(default_factory=list)

    def add_error(self, match: Match, code: ErrorCode, member_field: MemberField, **details: Any) -> None:
        self.errors.append(RowError(code=code, **self._describe_cell(match, member_field) | details))

    def add_warning(self, match: Match, code: WarningCode, member_field: MemberField, **details: Any) -> None:
        self.warnings.append(RowWarning(code=code, **self._describe_cell(match, member_field) | details))

    def list_changes(self, *statuses: RowStatus) -> list[RowChange]:
        return [change for change in self.changes if change.status in statuses]

    def compute_fingerprint(self) -> str:
        """A member is named by number, because linking a login changes the user id."""
        rows = [
            (change.match.row, change.match.member and change.match.member.member_number, change.stored_values)
            for change in self.list_changes("new", "updated")
        ]
        return hashlib.sha256(repr(rows).encode()).hexdigest()

    def _describe_cell(self, match: Match, member_field: MemberField) -> dict[str, Any]:
        return {
            "row_number": match.row.number,
            "column": self.register.headers[member_field],
            "member_name": (match.member or match.row).name,
        }


def plan_import(
    register: Register, members: Sequence[KnownMember], answers: dict[int, UUID | None], time_zone: str
) -> ImportPlan:
    plan = ImportPlan(register, members, errors=list(register.errors), warnings=list(register.warnings))
    first_row_numbers: dict[KnownMember, int] = {}
    for match in identify_rows(register.rows, members, answers):
        values, member, change = match.row.values, match.member, RowChange(match)
        if member is None:
            change.phone, change.joined_on = values.phone, values.joined_on
            change.savings_paise, change.arrears_paise = values.savings_paise or 0, values.arrears_paise or 0
        elif (first_row_number := first_row_numbers.setdefault(member, match.row.number)) != match.row.number:
            plan.add_error(match, "member_repeated", "name", other_row_number=first_row_number)
            continue
        else:
            change.savings_paise = _plan_savings(plan, match, member)
            change.arrears_paise = _plan_arrears(plan, match, member)
            change.phone = _plan_phone(plan, match, member)
            change.joined_on = _plan_joining_date(plan, match, member, time_zone)
        plan.changes.append(change)
    _plan_numbers(plan)
    plan.errors.sort(key=lambda error: error.row_number)
    plan.warnings.sort(key=lambda warning: warning.row_number)
    return plan


def _plan_savings(plan: ImportPlan, match: Match, member: KnownMember) -> int:
    amount_paise, stored_paise = match.row.values.savings_paise, member.opening_savings_paise
    if amount_paise is None or amount_paise == stored_paise:
        return 0
    if any(values.savings_paise == amount_paise for values in member.imported_rows):
        plan.add_warning(match, "savings_corrected", "savings", amount_paise=stored_paise)
        return 0
    if stored_paise:
        plan.add_error(match, "savings_changed", "savings", amount_paise=stored_paise)
        return 0
    if member.paid_savings_paise:
        plan.add_warning(match, "adds_to_savings", "savings", amount_paise=member.paid_savings_paise)
    return amount_paise


def _plan_arrears(plan: ImportPlan, match: Match, member: KnownMember) -> int:
    amount_paise, stored_paise = match.row.values.arrears_paise, member.imported_arrears_paise
    imported_amounts = [values.arrears_paise for values in member.imported_rows]
    if amount_paise is None or amount_paise in (stored_paise, *imported_amounts):
        return 0
    if stored_paise:
        plan.add_error(match, "arrears_changed", "arrears", amount_paise=stored_paise)
        return 0
    if member.owed_paise:
        plan.add_warning(match, "adds_to_dues", "arrears", amount_paise=member.owed_paise)
    return amount_paise


def _plan_phone(plan: ImportPlan, match: Match, member: KnownMember) -> str | None:
    phone = match.row.values.phone
    if phone is None or phone in member.phones or member.is_deleted:
        return None
    if member.phone:
        plan.add_warning(match, "phone_kept", "phone")
        return None
    return phone


def _plan_joining_date(plan: ImportPlan, match: Match, member: KnownMember, time_zone: str) -> date | None:
    """The register's date replaces the day on which the member was added to the app, once."""
    joined_on = match.row.values.joined_on
    imported_dates = {values.joined_on for values in member.imported_rows} - {None}
    if joined_on is None or joined_on in imported_dates or joined_on == to_local_date(member.joined_at, time_zone):
        return None
    if imported_dates:
        plan.add_warning(match, "joined_on_kept", "joined_on")
        return None
    return joined_on


def _plan_numbers(plan: ImportPlan) -> None:
    """The file's number replaces one that the app gave, except that of a member with dues who is not in the file."""
    changes = plan.list_changes("new", "updated", "unchanged")
    file_numbers = {change.match.member: change.match.row.values.member_number for change in changes}
    owners = {
        member.member_number: member
        for member in plan.members
        if member.imported_numbers
        or member.is_deleted
        or (not file_numbers[member] if member in file_numbers else member.has_dues or member.imported_rows)
    }
    requested_numbers = {change.match.row.values.member_number or 0 for change in plan.changes}
    free_numbers = count(max(requested_numbers | {member.member_number for member in plan.members}, default=0) + 1)
    granted_matches: dict[int, Match] = {}
    for change in changes:
        match, member, number = change.match, change.match.member, change.match.row.values.member_number
        if member and member.member_number in owners:
            if number and number not in (member.member_number, *member.imported_numbers):
                plan.add_warning(match, "number_kept", "member_number", member_number=member.member_number)
        elif number is None:
            change.member_number = next(free_numbers)
        elif number in owners:
            can_keep_number = member and member.member_number not in requested_numbers
            assigned_number = member.member_number if member and can_keep_number else next(free_numbers)
            change.member_number = None if can_keep_number else assigned_number
            details = {"member_name": owners[number].name, "member_number": assigned_number, "value": str(number)}
            plan.add_warning(match, "number_taken", "member_number", **details)
        elif member is None or number != member.member_number:
            change.member_number, granted_matches[number] = number, match
            if member:
                plan.add_warning(match, "number_changed", "member_number", member_number=number)

    for member in plan.members:
        if member not in file_numbers and (granted_match := granted_matches.get(member.member_number)):
            plan.reassigned_numbers[member] = next(free_numbers)
            details = {"member_name": member.name, "member_number": plan.reassigned_numbers[member]}
            plan.add_warning(granted_match, "number_reassigned", "member_number", **details)
