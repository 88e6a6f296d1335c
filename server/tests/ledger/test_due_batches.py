import asyncio
from uuid import uuid4

from tests.helpers.ledger import (
    create_verified_payment,
    get_balance,
    list_ids,
    record_statements,
)
from tests.helpers.responses import read_body, read_error


def build_batch(amount_paise=100_00, **fields):
    return {"id": str(uuid4()), "amountPaise": amount_paise, "category": "savings", **fields}


async def get_debts(*members):
    return [await get_balance(member, "owedByMe") for member in members]


async def test_total_is_split_exactly_in_member_number_order(admin, member, other_member):
    debtor_ids = [other_member.user_id, member.user_id, admin.user_id]

    await admin.post("dues/batch", build_batch(100_00, split="total", debtorUserIds=debtor_ids))

    assert await get_debts(admin, member, other_member) == [3334, 3333, 3333]


async def test_all_members_means_the_active_ones(factory, admin, member):
    await factory.create_member(admin, status="deactivated")
    await factory.create_member(admin, status="pending")

    batch = read_body(await admin.post("dues/batch", build_batch(200_00)))

    assert (batch["dueCount"], batch["totalPaise"]) == (2, 400_00)


async def test_concurrent_repeats_create_one_due_each(admin, member):
    body = build_batch(200_00)

    await asyncio.gather(*(admin.post("dues/batch", body) for _ in range(3)))

    assert await get_debts(admin, member) == [200_00, 200_00]


async def test_repeat_skips_a_member_who_joined_since(factory, admin):
    body = build_batch()
    await admin.post("dues/batch", body)
    newcomer = await factory.create_member(admin)

    assert read_body(await admin.post("dues/batch", body))["dueCount"] == 1
    assert await get_debts(newcomer) == [0]


async def test_same_id_with_another_amount_is_a_conflict(admin):
    body = build_batch()
    await admin.post("dues/batch", body)

    assert read_error(await admin.post("dues/batch", {**body, "amountPaise": 5})) == (409, "id_conflict")


async def test_advances_settle_the_new_dues(admin, member):
    await create_verified_payment(admin, member, 30_00)

    assert read_body(await admin.post("dues/batch", build_batch(100_00)))["settledPaise"] == 30_00


async def test_total_below_one_paisa_each_is_refused(admin, member):
    assert read_error(await admin.post("dues/batch", build_batch(1, split="total"))) == (422, "split_too_small")


async def test_unknown_debtor_is_not_found(admin, member):
    body = build_batch(debtorUserIds=[member.user_id, str(uuid4())])

    assert read_error(await admin.post("dues/batch", body)) == (404, "not_found")


async def test_member_cannot_create_a_batch(member):
    assert read_error(await member.post("dues/batch", build_batch())) == (403, "admin_required")


async def test_timeline_of_a_batch_due_shows_its_creation(admin):
    await admin.post("dues/batch", build_batch())
    [due_id] = await list_ids(admin, "dues")

    assert [entry["action"] for entry in (await admin.read(f"dues/{due_id}"))["timeline"]] == ["due.created"]


async def test_statement_count_does_not_grow_with_members(resources, factory):
    statement_counts = []
    for member_count in (2, 8):
        admin = await factory.create_admin()
        for _ in range(member_count):
            await create_verified_payment(admin, await factory.create_member(admin), 30_00)
        with record_statements(resources) as statements:
            read_body(await admin.post("dues/batch", build_batch()))
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
