from tests.access.calls import Ref, Sample
from tests.access.records import register_record
from tests.access.samples.values import (
    ADMIN,
    AMOUNT,
    FUTURE,
    MEMBER,
    NEW_ID,
    OF_OWNER,
    OWNER,
    PAST,
    PEER,
    REASON,
    TARGETS,
    build_id_path,
)
from tests.helpers import chits, ledger
from tests.helpers.images import upload_image
from tests.helpers.responses import read_body

PAYMENT = {"direction": "to_org", "memberUserId": OWNER, "amountPaise": 100_00, "paidAt": PAST}
TRANSFER = PAYMENT | {"direction": "to_member", "counterpartyUserId": PEER, "imageKey": Ref("proof")}
PAYOUT = PAYMENT | {"direction": "from_org", "method": "cash", "dueId": Ref("payout_due")}
PAYMENT_EDIT = {"updatedAt": FUTURE, "status": "submitted"}

SAMPLES = [
    Sample("list_payments", MEMBER, query=OF_OWNER),
    Sample("list_payments", MEMBER, query={"counterparty": OWNER}),
    Sample("create_payment", MEMBER, TRANSFER | {"id": NEW_ID}),
    Sample("create_payment", ADMIN, PAYOUT | {"id": NEW_ID}),
    Sample("create_payment", MEMBER, PAYMENT | TARGETS | {"id": NEW_ID, "method": "cash"}),
    Sample("check_duplicate_payment", MEMBER, TRANSFER | {"id": Ref("payment")}),
    Sample("get_payment", MEMBER, path=build_id_path("payment")),
    Sample("update_payment", MEMBER, TRANSFER | PAYMENT_EDIT, build_id_path("payment")),
    Sample("update_payment", ADMIN, PAYOUT | PAYMENT_EDIT, build_id_path("admin_entry")),
    Sample("update_payment", MEMBER, PAYMENT | TARGETS | PAYMENT_EDIT | {"method": "cash"}, build_id_path("payment")),
    Sample("verify_payments", ADMIN, {"payments": [{"id": Ref("payment"), "version": 1}]}),
    Sample("verify_payment", ADMIN, {"version": 1}, build_id_path("payment")),
    Sample("reject_payment", ADMIN, REASON | {"version": 1}, build_id_path("payment")),
    Sample("reverse_payment", ADMIN, REASON | {"version": 2}, build_id_path("advance")),
    Sample("list_advances", MEMBER, query=OF_OWNER),
    Sample("update_advance_targets", ADMIN, TARGETS, build_id_path("advance")),
    Sample("refund_advance", ADMIN, AMOUNT, build_id_path("advance")),
]


@register_record
async def create_proof(records):
    return await upload_image(records.owner)


@register_record
async def create_payment(records):
    return (await ledger.submit_payment(records.owner, imageKey=await records.get_value("proof")))["id"]


@register_record
async def create_admin_entry(records):
    return (await ledger.submit_payment(records.admin, memberUserId=records.owner.user_id))["id"]


@register_record
async def create_advance(records):
    """No due is a fine, so the whole payment stays an advance."""
    return (await ledger.create_verified_payment(records.admin, records.owner, allocationTargets=["fine"]))["id"]


@register_record
async def create_contract(records):
    return (await chits.create_draft(records.admin, [records.owner], ticketCount=2))["tickets"][0]["id"]


@register_record
async def create_payout_due(records):
    advance = {"id": await records.get_value("advance")}
    return read_body(await ledger.post_refund(records.admin, advance, 100_00))["id"]
