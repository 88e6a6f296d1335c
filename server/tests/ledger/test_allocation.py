from tests.helpers.ledger import create_due, create_verified_payment, get_open_amounts, submit_payment


async def test_oldest_due_is_settled_first(admin, member):
    newer = await create_due(admin, member, 1000_00, dueDate="2026-02-15")
    older = await create_due(admin, member, 1000_00, dueDate="2026-01-15")

    await create_verified_payment(admin, member, 1200_00)

    assert await get_open_amounts(member, older, newer) == [0, 800_00]


async def test_fine_is_settled_before_savings_of_the_same_date(admin, member):
    savings = await create_due(admin, member, 1000_00, dueDate="2026-01-15")
    fine = await create_due(admin, member, 50_00, dueDate="2026-01-15", category="fine")

    await create_verified_payment(admin, member, 50_00)

    assert await get_open_amounts(member, fine, savings) == [0, 1000_00]


async def test_targets_filter_the_dues(admin, member):
    fine = await create_due(admin, member, 50_00, category="fine")
    savings = await create_due(admin, member, 1000_00)

    await create_verified_payment(admin, member, 1000_00, allocationTargets=["savings"])

    assert await get_open_amounts(member, fine, savings) == [50_00, 0]


async def test_overpayment_becomes_an_advance(admin, member):
    await create_due(admin, member, 1000_00)
    await create_due(admin, member, 1000_00)

    await create_verified_payment(admin, member, 2300_00)

    assert (await member.read("dashboard"))["advancePaise"] == 300_00


async def test_advance_settles_a_later_due(admin, member):
    await create_verified_payment(admin, member, 300_00)

    assert (await create_due(admin, member, 1000_00))["openPaise"] == 700_00


async def test_payment_to_a_member_leaves_dues_to_the_organization(admin, member, other_member):
    to_group = await create_due(admin, member, 500_00)
    to_member = await create_due(member, member, 500_00, creditorUserId=other_member.user_id, category="other")

    await create_verified_payment(admin, member, 800_00, direction="to_member", counterpartyUserId=other_member.user_id)

    assert await get_open_amounts(member, to_group, to_member) == [500_00, 0]


async def test_received_payment_counts_as_sent_by_the_counterparty(admin, member, other_member):
    await create_verified_payment(
        admin, member, 400_00, direction="from_member", counterpartyUserId=other_member.user_id
    )

    assert (await member.read("dashboard"))["totalReceivedPaise"] == 400_00
    assert (await other_member.read("dashboard"))["totalSentPaise"] == 400_00


async def test_detail_previews_the_allocation(admin, member):
    due = await create_due(admin, member, 1000_00)
    payment = await submit_payment(member, 600_00)

    shares = (await admin.read(f"payments/{payment['id']}"))["allocations"]

    assert [(share["dueId"], share["amountPaise"]) for share in shares] == [(due["id"], 600_00)]
