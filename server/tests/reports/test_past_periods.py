"""March's reports after what happens in April."""

import pytest

from tests.helpers.cashbook import create_entry, post_entry_reversal
from tests.helpers.ledger import create_due, create_verified_payment, post_refund, post_waiver, reverse_payment
from tests.helpers.reports import APRIL, MARCH, read_balances, read_money_reports, to_amounts, to_instant
from tests.helpers.responses import read_body

pytestmark = pytest.mark.usefixtures("set_date")


@pytest.fixture
async def due(admin, member):
    return await create_due(admin, member, 200_00, dueDate="2026-03-10")


@pytest.fixture
async def cheque(admin, member, due):
    return await create_verified_payment(admin, admin, 200_00, memberUserId=member.user_id, method="cheque")


async def test_bounced_cheque_counts_in_april_only(admin, cheque, set_date):
    march = await read_money_reports(admin, MARCH)
    set_date("2026-04-03")

    await reverse_payment(admin, cheque)

    april = await read_money_reports(admin, APRIL)
    assert await read_money_reports(admin, MARCH) == march
    assert (march["balances"], march["arrears"]["totalPaise"]) == ({"bank": 200_00, "savings": 200_00}, 0)
    assert (april["balances"], april["arrears"]["totalPaise"]) == ({}, 200_00)
    assert to_amounts(april["receipts"]["receipts"]) == {"savings": -200_00}
    assert april["collections"]["totals"]["collectedPaise"] == -200_00


async def test_march_advance_refills_the_due_in_april(admin, member, cheque, set_date):
    await create_verified_payment(admin, member, 150_00)
    march = await read_money_reports(admin, MARCH)
    set_date("2026-04-03")

    await reverse_payment(admin, cheque)

    april = await read_money_reports(admin, APRIL)
    assert await read_money_reports(admin, MARCH) == march
    assert march["balances"] == {"cash": 150_00, "bank": 200_00, "savings": 200_00, "advances": 150_00}
    assert april["balances"] == {"cash": 150_00, "savings": 150_00}
    assert to_amounts(april["receipts"]["receipts"]) == {"savings": -50_00, "advance": -150_00}


async def test_backdated_payment_is_an_advance_until_the_due_reopens(admin, member, cheque, set_date):
    set_date("2026-04-03")
    await reverse_payment(admin, cheque)

    await create_verified_payment(admin, member, 200_00, paidAt=to_instant("2026-03-20"))

    expected = {"cash": 200_00, "bank": 200_00, "savings": 200_00, "advances": 200_00}
    assert await read_balances(admin, "2026-04-02") == expected
    assert await read_balances(admin, "2026-04-03") == {"cash": 200_00, "savings": 200_00}


async def test_waiver_counts_in_april_only(admin, due, set_date):
    march = await read_money_reports(admin, MARCH)
    set_date("2026-04-03")

    read_body(await post_waiver(admin, due))

    assert await read_money_reports(admin, MARCH) == march
    assert march["arrears"]["totalPaise"] == march["collections"]["totals"]["openPaise"] == 200_00
    assert (await admin.read("reports/arrears", date="2026-04-03"))["totalPaise"] == 0


async def test_cancelled_refund_settles_a_march_due_in_april(admin, member, set_date):
    refund = read_body(await post_refund(admin, await create_verified_payment(admin, member, 200_00), 200_00))
    await create_due(admin, member, 200_00)
    march = await read_money_reports(admin, MARCH)
    set_date("2026-04-03")

    read_body(await post_waiver(admin, refund))

    assert await read_money_reports(admin, MARCH) == march
    assert await read_balances(admin, "2026-04-03") == {"cash": 200_00, "savings": 200_00}


async def test_due_created_in_april_leaves_march_alone(admin, member, set_date):
    await create_verified_payment(admin, member, 150_00)
    march = await read_money_reports(admin, MARCH)
    set_date("2026-04-03")

    await create_due(admin, member, 200_00, dueDate="2026-03-10")

    assert await read_money_reports(admin, MARCH) == march
    totals = (await admin.read("reports/collections", **APRIL))["totals"]
    assert (totals["duePaise"], totals["collectedPaise"]) == (200_00, 150_00)


async def test_reversed_cash_entry_counts_in_april_only(admin, set_date):
    entry = await create_entry(admin, "income", 90_00)
    march = await read_money_reports(admin, MARCH)
    set_date("2026-04-03")

    read_body(await post_entry_reversal(admin, entry))

    assert await read_money_reports(admin, MARCH) == march
    assert to_amounts((await admin.read("reports/receipts-and-payments", **APRIL))["receipts"]) == {"income": -90_00}


async def test_payment_verified_in_april_counts_on_the_day_it_was_paid(admin, member, due, set_date):
    set_date("2026-04-03")

    await create_verified_payment(admin, member, 200_00, paidAt=to_instant("2026-03-31", "23:59"))

    assert await read_balances(admin, "2026-03-31") == {"cash": 200_00, "savings": 200_00}


async def test_payment_after_local_midnight_belongs_to_the_next_financial_year(admin, member, due, set_date):
    march = await read_money_reports(admin, MARCH)
    set_date("2026-04-03")

    await create_verified_payment(admin, member, 200_00, paidAt=to_instant("2026-04-01", "00:30"))

    assert await read_money_reports(admin, MARCH) == march
    buckets = (await admin.read("reports/collections", **{"from": "2024-04-01", "to": "2027-03-31"}))["buckets"]
    assert [(item["startDate"], item["collectedPaise"]) for item in buckets] == [
        ("2024-04-01", 0),
        ("2025-04-01", 0),
        ("2026-04-01", 200_00),
    ]
