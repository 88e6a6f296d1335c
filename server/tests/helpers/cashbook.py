from uuid import uuid4

from mandali.core.clock import get_today
from tests.helpers.responses import read_body


def build_entry(kind="expense", amount_paise=100_00, **fields):
    return {
        "id": str(uuid4()),
        "kind": kind,
        "account": "cash",
        "amountPaise": amount_paise,
        "date": get_today("Asia/Kolkata").isoformat(),
        **fields,
    }


async def create_entry(admin, kind="expense", amount_paise=100_00, **fields):
    return read_body(await admin.post("cash-entries", build_entry(kind, amount_paise, **fields)))


async def create_opening_savings(admin, member, amount_paise, **fields):
    return await create_entry(
        admin, "opening_savings", amount_paise, account=None, memberUserId=member.user_id, **fields
    )


async def post_entry_reversal(admin, entry, reason="Entered twice"):
    return await admin.post(f"cash-entries/{entry['id']}/reverse", {"reason": reason})


async def get_account_balances(user):
    totals = await user.read("cash-book")
    return totals["cashPaise"], totals["bankPaise"]
