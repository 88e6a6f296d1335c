import time_machine

from tests.helpers.ledger import create_due, create_verified_payment

NOW = "2026-04-20T12:00:00+05:30"


async def test_member_gets_no_admin_totals(member):
    assert (await member.read("dashboard"))["admin"] is None


@time_machine.travel(NOW)
async def test_month_progress_counts_members_who_paid_in_full(admin, member, other_member):
    await create_due(admin, member, 1500_00, dueDate="2026-04-15")
    await create_due(admin, other_member, 1500_00, dueDate="2026-04-15")
    await create_verified_payment(admin, member, 1500_00)
    await create_verified_payment(admin, other_member, 500_00)

    totals = (await admin.read("dashboard"))["admin"]

    assert (totals["monthSettledPaise"], totals["monthDuePaise"]) == (2000_00, 3000_00)
    assert (totals["monthPaidMemberCount"], totals["monthMemberCount"]) == (1, 2)


@time_machine.travel(NOW)
async def test_due_is_overdue_from_the_day_after_its_date(admin, member):
    await create_due(admin, member, 100_00, dueDate="2026-04-19")
    await create_due(admin, member, 200_00, dueDate="2026-04-20")

    totals = (await admin.read("dashboard"))["admin"]

    assert (totals["overduePaise"], totals["outstandingPaise"]) == (100_00, 300_00)


@time_machine.travel(NOW)
async def test_collections_use_the_local_month(admin, member):
    await create_verified_payment(admin, member, 200_00, paidAt="2026-04-01T00:30:00+05:30")

    collections = (await admin.read("dashboard"))["admin"]["collections"]

    assert collections[-2:] == [
        {"month": "2026-03-01", "amountPaise": 0},
        {"month": "2026-04-01", "amountPaise": 200_00},
    ]
