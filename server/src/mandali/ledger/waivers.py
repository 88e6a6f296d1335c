from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.core.errors import ConflictError
from mandali.ledger.access import authorize_decision, needs_other_admin, publish_record
from mandali.ledger.allocation import allocate_advances
from mandali.ledger.due_listeners import notify_due_listeners
from mandali.ledger.due_queries import load_due, summarize_due
from mandali.ledger.due_schemas import DueSummary, DueWaiver
from mandali.ledger.models import CONTRACT_PAYOUT_CATEGORIES, IS_SUBMITTED, Due, DueCategory, Payment, Waiver
from mandali.organizations.access import Actor, lock_organization


async def waive_due(session: AsyncSession, actor: Actor, due_id: UUID, request: DueWaiver) -> DueSummary:
    """Waive the open part. For a refund or a withdrawal, that cancels it: the money stays the member's."""
    await lock_organization(session, actor.org_id)
    due = await load_due(session, actor, due_id)
    if actor.user_id != due.creditor_user_id:
        await authorize_decision(session, actor, due)
    if due.category in CONTRACT_PAYOUT_CATEGORIES:
        raise ConflictError("due_not_waivable", f"Due {due_id} is a {due.category}; only its contract cancels it.")
    waived_paise = due.open_paise
    if waived_paise == 0:
        raise ConflictError("due_closed", f"Due {due_id} has no open amount.")
    if request.open_paise not in (None, waived_paise):
        raise ConflictError("due_changed", f"Due {due_id} has {waived_paise} paise open, not {request.open_paise}.")
    await add_waiver(session, actor.user_id, due, waived_paise, request.reason)
    if due.category is DueCategory.ADVANCE_REFUND:
        await _restore_advance(session, actor, due, waived_paise)
    await notify_due_listeners(session, actor, [due])
    await publish_record(session, due)
    return await summarize_due(session, due)


async def can_waive(session: AsyncSession, actor: Actor, due: Due) -> bool:
    if (
        due.open_paise == 0
        or due.category in CONTRACT_PAYOUT_CATEGORIES
        or await find_submitted_payout_id(session, due)
    ):
        return False
    is_creditor = actor.user_id == due.creditor_user_id
    return is_creditor or (actor.is_admin and not await needs_other_admin(session, actor, due.party_ids))


async def add_waiver(
    session: AsyncSession,
    actor_user_id: UUID | None,
    due: Due,
    amount_paise: int,
    reason: str | None,
    *,
    is_cancellation: bool = False,
) -> None:
    """Requires the organization lock. `actor_user_id` is None for a job."""
    if await find_submitted_payout_id(session, due):
        raise ConflictError("payout_pending", f"Due {due.id} has a submitted payout; verify or reject that first.")
    due.waived_paise += amount_paise
    session.add(
        Waiver(org_id=due.org_id, id=uuid4(), due_id=due.id, amount_paise=amount_paise, is_cancellation=is_cancellation)
    )
    is_self_decided = actor_user_id is not None and actor_user_id == due.debtor_user_id
    record_action(
        session,
        due.org_id,
        actor_user_id,
        "due.cancelled" if is_cancellation else "due.waived",
        due.id,
        new_values={"amountPaise": amount_paise, "isSelfDecided": is_self_decided},
        reason=reason,
    )


async def find_submitted_payout_id(session: AsyncSession, due: Due) -> UUID | None:
    """The money of such a payout has left. After a waiver it could not be verified, so it would be owed again."""
    if due.debtor_user_id is not None:
        return None
    payouts = select(Payment.id).where(
        Payment.org_id == due.org_id,
        Payment.payee_user_id == due.creditor_user_id,
        Payment.due_id == due.id,
        IS_SUBMITTED,
    )
    return await session.scalar(payouts.order_by(Payment.created_at).limit(1))


async def _restore_advance(session: AsyncSession, actor: Actor, refund: Due, amount_paise: int) -> None:
    payment = await session.get_one(Payment, (refund.org_id, refund.source_payment_id))
    if payment.is_counted:
        payment.refunded_paise -= amount_paise
        settled_dues = await allocate_advances(session, payment.org_id, [payment.member_user_id])
        await notify_due_listeners(session, actor, settled_dues)
        await publish_record(session, payment)
