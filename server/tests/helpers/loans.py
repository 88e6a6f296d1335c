from uuid import uuid4

from tests.helpers.ledger import create_verified_payout
from tests.helpers.responses import read_body

TERMS = {"method": "reducing_balance", "principalPaise": 500_00, "annualRateBasisPoints": 2400, "termMonths": 5}


def build_loan(**fields):
    return {"id": str(uuid4()), **TERMS, **fields}


async def create_loan(user, **fields):
    return read_body(await user.post("loans", build_loan(**fields)))


async def post_decision(user, loan, action, **fields):
    return await user.post(f"loans/{loan['id']}/{action}", {"version": loan["version"], **fields})


async def create_approved_loan(admin, member, **fields):
    return await create_loan(admin, borrowerUserId=member.user_id, isAcceptedInPerson=True, **fields)


async def disburse_loan(admin, loan, amount_paise=None):
    return await create_verified_payout(admin, await admin.read(f"dues/{loan['disbursement']['dueId']}"), amount_paise)


async def create_active_loan(admin, member, **fields):
    loan = await create_approved_loan(admin, member, **fields)
    await disburse_loan(admin, loan)
    return loan
