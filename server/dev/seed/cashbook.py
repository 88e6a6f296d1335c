from datetime import timedelta
from uuid import uuid4

from dev.seed.groups import SampleGroup
from mandali.cashbook.entries import create_entry
from mandali.cashbook.schemas import CashEntryCreate
from mandali.core.clock import get_today

# The age in days, and the fields of the request. The opening balances equal the opening savings plus a reserve.
JYOTI_ENTRIES: list[tuple[int, dict[str, object]]] = [
    (199, {"kind": "opening_balance", "account": "cash", "amount_paise": 3200_00}),
    (199, {"kind": "opening_balance", "account": "bank", "amount_paise": 18500_00}),
    (120, {"kind": "grant", "account": "bank", "amount_paise": 15000_00, "note": "Revolving fund"}),
    (45, {"kind": "expense", "account": "cash", "amount_paise": 180_00, "head": "travel", "note": "Bus to the bank"}),
    (11, {"kind": "income", "account": "bank", "amount_paise": 642_00, "head": "bank_interest"}),
    (2, {"kind": "transfer", "account": "cash", "amount_paise": 2000_00}),
    (1, {"kind": "expense", "account": "cash", "amount_paise": 240_00, "head": "stationery", "note": "Minute book"}),
]
JYOTI_OPENING_SAVINGS = {"Meena Patil": 7200_00, "Rekha Kale": 6000_00, "Geeta More": 4800_00}


async def seed_cashbook(jyoti: SampleGroup) -> None:
    opening_savings: list[tuple[int, dict[str, object]]] = [
        (199, {"kind": "opening_savings", "member_user_id": jyoti.user_ids[name], "amount_paise": amount_paise})
        for name, amount_paise in JYOTI_OPENING_SAVINGS.items()
    ]
    async with jyoti.act_as(jyoti.admin_name) as (session, admin):
        today = get_today(admin.organization.time_zone)
        for age_in_days, fields in opening_savings + JYOTI_ENTRIES:
            request = {"id": uuid4(), "date": today - timedelta(days=age_in_days), **fields}
            await create_entry(session, admin, CashEntryCreate.model_validate(request))
