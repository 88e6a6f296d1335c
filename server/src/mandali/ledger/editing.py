"""Edits a submitted or rejected payment. An edit may have waited in a phone's Outbox."""

from datetime import datetime
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.core.conflicts import resolve_edit_time
from mandali.core.errors import ConflictError, ForbiddenError
from mandali.core.schemas import hash_request
from mandali.ledger.models import Payment, PaymentStatus
from mandali.ledger.payment_fields import resolve_fields
from mandali.ledger.payment_queries import load_record
from mandali.ledger.payment_schemas import PaymentUpdate, SubmittedPayment
from mandali.organizations.access import Actor, lock_organization
from mandali.organizations.directory import list_reader_ids
from mandali.realtime.service import publish_change

MAX_EDIT_HASH_COUNT = 20


def can_edit(actor: Actor, payment: Payment) -> bool:
    """A member's own proof is theirs alone to edit; an admin's entry for a member is any admin's."""
    return actor.user_id == payment.submitted_by if payment.submitted_by == payment.member_user_id else actor.is_admin


async def update_payment(
    session: AsyncSession, actor: Actor, payment_id: UUID, request: PaymentUpdate
) -> SubmittedPayment:
    """Idempotent: repeating an edit changes nothing, whatever has happened to the payment since."""
    await lock_organization(session, actor.org_id)
    record = await load_record(session, actor, payment_id)
    payment = record.payment
    if not can_edit(actor, payment):
        raise ForbiddenError("payment_not_editable", f"The caller did not submit payment {payment_id}.")
    if hash_request(request) in payment.edit_hashes:
        return record.to_summary()
    edit_time = _resolve_conflict(payment, request)
    if edit_time is None:
        raise ConflictError(
            "edit_conflict",
            f"Payment {payment_id} has a newer edit or an admin's decision; it is {payment.status}.",
            {"current": record.to_summary().model_dump(mode="json")},
        )
    await _apply_edit(session, actor, payment, request, edit_time)
    return (await load_record(session, actor, payment_id)).to_summary()


def _resolve_conflict(payment: Payment, request: PaymentUpdate) -> datetime | None:
    """Return the time of the edit, or None if it loses."""
    has_seen_rejection = request.status is PaymentStatus.REJECTED and request.version in (None, payment.version)
    if payment.status is PaymentStatus.VERIFIED or (
        payment.status is PaymentStatus.REJECTED and not has_seen_rejection
    ):
        return None
    # Edits compete only with edits. A queued create arrives after the edit that follows it was made.
    last_edit_time = None if payment.status is PaymentStatus.REJECTED else payment.edited_at
    return resolve_edit_time(request.updated_at, last_edit_time)


async def _apply_edit(
    session: AsyncSession, actor: Actor, payment: Payment, request: PaymentUpdate, edit_time: datetime
) -> None:
    old_values, old_party_ids = _get_audited_values(payment), payment.party_ids
    action = "payment.resubmitted" if payment.status is PaymentStatus.REJECTED else "payment.edited"
    for name, value in (await resolve_fields(session, actor, request, payment)).items():
        setattr(payment, name, value)
    payment.status = PaymentStatus.SUBMITTED
    payment.reason = None
    payment.edited_at = edit_time
    payment.edit_hashes = [*payment.edit_hashes, hash_request(request)][-MAX_EDIT_HASH_COUNT:]
    payment.increment_version()
    new_values = _get_audited_values(payment)
    record_action(
        session, actor.org_id, actor.user_id, action, payment.id, old_values=old_values, new_values=new_values
    )
    reader_ids = await list_reader_ids(session, actor.org_id, old_party_ids + payment.party_ids)
    publish_change(session, actor.org_id, "payment", payment.id, reader_ids)


def _get_audited_values(payment: Payment) -> dict[str, JsonValue]:
    return {
        "amountPaise": payment.amount_paise,
        "direction": payment.direction,
        "method": payment.method,
        "referenceId": payment.reference_id,
        "paidAt": payment.paid_at.isoformat(),
    }
