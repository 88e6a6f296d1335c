from unittest.mock import AsyncMock
from uuid import uuid4

import pytest

from mandali.ledger import due_listeners
from mandali.ledger.models import DueCategory
from tests.helpers.chits import (
    create_running_chit,
    pay_ticket,
    post_correction,
    post_transfer,
    read_chit,
    read_prize_due,
    read_ticket,
    record_auction,
)
from tests.helpers.ledger import (
    build_payout,
    create_due,
    create_verified_payment,
    create_verified_payout,
    find_violations,
    get_balance,
    post_rejection,
    post_verification,
    post_waiver,
    record_statements,
    reverse_payment,
    submit_payment,
)
from tests.helpers.responses import read_body, read_error


@pytest.fixture
async def auctioned_chit(admin, chit):
    """Ticket 1 has won ₹2,400, and the second installment is ₹850."""
    return await record_auction(admin, chit, 1, 600_00)


async def assert_correction_is_refused(admin, chit, code):
    assert not (await read_chit(admin, chit))["canCorrect"]
    assert read_error(await post_correction(admin, chit, 3, 300_00)) == (409, code)


async def test_correction_replaces_the_prize_and_the_next_installments(admin, auctioned_chit):
    chit = read_body(await post_correction(admin, auctioned_chit, 3, 300_00))

    assert [(item["ticketNumber"], item["prize"]["openPaise"]) for item in chit["auctions"]] == [(3, 2700_00)]
    assert (await read_prize_due(admin, auctioned_chit["auctions"][0]))["openPaise"] == 0
    ticket = await read_ticket(admin, chit["tickets"][0])
    assert (ticket["wonMonthNumber"], ticket["dividendPaise"]) == (None, 50_00)
    assert [item["openPaise"] for item in ticket["installments"]] == [950_00, 1000_00]


async def test_preview_of_a_correction_ignores_the_remainder_of_the_corrected_auction(admin, chit):
    await record_auction(admin, chit, 1, 150_02)

    preview = await admin.post(f"chits/{chit['id']}/auctions/preview", {"monthNumber": 1, "discountPaise": 150_01})

    assert read_body(preview)["remainderPaise"] == 1


async def test_repeated_correction_changes_nothing(admin, auctioned_chit):
    auction_id = str(uuid4())

    chit = read_body(await post_correction(admin, auctioned_chit, 1, 300_00, id=auction_id))

    assert read_body(await post_correction(admin, auctioned_chit, 1, 300_00, id=auction_id)) == chit
    assert read_error(await post_correction(admin, auctioned_chit, 1, 300_00)) == (409, "chit_changed")


async def test_only_the_latest_auction_can_be_corrected(admin, auctioned_chit):
    await record_auction(admin, auctioned_chit, 2, 300_00)

    assert read_error(await post_correction(admin, auctioned_chit, 3, 300_00)) == (409, "chit_changed")


async def test_earlier_advance_moves_to_the_corrected_installment(admin, other_member, resources, chit):
    await pay_ticket(admin, chit["tickets"][2], 2000_00)
    chit = await record_auction(admin, chit, 1, 600_00)
    assert chit["canCorrect"]

    read_body(await post_correction(admin, chit, 1, 300_00))

    ticket = await read_ticket(other_member, chit["tickets"][2])
    assert (ticket["paidPaise"], ticket["openPaise"], ticket["advancePaise"]) == (1950_00, 0, 50_00)
    assert await find_violations(resources, admin.org_id) == []


async def test_advance_of_a_former_holder_returns_to_them(admin, member, other_member, resources, chit):
    await pay_ticket(admin, chit["tickets"][2], 1200_00)
    chit = await record_auction(admin, chit, 1, 600_00)
    read_body(await post_transfer(admin, chit["tickets"][2], member))

    chit = read_body(await post_correction(admin, chit, 1, 300_00))

    assert (chit["tickets"][2]["paidPaise"], chit["tickets"][2]["openPaise"]) == (1000_00, 950_00)
    assert await get_balance(other_member, "advance") == 200_00
    assert await find_violations(resources, admin.org_id) == []


