from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.audit.models import AuditEntry
from mandali.core.settings import Settings
from mandali.ledger.allocation import SETTLEMENT_ORDER, list_open_dues, plan_allocations
from mandali.ledger.due_schemas import DueShare
from mandali.ledger.duplicates import list_duplicates
from mandali.ledger.models import Allocation, Due, Payment, PaymentStatus
from mandali.ledger.payment_queries import load_payment, summarize_payment
from mandali.ledger.payment_schemas import PaymentDetail, TimelineEntry
from mandali.ledger.verification import needs_other_admin
from mandali.media.signed_urls import sign_image
from mandali.organizations.access import Actor
from mandali.organizations.directory import select_member_name


async def get_payment_detail(
    session: AsyncSession, settings: Settings, actor: Actor, payment_id: UUID
) -> PaymentDetail:
    payment = await load_payment(session, actor, payment_id)
    is_submitted = payment.status is PaymentStatus.SUBMITTED
    duplicates = await list_duplicates(session, settings, payment, actor.organization.time_zone) if is_submitted else []
    shares = await (_preview_shares if is_submitted else _list_shares)(session, payment)
    return PaymentDetail(
        **dict(await summarize_payment(session, payment)),
        image=sign_image(settings, payment.image_key) if payment.image_key else None,
        ocr_raw=payment.ocr_raw,
        allocation_targets=payment.allocation_targets,
        allocations=[_to_due_share(due, share_paise) for due, share_paise in shares],
        has_duplicate=bool(duplicates),
        duplicates=duplicates if actor.is_admin else [],
        timeline=await list_timeline(session, actor.org_id, payment.id),
        can_verify=is_submitted and actor.is_admin and not await needs_other_admin(session, actor, payment.party_ids),
    )


async def list_timeline(session: AsyncSession, org_id: UUID, payment_id: UUID) -> list[TimelineEntry]:
    actor_name = select_member_name(AuditEntry.org_id, AuditEntry.actor_user_id).label("actor_name")
    rows = await session.execute(
        select(AuditEntry.action, AuditEntry.reason, AuditEntry.created_at, actor_name)
        .where(AuditEntry.org_id == org_id, AuditEntry.record_id == payment_id)
        # Clients choose ids, so a record of another kind can have the same one.
        .where(AuditEntry.action.startswith("payment."))
        .order_by(AuditEntry.id.desc())
    )
    return [TimelineEntry.model_validate(row) for row in rows]


async def _preview_shares(session: AsyncSession, payment: Payment) -> list[tuple[Due, int]]:
    dues = await list_open_dues(session, payment.org_id, payment.payer_user_id, payment.payee_user_id)
    return plan_allocations(payment.amount_paise, payment.allocation_targets, dues)


async def _list_shares(session: AsyncSession, payment: Payment) -> list[tuple[Due, int]]:
    rows = await session.execute(
        select(Due, Allocation.amount_paise)
        .join(Allocation)
        .where(Allocation.org_id == payment.org_id, Allocation.payment_id == payment.id)
        .order_by(*SETTLEMENT_ORDER)
    )
    return [(due, share_paise) for due, share_paise in rows]


def _to_due_share(due: Due, share_paise: int) -> DueShare:
    return DueShare(
        due_id=due.id,
        category=due.category,
        note=due.note,
        due_date=due.due_date,
        effective_date=due.effective_date,
        amount_paise=share_paise,
    )
