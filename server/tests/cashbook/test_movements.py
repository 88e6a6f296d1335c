import pytest

from tests.helpers import ledger
from tests.helpers.cashbook import create_entry, create_opening_savings, get_account_balances, post_entry_reversal
from tests.helpers.responses import read_body


@pytest.fixture
async def history(admin, member, other_member):
    await create_entry(admin, "opening_balance", 1000, account="bank", date="2024-04-01")
    await create_opening_savings(admin, member, 900)
    await ledger.create_verified_payment(admin, member, 500)
    await ledger.create_verified_payment(
        admin, member, 7, direction="to_member", counterpartyUserId=other_member.user_id
    )
    await ledger.submit_payment(member, 11)
    cheque = read_body(
        await admin.post("payments", ledger.build_payment(300, method="cheque", memberUserId=member.user_id))
    )
    await ledger.post_verification(admin, cheque)
    await create_entry(admin, "transfer", 200)
    await ledger.reverse_payment(admin, cheque)
    await ledger.create_verified_payout(admin, read_body(await ledger.post_withdrawal(admin, member, 50)))
    await post_entry_reversal(admin, await create_entry(admin, "expense", 20))


async def list_changes(admin, **params):
    changes, cursor = [], {}
    while True:
        page = await admin.read("cash-book/movements", **params, **cursor)
        changes += [(item["kind"], item["cashPaise"], item["bankPaise"]) for item in page["items"]]
        if page["nextCursor"] is None:
            return changes
        cursor = {"cursor": page["nextCursor"]}


@pytest.mark.parametrize("limit", [1, 50])
async def test_register_lists_the_group_movements_newest_first(admin, history, limit):
    assert await list_changes(admin, limit=limit) == [
        ("expense", 20, 0),
        ("expense", -20, 0),
        ("payout", -50, 0),
        ("payment", 0, -300),
        ("transfer", -200, 200),
        ("payment", 0, 300),
        ("payment", 500, 0),
        ("opening_balance", 0, 1000),
    ]


async def test_movements_of_an_account_sum_to_its_balance(admin, history):
    cash_changes = [cash for _, cash, _ in await list_changes(admin, account="cash")]
    bank_changes = [bank for _, _, bank in await list_changes(admin, account="bank")]

    assert 0 not in cash_changes + bank_changes
    assert (sum(cash_changes), sum(bank_changes)) == await get_account_balances(admin) == (250, 1200)


async def test_dashboard_balance_is_cash_plus_bank(admin, history):
    assert (await admin.read("dashboard"))["admin"]["balancePaise"] == 1450


async def test_member_reads_only_totals(other_member, history):
    assert await other_member.read("cash-book") == {
        "cashPaise": 250,
        "bankPaise": 1200,
        "savingsPaise": 850,
        "openingCashPaise": 0,
        "openingBankPaise": 1000,
    }
