from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.core.clock import get_now
from mandali.core.errors import ConflictError, InvalidInputError
from mandali.core.schemas import hash_request
from mandali.ledger.duplicates import has_duplicate, to_reference_key
from mandali.ledger.models import Direction, Payment, PaymentMethod
from mandali.ledger.payment_queries import summarize_payment
from mandali.ledger.payment_schemas import PaymentCreate, SubmittedPayment
from mandali.media.service import get_own_upload
from mandali.organizations.access import Actor, lock_organization
from mandali.organizations.directory import list_reader_ids, require_members
from mandali.realtime.service import publish_change

CLOCK_SKEW_ALLOWANCE = timedelta(minutes=10)


async def submit_payment(session: AsyncSession, actor: Actor, request: PaymentCreate) -> SubmittedPayment:
    """Idempotent: the same submitter repeating the same request gets the stored payment."""
    await lock_organization(session, actor.org_id)
    payment = await session.get(Payment, (actor.org_id, request.id))
    if payment is None:
        payment = await _create_payment(session, actor, request)
    elif payment.submitted_by != actor.user_id or payment.request_hash != hash_request(request):
        raise ConflictError("id_conflict", f"id {request.id} belongs to a different payment.")
    summary = await summarize_payment(session, payment)
    is_duplicate = await has_duplicate(session, payment, actor.organization.time_zone)
    return SubmittedPayment(**dict(summary), has_duplicate=is_duplicate)


async def _create_payment(session: AsyncSession, actor: Actor, request: PaymentCreate) -> Payment:
    if request.paid_at > get_now() + CLOCK_SKEW_ALLOWANCE:
        raise InvalidInputError("paid_in_future", f"paidAt {request.paid_at.isoformat()} is in the future.")
    if request.image_key is None and request.method is not PaymentMethod.CASH and not actor.is_admin:
        raise InvalidInputError("image_required", f"imageKey is required when method is {request.method}.")
    payer_user_id, payee_user_id = _derive_parties(request.direction, actor.user_id, request.counterparty_user_id)
    if request.counterparty_user_id:
        await require_members(session, actor.org_id, [request.counterparty_user_id])
    image = await get_own_upload(session, actor.user_id, actor.org_id, request.image_key) if request.image_key else None

    payment = Payment(
        **request.model_dump(by_alias=False),
        org_id=actor.org_id,
        request_hash=hash_request(request),
        submitted_by=actor.user_id,
        member_user_id=actor.user_id,
        payer_user_id=payer_user_id,
        payee_user_id=payee_user_id,
        reference_key=to_reference_key(request.reference_id),
        image_hash=image.content_hash if image else None,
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
    reader_ids = await list_reader_ids(session, actor.org_id, payment.party_ids)
    publish_change(session, actor.org_id, "payment", payment.id, reader_ids)
    return payment


def _derive_parties(
    direction: Direction, member_user_id: UUID, counterparty_user_id: UUID | None
) -> tuple[UUID | None, UUID | None]:
    """Return the payer and the payee."""
    has_counterparty = counterparty_user_id not in (None, member_user_id)
    if direction is Direction.TO_ORG and counterparty_user_id is None:
        return member_user_id, None
    if direction is Direction.TO_MEMBER and has_counterparty:
        return member_user_id, counterparty_user_id
    if direction is Direction.FROM_MEMBER and has_counterparty:
        return counterparty_user_id, member_user_id
    raise InvalidInputError(
        "counterparty_invalid", f"counterpartyUserId {counterparty_user_id} is invalid for direction {direction}."
    )
