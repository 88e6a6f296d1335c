from uuid import uuid4

from tests.access.calls import Ref, Sample
from tests.access.records import register_record
from tests.access.samples.values import (
    ADMIN,
    AMOUNT,
    MEMBER,
    OF_OWNER,
    OWNER,
    PEER,
    REASON,
    build_id_path,
)
from tests.helpers import ledger
from tests.helpers.responses import read_body

SAMPLES = [
    *(
        Sample("list_dues", MEMBER, query={name: OWNER})
        for name in ("memberUserId", "counterparty", "debtorUserId", "creditorUserId")
    ),
    Sample("list_dues", MEMBER, query={"batchId": Ref("due_batch")}),
    Sample("create_due", MEMBER, AMOUNT | {"debtorUserId": OWNER, "creditorUserId": PEER}),
    Sample("create_due", ADMIN, AMOUNT | {"debtorUserId": OWNER}),
    Sample("create_due_batch", ADMIN, AMOUNT | {"debtorUserIds": [OWNER]}),
    Sample("get_due", MEMBER, path=build_id_path("due")),
    Sample("waive_due", MEMBER, REASON, build_id_path("due")),
    Sample("create_withdrawal", ADMIN, AMOUNT | {"memberUserId": Ref("saver")}),
    Sample("get_balances", MEMBER, query=OF_OWNER),
    Sample("list_contracts", MEMBER),
    Sample("list_debtors", ADMIN),
    Sample("get_collection_sheet", ADMIN),
    Sample("list_transactions", MEMBER, query=OF_OWNER),
    Sample("get_transaction_totals", MEMBER, query=OF_OWNER),
    Sample("export_transactions", ADMIN, query=OF_OWNER),
    Sample("list_activity", ADMIN, query={"actorUserId": OWNER}),
]


@register_record
async def create_saver(records):
    saver = await records.group.create_member()
    await ledger.add_savings(records.admin, saver, 500_00)
    return saver.user_id


@register_record
async def create_due(records):
    """`peer` owes it to `owner`, who can therefore waive it."""
    fields = {"creditorUserId": records.owner.user_id, "category": "other"}
    return (await ledger.create_due(records.admin, records.group.peer, **fields))["id"]


@register_record
async def create_due_batch(records):
    body = {"id": str(uuid4()), "debtorUserIds": [records.owner.user_id], "amountPaise": 100_00}
    return read_body(await records.admin.post("dues/batch", body))["id"]