async def test_paid_installment_blocks_the_correction_until_it_is_reversed(admin, auctioned_chit):
    payment = await pay_ticket(admin, auctioned_chit["tickets"][2], 1000_01)
    await assert_correction_is_refused(admin, auctioned_chit, "chit_auction_settled")

    await reverse_payment(admin, payment)

    assert read_body(await post_correction(admin, auctioned_chit, 3, 300_00))["installmentPaise"] == 950_00


async def test_payment_of_an_earlier_installment_does_not_block_the_correction(admin, auctioned_chit):
    await pay_ticket(admin, auctioned_chit["tickets"][2], 1000_00)

    assert read_body(await post_correction(admin, auctioned_chit, 3, 300_00))["paidPaise"] == 1000_00


async def test_partly_paid_prize_blocks_the_correction(admin, auctioned_chit):
    await create_verified_payout(admin, await read_prize_due(admin, auctioned_chit["auctions"][0]), 1)

    await assert_correction_is_refused(admin, auctioned_chit, "chit_auction_settled")


async def test_waived_installment_blocks_the_correction(admin, auctioned_chit):
    installment = (await read_ticket(admin, auctioned_chit["tickets"][2]))["installments"][0]
    read_body(await post_waiver(admin, {"id": installment["dueId"]}))

    await assert_correction_is_refused(admin, auctioned_chit, "chit_auction_settled")


async def test_submitted_payout_blocks_the_correction_until_it_is_rejected(admin, auctioned_chit):
    prize_due = await read_prize_due(admin, auctioned_chit["auctions"][0])
    payout = read_body(await admin.post("payments", build_payout(prize_due)))
    await assert_correction_is_refused(admin, auctioned_chit, "payout_pending")

    read_body(await post_rejection(admin, payout))

    assert read_body(await post_correction(admin, auctioned_chit, 3, 300_00))["openPaise"] == 3 * 1950_00


async def test_corrected_prize_stays_with_the_winner_after_a_transfer(admin, member, other_member, auctioned_chit):
    read_body(await post_transfer(admin, auctioned_chit["tickets"][0], other_member))

    [auction] = read_body(await post_correction(admin, auctioned_chit, 1, 300_00))["auctions"]

    due = await read_prize_due(admin, auction)
    assert (auction["winnerUserId"], due["creditorUserId"]) == (member.user_id, member.user_id)
    assert (await read_ticket(other_member, auctioned_chit["tickets"][0]))["openPaise"] == 1950_00


async def test_submitted_payment_settles_the_corrected_installment(admin, other_member, auctioned_chit):
    ticket = auctioned_chit["tickets"][2]
    payment = await submit_payment(other_member, 1850_00, allocationTargets=[ticket["id"]])
    read_body(await post_correction(admin, auctioned_chit, 1, 900_00))

    read_body(await post_verification(admin, payment))

    ticket = await read_ticket(other_member, ticket)
    assert (ticket["paidPaise"], ticket["openPaise"], ticket["advancePaise"]) == (1750_00, 0, 100_00)


async def test_statement_count_does_not_grow_with_the_tickets(admin, member, resources):
    async def count_statements(ticket_count):
        chit = await create_running_chit(admin, [member] * ticket_count)
        # Alternately, an advance settles a part of the second installment or all of it.
        for ticket in chit["tickets"]:
            await pay_ticket(admin, ticket, 1200_00 if ticket["number"] % 2 else 2000_00)
        with record_statements(resources) as statements:
            chit = await record_auction(admin, chit, 1, chit["preview"]["commissionPaise"])
            read_body(await post_correction(admin, chit, 2, chit["preview"]["commissionPaise"]))
        return len(statements)

    assert await count_statements(2) == await count_statements(12)


async def test_listener_is_notified_of_a_due_that_a_released_advance_settles(admin, other_member, chit, monkeypatch):
    await create_verified_payment(admin, other_member, 1850_00, allocationTargets=[chit["tickets"][2]["id"], "fee"])
    chit = await record_auction(admin, chit, 1, 600_00)
    fee = await create_due(admin, other_member, category="fee")
    listener = AsyncMock()
    monkeypatch.setitem(due_listeners._listeners, listener, [DueCategory.FEE])

    read_body(await post_correction(admin, chit, 1, 900_00))

    assert [str(due.id) for call in listener.await_args_list for due in call.args[-1]] == [fee["id"]]
