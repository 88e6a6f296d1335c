"""Six months of dues and payments, made through the services with the clock set back."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date, datetime, timedelta
from itertools import count
from uuid import uuid4
from zoneinfo import ZoneInfo

import time_machine

from dev.seed.groups import SampleGroup
from dev.seed.receipts import draw_receipt
from mandali.core.clock import get_day_start, get_month_start, get_now, get_today
from mandali.ledger.due_schemas import DueCreate, DueSummary, DueWaiver
from mandali.ledger.dues import create_due
from mandali.ledger.editing import update_payment
from mandali.ledger.models import Direction, DueCategory, PaymentMethod
from mandali.ledger.payment_schemas import (
    PaymentCreate,
    PaymentRejection,
    PaymentReversal,
    PaymentSummary,
    PaymentUpdate,
    PaymentVerification,
)
from mandali.ledger.reversal import reverse_payment
from mandali.ledger.submission import submit_payment
from mandali.ledger.verification import reject_payment, verify_payment
from mandali.ledger.waivers import waive_due
from mandali.media.service import store_image

TIME_ZONE = "Asia/Kolkata"
MONTH_COUNT = 6
JYOTI_SAVINGS_PAISE = 1500_00
# For how many months, the current one included, each of these members has not had her savings verified.
JYOTI_UNPAID_MONTH_COUNTS = {
    "Sunita Devi": 1,
    "Geeta More": 2,
    "Kavita Shinde": 1,
    "Lata Pawar": 1,
    "Nanda Gaikwad": 1,
    "Pooja Wagh": 2,
}

_reference_numbers = count(634_711_209_984, 7_919_013)


@contextmanager
def travel_to(instant: datetime) -> Iterator[None]:
    with time_machine.travel(instant.timestamp()):
        yield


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


async def seed_monthly_savings(group: SampleGroup, amount_paise: int, unpaid_month_counts: dict[str, int]) -> None:
    latest = get_now() - timedelta(hours=4)
    for months_ago in reversed(range(MONTH_COUNT)):
        month = get_month_start(get_today(TIME_ZONE), -months_ago)
        month_start = get_day_start(month, TIME_ZONE)
        with travel_to(min(month_start, latest - timedelta(hours=1))):
            for name in group.user_ids:
                await add_due(group, name, amount_paise, DueCategory.SAVINGS, month.replace(day=15))
        for index, name in enumerate(group.user_ids):
            if months_ago >= unpaid_month_counts.get(name, 0):
                paid_at = month_start + timedelta(days=(index * 5 + months_ago) % 8, hours=9, minutes=index * 31)
                with travel_to(min(paid_at, latest)):
                    is_cash = (index + months_ago) % 3 == 2
                    await verify_proof(group, await submit_proof(group, name, amount_paise, is_cash=is_cash))


async def seed_corrections(group: SampleGroup) -> None:
    """A resubmission, a reversal, a waiver and an advance. None of them leaves a due open."""
    now = get_now()
    with travel_to(now - timedelta(days=45)):
        for name in ("Sunita Devi", "Anita Chavan"):
            await add_due(group, name, 200_00, DueCategory.FEE, get_today(TIME_ZONE), "Passbook and register")
        rejected = await reject_proof(group, await submit_proof(group, "Sunita Devi", 200_00))
        mistake = await verify_proof(group, await submit_proof(group, "Anita Chavan", 200_00))
    with travel_to(now - timedelta(days=44, hours=19)):
        edit = PaymentUpdate(**dict(rejected) | {"updated_at": get_now()})
        async with group.act_as("Sunita Devi") as (session, member):
            resubmitted = await update_payment(session, member, rejected.id, edit)
        await verify_proof(group, resubmitted)
    with travel_to(now - timedelta(days=42)):
        async with group.act_as(group.admin_name) as (session, admin):
            reversal = PaymentReversal(version=mistake.version, reason="The bank returned the money")
            await reverse_payment(session, admin, mistake.id, reversal)
    with travel_to(now - timedelta(days=41)):
        await verify_proof(group, await submit_proof(group, "Anita Chavan", 200_00, is_cash=True))
        fine = await add_due(group, "Usha Thorat", 50_00, DueCategory.FINE, get_today(TIME_ZONE), "Absence fine")
    with travel_to(now - timedelta(days=39)):
        async with group.act_as(group.admin_name) as (session, admin):
            await waive_due(session, admin, fine.id, DueWaiver(reason="She was in hospital"))
    with travel_to(now - timedelta(hours=3)):
        await verify_proof(group, await submit_proof(group, "Savita Bhosale", 500_00))


async def seed_jyoti_ledger(group: SampleGroup) -> None:
    await seed_monthly_savings(group, JYOTI_SAVINGS_PAISE, JYOTI_UNPAID_MONTH_COUNTS)
    await seed_corrections(group)
    now = get_now()
    with travel_to(now - timedelta(days=24)):
        await add_due(group, "Lata Pawar", 100_00, DueCategory.FINE, get_today(TIME_ZONE), "Absence fine")
        await add_due(group, "Meena Patil", 1000_00, DueCategory.OTHER, note="Sari fabric", creditor="Sunita Devi")
        await add_due(group, "Rekha Kale", 750_00, DueCategory.OTHER, note="Bus to the fair", creditor="Asha Jadhav")
        await reject_proof(group, await submit_proof(group, "Sunita Devi", 250_00, payee="Rekha Kale"))
    with travel_to(now - timedelta(days=4)):
        repayment = await verify_proof(group, await submit_proof(group, "Meena Patil", 400_00, payee="Sunita Devi"))
    with travel_to(now - timedelta(hours=26)):
        await submit_proof(group, "Kavita Shinde", JYOTI_SAVINGS_PAISE)
    with travel_to(now - timedelta(hours=22)):
        await submit_proof(group, "Pooja Wagh", JYOTI_SAVINGS_PAISE, reference_id=repayment.reference_id)
    with travel_to(now - timedelta(hours=20)):
        await submit_proof(group, "Sunita Devi", 500_00, payee="Rekha Kale")
    with travel_to(now - timedelta(hours=2)):
        await submit_proof(group, "Nanda Gaikwad", 2000_00)
