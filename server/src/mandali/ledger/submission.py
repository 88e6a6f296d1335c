from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.core.errors import ConflictError
from mandali.core.schemas import hash_request
from mandali.ledger.access import can_read, publish_record
from mandali.ledger.duplicates import has_duplicate
from mandali.ledger.models import Payment
from mandali.ledger.payment_fields import resolve_fields, resolve_matched_fields
from mandali.ledger.payment_queries import load_record
from mandali.ledger.payment_schemas import DuplicateCheck, DuplicateCheckResult, PaymentCreate, SubmittedPayment
from mandali.organizations.access import Actor, lock_organization


async def submit_payment(session: AsyncSession, actor: Actor, request: PaymentCreate) -> SubmittedPayment:
    """Idempotent: the same submitter repeating the same request gets the stored payment."""
    await lock_organization(session, actor.org_id)
    payment = await session.get(Payment, (actor.org_id, request.id))
    if payment is None:
        await _create_payment(session, actor, request)
    elif payment.submitted_by != actor.user_id or payment.request_hash != hash_request(request):
        raise ConflictError("id_conflict", f"id {request.id} belongs to a different payment.")
    return (await load_record(session, actor, request.id)).to_summary()


async def check_duplicate(session: AsyncSession, actor: Actor, request: DuplicateCheck) -> DuplicateCheckResult:
    """Warn a form before it submits. Stores nothing, and tells nothing about the other payment."""
    stored = await session.get(Payment, (actor.org_id, request.id)) if request.id else None
    if stored and not can_read(actor, stored):
        stored = None
    values = await resolve_matched_fields(session, actor, request, stored)
    draft = Payment(**values, org_id=actor.org_id, id=stored.id if stored else None)
    return DuplicateCheckResult(has_duplicate=await has_duplicate(session, draft))


async def _create_payment(session: AsyncSession, actor: Actor, request: PaymentCreate) -> None:
    payment = Payment(
        **await resolve_fields(session, actor, request),
        org_id=actor.org_id,
        id=request.id,
        request_hash=hash_request(request),
        submitted_by=actor.user_id,
    )
    session.add(payment)
    record_action(
        session,
        actor.org_id,
        actor.user_id,
        "payment.submitted",
        payment.id,
        new_values={"amountPaise": payment.amount_paise, "direction": payment.direction},
    )
    await publish_record(session, payment)
