from uuid import uuid4

from mandali.core.clock import get_today
from tests.helpers.ledger import create_verified_payment, create_verified_payout
from tests.helpers.responses import read_body


def build_chit(**fields):
    """Three tickets of ₹1,000: the commission is ₹150 and the ceiling ₹900."""
    return {
        "id": str(uuid4()),
        "name": "Diwali chit",
        "baseInstallmentPaise": 1000_00,
        "ticketCount": 3,
        "commissionBasisPoints": 500,
        "firstDueDate": str(get_today("Asia/Kolkata")),
        **fields,
    }


async def put_holders(admin, chit, holders):
    body = {"holderUserIds": [holder.user_id for holder in holders]}
    return await admin.request("PUT", f"chits/{chit['id']}/tickets", json=body)


async def create_draft(admin, holders, **fields):
    chit = read_body(await admin.post("chits", build_chit(**{"ticketCount": len(holders)} | fields)))
    return read_body(await put_holders(admin, chit, holders))


async def post_start(admin, chit):
    return await admin.post(f"chits/{chit['id']}/start", {"version": chit["version"]})


async def create_running_chit(admin, holders, **fields):
    return read_body(await post_start(admin, await create_draft(admin, holders, **fields)))


def build_auction(chit, ticket_number, discount_paise, **fields):
    return {
        "id": str(uuid4()),
        "monthNumber": chit["auctionCount"] + 1,
        "ticketId": chit["tickets"][ticket_number - 1]["id"],
        "discountPaise": discount_paise,
        "auctionDate": str(get_today("Asia/Kolkata")),
        **fields,
    }


async def post_auction(admin, chit, ticket_number, discount_paise, **fields):
    return await admin.post(
        f"chits/{chit['id']}/auctions", build_auction(chit, ticket_number, discount_paise, **fields)
    )


async def record_auction(admin, chit, ticket_number, discount_paise, **fields):
    return read_body(await post_auction(admin, chit, ticket_number, discount_paise, **fields))


async def post_correction(admin, chit, ticket_number, discount_paise, **fields):
    """Correct the latest auction of `chit`."""
    body = build_auction(chit, ticket_number, discount_paise, reason="Entered the wrong bid", **fields)
    return await admin.post(f"chit-auctions/{chit['auctions'][0]['id']}/correct", body)


async def post_transfer(admin, ticket, recipient):
    body = {"fromUserId": ticket["holderUserId"], "toUserId": recipient.user_id, "reason": "Moved to Pune"}
    return await admin.post(f"chit-tickets/{ticket['id']}/transfer", body)


async def read_chit(user, chit):
    return await user.read(f"chits/{chit['id']}")


async def read_ticket(user, ticket):
    return await user.read(f"chit-tickets/{ticket['id']}")


async def read_prize_due(admin, auction):
    return await admin.read(f"dues/{auction['prize']['dueId']}")


async def pay_ticket(admin, ticket, amount_paise):
    fields = {"memberUserId": ticket["holderUserId"], "allocationTargets": [ticket["id"]]}
    return await create_verified_payment(admin, admin, amount_paise, **fields)


async def settle_chit(admin, chit):
    """Pay every open installment and prize, and return the chit."""
    chit = await read_chit(admin, chit)
    for ticket in chit["tickets"]:
        if ticket["openPaise"]:
            await pay_ticket(admin, ticket, ticket["openPaise"])
    for auction in chit["auctions"]:
        if open_paise := auction["prize"]["openPaise"]:
            await create_verified_payout(admin, await read_prize_due(admin, auction), open_paise)
    return await read_chit(admin, chit)
