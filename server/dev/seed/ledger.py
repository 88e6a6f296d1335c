"""Six months of dues and payments, made through the services with the clock set back."""

from datetime import timedelta

from dev.seed.clock import MONTH_COUNT, TIME_ZONE, travel_to
from dev.seed.groups import SampleGroup
from dev.seed.payments import add_due, reject_proof, submit_proof, verify_proof
from mandali.core.clock import get_day_start, get_month_start, get_now, get_today
from mandali.ledger.due_schemas import DueWaiver
from mandali.ledger.editing import update_payment
from mandali.ledger.models import DueCategory
from mandali.ledger.payment_schemas import PaymentReversal, PaymentUpdate
from mandali.ledger.reversal import reverse_payment
from mandali.ledger.waivers import waive_due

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
