from tests.helpers.chits import (
    create_running_chit,
    pay_ticket,
    post_transfer,
    read_chit,
    read_prize_due,
    read_ticket,
    record_auction,
)
from tests.helpers.ledger import get_balance, reverse_payment
from tests.helpers.members import post_action
from tests.helpers.responses import read_body, read_error


async def test_open_part_of_an_installment_moves_with_its_due_date(admin, member, chit):
    await pay_ticket(admin, chit["tickets"][2], 400_00)

    ticket = read_body(await post_transfer(admin, chit["tickets"][2], member))

    installments = [(item["debtorUserId"], item["amountPaise"], item["openPaise"]) for item in ticket["installments"]]
    assert installments == [(member.user_id, 600_00, 600_00), (chit["tickets"][2]["holderUserId"], 400_00, 0)]
    assert {item["dueDate"] for item in ticket["installments"]} == {chit["firstDueDate"]}


async def test_holders_do_not_read_each_other_after_a_transfer(admin, member, other_member, chit):
    await pay_ticket(admin, chit["tickets"][2], 400_00)

    read_body(await post_transfer(admin, chit["tickets"][2], member))

    ticket = await read_ticket(member, chit["tickets"][2])
    assert (ticket["paidPaise"], len(ticket["installments"])) == (0, 1)
    assert read_error(await other_member.get(f"chits/{chit['id']}")) == (404, "not_found")


async def test_unpaid_prize_stays_with_the_winner(admin, member, other_member, chit):
    chit = await record_auction(admin, chit, 3, 600_00)

    read_body(await post_transfer(admin, chit["tickets"][2], member))

    due = await read_prize_due(admin, chit["auctions"][0])
    assert (due["creditorUserId"], due["openPaise"]) == (other_member.user_id, 2400_00)
    assert (await read_chit(member, chit))["auctions"][0]["prize"] is None


async def test_advance_stays_with_its_payer(admin, member, other_member, chit):
    await pay_ticket(admin, chit["tickets"][2], 1500_00)
    read_body(await post_transfer(admin, chit["tickets"][2], member))

    chit = await record_auction(admin, chit, 1, 600_00)

    assert chit["tickets"][2]["openPaise"] == 850_00
    assert await get_balance(other_member, "advance") == 500_00


async def test_reversal_after_a_transfer_reopens_the_due_of_the_former_holder(admin, member, chit):
    payment = await pay_ticket(admin, chit["tickets"][2], 400_00)
    read_body(await post_transfer(admin, chit["tickets"][2], member))

    await reverse_payment(admin, payment)

    ticket = await read_ticket(admin, chit["tickets"][2])
    assert (ticket["openPaise"], ticket["transferablePaise"]) == (1000_00, 600_00)


async def test_repeated_transfer_changes_nothing(admin, member, chit):
    ticket = read_body(await post_transfer(admin, chit["tickets"][2], member))

    assert read_body(await post_transfer(admin, chit["tickets"][2], member)) == ticket


async def test_transfer_from_a_former_holder_is_refused(admin, member, chit):
    read_body(await post_transfer(admin, chit["tickets"][2], member))

    assert read_error(await post_transfer(admin, chit["tickets"][2], admin)) == (409, "chit_changed")


async def test_transfer_requires_another_active_member(admin, member, other_member, chit):
    read_body(await post_action(admin, other_member, "deactivate"))

    assert read_error(await post_transfer(admin, chit["tickets"][0], member)) == (422, "chit_same_holder")
    assert read_error(await post_transfer(admin, chit["tickets"][0], other_member)) == (409, "chit_holder_inactive")


async def test_admin_needs_the_other_admin_to_transfer_their_own_ticket(admin, member, factory):
    await factory.create_member(admin, role="admin")
    chit = await create_running_chit(admin, [admin, member])

    assert read_error(await post_transfer(admin, chit["tickets"][0], member)) == (403, "other_admin_required")


async def test_admin_needs_the_other_admin_to_receive_a_ticket(admin, factory, chit):
    other_admin = await factory.create_member(admin, role="admin")

    assert read_error(await post_transfer(admin, chit["tickets"][0], admin)) == (403, "other_admin_required")
    assert read_body(await post_transfer(other_admin, chit["tickets"][0], admin))["holderUserId"] == admin.user_id


async def test_paid_total_of_a_subscriber_includes_a_transferred_ticket(admin, member, other_member):
    chit = await create_running_chit(admin, [member, member, other_member])
    await pay_ticket(admin, chit["tickets"][0], 400_00)

    read_body(await post_transfer(admin, chit["tickets"][0], other_member))

    totals = [(await read_chit(user, chit))["paidPaise"] for user in (member, other_member, admin)]
    assert totals == [400_00, 0, 400_00]
