"""A recorded payout is money that has left, although no admin has verified it yet."""

import pytest

from tests.helpers.ledger import (
    add_savings,
    build_payout,
    post_rejection,
    post_reversal,
    post_verification,
    post_waiver,
    post_withdrawal,
)
from tests.helpers.responses import read_body, read_error


@pytest.fixture
async def deposit(admin, member):
    return await add_savings(admin, member, 500_00)


@pytest.fixture
async def withdrawal(admin, member, deposit):
    return read_body(await post_withdrawal(admin, member, 500_00))


@pytest.fixture
async def payout(admin, withdrawal):
    return read_body(await admin.post("payments", build_payout(withdrawal)))


async def test_member_cannot_cancel_a_withdrawal_that_was_paid_out(member, withdrawal, payout):
    assert read_error(await post_waiver(member, withdrawal)) == (409, "payout_pending")
    assert (await member.read(f"dues/{withdrawal['id']}"))["canWaive"] is False


async def test_withdrawal_can_be_cancelled_after_its_payout_is_rejected(admin, member, withdrawal, payout):
    read_body(await post_rejection(admin, payout))

    assert read_body(await post_waiver(member, withdrawal))["openPaise"] == 0


async def test_reversal_cannot_cancel_a_withdrawal_that_was_paid_out(admin, deposit, payout):
    assert read_error(await post_reversal(admin, deposit)) == (409, "payout_pending")


async def test_reversal_bills_the_payout_once_it_is_verified(admin, member, deposit, payout):
    read_body(await post_verification(admin, payout))

    read_body(await post_reversal(admin, deposit))

    dues = (await member.read("dues", state="open"))["items"]
    assert [due["openPaise"] for due in dues] == [500_00, 500_00]


async def test_due_names_its_submitted_payout(admin, member):
    await add_savings(admin, member, 500_00)
    due = read_body(await post_withdrawal(admin, member, 500_00))

    payout = read_body(await admin.post("payments", build_payout(due)))

    assert (await admin.read(f"dues/{due['id']}"))["submittedPayoutId"] == payout["id"]
