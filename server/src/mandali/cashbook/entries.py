"""Creates and reverses cash entries. An entry is never edited."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.cashbook.queries import get_entry
from mandali.cashbook.schemas import CashEntryCreate, CashEntryDetail, CashEntryReversal
from mandali.core.clock import get_now
from mandali.core.errors import ConflictError, ForbiddenError, NotFoundError
from mandali.core.idempotency import check_same_request
from mandali.core.schemas import hash_request
from mandali.ledger.access import needs_other_admin
from mandali.ledger.cash_models import CashEntry
from mandali.ledger.entry_time import get_entry_time
from mandali.ledger.savings import get_savings
from mandali.organizations.access import Actor, lock_organization
from mandali.organizations.directory import list_reader_ids, require_members
from mandali.realtime.service import publish_change


async def create_entry(session: AsyncSession, actor: Actor, request: CashEntryCreate) -> CashEntryDetail:
    """Idempotent. An account may go below zero: entries arrive out of order, and the money has already moved."""
    organization = await lock_organization(session, actor.org_id)
    request_hash = hash_request(request)
    entry = await session.get(CashEntry, (actor.org_id, request.id))
    if entry is None:
        await require_members(session, actor.org_id, [request.member_user_id] if request.member_user_id else [])
        entry = CashEntry(
            **request.model_dump(by_alias=False, exclude={"date"}),
            org_id=actor.org_id,
            request_hash=request_hash,
            occurred_at=get_entry_time(request.date, organization.time_zone),
            created_by=actor.user_id,
        )
        session.add(entry)
        await _record_change(session, actor, entry, "cash_entry.created")
    else:
        check_same_request(request.id, entry, actor.user_id, request_hash)
    return await get_entry(session, actor, entry.id)


async def reverse_entry(
    session: AsyncSession, actor: Actor, entry_id: UUID, request: CashEntryReversal
) -> CashEntryDetail:
    """Repeating the request with the same reason changes nothing."""
    await lock_organization(session, actor.org_id)
    entry = await session.get(CashEntry, (actor.org_id, entry_id))
    if entry is None:
        raise NotFoundError("Cash entry", entry_id)
    if entry.reversed_at is None:
        if entry.member_user_id:
            await _check_savings_reversal(session, actor, entry.member_user_id, entry.amount_paise)
        # Strictly later, because the two rows share an id and the cursor is the time and the id.
        entry.reversed_at = max(get_now(), entry.occurred_at + timedelta(microseconds=1))
        entry.reason = request.reason
        await _record_change(session, actor, entry, "cash_entry.reversed")
    elif entry.reason != request.reason:
        raise ConflictError("entry_already_reversed", f"Cash entry {entry_id} is already reversed.")
    return await get_entry(session, actor, entry_id)


async def _check_savings_reversal(session: AsyncSession, actor: Actor, user_id: UUID, amount_paise: int) -> None:
    if await needs_other_admin(session, actor, [user_id]):
        raise ForbiddenError("other_admin_required", f"The caller is member {user_id}, who owns these savings.")
    available_paise = (await get_savings(session, actor.org_id, user_id)).withdrawable_paise
    if amount_paise > available_paise:
        raise ConflictError(
            "opening_savings_withdrawn",
            f"The entry's {amount_paise} paise exceed the withdrawable {available_paise}.",
            {"missingPaise": amount_paise - available_paise},
        )


async def _record_change(session: AsyncSession, actor: Actor, entry: CashEntry, action: str) -> None:
    record_action(
        session,
        actor.org_id,
        actor.user_id,
        action,
        entry.id,
        new_values={
            "amountPaise": entry.amount_paise,
            "kind": entry.kind,
            "isSelfDecided": actor.user_id == entry.member_user_id,
        },
        reason=entry.reason,
    )
    reader_ids = await list_reader_ids(session, actor.org_id, [entry.member_user_id])
    publish_change(session, actor.org_id, "cash_entry", entry.id, reader_ids)
