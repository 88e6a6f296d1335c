"""An advance is what remains of a verified payment to the organization."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.core.errors import ConflictError
from mandali.core.pagination import Page, fetch_page
from mandali.core.queries import list_field_columns
from mandali.core.schemas import hash_request
from mandali.ledger.access import publish_record
from mandali.ledger.advance_schemas import Advance, AdvanceQuery, AdvanceRefund, AdvanceTargetsUpdate
from mandali.ledger.allocation import allocate_advances
from mandali.ledger.due_listeners import notify_due_listeners
from mandali.ledger.due_queries import summarize_due
from mandali.ledger.due_schemas import DueSummary
from mandali.ledger.dues import find_repeated_due, insert_due
from mandali.ledger.models import HAS_ADVANCE, REMAINING_PAISE, Due, DueCategory, Payment
from mandali.ledger.payment_queries import BY_PAID_AT, is_visible_to, load_payment
from mandali.organizations.access import Actor, lock_organization
from mandali.organizations.directory import select_member_name

SELECT_ADVANCES = select(
    *list_field_columns(Payment.__table__, Advance),
    REMAINING_PAISE.label("advance_paise"),
    select_member_name(Payment.org_id, Payment.payer_user_id).label("member_display_name"),
)


def get_advance_paise(payment: Payment) -> int:
    return payment.remaining_paise if payment.is_counted and payment.payee_user_id is None else 0


async def list_advances(session: AsyncSession, actor: Actor, query: AdvanceQuery) -> Page[Advance]:
    statement = SELECT_ADVANCES.where(is_visible_to(actor), HAS_ADVANCE)
    if query.member_user_id:
        statement = statement.where(Payment.payer_user_id == query.member_user_id)
    return await fetch_page(session, statement, Advance, BY_PAID_AT, query)


async def update_advance_targets(
    session: AsyncSession, actor: Actor, payment_id: UUID, request: AdvanceTargetsUpdate
) -> Advance:
    """What the payment has settled stays settled; the rest is allocated again."""
    await lock_organization(session, actor.org_id)
    payment = await load_payment(session, actor, payment_id)
    _require_advance(payment, 1)
    targets = [str(target) for target in request.allocation_targets]
    record_action(
        session,
        actor.org_id,
        actor.user_id,
        "payment.targets_changed",
        payment.id,
        old_values={"allocationTargets": list(payment.allocation_targets)},
        new_values={"allocationTargets": list(targets)},
    )
    payment.allocation_targets = targets
    payment.increment_version()
    settled_dues = await allocate_advances(session, actor.org_id, [payment.member_user_id])
    await notify_due_listeners(session, actor, settled_dues)
    await publish_record(session, payment)
    result = await session.execute(SELECT_ADVANCES.where(Payment.org_id == actor.org_id, Payment.id == payment_id))
    return Advance.model_validate(result.one())


async def refund_advance(session: AsyncSession, actor: Actor, payment_id: UUID, request: AdvanceRefund) -> DueSummary:
    """Idempotent. The advance falls at once, and a payout settles the returned due."""
    await lock_organization(session, actor.org_id)
    request_hash = hash_request(request) + payment_id.bytes
    due = await find_repeated_due(session, actor, request.id, request_hash)
    if due is None:
        payment = await load_payment(session, actor, payment_id)
        _require_advance(payment, request.amount_paise)
        payment.refunded_paise += request.amount_paise
        payment.increment_version()
        due = Due(
            **request.model_dump(by_alias=False),
            request_hash=request_hash,
            creditor_user_id=payment.member_user_id,
            category=DueCategory.ADVANCE_REFUND,
            source_payment_id=payment.id,
        )
        await insert_due(session, actor, due)
        await publish_record(session, payment)
    return await summarize_due(session, due)


def _require_advance(payment: Payment, minimum_paise: int) -> None:
    advance_paise = get_advance_paise(payment)
    if advance_paise < minimum_paise:
        raise ConflictError(
            "advance_insufficient",
            f"Payment {payment.id} has an advance of {advance_paise} paise; {minimum_paise} are required.",
            {"availablePaise": advance_paise},
        )
