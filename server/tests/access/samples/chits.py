from tests.access.calls import Ref, Sample
from tests.access.records import register_record
from tests.access.samples.values import ADMIN, MEMBER, NEW_ID, OWNER, PEER, REASON, build_id_path
from tests.helpers import chits

TERMS = {"baseInstallmentPaise": 1000_00, "ticketCount": 2, "commissionBasisPoints": 500, "firstDueDate": "2024-11-08"}
NAMED_TERMS = TERMS | {"name": "Diwali chit"}
BID = {"monthNumber": 1, "discountPaise": 300_00}
AUCTION = {"id": NEW_ID, "discountPaise": 300_00, "auctionDate": "2024-11-08"}
DRAFT, CHIT, TICKET = build_id_path("chit_draft"), build_id_path("chit"), build_id_path("chit_ticket")

SAMPLES = [
    Sample("list_chits", MEMBER),
    Sample("create_chit", ADMIN, NAMED_TERMS | {"id": NEW_ID}),
    Sample("preview_chit", ADMIN, TERMS),
    Sample("get_chit", MEMBER, path=CHIT),
    Sample("update_chit", ADMIN, NAMED_TERMS, DRAFT),
    Sample("discard_chit", ADMIN, path=DRAFT),
    Sample("assign_chit_tickets", ADMIN, {"holderUserIds": [OWNER]}, DRAFT),
    Sample("start_chit", ADMIN, {"version": 2}, DRAFT),
    Sample("finish_chit", ADMIN, path=build_id_path("settled_chit")),
    Sample("preview_chit_auction", ADMIN, BID, CHIT),
    Sample("record_chit_auction", ADMIN, AUCTION | BID | {"ticketId": Ref("chit_ticket")}, CHIT),
    Sample(
        "correct_chit_auction",
        ADMIN,
        AUCTION | REASON | {"ticketId": Ref("winning_chit_ticket")},
        build_id_path("chit_auction"),
    ),
    Sample("get_chit_ticket", MEMBER, path=TICKET),
    Sample("transfer_chit_ticket", ADMIN, REASON | {"fromUserId": OWNER, "toUserId": PEER}, TICKET),
]


async def start_chit(records):
    return await chits.create_running_chit(records.admin, [records.owner] * 2)


@register_record
async def create_chit_draft(records):
    return (await chits.create_draft(records.admin, [records.owner] * 2))["id"]


@register_record
async def create_chit(records):
    return (await start_chit(records))["id"]


@register_record
async def create_chit_ticket(records):
    return (await records.admin.read(f"chits/{await records.get_value('chit')}"))["tickets"][0]["id"]


@register_record
async def create_auctioned_chit(records):
    return await chits.record_auction(records.admin, await start_chit(records), 1, 400_00)


@register_record
async def create_chit_auction(records):
    return (await records.get_value("auctioned_chit"))["auctions"][0]["id"]


@register_record
async def create_winning_chit_ticket(records):
    return (await records.get_value("auctioned_chit"))["tickets"][0]["id"]


@register_record
async def create_settled_chit(records):
    chit = await chits.record_auction(records.admin, await create_auctioned_chit(records), 2, 100_00)
    return (await chits.settle_chit(records.admin, chit))["id"]
