"""Chits in the reports: three tickets of ₹1,000, with a commission of ₹150 an auction."""

import pytest

from tests.helpers.chits import (
    create_running_chit,
    pay_ticket,
    post_correction,
    post_transfer,
    read_prize_due,
    record_auction,
    settle_chit,
)
from tests.helpers.ledger import create_verified_payout
from tests.helpers.reports import APRIL, MARCH, read_balances, read_money_reports, to_amounts
from tests.helpers.responses import read_body


@pytest.fixture
async def chit(admin, member, other_member, set_date):
    return await create_running_chit(admin, [member, other_member, member])


async def test_no_funds_are_held_after_a_whole_chit(admin, chit, set_date):
    for month, discount_paise in [(3, 700_01), (4, 333_33), (5, 150_00)]:
        set_date(f"2026-0{month}-06")
        chit = await settle_chit(admin, await record_auction(admin, chit, month - 2, discount_paise))

    assert await read_balances(admin, "2026-05-06") == {"cash": 450_00, "surplus": 450_00}
    assert (await read_balances(admin, "2026-03-31"))["chitFunds"] == 3000_02


async def test_corrected_auction_earns_one_commission_and_leaves_march_alone(admin, chit, set_date):
    chit = await record_auction(admin, chit, 1, 450_00)
    march = await read_money_reports(admin, MARCH)
    set_date("2026-04-02")

    read_body(await post_correction(admin, chit, 2, 750_00))

    april = await read_money_reports(admin, APRIL)
    assert await read_money_reports(admin, MARCH) == march
    assert april["balances"] == march["balances"] == {"chitFunds": -150_00, "surplus": 150_00}
    assert (april["collections"]["totals"]["duePaise"], april["collections"]["totals"]["waivedPaise"]) == (2400_00, 0)


async def test_transfer_moves_the_arrears_without_an_expense(admin, member, chit, set_date):
    set_date("2026-03-20")

    read_body(await post_transfer(admin, chit["tickets"][1], member))

    march = await read_money_reports(admin, MARCH)
    assert (march["balances"], march["collections"]["totals"]["duePaise"]) == ({}, 3000_00)
    assert [(item["userId"], item["amountPaise"]) for item in march["arrears"]["items"]] == [(member.user_id, 3000_00)]


async def test_passbook_has_the_installment_and_the_prize(admin, member, chit):
    await pay_ticket(admin, chit["tickets"][0], 1000_00)
    [auction] = (await record_auction(admin, chit, 1, 450_00))["auctions"]
    await create_verified_payout(admin, await read_prize_due(admin, auction))

    lines = (await member.read("passbook"))["items"]

    assert [to_amounts(line["purposes"]) for line in lines] == [{"chit_prize": 2550_00}, {"chit_installment": 1000_00}]
