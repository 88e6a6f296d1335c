from contextlib import contextmanager
from uuid import UUID, uuid4

from sqlalchemy import event

from mandali.core.clock import get_now
from mandali.core.database import open_transaction
from mandali.ledger.invariants import list_violations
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


async def post_reversal(admin, payment, reason="Cheque bounced"):
    return await admin.post(f"payments/{payment['id']}/reverse", {"version": payment["version"], "reason": reason})


async def reverse_payment(admin, payment):
    """Reverse the current version of `payment`."""
    return read_body(await post_reversal(admin, await admin.read(f"payments/{payment['id']}")))


async def post_waiver(user, due, **fields):
    return await user.post(f"dues/{due['id']}/waive", {"reason": "Illness in the family", **fields})


async def post_refund(admin, payment, amount_paise, **fields):
    body = {"id": str(uuid4()), "amountPaise": amount_paise, **fields}
    return await admin.post(f"advances/{payment['id']}/refund", body)


async def post_withdrawal(admin, member, amount_paise, **fields):
    body = {"id": str(uuid4()), "memberUserId": member.user_id, "amountPaise": amount_paise, **fields}
    return await admin.post("withdrawals", body)


def build_payout(due, amount_paise=None, **fields):
    parties = {"direction": "from_org", "memberUserId": due["creditorUserId"], "dueId": due["id"]}
    return build_payment(amount_paise or due["amountPaise"], **parties | fields)


async def create_verified_payout(admin, due, amount_paise=None):
    payout = read_body(await admin.post("payments", build_payout(due, amount_paise)))
    return read_body(await post_verification(admin, payout))


async def add_savings(admin, member, amount_paise):
    await create_due(admin, member, amount_paise)
    return await create_verified_payment(admin, member, amount_paise)


async def get_balance(member, name):
    return (await member.read("balances"))[f"{name}Paise"]


async def list_ids(user, path, **params):
    return [item["id"] for item in (await user.read(path, **params))["items"]]


@contextmanager
def record_statements(resources):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(resources.engine.sync_engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(resources.engine.sync_engine, "before_cursor_execute", record_statement)


async def find_violations(resources, org_id):
    async with open_transaction(resources) as session:
        return await list_violations(session, UUID(org_id))
