"""An admin's decision on submitted payments."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.core.clock import get_now
from mandali.core.errors import ConflictError, DomainError, ForbiddenError
from mandali.ledger.access import Recipients, has_impartial_admin, load_recipients, publish_record
from mandali.ledger.allocation import load_payable_dues, settle_dues
from mandali.ledger.due_listeners import notify_due_listeners
from mandali.ledger.models import Due, Payment, PaymentStatus
from mandali.ledger.parameters import ORG_ID
from mandali.ledger.payment_queries import PaymentRecord, load_record, load_records
from mandali.ledger.payment_schemas import (
    BatchVerification,
    BatchVerificationItem,
    BatchVerificationResult,
    PaymentRejection,
    PaymentSummary,
    PaymentVerification,
    PaymentVersion,
)
from mandali.ledger.review import list_review_flags
from mandali.organizations.access import Actor, lock_organization

SELECT_LAST_RECEIPT_NUMBER = select(func.max(Payment.receipt_number)).where(Payment.org_id == ORG_ID)


@dataclass
class VerificationState:
    """All that verifying some payments reads, so that the statement count does not grow with them."""

    recipients: Recipients
    dues_by_payment_id: dict[UUID, list[Due]]
    last_receipt_number: int
    settled_dues: list[Due] = field(default_factory=list)


async def verify_payment(
    session: AsyncSession, actor: Actor, payment_id: UUID, request: PaymentVerification
) -> PaymentSummary:
    await lock_organization(session, actor.org_id)
    record = await load_record(session, actor, payment_id)
    state = await _load_state(session, actor, [record])
    _verify_record(session, actor, state, record, request)
    await notify_due_listeners(session, actor, state.settled_dues)
    return record.to_summary()


async def verify_payments(session: AsyncSession, actor: Actor, request: BatchVerification) -> BatchVerificationResult:
    await lock_organization(session, actor.org_id)
    return BatchVerificationResult(items=await verify_batch(session, actor, request.payments))


async def verify_batch(
    session: AsyncSession, actor: Actor, payments: Sequence[PaymentVersion], *, confirm_duplicate: bool = False
) -> list[BatchVerificationItem]:
    """Verify the unflagged payments in the given order, and report why each other one was skipped.

    Requires the organization lock.
    """
    records = await load_records(session, actor.org_id, [item.id for item in payments])
    state = await _load_state(session, actor, list(records.values()))
    items = []
    for item in payments:
        record, outcome, receipt_number = records.get(item.id), "not_found", None
        if record:
            try:
                _check_receipt_unflagged(record.payment)
                request = PaymentVerification(version=item.version, confirm_duplicate=confirm_duplicate)
                _verify_record(session, actor, state, record, request)
                outcome, receipt_number = "verified", record.payment.receipt_number
            except DomainError as error:
                outcome = error.code
        items.append(BatchVerificationItem(id=item.id, outcome=outcome, receipt_number=receipt_number))
    await notify_due_listeners(session, actor, state.settled_dues)
    return items


async def find_obstacles(session: AsyncSession, actor: Actor, payment_ids: Sequence[UUID]) -> dict[UUID, str]:
    """Map the id of each payment that `verify_batch` would skip to its outcome. Changes nothing."""
    records = await load_records(session, actor.org_id, payment_ids)
    payouts = [record for record in records.values() if record.payment.due_id]
    # The checks read the admins, and no due but a payout's.
    state = await _load_state(session, actor, payouts)
    obstacles = {}
    for payment_id, record in records.items():
        try:
            _check_receipt_unflagged(record.payment)
            _check_verifiable(actor, state, record, PaymentVerification(version=record.payment.version))
        except DomainError as error:
            obstacles[payment_id] = error.code
    return obstacles


async def reject_payment(
    session: AsyncSession, actor: Actor, payment_id: UUID, request: PaymentRejection
) -> PaymentSummary:
    await lock_organization(session, actor.org_id)
    record = await load_record(session, actor, payment_id)
    payment = record.payment
    if not _is_repeated_decision(payment, PaymentStatus.REJECTED, request.version):
        check_unchanged(payment, PaymentStatus.SUBMITTED, request.version)
        payment.status = PaymentStatus.REJECTED
        payment.reason = request.reason
        payment.increment_version()
        record_action(
            session,
            actor.org_id,
            actor.user_id,
            "payment.rejected",
            payment.id,
            new_values={"amountPaise": payment.amount_paise},
            reason=request.reason,
        )
        await publish_record(session, payment)
    return record.to_summary()


def check_unchanged(payment: Payment, status: PaymentStatus, version: int) -> None:
    if payment.status is not status or payment.version != version or payment.reversed_at:
        raise ConflictError(
            "payment_changed",
            f"Payment {payment.id} is {payment.status} at version {payment.version}; version {version} was sent.",
        )


async def _load_state(session: AsyncSession, actor: Actor, records: Sequence[PaymentRecord]) -> VerificationState:
    payments = [record.payment for record in records]
    return VerificationState(
        recipients=await load_recipients(session, actor.org_id, payments),
        dues_by_payment_id=await load_payable_dues(session, actor.org_id, payments),
        last_receipt_number=await session.scalar(SELECT_LAST_RECEIPT_NUMBER, {"org_id": actor.org_id}) or 0,
    )


def _verify_record(
    session: AsyncSession, actor: Actor, state: VerificationState, record: PaymentRecord, request: PaymentVerification
) -> None:
    """Changes nothing if it raises."""
    payment = record.payment
    if _is_repeated_decision(payment, PaymentStatus.VERIFIED, request.version):
        return
    _check_verifiable(actor, state, record, request)
    state.last_receipt_number += 1
    payment.status = PaymentStatus.VERIFIED
    payment.receipt_number = state.last_receipt_number
    payment.verified_by = actor.user_id
    payment.verified_at = get_now()
    payment.is_self_verified = actor.user_id in payment.party_ids
    payment.increment_version()
    state.settled_dues += settle_dues(session, payment, state.dues_by_payment_id[payment.id], payment.paid_at)
    record_action(
        session,
        actor.org_id,
        actor.user_id,
        "payment.verified",
        payment.id,
        new_values={
            "amountPaise": payment.amount_paise,
            "isSelfDecided": payment.is_self_verified,
            "isDuplicateConfirmed": record.has_duplicate,
        },
    )
    state.recipients.publish_record(session, payment)


def _check_verifiable(
    actor: Actor, state: VerificationState, record: PaymentRecord, request: PaymentVerification
) -> None:
    payment = record.payment
    check_unchanged(payment, PaymentStatus.SUBMITTED, request.version)
    if actor.user_id in payment.party_ids and has_impartial_admin(state.recipients.admin_ids, payment.party_ids):
        raise ForbiddenError("other_admin_required", f"The caller is a party to payment {payment.id}.")
    if payment.due_id and payment.amount_paise > state.dues_by_payment_id[payment.id][0].open_paise:
        raise ConflictError("payout_exceeds_due", f"Payment {payment.id} exceeds the open amount of its due.")
    if record.has_duplicate and not request.confirm_duplicate:
        raise ConflictError("duplicate_unconfirmed", f"Payment {payment.id} has a duplicate; set confirmDuplicate.")


def _check_receipt_unflagged(payment: Payment) -> None:
    flags = list_review_flags(payment.amount_paise, payment.ocr_raw, has_duplicate=False)
    if flags and payment.status is PaymentStatus.SUBMITTED:
        raise ConflictError("review_required", f"Payment {payment.id} is flagged {', '.join(flags)}.")


def _is_repeated_decision(payment: Payment, status: PaymentStatus, version: int) -> bool:
    return payment.status is status and payment.version == version + 1 and payment.reversed_at is None
