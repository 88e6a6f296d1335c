from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.core.clock import get_today
from mandali.core.errors import ConflictError, InvalidInputError
from mandali.core.schemas import hash_request
from mandali.ledger.allocation import allocate_advances
from mandali.ledger.due_queries import summarize_due
from mandali.ledger.due_schemas import DueCreate, DueSummary
from mandali.ledger.models import Due, DueCategory
from mandali.organizations.access import Actor, lock_organization, require_admin
from mandali.organizations.directory import list_reader_ids, require_members
from mandali.realtime.service import publish_change

# The other categories are created only by their own features.
MANUAL_CATEGORIES = {DueCategory.SAVINGS, DueCategory.FEE, DueCategory.FINE, DueCategory.OTHER}


async def create_due(session: AsyncSession, actor: Actor, request: DueCreate) -> DueSummary:
    """Idempotent: the same creator repeating the same request gets the stored due."""
    _check_request(actor, request)
    await lock_organization(session, actor.org_id)
    due = await session.get(Due, (actor.org_id, request.id))
    if due is None:
        due = await _insert_due(session, actor, request)
    elif due.created_by != actor.user_id or due.request_hash != hash_request(request):
        raise ConflictError("id_conflict", f"id {request.id} belongs to a different due.")
    return await summarize_due(session, due)


def _check_request(actor: Actor, request: DueCreate) -> None:
    is_own_debt_to_member = request.debtor_user_id == actor.user_id and request.creditor_user_id is not None
    if not is_own_debt_to_member:
        require_admin(actor)
    if request.debtor_user_id == request.creditor_user_id:
        raise InvalidInputError("counterparty_invalid", "debtorUserId and creditorUserId must differ.")
    if request.category not in ({DueCategory.OTHER} if request.creditor_user_id else MANUAL_CATEGORIES):
        raise InvalidInputError("due_category_invalid", f"category {request.category} is invalid for these parties.")


async def _insert_due(session: AsyncSession, actor: Actor, request: DueCreate) -> Due:
    party_ids = [user_id for user_id in (request.debtor_user_id, request.creditor_user_id) if user_id]
    await require_members(session, actor.org_id, party_ids)
    due = Due(
        **request.model_dump(by_alias=False),
        org_id=actor.org_id,
        request_hash=hash_request(request),
        effective_date=request.due_date or get_today(actor.organization.time_zone),
        created_by=actor.user_id,
    )
    session.add(due)
    new_values = request.model_dump(mode="json", include={"amount_paise", "category"})
    record_action(session, actor.org_id, actor.user_id, "due.created", due.id, new_values=new_values)
    if request.creditor_user_id is None:
        await allocate_advances(session, actor.org_id, request.debtor_user_id)
    publish_change(session, actor.org_id, "due", due.id, await list_reader_ids(session, actor.org_id, party_ids))
    return due
