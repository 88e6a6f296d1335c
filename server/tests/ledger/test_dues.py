from tests.helpers.clock import advance_clock
from tests.helpers.ledger import (
    build_due,
    create_due,
    create_verified_payment,
    list_ids,
    post_waiver,
)
from tests.helpers.responses import read_error


async def test_repeated_request_stores_one_due(admin, member):
    body = build_due(member, 1500_00)

    await admin.post("dues", body)
    await admin.post("dues", body)

    assert (await member.read("dashboard"))["owedByMePaise"] == 1500_00


async def test_member_cannot_name_another_debtor(member, other_member):
    body = build_due(other_member, creditorUserId=member.user_id, category="other")

    assert read_error(await member.post("dues", body)) == (403, "admin_required")


async def test_loan_category_is_refused(admin, member):
    body = build_due(member, category="loan_principal")

    assert read_error(await admin.post("dues", body)) == (422, "due_category_invalid")


async def test_state_filter_separates_open_overdue_and_closed(admin, member):
    closed = await create_due(admin, member, 100_00, dueDate="2020-01-01")
    overdue = await create_due(admin, member, 100_00, dueDate="2020-02-01")
    upcoming = await create_due(admin, member, 100_00, dueDate="2099-01-01")
    await create_verified_payment(admin, member, 100_00)

    assert await list_ids(member, "dues", state="open") == [upcoming["id"], overdue["id"]]
    assert await list_ids(member, "dues", state="overdue") == [overdue["id"]]
    assert await list_ids(member, "dues", state="closed") == [closed["id"]]


async def test_due_without_a_date_is_never_overdue(admin, member):
    await create_due(admin, member)

    with advance_clock(days=3):
        assert await list_ids(member, "dues", state="overdue") == []


async def test_counterparty_filter_matches_either_side(admin, member, other_member):
    to_group = await create_due(admin, member)
    owed = await create_due(admin, member, creditorUserId=other_member.user_id, category="other")
    lent = await create_due(admin, other_member, creditorUserId=member.user_id, category="other")

    assert set(await list_ids(member, "dues", counterparty=other_member.user_id)) == {owed["id"], lent["id"]}
    assert await list_ids(member, "dues", counterparty="organization") == [to_group["id"]]


async def test_member_filter_shows_a_member_nothing_of_others(admin, member, other_member):
    due = await create_due(admin, other_member)

    assert await list_ids(admin, "dues", memberUserId=other_member.user_id) == [due["id"]]
    assert await list_ids(member, "dues", memberUserId=other_member.user_id) == []


async def test_detail_lists_allocations_and_timeline(admin, member):
    due = await create_due(admin, member, 1000_00, dueDate="2020-01-01")
    payment = await create_verified_payment(admin, member, 400_00)
    await post_waiver(admin, due)

    detail = await member.read(f"dues/{due['id']}")

    assert [(item["paymentId"], item["amountPaise"]) for item in detail["allocations"]] == [(payment["id"], 400_00)]
    assert [entry["action"] for entry in detail["timeline"]] == ["due.waived", "due.created"]


async def test_detail_of_another_member_is_not_found(admin, member, other_member):
    due = await create_due(admin, member)

    assert read_error(await other_member.get(f"dues/{due['id']}")) == (404, "not_found")


async def test_only_an_admin_gets_the_phone_of_the_debtor(admin, member, other_member):
    due = await create_due(admin, member, creditorUserId=other_member.user_id, category="other")

    assert (await admin.read(f"dues/{due['id']}"))["debtorPhone"] == member.phone
    assert (await other_member.read(f"dues/{due['id']}"))["debtorPhone"] is None
