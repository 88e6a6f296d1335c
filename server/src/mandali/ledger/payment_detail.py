from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.settings import Settings
from mandali.ledger.access import needs_other_admin
from mandali.ledger.advances import get_advance_paise
from mandali.ledger.allocation import SETTLEMENT_ORDER, load_payable_dues, plan_allocations
from mandali.ledger.due_schemas import DueShare
from mandali.ledger.duplicates import SELECT_DUPLICATES
from mandali.ledger.editing import can_edit
from mandali.ledger.models import IS_IN_EFFECT, Allocation, Due, Payment, PaymentStatus
from mandali.ledger.parameters import ORG_ID, RECORD_ID
from mandali.ledger.payment_queries import load_record, load_records
from mandali.ledger.payment_schemas import DuplicatePayment, PaymentDetail
from mandali.ledger.review import list_review_flags
from mandali.ledger.timeline import list_timeline
from mandali.media.signed_urls import sign_image
from mandali.organizations.access import Actor

SELECT_SHARES = (
    select(Due, func.sum(Allocation.amount_paise))
    .join(Allocation)
    .where(Allocation.org_id == ORG_ID, Allocation.payment_id == RECORD_ID, IS_IN_EFFECT)
    .group_by(Due.org_id, Due.id)
    .order_by(*SETTLEMENT_ORDER)
)


async def get_payment_detail(
    session: AsyncSession, settings: Settings, actor: Actor, payment_id: UUID
) -> PaymentDetail:
    record = await load_record(session, actor, payment_id)
    payment = record.payment
    is_submitted = payment.status is PaymentStatus.SUBMITTED
    has_duplicate = is_submitted and record.has_duplicate
    shares = await (_preview_shares if is_submitted else _list_shares)(session, payment)
    can_decide = actor.is_admin and not await needs_other_admin(session, actor, payment.party_ids)
    return PaymentDetail(
        **dict(record._replace(has_duplicate=has_duplicate).to_summary()),
        image=sign_image(settings, payment.image_key),
        ocr_raw=payment.ocr_raw,
        allocation_targets=payment.allocation_targets,
        allocations=[_to_due_share(due, share_paise) for due, share_paise in shares],
        duplicates=await _list_duplicates(session, settings, payment) if has_duplicate and actor.is_admin else [],
        timeline=await list_timeline(session, actor.org_id, "payment", payment.id),
        review_flags=list_review_flags(payment.amount_paise, payment.ocr_raw, has_duplicate) if is_submitted else [],
        due_id=payment.due_id,
        advance_paise=get_advance_paise(payment),
        refunded_paise=payment.refunded_paise,
        verified_at=payment.verified_at,
        can_verify=is_submitted and can_decide,
        can_edit=payment.status is not PaymentStatus.VERIFIED and can_edit(actor, payment),
        can_reverse=payment.is_counted and can_decide,
    )


async def _list_duplicates(session: AsyncSession, settings: Settings, payment: Payment) -> list[DuplicatePayment]:
    """For admins only: the result shows other members' payments."""
    rows = (await session.execute(SELECT_DUPLICATES, {"org_id": payment.org_id, "record_id": payment.id})).all()
    records = await load_records(session, payment.org_id, [other_id for other_id, _ in rows])
    return [
        DuplicatePayment(
            reason=reason,
            payment=records[other_id].to_summary(),
            image=sign_image(settings, records[other_id].payment.image_key),
        )
        for other_id, reason in rows
    ]


async def _preview_shares(session: AsyncSession, payment: Payment) -> list[tuple[Due, int]]:
    return plan_allocations(payment, (await load_payable_dues(session, payment.org_id, [payment]))[payment.id])


async def _list_shares(session: AsyncSession, payment: Payment) -> list[tuple[Due, int]]:
    rows = await session.execute(SELECT_SHARES, {"org_id": payment.org_id, "record_id": payment.id})
    return [(due, int(share_paise)) for due, share_paise in rows]


def _to_due_share(due: Due, share_paise: int) -> DueShare:
    return DueShare(
        due_id=due.id,
        category=due.category,
        note=due.note,
        due_date=due.due_date,
        effective_date=due.effective_date,
        amount_paise=share_paise,
        contract_id=due.contract_id,
    )
