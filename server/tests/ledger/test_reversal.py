import asyncio

from tests.helpers.ledger import (
    add_savings,
    create_due,
    create_verified_payment,
    create_verified_payout,
    get_balance,
    get_open_amounts,
    list_ids,
    post_refund,
    post_reversal,
    post_verification,
    post_withdrawal,
    reverse_payment,
    submit_payment,
)
from tests.helpers.responses import read_body, read_error


async def list_shortfalls(admin, payment):
    details = [await admin.read(f"dues/{due_id}") for due_id in await list_ids(admin, "dues", state="open")]
    return [(due["category"], due["openPaise"]) for due in details if due["sourcePaymentId"] == payment["id"]]


async def test_reversal_reopens_the_due_and_leaves_the_totals(admin, member):
    await reverse_payment(admin, await add_savings(admin, member, 200_00))

    assert [await get_balance(member, name) for name in ("owedByMe", "totalSent", "savings")] == [200_00, 0, 0]


async def test_deactivated_member_stays_deactivated_and_owes_again(admin, member):
    payment = await add_savings(admin, member, 200_00)
    read_body(await admin.post(f"members/{member.user_id}/deactivate"))

    await reverse_payment(admin, payment)

    [debtor] = (await admin.read("debtors"))["items"]
    assert (debtor["status"], debtor["openPaise"]) == ("deactivated", 200_00)


async def test_released_allocation_stays_in_the_history(admin, member):
    await reverse_payment(admin, await add_savings(admin, member, 200_00))
    [due_id] = await list_ids(member, "dues")

    [allocation] = (await member.read(f"dues/{due_id}"))["allocations"]
    assert allocation["releasedAt"] is not None


async def test_advance_fills_the_reopened_due(admin, member):
    payment = await add_savings(admin, member, 1000_00)
    await create_verified_payment(admin, member, 300_00)

    await reverse_payment(admin, payment)

    assert (await get_balance(member, "owedByMe"), await get_balance(member, "advance")) == (700_00, 0)


async def test_second_payment_to_a_member_fills_only_the_due_that_preceded_it(admin, member, other_member):
    to_member = {"direction": "to_member", "counterpartyUserId": other_member.user_id}
    earlier = await create_due(admin, member, 500_00, creditorUserId=other_member.user_id, category="other")
    mistake = await create_verified_payment(admin, member, 500_00, **to_member)
    await create_verified_payment(admin, member, 800_00, **to_member)
    later = await create_due(admin, member, 500_00, creditorUserId=other_member.user_id, category="other")

    await reverse_payment(admin, mistake)

    assert await get_open_amounts(member, earlier, later) == [0, 500_00]


async def test_paid_refund_becomes_a_shortfall_and_the_rest_is_cancelled(admin, member):
    payment = await create_verified_payment(admin, member, 300_00)
    await create_verified_payout(admin, read_body(await post_refund(admin, payment, 300_00)), 100_00)

    await reverse_payment(admin, payment)

    assert await list_shortfalls(admin, payment) == [("other", 100_00)]


async def test_withdrawn_savings_become_a_shortfall(admin, member):
    await add_savings(admin, member, 400_00)
    payment = await add_savings(admin, member, 1000_00)
    await create_verified_payout(admin, read_body(await post_withdrawal(admin, member, 700_00)))

    await reverse_payment(admin, payment)

    assert await list_shortfalls(admin, payment) == [("savings", 300_00)]


async def test_reversed_repayment_of_a_shortfall_is_not_billed_twice(admin, member):
    payment = await add_savings(admin, member, 1000_00)
    await create_verified_payout(admin, read_body(await post_withdrawal(admin, member, 1000_00)))
    await reverse_payment(admin, payment)

    await reverse_payment(admin, await create_verified_payment(admin, member, 2000_00))

    assert await get_balance(member, "owedByMe") == 2000_00


async def test_open_withdrawal_shrinks_to_the_remaining_savings(admin, member):
    await add_savings(admin, member, 400_00)
    payment = await add_savings(admin, member, 1000_00)
    withdrawal = read_body(await post_withdrawal(admin, member, 700_00))

    await reverse_payment(admin, payment)

    assert await get_open_amounts(member, withdrawal) == [400_00]


async def test_concurrent_repeats_reverse_once(admin, member):
    payment = await add_savings(admin, member, 200_00)

    responses = await asyncio.gather(*(post_reversal(admin, payment) for _ in range(3)))

    assert {response.status_code for response in responses} == {200}
    assert await get_balance(member, "owedByMe") == 200_00


async def test_reversed_payment_cannot_be_reversed_or_verified_again(admin, member):
    payment = await create_verified_payment(admin, member)
    reversed_payment = await reverse_payment(admin, payment)

    assert read_error(await post_reversal(admin, reversed_payment)) == (409, "payment_changed")
    assert read_error(await post_verification(admin, payment)) == (409, "payment_changed")


async def test_submitted_payment_cannot_be_reversed(admin, member):
    assert read_error(await post_reversal(admin, await submit_payment(member))) == (409, "payment_changed")


async def test_own_payment_needs_the_other_admin(factory, admin):
    payment = await create_verified_payment(admin, admin)
    await factory.create_member(admin, role="admin")

    assert read_error(await post_reversal(admin, payment)) == (403, "other_admin_required")


async def test_reversed_payment_is_not_a_duplicate(admin, member):
    await reverse_payment(admin, await create_verified_payment(admin, member, referenceId="700918245531"))

    assert not (await submit_payment(member, referenceId="700918245531"))["hasDuplicate"]
