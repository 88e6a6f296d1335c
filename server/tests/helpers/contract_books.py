"""Shortcuts that take a loan or a chit to the state that a report's test needs."""

from uuid import uuid4

from mandali.core.clock import get_today
from tests.helpers.ledger import create_verified_payment, create_verified_payout
from tests.helpers.responses import read_body


async def create_approved_loan(admin, borrower, principal_paise=10_000_00, **fields):
    """By default at 2% a month over 10 months."""
    terms = {"method": "reducing_balance", "annualRateBasisPoints": 2400, "termMonths": 10}
    body = {"id": str(uuid4()), "borrowerUserId": borrower.user_id, "principalPaise": principal_paise, **terms}
    return read_body(await admin.post("loans", body | {"isAcceptedInPerson": True} | fields))


async def pay_disbursement(admin, loan, amount_paise=None):
    disbursement = (await admin.read(f"loans/{loan['id']}"))["disbursement"]
    due = {"id": disbursement["dueId"], "creditorUserId": loan["borrowerUserId"]}
    return await create_verified_payout(admin, due, amount_paise or disbursement["openPaise"])


async def create_disbursed_loan(admin, borrower, principal_paise=10_000_00, **fields):
    loan = await create_approved_loan(admin, borrower, principal_paise, **fields)
    await pay_disbursement(admin, loan)
    return loan


async def pay_contract(admin, payer, contract, amount_paise):
    return await create_verified_payment(admin, payer, amount_paise, allocationTargets=[contract["id"]])


async def post_write_off(admin, loan):
    outstanding_paise = (await admin.read(f"loans/{loan['id']}"))["outstandingPaise"]
    body = {"reason": "Moved away", "outstandingPaise": outstanding_paise}
    return await admin.post(f"loans/{loan['id']}/write-off", body)


async def create_running_chit(admin, holders):
    """The base installment is ₹1,000, due today, and the commission 5%."""
    terms = {"baseInstallmentPaise": 1000_00, "ticketCount": len(holders), "commissionBasisPoints": 500}
    body = {"id": str(uuid4()), "name": "Diwali chit", "firstDueDate": str(get_today("Asia/Kolkata")), **terms}
    path = f"chits/{read_body(await admin.post('chits', body))['id']}"
    assignment = {"holderUserIds": [holder.user_id for holder in holders]}
    draft = read_body(await admin.request("PUT", f"{path}/tickets", json=assignment))
    return read_body(await admin.post(f"{path}/start", {"version": draft["version"]}))


def build_auction(ticket, discount_paise):
    auction_date = str(get_today("Asia/Kolkata"))
    return {"id": str(uuid4()), "ticketId": ticket["id"], "discountPaise": discount_paise, "auctionDate": auction_date}


async def post_auction(admin, chit, ticket, discount_paise):
    body = build_auction(ticket, discount_paise) | {"monthNumber": chit["auctionCount"] + 1}
    return await admin.post(f"chits/{chit['id']}/auctions", body)


async def post_correction(admin, chit, ticket, discount_paise):
    body = build_auction(ticket, discount_paise) | {"reason": "Wrong bid"}
    return await admin.post(f"chit-auctions/{chit['auctions'][0]['id']}/correct", body)


async def pay_prize(admin, auction):
    due = {"id": auction["prize"]["dueId"], "creditorUserId": auction["winnerUserId"]}
    return await create_verified_payout(admin, due, auction["prize"]["openPaise"])
