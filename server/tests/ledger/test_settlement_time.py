from tests.helpers.ledger import create_due, create_verified_payment, post_waiver, reverse_payment
from tests.helpers.responses import read_body

PAID_AT = "2024-11-08T05:30:00Z"


async def get_settled_at(member):
    [due] = (await member.read("dues"))["items"]
    return due["settledAt"]


async def test_closing_payment_sets_settled_at(admin, member):
    await create_due(admin, member, 300_00)
    await create_verified_payment(admin, member, 100_00)
    await create_verified_payment(admin, member, 200_00, paidAt=PAID_AT)

    assert await get_settled_at(member) == PAID_AT


async def test_closing_waiver_leaves_settled_at_null(admin, member):
    due = await create_due(admin, member, 300_00)
    await create_verified_payment(admin, member, 100_00)
    read_body(await post_waiver(admin, due))

    assert await get_settled_at(member) is None


async def test_reversal_clears_settled_at(admin, member):
    await create_due(admin, member, 300_00)
    await reverse_payment(admin, await create_verified_payment(admin, member, 300_00))

    assert await get_settled_at(member) is None
