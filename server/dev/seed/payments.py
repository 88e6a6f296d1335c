"""Creates one due or payment through the services."""

from datetime import date, timedelta
from itertools import count
from uuid import uuid4
from zoneinfo import ZoneInfo

from dev.seed.clock import TIME_ZONE, travel_to
from dev.seed.groups import SampleGroup
from dev.seed.receipts import draw_receipt
from mandali.core.clock import get_now
from mandali.ledger.due_schemas import DueCreate, DueSummary
from mandali.ledger.dues import create_due
from mandali.ledger.models import Direction, DueCategory, PaymentMethod
from mandali.ledger.payment_schemas import PaymentCreate, PaymentRejection, PaymentSummary, PaymentVerification
from mandali.ledger.submission import submit_payment
from mandali.ledger.verification import reject_payment, verify_payment
from mandali.media.service import store_image

_reference_numbers = count(634_711_209_984, 7_919_013)


async def add_due(
    group: SampleGroup,
    debtor: str,
    amount_paise: int,
    category: DueCategory,
    due_date: date | None = None,
    note: str | None = None,
    creditor: str | None = None,
) -> DueSummary:
    request = DueCreate(
        id=uuid4(),
        debtor_user_id=group.user_ids[debtor],
        creditor_user_id=group.user_ids[creditor] if creditor else None,
        amount_paise=amount_paise,
        category=category,
        due_date=due_date,
        note=note,
    )
    async with group.act_as(group.admin_name) as (session, admin):
        return await create_due(session, admin, request)


async def submit_proof(
    group: SampleGroup,
    payer: str,
    amount_paise: int,
    *,
    payee: str | None = None,
    is_cash: bool = False,
    reference_id: str | None = None,
) -> PaymentSummary:
    request = PaymentCreate(
        id=uuid4(),
        direction=Direction.TO_MEMBER if payee else Direction.TO_ORG,
        counterparty_user_id=group.user_ids[payee] if payee else None,
        amount_paise=amount_paise,
        method=PaymentMethod.CASH if is_cash else PaymentMethod.UPI,
        paid_at=get_now() - timedelta(minutes=2),
    )
    async with group.act_as(payer) as (session, actor):
        if not is_cash:
            request.reference_id = reference_id or str(next(_reference_numbers))
            request.payer_name, request.payee_name = payer, payee or group.name
            local_time = request.paid_at.astimezone(ZoneInfo(TIME_ZONE))
            image = draw_receipt(amount_paise, payer, request.payee_name, local_time, request.reference_id)
            request.image_key = await store_image(group.resources, actor.user_id, actor.org_id, image)
        return await submit_payment(session, actor, request)


async def verify_proof(group: SampleGroup, payment: PaymentSummary) -> PaymentSummary:
    with travel_to(get_now() + timedelta(minutes=20)):
        async with group.act_as(group.admin_name) as (session, admin):
            return await verify_payment(session, admin, payment.id, PaymentVerification(version=payment.version))


async def reject_proof(group: SampleGroup, payment: PaymentSummary) -> PaymentSummary:
    with travel_to(get_now() + timedelta(hours=3)):
        async with group.act_as(group.admin_name) as (session, admin):
            rejection = PaymentRejection(version=payment.version, reason="Screenshot is cut off")
            return await reject_payment(session, admin, payment.id, rejection)
