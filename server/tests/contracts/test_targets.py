from uuid import uuid4

from mandali.core.clock import get_now
from tests.helpers.chits import post_transfer, record_auction
from tests.helpers.ledger import (
    build_payment,
    create_due,
    create_verified_payment,
    find_violations,
    get_balance,
    reverse_payment,
    submit_payment,
)
from tests.helpers.responses import read_body


async def get_open_by_contract(user):
    return {contract["id"]: contract["openPaise"] for contract in (await user.read("contracts"))["items"]}


async def put_targets(admin, payment, targets):
    return await admin.request("PUT", f"advances/{payment['id']}/targets", json={"allocationTargets": targets})


async def test_a_payment_for_one_ticket_settles_nothing_else(admin, member, loan_id, ticket_ids):
    await create_due(admin, member, 500_00)
    await create_verified_payment(admin, member, 5000_00, allocationTargets=[ticket_ids[1]])
    assert await get_open_by_contract(member) == {loan_id: 1100_00, ticket_ids[0]: 1000_00, ticket_ids[1]: 0}
    assert await get_balance(member, "advance") == 4000_00


async def test_a_payment_for_one_loan_settles_no_other_loan(admin, member, loan_id, enter_loan):
    second_id = await enter_loan(member.user_id)
    await create_verified_payment(admin, member, 2200_00, allocationTargets=[second_id])
    assert await get_open_by_contract(member) == {loan_id: 1100_00, second_id: 0}


async def test_a_loan_category_narrows_the_named_loan(admin, member, loan_id, enter_loan):
    second_id = await enter_loan(member.user_id)
    await create_verified_payment(admin, member, 500_00, allocationTargets=[second_id, "loan_interest"])
    assert await get_open_by_contract(member) == {loan_id: 1100_00, second_id: 1000_00}


async def test_an_advance_settles_later_dues_of_its_own_ticket_only(resources, admin, member, chit, ticket_ids):
    await create_verified_payment(admin, member, 5000_00, allocationTargets=[ticket_ids[1]])
    await record_auction(admin, chit, 3, 150_00)
    assert await get_open_by_contract(member) == {ticket_ids[0]: 2000_00, ticket_ids[1]: 0}
    assert await find_violations(resources, admin.org_id) == []


async def test_a_reversal_does_not_spend_the_advance_of_another_ticket(admin, member, ticket_ids):
    payment = await create_verified_payment(admin, member, 1000_00, allocationTargets=[ticket_ids[0]])
    await create_verified_payment(admin, member, 5000_00, allocationTargets=[ticket_ids[1]])
    await reverse_payment(admin, payment)
    assert await get_open_by_contract(member) == {ticket_ids[0]: 1000_00, ticket_ids[1]: 0}


async def test_an_advance_can_be_moved_to_a_ticket(admin, member, ticket_ids):
    payment = await create_verified_payment(admin, member, 1500_00, allocationTargets=["savings"])
    advance = read_body(await put_targets(admin, payment, [ticket_ids[0]]))
    assert (advance["advancePaise"], [label["number"] for label in advance["targetContracts"]]) == (500_00, [1])


async def test_a_target_of_another_member_or_an_unknown_one_stores_nothing(member, ticket_ids):
    for target in (ticket_ids[2], str(uuid4())):
        response = await member.post("payments", build_payment(allocationTargets=[target]))
        assert (response.status_code, response.json()["code"]) == (422, "target_invalid")
    assert (await member.read("payments"))["items"] == []


async def test_an_edit_cannot_target_the_ticket_of_another_member(member, ticket_ids):
    payment = await submit_payment(member)
    body = build_payment(allocationTargets=[ticket_ids[2]], status="submitted", updatedAt=get_now().isoformat())
    del body["id"]
    response = await member.request("PUT", f"payments/{payment['id']}", json=body)
    assert response.json()["code"] == "target_invalid"


async def test_an_advance_cannot_be_moved_to_the_loan_of_another_member(admin, other_member, loan_id):
    payment = await create_verified_payment(admin, other_member)
    assert (await put_targets(admin, payment, [loan_id])).json()["code"] == "target_invalid"


async def test_a_queued_payment_is_accepted_after_its_ticket_was_transferred(admin, member, other_member, chit):
    ticket = chit["tickets"][0]
    read_body(await post_transfer(admin, ticket, other_member))
    assert (await submit_payment(member, allocationTargets=[ticket["id"]]))["status"] == "submitted"
