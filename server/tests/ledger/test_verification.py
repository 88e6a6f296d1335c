import asyncio

from tests.helpers.ledger import (
    build_payment,
    create_due,
    create_verified_payment,
    find_violations,
    get_balance,
    post_rejection,
    post_verification,
    submit_payment,
)
from tests.helpers.responses import read_body, read_error


async def test_verification_settles_the_due(admin, member):
    await create_due(admin, member, 1500_00)

    await create_verified_payment(admin, member, 1500_00)

    dashboard = await member.read("dashboard")
    assert (dashboard["owedByMePaise"], dashboard["totalSentPaise"]) == (0, 1500_00)


async def test_concurrent_repeats_settle_once(admin, member):
    await create_due(admin, member, 3000_00)
    payment = await submit_payment(member, 1000_00)

    responses = await asyncio.gather(*(post_verification(admin, payment) for _ in range(5)))

    assert {response.status_code for response in responses} == {200}
    assert (await member.read("dashboard"))["owedByMePaise"] == 2000_00


async def test_receipt_numbers_are_sequential(admin, member):
    payments = [await create_verified_payment(admin, member) for _ in range(3)]

    assert [payment["receiptNumber"] for payment in payments] == [1, 2, 3]


async def test_stale_version_is_a_conflict(admin, member):
    payment = await submit_payment(member)

    assert read_error(await post_verification(admin, payment, version=7)) == (409, "payment_changed")


async def test_verified_payment_cannot_be_rejected(admin, member):
    payment = await create_verified_payment(admin, member)

    assert read_error(await post_rejection(admin, payment)) == (409, "payment_changed")


async def test_member_cannot_verify(member):
    assert read_error(await post_verification(member, await submit_payment(member))) == (403, "admin_required")


async def test_rejection_needs_a_reason(admin, member):
    assert read_error(await post_rejection(admin, await submit_payment(member), "  ")) == (422, "invalid_input")


async def test_timeline_lists_the_rejection_first(admin, member):
    payment = await submit_payment(member)
    await post_rejection(admin, payment, "Wrong amount")

    timeline = (await member.read(f"payments/{payment['id']}"))["timeline"]

    assert [(entry["action"], entry["actorName"], entry["reason"]) for entry in timeline] == [
        ("payment.rejected", "Asha Jadhav", "Wrong amount"),
        ("payment.submitted", "Sunita Devi", None),
    ]


async def test_only_admin_verifies_own_payment_with_a_label(admin):
    assert read_body(await post_verification(admin, await submit_payment(admin)))["isSelfVerified"]


async def test_own_payment_needs_the_other_admin(factory, admin):
    await factory.create_member(admin, role="admin")

    assert read_error(await post_verification(admin, await submit_payment(admin))) == (403, "other_admin_required")


async def test_twenty_concurrent_verifications_settle_each_paisa_once(resources, admin, member):
    for _ in range(7):
        await create_due(admin, member, 250_01)
    payments = [await submit_payment(member, 100_03) for _ in range(20)]

    responses = await asyncio.gather(*(post_verification(admin, payment) for payment in payments))

    assert sorted(read_body(response)["receiptNumber"] for response in responses) == list(range(1, 21))
    assert await get_balance(member, "savings") == 7 * 250_01
    assert await get_balance(member, "advance") == 20 * 100_03 - 7 * 250_01
    assert await find_violations(resources, admin.org_id) == []


async def test_queued_payment_arrives_after_an_earlier_one_is_verified(admin, member):
    earlier, queued = await submit_payment(member, 200_00), build_payment(300_00)
    await post_verification(admin, earlier)

    await member.post("payments", queued)

    items = (await member.read("payments"))["items"]
    assert [(item["amountPaise"], item["status"]) for item in items] == [(300_00, "submitted"), (200_00, "verified")]
