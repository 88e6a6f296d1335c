from tests.helpers.ledger import create_verified_payment


async def repay_loan(admin, borrower, loan, amount_paise):
    return await create_verified_payment(admin, borrower, amount_paise, allocationTargets=[loan["id"]])


async def post_write_off(admin, loan):
    outstanding_paise = (await admin.read(f"loans/{loan['id']}"))["outstandingPaise"]
    body = {"reason": "Moved away", "outstandingPaise": outstanding_paise}
    return await admin.post(f"loans/{loan['id']}/write-off", body)
