"""An admin's decision on a submitted payment."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.service import record_action
from mandali.core.clock import get_now
from mandali.core.errors import ConflictError, ForbiddenError
from mandali.ledger.allocation import allocate_payment
from mandali.ledger.duplicates import has_duplicate
from mandali.ledger.models import Payment, PaymentStatus
from mandali.ledger.payment_queries import load_payment, summarize_payment
from mandali.ledger.payment_schemas import PaymentRejection, PaymentSummary, PaymentVerification
from mandali.organizations.access import Actor, lock_organization
from mandali.organizations.directory import list_admin_ids, list_reader_ids
from mandali.realtime.service import publish_change


async def verify_payment(
    session: AsyncSession, actor: Actor, payment_id: UUID, request: PaymentVerification
) -> PaymentSummary:
    await lock_organization(session, actor.org_id)
    payment = await load_payment(session, actor, payment_id)
    if _is_repeated_decision(payment, PaymentStatus.VERIFIED, request.version):
        return await summarize_payment(session, payment)
    _check_undecided(payment, request.version)
    if await needs_other_admin(session, actor, payment.party_ids):
        raise ForbiddenError("other_admin_required", f"The caller is a party to payment {payment_id}.")
    is_duplicate = await has_duplicate(session, payment, actor.organization.time_zone)
    if is_duplicate and not request.confirm_duplicate:
        raise ConflictError("duplicate_unconfirmed", f"Payment {payment_id} has a duplicate; set confirmDuplicate.")

    last_number = await session.scalar(select(func.max(Payment.receipt_number)).where(Payment.org_id == actor.org_id))
    payment.receipt_number = (last_number or 0) + 1
    payment.verified_by = actor.user_id
    payment.is_self_verified = actor.user_id in payment.party_ids
    _set_status(payment, PaymentStatus.VERIFIED)
    record_action(
        session,
        actor.org_id,
        actor.user_id,
        "payment.verified",
        payment.id,
        new_values={
            "amountPaise": payment.amount_paise,
            "isSelfVerified": payment.is_self_verified,
            "isDuplicateConfirmed": is_duplicate,
        },
    )
    await allocate_payment(session, payment)
    return await _publish_decision(session, payment)


async def reject_payment(
    session: AsyncSession, actor: Actor, payment_id: UUID, request: PaymentRejection
) -> PaymentSummary:
    await lock_organization(session, actor.org_id)
    payment = await load_payment(session, actor, payment_id)
    if _is_repeated_decision(payment, PaymentStatus.REJECTED, request.version):
        return await summarize_payment(session, payment)
    _check_undecided(payment, request.version)
    payment.reason = request.reason
    _set_status(payment, PaymentStatus.REJECTED)
    record_action(session, actor.org_id, actor.user_id, "payment.rejected", payment.id, reason=request.reason)
    return await _publish_decision(session, payment)


async def needs_other_admin(session: AsyncSession, actor: Actor, party_ids: Collection[UUID | None]) -> bool:
    """An admin decides on their own money only when every other active admin is a party too."""
    if actor.user_id not in party_ids:
        return False
    return any(admin_id not in party_ids for admin_id in await list_admin_ids(session, actor.org_id))


def _is_repeated_decision(payment: Payment, status: PaymentStatus, version: int) -> bool:
    return payment.status is status and payment.version == version + 1


def _check_undecided(payment: Payment, version: int) -> None:
    if payment.status is not PaymentStatus.SUBMITTED or payment.version != version:
        raise ConflictError(
            "payment_changed",
            f"Payment {payment.id} is {payment.status} at version {payment.version}; version {version} was sent.",
        )


def _set_status(payment: Payment, status: PaymentStatus) -> None:
    payment.status = status
    payment.version += 1
    payment.updated_at = get_now()


async def _publish_decision(session: AsyncSession, payment: Payment) -> PaymentSummary:
    reader_ids = await list_reader_ids(session, payment.org_id, payment.party_ids)
    publish_change(session, payment.org_id, "payment", payment.id, reader_ids)
    return await summarize_payment(session, payment)
