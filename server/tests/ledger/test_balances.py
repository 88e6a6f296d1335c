import pytest

from tests.helpers.ledger import (
    add_savings,
    create_due,
    create_verified_payment,
    submit_payment,
)
from tests.helpers.responses import read_error


async def test_counterparties_have_net_amounts(admin, member, other_member):
    await create_due(admin, member, 100_00)
    await create_due(admin, member, 200_00, creditorUserId=other_member.user_id, category="other")
    await create_due(admin, other_member, 900_00, creditorUserId=member.user_id, category="other")

    counterparties = (await member.read("balances"))["counterparties"]

    assert [(item["displayName"], item["netPaise"]) for item in counterparties] == [
        (None, -100_00),
        ("Rekha Kale", 700_00),
    ]


async def test_savings_are_not_owed_to_the_member(admin, member):
    await add_savings(admin, member, 1000_00)

    balances = await member.read("balances")

    assert (balances["savingsPaise"], balances["owedToMePaise"], balances["counterparties"]) == (1000_00, 0, [])


async def test_only_an_admin_reads_the_balances_of_another(admin, member, other_member):
    await create_due(admin, member, 100_00)

    assert (await admin.read("balances", memberUserId=member.user_id))["owedByMePaise"] == 100_00
    assert read_error(await other_member.get("balances", memberUserId=member.user_id)) == (404, "not_found")


@pytest.mark.parametrize(
    ("sort", "expected_initials"),
    [("amount", ["S", "R", "A"]), ("overdue", ["R", "S", "A"]), ("name", ["A", "R", "S"])],
)
async def test_debtors_are_paged_in_order(admin, member, other_member, sort, expected_initials):
    await create_due(admin, admin, 100_00)
    await create_due(admin, other_member, 200_00, dueDate="2020-01-01")
    await create_due(admin, member, 300_00)

    first_page = await admin.read("debtors", sort=sort, limit=2)
    second_page = await admin.read("debtors", sort=sort, cursor=first_page["nextCursor"])

    assert [item["displayName"][0] for item in first_page["items"] + second_page["items"]] == expected_initials


async def test_collection_sheet_has_every_active_member(factory, admin, member):
    await factory.create_member(admin, status="deactivated")
    await create_due(admin, member, 100_00, dueDate="2020-01-01")
    await create_due(admin, member, 200_00)
    await submit_payment(member, 50_00)
    await create_verified_payment(admin, admin, 70_00)

    names = ("displayName", "openPaise", "overduePaise", "advancePaise", "submittedPaise")
    rows = [tuple(item[name] for name in names) for item in (await admin.read("collection-sheet"))["items"]]

    assert rows == [("Asha Jadhav", 0, 0, 70_00, 0), ("Sunita Devi", 300_00, 100_00, 0, 50_00)]


@pytest.mark.parametrize("path", ["debtors", "collection-sheet", "transactions.csv", "activity"])
async def test_member_cannot_read_admin_views(member, path):
    assert read_error(await member.get(path)) == (403, "admin_required")
