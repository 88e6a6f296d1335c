"""Stores a plan in batches, so that no statement's duration or parameter count grows with the file."""

from collections.abc import Awaitable, Callable, Iterator, Sequence
from datetime import date, datetime
from typing import NamedTuple, TypeVar
from uuid import UUID, uuid4

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.cashbook.opening_savings import insert_opening_savings
from mandali.core.clock import get_day_start, get_now
from mandali.core.queries import to_array_parameters
from mandali.imports.members.planning import ImportPlan, RowChange
from mandali.imports.members.schemas import ImportOptions, ImportProgress
from mandali.ledger.due_batches import NewDue, insert_dues
from mandali.organizations.access import Actor
from mandali.organizations.placeholders import NewPlaceholder, insert_placeholders

BATCH_SIZE = 500

RELEASE_NUMBERS = text("UPDATE memberships SET member_number = NULL WHERE org_id = :org_id AND user_id = :user_id")
UPDATE_MEMBERSHIP = text("""
    UPDATE memberships
    SET member_number = coalesce(:member_number, member_number), contact_phone = coalesce(:phone, contact_phone),
        joined_at = coalesce(:joined_at, joined_at)
    WHERE org_id = :org_id AND user_id = :user_id
""")
INSERT_IMPORTED_ROWS = text("""
    INSERT INTO imported_rows (
        org_id, id, import_id, user_id, member_number, name_key, phone, joined_on, savings_paise, arrears_paise
    )
    SELECT :org_id, gen_random_uuid(), :import_id, *
    FROM unnest(
        CAST(:user_ids AS uuid[]), CAST(:member_number_array AS bigint[]), CAST(:name_key_array AS text[]),
        CAST(:phone_array AS text[]), CAST(:joined_on_array AS date[]), CAST(:savings_paise_array AS bigint[]),
        CAST(:arrears_paise_array AS bigint[])
    )
""")

Item = TypeVar("Item")


class MembershipUpdate(NamedTuple):
    """None keeps the stored value."""

    user_id: UUID
    member_number: int | None
    phone: str | None = None
    joined_at: datetime | None = None


async def write_plan(
    session: AsyncSession,
    actor: Actor,
    import_id: UUID,
    plan: ImportPlan,
    options: ImportOptions,
    report_progress: Callable[[ImportProgress], Awaitable[None]],
) -> None:
    """Requires the organization lock."""
    await _update_memberships(session, actor, plan)
    saved_count = 0
    for changes in _split_batches(plan.changes):
        await report_progress(ImportProgress(saved_count=saved_count, row_count=len(plan.changes)))
        changes_by_id = {change.match.member.user_id if change.match.member else uuid4(): change for change in changes}
        await _insert_members(session, actor, changes_by_id)
        await _insert_imported_rows(session, actor, import_id, changes_by_id)
        savings = {user_id: change.savings_paise for user_id, change in changes_by_id.items()}
        await insert_opening_savings(session, actor, savings, options.as_of_date)
        dues = [
            NewDue(user_id, change.arrears_paise, options.arrears_category, options.as_of_date, batch_id=import_id)
            for user_id, change in changes_by_id.items()
            if change.arrears_paise
        ]
        await insert_dues(
            session, actor.organization, dues, created_by=actor.user_id, record_id=import_id, request_hash=b""
        )
        saved_count += len(changes)


def _split_batches(items: Sequence[Item]) -> Iterator[Sequence[Item]]:
    return (items[start : start + BATCH_SIZE] for start in range(0, len(items), BATCH_SIZE))


def _get_joining_time(actor: Actor, joined_on: date | None) -> datetime | None:
    return get_day_start(joined_on, actor.organization.time_zone) if joined_on else None


async def _update_memberships(session: AsyncSession, actor: Actor, plan: ImportPlan) -> None:
    updates = [MembershipUpdate(member.user_id, number) for member, number in plan.reassigned_numbers.items()]
    updates += [
        MembershipUpdate(member.user_id, change.member_number, change.phone, _get_joining_time(actor, change.joined_on))
        for change in plan.changes
        if (member := change.match.member) and (change.member_number or change.phone or change.joined_on)
    ]
    parameters = [{"org_id": actor.org_id, **update._asdict()} for update in updates]
    # Two members can swap numbers, and the unique constraint is checked row by row.
    for batch in _split_batches([item for item in parameters if item["member_number"]]):
        await session.execute(RELEASE_NUMBERS, batch)
    for batch in _split_batches(parameters):
        await session.execute(UPDATE_MEMBERSHIP, batch)


async def _insert_members(session: AsyncSession, actor: Actor, changes_by_id: dict[UUID, RowChange]) -> None:
    placeholders = []
    for user_id, change in changes_by_id.items():
        if change.match.member is None:
            assert change.member_number, "The plan numbers every new member."
            joined_at = _get_joining_time(actor, change.joined_on) or get_now()
            placeholders.append(
                NewPlaceholder(user_id, change.member_number, change.match.row.name, change.phone, joined_at)
            )
    await insert_placeholders(session, actor.org_id, placeholders)


async def _insert_imported_rows(
    session: AsyncSession, actor: Actor, import_id: UUID, changes_by_id: dict[UUID, RowChange]
) -> None:
    rows = {}
    for user_id, change in changes_by_id.items():
        member, values = change.match.member, change.match.row.values
        values = values.erase_person() if member and member.is_deleted else values
        if member is None or values not in member.imported_rows:
            rows[user_id] = values
    if rows:
        parameters = {"org_id": actor.org_id, "import_id": import_id, "user_ids": list(rows)}
        await session.execute(INSERT_IMPORTED_ROWS, parameters | to_array_parameters(list(rows.values())))
