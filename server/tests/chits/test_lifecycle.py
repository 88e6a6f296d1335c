import random
from dataclasses import replace

import pytest

from tests.helpers.chits import (
    create_running_chit,
    pay_ticket,
    post_auction,
    post_correction,
    post_transfer,
    read_chit,
    read_prize_due,
    read_ticket,
    record_auction,
    settle_chit,
)
from tests.helpers.ledger import build_payout, find_violations, post_verification, reverse_payment
from tests.helpers.members import add_placeholder, post_action
from tests.helpers.responses import read_body, read_error


@pytest.fixture
async def auctioned_chit(admin, chit):
    for ticket_number, discount_paise in enumerate([600_00, 300_00, 150_00], start=1):
        chit = await record_auction(admin, chit, ticket_number, discount_paise)
    return chit


async def post_finish(admin, chit):
    return await admin.post(f"chits/{chit['id']}/finish")


async def test_whole_chit_collects_exactly_its_prizes_and_commission(admin, member, other_member, factory, resources):
    generator = random.Random(11)
    holders = [member, member, other_member, other_member, member]
    chit = await create_running_chit(admin, holders, baseInstallmentPaise=1234_57, commissionBasisPoints=433)
    limits = chit["preview"]["commissionPaise"], chit["preview"]["ceilingPaise"]
    await pay_ticket(admin, chit["tickets"][0], 2000_00)
    chit = await record_auction(admin, chit, 5, generator.randint(*limits))
    chit = read_body(await post_correction(admin, chit, 1, generator.randint(*limits)))
    await pay_ticket(admin, chit["tickets"][2], 1500_01)
    read_body(await post_transfer(admin, chit["tickets"][2], await factory.create_member(admin)))
    for ticket_number in (2, 3, 4):
        chit = await record_auction(admin, await settle_chit(admin, chit), ticket_number, generator.randint(*limits))
    assert chit["auctions"][0]["remainderPaise"] > 0
    chit = await settle_chit(admin, await record_auction(admin, chit, 5, limits[0]))

    payments = (await admin.read("payments"))["items"]
    received_paise = sum(item["amountPaise"] for item in payments if item["direction"] == "to_org")
    paid_out_paise = sum(item["amountPaise"] for item in payments if item["direction"] == "from_org")
    assert chit["paidPaise"] == received_paise == paid_out_paise + chit["preview"]["totalCommissionPaise"]
    assert chit["canFinish"]
    assert read_body(await post_finish(admin, chit))["status"] == "finished"
    assert await find_violations(resources, admin.org_id) == []


async def test_finish_requires_every_auction(admin, chit):
    response = await post_finish(admin, await record_auction(admin, chit, 1, 600_00))

    assert read_error(response) == (409, "chit_auctions_remaining")
    assert response.json()["details"] == {"remainingCount": 2}


async def test_finish_requires_every_due_to_be_closed(admin, auctioned_chit):
    assert not auctioned_chit["canFinish"]
    assert read_error(await post_finish(admin, auctioned_chit)) == (409, "chit_dues_open")


async def test_no_auction_follows_the_last(admin, auctioned_chit):
    assert read_error(await post_auction(admin, auctioned_chit, 1, 150_00)) == (409, "chit_auctions_complete")


async def test_finished_chit_refuses_changes(admin, other_member, auctioned_chit):
    chit = read_body(await post_finish(admin, await settle_chit(admin, auctioned_chit)))

    assert read_body(await post_finish(admin, chit)) == chit
    assert read_error(await post_correction(admin, chit, 3, 150_00)) == (409, "chit_not_running")
    assert read_error(await post_transfer(admin, chit["tickets"][0], other_member)) == (409, "chit_not_running")


async def test_subscriber_reads_own_tickets_and_every_auction(admin, member, other_member, chit):
    await pay_ticket(admin, chit["tickets"][0], 1000_00)
    await pay_ticket(admin, chit["tickets"][2], 400_00)
    await record_auction(admin, await record_auction(admin, chit, 1, 600_00), 3, 300_00)

    detail = await read_chit(other_member, chit)

    assert [ticket["number"] for ticket in detail["tickets"]] == [3]
    assert (detail["paidPaise"], detail["openPaise"], detail["dividendPaise"]) == (400_00, 2400_00, 200_00)
    auctions = [(auction["winnerDisplayName"], bool(auction["prize"])) for auction in detail["auctions"]]
    assert auctions == [("Rekha Kale", True), ("Sunita Devi", False)]
    assert (await member.read("chits"))["items"][0]["ownTicketCount"] == 2
    assert read_error(await other_member.get(f"chit-tickets/{chit['tickets'][0]['id']}")) == (404, "not_found")


async def test_member_without_a_ticket_reads_nothing(admin, factory, chit):
    outsider = await factory.create_member(admin)

    assert (await outsider.read("chits"))["items"] == []
    assert read_error(await outsider.get(f"chits/{chit['id']}")) == (404, "not_found")


async def test_payment_for_one_ticket_settles_no_other_ticket(admin, member, other_member, chit):
    other_chit = await create_running_chit(admin, [member, other_member])

    await pay_ticket(admin, chit["tickets"][1], 5000_00)

    assert [ticket["paidPaise"] for ticket in (await read_chit(admin, chit))["tickets"]] == [0, 1000_00, 0]
    assert (await read_chit(admin, other_chit))["paidPaise"] == 0


async def test_installment_that_is_reversed_after_the_finish_can_be_paid_again(admin, auctioned_chit):
    ticket = auctioned_chit["tickets"][2]
    payment = await pay_ticket(admin, ticket, 400_00)
    read_body(await post_finish(admin, await settle_chit(admin, auctioned_chit)))

    await reverse_payment(admin, payment)

    assert (await read_ticket(admin, ticket))["openPaise"] == 400_00
    assert (await settle_chit(admin, auctioned_chit))["openPaise"] == 0


async def test_deactivated_holder_pays_and_receives_the_prize(admin, other_member, auctioned_chit):
    read_body(await post_action(admin, other_member, "deactivate"))

    assert (await settle_chit(admin, auctioned_chit))["canFinish"]


async def test_ticket_and_prize_follow_a_linked_member(admin, member, factory):
    placeholder = replace(admin, user_id=(await add_placeholder(admin))["userId"])
    chit = await record_auction(admin, await create_running_chit(admin, [placeholder, member]), 1, 100_00)
    applicant = await factory.create_member(admin, status="pending")

    read_body(await post_action(admin, applicant, "approve", linkToUserId=placeholder.user_id))

    ticket = await read_ticket(applicant, chit["tickets"][0])
    assert (ticket["openPaise"], ticket["auction"]["prize"]["openPaise"]) == (2000_00, 1900_00)


async def test_admin_needs_the_other_admin_to_verify_their_own_prize(admin, member, factory):
    await factory.create_member(admin, role="admin")
    chit = await record_auction(admin, await create_running_chit(admin, [admin, member]), 1, 100_00)

    payout = read_body(await admin.post("payments", build_payout(await read_prize_due(admin, chit["auctions"][0]))))

    assert read_error(await post_verification(admin, payout)) == (403, "other_admin_required")
