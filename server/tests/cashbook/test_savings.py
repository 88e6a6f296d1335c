from types import SimpleNamespace

from tests.helpers import ledger
from tests.helpers.cashbook import create_opening_savings, get_account_balances, post_entry_reversal
from tests.helpers.members import add_placeholder, post_action
from tests.helpers.responses import read_body, read_error


async def list_savings(admin, **params):
    return {item["userId"]: item["savingsPaise"] for item in (await admin.read("savings", **params))["items"]}


async def test_savings_are_opening_savings_plus_settled_dues_less_withdrawals(admin, member, other_member):
    await create_opening_savings(admin, member, 5000)
    await ledger.add_savings(admin, member, 700)
    await ledger.add_savings(admin, other_member, 40)
    await ledger.create_verified_payout(admin, read_body(await ledger.post_withdrawal(admin, member, 1000)))

    assert await list_savings(admin) == {admin.user_id: 0, member.user_id: 4700, other_member.user_id: 40}
    assert await ledger.get_balance(member, "savings") == 4700
    assert (await admin.read("cash-book"))["savingsPaise"] == 4740


async def test_opening_savings_move_no_cash(admin, member):
    await create_opening_savings(admin, member, 5000)

    assert await get_account_balances(admin) == (0, 0)


async def test_search_matches_part_of_a_name(factory, admin):
    member = await factory.create_member(admin, "Rekha Kale")

    assert list(await list_savings(admin, search="kal")) == [member.user_id]


async def test_deactivated_member_is_listed(admin, member):
    await create_opening_savings(admin, member, 5000)
    read_body(await post_action(admin, member, "deactivate"))

    assert (await list_savings(admin))[member.user_id] == 5000


async def test_reversal_removes_opening_savings(admin, member):
    await post_entry_reversal(admin, await create_opening_savings(admin, member, 5000))

    assert await ledger.get_balance(member, "savings") == 0


async def test_reversal_is_refused_while_an_open_withdrawal_needs_the_savings(admin, member):
    entry = await create_opening_savings(admin, member, 5000)
    await ledger.post_withdrawal(admin, member, 1000)

    response = await post_entry_reversal(admin, entry)

    assert read_error(response) == (409, "opening_savings_withdrawn")
    assert response.json()["details"] == {"missingPaise": 1000}


async def test_withdrawn_opening_savings_are_reversed_only_after_a_replacement(admin, member):
    entry = await create_opening_savings(admin, member, 5000)
    await ledger.create_verified_payout(admin, read_body(await ledger.post_withdrawal(admin, member, 1000)))
    assert read_error(await post_entry_reversal(admin, entry)) == (409, "opening_savings_withdrawn")

    await create_opening_savings(admin, member, 1000)
    read_body(await post_entry_reversal(admin, entry))

    assert await ledger.get_balance(member, "savings") == 0


async def test_reversal_of_own_opening_savings_needs_the_other_admin(factory, admin):
    await factory.create_member(admin, role="admin")
    entry = await create_opening_savings(admin, admin, 5000)

    assert read_error(await post_entry_reversal(admin, entry)) == (403, "other_admin_required")


async def test_opening_savings_are_listed_per_member(admin, member, other_member):
    entry = await create_opening_savings(admin, member, 5000)
    await create_opening_savings(admin, other_member, 70)

    assert await ledger.list_ids(admin, "savings/opening", memberUserId=member.user_id) == [entry["id"]]


async def test_opening_savings_follow_a_linked_member(factory, admin):
    placeholder = await add_placeholder(admin)
    applicant = await factory.create_member(admin, status="pending")
    await create_opening_savings(admin, SimpleNamespace(user_id=placeholder["userId"]), 5000)

    read_body(await post_action(admin, applicant, "approve", linkToUserId=placeholder["userId"]))

    assert await ledger.get_balance(applicant, "savings") == 5000
