import pytest

from mandali.core.clock import get_now
from tests.helpers.ledger import (
    add_savings,
    build_payment,
    build_payout,
    create_due,
    create_verified_payment,
    create_verified_payout,
    get_balance,
    get_open_amounts,
    post_verification,
    post_withdrawal,
)
from tests.helpers.responses import read_body, read_error


@pytest.fixture
async def withdrawal(admin, member):
    await add_savings(admin, member, 1000_00)
    return read_body(await post_withdrawal(admin, member, 600_00))


async def test_admin_records_a_payment_of_a_deactivated_member(factory, admin):
    former_member = await factory.create_member(admin, status="deactivated")
    due = await create_due(admin, former_member, 200_00)

    await create_verified_payment(admin, admin, 200_00, memberUserId=former_member.user_id, method="upi")

    assert await get_open_amounts(admin, due) == [0]


async def test_member_cannot_record_for_another(member, other_member):
    body = build_payment(memberUserId=other_member.user_id)

    assert read_error(await member.post("payments", body)) == (403, "admin_required")


async def test_savings_fall_when_the_withdrawal_is_paid(admin, member, withdrawal):
    assert await get_balance(member, "savings") == 1000_00

    await create_verified_payout(admin, withdrawal)

    assert (await get_balance(member, "savings"), await get_balance(member, "totalReceived")) == (400_00, 600_00)


async def test_withdrawal_cannot_exceed_savings_less_open_withdrawals(admin, member, withdrawal):
    assert read_error(await post_withdrawal(admin, member, 400_01)) == (409, "withdrawal_exceeds_savings")


async def test_repeated_withdrawal_returns_the_stored_due(admin, member, withdrawal):
    assert read_body(await post_withdrawal(admin, member, 600_00, id=withdrawal["id"])) == withdrawal


async def test_member_cannot_record_a_payout(member, withdrawal):
    assert read_error(await member.post("payments", build_payout(withdrawal))) == (403, "admin_required")


async def test_payout_must_name_a_due(admin, withdrawal):
    assert read_error(await admin.post("payments", build_payout(withdrawal, dueId=None))) == (422, "payout_due_invalid")


async def test_payout_cannot_pay_the_due_of_another_member(admin, other_member, withdrawal):
    body = build_payout(withdrawal, memberUserId=other_member.user_id)

    assert read_error(await admin.post("payments", body)) == (422, "payout_due_invalid")


async def test_payout_cannot_exceed_its_due(admin, withdrawal):
    assert read_error(await admin.post("payments", build_payout(withdrawal, 600_01))) == (409, "payout_exceeds_due")


async def test_second_payout_of_one_due_cannot_be_verified(admin, withdrawal):
    second_payout = read_body(await admin.post("payments", build_payout(withdrawal)))
    await create_verified_payout(admin, withdrawal)

    assert read_error(await post_verification(admin, second_payout)) == (409, "payout_exceeds_due")


async def test_same_payout_without_a_reference_is_a_duplicate(admin, withdrawal):
    fields = {"referenceId": None, "paidAt": get_now().isoformat()}
    await admin.post("payments", build_payout(withdrawal, **fields))

    assert read_body(await admin.post("payments", build_payout(withdrawal, **fields)))["hasDuplicate"]
