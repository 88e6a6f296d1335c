"""Chits in the reports: three tickets of ₹1,000, with a commission of ₹150 an auction."""

import pytest

from tests.helpers.contract_books import create_running_chit, pay_contract, pay_prize, post_auction, post_correction
from tests.helpers.reports import APRIL, MARCH, read_balances, read_money_reports, to_amounts
from tests.helpers.responses import read_body


@pytest.fixture
def holders(member, other_member):
    return [member, other_member, member]


@pytest.fixture
async def chit(admin, holders, set_date):
    return await create_running_chit(admin, holders)


async def test_no_funds_are_held_after_a_whole_chit(admin, holders, chit, set_date):
    for month, discount_paise in [(3, 700_01), (4, 333_33), (5, 150_00)]:
        set_date(f"2026-0{month}-06")
        for holder, ticket in zip(holders, chit["tickets"], strict=True):
            await pay_contract(admin, holder, ticket, ticket["openPaise"])
        chit = read_body(await post_auction(admin, chit, chit["tickets"][month - 3], discount_paise))
        await pay_prize(admin, chit["auctions"][0])

    assert await read_balances(admin, "2026-05-06") == {"cash": 450_00, "surplus": 450_00}
    assert (await read_balances(admin, "2026-03-31"))["chitFunds"] == 550_01


async def test_corrected_auction_earns_one_commission_and_leaves_march_alone(admin, chit, set_date):
    chit = read_body(await post_auction(admin, chit, chit["tickets"][0], 450_00))
    march = await read_money_reports(admin, MARCH)
    set_date("2026-04-02")

    read_body(await post_correction(admin, chit, chit["tickets"][1], 750_00))

    april = await read_money_reports(admin, APRIL)
    assert await read_money_reports(admin, MARCH) == march
    assert april["balances"] == march["balances"] == {"chitFunds": -150_00, "surplus": 150_00}
    assert (april["collections"]["totals"]["duePaise"], april["collections"]["totals"]["waivedPaise"]) == (2400_00, 0)


async def test_transfer_moves_the_arrears_without_an_expense(admin, member, other_member, chit, set_date):
    set_date("2026-03-20")
    transfer = {"fromUserId": other_member.user_id, "toUserId": member.user_id, "reason": "Moved away"}

    read_body(await admin.post(f"chit-tickets/{chit['tickets'][1]['id']}/transfer", transfer))

    march = await read_money_reports(admin, MARCH)
    assert (march["balances"], march["collections"]["totals"]["duePaise"]) == ({}, 3000_00)
    assert [(item["userId"], item["amountPaise"]) for item in march["arrears"]["items"]] == [(member.user_id, 3000_00)]


async def test_passbook_has_the_installment_and_the_prize(admin, member, chit):
    await pay_contract(admin, member, chit["tickets"][0], 1000_00)
    await pay_prize(admin, read_body(await post_auction(admin, chit, chit["tickets"][0], 450_00))["auctions"][0])

    lines = (await member.read("passbook"))["items"]

    assert [to_amounts(line["purposes"]) for line in lines] == [{"chit_prize": 2550_00}, {"chit_installment": 1000_00}]
