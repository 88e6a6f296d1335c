from tests.helpers.ledger import (
    create_due,
    create_verified_payment,
    post_waiver,
)
from tests.helpers.responses import read_body, read_error


async def test_only_the_open_part_is_waived(admin, member):
    due = await create_due(admin, member, 1000_00)
    await create_verified_payment(admin, member, 400_00)

    waived = read_body(await post_waiver(admin, due))

    assert (waived["settledPaise"], waived["waivedPaise"], waived["openPaise"]) == (400_00, 600_00, 0)


async def test_closed_due_cannot_be_waived(admin, member):
    due = await create_due(admin, member)
    await post_waiver(admin, due)

    assert read_error(await post_waiver(admin, due)) == (409, "due_closed")


async def test_changed_open_amount_is_a_conflict(admin, member):
    due = await create_due(admin, member, 1000_00)
    await create_verified_payment(admin, member, 400_00)

    assert read_error(await post_waiver(admin, due, openPaise=1000_00)) == (409, "due_changed")


async def test_creditor_can_waive(member, other_member):
    due = await create_due(member, member, creditorUserId=other_member.user_id, category="other")

    assert read_body(await post_waiver(other_member, due))["openPaise"] == 0


async def test_debtor_cannot_waive(member, other_member):
    due = await create_due(member, member, creditorUserId=other_member.user_id, category="other")

    assert read_error(await post_waiver(member, due)) == (403, "admin_required")


async def test_own_due_needs_the_other_admin(factory, admin):
    await factory.create_member(admin, role="admin")
    due = await create_due(admin, admin)

    assert read_error(await post_waiver(admin, due)) == (403, "other_admin_required")
    assert not (await admin.read(f"dues/{due['id']}"))["canWaive"]


async def test_only_admin_waives_own_due_with_a_label(admin):
    due = await create_due(admin, admin)

    await post_waiver(admin, due)

    assert (await admin.read(f"dues/{due['id']}"))["timeline"][0]["isSelfDecided"]


async def test_waiver_needs_a_reason(admin, member):
    assert read_error(await post_waiver(admin, await create_due(admin, member), reason=" ")) == (422, "invalid_input")
