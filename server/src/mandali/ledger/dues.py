"""Creates single dues."""

from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.core.clock import get_today
from mandali.core.errors import InvalidInputError
from mandali.core.idempotency import check_same_request
from mandali.core.schemas import hash_request
from mandali.ledger.access import publish_record
from mandali.ledger.allocation import allocate_advances
from mandali.ledger.due_queries import summarize_due
from mandali.ledger.due_schemas import DueCreate, DueSummary
from mandali.ledger.models import Due, DueCategory
from mandali.organizations.access import Actor, lock_organization, require_admin
from mandali.organizations.directory import require_members

# The other categories are created only by their own features.
MANUAL_CATEGORIES = {DueCategory.SAVINGS, DueCategory.FEE, DueCategory.FINE, DueCategory.OTHER}


async def create_due(session: AsyncSession, actor: Actor, request: DueCreate) -> DueSummary:
    """Idempotent: the same creator repeating the same request gets the stored due."""
    _check_request(actor, request)
    await lock_organization(session, actor.org_id)
    due = await find_repeated_due(session, actor, request.id, hash_request(request))
    if due is None:
        due = Due(**request.model_dump(by_alias=False), request_hash=hash_request(request))
        await require_members(session, actor.org_id, [user_id for user_id in due.party_ids if user_id])
        await insert_due(session, actor, due)
    return await summarize_due(session, due)


async def find_repeated_due(session: AsyncSession, actor: Actor, due_id: UUID, request_hash: bytes) -> Due | None:
    due = await session.get(Due, (actor.org_id, due_id))
    if due is not None:
        check_same_request(due_id, due, actor.user_id, request_hash)
    return due


def check_category(category: DueCategory, creditor_user_id: UUID | None) -> None:
    if category not in ({DueCategory.OTHER} if creditor_user_id else MANUAL_CATEGORIES):
        raise InvalidInputError("due_category_invalid", f"category {category} is invalid for these parties.")


def get_effective_date(actor: Actor, due_date: date | None) -> date:
    return due_date or get_today(actor.organization.time_zone)


async def insert_due(session: AsyncSession, actor: Actor, due: Due) -> None:
    """Store `due` as created by `actor`, and spend its debtor's advances. Requires the organization lock."""
    due.org_id = actor.org_id
    due.created_by = actor.user_id
    due.effective_date = get_effective_date(actor, due.due_date)
    session.add(due)
    record_action(
        session,
        actor.org_id,
        actor.user_id,
        "due.created",
        due.id,
        new_values={"amountPaise": due.amount_paise, "category": due.category},
    )
    if due.debtor_user_id and due.creditor_user_id is None:
        await allocate_advances(session, actor.org_id, [due.debtor_user_id])
    await publish_record(session, due)


def _check_request(actor: Actor, request: DueCreate) -> None:
    is_own_debt_to_member = request.debtor_user_id == actor.user_id and request.creditor_user_id is not None
    if not is_own_debt_to_member:
        require_admin(actor)
    if request.debtor_user_id == request.creditor_user_id:
        raise InvalidInputError("counterparty_invalid", "debtorUserId and creditorUserId must differ.")
    check_category(request.category, request.creditor_user_id)
