import asyncio
from uuid import uuid4

import pytest

from mandali.ledger.allocation import accepts_advance
from mandali.ledger.models import Due, DueCategory
from tests.helpers.ledger import (
    create_due,
    create_verified_payment,
    get_balance,
    get_open_amounts,
    list_ids,
    post_refund,
    post_waiver,
)
from tests.helpers.responses import read_body, read_error


async def put_targets(user, payment, targets):
    return await user.request("PUT", f"advances/{payment['id']}/targets", json={"allocationTargets": targets})


@pytest.fixture
async def advance(admin, member):
    return await create_verified_payment(admin, member, 300_00, allocationTargets=["savings"])


async def test_advance_is_listed_for_its_member_only(member, other_member, advance):
    assert [(item["id"], item["advancePaise"]) for item in (await member.read("advances"))["items"]] == [
        (advance["id"], 300_00)
    ]
    assert await list_ids(other_member, "advances") == []


async def test_changed_targets_allocate_again(admin, member, advance):
    fine = await create_due(admin, member, 50_00, category="fine")

    assert read_body(await put_targets(admin, advance, []))["advancePaise"] == 250_00
    assert await get_open_amounts(member, fine) == [0]


async def test_member_cannot_change_or_refund_an_advance(member, advance):
    assert read_error(await put_targets(member, advance, [])) == (403, "admin_required")
    assert read_error(await post_refund(member, advance, 100_00)) == (403, "admin_required")


async def test_refund_reduces_the_advance_at_once(admin, member, advance):
    await post_refund(admin, advance, 100_00)

    assert (await get_balance(member, "advance"), await get_balance(member, "owedToMe")) == (200_00, 100_00)


async def test_refunded_part_settles_no_later_due(admin, member, advance):
    await post_refund(admin, advance, 100_00)

    assert (await create_due(admin, member, 1000_00))["openPaise"] == 800_00


async def test_repeated_refund_is_taken_once(admin, member, advance):
    refund_id = str(uuid4())

    await asyncio.gather(*(post_refund(admin, advance, 100_00, id=refund_id) for _ in range(3)))

    assert await get_balance(member, "advance") == 200_00


async def test_refund_cannot_exceed_the_advance(admin, advance):
    assert read_error(await post_refund(admin, advance, 300_01)) == (409, "advance_insufficient")


async def test_payment_between_members_has_no_advance(admin, member, other_member):
    payment = await create_verified_payment(
        admin, member, direction="to_member", counterpartyUserId=other_member.user_id
    )

    assert read_error(await post_refund(admin, payment, 1)) == (409, "advance_insufficient")


async def test_waived_refund_returns_to_the_advance(admin, member, advance):
    await post_waiver(admin, read_body(await post_refund(admin, advance, 100_00)))

    assert await get_balance(member, "advance") == 300_00


def test_loan_due_accepts_only_an_advance_that_names_its_loan():
    due = Due(category=DueCategory.LOAN_PRINCIPAL, contract_id=uuid4())
    target_lists = [[], ["loan_principal"], [str(uuid4())], [str(due.contract_id)]]

    assert [accepts_advance(targets, due) for targets in target_lists] == [False, False, False, True]
