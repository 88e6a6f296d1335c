from uuid import uuid4

from mandali.core.clock import get_now
from tests.helpers.responses import read_body


def build_payment(amount_paise=1500_00, **fields):
    """A cash payment to the organization, with a reference of its own so that it duplicates nothing."""
    return {
        "id": str(uuid4()),
        "direction": "to_org",
        "amountPaise": amount_paise,
        "method": "cash",
        "referenceId": uuid4().hex,
        "paidAt": get_now().isoformat(),
        **fields,
    }


def build_due(debtor, amount_paise=1500_00, **fields):
    return {
        "id": str(uuid4()),
        "debtorUserId": debtor.user_id,
        "amountPaise": amount_paise,
        "category": "savings",
        **fields,
    }


async def create_due(creator, debtor, amount_paise=1500_00, **fields):
    return read_body(await creator.post("dues", build_due(debtor, amount_paise, **fields)))


async def submit_payment(member, amount_paise=1500_00, **fields):
    return read_body(await member.post("payments", build_payment(amount_paise, **fields)))


async def post_verification(admin, payment, **fields):
    return await admin.post(f"payments/{payment['id']}/verify", {"version": payment["version"], **fields})


async def post_rejection(admin, payment, reason="Screenshot is cut off"):
    return await admin.post(f"payments/{payment['id']}/reject", {"version": payment["version"], "reason": reason})


async def create_verified_payment(admin, member, amount_paise=1500_00, **fields):
    return read_body(await post_verification(admin, await submit_payment(member, amount_paise, **fields)))


async def get_open_amounts(user, *dues):
    open_amounts = {due["id"]: due["openPaise"] for due in (await user.read("dues"))["items"]}
    return [open_amounts[due["id"]] for due in dues]
