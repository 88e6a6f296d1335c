"""Previews and commits an import. Both plan from the file and the current members, so nothing is kept between them."""

import asyncio
from functools import partial
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.core.clock import get_today
from mandali.core.errors import ConflictError, InvalidInputError
from mandali.core.resources import Resources
from mandali.imports.members.known_members import load_known_members
from mandali.imports.members.planning import ImportPlan, plan_import
from mandali.imports.members.preview import build_preview, compute_totals
from mandali.imports.members.progress import store_progress
from mandali.imports.members.rows import Register
from mandali.imports.members.schemas import (
    MAX_LISTED_COUNT,
    Answers,
    ImportOptions,
    ImportProgress,
    ImportTotals,
    MemberImportPreview,
)
from mandali.imports.members.writing import write_plan
from mandali.ledger.dues import check_category
from mandali.organizations.access import Actor, lock_organization
from mandali.organizations.directory import list_active_ids
from mandali.organizations.roster import get_member_capacity, require_member_capacity
from mandali.realtime.service import publish_change
from mandali.schedules.billing import bill_organization


async def preview_import(
    session: AsyncSession, actor: Actor, register: Register, answers: Answers
) -> MemberImportPreview:
    # The members are read by several statements, between which a link could change a user id.
    await lock_organization(session, actor.org_id)
    plan = await _create_plan(session, actor, register, answers)
    return await asyncio.to_thread(build_preview, plan, await get_member_capacity(session, actor.organization))


async def commit_import(
    session: AsyncSession,
    resources: Resources,
    actor: Actor,
    register: Register,
    answers: Answers,
    options: ImportOptions,
) -> ImportTotals:
    """Idempotent: a repeat finds every row imported, and writes nothing."""
    check_category(options.arrears_category, None)
    if options.as_of_date > get_today(actor.organization.time_zone):
        raise InvalidInputError("import_date_in_future", f"asOfDate {options.as_of_date} is in the future.")
    await lock_organization(session, actor.org_id)
    plan = await _create_plan(session, actor, register, answers)
    _check_plan(plan)
    totals = compute_totals(plan)
    if totals.new_count + totals.updated_count == 0:
        return totals
    if options.fingerprint and options.fingerprint != await asyncio.to_thread(plan.compute_fingerprint):
        raise ConflictError("import_changed", "The file or the members have changed since the preview.")
    await require_member_capacity(session, actor.organization, totals.new_count)
    # Periods that the job missed are not billed to the new members, whose arrears already cover them.
    await bill_organization(session, actor.organization)

    import_id, report_progress = uuid4(), partial(store_progress, resources, actor.org_id)
    try:
        await write_plan(session, actor, import_id, plan, options, report_progress)
    finally:
        await report_progress(ImportProgress())
    record_action(
        session,
        actor.org_id,
        actor.user_id,
        "import.committed",
        import_id,
        new_values={
            "memberCount": totals.new_count,
            "amountPaise": totals.savings_paise,
            "arrearsPaise": totals.arrears_paise,
        },
    )
    # Every member reads the directory and the group's savings. The messages carry no member's id.
    active_ids = await list_active_ids(session, actor.org_id)
    publish_change(session, actor.org_id, "membership", import_id, active_ids)
    publish_change(session, actor.org_id, "cash_entry", import_id, active_ids)
    return totals


async def _create_plan(session: AsyncSession, actor: Actor, register: Register, answers: Answers) -> ImportPlan:
    members = await load_known_members(session, actor.org_id)
    return await asyncio.to_thread(plan_import, register, members, answers.root, actor.organization.time_zone)


def _check_plan(plan: ImportPlan) -> None:
    if plan.errors:
        first_error = plan.errors[0]
        raise InvalidInputError(
            "import_has_errors",
            f"Row {first_error.row_number}, column {first_error.column!r}: {first_error.code}.",
            {"errors": [error.model_dump(mode="json") for error in plan.errors[:MAX_LISTED_COUNT]]},
        )
    if undecided_changes := plan.list_changes("undecided"):
        row_number = undecided_changes[0].match.row.number
        raise ConflictError(
            "import_undecided",
            f"Row {row_number} may be an existing member, and is not in answers.",
            {"row": row_number},
        )
