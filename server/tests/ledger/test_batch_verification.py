from uuid import uuid4

from tests.helpers.ledger import (
    add_savings,
    build_payout,
    create_due,
    get_balance,
    post_withdrawal,
    record_statements,
    submit_payment,
)
from tests.helpers.responses import read_body, read_error


async def get_outcomes(admin, *payments):
    return [item["outcome"] for item in read_body(await admin.post("payments/verify", {"payments": payments}))["items"]]


async def test_payments_of_one_member_share_her_dues(admin, member):
    await create_due(admin, member, 1000_00)

    await get_outcomes(admin, await submit_payment(member, 600_00), await submit_payment(member, 600_00))

    assert (await get_balance(member, "owedByMe"), await get_balance(member, "advance")) == (0, 200_00)


async def test_each_skipped_payment_gets_its_reason(factory, admin, member):
    await factory.create_member(admin, role="admin")
    await submit_payment(member, referenceId="700918245531")
    payments_by_outcome = {
        "duplicate_unconfirmed": await submit_payment(member, referenceId="700918245531"),
        "review_required": await submit_payment(member, 500_00, ocrRaw={"amountPaise": 50_00}),
        "other_admin_required": await submit_payment(admin),
        "payment_changed": {**await submit_payment(member), "version": 7},
        "not_found": {"id": str(uuid4()), "version": 1},
        "verified": await submit_payment(member, 100_00),
    }

    assert await get_outcomes(admin, *payments_by_outcome.values()) == list(payments_by_outcome)
    assert await get_balance(member, "totalSent") == 100_00


async def test_repeats_settle_once(admin, member):
    payment = await submit_payment(member, 100_00)
    await get_outcomes(admin, payment, payment)

    assert await get_outcomes(admin, payment) == ["verified"]
    assert await get_balance(member, "advance") == 100_00


async def test_two_payouts_cannot_overpay_one_due(admin, member):
    await add_savings(admin, member, 1000_00)
    withdrawal = read_body(await post_withdrawal(admin, member, 600_00))
    payouts = [read_body(await admin.post("payments", build_payout(withdrawal))) for _ in range(2)]

    assert await get_outcomes(admin, *payouts) == ["verified", "payout_exceeds_due"]


async def test_member_cannot_verify_a_batch(member):
    body = {"payments": [await submit_payment(member)]}

    assert read_error(await member.post("payments/verify", body)) == (403, "admin_required")


async def test_statement_count_does_not_grow_with_payments(resources, admin, member):
    await create_due(admin, member, 1000_00)
    statement_counts = []
    for payment_count in (2, 20):
        payments = [await submit_payment(member, 10_00) for _ in range(payment_count)]
        with record_statements(resources) as statements:
            await get_outcomes(admin, *payments)
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
